package alert_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

type body = servertest.Body

func createAlert(member *servertest.Client, filters body) api.Alert {
	return servertest.Decode[api.Alert](member.Post("/me/alerts", body{"filters": filters}), http.StatusCreated)
}

func listAlerts(member *servertest.Client) []api.Alert {
	return servertest.Decode[api.AlertPage](member.Get("/me/alerts"), http.StatusOK).Items
}

// startWithAlert returns a member with an alert for USD 500 to 1,000 in Pocitos, and a member to post listings.
func startWithAlert(t *testing.T) (subscriber, owner *servertest.Client) {
	server := servertest.Start(t)
	subscriber = server.CreateMember("Ana")
	createAlert(subscriber, body{"currency": "USD", "minPrice": 500, "maxPrice": 1000, "neighborhood": "POCITOS"})
	return subscriber, server.CreateMember("Lucía")
}

func createListing(owner *servertest.Client, currency, status string) (path string) {
	input := servertest.BuildListingBody(owner.UploadPhoto())
	input["price"], input["currency"], input["neighborhood"], input["status"] = 1000, currency, "Pocitos", status
	return "/listings/" + owner.CreateRecord("/listings", input).String()
}

func TestMatchingListingNotifies(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	createListing(owner, "USD", "active")
	require.Equal(t, api.NotificationKindListingMatched, subscriber.ListNotifications()[0].Kind)
}

func TestListingInAnotherCurrencyDoesNotNotify(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	createListing(owner, "UYU", "active")
	require.Empty(t, subscriber.ListNotifications())
}

func TestDraftNotifiesOnlyWhenPublished(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	path := createListing(owner, "USD", "draft")
	require.Empty(t, subscriber.ListNotifications())
	owner.Patch(path, body{"status": "active"}).RequireStatus(http.StatusOK)
	require.Len(t, subscriber.ListNotifications(), 1)
}

func TestRelistingDoesNotNotifyAgain(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	path := createListing(owner, "USD", "active")
	subscriber.Put("/me/notifications/"+subscriber.ListNotifications()[0].ID.String()+"/read", nil).RequireStatus(http.StatusOK)
	owner.Patch(path, body{"status": "rented_sold"}).RequireStatus(http.StatusOK)
	owner.Patch(path, body{"status": "active"}).RequireStatus(http.StatusOK)
	require.True(t, subscriber.ListNotifications()[0].IsRead)
}

func TestTwoMatchingAlertsNotifyOnce(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	createAlert(subscriber, body{})
	createListing(owner, "USD", "active")
	require.Len(t, subscriber.ListNotifications(), 1)
}

func TestRemovedAlertDoesNotNotify(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	subscriber.Delete("/me/alerts/" + listAlerts(subscriber)[0].ID.String()).RequireStatus(http.StatusNoContent)
	createListing(owner, "USD", "active")
	require.Empty(t, subscriber.ListNotifications())
}

func TestAnotherMemberCannotRemoveAnAlert(t *testing.T) {
	subscriber, owner := startWithAlert(t)
	owner.Delete("/me/alerts/" + listAlerts(subscriber)[0].ID.String()).RequireStatus(http.StatusNoContent)
	require.Len(t, listAlerts(subscriber), 1)
}

func TestEqualFiltersAreOneAlert(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	require.Equal(t, createAlert(member, body{"kind": "house"}).ID, createAlert(member, body{"kind": "house"}).ID)
}

func TestPriceWithoutCurrencyIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Post("/me/alerts", body{"filters": body{"maxPrice": 900}}).RequireFieldError("currency", "required")
}

func TestAlertPastTheLimitIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	for price := range 20 {
		createAlert(member, body{"currency": "USD", "minPrice": price})
	}
	member.Post("/me/alerts", body{"filters": body{}}).RequireProblem(http.StatusConflict, "too_many_alerts")
}
