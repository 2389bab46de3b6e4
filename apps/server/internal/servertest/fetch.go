package servertest

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

// FetchURL sends a GET request to a URL outside the API.
func FetchURL(t testing.TB, url string) (status int, body string) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}
