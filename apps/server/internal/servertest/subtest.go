package servertest

import "testing"

// ForSubtest returns a view of the server whose clients report their failures to t.
func (s *Server) ForSubtest(t testing.TB) *Server {
	view := *s
	view.t = t
	view.Visitor = &Client{server: &view}
	return &view
}
