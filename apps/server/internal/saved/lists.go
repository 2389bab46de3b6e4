package saved

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// listQuery selects posts in descending order of keyColumns, a timestamp and the post's ID.
type listQuery struct {
	keyColumns string
	tables     string
	filter     *database.Filter
}

// ListSavedPosts implements GET /me/saved.
func (h *Handler) ListSavedPosts(ctx context.Context, request api.ListSavedPostsRequestObject) (api.ListSavedPostsResponseObject, error) {
	filter := buildSavedFilter(auth.GetViewer(ctx))
	database.AddIfSet(filter, "posts.type =", request.Params.Type)
	query := listQuery{keyColumns: "saved_posts.saved_at, saved_posts.post_id", tables: savedTables, filter: filter}
	page, err := h.loadPage(ctx, query, request.Params.Cursor, request.Params.Limit)
	return api.ListSavedPosts200JSONResponse(page), err
}

// ListMyPosts implements GET /me/posts.
func (h *Handler) ListMyPosts(ctx context.Context, request api.ListMyPostsRequestObject) (api.ListMyPostsResponseObject, error) {
	filter := &database.Filter{}
	filter.Add("posts.author_id = " + filter.Bind(auth.GetViewer(ctx).ID))
	database.AddIfSet(filter, "posts.type =", request.Params.Type)
	if request.Params.Type == nil {
		filter.Add("posts.parent_id IS NULL")
	}
	query := listQuery{keyColumns: "posts.created_at, posts.id", tables: " FROM posts", filter: filter}
	page, err := h.loadPage(ctx, query, request.Params.Cursor, request.Params.Limit)
	return api.ListMyPosts200JSONResponse(page), err
}

func (h *Handler) loadPage(ctx context.Context, query listQuery, cursor *string, limit *int) (api.PostSummaryPage, error) {
	page, err := pagination.Parse[pagination.TimeKey](cursor, limit)
	if err != nil {
		return api.PostSummaryPage{}, err
	}
	filter := query.filter
	pagination.RequireOlder(filter, query.keyColumns, page.After)
	keys, err := database.QueryRows(ctx, h.Pool, pgx.RowToStructByPos[pagination.TimeKey],
		"SELECT "+query.keyColumns+query.tables+filter.BuildWhere()+"ORDER BY 1 DESC, 2 DESC"+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return api.PostSummaryPage{}, fmt.Errorf("list posts by %s: %w", query.keyColumns, err)
	}
	keys, nextCursor := pagination.Trim(page, keys, func(key pagination.TimeKey) pagination.TimeKey { return key })
	ids := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	items, err := h.Posts.LoadSummaries(ctx, h.Pool, auth.GetViewer(ctx), ids)
	return api.PostSummaryPage{Items: items, NextCursor: nextCursor}, err
}
