package event_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestConcurrentAndRepeatedAttendanceCountsEachMemberOnce(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	event := createEvent(organizer)
	var clients []*servertest.Client
	for range 20 {
		member := server.CreateMember("Tom")
		clients = append(clients, member, member)
	}

	responses := make([]*servertest.Response, len(clients))
	var group sync.WaitGroup
	for index, client := range clients {
		group.Go(func() { responses[index] = client.Put(buildPath(event)+"/going", nil) })
	}
	group.Wait()

	for _, response := range responses {
		response.RequireStatus(http.StatusNoContent)
	}
	require.Equal(t, 20, reloadEvent(server.Visitor, event).GoingCount)
}

func TestRepeatedRemovalDecrementsOnce(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	attendee, event := server.CreateMember("Tom"), createEvent(organizer)
	markGoing(organizer, event)
	markGoing(attendee, event)

	for range 2 {
		attendee.Delete(buildPath(event) + "/going").RequireStatus(http.StatusNoContent)
	}

	require.Equal(t, 1, reloadEvent(attendee, event).GoingCount)
}

func TestAttendanceIsVisibleOnlyAsTheViewersOwnFlag(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	attendee, event := server.CreateMember("Tom"), createEvent(organizer)

	markGoing(attendee, event)

	require.True(t, reloadEvent(attendee, event).IsGoing)
	require.False(t, reloadEvent(organizer, event).IsGoing)
	require.NotContains(t, string(organizer.Get(buildPath(event)).Body), attendee.UserID.String())
}

func TestCancelledEventTakesNoAttendees(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	event := patchEvent(organizer, createEvent(organizer), servertest.Body{"status": "cancelled"})

	server.CreateMember("Tom").Put(buildPath(event)+"/going", nil).RequireProblem(http.StatusConflict, "event_cancelled")
}

func TestEndedEventTakesNoAttendees(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	event := createEvent(organizer, buildSchedule("Ended", -3, -1))

	server.CreateMember("Tom").Put(buildPath(event)+"/going", nil).RequireProblem(http.StatusConflict, "event_ended")
}

func TestDeletingAnAccountRemovesItsAttendance(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	attendee, event := server.CreateMember("Tom"), createEvent(organizer)
	markGoing(attendee, event)

	attendee.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Zero(t, reloadEvent(organizer, event).GoingCount)
}

func TestExportHoldsOwnEventsAndAttendance(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	organized, attended := createEvent(organizer), createEvent(server.CreateMember("Tom"))
	markGoing(organizer, attended)

	export := string(organizer.Get("/me/export").Body)

	require.Contains(t, export, organized.ID.String())
	require.Contains(t, export, attended.ID.String())
}
