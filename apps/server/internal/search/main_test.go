package search_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

var pathsByType = map[api.SearchType]string{
	api.SearchTypeGuide: "/guides", api.SearchTypeQuestion: "/questions", api.SearchTypeProvider: "/providers",
	api.SearchTypeListing: "/listings", api.SearchTypeClassified: "/classifieds", api.SearchTypeEvent: "/events",
	api.SearchTypeNews: "/news",
}

// fixture is a server whose moderator writes every post.
type fixture struct {
	*servertest.Server
	moderator *servertest.Client
}

func newFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	return fixture{Server: server, moderator: server.CreateModerator("Marta")}
}

func (f fixture) buildInput(searchType api.SearchType, text string) servertest.Body {
	const city, address, lat, lng = "montevideo", "Ellauri 350", -34.92, -56.16
	switch searchType {
	case api.SearchTypeGuide:
		return servertest.Body{"title": text, "topic": "other", "steps": []servertest.Body{{"title": "Primer paso", "body": "Pedí hora."}}}
	case api.SearchTypeQuestion:
		return servertest.Body{"title": text, "topic": "other", "city": city}
	case api.SearchTypeProvider:
		return servertest.Body{"name": text, "category": "other", "city": city, "address": address, "lat": lat, "lng": lng}
	case api.SearchTypeListing:
		return servertest.Body{
			"description": text, "dealType": "rent", "kind": "house", "price": 900, "currency": "USD", "city": city,
			"address": address, "lat": lat, "lng": lng, "photoKeys": []string{f.moderator.UploadPhoto()}, "contactPhone": "099123456",
		}
	case api.SearchTypeClassified:
		return servertest.Body{"title": text, "category": "other", "condition": "used", "city": city, "contactPhone": "099123456"}
	case api.SearchTypeEvent:
		return servertest.Body{
			"title": text, "startAt": time.Now().Add(time.Hour), "endAt": time.Now().Add(2 * time.Hour),
			"venue": "Rambla", "city": city, "lat": lat, "lng": lng,
		}
	default:
		return servertest.Body{"headline": text, "body": "Desde el lunes."}
	}
}

// submitPost leaves a provider pending.
func (f fixture) submitPost(searchType api.SearchType, text string) uuid.UUID {
	return f.moderator.CreateRecord(pathsByType[searchType], f.buildInput(searchType, text))
}

func (f fixture) publishPost(searchType api.SearchType, text string) uuid.UUID {
	id := f.submitPost(searchType, text)
	if searchType == api.SearchTypeProvider {
		f.moderator.Moderate("approve", id)
	}
	return id
}

func (f fixture) publishInEverySection(text string) {
	for searchType := range pathsByType {
		f.publishPost(searchType, text)
	}
}

func postAnswer(author *servertest.Client, questionID uuid.UUID, body string) uuid.UUID {
	return author.CreateRecord("/questions/"+questionID.String()+"/answers", servertest.Body{"body": body})
}

func searchPage(client *servertest.Client, text, parameters string) api.SearchPage {
	return servertest.Decode[api.SearchPage](client.Get("/search?q="+url.QueryEscape(text)+parameters), http.StatusOK)
}

// searchIDs works on /search and on a list.
func searchIDs(client *servertest.Client, path, text string) []uuid.UUID {
	return client.ListIDs(path + "?q=" + url.QueryEscape(text))
}

func listTypes(page api.SearchPage) []api.SearchType {
	var searchTypes []api.SearchType
	for _, hit := range page.Items {
		searchTypes = append(searchTypes, hit.Type)
	}
	return searchTypes
}
