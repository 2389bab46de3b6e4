package realtime_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

const largeMessageBytes = 256 << 10

var pingRequest = servertest.Body{"type": "ping"}

func TestAnyOriginMayConnect(t *testing.T) {
	socket := servertest.DialSocket(t, startHub(t).url, &websocket.DialOptions{HTTPHeader: http.Header{"Origin": {"https://other.example"}}})
	require.Equal(t, api.SocketReplyTypePong, socket.SendRequest(pingRequest).Type)
}

func TestMalformedRequestGetsAnErrorReply(t *testing.T) {
	socket := startHub(t).openSocket()
	for _, request := range []any{
		nil, "subscribe", []int{1},
		servertest.Body{"type": "unknown"},
		servertest.Body{"type": "subscribe"},
		servertest.Body{"type": "subscribe", "questionId": "1"},
		servertest.Body{"type": "authenticate", "token": 1},
	} {
		require.Equal(t, new(api.SocketReplyCodeInvalidRequest), socket.SendRequest(request).Code, request)
	}
}

func TestSubscriptionCountIsLimited(t *testing.T) {
	socket := startHub(t).openSocket()
	for range 32 {
		socket.Subscribe(uuid.New())
	}
	reply := socket.SendRequest(servertest.Body{"type": "subscribe", "questionId": uuid.New()})
	require.Equal(t, new(api.SocketReplyCodeTooManySubscriptions), reply.Code)
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	socket := startHub(t).openSocket()
	require.NoError(t, wsjson.Write(t.Context(), socket.Connection, strings.Repeat("a", 4096)))
	require.Equal(t, websocket.StatusMessageTooBig, socket.ReadCloseStatus())
}

func TestExceedingTheRequestRateClosesTheSocket(t *testing.T) {
	socket := startHub(t).openSocket()
	for range 1000 {
		require.NoError(t, wsjson.Write(t.Context(), socket.Connection, pingRequest))
	}
	require.Equal(t, websocket.StatusPolicyViolation, socket.ReadCloseStatus())
}

func TestClientThatSendsNoPongIsDisconnected(t *testing.T) {
	f := startHubWithHeartbeat(t, 10*time.Millisecond)
	socket := servertest.DialSocket(t, f.url, &websocket.DialOptions{OnPingReceived: func(context.Context, []byte) bool { return false }})
	require.EqualValues(t, -1, socket.ReadCloseStatus())
}

func TestClientThatNeverReadsIsDisconnectedWhileOthersReceiveEveryEvent(t *testing.T) {
	f := startHub(t)
	stalledSocket, socket := f.subscribeToThread(), f.subscribeToThread()
	// The total exceeds the kernel's socket buffers and the send queue together.
	for range (32 << 20) / largeMessageBytes {
		f.publishEvent("large", f.thread)
		_, _, err := socket.Connection.Read(t.Context())
		require.NoError(t, err)
	}
	// The status is -1 if the server's write of the close frame timed out before this read began.
	require.Contains(t, []websocket.StatusCode{websocket.StatusTryAgainLater, -1}, stalledSocket.ReadCloseStatus())
}

func TestShutdownClosesEverySocket(t *testing.T) {
	f := startHub(t)
	socket := f.subscribeToThread()
	go f.stopHub()
	require.Equal(t, websocket.StatusGoingAway, socket.ReadCloseStatus())
}
