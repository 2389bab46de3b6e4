package fault_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

// startBlockedAnswer returns once a request is inside its transaction, where it waits until lock ends.
func startBlockedAnswer(t *testing.T, server *process) (lock pgx.Tx, responses chan *servertest.Response) {
	member := server.CreateMember("Ana")
	thread := createThread(member)
	server.WaitForDispatch()
	lock = servertest.BeginTransaction(t, server.Pool, `SELECT FROM posts FOR UPDATE`)
	responses = make(chan *servertest.Response, 1)
	go func() {
		defer close(responses)
		responses <- member.Post(thread.answersPath, servertest.BuildAnswerBody())
	}()
	servertest.WaitUntil(t, "the request waits for the lock", func() bool { return servertest.CountLockWaiters(t, server.Pool) > 0 })
	return lock, responses
}

func TestSIGTERMLetsARunningRequestFinish(t *testing.T) {
	server := createDeployment(t).startProcess()
	socket := server.Visitor.OpenSocket()
	lock, responses := startBlockedAnswer(t, server)

	server.sendSignal(syscall.SIGTERM)
	require.Equal(t, websocket.StatusGoingAway, socket.ReadCloseStatus())
	require.NoError(t, lock.Commit(t.Context()))

	(<-responses).RequireStatus(http.StatusCreated)
}

func TestSIGTERMEndsTheProcessWithStatus0(t *testing.T) {
	server := createDeployment(t).startProcess(metricsSetting)
	server.CreateMember("Ana").OpenSocket().Connection.CloseRead(t.Context())

	server.sendSignal(syscall.SIGTERM)

	require.NoError(t, server.command.Wait())
}
