// Package servertest runs the real server on its own database for a test.
package servertest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rambla/internal/auth"
	"rambla/internal/config"
	"rambla/internal/database/databasetest"
	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
)

// JWTSecret signs the tokens of every test server.
const JWTSecret = "test-secret-0123456789-abcdefghijklmnop"

// Server is a running server. It stops when the test ends.
type Server struct {
	// URL has no /v1 suffix.
	URL     string
	Pool    *pgxpool.Pool
	Options httpserver.Options
	// Visitor is a signed-out client.
	Visitor *Client
	// Inbox receives the mail that the server sends.
	Inbox *Inbox

	t          testing.TB
	httpClient *http.Client
}

// Start runs a server on an empty database. Each override can change its options first.
// The package's TestMain must call databasetest.Main.
func Start(t testing.TB, overrides ...func(*httpserver.Options)) *Server {
	t.Helper()
	return StartOnPool(t, databasetest.Open(t), overrides...)
}

// StartOnPool is Start on a given database.
func StartOnPool(t testing.TB, pool *pgxpool.Pool, overrides ...func(*httpserver.Options)) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := Attach(t, "http://"+listener.Addr().String(), pool)
	server.Inbox = &Inbox{t: t}
	server.Options = httpserver.Options{
		Config: config.Config{
			Database:       config.Database{DatabaseURL: pool.Config().ConnString()},
			JWTSecret:      JWTSecret,
			PhotoDirectory: t.TempDir(),
			PublicURL:      server.URL,
		},
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		RateLimits:       ratelimit.NewDefaultConfig().Scale(100_000),
		PasswordHashCost: bcrypt.MinCost,
		MailSender:       server.Inbox,
	}
	for _, override := range overrides {
		override(&server.Options)
	}

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- httpserver.Serve(ctx, listener, pool, server.Options) }()
	t.Cleanup(func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
	})
	return server
}

// Attach returns a Server for a process that the test started on pool's database with JWTSecret.
// It has no Options and no Inbox.
func Attach(t testing.TB, url string, pool *pgxpool.Pool) *Server {
	server := &Server{URL: url, Pool: pool, t: t, httpClient: &http.Client{Transport: &http.Transport{}}}
	server.Visitor = &Client{server: server}
	return server
}

// CreateMember returns a signed-in client for a new account with a complete profile and no password.
func (s *Server) CreateMember(displayName string) *Client {
	s.t.Helper()
	client := &Client{server: s, Email: strings.ToLower(rand.Text()) + "@example.com"}
	err := s.Pool.QueryRow(s.t.Context(), `INSERT INTO users (email, display_name) VALUES ($1, $2) RETURNING id`,
		client.Email, displayName).Scan(&client.UserID)
	require.NoError(s.t, err)
	sessions := auth.NewSessions(s.Pool, JWTSecret)
	client.Token, err = sessions.IssueToken(s.t.Context(), s.Pool, client.UserID)
	require.NoError(s.t, err)
	return client
}

// CreateModerator is CreateMember with the moderator role.
func (s *Server) CreateModerator(displayName string) *Client {
	s.t.Helper()
	client := s.CreateMember(displayName)
	s.Exec(`UPDATE users SET role = 'moderator' WHERE id = $1`, client.UserID)
	return client
}

// Exec runs a statement, to set up a state that the API cannot produce, such as an old timestamp.
func (s *Server) Exec(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}
