package question_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/post"
	"rambla/internal/servertest"
)

func TestCreatedAnswerEqualsTheStoredAnswer(t *testing.T) {
	f := createFixture(t)
	created := f.createAnswer("Yes.")
	require.Equal(t, getAnswer(f.answerer, created.ID), created)
}

func TestBlankAnswerIsRefused(t *testing.T) {
	f := createFixture(t)
	f.postAnswer(f.answerer, " \n ").RequireFieldError("body", "too_short")
}

func TestAnswerCannotBeAnswered(t *testing.T) {
	f := createFixture(t)
	path := "/questions/" + f.createAnswer("Yes.").ID.String() + "/answers"
	f.asker.Post(path, servertest.Body{"body": "Thanks."}).RequireStatus(http.StatusNotFound)
}

func TestAnswerKeepsTheResidentFlagThatItWasPostedWith(t *testing.T) {
	f := createFixture(t)
	f.answerer.Patch("/me", servertest.Body{"isResident": true}).RequireStatus(http.StatusOK)
	answer := f.createAnswer("Yes.")
	f.answerer.Patch("/me", servertest.Body{"isResident": false}).RequireStatus(http.StatusOK)
	require.True(t, getAnswer(f.Visitor, answer.ID).AuthorIsResident)
}

// repeatAnswerConcurrently sends the same answer from f.answerer in requestCount concurrent requests.
func (f fixture) repeatAnswerConcurrently(requestCount int) []*servertest.Response {
	responses := make([]*servertest.Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = f.postAnswer(f.answerer, "Yes.") })
	}
	group.Wait()
	return responses
}

func TestConcurrentAnswersAreAllCounted(t *testing.T) {
	f := createFixture(t)
	for _, response := range f.repeatAnswerConcurrently(10) {
		response.RequireStatus(http.StatusCreated)
	}
	require.Equal(t, 10, f.getQuestion().AnswerCount)
}

func TestConcurrentRetriesCreateOneAnswer(t *testing.T) {
	f := createFixture(t)
	f.answerer = f.answerer.WithHeader("Idempotency-Key", "key-1")
	for _, response := range f.repeatAnswerConcurrently(5) {
		id := servertest.Decode[api.Answer](response, http.StatusCreated).ID
		require.Equal(t, []uuid.UUID{id}, f.listAnswerIDs(f.Visitor))
	}
	require.Equal(t, 1, f.getQuestion().AnswerCount)
}

func TestAnswersSortByAcceptanceThenUpvotesThenAge(t *testing.T) {
	f := createFixture(t)
	oldestID, newerID, upvotedID, acceptedID := f.createAnswer("A").ID, f.createAnswer("B").ID, f.createAnswer("C").ID, f.createAnswer("D").ID
	addUpvote(f.asker, upvotedID)
	f.acceptAnswer(acceptedID)
	for _, limit := range []string{"1", "20"} {
		require.Equal(t, []uuid.UUID{acceptedID, upvotedID, oldestID, newerID}, listIDs(f.asker, f.questionPath+"/answers?limit="+limit))
	}
}

func TestAuthorEditsAnswer(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.answerer.Patch(buildAnswerPath(answerID), servertest.Body{"body": "No."}).RequireStatus(http.StatusOK)
	edited := getAnswer(f.Visitor, answerID)
	require.Equal(t, "No.", edited.Body)
	require.NotNil(t, edited.EditedAt)
}

func TestAskerCannotChangeAnotherMembersAnswer(t *testing.T) {
	f := createFixture(t)
	path := buildAnswerPath(f.createAnswer("Yes.").ID)
	f.asker.Patch(path, servertest.Body{"body": "No."}).RequireProblem(http.StatusForbidden, "forbidden")
	f.asker.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestHiddenAnswerTextIsAbsentFromTheThread(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Visible text")
	f.setHidden(f.createAnswer("Hidden text").ID, true)
	body := string(f.Visitor.Get(f.questionPath + "/answers").Body)
	require.Contains(t, body, "Visible text")
	require.NotContains(t, body, "Hidden text")
}

func TestAuthorAndModeratorsSeeAHiddenAnswer(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	f.setHidden(answerID, true)
	for _, viewer := range []*servertest.Client{f.answerer, f.CreateModerator("Martín")} {
		require.Equal(t, []uuid.UUID{answerID}, f.listAnswerIDs(viewer))
		require.Equal(t, api.AnswerStatusHidden, getAnswer(viewer, answerID).Status)
	}
}

func TestThreadOmitsBlockedAuthors(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("Yes.")
	f.blockMember(f.asker, f.answerer)
	require.Empty(t, f.listAnswerIDs(f.asker))
}

func TestAnswerCountsCoverPublicAnswers(t *testing.T) {
	f := createFixture(t)
	f.createAnswer("A")
	f.acceptAnswer(f.createAnswer("B").ID)
	f.setHidden(f.createAnswer("C").ID, true)
	counts := servertest.Decode[api.AnswerCounts](f.answerer.Get("/me/answer-counts"), http.StatusOK)
	require.Equal(t, api.AnswerCounts{AnswerCount: 2, AcceptedCount: 1}, counts)
}

func TestAnswerThatWaitsForTheLockIsRefusedIfTheQuestionWasHiddenMeanwhile(t *testing.T) {
	f := createFixture(t)
	tx, err := f.Pool.Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	require.NoError(t, registry.Hide(t.Context(), tx, post.Post{ID: f.question.ID, Type: api.PostTypeQuestion}, "spam"))
	responses := make(chan *servertest.Response, 1)
	go func() { responses <- f.postAnswer(f.answerer, "Yes.") }()
	servertest.WaitUntil(t, "the answer waits for the lock", func() bool { return servertest.CountLockWaiters(t, f.Pool) > 0 })
	require.NoError(t, tx.Commit(t.Context()))
	(<-responses).RequireStatus(http.StatusNotFound)
}
