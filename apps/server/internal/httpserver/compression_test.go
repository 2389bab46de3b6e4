package httpserver_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

// startServerWithAds returns a server whose list of ads is large enough to be compressed, and one ad's path.
func startServerWithAds(t *testing.T) (server *servertest.Server, owner *servertest.Client, adPath string) {
	server = servertest.Start(t)
	owner = server.CreateMember("Ana")
	for range 5 {
		adPath = "/classifieds/" + owner.CreateClassified(servertest.Body{"title": "Sofa, model A"}).ID.String()
	}
	return server, owner, adPath
}

// fetchCompressedAds requires a gzip response and returns its content.
func fetchCompressedAds(t *testing.T, server *servertest.Server) []byte {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/v1/classifieds", nil)
	require.NoError(t, err)
	request.Header.Set("Accept-Encoding", "gzip")
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	return body
}

func TestLargeResponseIsCompressed(t *testing.T) {
	server, _, _ := startServerWithAds(t)

	require.Equal(t, server.Visitor.Get("/classifieds").Body, fetchCompressedAds(t, server))
}

func TestRepeatedCompressedResponseEqualsTheFirst(t *testing.T) {
	server, _, _ := startServerWithAds(t)
	firstBody := fetchCompressedAds(t, server)

	require.Equal(t, firstBody, fetchCompressedAds(t, server))
}

func TestCompressedResponseShowsAnEditAtOnce(t *testing.T) {
	server, owner, adPath := startServerWithAds(t)
	fetchCompressedAds(t, server)

	owner.Patch(adPath, servertest.Body{"title": "Sofa, model B"}).RequireStatus(http.StatusOK)

	require.Contains(t, string(fetchCompressedAds(t, server)), "Sofa, model B")
}
