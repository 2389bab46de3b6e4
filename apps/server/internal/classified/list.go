package classified

import (
	"context"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

var listQuery = pagination.TimeQuery[api.Classified]{
	Table: "classifieds", SelectSQL: selectListItemsSQL, ScanRow: scanClassified,
	GetKey: func(ad api.Classified) pagination.TimeKey {
		return pagination.TimeKey{Time: ad.CreatedAt, ID: ad.ID}
	},
}

// RequireListed restricts a query on classifieds to the unsold ones.
func RequireListed(filter *database.Filter) {
	filter.Add("classifieds.status = 'active'")
}

// ListClassifieds implements GET /classifieds.
func (h *Handler) ListClassifieds(ctx context.Context, request api.ListClassifiedsRequestObject) (api.ListClassifiedsResponseObject, error) {
	viewer, params := auth.GetViewer(ctx), request.Params
	filter, err := buildFilter(viewer, params)
	if err != nil {
		return nil, err
	}
	if textsearch.HasText(params.Q) {
		query := textsearch.Query{Text: *params.Q, Type: api.PostTypeClassified, Table: "classifieds", Viewer: viewer}
		items, nextCursor, err := textsearch.ListPage(ctx, h.Pool, query, filter, params.Cursor, params.Limit, selectListItemsSQL, scanClassified)
		return api.ListClassifieds200JSONResponse{Items: items, NextCursor: nextCursor}, err
	}
	var db database.Querier = h.Reads
	if params.Currency != nil {
		// A wide price range is best read in date order and a narrow one by price.
		db = database.WithPlanner(h.Pool, database.CustomPlan)
	}
	items, nextCursor, err := listQuery.ListPage(ctx, db, filter, params.Cursor, params.Limit)
	return api.ListClassifieds200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func buildFilter(viewer auth.Viewer, params api.ListClassifiedsParams) (database.Filter, error) {
	var filter database.Filter
	if params.Currency == nil && (params.MinPrice != nil || params.MaxPrice != nil) {
		return filter, apierror.NewInvalidField("currency", "required", "is required with minPrice or maxPrice")
	}
	post.RequirePublic(&filter, viewer)
	RequireListed(&filter)
	database.AddIfSet(&filter, "classifieds.city =", params.City)
	database.AddIfSet(&filter, "classifieds.category =", params.Category)
	database.AddIfSet(&filter, "classifieds.condition =", params.Condition)
	database.AddIfSet(&filter, "classifieds.price IS NOT NULL AND classifieds.currency =", params.Currency)
	database.AddIfSet(&filter, "classifieds.price >=", params.MinPrice)
	database.AddIfSet(&filter, "classifieds.price <=", params.MaxPrice)
	switch {
	case params.Free == nil:
	case *params.Free:
		filter.Add("classifieds.price IS NULL")
	default:
		filter.Add("classifieds.price IS NOT NULL")
	}
	return filter, nil
}
