package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/httpserver"
	"rambla/internal/servertest"
)

func requestReset(server *servertest.Server, email string) *servertest.Response {
	return server.Visitor.Post("/auth/password-reset", servertest.Body{"email": email})
}

func receiveResetCode(server *servertest.Server, email string) string {
	requestReset(server, email).RequireStatus(http.StatusNoContent)
	return server.Inbox.ReceiveCode(strings.ToLower(email))
}

func confirmReset(server *servertest.Server, email, code string) *servertest.Response {
	return server.Visitor.Post("/auth/password-reset/confirm", servertest.Body{"email": email, "code": code, "password": newPassword})
}

func receiveConfirmationCode(server *servertest.Server, client *servertest.Client) string {
	client.Post("/me/email-confirmation", nil).RequireStatus(http.StatusNoContent)
	return server.Inbox.ReceiveCode(client.Email)
}

func confirmEmail(client *servertest.Client, code string) *servertest.Response {
	return client.Post("/me/email-confirmation/confirm", servertest.Body{"code": code})
}

// startReset returns a server, an account of memberEmail and its mailed reset code.
func startReset(t *testing.T) (*servertest.Server, *servertest.Client, string) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	return server, member, receiveResetCode(server, memberEmail)
}

func TestResetReplacesPassword(t *testing.T) {
	server, _, code := startReset(t)
	confirmReset(server, memberEmail, code).RequireStatus(http.StatusOK)
	signIn(server, memberEmail, oldPassword).RequireStatus(http.StatusUnauthorized)
	signIn(server, memberEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestResetRevokesEveryOtherToken(t *testing.T) {
	server, member, code := startReset(t)
	createClient(server, confirmReset(server, memberEmail, code), http.StatusOK).Get("/me").RequireStatus(http.StatusOK)
	requireRevoked(member)
}

func TestResetIgnoresEmailCase(t *testing.T) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	code := receiveResetCode(server, "Member@example.com")
	require.Equal(t, member.UserID, createClient(server, confirmReset(server, "MEMBER@example.com", code), http.StatusOK).UserID)
}

func TestResetRespondsTheSameForUnknownAddress(t *testing.T) {
	server := servertest.Start(t)
	requestReset(server, memberEmail).RequireStatus(http.StatusNoContent)
	confirmReset(server, memberEmail, "12345678").RequireFieldError("code", "invalid_code")
}

func TestResetIsRefusedWithoutMail(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) { options.MailSender = nil })
	requestReset(server, memberEmail).RequireProblem(http.StatusForbidden, "mail_not_configured")
}

func TestCodeMailUsesAccountLanguage(t *testing.T) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	for language, expectedSubject := range map[string]string{
		"en": "Your Rambla code to reset your password",
		"es": "Tu código de Rambla para restablecer tu contraseña",
	} {
		member.Patch("/me", servertest.Body{"language": language}).RequireStatus(http.StatusOK)
		requestReset(server, memberEmail).RequireStatus(http.StatusNoContent)
		require.Equal(t, expectedSubject, server.Inbox.ReceiveMail(memberEmail).Subject)
	}
}

func TestCodeWorksOnce(t *testing.T) {
	server, _, code := startReset(t)
	confirmReset(server, memberEmail, code).RequireStatus(http.StatusOK)
	confirmReset(server, memberEmail, code).RequireFieldError("code", "invalid_code")
}

func TestCodeExpires(t *testing.T) {
	server, _, code := startReset(t)
	server.Exec(`UPDATE email_codes SET expires_at = expires_at - interval '30 minutes'`)
	confirmReset(server, memberEmail, code).RequireFieldError("code", "invalid_code")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := servertest.Start(t)
	createAccount(server, memberEmail)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := receiveResetCode(server, memberEmail)
		for range failureCount {
			confirmReset(server, memberEmail, "1").RequireFieldError("code", "invalid_code")
		}
		confirmReset(server, memberEmail, code).RequireStatus(expectedStatus)
	}
}

func TestCodeIsAcceptedWithSeparators(t *testing.T) {
	server, _, code := startReset(t)
	confirmReset(server, memberEmail, code[:4]+" - "+code[4:]).RequireStatus(http.StatusOK)
}

func TestNewCodeReplacesEarlierCode(t *testing.T) {
	server, _, earlierCode := startReset(t)
	receiveResetCode(server, memberEmail)
	confirmReset(server, memberEmail, earlierCode).RequireFieldError("code", "invalid_code")
}

func TestRefusedPasswordDoesNotConsumeCode(t *testing.T) {
	server, _, code := startReset(t)
	server.Visitor.Post("/auth/password-reset/confirm", servertest.Body{"email": memberEmail, "code": code, "password": strings.Repeat("ñ", 37)}).
		RequireFieldError("password", "password_too_long")
	confirmReset(server, memberEmail, code).RequireStatus(http.StatusOK)
}

func TestCodeIsBoundToItsAccount(t *testing.T) {
	server, _, code := startReset(t)
	other := createAccount(server, "other@example.com")
	requestReset(server, other.Email).RequireStatus(http.StatusNoContent)
	confirmReset(server, other.Email, code).RequireFieldError("code", "invalid_code")
}

func TestCodeIsBoundToItsPurpose(t *testing.T) {
	server := servertest.Start(t)
	code := receiveConfirmationCode(server, createAccount(server, memberEmail))
	confirmReset(server, memberEmail, code).RequireFieldError("code", "invalid_code")
}

func TestEmailIsConfirmedOnlyByMailedCode(t *testing.T) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	code := receiveConfirmationCode(server, member)
	confirmEmail(member, "1").RequireFieldError("code", "invalid_code")
	require.False(t, getUser(member).EmailConfirmed)
	confirmEmail(member, code).RequireStatus(http.StatusOK)
	require.True(t, getUser(member).EmailConfirmed)
}
