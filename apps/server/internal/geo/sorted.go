package geo

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
)

// maxLeadingRowCount is how many rows QuerySorted reads in list order before it uses a spatial index.
const maxLeadingRowCount = 1000

// SortedQuery is one page of a list whose order comes from a B-tree index.
type SortedQuery struct {
	Table string
	// SelectSQL is a SELECT from Table without a WHERE clause.
	SelectSQL string
	// IndexCondition narrows the scan of that index, such as by a cursor. It names only Table's columns.
	IndexCondition string
	OrderBy        string
	PageSize       int
}

// QuerySorted returns up to PageSize+1 rows that match filter, to which area has been applied.
//
// PostgreSQL assumes that any area holds few rows, so it reads and sorts all of them. If the area
// holds many, the leading rows of the list fill the page far sooner, so those are tried first.
func QuerySorted[T any](ctx context.Context, db database.Querier, area Area, filter *database.Filter, query SortedQuery, scanRow pgx.RowToFunc[T]) ([]T, error) {
	filter.Add(query.IndexCondition)
	sql := fmt.Sprintf("%s ORDER BY %s LIMIT %d", query.SelectSQL+filter.BuildWhere(), query.OrderBy, query.PageSize+1)
	if area.RadiusKm != nil || area.Bounds != nil {
		// The CTE shadows the table in sql.
		leadingRowsSQL := fmt.Sprintf("WITH %[1]s AS (SELECT * FROM %[1]s WHERE %s ORDER BY %s LIMIT %d) ",
			query.Table, query.IndexCondition, query.OrderBy, maxLeadingRowCount)
		rows, err := database.QueryRows(ctx, db, scanRow, leadingRowsSQL+sql, filter.Arguments...)
		if err != nil || len(rows) > query.PageSize {
			return rows, err
		}
	}
	return database.QueryRows(ctx, db, scanRow, sql, filter.Arguments...)
}
