package question_test

import (
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/question"
	"rambla/internal/servertest"
)

// repeatCount makes enough simultaneous requests that several share a transaction.
const repeatCount = 12

// postAnswersConcurrently posts an answer from each author to the question at the same index. Its body is that index.
func postAnswersConcurrently(authors []*servertest.Client, questions []api.Question) []*servertest.Response {
	responses := make([]*servertest.Response, len(authors))
	var group sync.WaitGroup
	for index, author := range authors {
		group.Go(func() {
			responses[index] = author.Post("/questions/"+questions[index].ID.String()+"/answers", servertest.Body{"body": strconv.Itoa(index)})
		})
	}
	group.Wait()
	return responses
}

func listStatuses(responses []*servertest.Response) (statuses []int) {
	for _, response := range responses {
		statuses = append(statuses, response.Status)
	}
	return statuses
}

func TestSimultaneousAnswersKeepTheirOwnAuthorQuestionAndBody(t *testing.T) {
	f := createFixture(t)
	authors := slices.Repeat([]*servertest.Client{f.asker, f.answerer}, repeatCount)
	questions := slices.Repeat([]api.Question{f.question, createQuestion(f.asker, nil)}, repeatCount)

	for index, response := range postAnswersConcurrently(authors, questions) {
		stored := getAnswer(f.Visitor, servertest.Decode[api.Answer](response, http.StatusCreated).ID)

		require.Equal(t, []any{authors[index].UserID, questions[index].ID, strconv.Itoa(index)}, []any{stored.Author.ID, stored.QuestionID, stored.Body})
	}
}

func TestSimultaneousAnswersAreRefusedIndependently(t *testing.T) {
	f := createFixture(t)
	closed, hidden, blocker := createQuestion(f.asker, nil), createQuestion(f.asker, nil), f.CreateMember("Bruno")
	f.Exec(`UPDATE questions SET is_closed = true WHERE id = $1`, closed.ID)
	f.setHidden(hidden.ID, true)
	f.blockMember(blocker, f.asker)

	responses := postAnswersConcurrently(
		slices.Repeat([]*servertest.Client{f.answerer, f.answerer, blocker, f.answerer}, repeatCount),
		slices.Repeat([]api.Question{closed, hidden, f.question, f.question}, repeatCount))

	expected := []int{http.StatusConflict, http.StatusNotFound, http.StatusNotFound, http.StatusCreated}
	require.Equal(t, slices.Repeat(expected, repeatCount), listStatuses(responses))
}

func TestAccountDeletedDuringABatchFailsOnlyItsOwnAnswers(t *testing.T) {
	f := createFixture(t)
	deleted := f.CreateMember("Bruno")
	deletion := servertest.BeginTransaction(t, f.Pool, `DELETE FROM users WHERE id = $1`, deleted.UserID)
	responses := make(chan []*servertest.Response)
	go func() {
		responses <- postAnswersConcurrently(slices.Repeat([]*servertest.Client{deleted, f.answerer}, 5), slices.Repeat([]api.Question{f.question}, 10))
	}()
	servertest.WaitUntil(t, "an answer waits for the deletion", func() bool { return servertest.CountLockWaiters(t, f.Pool) > 0 })

	require.NoError(t, deletion.Commit(t.Context()))

	require.Equal(t, slices.Repeat([]int{http.StatusUnauthorized, http.StatusCreated}, 5), listStatuses(<-responses))
}

// requireBatchSkipsOnlyTheFirst runs a batch of answerer's answer to the fixture's question and an unrelated answer.
func (f fixture) requireBatchSkipsOnlyTheFirst() {
	handler := question.Handler{Pool: f.Pool}
	answers, err := handler.RunAnswerBatch(f.t.Context(),
		[]uuid.UUID{f.answerer.UserID, f.asker.UserID}, []uuid.UUID{f.question.ID, createQuestion(f.asker, nil).ID})
	require.NoError(f.t, err)
	require.Nil(f.t, answers[0])
	require.Equal(f.t, "Yes.", getAnswer(f.Visitor, answers[1].ID).Body)
}

func TestBatchDoesNotWaitForALockedQuestion(t *testing.T) {
	f := createFixture(t)
	servertest.BeginTransaction(t, f.Pool, `SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE`, f.question.ID)

	f.requireBatchSkipsOnlyTheFirst()
}

func TestBatchDoesNotWaitForAnAccountBeingDeleted(t *testing.T) {
	f := createFixture(t)
	servertest.BeginTransaction(t, f.Pool, `DELETE FROM users WHERE id = $1`, f.answerer.UserID)

	f.requireBatchSkipsOnlyTheFirst()
}

func TestMemberWhoHasBlockedSomeoneElseCanAnswer(t *testing.T) {
	f := createFixture(t)
	f.blockMember(f.answerer, f.CreateMember("Bruno"))

	created := f.createAnswer("Yes.")

	require.Equal(t, []uuid.UUID{created.ID}, f.listAnswerIDs(f.Visitor))
}
