package listing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/post"
)

const maxCount = 1000

var otherCurrencies = map[api.Currency]api.Currency{api.CurrencyUSD: api.CurrencyUYU, api.CurrencyUYU: api.CurrencyUSD}

// CountListings implements GET /listings/count.
func (h *Handler) CountListings(ctx context.Context, request api.CountListingsRequestObject) (api.CountListingsResponseObject, error) {
	selected, err := parseSelection(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	var response api.CountListings200JSONResponse
	if response.Count, response.IsCapped, err = countMatches(ctx, h.Pool, selected); err != nil {
		return nil, err
	}
	if filters := &selected.filters; filters.Currency != nil {
		// Prices are never converted, so the range does not apply to the other currency.
		filters.Currency, filters.MinPrice, filters.MaxPrice = new(otherCurrencies[*filters.Currency]), nil, nil
		response.OtherCurrencyCount, response.IsOtherCurrencyCapped, err = countMatches(ctx, h.Pool, selected)
	}
	return response, err
}

func countMatches(ctx context.Context, pool *pgxpool.Pool, selected selection) (count int, isCapped bool, err error) {
	filter, err := buildTotalsFilter(ctx, pool, selected)
	if err != nil {
		return 0, false, err
	}
	// PostgreSQL drops the join unless filter refers to posts.
	sql := fmt.Sprintf("SELECT count(*) FROM (SELECT FROM listings LEFT JOIN posts USING (id) %s LIMIT %d) AS matches",
		filter.BuildWhere(), maxCount+1)
	rows, _ := database.WithPlanner(pool, database.CustomPlan).Query(ctx, sql, filter.Arguments...)
	if count, err = pgx.CollectOneRow(rows, pgx.RowTo[int]); err != nil {
		return 0, false, fmt.Errorf("count listings: %w", err)
	}
	return min(count, maxCount), count > maxCount, nil
}

// GetListingMarkers implements GET /listings/map.
func (h *Handler) GetListingMarkers(ctx context.Context, request api.GetListingMarkersRequestObject) (api.GetListingMarkersResponseObject, error) {
	selected, err := parseSelection(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	source := geo.MarkerSource{Table: "listings", PriceColumn: "price", CurrencyColumn: "currency"}
	filter, ok := buildCellFilter(selected)
	if ok {
		source.CellTable = "listing_cells"
	} else if filter, err = buildTotalsFilter(ctx, h.Pool, selected); err != nil {
		return nil, err
	}
	markers, err := geo.LoadMarkers(ctx, h.Pool, filter, selected.area.Bounds, source)
	return api.GetListingMarkers200JSONResponse(markers), err
}

func buildTotalsFilter(ctx context.Context, pool *pgxpool.Pool, selected selection) (database.Filter, error) {
	var filter database.Filter
	post.ExcludeNonPublic(&filter, selected.viewer, api.PostTypeListing, "listings")
	addSkipScanConditions(&filter, selected.filters)
	if bounds := selected.area.Bounds; bounds != nil {
		bounds.ApplyAsRanges(&filter, "listings")
		selected.filters.Bounds = nil
	}
	err := selected.applyAll(ctx, pool, &filter)
	return filter, err
}

// buildCellFilter returns a filter for listing_cells, unless selected depends on anything that the cells lack.
func buildCellFilter(selected selection) (filter database.Filter, ok bool) {
	if !selected.hasOnlyBasicFilters() || len(selected.viewer.BlockedIDs) > 0 {
		return filter, false
	}
	database.AddIfSet(&filter, "listings.city =", selected.filters.City)
	database.AddIfSet(&filter, "listings.deal_type =", selected.filters.DealType)
	return filter, true
}
