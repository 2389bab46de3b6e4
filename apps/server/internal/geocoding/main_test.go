package geocoding_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/geo"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// geocodeText sends text as q. parameters continues the query string.
func geocodeText(server *servertest.Server, text string, parameters ...string) []api.GeocodeResult {
	path := "/geocode?q=" + url.QueryEscape(text)
	for _, parameter := range parameters {
		path += "&" + parameter
	}
	return servertest.Decode[api.GeocodeResultList](server.Visitor.Get(path), http.StatusOK).Items
}

func requireBestResult(t *testing.T, server *servertest.Server, text string, parameters ...string) api.GeocodeResult {
	t.Helper()
	results := geocodeText(server, text, parameters...)
	require.NotEmpty(t, results, "results for %q", text)
	return results[0]
}

func requireWithinMeters(t *testing.T, maxDistance float64, expected geo.Point, result api.GeocodeResult) {
	t.Helper()
	require.LessOrEqual(t, 1000*expected.MeasureDistanceKm(geo.Point{Lat: result.Lat, Lng: result.Lng}), maxDistance, "result %+v", result)
}
