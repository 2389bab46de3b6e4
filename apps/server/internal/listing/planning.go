package listing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// A price range with at most maxSparseRangeCount listings is quicker to sort than to find in date order.
const maxSparseRangeCount = 200

// selectQuerier chooses how PostgreSQL plans a sorted list.
func (h *Handler) selectQuerier(ctx context.Context, selected selection, sort api.ListingSort) (database.Querier, error) {
	filters := selected.filters
	usesSpatialIndex := selected.area.Bounds != nil || selected.area.RadiusKm != nil || sort == api.ListingSortDistance
	// No index holds one neighborhood in price order.
	needsSort := selected.textQuery != nil || (filters.Neighborhood != nil && sort != api.ListingSortNewest)
	if usesSpatialIndex || needsSort {
		if filters.MinPrice != nil && filters.MaxPrice != nil {
			return database.WithPlanner(h.Pool, database.CustomPlan), nil
		}
		if selected.hasOnlyBasicFilters() {
			return database.WithPlanner(h.Pool, database.GenericPlan), nil
		}
		return h.Pool, nil
	}
	if sort == api.ListingSortNewest && (filters.MinPrice != nil || filters.MaxPrice != nil) {
		if isSparse, err := isPriceRangeSparse(ctx, h.Reads, filters); isSparse || err != nil {
			return database.WithPlanner(h.Pool, database.CustomPlan), err
		}
	}
	return h.Reads, nil
}

func isPriceRangeSparse(ctx context.Context, db database.Querier, filters api.ListingFilters) (bool, error) {
	var filter database.Filter
	priceFilters := api.ListingFilters{DealType: filters.DealType, Currency: filters.Currency, MinPrice: filters.MinPrice, MaxPrice: filters.MaxPrice}
	if err := ApplyFilters(&filter, priceFilters); err != nil {
		return false, err
	}
	sql := fmt.Sprintf("SELECT true FROM listings %s ORDER BY price OFFSET %d LIMIT 1", filter.BuildWhere(), maxSparseRangeCount)
	rows, err := database.QueryRows(ctx, db, pgx.RowTo[bool], sql, filter.Arguments...)
	if err != nil {
		return false, fmt.Errorf("probe price range: %w", err)
	}
	return len(rows) == 0, nil
}

// addSkipScanConditions lists every value of each leading column of listings_by_filter that filters
// leaves unset. They exclude no active listing, and let PostgreSQL seek on the columns that follow.
func addSkipScanConditions(filter *database.Filter, filters api.ListingFilters) {
	if filters.DealType == nil {
		filter.Add("listings.deal_type IN ('rent', 'sale')")
	}
	if filters.Currency == nil {
		filter.Add("listings.currency IN ('USD', 'UYU')")
	}
	if filters.Kind == nil {
		filter.Add("listings.kind IN ('apartment', 'house', 'room', 'land', 'commercial')")
	}
	if filters.Furnished == nil {
		filter.Add("listings.furnished IN (true, false)")
	}
	if filters.PetsAllowed == nil {
		filter.Add("listings.pets_allowed IN (true, false)")
	}
}
