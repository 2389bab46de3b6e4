package auth_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/auth"
	"rambla/internal/httpserver"
	"rambla/internal/servertest"
)

const gmailAddress = "rambla.test@gmail.com"

// fakeVerifier accepts the token "SUBJECT EMAIL". Package google tests the real verifier.
type fakeVerifier struct{}

func (fakeVerifier) VerifyToken(_ context.Context, idToken string) (auth.GoogleIdentity, error) {
	subject, email, ok := strings.Cut(idToken, " ")
	if !ok {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	return auth.GoogleIdentity{Subject: subject, Email: email, IsEmailAuthoritative: strings.HasSuffix(email, "@gmail.com")}, nil
}

func startServerWithGoogle(t *testing.T) *servertest.Server {
	return servertest.Start(t, func(options *httpserver.Options) { options.GoogleVerifier = fakeVerifier{} })
}

func sendGoogleToken(server *servertest.Server, idToken string) *servertest.Response {
	return server.Visitor.Post("/auth/google", servertest.Body{"idToken": idToken})
}

func signInWithGoogle(server *servertest.Server, subject, email string) *servertest.Client {
	return createClient(server, sendGoogleToken(server, subject+" "+email), http.StatusOK)
}

func TestGoogleSignInIsOffWithoutVerifier(t *testing.T) {
	sendGoogleToken(servertest.Start(t), "1 "+gmailAddress).RequireProblem(http.StatusForbidden, "google_not_configured")
}

func TestGoogleSignInRefusesInvalidToken(t *testing.T) {
	sendGoogleToken(startServerWithGoogle(t), "invalid").RequireProblem(http.StatusUnauthorized, "invalid_google_token")
}

func TestFirstGoogleSignInCreatesAccountThatNeedsProfileSetup(t *testing.T) {
	user := getUser(signInWithGoogle(startServerWithGoogle(t), "1", "Rambla.Test@gmail.com"))
	require.Equal(t, gmailAddress, user.Email)
	require.True(t, user.EmailConfirmed)
	require.False(t, user.HasPassword)
	require.False(t, user.IsProfileComplete)
}

func TestGoogleAccountIsKeyedOnSubject(t *testing.T) {
	server := startServerWithGoogle(t)
	require.Equal(t, signInWithGoogle(server, "1", memberEmail).UserID, signInWithGoogle(server, "1", gmailAddress).UserID)
}

func TestConcurrentFirstGoogleSignInsAllSucceed(t *testing.T) {
	server := startServerWithGoogle(t)
	responses := make([]*servertest.Response, 4)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = sendGoogleToken(server, "1 "+gmailAddress) })
	}
	group.Wait()
	for _, response := range responses {
		response.RequireStatus(http.StatusOK)
	}
}

func TestLinkingUnconfirmedAccountRevokesItsPasswordAndTokens(t *testing.T) {
	server := startServerWithGoogle(t)
	attacker := createAccount(server, gmailAddress)
	require.Equal(t, attacker.UserID, getUser(signInWithGoogle(server, "1", gmailAddress)).ID)
	requireRevoked(attacker)
	signIn(server, gmailAddress, oldPassword).RequireStatus(http.StatusUnauthorized)
}

func TestLinkingConfirmedAccountKeepsItsPasswordAndTokens(t *testing.T) {
	server := startServerWithGoogle(t)
	member := createAccount(server, gmailAddress)
	confirmEmail(member, receiveConfirmationCode(server, member)).RequireStatus(http.StatusOK)
	require.Equal(t, signInWithGoogle(server, "1", gmailAddress).UserID, getUser(member).ID)
	signIn(server, gmailAddress, oldPassword).RequireStatus(http.StatusOK)
}

func TestAddressThatGoogleDoesNotHostIsNotLinked(t *testing.T) {
	server := startServerWithGoogle(t)
	member := createAccount(server, memberEmail)
	sendGoogleToken(server, "1 "+memberEmail).RequireProblem(http.StatusConflict, "password_required")
	require.True(t, getUser(member).HasPassword)
}

func TestReassignedAddressDoesNotTakeOverLinkedAccount(t *testing.T) {
	server := startServerWithGoogle(t)
	signInWithGoogle(server, "1", gmailAddress)
	sendGoogleToken(server, "2 "+gmailAddress).RequireProblem(http.StatusConflict, "password_required")
}

func TestResetUnlinksGoogleAccountThatNeverProvedTheAddress(t *testing.T) {
	server := startServerWithGoogle(t)
	signInWithGoogle(server, "1", memberEmail)
	confirmReset(server, memberEmail, receiveResetCode(server, memberEmail)).RequireStatus(http.StatusOK)
	sendGoogleToken(server, "1 "+memberEmail).RequireProblem(http.StatusConflict, "password_required")
}
