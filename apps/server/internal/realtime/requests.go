package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/coder/websocket"
	"golang.org/x/sync/errgroup"
	"golang.org/x/time/rate"

	"rambla/internal/api"
	"rambla/internal/auth"
)

const (
	requestsPerSecond = 10
	requestBurst      = 200
)

// readRequests replies to the client's requests until its connection closes.
func (h *Hub) readRequests(client *socket) {
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	defer client.connection.CloseNow() //nolint:errcheck // The connection is usually closed already.
	h.scheduleHeartbeat(ctx, client)

	limiter := rate.NewLimiter(requestsPerSecond, requestBurst)
	for {
		_, frame, err := client.connection.Read(ctx)
		if err != nil {
			return
		}
		if !limiter.Allow() {
			client.close(websocket.StatusPolicyViolation, "too many requests")
			continue
		}
		// A query grows its goroutine's stack several times over, and this goroutine is long-lived.
		var handler errgroup.Group
		handler.Go(func() error { return h.replyToFrame(ctx, client, frame) })
		if err := handler.Wait(); err != nil {
			h.options.Logger.ErrorContext(ctx, "socket request failed", "error", err)
			client.close(websocket.StatusTryAgainLater, "a request failed")
		}
	}
}

// scheduleHeartbeat pings client at each interval until ctx ends, and disconnects it if no pong arrives.
func (h *Hub) scheduleHeartbeat(ctx context.Context, client *socket) {
	time.AfterFunc(h.options.HeartbeatInterval, func() {
		pingCtx, cancel := context.WithTimeout(ctx, h.options.HeartbeatInterval)
		defer cancel()
		if err := client.connection.Ping(pingCtx); err != nil {
			_ = client.connection.CloseNow() // An error means that the connection is already closed.
			return
		}
		h.scheduleHeartbeat(ctx, client)
	})
}

func (h *Hub) replyToFrame(ctx context.Context, client *socket, frame []byte) error {
	var request api.SocketRequest
	if json.Unmarshal(frame, &request) != nil {
		request = api.SocketRequest{} // Gets the invalid_request reply.
	}
	reply, err := h.handleRequest(ctx, client, request)
	if err != nil {
		return err
	}
	reply.QuestionID = request.QuestionID
	replyFrame, err := json.Marshal(reply)
	if err != nil {
		return err
	}
	client.enqueueFrame(replyFrame)
	return nil
}

func (h *Hub) handleRequest(ctx context.Context, client *socket, request api.SocketRequest) (api.SocketReply, error) {
	switch {
	case request.Type == api.SocketRequestTypePing:
		return api.SocketReply{Type: api.SocketReplyTypePong}, nil
	case request.Type == api.SocketRequestTypeSubscribe && request.QuestionID != nil:
		// Events hold only public content, so a subscription needs no visibility check.
		if !h.addSubscription(client, *request.QuestionID) {
			return buildErrorReply(api.SocketReplyCodeTooManySubscriptions), nil
		}
		return api.SocketReply{Type: api.SocketReplyTypeSubscribed}, nil
	case request.Type == api.SocketRequestTypeUnsubscribe && request.QuestionID != nil:
		h.removeSubscription(client, *request.QuestionID)
		return api.SocketReply{Type: api.SocketReplyTypeUnsubscribed}, nil
	case request.Type == api.SocketRequestTypeAuthenticate && request.Token != nil:
		return h.authenticateSocket(ctx, client, *request.Token)
	default:
		return buildErrorReply(api.SocketReplyCodeInvalidRequest), nil
	}
}

// authenticateSocket leaves client as a visitor if token is invalid.
func (h *Hub) authenticateSocket(ctx context.Context, client *socket, token string) (api.SocketReply, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	viewer, err := h.options.Sessions.Authenticate(ctx, token)
	h.setIdentity(client, identity{userID: viewer.ID, sessionID: viewer.SessionID})
	if errors.Is(err, auth.ErrUnauthenticated) {
		return buildErrorReply(api.SocketReplyCodeUnauthenticated), nil
	}
	return api.SocketReply{Type: api.SocketReplyTypeAuthenticated}, err
}

func buildErrorReply(code api.SocketReplyCode) api.SocketReply {
	return api.SocketReply{Type: api.SocketReplyTypeError, Code: &code}
}
