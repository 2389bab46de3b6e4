package search_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

const bankTitle = "Cuenta en el BROU"

// runForEachType publishes text as each type in turn. assertIDs checks /search and the type's list.
func runForEachType(t *testing.T, text string, body func(f fixture, id uuid.UUID, assertIDs func(query string, expected ...uuid.UUID))) {
	for searchType, listPath := range pathsByType {
		t.Run(string(searchType), func(t *testing.T) {
			f := newFixture(t)
			body(f, f.publishPost(searchType, text), func(query string, expected ...uuid.UUID) {
				for _, path := range []string{"/search", listPath} {
					assert.Equal(t, expected, searchIDs(f.Visitor, path, query), "%s?q=%s", path, query)
				}
			})
		})
	}
}

func TestCaseAndAccentsAreIgnored(t *testing.T) {
	runForEachType(t, "Todo sobre la cédula", func(_ fixture, id uuid.UUID, assertIDs func(string, ...uuid.UUID)) {
		assertIDs("CEDULA", id)
	})
}

func TestPunctuationNeitherFailsNorMatches(t *testing.T) {
	runForEachType(t, "Cédula (100% gratis)", func(_ fixture, _ uuid.UUID, assertIDs func(string, ...uuid.UUID)) {
		assertIDs("%")
		assertIDs("(")
	})
}

func TestHiddenPostIsNotFoundUntilItIsRestored(t *testing.T) {
	runForEachType(t, bankTitle, func(f fixture, id uuid.UUID, assertIDs func(string, ...uuid.UUID)) {
		f.moderator.Moderate("hide", id)
		assertIDs("BROU")

		f.moderator.Moderate("restore", id)
		assertIDs("BROU", id)
	})
}

func TestPostWithAnUnlistedStatusIsNotFoundEvenByItsAuthor(t *testing.T) {
	for _, testCase := range []struct {
		searchType api.SearchType
		status     string
	}{
		{api.SearchTypeClassified, "sold"},
		{api.SearchTypeListing, "rented_sold"},
		{api.SearchTypeEvent, "cancelled"},
		{api.SearchTypeGuide, "draft"},
	} {
		t.Run(testCase.status, func(t *testing.T) {
			f := newFixture(t)
			id := f.publishPost(testCase.searchType, bankTitle)

			f.moderator.Patch(pathsByType[testCase.searchType]+"/"+id.String(), servertest.Body{"status": testCase.status}).RequireStatus(http.StatusOK)

			assert.Empty(t, searchIDs(f.moderator, "/search", "BROU"))
		})
	}
}

func TestEndedEventIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.publishPost(api.SearchTypeEvent, bankTitle)

	f.Exec(`UPDATE events SET start_at = now() - interval '2 hours', end_at = now() - interval '1 minute'`)

	assert.Empty(t, searchIDs(f.Visitor, "/search", "BROU"))
}

func TestPendingProviderIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.submitPost(api.SearchTypeProvider, bankTitle)

	assert.Empty(t, searchIDs(f.moderator, "/search", "BROU"))
}

func TestHiddenAnswerDoesNotMakeItsQuestionMatch(t *testing.T) {
	f := newFixture(t)
	answerID := postAnswer(f.CreateMember("Ana"), f.publishPost(api.SearchTypeQuestion, bankTitle), "Probá con Prex")

	f.moderator.Moderate("hide", answerID)

	assert.Empty(t, searchIDs(f.Visitor, "/search", "prex"))
}

func TestBlockedMembersAnswerMatchesOnlyForOthers(t *testing.T) {
	f := newFixture(t)
	author, viewer := f.CreateMember("Ana"), f.CreateMember("Tom")
	questionID := f.publishPost(api.SearchTypeQuestion, bankTitle)
	postAnswer(author, questionID, "Probá con Prex")

	viewer.Put("/me/blocks/"+author.UserID.String(), nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, searchIDs(viewer, "/search", "prex"))
	assert.Equal(t, []uuid.UUID{questionID}, searchIDs(f.Visitor, "/search", "prex"))
}
