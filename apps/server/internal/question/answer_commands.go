package question

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/realtime"
	"rambla/internal/textsearch"
)

// CreateAnswer implements POST /questions/{id}/answers.
func (h *Handler) CreateAnswer(ctx context.Context, request api.CreateAnswerRequestObject) (api.CreateAnswerResponseObject, error) {
	viewer, questionID := auth.GetViewer(ctx), request.ID
	answer, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Answer, error) {
		if _, err := post.LockPublic(ctx, tx, viewer, api.PostTypeQuestion, questionID); err != nil {
			return api.Answer{}, err
		}
		var inserted api.Answer
		id, err := post.Insert(ctx, tx, post.Input{
			Type: api.PostTypeAnswer, AuthorID: viewer.ID, ParentID: &questionID, IsPublished: true,
			IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
		}, func(id uuid.UUID) (err error) {
			inserted, err = insertAnswer(ctx, tx, viewer, id, questionID, request.Body.Body)
			return err
		})
		if isRetry := err == nil && inserted.ID != id; isRetry {
			return loadAnswer(ctx, tx, viewer, id)
		}
		return inserted, err
	})
	return api.CreateAnswer201JSONResponse(answer), err
}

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

// insertAnswer adds the viewer's answer to a locked question, or returns a 409 if the question is closed.
func insertAnswer(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id, questionID uuid.UUID, body string) (api.Answer, error) {
	answer := api.Answer{
		ID: id, QuestionID: questionID, Body: body, Status: api.AnswerStatusVisible, IsUpvoted: new(false),
		Author: post.Metadata{AuthorID: &viewer.ID, AuthorName: &viewer.DisplayName}.BuildAuthor(), AuthorIsResident: viewer.IsResident,
	}
	err := tx.QueryRow(ctx, `
		WITH question AS (
			UPDATE questions SET answer_count = answer_count + 1, updated_at = now() WHERE id = $2 AND NOT is_closed RETURNING id)
		INSERT INTO answers (id, question_id, body, author_is_resident) SELECT $1, question.id, $3, $4 FROM question
		RETURNING created_at`, id, questionID, body, viewer.IsResident).Scan(&answer.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Answer{}, apierror.NewConflict("question_closed", "question %s is closed", questionID)
	}
	if err != nil {
		return api.Answer{}, fmt.Errorf("insert answer to question %s: %w", questionID, err)
	}
	if err := textsearch.Index(ctx, tx, textsearch.Document{ID: id, Type: api.PostTypeAnswer, Body: body}); err != nil {
		return api.Answer{}, err
	}
	if err := notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindAnswerCreated, PostID: &id, ActorID: &viewer.ID}); err != nil {
		return api.Answer{}, err
	}
	return answer, realtime.Publish(ctx, tx, buildAnswerEvent(api.AnswerEventTypeAnswerCreated, questionID, id), buildQuestionEvent(questionID))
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
