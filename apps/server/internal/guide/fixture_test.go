package guide_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

type fixture struct {
	*servertest.Server
	moderator *servertest.Client
}

func createFixture(t *testing.T) fixture {
	server := servertest.Start(t)
	return fixture{server, server.CreateModerator("Martín")}
}

// buildInput returns a guide with two steps, with overrides applied.
func buildInput(overrides servertest.Body) servertest.Body {
	input := servertest.Body{"topic": "cedula", "title": "Get your cédula", "language": "en", "steps": []servertest.Body{
		{"title": "Book", "body": "Choose an office."},
		{"title": "Attend", "body": "Bring your passport."},
	}}
	maps.Copy(input, overrides)
	return input
}

func buildPath(guide api.Guide) string {
	return "/guides/" + guide.ID.String()
}

func (f fixture) createGuide(overrides servertest.Body) api.Guide {
	return servertest.Decode[api.Guide](f.moderator.Post("/guides", buildInput(overrides)), http.StatusCreated)
}

func (f fixture) updateGuide(guide api.Guide, patch servertest.Body) api.Guide {
	return servertest.Decode[api.Guide](f.moderator.Patch(buildPath(guide), patch), http.StatusOK)
}

func getGuide(client *servertest.Client, guide api.Guide) api.Guide {
	return servertest.Decode[api.Guide](client.Get(buildPath(guide)), http.StatusOK)
}

func listGuides(client *servertest.Client, query string) []api.Guide {
	return servertest.Decode[api.GuidePage](client.Get("/guides?"+query), http.StatusOK).Items
}

func createQuestion(member *servertest.Client, title string) uuid.UUID {
	input := servertest.Body{"title": title, "topic": "cedula", "city": "montevideo"}
	return member.CreateRecord("/questions", input)
}
