package question_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestRepeatedUpvoteCountsOnce(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	addUpvote(f.asker, answerID)
	require.Equal(t, 1, addUpvote(f.asker, answerID).Upvotes)
}

func TestRepeatedRemovalRemovesOneUpvote(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	addUpvote(f.asker, answerID)
	addUpvote(f.CreateMember("Marco"), answerID)
	for range 2 {
		f.asker.Delete(buildAnswerPath(answerID) + "/upvote").RequireStatus(http.StatusNoContent)
	}
	require.Equal(t, 1, getAnswer(f.asker, answerID).Upvotes)
}

func TestIsUpvotedBelongsToTheViewer(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	addUpvote(f.asker, answerID)
	require.Equal(t, new(true), getAnswer(f.asker, answerID).IsUpvoted)
	require.Equal(t, new(false), getAnswer(f.answerer, answerID).IsUpvoted)
	require.Nil(t, getAnswer(f.Visitor, answerID).IsUpvoted)
}

func TestAuthorCannotUpvoteOwnAnswer(t *testing.T) {
	f := createFixture(t)
	f.answerer.Put(buildAnswerPath(f.createAnswer("Yes.").ID)+"/upvote", nil).RequireProblem(http.StatusForbidden, "own_answer")
}

func TestConcurrentUpvotesAreAllCounted(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer("Yes.").ID
	voters := make([]*servertest.Client, 20)
	for index := range voters {
		voters[index] = f.CreateMember("Voter")
	}
	responses := make([]*servertest.Response, len(voters))
	var group sync.WaitGroup
	for index, voter := range voters {
		group.Go(func() { responses[index] = voter.Put(buildAnswerPath(answerID)+"/upvote", nil) })
	}
	group.Wait()
	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
	require.Equal(t, 20, getAnswer(f.Visitor, answerID).Upvotes)
}
