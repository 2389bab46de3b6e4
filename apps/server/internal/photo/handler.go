package photo

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// The content of a key never changes. Shared caches are excluded because access can.
const cacheControl = "private, max-age=31536000, immutable"

// Handler implements the photo operations.
type Handler struct {
	Store  *Store
	Logger *slog.Logger
}

// GetPhoto implements GET /photos/{key}.
func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	if err := requireAccess(ctx, h.Store.pool, auth.GetViewer(ctx), request.Key); err != nil {
		return nil, err
	}
	file, err := os.Open(buildSizePath(h.Store.buildPhotoPath(request.Key), selectStoredWidth(request.Params.Width)))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apierror.NewNotFound("photo", request.Key)
	}
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The response closes file.
	return api.GetPhoto200ImageJpegResponse{
		Body: file, ContentLength: info.Size(), Headers: api.GetPhoto200ResponseHeaders{CacheControl: cacheControl},
	}, nil
}

func requireAccess(ctx context.Context, db database.Querier, viewer auth.Viewer, key string) error {
	var filter database.Filter
	filter.Add("posts.id = photos.post_id")
	post.RequireVisible(&filter, viewer)
	query := `
		SELECT FROM photos WHERE key = ` + filter.Bind(key) + ` AND CASE
			WHEN post_id IS NULL THEN uploader_id = ` + filter.Bind(viewer.ID) + `
			ELSE (SELECT true FROM posts` + filter.BuildWhere() + `) END`
	err := db.QueryRow(ctx, query, filter.Arguments...).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return apierror.NewNotFound("photo", key)
	}
	if err != nil {
		return fmt.Errorf("check access to photo: %w", err)
	}
	return nil
}
