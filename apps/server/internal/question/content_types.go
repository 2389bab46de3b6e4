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
	"rambla/internal/post"
	"rambla/internal/realtime"
	"rambla/internal/textsearch"
)

// ContentType implements post.ContentType for questions.
type ContentType struct{ post.NoAggregates }

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, scanSummary, `SELECT id, title, left(body, 200), status, topic, city FROM questions WHERE id = ANY($1)`, ids)
}

// RefreshAggregates implements post.ContentType.
func (ContentType) RefreshAggregates(ctx context.Context, tx pgx.Tx, changed post.Post) error {
	return realtime.Publish(ctx, tx, buildQuestionEvent(changed.ID))
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, scanQuestion, selectQuestionsSQL+` WHERE posts.author_id = $1 ORDER BY posts.created_at`, viewer.ID)
}

// AnswerContentType implements post.ContentType for answers.
type AnswerContentType struct{}

// LoadSummaries implements post.ContentType.
func (AnswerContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, scanSummary, `
		SELECT answers.id, title, left(answers.body, 200), 'visible', topic, city
		FROM answers JOIN questions ON questions.id = answers.question_id WHERE answers.id = ANY($1)`, ids)
}

// RefreshAggregates implements post.ContentType. Restoring an answer does not accept it again.
func (AnswerContentType) RefreshAggregates(ctx context.Context, tx pgx.Tx, changed post.Post) error {
	questionID := *changed.ParentID
	var acceptedAnswerID *uuid.UUID
	var isQuestionPublic bool
	err := tx.QueryRow(ctx, `
		WITH unaccepted AS (
			UPDATE answers SET is_accepted = false FROM posts
			WHERE answers.id = $2 AND is_accepted AND posts.id = $2 AND hidden_at IS NOT NULL
		), visible AS (
			SELECT id, is_accepted FROM answers JOIN posts USING (id) WHERE question_id = $1 AND hidden_at IS NULL
		)
		UPDATE questions SET answer_count = (SELECT count(*) FROM visible), accepted_answer_id = (SELECT id FROM visible WHERE is_accepted)
		WHERE id = $1
		RETURNING accepted_answer_id, (SELECT is_public FROM posts WHERE id = $1)`, questionID, changed.ID,
	).Scan(&acceptedAnswerID, &isQuestionPublic)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // This transaction has also deleted the question.
	}
	if err != nil {
		return fmt.Errorf("recount answers of question %s: %w", questionID, err)
	}
	if err := textsearch.SetAcceptedAnswer(ctx, tx, questionID, acceptedAnswerID); err != nil {
		return err
	}
	return publishIfPublic(ctx, tx, isQuestionPublic,
		buildAnswerEvent(api.AnswerEventTypeAnswerUpdated, questionID, changed.ID), buildQuestionEvent(questionID))
}

// ExportRecords implements post.ContentType.
func (AnswerContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	answers, err := database.QueryRows(ctx, db, scanAnswer, selectAnswersSQL+` WHERE posts.author_id = $1 ORDER BY posts.created_at`, viewer.ID)
	if err != nil {
		return nil, err
	}
	upvotedIDs, err := database.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `SELECT answer_id FROM upvotes WHERE user_id = $1 ORDER BY created_at`, viewer.ID)
	return map[string]any{"answers": answers, "upvotedAnswerIds": upvotedIDs}, err
}

// DeleteActivity implements post.ContentType.
func (AnswerContentType) DeleteActivity(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		SELECT FROM posts
		WHERE id IN (SELECT question_id FROM upvotes JOIN answers ON answers.id = answer_id WHERE user_id = $1)
		ORDER BY id FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock threads upvoted by user %s: %w", userID, err)
	}
	return changeUpvotes(ctx, tx, deleteUserUpvotesSQL, userID)
}

func scanSummary(row pgx.CollectableRow) (api.PostSummary, error) {
	var summary api.PostSummary
	err := row.Scan(&summary.ID, &summary.Title, &summary.Excerpt, &summary.Status, &summary.Category, &summary.City)
	return summary, err
}
