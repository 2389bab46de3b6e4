package provider

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/pagination"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// ratingKey is the sort key of the list by rating. Average is nil for an unrated provider, which sorts last.
type ratingKey struct {
	Average *float64  `json:"a"`
	Count   int32     `json:"c"`
	ID      uuid.UUID `json:"i"`
}

// ListProviders implements GET /providers.
func (h *Handler) ListProviders(ctx context.Context, request api.ListProvidersRequestObject) (api.ListProvidersResponseObject, error) {
	params := request.Params
	filter, area, err := buildFilter(api.GetProviderMapParams{
		City: params.City, Category: params.Category, Trusted: params.Trusted, Language: params.Language,
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Bounds: params.Bounds,
	})
	if err != nil {
		return nil, err
	}
	post.RequirePublic(filter, auth.GetViewer(ctx))
	page, err := h.listInOrder(ctx, filter, area, params)
	if err != nil {
		return nil, fmt.Errorf("list providers: %w", err)
	}
	for index, provider := range page.Items {
		page.Items[index].DistanceKm = area.MeasureDistanceKm(provider.Lat, provider.Lng)
	}
	return api.ListProviders200JSONResponse(page), nil
}

// GetProviderMap implements GET /providers/map.
func (h *Handler) GetProviderMap(ctx context.Context, request api.GetProviderMapRequestObject) (api.GetProviderMapResponseObject, error) {
	filter, area, err := buildFilter(request.Params)
	if err != nil {
		return nil, err
	}
	post.ExcludeNonPublic(filter, auth.GetViewer(ctx), api.PostTypeProvider, "providers")
	if err := h.requireTextMatch(ctx, filter, request.Params.Q); err != nil {
		return nil, err
	}
	markers, err := geo.LoadMarkers(ctx, h.Pool, *filter, area.Bounds, geo.MarkerSource{Table: "providers", TitleColumn: "name"})
	return api.GetProviderMap200JSONResponse(markers), err
}

// buildFilter returns the conditions, other than visibility and the search text, that the list and the map share.
func buildFilter(params api.GetProviderMapParams) (*database.Filter, geo.Area, error) {
	filter := &database.Filter{}
	database.AddIfSet(filter, "providers.city =", params.City)
	database.AddIfSet(filter, "providers.category =", params.Category)
	if params.Language != nil {
		filter.Add(filter.Bind(*params.Language) + " = ANY(providers.languages)")
	}
	if params.Trusted != nil && *params.Trusted {
		filter.Add("providers.verified_at IS NOT NULL")
	}
	area, err := geo.ParseArea(params.Lat, params.Lng, params.RadiusKm, params.Bounds)
	area.Apply(filter, "providers")
	return filter, area, err
}

func buildSearchQuery(ctx context.Context, text string) textsearch.Query {
	return textsearch.Query{Text: text, Type: api.PostTypeProvider, Table: "providers", Viewer: auth.GetViewer(ctx)}
}

func (h *Handler) requireTextMatch(ctx context.Context, filter *database.Filter, text *string) error {
	if !textsearch.HasText(text) {
		return nil
	}
	return textsearch.RequireMatch(ctx, h.Pool, buildSearchQuery(ctx, *text), filter)
}

func (h *Handler) listInOrder(ctx context.Context, filter *database.Filter, area geo.Area, params api.ListProvidersParams) (api.ProviderPage, error) {
	if params.Sort == nil && textsearch.HasText(params.Q) {
		items, nextCursor, err := textsearch.ListPage(ctx, h.Pool, buildSearchQuery(ctx, *params.Q), *filter,
			params.Cursor, params.Limit, selectProvidersSQL, scanProvider)
		return api.ProviderPage{Items: items, NextCursor: nextCursor}, err
	}
	if err := h.requireTextMatch(ctx, filter, params.Q); err != nil {
		return api.ProviderPage{}, err
	}
	if params.Sort != nil && *params.Sort == api.ProviderSortDistance {
		return listByDistance(ctx, database.WithPlanner(h.Pool, database.GenericPlan), filter, area, params)
	}
	return listByRating(ctx, h.Reads, filter, area, params)
}

func listByRating(ctx context.Context, db database.Querier, filter *database.Filter, area geo.Area, params api.ListProvidersParams) (api.ProviderPage, error) {
	page, err := pagination.Parse[ratingKey](params.Cursor, params.Limit)
	if err != nil {
		return api.ProviderPage{}, err
	}
	query := geo.SortedQuery{
		Table: "providers", SelectSQL: selectProvidersSQL, IndexCondition: "true",
		OrderBy: "rating_order DESC, rating_count DESC, providers.id DESC", PageSize: page.Limit,
	}
	if after := page.After; after != nil {
		query.IndexCondition = fmt.Sprintf("(rating_order, rating_count, providers.id) < (coalesce(%s::float8, 0), %s, %s)",
			filter.Bind(after.Average), filter.Bind(after.Count), filter.Bind(after.ID))
	}
	providers, err := geo.QuerySorted(ctx, db, area, filter, query, scanProvider)
	items, nextCursor := pagination.Trim(page, providers, func(provider api.Provider) ratingKey {
		return ratingKey{Average: provider.RatingAvg, Count: int32(provider.RatingCount), ID: provider.ID}
	})
	return api.ProviderPage{Items: items, NextCursor: nextCursor}, err
}

func listByDistance(ctx context.Context, db database.Querier, filter *database.Filter, area geo.Area, params api.ListProvidersParams) (api.ProviderPage, error) {
	query := geo.NearestQuery[api.Provider]{
		Table: "providers", SelectSQL: selectProvidersSQL, IndexCondition: "true", ScanRow: scanProvider,
		GetKey: func(provider api.Provider) geo.DistanceKey {
			return geo.DistanceKey{Lat: provider.Lat, Lng: provider.Lng, ID: provider.ID}
		},
	}
	items, nextCursor, err := query.ListPage(ctx, db, area, *filter, params.Cursor, params.Limit)
	return api.ProviderPage{Items: items, NextCursor: nextCursor}, err
}
