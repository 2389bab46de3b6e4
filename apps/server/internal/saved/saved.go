// Package saved implements a member's two personal lists: the posts they saved and the posts they wrote.
package saved

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// maxSavedCount bounds the response of ListSavedIds, which is not paged.
const maxSavedCount = 2000

const savedTables = " FROM saved_posts JOIN posts ON posts.id = saved_posts.post_id"

// Handler implements the operations on saved and own posts.
type Handler struct {
	Pool  *pgxpool.Pool
	Posts post.Registry
}

// SavePost implements PUT /me/saved/{id}.
func (h *Handler) SavePost(ctx context.Context, request api.SavePostRequestObject) (api.SavePostResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	if _, err := post.Load(ctx, h.Pool, viewer, post.AnyType, request.ID); err != nil {
		return nil, err
	}
	var otherCount int
	err := h.Pool.QueryRow(ctx, `SELECT count(*) FROM saved_posts WHERE user_id = $1 AND post_id <> $2`, viewer.ID, request.ID).Scan(&otherCount)
	if err != nil {
		return nil, fmt.Errorf("count saved posts of user %s: %w", viewer.ID, err)
	}
	if otherCount >= maxSavedCount {
		return nil, apierror.NewConflict("saved_limit_reached", "an account can save at most %d posts", maxSavedCount)
	}
	_, err = h.Pool.Exec(ctx, `INSERT INTO saved_posts (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, viewer.ID, request.ID)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return nil, apierror.NewNotFound("post", request.ID) // It was deleted after Load.
	}
	if err != nil {
		return nil, fmt.Errorf("save post %s: %w", request.ID, err)
	}
	return api.SavePost204Response{}, nil
}

// UnsavePost implements DELETE /me/saved/{id}.
func (h *Handler) UnsavePost(ctx context.Context, request api.UnsavePostRequestObject) (api.UnsavePostResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `DELETE FROM saved_posts WHERE user_id = $1 AND post_id = $2`, auth.GetViewer(ctx).ID, request.ID)
	if err != nil {
		return nil, fmt.Errorf("unsave post %s: %w", request.ID, err)
	}
	return api.UnsavePost204Response{}, nil
}

// ListSavedIds implements GET /me/saved/ids.
func (h *Handler) ListSavedIds(ctx context.Context, _ api.ListSavedIdsRequestObject) (api.ListSavedIdsResponseObject, error) { //nolint:revive // The generated interface sets the name.
	filter := buildSavedFilter(auth.GetViewer(ctx))
	ids, err := database.QueryRows(ctx, h.Pool, pgx.RowTo[uuid.UUID], "SELECT posts.id"+savedTables+filter.BuildWhere(), filter.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("list saved IDs: %w", err)
	}
	return api.ListSavedIds200JSONResponse{Ids: ids}, nil
}

func buildSavedFilter(viewer auth.Viewer) *database.Filter {
	filter := &database.Filter{}
	filter.Add("saved_posts.user_id = " + filter.Bind(viewer.ID))
	post.RequirePublic(filter, viewer)
	return filter
}
