package listing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/listing"
	"rambla/internal/servertest"
)

func TestCreateWithoutStatusPublishes(t *testing.T) {
	server, owner := startServer(t)
	created := createListing(owner, nil)
	require.Equal(t, api.ListingStatusActive, created.Status)
	requireMatches(t, server.Visitor, "", created)
}

func TestDetailReturnsEveryFieldAsGiven(t *testing.T) {
	server, owner := startServer(t)
	expected := body{
		"dealType": "rent", "kind": "house", "price": 1200.5, "currency": "USD", "pricePeriod": "fortnight",
		"commonExpenses": 80.0, "commonExpensesCurrency": "USD", "leaseTerm": "seasonal", "acceptedGuarantees": []any{"anda", "deposit"},
		"bedrooms": 3.0, "bathrooms": 2.0, "areaM2": 95.5, "furnished": true, "petsAllowed": false,
		"city": "punta_del_este", "neighborhood": "Pinares", "address": "Calle 20", "lat": -34.91, "lng": -54.99,
		"photoKeys": []any{owner.UploadPhoto(), owner.UploadPhoto()}, "description": "Con parrillero",
		"contactPhone": "+59899123456", "contactEmail": "ana@example.com",
	}
	actual := servertest.Decode[body](server.Visitor.Get(buildPath(createListing(owner, expected))), http.StatusOK)
	require.Subset(t, actual, expected)
}

func TestPublishNamesTheMissingField(t *testing.T) {
	_, owner := startServer(t)
	for _, field := range []string{"dealType", "kind", "price", "currency", "city", "address", "lat", "lng", "photoKeys"} {
		input := buildInput(owner, nil)
		delete(input, field)
		owner.Post("/listings", input).RequireFieldError(field, "required")
	}
}

func TestCreateRefusesInvalidValues(t *testing.T) {
	server, owner := startServer(t)
	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"price", 0, "too_small"},
		{"bedrooms", 11, "too_large"},
		{"commonExpenses", -1, "too_small"},
		{"lat", 91, "too_large"},
		{"leaseTerm", "weekly", "invalid"},
		{"status", "hidden", "invalid"},
		{"status", "rented_sold", "invalid"},
		{"contactPhone", nil, "contact_required"},
		{"contactPhone", "call me", "invalid_phone"},
		{"photoKeys", []string{server.CreateMember("Tom").UploadPhoto()}, "photo_missing"},
	} {
		owner.Post("/listings", buildInput(owner, body{testCase.field: testCase.value})).RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestRetriedCreateReturnsTheFirstListing(t *testing.T) {
	server, owner := startServer(t)
	client, input := owner.WithHeader("Idempotency-Key", "key-1"), buildInput(owner, nil)
	first := servertest.Decode[api.Listing](client.Post("/listings", input), http.StatusCreated)
	require.Equal(t, first, servertest.Decode[api.Listing](client.Post("/listings", input), http.StatusCreated))
	requireMatches(t, server.Visitor, "", first)
}

func TestDraftMayLackEveryField(t *testing.T) {
	_, owner := startServer(t)
	draft := servertest.Decode[api.Listing](owner.Post("/listings", body{"status": "draft"}), http.StatusCreated)
	require.Equal(t, api.ListingStatusDraft, getListing(owner, draft).Status)
}

func TestDraftIsInvisibleToOthers(t *testing.T) {
	server, owner := startServer(t)
	draft := createListing(owner, body{"status": "draft"})
	for _, client := range []*servertest.Client{server.Visitor, server.CreateMember("Tom"), server.CreateModerator("Martín")} {
		client.Get(buildPath(draft)).RequireStatus(http.StatusNotFound)
		client.Get("/photos/" + draft.PhotoKeys[0]).RequireStatus(http.StatusNotFound)
		requireMatches(t, client, "")
	}
}

func TestIncompleteDraftCannotBePublished(t *testing.T) {
	_, owner := startServer(t)
	draft := createListing(owner, body{"status": "draft", "price": nil})
	owner.Patch(buildPath(draft), body{"status": "active"}).RequireFieldError("price", "required")
}

func TestPublishedDraftIsTheNewestListing(t *testing.T) {
	server, owner := startServer(t)
	draft, other := createListing(owner, body{"status": "draft"}), createListing(owner, nil)
	updateListing(owner, draft, body{"status": "active"})
	require.Equal(t, collectIDs(draft, other), collectIDs(getPage(server.Visitor, "").Items...))
}

func TestEditCannotRemoveTheLastPhoto(t *testing.T) {
	_, owner := startServer(t)
	owner.Patch(buildPath(createListing(owner, nil)), body{"photoKeys": []string{}}).RequireFieldError("photoKeys", "required")
}

func TestEditKeepsTheOtherFields(t *testing.T) {
	_, owner := startServer(t)
	expected := createListing(owner, body{"price": 1200.5, "commonExpenses": 6500, "leaseTerm": "annual"})
	edited := updateListing(owner, expected, body{"description": "Sunny"})
	expected.Description, expected.UpdatedAt = new("Sunny"), edited.UpdatedAt
	require.Equal(t, expected, edited)
}

func TestUnknownCommonExpensesDifferFromZero(t *testing.T) {
	_, owner := startServer(t)
	created := createListing(owner, body{"commonExpenses": 0})
	require.Equal(t, new(0.0), created.CommonExpenses)
	require.Nil(t, updateListing(owner, created, body{"commonExpenses": nil}).CommonExpenses)
}

func TestRentIsMonthlyByDefault(t *testing.T) {
	_, owner := startServer(t)
	require.Equal(t, new(api.PricePeriodMonth), createListing(owner, nil).PricePeriod)
}

func TestSaleHasNoLeaseFields(t *testing.T) {
	_, owner := startServer(t)
	rental := createListing(owner, body{"leaseTerm": "annual", "acceptedGuarantees": []string{"deposit"}})
	sale := updateListing(owner, rental, body{"dealType": "sale"})
	require.Nil(t, sale.PricePeriod)
	require.Nil(t, sale.LeaseTerm)
	require.Empty(t, sale.AcceptedGuarantees)
}

func TestRentedListingIsExcludedFromResults(t *testing.T) {
	server, owner := startServer(t)
	updateListing(owner, createListing(owner, nil), body{"status": "rented_sold"})
	requireMatches(t, server.Visitor, "")
}

func TestRentedListingStaysReadable(t *testing.T) {
	server, owner := startServer(t)
	rented := updateListing(owner, createListing(owner, nil), body{"status": "rented_sold"})
	require.Equal(t, api.ListingStatusRentedSold, getListing(server.Visitor, rented).Status)
}

func TestRelistingRenewsPublishedAtOnlyAfterAWeek(t *testing.T) {
	server, owner := startServer(t)
	const day = 24 * time.Hour
	for age, expectedAge := range map[time.Duration]time.Duration{6 * day: 6 * day, 8 * day: 0} {
		rented := updateListing(owner, createListing(owner, nil), body{"status": "rented_sold"})
		server.Exec(`UPDATE listings SET published_at = now() - $2::interval WHERE id = $1`, rented.ID, age)
		relisted := updateListing(owner, rented, body{"status": "active"})
		require.Equal(t, expectedAge, relisted.UpdatedAt.Sub(*relisted.PublishedAt).Round(day))
	}
}

func TestOnlyAContentChangeCountsAsAnEdit(t *testing.T) {
	server, owner := startServer(t)
	for expectedIsEdited, patch := range map[bool]body{false: {"status": "rented_sold", "price": 900}, true: {"price": 800}} {
		edited := updateListing(owner, createListing(owner, nil), patch)
		require.Equal(t, expectedIsEdited, server.IsPostEdited(edited.ID), patch)
	}
}

func TestOnlyTheOwnerEditsOrDeletes(t *testing.T) {
	server, owner := startServer(t)
	path := buildPath(createListing(owner, nil))
	for _, client := range []*servertest.Client{server.CreateMember("Tom"), server.CreateModerator("Martín")} {
		client.Patch(path, body{"price": 1}).RequireStatus(http.StatusForbidden)
		client.Delete(path).RequireStatus(http.StatusForbidden)
	}
}

func TestBannedOwnerCanDelete(t *testing.T) {
	server, owner := startServer(t)
	path := buildPath(createListing(owner, nil))
	server.Exec(`UPDATE users SET banned = true`)
	owner.Delete(path).RequireStatus(http.StatusNoContent)
	owner.Get(path).RequireStatus(http.StatusNotFound)
}

func TestHiddenListingStaysHiddenAfterAnEdit(t *testing.T) {
	server, owner := startServer(t)
	created := createListing(owner, nil)
	server.CreateModerator("Martín").Moderate("hide", created.ID)
	require.Equal(t, api.ListingStatusHidden, updateListing(owner, created, body{"status": "active", "price": 800}).Status)
	server.Visitor.Get(buildPath(created)).RequireStatus(http.StatusNotFound)
	requireMatches(t, server.Visitor, "")
}

func TestRestoredListingKeepsItsStatus(t *testing.T) {
	server, owner := startServer(t)
	moderator := server.CreateModerator("Martín")
	rented := updateListing(owner, createListing(owner, nil), body{"status": "rented_sold"})
	moderator.Moderate("hide", rented.ID)
	updateListing(owner, rented, body{"price": 800})
	moderator.Moderate("restore", rented.ID)
	require.Equal(t, api.ListingStatusRentedSold, getListing(server.Visitor, rented).Status)
}

func TestSummaryOfAnEmptyDraftLoads(t *testing.T) {
	server, owner := startServer(t)
	draft := servertest.Decode[api.Listing](owner.Post("/listings", body{"status": "draft"}), http.StatusCreated)
	summaries, err := registry.LoadSummaries(t.Context(), server.Pool, auth.Viewer{ID: owner.UserID}, collectIDs(draft))
	require.NoError(t, err)
	require.Len(t, summaries, 1)
	require.Equal(t, "draft", summaries[0].Status)
}

func TestExportHoldsOnlyTheViewersListings(t *testing.T) {
	server, owner := startServer(t)
	expected := []api.Listing{createListing(owner, nil), createListing(owner, body{"status": "draft"})}
	createListing(server.CreateMember("Tom"), nil)
	exported, err := listing.ContentType{}.ExportRecords(t.Context(), server.Pool, auth.Viewer{ID: owner.UserID})
	require.NoError(t, err)
	require.Equal(t, expected, exported)
}
