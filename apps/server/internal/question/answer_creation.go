package question

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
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

// CreateAnswer implements POST /questions/{id}/answers. Concurrent calls share a transaction.
func (h *Handler) CreateAnswer(ctx context.Context, request api.CreateAnswerRequestObject) (api.CreateAnswerResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	own := answerRequest{viewer: viewer, body: request.Body.Body, input: post.Input{
		Type: api.PostTypeAnswer, AuthorID: viewer.ID, ParentID: &request.ID, IsPublished: true,
		IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body,
	}}
	answer, err := h.answerBatches.Submit(ctx, own, h.createAnswers)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		// An account in the batch was deleted meanwhile, which must fail only its own request.
		var answers []*api.Answer
		if answers, err = h.createAnswers(ctx, []answerRequest{own}); err == nil {
			answer = answers[0]
		}
	}
	if err != nil {
		return nil, err
	}
	if answer != nil {
		return api.CreateAnswer201JSONResponse(*answer), nil
	}
	original, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Answer, error) { return resolveSkipped(ctx, tx, own) })
	return api.CreateAnswer201JSONResponse(original), err
}

// createAnswers returns the new answer of each request, or nil for a request that it skipped:
// a retry, or one whose question does not accept it.
func (h *Handler) createAnswers(ctx context.Context, requests []answerRequest) ([]*api.Answer, error) {
	return database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) ([]*api.Answer, error) {
		openQuestions, err := lockOpenQuestions(ctx, tx, requests)
		if err != nil {
			return nil, err
		}
		var inputs []post.Input
		var requestIndexes []int
		for index, request := range requests {
			if question, ok := openQuestions[*request.input.ParentID]; ok && question.IsPublicTo(request.viewer) {
				inputs, requestIndexes = append(inputs, request.input), append(requestIndexes, index)
			}
		}
		ids, err := post.InsertAll(ctx, tx, inputs)
		if err != nil {
			return nil, err
		}
		results := make([]*api.Answer, len(requests))
		var answers []*api.Answer
		for inputIndex, requestIndex := range requestIndexes {
			if id := ids[inputIndex]; id != uuid.Nil {
				results[requestIndex] = requests[requestIndex].buildAnswer(id)
				answers = append(answers, results[requestIndex])
			}
		}
		if err := insertAnswers(ctx, tx, answers); err != nil {
			return nil, err
		}
		return results, announceAnswers(ctx, tx, answers)
	})
}

func (r answerRequest) buildAnswer(id uuid.UUID) *api.Answer {
	return &api.Answer{
		ID: id, QuestionID: *r.input.ParentID, Body: r.body, Status: api.AnswerStatusVisible, IsUpvoted: new(false),
		Author: &api.Author{ID: r.viewer.ID, DisplayName: r.viewer.DisplayName}, AuthorIsResident: r.viewer.IsResident,
	}
}

// lockOpenQuestions takes the lock of post.Lock on each question of requests that is not closed.
func lockOpenQuestions(ctx context.Context, tx pgx.Tx, requests []answerRequest) (map[uuid.UUID]post.Post, error) {
	ids := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		ids[index] = *request.input.ParentID
	}
	questions, err := database.QueryRows(ctx, tx, post.Scan, `
		SELECT `+post.Columns+` FROM posts JOIN questions USING (id)
		WHERE id = ANY((SELECT $1::uuid[])::uuid[]) AND NOT is_closed ORDER BY id FOR NO KEY UPDATE`, ids)
	if err != nil {
		return nil, fmt.Errorf("lock %d questions: %w", len(ids), err)
	}
	questionsByID := make(map[uuid.UUID]post.Post, len(questions))
	for _, question := range questions {
		questionsByID[question.ID] = question
	}
	return questionsByID, nil
}

// insertAnswers stores answers whose posts rows exist, counts them and sets their CreatedAt.
func insertAnswers(ctx context.Context, tx pgx.Tx, answers []*api.Answer) error {
	var ids, questionIDs []uuid.UUID
	var bodies []string
	var residentFlags []bool
	for _, answer := range answers {
		ids, questionIDs = append(ids, answer.ID), append(questionIDs, answer.QuestionID)
		bodies, residentFlags = append(bodies, answer.Body), append(residentFlags, answer.AuthorIsResident)
	}
	var createdAt time.Time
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
	return nil
}

// announceAnswers indexes new answers, enqueues their notifications and publishes their live events.
func announceAnswers(ctx context.Context, tx pgx.Tx, answers []*api.Answer) error {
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

// resolveSkipped returns the first answer of a retried request, or the reason for refusing it.
func resolveSkipped(ctx context.Context, tx pgx.Tx, request answerRequest) (api.Answer, error) {
	questionID := *request.input.ParentID
	if _, err := post.LockPublic(ctx, tx, request.viewer, api.PostTypeQuestion, questionID); err != nil {
		return api.Answer{}, err
	}
	originalID, err := post.FindOriginal(ctx, tx, request.input)
	if err != nil {
		return api.Answer{}, err
	}
	if originalID == uuid.Nil {
		return api.Answer{}, apierror.NewConflict("question_closed", "question %s is closed", questionID)
	}
	return loadAnswer(ctx, tx, request.viewer, originalID)
}
