package listing_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/listing"
	"rambla/internal/post"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type body = servertest.Body

var registry = post.Registry{api.PostTypeListing: listing.ContentType{}}

func startServer(t *testing.T) (server *servertest.Server, owner *servertest.Client) {
	t.Helper()
	server = servertest.Start(t)
	return server, server.CreateMember("Ana")
}

// buildInput returns a listing that can be published, with overrides applied.
func buildInput(owner *servertest.Client, overrides body) body {
	input := body{
		"dealType": "rent", "kind": "apartment", "price": 900, "currency": "USD", "bedrooms": 2,
		"city": "montevideo", "neighborhood": "Pocitos", "address": "Av. Brasil 2800", "lat": -34.91, "lng": -56.152,
		"photoKeys": []string{owner.UploadPhoto()}, "contactPhone": "099 123 456",
	}
	maps.Copy(input, overrides)
	return input
}

func createListing(owner *servertest.Client, overrides body) api.Listing {
	return servertest.Decode[api.Listing](owner.Post("/listings", buildInput(owner, overrides)), http.StatusCreated)
}

func buildPath(target api.Listing) string {
	return "/listings/" + target.ID.String()
}

func getListing(client *servertest.Client, target api.Listing) api.Listing {
	return servertest.Decode[api.Listing](client.Get(buildPath(target)), http.StatusOK)
}

func updateListing(owner *servertest.Client, target api.Listing, patch body) api.Listing {
	return servertest.Decode[api.Listing](owner.Patch(buildPath(target), patch), http.StatusOK)
}

func getPage(client *servertest.Client, query string) api.ListingPage {
	return servertest.Decode[api.ListingPage](client.Get("/listings?"+query), http.StatusOK)
}

func getCount(client *servertest.Client, query string) api.ListingCount {
	return servertest.Decode[api.ListingCount](client.Get("/listings/count?"+query), http.StatusOK)
}

func getMarkers(client *servertest.Client, query string) api.MapMarkers {
	return servertest.Decode[api.MapMarkers](client.Get("/listings/map?"+query), http.StatusOK)
}

func collectIDs(listings ...api.Listing) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range listings {
		ids = append(ids, item.ID)
	}
	return ids
}

// requireMatches checks that the list, the count and the map agree on the result of query.
func requireMatches(t *testing.T, client *servertest.Client, query string, expected ...api.Listing) {
	t.Helper()
	require.ElementsMatch(t, collectIDs(expected...), collectIDs(getPage(client, query).Items...), "list?%s", query)
	require.Len(t, expected, getCount(client, query).Count, "count?%s", query)
	require.Len(t, expected, getMarkers(client, query).Total, "map?%s", query)
}
