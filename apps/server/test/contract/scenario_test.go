package contract_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rambla/internal/auth"
	"rambla/internal/httpserver"
	"rambla/internal/servertest"
)

// role is the caller's relation to the record that a request names.
type role int

const (
	visitor role = iota
	// author of a news item or a guide has since lost the moderator role.
	author
	otherMember
	// bannedAuthor owns the record, so that a refusal can only come from the ban.
	bannedAuthor
	moderator
	roleCount
)

func (r role) String() string {
	return [roleCount]string{"visitor", "author", "otherMember", "bannedAuthor", "moderator"}[r]
}

const (
	accountEmailDomain = "@example.com"
	accountPhone       = "+59898765432"
	accountPassword    = "correct horse battery"
)

// emailVerifier accepts an email address as a Google ID token.
type emailVerifier struct{}

func (emailVerifier) VerifyToken(_ context.Context, idToken string) (auth.GoogleIdentity, error) {
	if !strings.HasSuffix(idToken, accountEmailDomain) {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	return auth.GoogleIdentity{Subject: idToken, Email: idToken, IsEmailAuthoritative: true}, nil
}

func startServer(t *testing.T) *servertest.Server {
	return servertest.Start(t, func(options *httpserver.Options) { options.GoogleVerifier = emailVerifier{} })
}

// scenario has new accounts on a shared server, so that one request cannot affect the next.
type scenario struct {
	*servertest.Server
	t              *testing.T
	role           role
	author, caller *servertest.Client
}

func newScenario(t *testing.T, server *servertest.Server, callerRole role) *scenario {
	s := &scenario{Server: server.ForSubtest(t), t: t, role: callerRole}
	s.author = s.createAccount()
	switch callerRole {
	case visitor:
		s.caller = s.Visitor
	case author, bannedAuthor:
		s.caller = s.author
	default:
		s.caller = s.createAccount()
	}
	if callerRole == moderator {
		s.setRole(s.caller, "moderator")
	}
	return s
}

func (s *scenario) createAccount() *servertest.Client {
	client := s.CreateMember("Ana")
	s.Exec(`UPDATE users SET phone = $2 WHERE id = $1`, client.UserID, accountPhone)
	return client
}

func (s *scenario) setRole(client *servertest.Client, accountRole string) {
	s.Exec(`UPDATE users SET role = $2 WHERE id = $1`, client.UserID, accountRole)
}

func (s *scenario) applyAction(action string, targetID uuid.UUID) {
	s.CreateModerator("Martín").Moderate(action, targetID)
}

// applyBan ends the setup of a bannedAuthor scenario.
func (s *scenario) applyBan() {
	if s.role == bannedAuthor {
		s.applyAction("ban", s.author.UserID)
	}
}

// getOwnAccount returns the account whose credentials the caller knows.
func (s *scenario) getOwnAccount() *servertest.Client {
	if s.role == visitor {
		return s.author
	}
	return s.caller
}

func (s *scenario) setPassword() string {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(accountPassword), bcrypt.MinCost)
	require.NoError(s.t, err)
	s.Exec(`UPDATE users SET password_hash = $2 WHERE id = $1`, s.getOwnAccount().UserID, string(passwordHash))
	return accountPassword
}

func (s *scenario) requestCode(path string, body any) string {
	s.getOwnAccount().Post(path, body).RequireStatus(http.StatusNoContent)
	return s.Inbox.ReceiveCode(s.getOwnAccount().Email)
}

func (s *scenario) createQuestion() uuid.UUID {
	return s.author.CreateRecord("/questions", servertest.BuildQuestionBody())
}

func createAnswer(client *servertest.Client, questionID uuid.UUID) uuid.UUID {
	return client.CreateRecord("/questions/"+questionID.String()+"/answers", servertest.BuildAnswerBody())
}

func (s *scenario) createProvider(submitter *servertest.Client) uuid.UUID {
	providerID := submitter.CreateRecord("/providers", servertest.BuildProviderBody())
	s.applyAction("approve", providerID)
	return providerID
}

func createReview(client *servertest.Client, providerID uuid.UUID) uuid.UUID {
	return client.CreateRecord("/providers/"+providerID.String()+"/reviews", servertest.Body{"stars": 4})
}

func (s *scenario) createEditorial(path string, body servertest.Body) uuid.UUID {
	s.setRole(s.author, "moderator")
	defer s.setRole(s.author, "member")
	return s.author.CreateRecord(path, body)
}

// createTarget returns the path parameter for a new record of the author's under pathPrefix.
func (s *scenario) createTarget(pathPrefix string) string {
	switch pathPrefix {
	case "/questions", "/me/saved":
		return s.createQuestion().String()
	case "/answers":
		return createAnswer(s.author, s.createQuestion()).String()
	case "/providers":
		return s.createProvider(s.author).String()
	case "/reviews":
		return createReview(s.author, s.createProvider(s.createAccount())).String()
	case "/listings":
		return s.author.CreateRecord(pathPrefix, servertest.BuildListingBody(s.author.UploadPhoto())).String()
	case "/classifieds":
		return s.author.CreateClassified(servertest.Body{"title": "Sofa in Pocitos", "currency": "USD"}).ID.String()
	case "/events":
		return s.author.CreateRecord(pathPrefix, servertest.BuildEventBody()).String()
	case "/news":
		return s.createEditorial(pathPrefix, servertest.BuildNewsBody()).String()
	case "/guides":
		return s.createEditorial(pathPrefix, servertest.BuildGuideBody()).String()
	case "/photos":
		return s.author.UploadPhoto()
	case "/me/alerts":
		return s.author.CreateRecord(pathPrefix, staticBodies["createAlert"]).String()
	case "/me/blocks":
		return s.author.UserID.String()
	case "/me/notifications":
		createAnswer(s.createAccount(), s.createQuestion())
		return s.author.ListNotifications()[0].ID.String()
	}
	require.FailNow(s.t, "createTarget has no case for "+pathPrefix)
	return ""
}

// fillLists gives every list a second page at a limit of 1. The caller must be a moderator.
func (s *scenario) fillLists() {
	for range 2 {
		for _, pathPrefix := range []string{"/providers", "/listings", "/classifieds", "/events", "/news", "/guides"} {
			s.createTarget(pathPrefix)
		}
		questionID, bannedID := s.createQuestion(), s.createAccount().UserID
		s.createAccount().CreateRecord("/reports", servertest.Body{"targetType": "question", "targetId": questionID, "reason": "spam"})
		createAnswer(s.author, s.caller.CreateRecord("/questions", servertest.BuildQuestionBody()))
		s.caller.Put("/me/saved/"+questionID.String(), nil).RequireStatus(http.StatusNoContent)
		s.caller.Put("/me/blocks/"+bannedID.String(), nil).RequireStatus(http.StatusNoContent)
		s.caller.Moderate("ban", bannedID)
		s.caller.Moderate("hide", s.createQuestion())
	}
	s.WaitForDispatch()
}
