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
	"rambla/internal/textsearch"
)

var selectQuestionsSQL = `
	SELECT questions.id, questions.title, questions.body, questions.topic, questions.city, questions.status,
		questions.accepted_answer_id, questions.answer_count, questions.created_at, questions.updated_at,
		posts.edited_at, ` + post.MetadataColumns + `
	FROM questions` + post.BuildJoin("questions")

// GetQuestion implements GET /questions/{id}.
func (h *Handler) GetQuestion(ctx context.Context, request api.GetQuestionRequestObject) (api.GetQuestionResponseObject, error) {
	question, err := loadQuestion(ctx, h.Reads, auth.GetViewer(ctx), request.ID)
	return api.GetQuestion200JSONResponse(question), err
}

// ListQuestions implements GET /questions.
func (h *Handler) ListQuestions(ctx context.Context, request api.ListQuestionsRequestObject) (api.ListQuestionsResponseObject, error) {
	viewer, params := auth.GetViewer(ctx), request.Params
	if textsearch.HasText(params.Q) {
		query := textsearch.Query{Text: *params.Q, Type: api.PostTypeQuestion, Table: "questions", Viewer: viewer}
		items, nextCursor, err := textsearch.ListPage(ctx, h.Pool, query, buildListFilter(viewer, params), params.Cursor, params.Limit, selectQuestionsSQL, scanQuestion)
		return api.ListQuestions200JSONResponse{Items: items, NextCursor: nextCursor}, err
	}
	page, err := loadNewestPage(ctx, h.Reads, viewer, params)
	return api.ListQuestions200JSONResponse(page), err
}

// ListOpen returns the newest open questions of city, or of every city if it is nil.
func ListOpen(ctx context.Context, db database.Querier, viewer auth.Viewer, city *api.City, limit int) ([]api.Question, error) {
	params := api.ListQuestionsParams{Status: new(api.PublicQuestionStatusOpen), City: city, Limit: &limit}
	page, err := loadNewestPage(ctx, db, viewer, params)
	return page.Items, err
}

func buildListFilter(viewer auth.Viewer, params api.ListQuestionsParams) database.Filter {
	var filter database.Filter
	post.RequirePublic(&filter, viewer)
	database.AddIfSet(&filter, "questions.topic =", params.Topic)
	database.AddIfSet(&filter, "questions.city =", params.City)
	if params.Status != nil {
		// With "=", PostgreSQL would drop status from the ORDER BY of loadNewestPage.
		filter.Add("questions.status = ANY(ARRAY[" + filter.Bind(*params.Status) + "])")
	}
	if params.Unanswered != nil && *params.Unanswered {
		filter.Add("questions.is_unanswered")
	}
	return filter
}

func loadNewestPage(ctx context.Context, db database.Querier, viewer auth.Viewer, params api.ListQuestionsParams) (api.QuestionPage, error) {
	page, err := pagination.Parse[pagination.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return api.QuestionPage{}, err
	}
	filter := buildListFilter(viewer, params)
	pagination.RequireOlder(&filter, "questions.created_at, questions.id", page.After)
	sortColumns := "questions.created_at DESC, questions.id DESC"
	if params.Status != nil {
		// This selects an index that starts with status. Status correlates with age, so any other
		// index reads every recent question before the first closed one.
		sortColumns = "questions.status DESC, " + sortColumns
	}
	rows, err := database.QueryRows(ctx, db, scanQuestion, selectQuestionsSQL+filter.BuildWhere()+"ORDER BY "+sortColumns+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return api.QuestionPage{}, fmt.Errorf("list questions: %w", err)
	}
	items, nextCursor := pagination.Trim(page, rows, func(question api.Question) pagination.TimeKey {
		return pagination.TimeKey{Time: question.CreatedAt, ID: question.ID}
	})
	return api.QuestionPage{Items: items, NextCursor: nextCursor}, nil
}

func loadQuestion(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Question, error) {
	return post.LoadRecord(ctx, db, viewer, api.PostTypeQuestion, id, selectQuestionsSQL, scanQuestion)
}

func scanQuestion(row pgx.CollectableRow) (api.Question, error) {
	var question api.Question
	var metadata post.Metadata
	err := row.Scan(&question.ID, &question.Title, &question.Body, &question.Topic, &question.City, &question.Status,
		&question.AcceptedAnswerID, &question.AnswerCount, &question.CreatedAt, &question.UpdatedAt,
		&question.EditedAt, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	question.Author, question.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	question.Status = post.ResolveStatus(metadata, question.Status)
	return question, err
}
