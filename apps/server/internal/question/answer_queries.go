package question

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
)

// selectAnswersSQL leaves IsUpvoted unset.
var selectAnswersSQL = buildAnswerSelect("NULL::boolean")

// answerKey is the sort key of a thread.
type answerKey struct {
	SortRank int32 `json:"r"`
	pagination.TimeKey
}

type answerRow struct {
	api.Answer
	sortRank int32
}

// GetAnswer implements GET /answers/{id}.
func (h *Handler) GetAnswer(ctx context.Context, request api.GetAnswerRequestObject) (api.GetAnswerResponseObject, error) {
	answer, err := loadAnswer(ctx, h.Pool, auth.GetViewer(ctx), request.ID)
	return api.GetAnswer200JSONResponse(answer), err
}

// ListAnswers implements GET /questions/{id}/answers.
func (h *Handler) ListAnswers(ctx context.Context, request api.ListAnswersRequestObject) (api.ListAnswersResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	page, err := pagination.Parse[answerKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := loadThreadRows(ctx, h.Reads, viewer, request.ID, page)
	if err != nil {
		return nil, fmt.Errorf("list answers of question %s: %w", request.ID, err)
	}
	// Any row proves that the viewer may open the question.
	if len(rows) == 0 {
		if _, err := post.Load(ctx, h.Pool, viewer, api.PostTypeQuestion, request.ID); err != nil {
			return nil, err
		}
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row answerRow) answerKey {
		return answerKey{row.sortRank, pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}}
	})
	answers := make([]api.Answer, len(rows))
	for index, row := range rows {
		answers[index] = row.Answer
	}
	return api.ListAnswers200JSONResponse{Items: answers, NextCursor: nextCursor}, nil
}

// GetAnswerCounts implements GET /me/answer-counts.
func (h *Handler) GetAnswerCounts(ctx context.Context, _ api.GetAnswerCountsRequestObject) (api.GetAnswerCountsResponseObject, error) {
	userID := auth.GetViewer(ctx).ID
	var counts api.GetAnswerCounts200JSONResponse
	err := h.Pool.QueryRow(ctx, `
		SELECT count(*), count(*) FILTER (WHERE answers.is_accepted)
		FROM posts JOIN answers USING (id) WHERE posts.author_id = $1 AND posts.is_public`, userID,
	).Scan(&counts.AnswerCount, &counts.AcceptedCount)
	if err != nil {
		return nil, fmt.Errorf("count answers of user %s: %w", userID, err)
	}
	return counts, nil
}

func loadThreadRows(ctx context.Context, db database.Querier, viewer auth.Viewer, questionID uuid.UUID, page pagination.Page[answerKey]) ([]answerRow, error) {
	var questionFilter database.Filter
	questionIDPlaceholder := questionFilter.Bind(questionID)
	questionFilter.Add("posts.id = " + questionIDPlaceholder)
	post.RequireVisible(&questionFilter, viewer)

	filter := database.Filter{Arguments: questionFilter.Arguments}
	filter.Add("EXISTS (SELECT FROM posts" + questionFilter.BuildWhere() + ")")
	filter.Add("answers.question_id = " + questionIDPlaceholder)
	post.RequireVisibleChild(&filter, viewer)
	if after := page.After; after != nil {
		filter.Add("(answers.sort_rank, answers.created_at, answers.id) > (" +
			filter.Bind(after.SortRank) + ", " + filter.Bind(after.Time) + ", " + filter.Bind(after.ID) + ")")
	}
	selectSQL := selectAnswersSQL
	if viewer.IsSignedIn() {
		// With EXISTS, PostgreSQL may read all of the viewer's upvotes to build a hash table.
		selectSQL = buildAnswerSelect("(SELECT count(*) > 0 FROM upvotes WHERE answer_id = answers.id AND user_id = " + filter.Bind(viewer.ID) + ")")
	}
	return database.QueryRows(ctx, db, scanAnswer,
		selectSQL+filter.BuildWhere()+"ORDER BY answers.sort_rank, answers.created_at, answers.id"+page.BuildLimit(), filter.Arguments...)
}

func loadAnswer(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Answer, error) {
	row, err := post.LoadRecord(ctx, db, viewer, api.PostTypeAnswer, id, selectAnswersSQL, scanAnswer)
	if err != nil || !viewer.IsSignedIn() {
		return row.Answer, err
	}
	err = db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM upvotes WHERE answer_id = $1 AND user_id = $2)`, id, viewer.ID).Scan(&row.IsUpvoted)
	if err != nil {
		return api.Answer{}, fmt.Errorf("load upvote of answer %s: %w", id, err)
	}
	return row.Answer, nil
}

// buildAnswerSelect returns the SELECT and FROM clauses for scanAnswer.
func buildAnswerSelect(isUpvotedSQL string) string {
	return `
		SELECT answers.id, answers.question_id, answers.body, answers.author_is_resident, answers.upvotes, ` + isUpvotedSQL + `,
			answers.sort_rank, answers.created_at, posts.edited_at, ` + post.MetadataColumns + `
		FROM answers` + post.BuildJoin("answers")
}

func scanAnswer(row pgx.CollectableRow) (answerRow, error) {
	var answer answerRow
	var metadata post.Metadata
	err := row.Scan(&answer.ID, &answer.QuestionID, &answer.Body, &answer.AuthorIsResident, &answer.Upvotes, &answer.IsUpvoted,
		&answer.sortRank, &answer.CreatedAt, &answer.EditedAt, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	answer.Author, answer.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	answer.Status = post.ResolveStatus(metadata, api.AnswerStatusVisible)
	return answer, err
}
