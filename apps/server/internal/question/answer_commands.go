package question

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// UpdateAnswer implements PATCH /answers/{id}.
func (h *Handler) UpdateAnswer(ctx context.Context, request api.UpdateAnswerRequestObject) (api.UpdateAnswerResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	answer, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Answer, error) {
		target, err := post.LockOwned(ctx, tx, viewer, api.PostTypeAnswer, request.ID)
		if err != nil {
			return api.Answer{}, err
		}
		if err := editAnswer(ctx, tx, target, request.Body.Body); err != nil {
			return api.Answer{}, err
		}
		return loadAnswer(ctx, tx, viewer, target.ID)
	})
	return api.UpdateAnswer200JSONResponse(answer), err
}

// DeleteAnswer implements DELETE /answers/{id}.
func (h *Handler) DeleteAnswer(ctx context.Context, request api.DeleteAnswerRequestObject) (api.DeleteAnswerResponseObject, error) {
	return api.DeleteAnswer204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeAnswer, request.ID)
}

// editAnswer replaces the text of a locked answer. Saving the same text is not an edit.
func editAnswer(ctx context.Context, tx pgx.Tx, target post.Post, body string) error {
	result, err := tx.Exec(ctx, `
		WITH answer AS (UPDATE answers SET body = $2 WHERE id = $1 AND body <> $2 RETURNING question_id)
		UPDATE questions SET updated_at = now() FROM answer WHERE id = answer.question_id`, target.ID, body)
	if err != nil {
		return fmt.Errorf("update answer %s: %w", target.ID, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	document := textsearch.Document{ID: target.ID, Type: api.PostTypeAnswer, Body: body}
	return recordEdit(ctx, tx, target, document, buildAnswerEvent(api.AnswerEventTypeAnswerUpdated, *target.ParentID, target.ID))
}
