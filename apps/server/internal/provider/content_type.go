package provider

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

const authoredBySQL = " WHERE posts.author_id = $1 ORDER BY posts.created_at"

// ContentType implements post.ContentType for providers.
type ContentType struct{ post.NoAggregates }

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT id, name AS title, left(description, 200) AS excerpt, category, city, `+statusColumn+`
		FROM providers JOIN posts USING (id) WHERE id = ANY($1)`, ids)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, scanProvider, selectProvidersSQL+authoredBySQL, viewer.ID)
}

// ReviewContentType implements post.ContentType for reviews.
type ReviewContentType struct{ post.NoAggregates }

// LoadSummaries implements post.ContentType.
func (ReviewContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT reviews.id, providers.name AS title, left(reviews.text, 200) AS excerpt, 'visible' AS status
		FROM reviews JOIN providers ON providers.id = reviews.provider_id WHERE reviews.id = ANY($1)`, ids)
}

// RefreshAggregates implements post.ContentType.
func (ReviewContentType) RefreshAggregates(ctx context.Context, tx pgx.Tx, review post.Post) error {
	return recomputeRating(ctx, tx, *review.ParentID)
}

// ExportRecords implements post.ContentType.
func (ReviewContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, scanReview, selectReviewsSQL+authoredBySQL, viewer.ID)
}
