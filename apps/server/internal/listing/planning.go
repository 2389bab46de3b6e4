package listing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
)

// A price range with at most maxSparseRangeCount listings is quicker to sort than to find in date order.
const maxSparseRangeCount = 200

// selectQuerier chooses how PostgreSQL plans a sorted list.
func selectQuerier(ctx context.Context, pool *pgxpool.Pool, selected selection, sort api.ListingSort) (database.Querier, error) {
	filters := selected.filters
	usesSpatialIndex := selected.area.Bounds != nil || selected.area.RadiusKm != nil || sort == api.ListingSortDistance
	// No index holds one neighborhood in price order.
	needsSort := selected.textQuery != nil || (filters.Neighborhood != nil && sort != api.ListingSortNewest)
	if usesSpatialIndex || needsSort {
		if filters.MinPrice != nil && filters.MaxPrice != nil {
			return database.CustomPlanQuerier{Pool: pool}, nil
		}
		return pool, nil
	}
	if sort == api.ListingSortNewest && (filters.MinPrice != nil || filters.MaxPrice != nil) {
		if isSparse, err := isPriceRangeSparse(ctx, pool, filters); isSparse || err != nil {
			return database.CustomPlanQuerier{Pool: pool}, err
		}
	}
	return database.IndexOrderQuerier{Pool: pool}, nil
}

func isPriceRangeSparse(ctx context.Context, pool *pgxpool.Pool, filters api.ListingFilters) (bool, error) {
	var filter database.Filter
	priceFilters := api.ListingFilters{DealType: filters.DealType, Currency: filters.Currency, MinPrice: filters.MinPrice, MaxPrice: filters.MaxPrice}
	if err := ApplyFilters(&filter, priceFilters); err != nil {
		return false, err
	}
	sql := fmt.Sprintf("SELECT true FROM listings %s ORDER BY price OFFSET %d LIMIT 1", filter.BuildWhere(), maxSparseRangeCount)
	rows, err := database.QueryRows(ctx, database.IndexOrderQuerier{Pool: pool}, pgx.RowTo[bool], sql, filter.Arguments...)
	if err != nil {
		return false, fmt.Errorf("probe price range: %w", err)
	}
	return len(rows) == 0, nil
}
