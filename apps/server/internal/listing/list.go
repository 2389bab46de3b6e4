package listing

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/textsearch"
)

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
	list := sortedList{db: pool, filter: &filter, area: selected.area, params: params}
	if params.MinPrice != nil && params.MaxPrice != nil {
		list.db = customPlanQuerier{pool}
	}
	switch *cmp.Or(params.Sort, new(api.ListingSortNewest)) {
	case api.ListingSortPrice, api.ListingSortPriceDesc:
		return list.loadByPrice(ctx)
	case api.ListingSortDistance:
		return list.loadByDistance(ctx)
	default:
		return list.loadByDate(ctx)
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

// customPlanQuerier has each query planned for its arguments. A generic plan assumes that any price
// range holds 0.5% of the rows, and so reads and sorts all of a wide one.
type customPlanQuerier struct {
	database.Querier
}

func (q customPlanQuerier) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return q.Querier.Query(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
}
