package provider

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// CreateReview implements POST /providers/{id}/reviews.
func (h *Handler) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	viewer, providerID := auth.GetViewer(ctx), request.ID
	input := post.Input{
		Type: api.PostTypeReview, AuthorID: viewer.ID, ParentID: &providerID, IsPublished: true,
		IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
	}
	review, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Review, error) {
		provider, err := post.LockPublic(ctx, tx, viewer, api.PostTypeProvider, providerID)
		if err != nil {
			return api.Review{}, err
		}
		if provider.IsAuthoredBy(viewer.ID) {
			return api.Review{}, apierror.NewForbidden("own_provider", "user %s submitted provider %s", viewer.ID, providerID)
		}
		id, err := post.Insert(ctx, tx, input, func(id uuid.UUID) error { return insertReview(ctx, tx, id, providerID, request.Body) })
		if err != nil {
			return api.Review{}, err
		}
		return loadReview(ctx, tx, id)
	})
	if database.HasErrorCode(err, pgerrcode.UniqueViolation) {
		return nil, apierror.NewConflict("already_reviewed", "user %s has already reviewed provider %s", viewer.ID, providerID)
	}
	return api.CreateReview201JSONResponse(review), err
}

// UpdateReview implements PATCH /reviews/{id}.
func (h *Handler) UpdateReview(ctx context.Context, request api.UpdateReviewRequestObject) (api.UpdateReviewResponseObject, error) {
	review, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Review, error) {
		locked, err := post.LockOwned(ctx, tx, auth.GetViewer(ctx), api.PostTypeReview, request.ID)
		if err != nil {
			return api.Review{}, err
		}
		if err := editReview(ctx, tx, locked, request.Body); err != nil {
			return api.Review{}, err
		}
		return loadReview(ctx, tx, locked.ID)
	})
	return api.UpdateReview200JSONResponse(review), err
}

// DeleteReview implements DELETE /reviews/{id}.
func (h *Handler) DeleteReview(ctx context.Context, request api.DeleteReviewRequestObject) (api.DeleteReviewResponseObject, error) {
	return api.DeleteReview204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeReview, request.ID)
}

func insertReview(ctx context.Context, tx pgx.Tx, id, providerID uuid.UUID, body *api.ReviewInput) error {
	_, err := tx.Exec(ctx, `INSERT INTO reviews (id, provider_id, stars, text) VALUES ($1, $2, $3, coalesce($4, ''))`,
		id, providerID, body.Stars, body.Text)
	if err != nil {
		return fmt.Errorf("insert review of provider %s: %w", providerID, err)
	}
	return recomputeRating(ctx, tx, providerID)
}

func editReview(ctx context.Context, tx pgx.Tx, review post.Post, patch *api.ReviewPatch) error {
	result, err := tx.Exec(ctx, `
		UPDATE reviews SET stars = coalesce($2, stars), text = coalesce($3, text)
		WHERE id = $1 AND (stars <> $2 OR text <> $3)`, review.ID, patch.Stars, patch.Text)
	if err != nil {
		return fmt.Errorf("update review %s: %w", review.ID, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	if err := post.MarkEdited(ctx, tx, review.ID); err != nil {
		return err
	}
	return recomputeRating(ctx, tx, *review.ParentID)
}

// recomputeRating requires the provider's lock; without it, concurrent recounts miss each other's
// reviews. It rounds a numeric average, so 4.25 becomes 4.3.
func recomputeRating(ctx context.Context, tx pgx.Tx, providerID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE providers SET (rating_avg, rating_count, star_counts) = (
			SELECT round(avg(stars), 1), count(*), ARRAY[
				count(*) FILTER (WHERE stars = 1), count(*) FILTER (WHERE stars = 2), count(*) FILTER (WHERE stars = 3),
				count(*) FILTER (WHERE stars = 4), count(*) FILTER (WHERE stars = 5)]
			FROM reviews JOIN posts ON posts.id = reviews.id
			WHERE reviews.provider_id = $1 AND posts.hidden_at IS NULL)
		WHERE id = $1`, providerID)
	if err != nil {
		return fmt.Errorf("recompute rating of provider %s: %w", providerID, err)
	}
	return nil
}
