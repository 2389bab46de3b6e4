package publicpage_test

import (
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/database/databasetest"
	"rambla/internal/httpserver"
	"rambla/internal/servertest"
)

type body = servertest.Body

func TestMain(m *testing.M) { databasetest.Main(m) }

var sectionPaths = []string{"/questions", "/listings", "/classifieds", "/events", "/providers", "/guides", "/news"}

type fixture struct {
	*servertest.Server
	t                 *testing.T
	member, moderator *servertest.Client
}

type pageResponse struct {
	status int
	header http.Header
	body   string
}

type createdPost struct {
	ID   uuid.UUID
	path string
}

func createFixture(t *testing.T, overrides ...func(*httpserver.Options)) fixture {
	server := servertest.Start(t, overrides...)
	return fixture{Server: server, t: t, member: server.CreateMember("Ana"), moderator: server.CreateModerator("Marta")}
}

func (f fixture) sendRequest(method, path string, header http.Header, form url.Values) pageResponse {
	f.t.Helper()
	request, err := http.NewRequestWithContext(f.t.Context(), method, f.URL+path, strings.NewReader(form.Encode()))
	require.NoError(f.t, err)
	request.Close = true
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.Header.Set("Accept-Language", "en")
	maps.Copy(request.Header, header)
	response, err := http.DefaultClient.Do(request)
	require.NoError(f.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(f.t, err)
	return pageResponse{response.StatusCode, response.Header, string(content)}
}

// getPage requires expectedStatus and returns the body.
func (f fixture) getPage(path string, expectedStatus int) string {
	f.t.Helper()
	response := f.sendRequest(http.MethodGet, path, nil, nil)
	require.Equal(f.t, expectedStatus, response.status, path)
	require.NotContains(f.t, response.body, "%!", "%s has a text whose format and arguments differ", path)
	return response.body
}

func (f fixture) postForm(path string, form url.Values) pageResponse {
	f.t.Helper()
	return f.sendRequest(http.MethodPost, path, nil, form)
}

func (f fixture) buildInput(sectionPath string) body {
	switch sectionPath {
	case "/questions":
		return body{"title": "Which bank takes a passport?", "body": "Sample text.", "topic": "banks", "city": "montevideo"}
	case "/listings":
		return body{
			"dealType": "rent", "kind": "apartment", "price": 1200, "currency": "USD", "bedrooms": 2, "description": "Sample text.",
			"city": "montevideo", "neighborhood": "Pocitos", "address": "Av. Brasil 2800", "lat": -34.91, "lng": -56.152,
			"photoKeys": []string{f.member.UploadPhoto()}, "contactPhone": "099 123 456", "contactEmail": "owner@contact.example",
		}
	case "/classifieds":
		return servertest.BuildClassifiedBody(body{"description": "Sample text.", "contactEmail": "seller@contact.example"})
	case "/events":
		return body{
			"title": "Mate on the rambla", "description": "Sample text.", "venue": "Plaza Gomensoro", "city": "montevideo",
			"lat": -34.91, "lng": -56.152, "startAt": time.Now().Add(24 * time.Hour), "endAt": time.Now().Add(26 * time.Hour),
		}
	case "/providers":
		return body{
			"name": "Estudio Sur", "description": "Sample text.", "category": "lawyer", "city": "montevideo", "address": "Av. Brasil 2800",
			"lat": -34.91, "lng": -56.152, "phone": "099 123 456", "website": "https://contact.example",
		}
	case "/guides":
		return body{"topic": "banks", "title": "Open an account", "steps": []body{{"title": "Book a visit", "body": "Sample text."}}}
	default:
		return body{"headline": "Bus fares change", "body": "Sample text."}
	}
}

// createPost leaves a provider pending.
func (f fixture) createPost(sectionPath string, overrides body) createdPost {
	f.t.Helper()
	author := f.member
	if sectionPath == "/guides" || sectionPath == "/news" {
		author = f.moderator
	}
	input := f.buildInput(sectionPath)
	maps.Copy(input, overrides)
	id := author.CreateRecord(sectionPath, input)
	return createdPost{ID: id, path: sectionPath + "/" + id.String()}
}

func (f fixture) publishPost(sectionPath string, overrides body) createdPost {
	f.t.Helper()
	created := f.createPost(sectionPath, overrides)
	if sectionPath == "/providers" {
		f.moderator.Moderate("approve", created.ID)
	}
	return created
}

func createAnswer(author *servertest.Client, question createdPost, text string) uuid.UUID {
	return author.CreateRecord(question.path+"/answers", body{"body": text})
}
