package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/event"
	"rambla/internal/servertest"
)

const kilometersPerDegreeOfLatitude = 111.195

func TestListIsOrderedByStart(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, buildSchedule("Later", 5, 6))
	createEvent(organizer, buildSchedule("Sooner", 1, 9))

	require.Equal(t, []string{"Sooner", "Later"}, listTitles(server.Visitor, ""))
}

func TestRunningEventIsListed(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, buildSchedule("Running", -1, 3))

	require.Equal(t, []string{"Running"}, listTitles(server.Visitor, ""))
}

func TestEventIsNotListedAMinuteAfterItsEnd(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, buildSchedule("Ended", -4, 0), servertest.Body{"endAt": time.Now().Add(-time.Minute)})

	require.Empty(t, listTitles(server.Visitor, ""))
}

func TestNearbyRadiusSeparatesEventsAt24Point9And25Point1Km(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, servertest.Body{"title": "Inside", "lat": -34.9 + 24.9/kilometersPerDegreeOfLatitude})
	createEvent(organizer, servertest.Body{"title": "Outside", "lat": -34.9 + 25.1/kilometersPerDegreeOfLatitude})

	items := listEvents(server.Visitor, "lat=-34.9&lng=-56.15&radiusKm=25").Items

	require.Len(t, items, 1)
	require.Equal(t, "Inside", items[0].Title)
	require.InDelta(t, 24.9, *items[0].DistanceKm, 0.001)
}

func TestNearbyEventsArePagedInStartOrder(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	for index, title := range []string{"First", "Second", "Third"} {
		createEvent(organizer, buildSchedule(title, index, 9))
	}
	const query = "lat=-34.9&lng=-56.15&radiusKm=25&limit=1"

	cursor := *listEvents(server.Visitor, query).NextCursor

	require.Equal(t, []string{"Second"}, listTitles(server.Visitor, query+"&cursor="+cursor))
}

func TestNearbyEventIsFoundAfterManyEarlierDistantOnes(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, buildSchedule("Before", 0, 9))
	createEvent(organizer, buildSchedule("After", 5, 9))
	server.Exec(`
		WITH distant AS (INSERT INTO posts (id, type) SELECT gen_random_uuid(), 'event' FROM generate_series(1, 2000) RETURNING id)
		INSERT INTO events (id, title, start_at, end_at, venue, city, lat, lng)
		SELECT id, 'Distant', now() + interval '1 hour', now() + interval '2 hours', 'Salto', 'other', -31.4, -57.9 FROM distant`)

	require.Equal(t, []string{"Before", "After"}, listTitles(server.Visitor, "lat=-34.9&lng=-56.15&radiusKm=25"))
}

func TestListFilters(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	markGoing(organizer, createEvent(organizer, buildSchedule("Tango lesson", 1, 3)))
	createEvent(organizer, buildSchedule("Beach cleanup", 10, 14), servertest.Body{"city": "punta_del_este", "lng": -54.95})
	formatTime := func(offset time.Duration) string { return time.Now().Add(offset).UTC().Format(time.RFC3339) }

	for query, expectedTitle := range map[string]string{
		"city=punta_del_este":                     "Beach cleanup",
		"bounds=-35,-55,-34,-54":                  "Beach cleanup",
		"endsAfter=" + formatTime(12*time.Hour):   "Beach cleanup",
		"startsBefore=" + formatTime(2*time.Hour): "Tango lesson",
		"going=true":                              "Tango lesson",
		"q=TANGO":                                 "Tango lesson",
	} {
		require.Equal(t, []string{expectedTitle}, listTitles(organizer, query), query)
		markers := getMarkers(organizer, query)
		require.Equal(t, 1, markers.Total, query)
		require.Equal(t, expectedTitle, *markers.Pins[0].Title, query)
	}
}

func TestGoingFilterMatchesNothingForAVisitor(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	markGoing(organizer, createEvent(organizer))

	require.Empty(t, listTitles(server.Visitor, "going=true"))
}

func TestEventsWithTheSameStartAppearOnceAcrossPages(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	schedule := buildSchedule("Picnic", 1, 2)
	created := []api.Event{createEvent(organizer, schedule), createEvent(organizer, schedule), createEvent(organizer, schedule)}

	firstPage := listEvents(server.Visitor, "limit=2")
	secondPage := listEvents(server.Visitor, "limit=2&cursor="+*firstPage.NextCursor)

	require.ElementsMatch(t, created, append(firstPage.Items, secondPage.Items...))
}

func TestCancelledEventIsListedOnlyForItsOrganizerAndThoseGoing(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	attendee, picnic := server.CreateMember("Tom"), createEvent(organizer)
	markGoing(attendee, picnic)

	patchEvent(organizer, picnic, servertest.Body{"status": "cancelled"})

	require.Equal(t, api.EventStatusCancelled, listEvents(attendee, "").Items[0].Status)
	require.Len(t, listTitles(organizer, ""), 1)
	require.Empty(t, listTitles(server.CreateMember("Ana"), ""))
	require.Empty(t, listTitles(server.Visitor, ""))
}

func TestHiddenEventIsVisibleOnlyToItsOrganizer(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	attendee, picnic := server.CreateMember("Tom"), createEvent(organizer)
	markGoing(attendee, picnic)

	server.CreateModerator("Martín").Moderate("hide", picnic.ID)

	require.Empty(t, listTitles(attendee, "going=true"))
	attendee.Get(buildPath(picnic)).RequireStatus(http.StatusNotFound)
	require.Equal(t, api.EventStatusHidden, reloadEvent(organizer, picnic).Status)
}

func TestMapOmitsHiddenEvents(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	picnic := createEvent(organizer)

	server.CreateModerator("Martín").Moderate("hide", picnic.ID)

	require.Zero(t, getMarkers(server.Visitor, "").Total)
}

func TestMapOmitsBlockedOrganizers(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer)
	viewer := server.CreateMember("Tom")

	viewer.BlockMember(organizer.UserID)

	for _, query := range []string{"", "city=montevideo"} {
		require.Zero(t, getMarkers(viewer, query).Total, query)
		require.Equal(t, 1, getMarkers(server.Visitor, query).Total, query)
	}
}

func TestArchivingAffectsOnlyEndedEvents(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	createEvent(organizer, buildSchedule("Ended", -3, -1))
	createEvent(organizer, buildSchedule("Running", -3, 1))

	require.NoError(t, (&event.Handler{Pool: server.Pool}).ArchiveEnded(t.Context()))

	var archivedTitles []string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT array_agg(title) FROM events WHERE is_archived`).Scan(&archivedTitles))
	require.Equal(t, []string{"Ended"}, archivedTitles)
}

func TestReschedulingAnArchivedEventListsItAgain(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	ended := createEvent(organizer, buildSchedule("Picnic", -3, -1))
	server.Exec(`UPDATE events SET is_archived = true`)

	patchEvent(organizer, ended, buildSchedule("Picnic", 24, 26))

	require.Equal(t, []string{"Picnic"}, listTitles(server.Visitor, ""))
}
