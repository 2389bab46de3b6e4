package classified_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

type body = servertest.Body

func buildPath(ad api.Classified) string { return "/classifieds/" + ad.ID.String() }

func patchAd(client *servertest.Client, ad api.Classified, patch body) api.Classified {
	return servertest.Decode[api.Classified](client.Patch(buildPath(ad), patch), http.StatusOK)
}

func TestVisitorReadsAnAd(t *testing.T) {
	server := servertest.Start(t)
	created := server.CreateMember("Ana").CreateClassified(nil)

	require.Equal(t, created, servertest.Decode[api.Classified](server.Visitor.Get(buildPath(created)), http.StatusOK))
}

func TestContactPhoneIsNormalized(t *testing.T) {
	ad := servertest.Start(t).CreateMember("Ana").CreateClassified(body{"contactPhone": "099 123 456"})

	require.Equal(t, "+59899123456", *ad.ContactPhone)
}

func TestPriceKeepsItsCents(t *testing.T) {
	ad := servertest.Start(t).CreateMember("Ana").CreateClassified(body{"price": 1200.5})

	require.Equal(t, 1200.5, *ad.Price)
}

func TestFreeAdHasANullPrice(t *testing.T) {
	ad := servertest.Start(t).CreateMember("Ana").CreateClassified(body{"price": nil})

	require.Nil(t, ad.Price)
}

func TestInvalidFieldIsNamed(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"price", 0, "too_small"},
		{"title", "   ", "too_short"},
		{"contactPhone", nil, "contact_required"},
		{"contactPhone", "099 12", "invalid_phone"},
		{"contactEmail", "ana", "invalid"},
		{"photoKeys", []string{"1", "2", "3", "4", "5", "6", "7", "8", "9"}, "too_many"},
	} {
		response := member.Post("/classifieds", servertest.BuildClassifiedBody(body{testCase.field: testCase.value}))
		response.RequireFieldError(testCase.field, testCase.expectedCode)
	}
}

func TestFirstPriceNeedsACurrency(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	ad := member.CreateClassified(body{"price": nil})

	member.Patch(buildPath(ad), body{"price": 100}).RequireFieldError("currency", "required")
}

func TestRetryWithPhotosReturnsTheSameAd(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana").WithHeader("Idempotency-Key", "first")
	fields := body{"photoKeys": []string{member.UploadPhoto()}}

	first, second := member.CreateClassified(fields), member.CreateClassified(fields)

	require.Equal(t, first.ID, second.ID)
}

func TestEditKeepsTheFieldsThatItOmits(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	expected := member.CreateClassified(body{"price": 1200.5, "photoKeys": []string{member.UploadPhoto()}})
	expected.Title = "Green sofa"

	edited := patchAd(member, expected, body{"title": "Green sofa"})

	require.Equal(t, expected, edited)
}

func TestEditReordersPhotos(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	first, second := member.UploadPhoto(), member.UploadPhoto()
	ad := member.CreateClassified(body{"photoKeys": []string{first, second}})

	require.Equal(t, []string{second, first}, patchAd(member, ad, body{"photoKeys": []string{second, first}}).PhotoKeys)
}

func TestEditCannotRemoveTheLastContact(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")

	member.Patch(buildPath(member.CreateClassified(nil)), body{"contactPhone": ""}).RequireFieldError("contactPhone", "contact_required")
}

func TestOnlyAContentChangeCountsAsAnEdit(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	ad := member.CreateClassified(nil)

	patchAd(member, ad, body{"status": "sold", "title": ad.Title, "photoKeys": []string{}})
	require.False(t, server.IsPostEdited(ad.ID))

	patchAd(member, ad, body{"price": 9000})
	require.True(t, server.IsPostEdited(ad.ID))
}

func TestOnlyTheOwnerEditsOrDeletes(t *testing.T) {
	server := servertest.Start(t)
	path := buildPath(server.CreateMember("Ana").CreateClassified(nil))

	for _, other := range []*servertest.Client{server.CreateMember("Tom"), server.CreateModerator("Martín")} {
		other.Patch(path, body{"status": "sold"}).RequireProblem(http.StatusForbidden, "forbidden")
		other.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestDeletedAdIsNotFound(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	path := buildPath(member.CreateClassified(nil))

	member.Delete(path).RequireStatus(http.StatusNoContent)

	member.Get(path).RequireStatus(http.StatusNotFound)
}

func TestEditDoesNotUnhide(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	ad := member.CreateClassified(nil)
	server.CreateModerator("Martín").Moderate("hide", ad.ID)

	edited := patchAd(member, ad, body{"title": "Green sofa", "status": "active"})

	require.Equal(t, api.ClassifiedStatusHidden, edited.Status)
	server.Visitor.Get(buildPath(ad)).RequireStatus(http.StatusNotFound)
}

func TestSummaryHasTheCoverAndThePrice(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	ad := member.CreateClassified(body{"price": 140, "currency": "USD", "photoKeys": []string{member.UploadPhoto(), member.UploadPhoto()}})

	summary := servertest.Decode[api.PostSummaryPage](member.Get("/me/posts"), http.StatusOK).Items[0]

	require.Equal(t, ad.PhotoKeys[0], *summary.PhotoKey)
	require.Equal(t, 140.0, *summary.Price)
	require.Equal(t, api.CurrencyUSD, *summary.Currency)
}
