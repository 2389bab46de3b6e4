package classified

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// ContentType implements post.ContentType for ads.
type ContentType struct{ post.NoAggregates }

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT id, title, left(description, 200) AS excerpt, category, status, city, photo_keys[1] AS photo_key, price::float8, currency
		FROM classifieds WHERE id = ANY($1)`, ids)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, scanClassified, selectDetailsSQL+" WHERE posts.author_id = $1 ORDER BY posts.created_at", viewer.ID)
}
