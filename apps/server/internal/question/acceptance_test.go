package question_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

func (f fixture) requireOpenQuestion(expectedAnswerCount int) {
	f.t.Helper()
	actual := f.getQuestion()
	require.Equal(f.t, api.QuestionStatusOpen, actual.Status)
	require.Nil(f.t, actual.AcceptedAnswerID)
	require.Equal(f.t, expectedAnswerCount, actual.AnswerCount)
}

func TestAcceptingMakesTheQuestionAnswered(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	actual := f.acceptAnswer(answerID)
	require.Equal(t, api.QuestionStatusAnswered, actual.Status)
	require.Equal(t, answerID, *actual.AcceptedAnswerID)
}

func TestAcceptingTheSameAnswerAgainChangesNothing(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	require.Equal(t, f.acceptAnswer(answerID), f.acceptAnswer(answerID))
}

func TestNewAnswerKeepsTheQuestionAnswered(t *testing.T) {
	f := createFixture(t)
	f.acceptAnswer(f.createAnswer("Yes.").ID)
	f.createAnswer("Also yes.")
	require.Equal(t, api.QuestionStatusAnswered, f.getQuestion().Status)
}

func TestAskerChangesTheAcceptedAnswer(t *testing.T) {
	f := createFixture(t)
	firstID, secondID := f.createAnswer("A").ID, f.createAnswer("B").ID
	f.acceptAnswer(firstID)
	f.acceptAnswer(secondID)
	require.Equal(t, []uuid.UUID{secondID, firstID}, f.listAnswerIDs(f.Visitor))
}

func TestClearingTheAcceptedAnswerReopensTheQuestion(t *testing.T) {
	f := createFixture(t)
	f.acceptAnswer(f.createAnswer("Yes.").ID)
	f.asker.Delete(f.questionPath + "/accepted-answer").RequireStatus(http.StatusNoContent)
	f.requireOpenQuestion(1)
}

func TestOnlyTheAskerAccepts(t *testing.T) {
	f := createFixture(t)
	f.putAcceptedAnswer(f.answerer, f.createAnswer("Yes.").ID).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnswerToAnotherQuestionCannotBeAccepted(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.questionPath = "/questions/" + createQuestion(f.asker, nil).ID.String()
	f.putAcceptedAnswer(f.asker, answerID).RequireFieldError("answerId", "invalid")
}

func TestHiddenAnswerCannotBeAccepted(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.setHidden(answerID, true)
	f.putAcceptedAnswer(f.asker, answerID).RequireStatus(http.StatusNotFound)
}

func TestHidingTheAcceptedAnswerReopensTheQuestion(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.acceptAnswer(answerID)
	f.setHidden(answerID, true)
	f.requireOpenQuestion(0)
}

func TestDeletingTheAcceptedAnswerReopensTheQuestion(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.acceptAnswer(answerID)
	f.answerer.Delete(buildAnswerPath(answerID)).RequireStatus(http.StatusNoContent)
	f.requireOpenQuestion(0)
}

func TestDeletingAnotherAnswerKeepsTheAcceptedAnswer(t *testing.T) {
	f := createFixture(t)
	acceptedID := f.createAnswer("A").ID
	f.acceptAnswer(acceptedID)
	f.answerer.Delete(buildAnswerPath(f.createAnswer("B").ID)).RequireStatus(http.StatusNoContent)
	require.Equal(t, acceptedID, *f.getQuestion().AcceptedAnswerID)
}

func TestRestoredAnswerIsCounted(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.setHidden(answerID, true)
	f.setHidden(answerID, false)
	require.Equal(t, 1, f.getQuestion().AnswerCount)
}

func TestRestoredAnswerIsNoLongerAccepted(t *testing.T) {
	f := createFixture(t)
	firstID, secondID := f.createAnswer("A").ID, f.createAnswer("B").ID
	f.acceptAnswer(secondID)
	f.setHidden(secondID, true)
	f.setHidden(secondID, false)
	actual := f.getQuestion()
	require.Equal(t, api.QuestionStatusOpen, actual.Status)
	require.Nil(t, actual.AcceptedAnswerID)
	require.Equal(t, []uuid.UUID{firstID, secondID}, f.listAnswerIDs(f.Visitor))
}
