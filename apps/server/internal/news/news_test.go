package news_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/news"
	"rambla/internal/servertest"
)

var bilingualInput = servertest.Body{
	"headline": "Beaches open", "body": "Lifeguards are back.", "language": "en", "city": "montevideo",
	"translation": servertest.Body{"headline": "Abren las playas", "body": "Vuelven los guardavidas."},
}

func publishItem(moderator *servertest.Client, input servertest.Body) (item api.NewsItem, path string) {
	item = servertest.Decode[api.NewsItem](moderator.Post("/news", input), http.StatusCreated)
	return item, "/news/" + item.ID.String()
}

func listHeadlines(client *servertest.Client, query string) []string {
	var headlines []string
	for _, item := range servertest.Decode[api.NewsPage](client.Get("/news?"+query), http.StatusOK).Items {
		headlines = append(headlines, item.Headline)
	}
	return headlines
}

func TestVisitorReadsPublishedItem(t *testing.T) {
	server := servertest.Start(t)
	_, path := publishItem(server.CreateModerator("Martín"), bilingualInput)

	item := servertest.Decode[api.NewsItem](server.Visitor.Get(path), http.StatusOK)

	require.Equal(t, "Beaches open", item.Headline)
	require.Equal(t, "Abren las playas", item.Translation.Headline)
}

func TestCityFilterIncludesItemsWithNoCity(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	publishItem(moderator, servertest.Body{"headline": "National", "body": "Text"})
	publishItem(moderator, servertest.Body{"headline": "Capital", "body": "Text", "city": "montevideo"})
	publishItem(moderator, servertest.Body{"headline": "Coast", "body": "Text", "city": "punta_del_este"})

	require.Equal(t, []string{"Coast", "National"}, listHeadlines(server.Visitor, "city=punta_del_este"))
}

func TestCursorContinuesAcrossEqualDates(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	for _, headline := range []string{"First", "Second", "Third"} {
		publishItem(moderator, servertest.Body{"headline": headline, "body": "Text"})
	}
	server.Exec(`UPDATE news SET created_at = now()`)

	page := servertest.Decode[api.NewsPage](server.Visitor.Get("/news?limit=2"), http.StatusOK)

	require.Equal(t, []string{"First"}, listHeadlines(server.Visitor, "cursor="+*page.NextCursor))
}

func TestMemberCannotWriteNews(t *testing.T) {
	server := servertest.Start(t)
	_, path := publishItem(server.CreateModerator("Martín"), bilingualInput)
	member := server.CreateMember("Ana")

	member.Post("/news", bilingualInput).RequireProblem(http.StatusForbidden, "forbidden")
	member.Patch(path, servertest.Body{"headline": "Changed"}).RequireProblem(http.StatusForbidden, "forbidden")
	member.Delete(path).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnotherModeratorsPatchChangesOnlyItsFields(t *testing.T) {
	server := servertest.Start(t)
	author := server.CreateModerator("Martín")
	_, path := publishItem(author, bilingualInput)
	expected := servertest.Decode[api.NewsItem](author.Patch(path, servertest.Body{"imageKey": author.UploadPhoto()}), http.StatusOK)
	expected.Headline = "Beaches close"

	response := server.CreateModerator("Sofía").Patch(path, servertest.Body{"headline": "Beaches close"})

	require.Equal(t, expected, servertest.Decode[api.NewsItem](response, http.StatusOK))
}

func TestNullClearsOptionalFields(t *testing.T) {
	moderator := servertest.Start(t).CreateModerator("Martín")
	_, path := publishItem(moderator, bilingualInput)

	item := servertest.Decode[api.NewsItem](moderator.Patch(path, servertest.Body{"translation": nil, "city": nil}), http.StatusOK)

	require.Nil(t, item.Translation)
	require.Nil(t, item.City)
}

func TestImageIsPublicUntilItsItemIsDeleted(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	key := moderator.UploadPhoto()
	_, path := publishItem(moderator, servertest.Body{"headline": "Beaches open", "body": "Text", "imageKey": key})
	server.Visitor.Get("/photos/" + key).RequireStatus(http.StatusOK)

	moderator.Delete(path).RequireStatus(http.StatusNoContent)

	server.Visitor.Get("/photos/" + key).RequireStatus(http.StatusNotFound)
}

func TestHiddenItemIsInvisibleToVisitors(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	item, path := publishItem(moderator, bilingualInput)

	moderator.Moderate("hide", item.ID)

	server.Visitor.Get(path).RequireStatus(http.StatusNotFound)
	require.Empty(t, listHeadlines(server.Visitor, ""))
}

func TestSearchCoversTheTranslation(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	publishItem(moderator, bilingualInput)
	publishItem(moderator, servertest.Body{"headline": "Bus fares", "body": "Text"})

	require.Equal(t, []string{"Beaches open"}, listHeadlines(server.Visitor, "q=guardavidas"))
}

func TestSummaryIsInTheReadersLanguage(t *testing.T) {
	server := servertest.Start(t)
	item, _ := publishItem(server.CreateModerator("Martín"), bilingualInput)

	for language, expectedTitle := range map[api.Language]string{"en": "Beaches open", "es": "Abren las playas"} {
		summaries, err := news.ContentType{}.LoadSummaries(t.Context(), server.Pool, language, []uuid.UUID{item.ID})
		require.NoError(t, err)
		require.Equal(t, expectedTitle, summaries[0].Title)
	}
}
