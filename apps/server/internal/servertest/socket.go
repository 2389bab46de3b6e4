package servertest

import (
	"context"
	"encoding/json"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla"
	"rambla/internal/api"
)

// socketReadTimeout ends a failing test. No passing test waits for it.
const socketReadTimeout = time.Minute

// Socket is a WebSocket client. Every message that it reads is validated against the contract.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// DialSocket opens a WebSocket that closes when the test ends.
func DialSocket(t testing.TB, socketURL string, options *websocket.DialOptions) *Socket {
	t.Helper()
	connection, _, err := websocket.Dial(t.Context(), socketURL, options) //nolint:bodyclose // Dial closes the response body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })
	connection.SetReadLimit(-1)
	return &Socket{Connection: connection, t: t}
}

// OpenSocket opens the server's WebSocket, and authenticates it if the client has a token.
func (c *Client) OpenSocket() *Socket {
	socket := DialSocket(c.server.t, c.server.URL+"/v1/ws", nil)
	if c.Token != "" {
		socket.Authenticate(c.Token)
	}
	return socket
}

// SendRequest returns the reply to request. It fails the test if an event arrives first.
func (s *Socket) SendRequest(request any) api.SocketReply {
	s.t.Helper()
	require.NoError(s.t, wsjson.Write(s.t.Context(), s.Connection, request))
	reply := ReadMessage[api.SocketReply](s)
	require.True(s.t, reply.Type.Valid(), "expected a reply and received a %s event", reply.Type)
	return reply
}

// Authenticate fails the test unless the server accepts token.
func (s *Socket) Authenticate(token string) {
	s.t.Helper()
	require.Equal(s.t, api.SocketReplyTypeAuthenticated, s.SendRequest(Body{"type": "authenticate", "token": token}).Type)
}

// Subscribe returns the socket once the server has confirmed the subscription.
func (s *Socket) Subscribe(questionID uuid.UUID) *Socket {
	s.t.Helper()
	require.Equal(s.t, api.SocketReplyTypeSubscribed, s.SendRequest(Body{"type": "subscribe", "questionId": questionID}).Type)
	return s
}

// ReadCloseStatus discards messages until the connection ends. It returns -1 if no close frame arrived.
func (s *Socket) ReadCloseStatus() websocket.StatusCode {
	s.t.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			require.NotErrorIs(s.t, err, context.DeadlineExceeded, "the server did not close the socket")
			return websocket.CloseStatus(err)
		}
	}
}

// ReadMessage waits for the socket's next message.
func ReadMessage[T any](socket *Socket) T {
	t := socket.t
	t.Helper()
	frame, err := socket.readFrame()
	require.NoError(t, err)
	contract, err := rambla.LoadContract()
	require.NoError(t, err)
	var untypedMessage any
	require.NoError(t, json.Unmarshal(frame, &untypedMessage))
	require.NoError(t, contract.Components.Schemas["SocketMessage"].Value.VisitJSON(untypedMessage), "message violates openapi.yaml")
	var message T
	require.NoError(t, json.Unmarshal(frame, &message))
	return message
}

func (s *Socket) readFrame() ([]byte, error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), socketReadTimeout)
	defer cancel()
	_, frame, err := s.Connection.Read(ctx)
	return frame, err
}
