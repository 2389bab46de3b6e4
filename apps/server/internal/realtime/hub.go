package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/auth"
)

const (
	// DefaultHeartbeatInterval is below the 60 s idle timeout of common reverse proxies.
	DefaultHeartbeatInterval = 30 * time.Second
	// listenerWaitTimeout is how long a handshake waits for the listener to connect.
	listenerWaitTimeout = 5 * time.Second
	maxSubscriptions    = 32
)

// Options holds the dependencies of a Hub.
type Options struct {
	Pool     *pgxpool.Pool
	Sessions *auth.Sessions
	Logger   *slog.Logger
	// Loaders maps each Event.Type to its Loader.
	Loaders map[string]Loader
	// HeartbeatInterval is the time between pings to a socket, and the timeout of each ping.
	HeartbeatInterval time.Duration
}

// identity is the session that a socket authenticated with. The zero value is a visitor.
type identity struct {
	userID    uuid.UUID
	sessionID uuid.UUID
}

// Hub holds the sockets of one instance. Sockets are open only while the listener is connected, so
// a client that has an open socket has missed no event.
type Hub struct {
	options Options
	readers sync.WaitGroup

	mutex sync.Mutex
	// listenerConnected is a closed channel while the listener is connected.
	listenerConnected chan struct{}
	identities        map[*socket]identity
	socketsByChannel  map[Channel]map[*socket]struct{}
}

// NewHub returns a Hub that accepts sockets while its Run method is running.
func NewHub(options Options) *Hub {
	return &Hub{
		options:           options,
		listenerConnected: make(chan struct{}),
		identities:        map[*socket]identity{},
		socketsByChannel:  map[Channel]map[*socket]struct{}{},
	}
}

// ServeHTTP implements GET /ws.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	h.waitForListener(r.Context())
	// No cookie authenticates a socket, so a page on another origin gets only a visitor's access.
	connection, err := websocket.Accept(smallBufferHijacker{w}, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the error response.
	}
	client := newSocket(connection)
	if !h.addSocket(client) {
		client.close(websocket.StatusTryAgainLater, "the event listener is not connected")
	}
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.identities)
}

func (h *Hub) waitForListener(ctx context.Context) {
	h.mutex.Lock()
	listenerConnected := h.listenerConnected
	h.mutex.Unlock()
	select {
	case <-listenerConnected:
	case <-time.After(listenerWaitTimeout):
	case <-ctx.Done():
	}
}

// addSocket starts serving client, or returns false if the listener is not connected.
func (h *Hub) addSocket(client *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	select {
	case <-h.listenerConnected:
	default:
		return false
	}
	h.identities[client] = identity{}
	// Returning from ServeHTTP frees the request and the handler's large goroutine stack.
	h.readers.Go(func() {
		defer h.removeSocket(client)
		h.readRequests(client)
	})
	return true
}

func (h *Hub) removeSocket(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for questionID := range client.questionIDs {
		h.leaveChannel(client, Channel{QuestionID: questionID})
	}
	h.leaveChannel(client, Channel{UserID: h.identities[client].userID})
	delete(h.identities, client)
}

func (h *Hub) startAccepting() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	close(h.listenerConnected)
}

// stopAccepting closes every socket, and refuses new ones until startAccepting.
func (h *Hub) stopAccepting(status websocket.StatusCode, reason string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.listenerConnected = make(chan struct{})
	for client := range h.identities {
		client.close(status, reason)
	}
}

// addSubscription returns false if client already has maxSubscriptions other subscriptions.
func (h *Hub) addSubscription(client *socket, questionID uuid.UUID) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if _, ok := client.questionIDs[questionID]; !ok && len(client.questionIDs) == maxSubscriptions {
		return false
	}
	client.questionIDs[questionID] = struct{}{}
	h.joinChannel(client, Channel{QuestionID: questionID})
	return true
}

func (h *Hub) removeSubscription(client *socket, questionID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(client.questionIDs, questionID)
	h.leaveChannel(client, Channel{QuestionID: questionID})
}

func (h *Hub) setIdentity(client *socket, newIdentity identity) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.leaveChannel(client, Channel{UserID: h.identities[client].userID})
	h.identities[client] = newIdentity
	if newIdentity.userID != uuid.Nil {
		h.joinChannel(client, Channel{UserID: newIdentity.userID})
	}
}

// copySubscribers returns a map that the caller may change.
func (h *Hub) copySubscribers(channel Channel) map[*socket]identity {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribers := make(map[*socket]identity, len(h.socketsByChannel[channel]))
	for client := range h.socketsByChannel[channel] {
		subscribers[client] = h.identities[client]
	}
	return subscribers
}

// joinChannel requires h.mutex.
func (h *Hub) joinChannel(client *socket, channel Channel) {
	if h.socketsByChannel[channel] == nil {
		h.socketsByChannel[channel] = map[*socket]struct{}{}
	}
	h.socketsByChannel[channel][client] = struct{}{}
}

// leaveChannel requires h.mutex.
func (h *Hub) leaveChannel(client *socket, channel Channel) {
	delete(h.socketsByChannel[channel], client)
	if len(h.socketsByChannel[channel]) == 0 {
		delete(h.socketsByChannel, channel)
	}
}
