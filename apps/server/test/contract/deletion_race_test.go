package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

// The deletion commits after the request has authenticated and while it waits for the account's row.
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
			// Otherwise the dispatcher could be the lock waiter, or deadlock with the deletion.
			s.Exec(`DELETE FROM notification_events`)
			deletion := servertest.BeginTransaction(t, s.Pool, `DELETE FROM users WHERE id = $1`, s.caller.UserID)

			responses := make(chan *servertest.Response, 1)
			go func() { responses <- s.sendRequest(s.caller, prepared) }()
			servertest.WaitUntil(t, "the request blocks or finishes", func() bool { return len(responses) > 0 || servertest.CountLockWaiters(t, s.Pool) > 0 })
			require.NoError(t, deletion.Commit(t.Context()))

			require.Less(t, (<-responses).Status, http.StatusInternalServerError)
		})
	}
}
