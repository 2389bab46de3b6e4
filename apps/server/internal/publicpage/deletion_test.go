package publicpage_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
)

func (f fixture) requestDeletion(email string) pageResponse {
	return f.postForm("/delete-account", url.Values{"email": {email}})
}

// buildConfirmation requests a code for f.member and returns the form that redeems it.
func (f fixture) buildConfirmation() url.Values {
	require.Equal(f.t, http.StatusOK, f.requestDeletion(f.member.Email).status)
	return url.Values{"email": {f.member.Email}, "code": {f.Inbox.ReceiveCode(f.member.Email)}}
}

// answerOtherMember returns the path of another member's question that f.member has answered.
func (f fixture) answerOtherMember() string {
	other := f
	other.member = f.CreateMember("Bruno")
	question := other.publishPost("/questions", nil)
	createAnswer(f.member, question, "Mine did, in Pocitos.")
	return question.path
}

func allowOneRequest(limitName string) func(*httpserver.Options) {
	return func(options *httpserver.Options) {
		options.RateLimits[limitName] = ratelimit.Rule{Count: 1, Window: time.Hour}
	}
}

func TestMailedCodeDeletesTheAccount(t *testing.T) {
	f := createFixture(t)
	response := f.postForm("/delete-account/confirm", f.buildConfirmation())
	require.Contains(t, response.body, "Your account was deleted")
	f.member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeletionKeepsAnswersWithoutTheirAuthor(t *testing.T) {
	f := createFixture(t)
	path := f.answerOtherMember()
	f.postForm("/delete-account/confirm", f.buildConfirmation())
	require.Regexp(t, `(?s)Former member.*Mine did`, f.getPage(path, http.StatusOK))
}

func TestDeletionErasesAnswersOnRequest(t *testing.T) {
	f := createFixture(t)
	path := f.answerOtherMember()
	form := f.buildConfirmation()
	form.Set("eraseAnswers", "on")
	require.Equal(t, http.StatusOK, f.postForm("/delete-account/confirm", form).status)
	require.NotContains(t, f.getPage(path, http.StatusOK), "Mine did")
}

func TestWrongCodeKeepsTheAccount(t *testing.T) {
	f := createFixture(t)
	form := f.buildConfirmation()
	form.Set("code", "1")
	require.Equal(t, http.StatusBadRequest, f.postForm("/delete-account/confirm", form).status)
	f.member.Get("/me").RequireStatus(http.StatusOK)
}

func TestWrongCodeKeepsTheFormsValues(t *testing.T) {
	f := createFixture(t)
	form := f.buildConfirmation()
	form.Set("code", "1")
	form.Set("eraseAnswers", "on")
	response := f.postForm("/delete-account/confirm", form)
	require.Regexp(t, `(?s)value="`+f.member.Email+`".*That code is wrong.*name="eraseAnswers" checked`, response.body)
}

func TestPasswordResetCodeDoesNotDeleteTheAccount(t *testing.T) {
	f := createFixture(t)
	f.Visitor.Post("/auth/password-reset", body{"email": f.member.Email}).RequireStatus(http.StatusNoContent)
	form := url.Values{"email": {f.member.Email}, "code": {f.Inbox.ReceiveCode(f.member.Email)}}
	require.Equal(t, http.StatusBadRequest, f.postForm("/delete-account/confirm", form).status)
}

func TestUnknownAddressGetsTheSameResponses(t *testing.T) {
	f := createFixture(t)
	const unknownEmail = "nobody@example.com"
	for _, path := range []string{"/delete-account", "/delete-account/confirm"} {
		known := f.postForm(path, url.Values{"email": {f.member.Email}, "code": {"1"}})
		unknown := f.postForm(path, url.Values{"email": {unknownEmail}, "code": {"1"}})
		require.Equal(t, known.status, unknown.status)
		require.Equal(t, strings.ReplaceAll(known.body, f.member.Email, unknownEmail), unknown.body)
	}
}

func TestAddressMayHaveCapitalsAndSurroundingSpaces(t *testing.T) {
	f := createFixture(t)
	f.requestDeletion(" " + strings.ToUpper(f.member.Email) + " ")
	require.Len(t, f.Inbox.ReceiveCode(f.member.Email), 8)
}

func TestMalformedAddressGetsAFieldError(t *testing.T) {
	f := createFixture(t)
	for _, email := range []string{"", "ana", "ana\x00@example.com", "ana\xff@example.com", strings.Repeat("a", 10_000) + "@example.com"} {
		response := f.requestDeletion(email)
		require.Equal(t, http.StatusBadRequest, response.status)
		require.Contains(t, response.body, "Enter an email like")
	}
}

func TestCodeRequestsAreLimitedPerEmailAddress(t *testing.T) {
	f := createFixture(t, allowOneRequest("code"))
	f.requestDeletion("nobody@example.com")
	response := f.requestDeletion("Nobody@example.com")
	require.Equal(t, http.StatusTooManyRequests, response.status)
	require.Contains(t, response.body, "Too many attempts")
	require.NotEmpty(t, response.header.Get("Retry-After"))
}

func TestDeletionFormsAreLimitedPerClient(t *testing.T) {
	f := createFixture(t, allowOneRequest("auth"))
	f.requestDeletion("first@example.com")
	for _, path := range []string{"/delete-account", "/delete-account/confirm"} {
		require.Equal(t, http.StatusTooManyRequests, f.postForm(path, url.Values{"email": {"second@example.com"}}).status)
	}
}

func TestDeletionPageWithoutMailPointsToTheApp(t *testing.T) {
	f := createFixture(t, func(options *httpserver.Options) { options.MailSender = nil })
	html := f.getPage("/delete-account", http.StatusOK)
	require.Contains(t, html, "We can’t email codes")
	require.NotContains(t, html, "<form")
}
