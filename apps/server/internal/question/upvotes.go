package question

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/realtime"
)

// The statements that changeUpvotes accepts. $1 is a user ID and $2 is an answer ID.
const (
	insertUpvoteSQL      = `INSERT INTO upvotes (user_id, answer_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING answer_id, 1 AS delta`
	deleteUpvoteSQL      = `DELETE FROM upvotes WHERE user_id = $1 AND answer_id = $2 RETURNING answer_id, -1 AS delta`
	deleteUserUpvotesSQL = `DELETE FROM upvotes WHERE user_id = $1 RETURNING answer_id, -1 AS delta`
)

// AddUpvote implements PUT /answers/{id}/upvote.
func (h *Handler) AddUpvote(ctx context.Context, request api.AddUpvoteRequestObject) (api.AddUpvoteResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	answer, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Answer, error) {
		target, err := post.LockPublic(ctx, tx, viewer, api.PostTypeAnswer, request.ID)
		if err != nil {
			return api.Answer{}, err
		}
		if target.IsAuthoredBy(viewer.ID) {
			return api.Answer{}, apierror.NewForbidden("own_answer", "user %s wrote answer %s", viewer.ID, target.ID)
		}
		if err := changeUpvotes(ctx, tx, insertUpvoteSQL, viewer.ID, target.ID); err != nil {
			return api.Answer{}, err
		}
		return loadAnswer(ctx, tx, viewer, target.ID)
	})
	return api.AddUpvote200JSONResponse(answer), err
}

// RemoveUpvote implements DELETE /answers/{id}/upvote.
func (h *Handler) RemoveUpvote(ctx context.Context, request api.RemoveUpvoteRequestObject) (api.RemoveUpvoteResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	return api.RemoveUpvote204Response{}, database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		if _, err := post.LockPublic(ctx, tx, viewer, api.PostTypeAnswer, request.ID); err != nil {
			return err
		}
		return changeUpvotes(ctx, tx, deleteUpvoteSQL, viewer.ID, request.ID)
	})
}

// changeUpvotes runs changeSQL, adjusts the counters of the answers that it changed and publishes
// their events. Their threads must be locked.
func changeUpvotes(ctx context.Context, tx pgx.Tx, changeSQL string, arguments ...any) error {
	scanEvent := func(row pgx.CollectableRow) (realtime.Event, error) {
		var questionID, answerID uuid.UUID
		err := row.Scan(&questionID, &answerID)
		return buildAnswerEvent(api.AnswerEventTypeAnswerUpdated, questionID, answerID), err
	}
	events, err := database.QueryRows(ctx, tx, scanEvent, `
		WITH changes AS (`+changeSQL+`),
		updated AS (UPDATE answers SET upvotes = upvotes + delta FROM changes WHERE id = answer_id RETURNING id)
		SELECT parent_id, id FROM updated JOIN posts USING (id) WHERE is_public`, arguments...)
	if err != nil {
		return fmt.Errorf("change upvotes: %w", err)
	}
	return realtime.Publish(ctx, tx, events...)
}
