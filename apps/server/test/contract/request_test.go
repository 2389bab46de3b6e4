package contract_test

import (
	"bytes"
	"crypto/rand"
	"maps"
	"net/url"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"rambla/internal/servertest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type request struct {
	operation     operation
	pathParameter string
	query         url.Values
	body          any
}

// staticBodies holds the valid bodies that need no setup, by operationId.
var staticBodies = map[string]servertest.Body{
	"updateMe":                   {"homeCity": "other"},
	"createAlert":                {"filters": servertest.Body{"currency": "USD"}},
	"updateNotificationSettings": {"disabledKinds": []string{"event_changed"}},
	"updateChecklistProgress":    {"completedStepIds": []uuid.UUID{uuid.Max}},
	"createQuestion":             servertest.BuildQuestionBody(),
	"updateQuestion":             {"body": "Edited."},
	"createAnswer":               servertest.BuildAnswerBody(),
	"updateAnswer":               {"body": "Edited."},
	"createProvider":             servertest.BuildProviderBody(),
	"updateProvider":             {"description": "Edited."},
	"createReview":               {"stars": 5},
	"updateReview":               {"stars": 3},
	"updateListing":              {"price": 950},
	"createClassified":           servertest.BuildClassifiedBody(nil),
	"updateClassified":           {"status": "sold"},
	"createEvent":                servertest.BuildEventBody(),
	"updateEvent":                {"description": "Edited."},
	"createNewsItem":             servertest.BuildNewsBody(),
	"updateNewsItem":             {"body": "Edited."},
	"createGuide":                servertest.BuildGuideBody(),
	"updateGuide":                servertest.BuildGuideBody(),
}

// prepareRequest creates the records that an operation needs, and returns a request that only
// the caller's role can make fail.
func (s *scenario) prepareRequest(operation operation) request {
	prepared := request{operation: operation, query: url.Values{}}
	if pathPrefix, _, hasParameter := strings.Cut(operation.path, "/{"); hasParameter {
		prepared.pathParameter = s.createTarget(pathPrefix)
	}
	// Other parameters are refused or ignored without these.
	for name, value := range map[string]string{"lat": "-34.9", "lng": "-56.16", "currency": "USD"} {
		if operation.findQueryParameter(name) != nil {
			prepared.query.Set(name, value)
		}
	}
	if body := s.buildBody(prepared); body != nil {
		prepared.body = body
	}
	switch operation.id {
	case "geocodeAddress":
		prepared.query.Set("q", "Pocitos")
	case "searchPosts":
		prepared.query = url.Values{"q": {"Pocitos"}, "type": {"question"}}
	case "listAnswers":
		createAnswer(s.author, uuid.MustParse(prepared.pathParameter))
		createAnswer(s.author, uuid.MustParse(prepared.pathParameter))
	case "listReviews":
		createReview(s.createAccount(), uuid.MustParse(prepared.pathParameter))
		createReview(s.createAccount(), uuid.MustParse(prepared.pathParameter))
	}
	s.applyBan()
	return prepared
}

func (s *scenario) buildBody(prepared request) servertest.Body {
	account := s.getOwnAccount()
	switch prepared.operation.id {
	case "signUp":
		return servertest.Body{"email": rand.Text() + accountEmailDomain, "password": accountPassword}
	case "signIn":
		return servertest.Body{"email": account.Email, "password": s.setPassword()}
	case "signInWithGoogle":
		return servertest.Body{"idToken": account.Email}
	case "requestPasswordReset":
		return servertest.Body{"email": account.Email}
	case "confirmPasswordReset":
		code := s.requestCode("/auth/password-reset", servertest.Body{"email": account.Email})
		return servertest.Body{"email": account.Email, "code": code, "password": accountPassword}
	case "changePassword":
		return servertest.Body{"currentPassword": s.setPassword(), "newPassword": accountPassword}
	case "confirmEmail":
		return servertest.Body{"code": s.requestCode("/me/email-confirmation", nil)}
	case "acceptAnswer":
		return servertest.Body{"answerId": createAnswer(s.createAccount(), uuid.MustParse(prepared.pathParameter))}
	case "createListing":
		return servertest.BuildListingBody(account.UploadPhoto())
	case "createReport":
		return servertest.Body{"targetType": "question", "targetId": s.createQuestion(), "reason": "spam"}
	case "applyModerationAction":
		return servertest.Body{"action": "hide", "targetId": s.createQuestion()}
	}
	return staticBodies[prepared.operation.id]
}

func (s *scenario) sendRequest(client *servertest.Client, r request) *servertest.Response {
	path := pathParameterPattern.ReplaceAllLiteralString(r.operation.path, url.PathEscape(r.pathParameter)) + "?" + r.query.Encode()
	if rawBody, isRaw := r.body.([]byte); isRaw {
		return client.Send(r.operation.method, path, "application/json", bytes.NewReader(rawBody))
	}
	if r.operation.id == "uploadPhoto" {
		return client.UploadFile(servertest.EncodeJPEG(s.t, 32, 24))
	}
	return client.SendJSON(r.operation.method, path, r.body)
}

func (r request) withQueryParameter(name, value string) request {
	r.query = maps.Clone(r.query)
	r.query.Set(name, value)
	return r
}
