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
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// AcceptAnswer implements PUT /questions/{id}/accepted-answer.
func (h *Handler) AcceptAnswer(ctx context.Context, request api.AcceptAnswerRequestObject) (api.AcceptAnswerResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	question, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Question, error) {
		target, err := post.LockOwned(ctx, tx, viewer, api.PostTypeQuestion, request.ID)
		if err != nil {
			return api.Question{}, err
		}
		answer, err := post.LockPublic(ctx, tx, viewer, api.PostTypeAnswer, request.Body.AnswerID)
		if err != nil {
			return api.Question{}, err
		}
		if *answer.ParentID != target.ID {
			return api.Question{}, apierror.NewInvalidField("answerId", "invalid", "%s is not an answer to question %s", answer.ID, target.ID)
		}
		if err := setAcceptedAnswer(ctx, tx, target, &answer.ID); err != nil {
			return api.Question{}, err
		}
		return loadQuestion(ctx, tx, viewer, target.ID)
	})
	return api.AcceptAnswer200JSONResponse(question), err
}

// ClearAcceptedAnswer implements DELETE /questions/{id}/accepted-answer.
func (h *Handler) ClearAcceptedAnswer(ctx context.Context, request api.ClearAcceptedAnswerRequestObject) (api.ClearAcceptedAnswerResponseObject, error) {
	return api.ClearAcceptedAnswer204Response{}, database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		target, err := post.LockOwned(ctx, tx, auth.GetViewer(ctx), api.PostTypeQuestion, request.ID)
		if err != nil {
			return err
		}
		return setAcceptedAnswer(ctx, tx, target, nil)
	})
}

// setAcceptedAnswer changes the accepted answer of a locked question. A nil answerID clears it.
func setAcceptedAnswer(ctx context.Context, tx pgx.Tx, question post.Post, answerID *uuid.UUID) error {
	result, err := tx.Exec(ctx, `
		UPDATE questions SET accepted_answer_id = $2, updated_at = now()
		WHERE id = $1 AND accepted_answer_id IS DISTINCT FROM $2`, question.ID, answerID)
	if err != nil {
		return fmt.Errorf("set accepted answer of question %s: %w", question.ID, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	// Two statements, because the unique index on is_accepted is checked after each row.
	var batch pgx.Batch
	batch.Queue(`UPDATE answers SET is_accepted = false WHERE question_id = $1 AND is_accepted`, question.ID)
	batch.Queue(`UPDATE answers SET is_accepted = true WHERE id = $1`, answerID)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("update answers of question %s: %w", question.ID, err)
	}
	if err := textsearch.SetAcceptedAnswer(ctx, tx, question.ID, answerID); err != nil {
		return err
	}
	if answerID != nil {
		if err := notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindAnswerAccepted, PostID: answerID, ActorID: question.AuthorID}); err != nil {
			return err
		}
	}
	return publishIfPublic(ctx, tx, question.IsPublic, buildQuestionEvent(question.ID))
}
