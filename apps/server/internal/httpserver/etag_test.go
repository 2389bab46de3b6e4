package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

// buildConditionalClient returns a copy of client that sends the current ETag of path in If-None-Match.
func buildConditionalClient(t *testing.T, client *servertest.Client, path string) *servertest.Client {
	etag := client.Get(path).Header.Get("ETag")
	require.NotEmpty(t, etag)
	return client.WithHeader("If-None-Match", etag)
}

func TestUnchangedReadReturns304WithItsCacheHeaders(t *testing.T) {
	visitor := servertest.Start(t).Visitor
	etag := visitor.Get("/classifieds").Header.Get("ETag")

	response := visitor.WithHeader("If-None-Match", `"other", `+etag).Get("/classifieds")

	response.RequireStatus(http.StatusNotModified)
	require.Empty(t, response.Body)
	require.Equal(t, etag, response.Header.Get("ETag"))
	require.Equal(t, "private, no-cache", response.Header.Get("Cache-Control"))
	require.ElementsMatch(t, []string{"Accept-Encoding", "Accept-Language"}, response.Header.Values("Vary"))
}

func TestChangedReadReturns200(t *testing.T) {
	server := servertest.Start(t)
	visitor := buildConditionalClient(t, server.Visitor, "/classifieds")

	server.CreateMember("Ana").CreateClassified(nil)

	visitor.Get("/classifieds").RequireStatus(http.StatusOK)
}

func TestETagDoesNotRevalidateHiddenPost(t *testing.T) {
	server := servertest.Start(t)
	path := "/classifieds/" + server.CreateMember("Ana").CreateClassified(nil).ID.String()
	visitor := buildConditionalClient(t, server.Visitor, path)

	server.Exec(`UPDATE posts SET hidden_at = now(), hidden_reason = 'spam'`)

	visitor.Get(path).RequireStatus(http.StatusNotFound)
}

func TestETagDoesNotRevalidateRevokedSession(t *testing.T) {
	server := servertest.Start(t)
	member := buildConditionalClient(t, server.CreateMember("Ana"), "/me")

	server.Exec(`DELETE FROM sessions`)

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestETagDoesNotRevalidateAnotherViewersBody(t *testing.T) {
	server := servertest.Start(t)
	member := buildConditionalClient(t, server.CreateMember("Ana"), "/me")

	member.WithToken(server.CreateMember("Bruno").Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestAccountDataIsNotStoredByCaches(t *testing.T) {
	response := servertest.Start(t).CreateMember("Ana").Get("/me/export")

	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
