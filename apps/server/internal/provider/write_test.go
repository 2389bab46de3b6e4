package provider_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func TestSubmittedProviderIsPendingForItsSubmitterAndModerators(t *testing.T) {
	f := startFixture(t)

	provider := f.submitProvider(nil)

	require.Equal(t, api.ProviderStatusPending, reloadProvider(f.submitter, provider).Status)
	require.Equal(t, api.ProviderStatusPending, reloadProvider(f.moderator, provider).Status)
}

func TestPendingProviderIsInvisibleToOthers(t *testing.T) {
	f := startFixture(t)

	path := buildPath(f.submitProvider(nil))

	f.CreateMember("Tom").Get(path).RequireStatus(http.StatusNotFound)
	f.Visitor.Get(path + "/reviews").RequireStatus(http.StatusNotFound)
	require.Empty(t, f.listNames(""))
	require.Empty(t, f.listNames("q=ceibo"))
	require.Zero(t, getMarkers(f.Visitor, "").Total)
}

func TestApprovedProviderIsActiveButNotTrusted(t *testing.T) {
	provider := startFixture(t).createProvider("approve", nil)

	require.Equal(t, api.ProviderStatusActive, provider.Status)
	require.False(t, provider.Trusted)
}

func TestVerifiedProviderIsTrustedWithADate(t *testing.T) {
	provider := startFixture(t).createProvider("verify", nil)

	require.True(t, provider.Trusted)
	require.WithinRange(t, *provider.VerifiedAt, provider.CreatedAt, time.Now())
}

func TestSubmitterCannotSetTrusted(t *testing.T) {
	f := startFixture(t)

	f.submitter.Post("/providers", buildInput(servertest.Body{"trusted": true})).RequireStatus(http.StatusBadRequest)
}

func TestIdentityChangeRemovesTrustAndReturnsToTheQueue(t *testing.T) {
	f := startFixture(t)

	for _, patch := range []servertest.Body{
		{"name": "Estudio Ombú"}, {"phone": "099 654 321"}, {"phone": nil}, {"website": "ombu.example.com"},
		{"address": "Sarandí 300"}, {"city": "other"}, {"lat": -34.8}, {"lng": -56.1},
	} {
		updated := f.patchProvider(f.createProvider("verify", nil), patch)
		require.Equal(t, api.ProviderStatusPending, updated.Status, patch)
		require.False(t, updated.Trusted, patch)
	}
}

func TestOtherEditsKeepTrust(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("verify", nil)

	updated := f.patchProvider(provider, buildInput(servertest.Body{
		"description": "Residency cases", "languages": []string{"en"}, "phone": "+598 99 123 456",
	}))

	provider.Description, provider.Languages = "Residency cases", []api.SpokenLanguage{"en"}
	require.Equal(t, provider, updated)
}

func TestWebsiteMustBeHTTPOrHTTPS(t *testing.T) {
	f := startFixture(t)

	f.submitter.Post("/providers", buildInput(servertest.Body{"website": "javascript:alert(1)"})).RequireFieldError("website", "invalid_website")
}

func TestOnlyTheSubmitterMayEditOrDelete(t *testing.T) {
	f := startFixture(t)
	path := buildPath(f.createProvider("approve", nil))

	for _, client := range []*servertest.Client{f.CreateMember("Tom"), f.moderator} {
		client.Patch(path, servertest.Body{"name": "Mine"}).RequireProblem(http.StatusForbidden, "forbidden")
		client.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestDeletingAProviderDeletesItsReviews(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)
	review, author := f.addReview(provider, 5)

	f.submitter.Delete(buildPath(provider)).RequireStatus(http.StatusNoContent)

	author.Delete("/reviews/" + review.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestProviderIsSummarizedInMyPostsAndSaved(t *testing.T) {
	f := startFixture(t)
	active := f.createProvider("approve", nil)
	f.submitProvider(servertest.Body{"name": "Estudio Ombú"})
	f.submitter.Put("/me/saved/"+active.ID.String(), nil).RequireStatus(http.StatusNoContent)

	for path, expected := range map[string][]string{
		"/me/posts": {"Estudio Ombú: pending", "Estudio Ceibo: active"},
		"/me/saved": {"Estudio Ceibo: active"},
	} {
		var actual []string
		for _, summary := range servertest.Decode[api.PostSummaryPage](f.submitter.Get(path), http.StatusOK).Items {
			actual = append(actual, summary.Title+": "+summary.Status)
		}
		require.Equal(t, expected, actual, path)
	}
}
