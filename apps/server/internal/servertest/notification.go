package servertest

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

// WaitForDispatch returns once every notification event so far has been delivered.
func (s *Server) WaitForDispatch() {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var hasEvents bool
		err := s.Pool.QueryRow(s.t.Context(), `SELECT EXISTS (SELECT FROM notification_events)`).Scan(&hasEvents)
		return err == nil && !hasEvents
	}, time.Minute, 20*time.Millisecond)
}

// ListNotifications returns the first page of the client's inbox, after WaitForDispatch.
func (c *Client) ListNotifications() []api.Notification {
	c.server.WaitForDispatch()
	return Decode[api.NotificationPage](c.Get("/me/notifications"), http.StatusOK).Items
}
