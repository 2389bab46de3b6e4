package question_test

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

func TestQuestionSummaryHasItsTitleAndBody(t *testing.T) {
	f := createFixture(t)
	summaries, err := registry.LoadSummaries(t.Context(), f.Pool, auth.Viewer{}, []uuid.UUID{f.question.ID})
	require.NoError(t, err)
	require.Equal(t, f.question.Title, summaries[0].Title)
	require.Equal(t, f.question.Body, summaries[0].Excerpt)
}

func TestAnswerSummaryHasTheTitleOfItsQuestion(t *testing.T) {
	f := createFixture(t)
	summaries, err := registry.LoadSummaries(t.Context(), f.Pool, auth.Viewer{}, []uuid.UUID{f.createAnswer("Yes.").ID})
	require.NoError(t, err)
	require.Equal(t, f.question.Title, summaries[0].Title)
	require.Equal(t, "Yes.", summaries[0].Excerpt)
}

func TestQuestionExportHasOnlyTheViewersQuestions(t *testing.T) {
	f := createFixture(t)
	createQuestion(f.answerer, nil)
	records, err := registry[api.PostTypeQuestion].ExportRecords(t.Context(), f.Pool, auth.Viewer{ID: f.asker.UserID})
	require.NoError(t, err)
	require.Equal(t, []api.Question{f.question}, records)
}

func TestAnswerExportHasTheViewersAnswersAndUpvotes(t *testing.T) {
	f := createFixture(t)
	upvotedID := addUpvote(f.asker, f.createAnswer("Text by the answerer").ID).ID
	f.postAnswer(f.asker, "Text by the asker")
	records, err := registry[api.PostTypeAnswer].ExportRecords(t.Context(), f.Pool, auth.Viewer{ID: f.asker.UserID})
	require.NoError(t, err)
	recordsJSON, err := json.Marshal(records)
	require.NoError(t, err)
	require.Contains(t, string(recordsJSON), `"body":"Text by the asker"`)
	require.Contains(t, string(recordsJSON), `"upvotedAnswerIds":["`+upvotedID.String()+`"]`)
	require.NotContains(t, string(recordsJSON), "Text by the answerer")
}

func TestDeleteActivityRemovesOnlyThatUsersUpvotes(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	addUpvote(f.asker, answerID)
	addUpvote(f.CreateMember("Marco"), answerID)
	require.NoError(t, database.RunTransaction(t.Context(), f.Pool, func(tx pgx.Tx) error {
		return registry[api.PostTypeAnswer].DeleteActivity(t.Context(), tx, f.asker.UserID)
	}))
	require.Equal(t, 1, getAnswer(f.Visitor, answerID).Upvotes)
}
