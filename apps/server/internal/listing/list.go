package listing

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/pagination"
	"rambla/internal/textsearch"
)

type priceKey struct {
	Price float64   `json:"p"`
	ID    uuid.UUID `json:"i"`
}

// ListListings implements GET /listings.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	selected, err := parseSelection(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	page, err := loadPage(ctx, h.Pool, selected, request.Params)
	for index, item := range page.Items {
		page.Items[index].DistanceKm = selected.area.MeasureDistanceKm(*item.Lat, *item.Lng)
	}
	return api.ListListings200JSONResponse(page), err
}

func loadPage(ctx context.Context, pool *pgxpool.Pool, selected selection, params api.ListListingsParams) (api.ListingPage, error) {
	if selected.textQuery != nil && params.Sort == nil {
		return listByRelevance(ctx, pool, selected, params)
	}
	filter, err := selected.buildFilter(ctx, pool)
	if err != nil {
		return api.ListingPage{}, err
	}
	switch *cmp.Or(params.Sort, new(api.ListingSortNewest)) {
	case api.ListingSortPrice, api.ListingSortPriceDesc:
		return listByPrice(ctx, pool, filter, params)
	case api.ListingSortDistance:
		return listByDistance(ctx, pool, filter, selected.area, params)
	default:
		return listByDate(ctx, pool, filter, params)
	}
}

func listByRelevance(ctx context.Context, pool *pgxpool.Pool, selected selection, params api.ListListingsParams) (api.ListingPage, error) {
	filter, err := selected.buildFieldFilter()
	if err != nil {
		return api.ListingPage{}, err
	}
	items, nextCursor, err := textsearch.ListPage(ctx, pool, *selected.textQuery, filter, params.Cursor, params.Limit, selectItemsSQL, scanItem)
	return api.ListingPage{Items: items, NextCursor: nextCursor}, err
}

func listByDate(ctx context.Context, pool *pgxpool.Pool, filter database.Filter, params api.ListListingsParams) (api.ListingPage, error) {
	page, err := pagination.Parse[pagination.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ListingPage{}, err
	}
	if after := page.After; after != nil {
		filter.Add("(listings.published_at, listings.id) < (" + filter.Bind(after.Time) + ", " + filter.Bind(after.ID) + ")")
	}
	sql := selectItemsSQL + filter.BuildWhere() + "ORDER BY listings.published_at DESC, listings.id DESC" + page.BuildLimit()
	return queryPage(ctx, pool, sql, filter, page, func(item api.Listing) pagination.TimeKey {
		return pagination.TimeKey{Time: *item.PublishedAt, ID: item.ID}
	})
}

func listByPrice(ctx context.Context, pool *pgxpool.Pool, filter database.Filter, params api.ListListingsParams) (api.ListingPage, error) {
	if params.Currency == nil {
		return api.ListingPage{}, errCurrencyRequired
	}
	page, err := pagination.Parse[priceKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ListingPage{}, err
	}
	comparison, orderBy := ">", "ORDER BY listings.price, listings.id"
	if *params.Sort == api.ListingSortPriceDesc {
		comparison, orderBy = "<", "ORDER BY listings.price DESC, listings.id DESC"
	}
	if after := page.After; after != nil {
		filter.Add("(listings.price, listings.id) " + comparison + " (" + filter.Bind(after.Price) + ", " + filter.Bind(after.ID) + ")")
	}
	sql := selectItemsSQL + filter.BuildWhere() + orderBy + page.BuildLimit()
	return queryPage(ctx, pool, sql, filter, page, func(item api.Listing) priceKey {
		return priceKey{Price: *item.Price, ID: item.ID}
	})
}

func listByDistance(ctx context.Context, pool *pgxpool.Pool, filter database.Filter, area geo.Area, params api.ListListingsParams) (api.ListingPage, error) {
	page, err := pagination.Parse[geo.DistanceKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ListingPage{}, err
	}
	sql, err := area.BuildNearestQuery(&filter, "listings", selectItemsSQL, page)
	if err != nil {
		return api.ListingPage{}, err
	}
	return queryPage(ctx, pool, sql, filter, page, func(item api.Listing) geo.DistanceKey {
		return geo.DistanceKey{Lat: *item.Lat, Lng: *item.Lng, ID: item.ID}
	})
}

func queryPage[Key any](ctx context.Context, pool *pgxpool.Pool, sql string, filter database.Filter, page pagination.Page[Key], getKey func(api.Listing) Key) (api.ListingPage, error) {
	rows, err := database.QueryRows(ctx, pool, scanItem, sql, filter.Arguments...)
	if err != nil {
		return api.ListingPage{}, fmt.Errorf("list listings: %w", err)
	}
	items, nextCursor := pagination.Trim(page, rows, getKey)
	return api.ListingPage{Items: items, NextCursor: nextCursor}, nil
}
