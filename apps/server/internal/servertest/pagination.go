package servertest

import (
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"
)

// ListAllItems returns the items of the page at path and of every page after it.
func ListAllItems[T any](client *Client, path string) []T {
	client.server.t.Helper()
	type itemPage struct {
		Items      []T
		NextCursor *string
	}
	pageURL, err := url.Parse(path)
	require.NoError(client.server.t, err)
	query := pageURL.Query()
	var items []T
	for {
		page := Decode[itemPage](client.Get(pageURL.String()), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		query.Set("cursor", *page.NextCursor)
		pageURL.RawQuery = query.Encode()
	}
}
