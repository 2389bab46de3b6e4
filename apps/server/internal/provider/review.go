package provider

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
)

var selectReviewsSQL = `
	SELECT reviews.id, reviews.provider_id, reviews.stars, reviews.text, reviews.created_at, posts.edited_at, ` + post.MetadataColumns + `
	FROM reviews` + post.BuildJoin("reviews")

var reviewQuery = pagination.TimeQuery[api.Review]{
	Table: "reviews", SelectSQL: selectReviewsSQL, ScanRow: scanReview,
	GetKey: func(review api.Review) pagination.TimeKey {
		return pagination.TimeKey{Time: review.CreatedAt, ID: review.ID}
	},
}

// ListReviews implements GET /providers/{id}/reviews.
func (h *Handler) ListReviews(ctx context.Context, request api.ListReviewsRequestObject) (api.ListReviewsResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	if _, err := post.Load(ctx, h.Pool, viewer, api.PostTypeProvider, request.ID); err != nil {
		return nil, err
	}
	var filter database.Filter
	filter.Add("reviews.provider_id = " + filter.Bind(request.ID))
	post.RequireVisibleChild(&filter, viewer)
	items, nextCursor, err := reviewQuery.ListPage(ctx, h.Pool, filter, request.Params.Cursor, request.Params.Limit)
	return api.ListReviews200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// findReview returns a member's review of a provider, or nil if there is none.
func findReview(ctx context.Context, db database.Querier, providerID, authorID uuid.UUID) (*api.Review, error) {
	reviews, err := database.QueryRows(ctx, db, scanReview,
		selectReviewsSQL+" WHERE posts.type = 'review' AND posts.parent_id = $1 AND posts.author_id = $2", providerID, authorID)
	if len(reviews) == 0 {
		return nil, err
	}
	return &reviews[0], nil
}

func loadReview(ctx context.Context, db database.Querier, id uuid.UUID) (api.Review, error) {
	rows, _ := db.Query(ctx, selectReviewsSQL+" WHERE reviews.id = $1", id)
	return pgx.CollectOneRow(rows, scanReview)
}

func scanReview(row pgx.CollectableRow) (api.Review, error) {
	var review api.Review
	var metadata post.Metadata
	err := row.Scan(&review.ID, &review.ProviderID, &review.Stars, &review.Text, &review.CreatedAt, &review.EditedAt,
		&metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	review.Author, review.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	review.Status = post.ResolveStatus(metadata, api.ReviewStatusVisible)
	return review, err
}
