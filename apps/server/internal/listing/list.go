package listing

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// ListListings implements GET /listings.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	selected, err := parseSelection(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	page, err := h.loadPage(ctx, selected, request.Params)
	for index, item := range page.Items {
		page.Items[index].DistanceKm = selected.area.MeasureDistanceKm(*item.Lat, *item.Lng)
	}
	return api.ListListings200JSONResponse(page), err
}

func (h *Handler) loadPage(ctx context.Context, selected selection, params api.ListListingsParams) (api.ListingPage, error) {
	var filter database.Filter
	post.RequirePublic(&filter, selected.viewer)
	if selected.textQuery != nil && params.Sort == nil {
		return listByRelevance(ctx, h.Pool, filter, selected, params)
	}
	if err := selected.applyAll(ctx, h.Pool, &filter); err != nil {
		return api.ListingPage{}, err
	}
	sort := *cmp.Or(params.Sort, new(api.ListingSortNewest))
	db, err := h.selectQuerier(ctx, selected, sort)
	if err != nil {
		return api.ListingPage{}, err
	}
	list := sortedList{db: db, filter: &filter, area: selected.area, params: params}
	switch sort {
	case api.ListingSortPrice, api.ListingSortPriceDesc:
		return list.loadByPrice(ctx)
	case api.ListingSortDistance:
		return list.loadByDistance(ctx)
	default:
		return list.loadByDate(ctx)
	}
}

func listByRelevance(ctx context.Context, pool *pgxpool.Pool, filter database.Filter, selected selection, params api.ListListingsParams) (api.ListingPage, error) {
	if err := selected.applyFields(&filter); err != nil {
		return api.ListingPage{}, err
	}
	items, nextCursor, err := textsearch.ListPage(ctx, pool, *selected.textQuery, filter, params.Cursor, params.Limit, selectItemsSQL, scanItem)
	return api.ListingPage{Items: items, NextCursor: nextCursor}, err
}
