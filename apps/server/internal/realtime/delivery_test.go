package realtime_test

import (
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/realtime"
	"rambla/internal/servertest"
)

func TestEventIsLoadedOnceForAllSubscribers(t *testing.T) {
	f := startHub(t)
	sockets := []*servertest.Socket{f.subscribeToThread(), f.subscribeToThread(), f.subscribeToThread()}
	recordID := f.publishEvent("small", f.thread)
	for _, socket := range sockets {
		require.Equal(t, recordID, readRecordID(socket))
	}
	require.EqualValues(t, 1, f.loadCount.Load())
}

func TestRepeatedSubscriptionDeliversOnce(t *testing.T) {
	f := startHub(t)
	socket := f.subscribeToThread().Subscribe(f.thread.QuestionID)
	require.Equal(t, f.publishEvent("small", f.thread), readRecordID(socket))
	f.requireNoPendingEvent(socket)
}

func TestUnsubscribingStopsDelivery(t *testing.T) {
	f := startHub(t)
	socket := f.subscribeToThread()
	socket.SendRequest(servertest.Body{"type": "unsubscribe", "questionId": f.thread.QuestionID})
	f.publishEvent("small", f.thread)
	f.requireNoPendingEvent(socket)
}

func TestRolledBackEventIsNotDelivered(t *testing.T) {
	f := startHub(t)
	socket := f.subscribeToThread()
	tx, err := f.pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, realtime.Publish(t.Context(), tx, realtime.Event{Type: "small", Channel: f.thread}))
	require.NoError(t, tx.Rollback(t.Context()))
	f.requireNoPendingEvent(socket)
}

func TestUserEventReachesOnlyThatUser(t *testing.T) {
	f := startHub(t)
	socket, channel := f.openUserSocket()
	otherSocket, _ := f.openUserSocket()
	require.Equal(t, f.publishEvent("small", channel), readRecordID(socket))
	f.requireNoPendingEvent(otherSocket)
}

func TestUserIDAsQuestionIDDoesNotJoinTheUserChannel(t *testing.T) {
	f := startHub(t)
	_, channel := f.openUserSocket()
	socket := f.openSocket().Subscribe(channel.UserID)
	f.publishEvent("small", channel)
	f.requireNoPendingEvent(socket)
}

func TestInvalidTokenLeavesTheUserChannel(t *testing.T) {
	f := startHub(t)
	socket, channel := f.openUserSocket()
	reply := socket.SendRequest(servertest.Body{"type": "authenticate", "token": "invalid"})
	require.Equal(t, new(api.SocketReplyCodeUnauthenticated), reply.Code)
	f.publishEvent("small", channel)
	f.requireNoPendingEvent(socket)
}

func TestRevokedSessionIsDisconnectedInsteadOfReceivingAUserEvent(t *testing.T) {
	f := startHub(t)
	socket, channel := f.openUserSocket()
	f.executeSQL(`DELETE FROM sessions`)
	f.publishEvent("small", channel)
	_, _, err := socket.Connection.Read(t.Context())
	require.Equal(t, websocket.StatusPolicyViolation, websocket.CloseStatus(err))
}

func TestLoaderFailureDisconnectsOnlyTheEventsSubscribers(t *testing.T) {
	f := startHub(t)
	socket, otherSocket := f.subscribeToThread(), f.openSocket()
	f.publishEvent("failing", f.thread)
	require.Equal(t, websocket.StatusTryAgainLater, socket.ReadCloseStatus())
	f.requireNoPendingEvent(otherSocket)
}

func TestSubscriberReconnectsAfterTheListenerConnectionIsLost(t *testing.T) {
	f := startHub(t)
	socket := f.subscribeToThread()
	f.executeSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
	require.Equal(t, websocket.StatusTryAgainLater, socket.ReadCloseStatus())
	newSocket := f.subscribeToThread()
	require.Equal(t, f.publishEvent("small", f.thread), readRecordID(newSocket))
}
