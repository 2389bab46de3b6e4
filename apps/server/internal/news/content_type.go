package news

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// ContentType implements post.ContentType for news items.
type ContentType struct{ post.NoAggregates }

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, language api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT id, coalesce(localized ->> 'headline', headline) AS title,
			left(coalesce(localized ->> 'body', body), 200) AS excerpt,
			'published' AS status, city, image_key AS photo_key
		FROM news, LATERAL (SELECT CASE WHEN language <> $2 THEN translation END) AS selection (localized)
		WHERE id = ANY($1)`, ids, language)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, scanItem, selectItemsSQL+" WHERE posts.author_id = $1 ORDER BY news.created_at", viewer.ID)
}
