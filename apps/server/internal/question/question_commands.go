package question

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// CreateQuestion implements POST /questions.
func (h *Handler) CreateQuestion(ctx context.Context, request api.CreateQuestionRequestObject) (api.CreateQuestionResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	question, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Question, error) {
		id, err := post.Insert(ctx, tx, post.Input{
			Type: api.PostTypeQuestion, AuthorID: viewer.ID, IsPublished: true,
			IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
		}, func(id uuid.UUID) error {
			if err := notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindQuestionCreated, PostID: &id, ActorID: &viewer.ID}); err != nil {
				return err
			}
			return insertQuestion(ctx, tx, id, request.Body)
		})
		if err != nil {
			return api.Question{}, err
		}
		return loadQuestion(ctx, tx, viewer, id)
	})
	return api.CreateQuestion201JSONResponse(question), err
}

// UpdateQuestion implements PATCH /questions/{id}.
func (h *Handler) UpdateQuestion(ctx context.Context, request api.UpdateQuestionRequestObject) (api.UpdateQuestionResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	question, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Question, error) {
		target, err := post.LockOwned(ctx, tx, viewer, api.PostTypeQuestion, request.ID)
		if err != nil {
			return api.Question{}, err
		}
		if err := editQuestion(ctx, tx, target, request.Body); err != nil {
			return api.Question{}, err
		}
		return loadQuestion(ctx, tx, viewer, target.ID)
	})
	return api.UpdateQuestion200JSONResponse(question), err
}

// DeleteQuestion implements DELETE /questions/{id}.
func (h *Handler) DeleteQuestion(ctx context.Context, request api.DeleteQuestionRequestObject) (api.DeleteQuestionResponseObject, error) {
	return api.DeleteQuestion204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeQuestion, request.ID)
}

func insertQuestion(ctx context.Context, tx pgx.Tx, id uuid.UUID, input *api.QuestionInput) error {
	document := textsearch.Document{ID: id, Type: api.PostTypeQuestion, Title: input.Title}
	if input.Body != nil {
		document.Body = *input.Body
	}
	_, err := tx.Exec(ctx, `INSERT INTO questions (id, title, body, topic, city) VALUES ($1, $2, $3, $4, $5)`,
		id, document.Title, document.Body, input.Topic, input.City)
	if err != nil {
		return fmt.Errorf("insert question %s: %w", id, err)
	}
	return textsearch.Index(ctx, tx, document)
}

// editQuestion applies patch to a locked question. A patch that changes nothing is not an edit.
func editQuestion(ctx context.Context, tx pgx.Tx, target post.Post, patch *api.QuestionPatch) error {
	document := textsearch.Document{ID: target.ID, Type: api.PostTypeQuestion}
	const patchedValues = "(coalesce($2, title), coalesce($3, body), coalesce($4, topic), coalesce($5, city))"
	err := tx.QueryRow(ctx, `
		UPDATE questions SET (title, body, topic, city) = `+patchedValues+`, updated_at = now()
		WHERE id = $1 AND (title, body, topic, city) <> `+patchedValues+`
		RETURNING title, body`, target.ID, patch.Title, patch.Body, patch.Topic, patch.City).Scan(&document.Title, &document.Body)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("update question %s: %w", target.ID, err)
	}
	return recordEdit(ctx, tx, target, document, buildQuestionEvent(target.ID))
}
