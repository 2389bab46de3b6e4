package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestRequestThatRacesItsAccountsDeletionGetsNoServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, operation := range loadOperations(t) {
		if operation.method == http.MethodGet {
			continue // A read takes no lock.
		}
		t.Run(operation.id, func(t *testing.T) {
			s := newScenario(t, server, findAllowedRole(operation))
			prepared := s.prepareRequest(operation)
			response := s.sendDuringDeletion(func() *servertest.Response { return s.sendRequest(s.caller, prepared) })
			require.Less(t, response.Status, http.StatusInternalServerError)
		})
	}
}

func TestPostThatRacesItsAccountsDeletionIsUnauthenticated(t *testing.T) {
	s := newScenario(t, startServer(t), author)
	response := s.sendDuringDeletion(func() *servertest.Response { return s.caller.Post("/questions", servertest.BuildQuestionBody()) })
	response.RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

// sendDuringDeletion deletes the caller's account, and commits after the request has authenticated
// and while it waits for the account's row.
func (s *scenario) sendDuringDeletion(sendRequest func() *servertest.Response) *servertest.Response {
	// Otherwise the dispatcher could be the lock waiter, or deadlock with the deletion.
	s.Exec(`DELETE FROM notification_events`)
	deletion := servertest.BeginTransaction(s.t, s.Pool, `DELETE FROM users WHERE id = $1`, s.caller.UserID)
	responses := make(chan *servertest.Response, 1)
	go func() {
		defer close(responses)
		responses <- sendRequest()
	}()
	servertest.WaitUntil(s.t, "the request blocks or finishes", func() bool { return len(responses) > 0 || servertest.CountLockWaiters(s.t, s.Pool) > 0 })
	require.NoError(s.t, deletion.Commit(s.t.Context()))
	return <-responses
}
