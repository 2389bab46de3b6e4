package question_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/question"
	"rambla/internal/servertest"
)

func (f fixture) setInactiveDays(dayCount int) {
	f.Exec(`UPDATE questions SET updated_at = now() - make_interval(days => $1)`, dayCount)
}

func (f fixture) runClosingJob() {
	require.NoError(f.t, (&question.Handler{Pool: f.Pool}).CloseInactive(f.t.Context()))
}

func (f fixture) closeQuestions() {
	f.setInactiveDays(90)
	f.runClosingJob()
}

func TestQuestionClosesAfter90InactiveDays(t *testing.T) {
	f := createFixture(t)
	f.closeQuestions()
	require.Equal(t, api.QuestionStatusClosed, f.getQuestion().Status)
}

func TestQuestionStaysOpenAfter89InactiveDays(t *testing.T) {
	f := createFixture(t)
	f.setInactiveDays(89)
	f.runClosingJob()
	require.Equal(t, api.QuestionStatusOpen, f.getQuestion().Status)
}

func TestActivityPostponesClosing(t *testing.T) {
	edit := servertest.Body{"body": "Edited"}
	for name, sendActivity := range map[string]func(f fixture, answerID uuid.UUID){
		"question edit": func(f fixture, _ uuid.UUID) { f.asker.Patch(f.questionPath, edit) },
		"answer":        func(f fixture, _ uuid.UUID) { f.createAnswer("Also yes.") },
		"answer edit":   func(f fixture, answerID uuid.UUID) { f.answerer.Patch(buildAnswerPath(answerID), edit) },
		"acceptance":    func(f fixture, answerID uuid.UUID) { f.acceptAnswer(answerID) },
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			answerID := f.createAnswer("Yes.").ID
			f.setInactiveDays(90)
			sendActivity(f, answerID)
			f.runClosingJob()
			require.NotEqual(t, api.QuestionStatusClosed, f.getQuestion().Status)
		})
	}
}

func TestUpvoteDoesNotPostponeClosing(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.setInactiveDays(90)
	addUpvote(f.asker, answerID)
	f.runClosingJob()
	require.Equal(t, api.QuestionStatusClosed, f.getQuestion().Status)
}

func TestClosedQuestionKeepsItsAcceptedAnswer(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.acceptAnswer(answerID)
	f.closeQuestions()
	require.Equal(t, api.QuestionStatusClosed, f.getQuestion().Status)
	require.Equal(t, answerID, *f.getQuestion().AcceptedAnswerID)
}

func TestClosedQuestionRefusesAnswers(t *testing.T) {
	f := createFixture(t)
	f.closeQuestions()
	f.postAnswer(f.answerer, "Yes.").RequireProblem(http.StatusConflict, "question_closed")
}

func TestClosedQuestionIsSearchable(t *testing.T) {
	f := createFixture(t)
	f.closeQuestions()
	require.Equal(t, []uuid.UUID{f.question.ID}, f.searchQuestionIDs("account"))
}

func TestClosedQuestionIsNotUnanswered(t *testing.T) {
	f := createFixture(t)
	f.closeQuestions()
	require.Empty(t, listIDs(f.Visitor, "/questions?unanswered=true"))
}

func TestClosingJobProcessesMoreThanOneBatch(t *testing.T) {
	f := createFixture(t)
	f.Exec(`
		WITH inserted AS (INSERT INTO posts (id, type) SELECT gen_random_uuid(), 'question' FROM generate_series(1, 1000) RETURNING id)
		INSERT INTO questions (id, title, topic, city) SELECT id, 'Title', 'other', 'other' FROM inserted`)
	f.closeQuestions()
	require.Empty(t, listIDs(f.Visitor, "/questions?status=open"))
}
