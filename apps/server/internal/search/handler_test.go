package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

func TestSectionWithTheBestMatchComesFirst(t *testing.T) {
	f := newFixture(t)
	postAnswer(f.moderator, f.publishPost(api.SearchTypeQuestion, bankTitle), "Vendí la heladera")
	f.publishPost(api.SearchTypeClassified, "Heladera con freezer")

	page := searchPage(f.Visitor, "heladera", "")

	assert.Equal(t, []api.SearchType{api.SearchTypeClassified, api.SearchTypeQuestion}, listTypes(page))
}

func TestSectionWithOnlyHalfOfTheQueryIsOmitted(t *testing.T) {
	f := newFixture(t)
	f.publishPost(api.SearchTypeQuestion, "Garantía de alquiler")
	f.publishPost(api.SearchTypeClassified, "Heladera con garantía")

	assert.Equal(t, []api.SearchType{api.SearchTypeQuestion}, listTypes(searchPage(f.Visitor, "garantia alquiler", "")))
}

func TestHitShowsTheMatchingAnswer(t *testing.T) {
	f := newFixture(t)
	postAnswer(f.moderator, f.publishPost(api.SearchTypeQuestion, bankTitle), "Llevá la Cédula.")

	page := searchPage(f.Visitor, "brou id card", "")

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Llevá la Cédula.", page.Items[0].Excerpt)
	assert.True(t, page.Items[0].IsAnswerExcerpt)
	assert.Equal(t, []string{"BROU", "Cédula"}, page.Items[0].Highlights)
}

func TestTypeSelectsSections(t *testing.T) {
	f := newFixture(t)
	f.publishInEverySection(bankTitle)

	page := searchPage(f.Visitor, "BROU", "&type=question&type=guide")

	assert.Equal(t, []api.SearchType{api.SearchTypeGuide, api.SearchTypeQuestion}, listTypes(page))
}

func TestCityKeepsGuidesAndNationalNews(t *testing.T) {
	f := newFixture(t)
	f.publishInEverySection(bankTitle)

	page := searchPage(f.Visitor, "BROU", "&city=punta_del_este")

	assert.Equal(t, []api.SearchType{api.SearchTypeGuide, api.SearchTypeNews}, listTypes(page))
}

func TestLimitAppliesToEachSection(t *testing.T) {
	f := newFixture(t)
	f.publishPost(api.SearchTypeQuestion, bankTitle)
	f.publishPost(api.SearchTypeQuestion, bankTitle)
	f.publishPost(api.SearchTypeNews, bankTitle)

	page := searchPage(f.Visitor, "BROU", "&limit=1")

	assert.Equal(t, []api.SearchType{api.SearchTypeQuestion, api.SearchTypeNews}, listTypes(page))
	assert.Equal(t, []api.SearchType{api.SearchTypeQuestion}, page.TruncatedTypes)
}

func TestOneSectionIsPagedByCursor(t *testing.T) {
	f := newFixture(t)
	olderID := f.publishPost(api.SearchTypeQuestion, bankTitle)
	f.publishPost(api.SearchTypeQuestion, bankTitle)
	cursor := *searchPage(f.Visitor, "BROU", "&type=question&limit=1").NextCursor

	page := searchPage(f.Visitor, "BROU", "&type=question&limit=1&cursor="+cursor)

	require.Len(t, page.Items, 1)
	assert.Equal(t, olderID, page.Items[0].ID)
	assert.Nil(t, page.NextCursor)
}

func TestCursorWithoutATypeIsRefused(t *testing.T) {
	newFixture(t).Visitor.Get("/search?q=BROU&cursor=e30").RequireFieldError("cursor", "invalid")
}

func TestBlankQueryFindsNothing(t *testing.T) {
	f := newFixture(t)
	f.publishPost(api.SearchTypeQuestion, bankTitle)

	assert.Empty(t, searchPage(f.Visitor, " ", "").Items)
}
