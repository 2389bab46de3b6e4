package question_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

// subscribeToThread returns a socket that receives only the events of later requests.
func (f fixture) subscribeToThread(viewer *servertest.Client) *servertest.Socket {
	socket := viewer.OpenSocket()
	f.requireNoPendingEvent(socket)
	return socket.Subscribe(f.question.ID)
}

// requireNoPendingEvent relies on events arriving in commit order: it causes one on another
// thread, and requires it to be the next event.
func (f fixture) requireNoPendingEvent(socket *servertest.Socket) {
	f.t.Helper()
	sentinelID := createQuestion(f.asker, nil).ID
	socket.Subscribe(sentinelID)
	f.asker.Delete("/questions/" + sentinelID.String()).RequireStatus(http.StatusNoContent)
	require.Equal(f.t, sentinelID, servertest.ReadMessage[api.QuestionRemovalEvent](socket).Question.ID)
}

func TestVisitorReceivesANewAnswerAndThenTheQuestion(t *testing.T) {
	f := createFixture(t)
	socket := f.subscribeToThread(f.Visitor)
	answerID := f.createAnswer("Yes.").ID
	require.Equal(t, api.AnswerEvent{Type: "answer.created", Answer: getAnswer(f.Visitor, answerID)}, servertest.ReadMessage[api.AnswerEvent](socket))
	require.Equal(t, api.QuestionEvent{Type: "question.updated", Question: f.getQuestion()}, servertest.ReadMessage[api.QuestionEvent](socket))
}

func TestAnswerReachesASubscriberOnAnotherInstance(t *testing.T) {
	f := createFixture(t)
	socket := f.subscribeToThread(servertest.StartOnPool(t, f.Pool).Visitor)
	answerID := f.createAnswer("Yes.").ID
	require.Equal(t, answerID, servertest.ReadMessage[api.AnswerEvent](socket).Answer.ID)
}

func TestUpvoteEventHasTheCountAndNoViewerFlag(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	socket := f.subscribeToThread(f.asker)
	addUpvote(f.asker, answerID)
	answer := servertest.ReadMessage[api.AnswerEvent](socket).Answer
	require.Equal(t, 1, answer.Upvotes)
	require.Nil(t, answer.IsUpvoted)
}

func TestAnswerEditIsPublished(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	socket := f.subscribeToThread(f.Visitor)
	f.answerer.Patch(buildAnswerPath(answerID), servertest.Body{"body": "No."})
	require.Equal(t, "No.", servertest.ReadMessage[api.AnswerEvent](socket).Answer.Body)
}

func TestAcceptanceIsPublished(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	socket := f.subscribeToThread(f.Visitor)
	require.Equal(t, f.acceptAnswer(answerID), servertest.ReadMessage[api.QuestionEvent](socket).Question)
}

func TestClosingIsPublished(t *testing.T) {
	f := createFixture(t)
	socket := f.subscribeToThread(f.Visitor)
	f.closeQuestions()
	require.Equal(t, api.QuestionStatusClosed, servertest.ReadMessage[api.QuestionEvent](socket).Question.Status)
}

func TestDeletedAnswerIsPublishedWithoutText(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	socket := f.subscribeToThread(f.Visitor)
	f.answerer.Delete(buildAnswerPath(answerID))
	expectedAnswer := servertest.Body{"id": answerID.String(), "questionId": f.question.ID.String(), "status": "hidden"}
	require.Equal(t, servertest.Body{"type": "answer.updated", "answer": expectedAnswer}, servertest.ReadMessage[servertest.Body](socket))
}

func TestHiddenQuestionSendsOneRemovalEvent(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Yes.")
	socket := f.subscribeToThread(f.Visitor)
	f.setHidden(f.question.ID, true)
	expectedQuestion := servertest.Body{"id": f.question.ID.String(), "status": "hidden"}
	require.Equal(t, servertest.Body{"type": "question.updated", "question": expectedQuestion}, servertest.ReadMessage[servertest.Body](socket))
	f.requireNoPendingEvent(socket)
}

func TestEditsInAHiddenThreadAreNotPublished(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	socket := f.subscribeToThread(f.Visitor)
	f.setHidden(f.question.ID, true)
	servertest.ReadMessage[api.QuestionRemovalEvent](socket)
	f.asker.Patch(f.questionPath, servertest.Body{"body": "Edited"}).RequireStatus(http.StatusOK)
	f.answerer.Patch(buildAnswerPath(answerID), servertest.Body{"body": "Edited"}).RequireStatus(http.StatusOK)
	f.requireNoPendingEvent(socket)
}

func TestBlockerDoesNotReceiveTheAnswerOfAnAuthorBlockedAfterSubscribing(t *testing.T) {
	f := createFixture(t)
	socket := f.subscribeToThread(f.asker)
	f.blockMember(f.asker, f.answerer)
	f.createAnswer("Yes.")
	require.Equal(t, "question.updated", servertest.ReadMessage[servertest.Body](socket)["type"])
}

func TestRetriedAnswerIsNotPublishedAgain(t *testing.T) {
	f := createFixture(t)
	f.answerer = f.answerer.WithHeader("Idempotency-Key", "key-1")
	f.createAnswer("Yes.")
	socket := f.subscribeToThread(f.Visitor)
	f.createAnswer("Yes.")
	f.requireNoPendingEvent(socket)
}
