package listing

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/geo"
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
	filter, err := selected.buildFilter(ctx, pool)
	if err != nil {
		return 0, false, err
	}
	sql := fmt.Sprintf("SELECT count(*) FROM (SELECT FROM listings JOIN posts ON posts.id = listings.id %s LIMIT %d) AS matches",
		filter.BuildWhere(), maxCount+1)
	if err := pool.QueryRow(ctx, sql, filter.Arguments...).Scan(&count); err != nil {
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
	filter, err := selected.buildFilter(ctx, h.Pool)
	if err != nil {
		return nil, err
	}
	source := geo.MarkerSource{Table: "listings", PriceColumn: "price", CurrencyColumn: "currency"}
	markers, err := geo.LoadMarkers(ctx, h.Pool, &filter, selected.area.Bounds, source)
	return api.GetListingMarkers200JSONResponse(markers), err
}
