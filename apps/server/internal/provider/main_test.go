package provider_test

import (
	"maps"
	"net/http"
	"testing"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type fixture struct {
	*servertest.Server
	submitter, moderator *servertest.Client
}

func startFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	return fixture{Server: server, submitter: server.CreateMember("Lucía"), moderator: server.CreateModerator("Martín")}
}

func buildInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{
		"name": "Estudio Ceibo", "category": "lawyer", "phone": "099 123 456", "website": "ceibo.example.com",
		"city": "montevideo", "address": "Rincón 500", "lat": -34.9, "lng": -56.2,
	}
	maps.Copy(input, overrides)
	return input
}

func (f fixture) submitProvider(overrides servertest.Body) api.Provider {
	return servertest.Decode[api.Provider](f.submitter.Post("/providers", buildInput(overrides)), http.StatusCreated)
}

// createProvider submits a provider and applies action, which is approve or verify.
func (f fixture) createProvider(action string, overrides servertest.Body) api.Provider {
	provider := f.submitProvider(overrides)
	f.moderator.Moderate(action, provider.ID)
	return reloadProvider(f.Visitor, provider)
}

func (f fixture) patchProvider(provider api.Provider, patch servertest.Body) api.Provider {
	return servertest.Decode[api.Provider](f.submitter.Patch(buildPath(provider), patch), http.StatusOK)
}

// addReview reviews provider as a new member.
func (f fixture) addReview(provider api.Provider, stars int) (api.Review, *servertest.Client) {
	author := f.CreateMember("Tom")
	return servertest.Decode[api.Review](postReview(author, provider, stars), http.StatusCreated), author
}

func (f fixture) createRatedProvider(name string, starValues ...int) api.Provider {
	provider := f.createProvider("approve", servertest.Body{"name": name})
	for _, stars := range starValues {
		f.addReview(provider, stars)
	}
	return provider
}

// listNames reads every page, one provider at a time.
func (f fixture) listNames(query string) []string {
	var names []string
	for _, provider := range servertest.ListAllItems[api.Provider](f.Visitor, "/providers?limit=1&"+query) {
		names = append(names, provider.Name)
	}
	return names
}

func getMarkers(client *servertest.Client, query string) api.MapMarkers {
	return servertest.Decode[api.MapMarkers](client.Get("/providers/map?"+query), http.StatusOK)
}

func buildPath(provider api.Provider) string {
	return "/providers/" + provider.ID.String()
}

func reloadProvider(client *servertest.Client, provider api.Provider) api.Provider {
	return servertest.Decode[api.Provider](client.Get(buildPath(provider)), http.StatusOK)
}

func postReview(client *servertest.Client, provider api.Provider, stars int) *servertest.Response {
	return client.Post(buildPath(provider)+"/reviews", servertest.Body{"stars": stars})
}

func listReviews(client *servertest.Client, provider api.Provider, query string) api.ReviewPage {
	return servertest.Decode[api.ReviewPage](client.Get(buildPath(provider)+"/reviews?"+query), http.StatusOK)
}
