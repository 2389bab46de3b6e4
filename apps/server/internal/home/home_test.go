package home_test

import (
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

type location struct {
	city     api.City
	lat, lng float64
}

var (
	montevideo   = location{api.CityMontevideo, -34.91, -56.15}
	puntaDelEste = location{api.CityPuntaDelEste, -34.96, -54.94}
)

func createEvent(client *servertest.Client, text string, venue location, daysAhead int) uuid.UUID {
	startAt := time.Now().AddDate(0, 0, daysAhead)
	return client.CreateRecord("/events", servertest.Body{
		"title": text, "venue": text, "startAt": startAt, "endAt": startAt.Add(time.Hour),
		"city": venue.city, "lat": venue.lat, "lng": venue.lng,
	})
}

func createQuestion(client *servertest.Client, title string, city api.City) uuid.UUID {
	return client.CreateRecord("/questions", servertest.Body{"title": title, "topic": "banks", "city": city})
}

func getHome(client *servertest.Client, query string) api.Home {
	return servertest.Decode[api.Home](client.Get("/home?"+query), http.StatusOK)
}

func TestHomeHasFiveLatestNewsItemsAndThreeEventsAndQuestions(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	for number := 1; number <= 6; number++ {
		moderator.CreateRecord("/news", servertest.Body{"headline": fmt.Sprint("Headline ", number), "body": "Text"})
		createEvent(moderator, fmt.Sprint("Event ", number), montevideo, number)
		createQuestion(moderator, fmt.Sprint("Question ", number), api.CityMontevideo)
	}

	home := getHome(server.Visitor, "city=montevideo")

	require.Equal(t, []int{5, 3, 3}, []int{len(home.News), len(home.Events), len(home.Questions)})
	require.Equal(t, []string{"Headline 6", "Event 1", "Question 6"}, []string{home.News[0].Headline, home.Events[0].Title, home.Questions[0].Title})
}

func TestHomeOmitsOtherCities(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	emptyHome := getHome(server.Visitor, "city=montevideo")

	moderator.CreateRecord("/news", servertest.Body{"headline": "Coast", "body": "Text", "city": api.CityPuntaDelEste})
	createEvent(moderator, "Surf lesson", puntaDelEste, 1)
	createQuestion(moderator, "Is it quiet in winter?", api.CityPuntaDelEste)

	require.Equal(t, emptyHome, getHome(server.Visitor, "city=montevideo"))
}

func TestHomeOmitsHiddenPosts(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín")
	emptyHome := getHome(server.Visitor, "")

	for _, id := range []uuid.UUID{
		moderator.CreateRecord("/news", servertest.Body{"headline": "Headline", "body": "Text"}),
		createEvent(moderator, "Picnic", montevideo, 1),
		createQuestion(moderator, "Which bank is quickest?", api.CityMontevideo),
	} {
		moderator.Moderate("hide", id)
	}

	require.Equal(t, emptyHome, getHome(server.Visitor, ""))
}

func TestHomeOmitsAnsweredQuestions(t *testing.T) {
	server := servertest.Start(t)
	asker := server.CreateMember("Ana")
	path := "/questions/" + createQuestion(asker, "Which bank is quickest?", api.CityMontevideo).String()
	answerID := server.CreateMember("Lucía").CreateRecord(path+"/answers", servertest.Body{"body": "Ask at BROU."})

	asker.Put(path+"/accepted-answer", servertest.Body{"answerId": answerID})

	require.Empty(t, getHome(server.Visitor, "").Questions)
}

func TestEventsAreNearThePositionOrElseInTheCity(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	createEvent(member, "Picnic", montevideo, 1)
	createEvent(member, "Surf lesson", puntaDelEste, 2)

	for _, testCase := range []struct {
		position, expectedTitle string
		isExpectedNearby        bool
	}{
		{"lat=-34.91&lng=-54.96", "Surf lesson", true},
		{"lat=40.42&lng=-3.7", "Picnic", false},
		{"", "Picnic", false},
	} {
		home := getHome(server.Visitor, "city=montevideo&"+testCase.position)
		require.Len(t, home.Events, 1, testCase.position)
		require.Equal(t, testCase.expectedTitle, home.Events[0].Title)
		require.Equal(t, testCase.isExpectedNearby, home.AreEventsNearby, testCase.position)
	}
}

func TestHeadlineIsInTheReadersLanguageIfAvailable(t *testing.T) {
	server := servertest.Start(t)
	moderator := server.CreateModerator("Martín").WithHeader("Accept-Language", "es")
	moderator.CreateRecord("/news", servertest.Body{"headline": "Sube el boleto", "body": "Texto"})
	moderator.CreateRecord("/news", servertest.Body{
		"headline": "Abren las playas", "body": "Texto", "translation": servertest.Body{"headline": "Beaches open", "body": "Text"},
	})

	items := getHome(server.Visitor.WithHeader("Accept-Language", "en"), "").News

	require.Equal(t, []string{"Beaches open", "Sube el boleto"}, []string{items[0].Headline, items[1].Headline})
	require.Equal(t, []api.Language{"en", "es"}, []api.Language{items[0].Language, items[1].Language})
}

func TestHomeIsAtMost8KBWithTheLongestIncompressibleTexts(t *testing.T) {
	server := servertest.Start(t)
	random := rand.New(rand.NewPCG(1, 1))
	// Random CJK Extension B ideographs take four bytes each and have no repetition to compress.
	generateText := func(length int) string {
		codePoints := make([]rune, length)
		for index := range codePoints {
			codePoints[index] = 0x20000 + random.Int32N(0xA6D0)
		}
		return string(codePoints)
	}
	for range 6 {
		moderator := server.CreateModerator(generateText(40))
		moderator.CreateRecord("/news", servertest.Body{"headline": generateText(150), "body": generateText(6000), "imageKey": moderator.UploadPhoto()})
		moderator.CreateRecord("/questions", servertest.Body{"title": generateText(150), "body": generateText(3000), "topic": "banks", "city": "montevideo"})
		eventPath := "/events/" + createEvent(moderator, generateText(120), montevideo, 1).String()
		moderator.Patch(eventPath, servertest.Body{"venue": generateText(120), "description": generateText(3000)}).RequireStatus(http.StatusOK)
	}
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/v1/home?city=montevideo&lat=-34.9&lng=-56.1", nil)
	require.NoError(t, err)
	request.Header.Set("Accept-Encoding", "gzip")

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	compressedBody, err := io.ReadAll(response.Body)

	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.LessOrEqual(t, len(compressedBody), 8000)
	t.Logf("compressed size: %d bytes", len(compressedBody))
}
