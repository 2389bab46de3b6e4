package servertest

import (
	"net/http"

	"rambla/internal/api"
)

// WaitForDispatch returns once every notification event so far has been delivered.
func (s *Server) WaitForDispatch() {
	s.t.Helper()
	WaitUntil(s.t, "notification_events is empty", func() bool {
		var hasEvents bool
		err := s.Pool.QueryRow(s.t.Context(), `SELECT EXISTS (SELECT FROM notification_events)`).Scan(&hasEvents)
		return err == nil && !hasEvents
	})
}

// ListNotifications returns the first page of the client's inbox, after WaitForDispatch.
func (c *Client) ListNotifications() []api.Notification {
	c.server.WaitForDispatch()
	return Decode[api.NotificationPage](c.Get("/me/notifications"), http.StatusOK).Items
}
