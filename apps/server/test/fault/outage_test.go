package fault_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

// restoreConnections first makes the pool discard its closed connections. A longer outage does the
// same, since the pool pings a connection that has been idle for a second.
func restoreConnections(server *process, proxy *databaseProxy) {
	for range poolSize {
		require.Equal(server.t, http.StatusServiceUnavailable, server.fetchStatus("/readyz"))
	}
	proxy.allowConnections()
}

func TestRequestsGet503WhileDatabaseConnectionsAreCut(t *testing.T) {
	server, proxy := createDeployment(t).startProcessBehindProxy()
	member := server.CreateMember("Ana")
	thread := createThread(member)

	proxy.cutConnections()

	for range poolSize {
		server.Visitor.Get("/questions").RequireProblem(http.StatusServiceUnavailable, "unavailable")
		member.Post(thread.answersPath, servertest.BuildAnswerBody()).RequireProblem(http.StatusServiceUnavailable, "unavailable")
	}
}

func TestWriteWhoseConnectionIsCutInItsTransactionGets503(t *testing.T) {
	server, proxy := createDeployment(t).startProcessBehindProxy()
	_, responses := startBlockedAnswer(t, server)

	proxy.cutConnections()

	(<-responses).RequireProblem(http.StatusServiceUnavailable, "unavailable")
}

func TestOnlyReadinessFailsWhileDatabaseConnectionsAreCut(t *testing.T) {
	server, proxy := createDeployment(t).startProcessBehindProxy()
	require.Equal(t, http.StatusOK, server.fetchStatus("/readyz"))

	proxy.cutConnections()

	require.Equal(t, http.StatusServiceUnavailable, server.fetchStatus("/readyz"))
	require.Equal(t, http.StatusOK, server.fetchStatus("/healthz"))
}

func TestWritesAndWorkersRecoverWithoutARestart(t *testing.T) {
	server, proxy := createDeployment(t).startProcessBehindProxy()
	asker := server.CreateMember("Ana")
	thread := createThread(asker)
	proxy.cutConnections()
	server.waitForRecord("worker failed")

	restoreConnections(server, proxy)

	thread.createAnswer(server.CreateMember("Tom"))
	require.Len(t, asker.ListNotifications(), 1)
}

func TestSubscriberRefetchesTheAnswerThatItMissedDuringAnOutage(t *testing.T) {
	deployment := createDeployment(t)
	server, proxy := deployment.startProcessBehindProxy()
	member := deployment.startProcess().CreateMember("Ana")
	thread := createThread(member)
	socket := server.Visitor.OpenSocket().Subscribe(thread.id)

	proxy.cutConnections()
	missedID := thread.createAnswer(member)
	require.Equal(t, websocket.StatusTryAgainLater, socket.ReadCloseStatus())
	restoreConnections(server, proxy)

	socket = server.Visitor.OpenSocket().Subscribe(thread.id)
	require.Equal(t, missedID, servertest.Decode[api.AnswerPage](server.Visitor.Get(thread.answersPath), http.StatusOK).Items[0].ID)
	laterID := thread.createAnswer(member)
	require.Equal(t, laterID, readAnswer(socket).ID)
}

// A file in place of the directory makes writes fail for root too, unlike a permission change.
func TestUnwritablePhotoDirectoryFailsOnlyUploads(t *testing.T) {
	deployment := createDeployment(t)
	member := deployment.startProcess().CreateMember("Ana")
	require.NoError(t, os.Remove(deployment.photoDirectory))
	require.NoError(t, os.WriteFile(deployment.photoDirectory, nil, 0o600))

	for range 2 * poolSize {
		member.UploadFile(servertest.EncodeJPEG(t, 32, 24)).RequireProblem(http.StatusInsufficientStorage, "photo_storage_unavailable")
	}

	member.Post("/questions", servertest.BuildQuestionBody()).RequireStatus(http.StatusCreated)
}
