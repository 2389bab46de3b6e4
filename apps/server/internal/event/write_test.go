package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestTimeWithAnOffsetIsReturnedAsTheSameInstantInUTC(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	year := time.Now().Format("2006")

	event := createEvent(organizer, servertest.Body{"startAt": year + "-03-10T22:00:00-03:00", "endAt": year + "-03-10T23:00:00-03:00"})

	require.Equal(t, year+"-03-11T01:00:00Z", event.StartAt.Format(time.RFC3339))
}

func TestInvalidScheduleIsRefused(t *testing.T) {
	_, organizer := startWithOrganizer(t)

	for _, testCase := range []struct {
		schedule    servertest.Body
		field, code string
	}{
		{buildSchedule("Reversed", 2, 1), "endAt", "end_before_start"},
		{buildSchedule("Empty", 2, 2), "endAt", "end_before_start"},
		{buildSchedule("Long", 0, 90*24+1), "endAt", "event_too_long"},
		{servertest.Body{"endAt": "9999-12-31T23:59:59-03:00"}, "endAt", "event_too_long"},
		{servertest.Body{"startAt": "0001-01-01T00:00:00Z"}, "startAt", "event_too_distant"},
		{servertest.Body{"startAt": "tomorrow"}, "startAt", "invalid"},
	} {
		organizer.Post("/events", buildInput(testCase.schedule)).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestNonexistentDateIsRefused(t *testing.T) {
	_, organizer := startWithOrganizer(t)

	organizer.Post("/events", buildInput(servertest.Body{"startAt": "2027-02-30T10:00:00Z"})).RequireStatus(http.StatusBadRequest)
}

func TestPatchedStartIsCheckedAgainstTheStoredEnd(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	event := createEvent(organizer)

	organizer.Patch(buildPath(event), servertest.Body{"startAt": event.EndAt}).RequireFieldError("endAt", "end_before_start")
}

func TestPatchKeepsTheOmittedFields(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	event := createEvent(organizer, servertest.Body{"description": "Bring a cup", "imageKey": organizer.UploadPhoto()})

	updated := patchEvent(organizer, event, servertest.Body{"venue": "Parque Rodó"})

	event.Venue = "Parque Rodó"
	require.Equal(t, event, updated)
}

func TestRemovedImageIsNoLongerServed(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	imageKey := organizer.UploadPhoto()
	event := createEvent(organizer, servertest.Body{"imageKey": imageKey})
	server.Visitor.Get("/photos/" + imageKey).RequireStatus(http.StatusOK)

	patchEvent(organizer, event, servertest.Body{"imageKey": nil})

	server.Visitor.Get("/photos/" + imageKey).RequireStatus(http.StatusNotFound)
}

func TestEditedTitleIsSearchable(t *testing.T) {
	server, organizer := startWithOrganizer(t)

	patchEvent(organizer, createEvent(organizer), servertest.Body{"title": "Candombe"})

	require.Equal(t, []string{"Candombe"}, listTitles(server.Visitor, "q=candombe"))
}

func TestRetriedCreateMakesOneEvent(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	client, input := organizer.WithHeader("Idempotency-Key", "attempt-1"), buildInput()

	require.Equal(t, createEvent(client, input).ID, createEvent(client, input).ID)
}

func TestOnlyTheOrganizerMayEditOrDelete(t *testing.T) {
	server, organizer := startWithOrganizer(t)
	path := buildPath(createEvent(organizer))

	for _, client := range []*servertest.Client{server.CreateMember("Tom"), server.CreateModerator("Martín")} {
		client.Patch(path, servertest.Body{"status": "cancelled"}).RequireProblem(http.StatusForbidden, "forbidden")
		client.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestDeletedEventIsNotFound(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	path := buildPath(createEvent(organizer))

	organizer.Delete(path).RequireStatus(http.StatusNoContent)

	organizer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestEventIsSummarizedInMyPostsAndSaved(t *testing.T) {
	_, organizer := startWithOrganizer(t)
	event := createEvent(organizer)
	organizer.Put("/me/saved/"+event.ID.String(), nil).RequireStatus(http.StatusNoContent)

	for _, path := range []string{"/me/posts", "/me/saved"} {
		summaries := servertest.Decode[api.PostSummaryPage](organizer.Get(path), http.StatusOK).Items
		require.Len(t, summaries, 1, path)
		require.Equal(t, event.Title, summaries[0].Title)
		require.Equal(t, &event.StartAt, summaries[0].StartAt)
	}
}
