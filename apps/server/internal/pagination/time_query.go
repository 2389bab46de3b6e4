package pagination

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
)

// TimeQuery is a list ordered by its table's created_at and id columns, newest first by default.
type TimeQuery[Item any] struct {
	Table string
	// SelectSQL has no WHERE clause.
	SelectSQL     string
	IsOldestFirst bool
	ScanRow       pgx.RowToFunc[Item]
	GetKey        func(Item) TimeKey
}

// ListPage returns the page that the cursor and limit query parameters select, and the next cursor.
func (q TimeQuery[Item]) ListPage(ctx context.Context, db database.Querier, filter database.Filter, cursor *string, limit *int) ([]Item, *string, error) {
	page, err := Parse[TimeKey](cursor, limit)
	if err != nil {
		return nil, nil, err
	}
	operator, direction := "<", "DESC"
	if q.IsOldestFirst {
		operator, direction = ">", "ASC"
	}
	if page.After != nil {
		filter.Add(fmt.Sprintf("(%[1]s.created_at, %[1]s.id) %s (%s, %s)", q.Table, operator, filter.Bind(page.After.Time), filter.Bind(page.After.ID)))
	}
	orderBy := fmt.Sprintf("ORDER BY %[1]s.created_at %[2]s, %[1]s.id %[2]s", q.Table, direction)
	rows, err := database.QueryRows(ctx, db, q.ScanRow, q.SelectSQL+filter.BuildWhere()+orderBy+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return nil, nil, fmt.Errorf("list %s: %w", q.Table, err)
	}
	items, nextCursor := Trim(page, rows, q.GetKey)
	return items, nextCursor, nil
}

// RequireOlder continues a newest-first list that does not fit TimeQuery. keyColumns names its
// timestamp and ID columns, and after is nil on the first page.
func RequireOlder(filter *database.Filter, keyColumns string, after *TimeKey) {
	if after != nil {
		filter.Add("(" + keyColumns + ") < (" + filter.Bind(after.Time) + ", " + filter.Bind(after.ID) + ")")
	}
}
