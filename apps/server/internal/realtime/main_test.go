package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/realtime"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// fixture is a running Hub with three event types: "small", "large" and "failing".
type fixture struct {
	t        *testing.T
	pool     *pgxpool.Pool
	sessions *auth.Sessions
	url      string
	// thread is the channel that subscribeToThread subscribes to.
	thread    realtime.Channel
	loadCount atomic.Int32
	stopHub   func()
}

func startHub(t *testing.T) *fixture {
	return startHubWithHeartbeat(t, realtime.DefaultHeartbeatInterval)
}

func startHubWithHeartbeat(t *testing.T, heartbeatInterval time.Duration) *fixture {
	pool := databasetest.Open(t)
	f := &fixture{t: t, pool: pool, sessions: auth.NewSessions(pool, "test-secret"), thread: realtime.Channel{QuestionID: uuid.New()}}
	hub := realtime.NewHub(realtime.Options{
		Pool: pool, Sessions: f.sessions, Logger: slog.New(slog.NewTextHandler(t.Output(), nil)), HeartbeatInterval: heartbeatInterval,
		Loaders: map[string]realtime.Loader{
			"small": func(_ context.Context, _ database.Querier, event realtime.Event) (realtime.Message, error) {
				f.loadCount.Add(1)
				return realtime.Message{Body: api.QuestionRemovalEvent{Type: "question.updated", Question: api.RemovedQuestion{ID: event.RecordID, Status: "hidden"}}}, nil
			},
			"large": func(context.Context, database.Querier, realtime.Event) (realtime.Message, error) {
				return realtime.Message{Body: strings.Repeat("a", largeMessageBytes)}, nil
			},
			"failing": func(context.Context, database.Querier, realtime.Event) (realtime.Message, error) {
				return realtime.Message{}, errors.New("expected loader failure")
			},
		},
	})
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- hub.Run(ctx) }()
	f.stopHub = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(f.stopHub)
	server := httptest.NewServer(hub)
	t.Cleanup(server.Close)
	f.url = server.URL
	return f
}

func (f *fixture) openSocket() *servertest.Socket {
	return servertest.DialSocket(f.t, f.url, nil)
}

func (f *fixture) subscribeToThread() *servertest.Socket {
	return f.openSocket().Subscribe(f.thread.QuestionID)
}

// openUserSocket returns a socket that is authenticated as a new user, and that user's channel.
func (f *fixture) openUserSocket() (*servertest.Socket, realtime.Channel) {
	userID := uuid.New()
	f.executeSQL(`INSERT INTO users (id, email) VALUES ($1, $2)`, userID, userID.String()+"@example.com")
	token, err := f.sessions.IssueToken(f.t.Context(), f.pool, userID)
	require.NoError(f.t, err)
	socket := f.openSocket()
	socket.Authenticate(token)
	return socket, realtime.Channel{UserID: userID}
}

func (f *fixture) executeSQL(sql string, arguments ...any) {
	_, err := f.pool.Exec(f.t.Context(), sql, arguments...)
	require.NoError(f.t, err)
}

// publishEvent returns the RecordID of the event.
func (f *fixture) publishEvent(eventType string, channel realtime.Channel) uuid.UUID {
	event := realtime.Event{Type: eventType, Channel: channel, RecordID: uuid.New()}
	require.NoError(f.t, database.RunTransaction(f.t.Context(), f.pool, func(tx pgx.Tx) error {
		return realtime.Publish(f.t.Context(), tx, event)
	}))
	return event.RecordID
}

func readRecordID(socket *servertest.Socket) uuid.UUID {
	return servertest.ReadMessage[api.QuestionRemovalEvent](socket).Question.ID
}

// requireNoPendingEvent publishes an event for socket and requires it to be the next to arrive.
func (f *fixture) requireNoPendingEvent(socket *servertest.Socket) {
	f.t.Helper()
	channel := realtime.Channel{QuestionID: uuid.New()}
	socket.Subscribe(channel.QuestionID)
	require.Equal(f.t, f.publishEvent("small", channel), readRecordID(socket))
}
