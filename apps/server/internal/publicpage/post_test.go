package publicpage_test

import (
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func findOpenGraphValue(t *testing.T, html, property string) string {
	t.Helper()
	match := regexp.MustCompile(`<meta property="og:` + property + `" content="([^"]*)">`).FindStringSubmatch(html)
	require.NotNil(t, match, "og:%s is missing", property)
	return match[1]
}

func TestEachTypeOfPostHasAPageThatLinksToTheApp(t *testing.T) {
	f := createFixture(t)
	for _, sectionPath := range sectionPaths {
		path := f.publishPost(sectionPath, nil).path
		html := f.getPage(path, http.StatusOK)
		require.Contains(t, html, "Sample text.")
		require.Contains(t, html, `href="rambla:/`+path+`">Open in Rambla<`)
	}
}

func TestPagesOmitContactFieldsAndStreetAddresses(t *testing.T) {
	f := createFixture(t)
	for _, sectionPath := range sectionPaths {
		html := f.getPage(f.publishPost(sectionPath, nil).path, http.StatusOK)
		require.NotRegexp(t, `99 ?123 ?456|contact\.example|@example\.com|Brasil`, html)
	}
}

func TestContactDetailsInMemberTextAreRedacted(t *testing.T) {
	f := createFixture(t)
	question := f.publishPost("/questions", body{"title": "Is 099 123 456 a real agency?", "body": "Write to ana@contact.example"})
	createAnswer(f.moderator, question, "Call me on +598 99 123 456")
	require.NotRegexp(t, `123 456|contact\.example`, f.getPage(question.path, http.StatusOK))
}

func TestHiddenPostIsNotFound(t *testing.T) {
	f := createFixture(t)
	for _, sectionPath := range sectionPaths {
		created := f.publishPost(sectionPath, nil)
		f.moderator.Moderate("hide", created.ID)
		html := f.getPage(created.path, http.StatusNotFound)
		require.Contains(t, html, "This page isn’t here")
		require.NotContains(t, html, "Sample text.")
	}
}

func TestDraftsAndPendingProvidersAreNotFound(t *testing.T) {
	f := createFixture(t)
	f.getPage(f.createPost("/listings", body{"status": "draft"}).path, http.StatusNotFound)
	f.getPage(f.createPost("/guides", body{"status": "draft"}).path, http.StatusNotFound)
	f.getPage(f.createPost("/providers", nil).path, http.StatusNotFound)
}

func TestAuthorsTokenDoesNotRevealADraft(t *testing.T) {
	f := createFixture(t)
	draft := f.createPost("/listings", body{"status": "draft"})
	response := f.sendRequest(http.MethodGet, draft.path, http.Header{"Authorization": {"Bearer " + f.member.Token}}, nil)
	require.Equal(t, http.StatusNotFound, response.status)
}

func TestUnknownPathsGetTheNotFoundPage(t *testing.T) {
	f := createFixture(t)
	adID := f.publishPost("/classifieds", nil).ID.String()
	for _, path := range []string{"/questions/" + uuid.NewString(), "/questions/new", "/questions/%00", "/events/" + adID, "/legal/other", "/other"} {
		require.Contains(t, f.getPage(path, http.StatusNotFound), "This page isn’t here")
	}
}

func TestPreviewDescribesTheListing(t *testing.T) {
	f := createFixture(t)
	path := f.publishPost("/listings", nil).path
	html := f.getPage(path+"?utm_source=chat", http.StatusOK)
	require.Equal(t, "Apartment in Pocitos, Montevideo", findOpenGraphValue(t, html, "title"))
	require.Equal(t, "US$ 1,200 a month · 2 bedrooms · Sample text.", findOpenGraphValue(t, html, "description"))
	require.Equal(t, f.URL+path, findOpenGraphValue(t, html, "url"))
}

func TestPreviewImageIsThePostsFirstPhoto(t *testing.T) {
	f := createFixture(t)
	keys := []string{f.member.UploadPhoto(), f.member.UploadPhoto()}
	html := f.getPage(f.publishPost("/classifieds", body{"photoKeys": keys}).path, http.StatusOK)
	photoPath := "/v1/photos/" + keys[0] + "?width=640"
	require.Equal(t, f.URL+photoPath, findOpenGraphValue(t, html, "image"))
	require.Equal(t, "image/jpeg", f.sendRequest(http.MethodGet, photoPath, nil, nil).header.Get("Content-Type"))
}

func TestPreviewImageDefaultsToTheIcon(t *testing.T) {
	f := createFixture(t)
	html := f.getPage(f.publishPost("/questions", nil).path, http.StatusOK)
	require.Equal(t, f.URL+"/static/icon.png", findOpenGraphValue(t, html, "image"))
}

func TestQuestionShowsItsBestAnswers(t *testing.T) {
	f := createFixture(t)
	question := f.publishPost("/questions", nil)
	var lastID uuid.UUID
	for index := range 4 {
		lastID = createAnswer(f.moderator, question, "Answer number "+strconv.Itoa(index))
	}
	f.member.Put(question.path+"/accepted-answer", body{"answerId": lastID}).RequireStatus(http.StatusOK)

	html := f.getPage(question.path, http.StatusOK)
	require.Equal(t, []string{"Top 3 of 4 answers", "Accepted answer", "Answer number 3", "Answer number 0", "Answer number 1"},
		regexp.MustCompile(`Top \d of \d answers|Accepted answer|Answer number \d`).FindAllString(html, -1))
}

func TestQuestionOmitsAHiddenAnswer(t *testing.T) {
	f := createFixture(t)
	question := f.publishPost("/questions", nil)
	f.moderator.Moderate("hide", createAnswer(f.CreateMember("Bruno"), question, "An unkind answer"))
	require.NotContains(t, f.getPage(question.path, http.StatusOK), "unkind")
}

func TestPreviewStartsBySayingThatAPostNoLongerApplies(t *testing.T) {
	f := createFixture(t)
	for _, testCase := range []struct{ sectionPath, status, expected string }{
		{"/listings", "rented_sold", "^This home has been rented"},
		{"/classifieds", "sold", "^This item has been sold"},
		{"/events", "cancelled", "^This event was cancelled"},
	} {
		path := f.publishPost(testCase.sectionPath, nil).path
		f.member.Patch(path, body{"status": testCase.status}).RequireStatus(http.StatusOK)
		require.Regexp(t, testCase.expected, findOpenGraphValue(t, f.getPage(path, http.StatusOK), "description"))
	}
}

func TestEventShowsUruguayTime(t *testing.T) {
	f := createFixture(t)
	start := time.Date(time.Now().Year()+1, time.January, 3, 0, 30, 0, 0, time.UTC)
	path := f.publishPost("/events", body{"startAt": start, "endAt": start.Add(2 * time.Hour)}).path
	require.Contains(t, f.getPage(path, http.StatusOK), " 2 January "+start.Format("2006")+", 21:30–23:30 (Uruguay\u00a0time)")
}

func TestNewsItemUsesItsTranslation(t *testing.T) {
	f := createFixture(t)
	path := f.publishPost("/news", body{"language": "en", "translation": body{"headline": "Cambia el boleto", "body": "Desde marzo."}}).path
	require.Equal(t, "Bus fares change", findOpenGraphValue(t, f.getPage(path, http.StatusOK), "title"))
	require.Equal(t, "Cambia el boleto", findOpenGraphValue(t, f.getPage(path+"?lang=es", http.StatusOK), "title"))
}

func TestGuideUsesItsTranslation(t *testing.T) {
	f := createFixture(t)
	step := body{"title": "Book a visit", "body": "Online.", "translation": body{"title": "Pedí hora", "body": "En línea."}}
	path := f.publishPost("/guides", body{"language": "en", "translation": body{"title": "Abrí una cuenta"}, "steps": []body{step}}).path
	require.Regexp(t, `(?s)Abrí una cuenta.*1\. Pedí hora.*En línea`, f.getPage(path+"?lang=es", http.StatusOK))
}
