package event_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// buildSchedule returns the fields of an event that starts and ends the given numbers of hours from now.
func buildSchedule(title string, startHours, endHours int) servertest.Body {
	now := time.Now().Truncate(time.Minute)
	return servertest.Body{
		"title":   title,
		"startAt": now.Add(time.Duration(startHours) * time.Hour),
		"endAt":   now.Add(time.Duration(endHours) * time.Hour),
	}
}

func buildInput(overrides ...servertest.Body) servertest.Body {
	input := servertest.Body{"venue": "Playa Pocitos", "city": "montevideo", "lat": -34.9, "lng": -56.15}
	maps.Copy(input, buildSchedule("Mate by the water", 24, 26))
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

func createEvent(organizer *servertest.Client, overrides ...servertest.Body) api.Event {
	return servertest.Decode[api.Event](organizer.Post("/events", buildInput(overrides...)), http.StatusCreated)
}

func buildPath(event api.Event) string {
	return "/events/" + event.ID.String()
}

func reloadEvent(client *servertest.Client, event api.Event) api.Event {
	return servertest.Decode[api.Event](client.Get(buildPath(event)), http.StatusOK)
}

func patchEvent(client *servertest.Client, event api.Event, patch servertest.Body) api.Event {
	return servertest.Decode[api.Event](client.Patch(buildPath(event), patch), http.StatusOK)
}

func markGoing(client *servertest.Client, event api.Event) {
	client.Put(buildPath(event)+"/going", nil).RequireStatus(http.StatusNoContent)
}

func listEvents(client *servertest.Client, query string) api.EventPage {
	return servertest.Decode[api.EventPage](client.Get("/events?"+query), http.StatusOK)
}

func listTitles(client *servertest.Client, query string) []string {
	var titles []string
	for _, event := range listEvents(client, query).Items {
		titles = append(titles, event.Title)
	}
	return titles
}

func getMarkers(client *servertest.Client, query string) api.MapMarkers {
	return servertest.Decode[api.MapMarkers](client.Get("/events/map?"+query), http.StatusOK)
}

func startWithOrganizer(t *testing.T) (*servertest.Server, *servertest.Client) {
	server := servertest.Start(t)
	return server, server.CreateMember("Lucía")
}
