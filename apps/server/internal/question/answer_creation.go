package question

import (
	"context"
	"fmt"
	"time"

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

// answerRequest is one call of CreateAnswer.
type answerRequest struct {
	viewer auth.Viewer
	input  post.Input
	body   string
}

// CreateAnswer implements POST /questions/{id}/answers.
func (h *Handler) CreateAnswer(ctx context.Context, request api.CreateAnswerRequestObject) (api.CreateAnswerResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	current := answerRequest{viewer: viewer, body: request.Body.Body, input: post.Input{
		Type: api.PostTypeAnswer, AuthorID: viewer.ID, ParentID: &request.ID, IsPublished: true,
		IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
	}}
	answer, err := h.submitAnswer(ctx, current)
	if err != nil {
		return nil, err
	}
	return api.CreateAnswer201JSONResponse(*answer), nil
}

// submitAnswer adds request to a shared transaction, and gives it one of its own if that skips it.
func (h *Handler) submitAnswer(ctx context.Context, request answerRequest) (*api.Answer, error) {
	// A batch does not check whether the viewer has blocked the asker.
	if len(request.viewer.BlockedIDs) == 0 {
		if answer, err := h.answerBatches.Submit(ctx, request, h.createAnswerBatch); answer != nil || err != nil {
			return answer, err
		}
	}
	return h.createSingleAnswer(ctx, request)
}

// createSingleAnswer waits for the question's lock. It returns the new answer, the first answer of
// a retried request, or the refusal.
func (h *Handler) createSingleAnswer(ctx context.Context, request answerRequest) (*api.Answer, error) {
	questionID := *request.input.ParentID
	return database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (*api.Answer, error) {
		if _, err := post.LockPublic(ctx, tx, request.viewer, api.PostTypeQuestion, questionID); err != nil {
			return nil, err
		}
		id, err := post.Insert(ctx, tx, request.input, func(id uuid.UUID) error {
			if err := requireOpen(ctx, tx, questionID); err != nil {
				return err
			}
			return insertAnswers(ctx, tx, []*api.Answer{request.buildAnswer(id)})
		})
		if err != nil {
			return nil, err
		}
		answer, err := loadAnswer(ctx, tx, request.viewer, id)
		return &answer, err
	})
}

func requireOpen(ctx context.Context, tx pgx.Tx, questionID uuid.UUID) error {
	var isClosed bool
	if err := tx.QueryRow(ctx, `SELECT is_closed FROM questions WHERE id = $1 FOR NO KEY UPDATE`, questionID).Scan(&isClosed); err != nil {
		return fmt.Errorf("load status of question %s: %w", questionID, err)
	}
	if isClosed {
		return apierror.NewConflict("question_closed", "question %s is closed", questionID)
	}
	return nil
}

func (r answerRequest) buildAnswer(id uuid.UUID) *api.Answer {
	return &api.Answer{
		ID: id, QuestionID: *r.input.ParentID, Body: r.body, Status: api.AnswerStatusVisible, IsUpvoted: new(false),
		Author: &api.Author{ID: r.viewer.ID, DisplayName: r.viewer.DisplayName}, AuthorIsResident: r.viewer.IsResident,
	}
}

// insertAnswers stores answers whose posts rows exist and whose questions are locked, and sets their CreatedAt.
func insertAnswers(ctx context.Context, tx pgx.Tx, answers []*api.Answer) error {
	var ids, questionIDs []uuid.UUID
	var bodies []string
	var residentFlags []bool
	for _, answer := range answers {
		ids, questionIDs = append(ids, answer.ID), append(questionIDs, answer.QuestionID)
		bodies, residentFlags = append(bodies, answer.Body), append(residentFlags, answer.AuthorIsResident)
	}
	var createdAt time.Time
	// The subqueries hide the arrays' length from the planner, which then keeps one plan.
	err := tx.QueryRow(ctx, `
		WITH inserted AS (
			INSERT INTO answers (id, question_id, body, author_is_resident)
			SELECT * FROM unnest((SELECT $1::uuid[]), $2::uuid[], $3::text[], $4::boolean[])
		), counted AS (
			UPDATE questions SET answer_count = answer_count + cardinality(array_positions($2, id)), updated_at = now()
			WHERE id = ANY((SELECT $2)::uuid[])
		)
		SELECT now()`, ids, questionIDs, bodies, residentFlags).Scan(&createdAt)
	if err != nil {
		return fmt.Errorf("insert %d answers: %w", len(answers), err)
	}
	for _, answer := range answers {
		answer.CreatedAt = createdAt
	}
	return indexAndPublishAnswers(ctx, tx, answers)
}

// indexAndPublishAnswers indexes new answers, enqueues their notifications and publishes their live events.
func indexAndPublishAnswers(ctx context.Context, tx pgx.Tx, answers []*api.Answer) error {
	var documents []textsearch.Document
	var notifications []notification.Event
	var events []realtime.Event
	for _, answer := range answers {
		documents = append(documents, textsearch.Document{ID: answer.ID, Type: api.PostTypeAnswer, Body: answer.Body})
		notifications = append(notifications, notification.Event{Kind: api.NotificationKindAnswerCreated, PostID: &answer.ID, ActorID: &answer.Author.ID})
		events = append(events, buildAnswerEvent(api.AnswerEventTypeAnswerCreated, answer.QuestionID, answer.ID), buildQuestionEvent(answer.QuestionID))
	}
	if err := textsearch.Index(ctx, tx, documents...); err != nil {
		return err
	}
	if err := notification.Enqueue(ctx, tx, notifications...); err != nil {
		return err
	}
	return realtime.Publish(ctx, tx, events...)
}
