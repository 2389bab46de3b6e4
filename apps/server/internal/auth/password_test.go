package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func changePassword(client *servertest.Client, currentPassword string) *servertest.Response {
	return client.Put("/me/password", servertest.Body{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestSignInIgnoresEmailCaseAndSpaces(t *testing.T) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	require.Equal(t, member.UserID, createClient(server, signIn(server, " Member@Example.com ", oldPassword), http.StatusOK).UserID)
}

func TestSignUpRefusesRegisteredEmailInAnotherCase(t *testing.T) {
	server := servertest.Start(t)
	createAccount(server, memberEmail)
	signUp(server, "MEMBER@example.com", newPassword).RequireProblem(http.StatusConflict, "email_taken")
}

func TestSignUpEnforcesPasswordLength(t *testing.T) {
	server := servertest.Start(t)
	signUp(server, memberEmail, "1234567").RequireFieldError("password", "too_short")
	signUp(server, memberEmail, strings.Repeat("ñ", 37)).RequireFieldError("password", "password_too_long")
	signUp(server, memberEmail, strings.Repeat("ñ", 36)).RequireStatus(http.StatusCreated)
}

func TestSignInRefusesSuffixAfterPasswordOf72Bytes(t *testing.T) {
	server := servertest.Start(t)
	password := strings.Repeat("a", 72)
	signUp(server, memberEmail, password).RequireStatus(http.StatusCreated)
	signIn(server, memberEmail, password+"b").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInRefusalDoesNotRevealWhetherAccountExists(t *testing.T) {
	server := servertest.Start(t)
	createAccount(server, memberEmail)
	expected := signIn(server, memberEmail, newPassword).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	for _, email := range []string{"unknown@example.com", server.CreateMember("No password").Email} {
		require.Equal(t, expected, signIn(server, email, newPassword).RequireProblem(http.StatusUnauthorized, "invalid_credentials"))
	}
}

func TestSignInFailsIfPasswordIsReplacedDuringVerification(t *testing.T) {
	server := servertest.Start(t)
	createAccount(server, memberEmail)
	reset := servertest.BeginTransaction(t, server.Pool, `UPDATE users SET password_hash = NULL`)

	responses := make(chan *servertest.Response, 1)
	go func() { responses <- signIn(server, memberEmail, oldPassword) }()
	servertest.WaitUntil(t, "the sign-in waits for the lock", func() bool { return servertest.CountLockWaiters(t, server.Pool) > 0 })
	require.NoError(t, reset.Commit(t.Context()))

	(<-responses).RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	server := servertest.Start(t)
	changePassword(createAccount(server, memberEmail), oldPassword).RequireStatus(http.StatusNoContent)
	signIn(server, memberEmail, oldPassword).RequireStatus(http.StatusUnauthorized)
	signIn(server, memberEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordRevokesEveryOtherToken(t *testing.T) {
	server := servertest.Start(t)
	phone := createAccount(server, memberEmail)
	tablet := createClient(server, signIn(server, memberEmail, oldPassword), http.StatusOK)
	changePassword(phone, oldPassword).RequireStatus(http.StatusNoContent)
	requireRevoked(tablet)
	phone.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangePasswordRequiresCurrentPassword(t *testing.T) {
	server := servertest.Start(t)
	changePassword(createAccount(server, memberEmail), "a-guess").RequireFieldError("currentPassword", "incorrect_password")
}
