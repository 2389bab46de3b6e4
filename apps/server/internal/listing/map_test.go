package listing_test

import (
	"math"
	"math/rand/v2"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/geo"
	"rambla/internal/servertest"
)

// countryBounds is wide enough that the map reads the largest cells.
const countryBounds = "bounds=-36,-59,-30,-53"

func TestMapPinCarriesThePrice(t *testing.T) {
	server, owner := startServer(t)
	created := createListing(owner, body{"price": 900.5})
	expected := api.MapPin{ID: created.ID, Lat: *created.Lat, Lng: *created.Lng, Price: new(900.5), Currency: new(api.CurrencyUSD)}
	require.Equal(t, []api.MapPin{expected}, getMarkers(server.Visitor, "").Pins)
}

// generateDegrees returns a value near center. Half of the values are on the edge of a cell.
func generateDegrees(random *rand.Rand, center float64) float64 {
	degrees := center + random.NormFloat64()*math.Exp2(-float64(random.IntN(9)))
	if cellSize := math.Exp2(-float64(3 + random.IntN(8))); random.IntN(2) == 0 {
		return math.Round(degrees/cellSize) * cellSize
	}
	return degrees
}

func TestMapFromCellsEqualsMapFromListings(t *testing.T) {
	server, _ := startServer(t)
	random := rand.New(rand.NewPCG(5, 6))
	for _, center := range []geo.Point{{Lat: -34.9, Lng: -56.2}, {}} {
		generatePoint := func() geo.Point {
			return geo.Point{Lat: generateDegrees(random, center.Lat), Lng: generateDegrees(random, center.Lng)}
		}
		points := make([]geo.Point, 400)
		for index := range points {
			points[index] = generatePoint()
		}
		server.InsertListings(points)

		for range 60 {
			a, b := generatePoint(), generatePoint()
			bounds := geo.Bounds{South: min(a.Lat, b.Lat), West: min(a.Lng, b.Lng), North: max(a.Lat, b.Lat), East: max(a.Lng, b.Lng)}
			query := "bounds=" + url.QueryEscape(bounds.String())
			// Every listing is a room, and the cells have no kind.
			expected, actual := getMarkers(server.Visitor, query+"&kind=room"), getMarkers(server.Visitor, query)

			require.Equal(t, expected.Total, actual.Total, query)
			require.Equal(t, expected.Pins, actual.Pins, query)
			require.Len(t, actual.Clusters, len(expected.Clusters), query)
			for index, cluster := range actual.Clusters {
				require.Equal(t, expected.Clusters[index].Count, cluster.Count, query)
				require.InDelta(t, expected.Clusters[index].Lat, cluster.Lat, 1e-9, query)
				require.InDelta(t, expected.Clusters[index].Lng, cluster.Lng, 1e-9, query)
			}
		}
	}
}

func TestMapDropsARemovedListingAtOnce(t *testing.T) {
	for name, removeListing := range map[string]func(*servertest.Server, *servertest.Client, api.Listing){
		"rented": func(_ *servertest.Server, owner *servertest.Client, target api.Listing) {
			updateListing(owner, target, body{"status": "rented_sold"})
		},
		"moved": func(_ *servertest.Server, owner *servertest.Client, target api.Listing) {
			updateListing(owner, target, body{"lat": 10, "lng": 10})
		},
		"other deal type": func(_ *servertest.Server, owner *servertest.Client, target api.Listing) {
			updateListing(owner, target, body{"dealType": "sale"})
		},
		"other city": func(_ *servertest.Server, owner *servertest.Client, target api.Listing) {
			updateListing(owner, target, body{"city": "other"})
		},
		"hidden": func(server *servertest.Server, _ *servertest.Client, target api.Listing) {
			server.CreateModerator("Martín").Moderate("hide", target.ID)
		},
		"deleted": func(_ *servertest.Server, owner *servertest.Client, target api.Listing) {
			owner.Delete(buildPath(target)).RequireStatus(http.StatusNoContent)
		},
		"account deleted": func(_ *servertest.Server, owner *servertest.Client, _ api.Listing) {
			owner.Delete("/me").RequireStatus(http.StatusNoContent)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server, owner := startServer(t)
			removed := createListing(owner, nil)
			kept := createListing(server.CreateMember("Bruno"), body{"lat": -34.92, "lng": -56.16})

			removeListing(server, owner, removed)

			pin := api.MapPin{ID: kept.ID, Lat: *kept.Lat, Lng: *kept.Lng, Price: kept.Price, Currency: kept.Currency}
			expected := api.MapMarkers{Total: 1, Pins: []api.MapPin{pin}, Clusters: []api.MapCluster{}}
			require.Equal(t, expected, getMarkers(server.Visitor, "city=montevideo&dealType=rent&"+countryBounds))
		})
	}
}

func TestMapCountsARestoredListing(t *testing.T) {
	server, owner := startServer(t)
	created, moderator := createListing(owner, nil), server.CreateModerator("Martín")
	moderator.Moderate("hide", created.ID)

	moderator.Moderate("restore", created.ID)

	require.Equal(t, 1, getMarkers(server.Visitor, countryBounds).Total)
}

func TestClusterBoundsDoNotRevealAHiddenListing(t *testing.T) {
	server, owner := startServer(t)
	server.InsertListings([]geo.Point{{Lat: -34.92, Lng: -56.17}, {Lat: -34.91, Lng: -56.16}})
	hidden := createListing(owner, body{"lat": -34.9, "lng": -56.15})

	server.CreateModerator("Martín").Moderate("hide", hidden.ID)

	require.Equal(t, "-34.92,-56.17,-34.91,-56.16", getMarkers(server.Visitor, countryBounds).Clusters[0].Bounds)
}
