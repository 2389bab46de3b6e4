package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
	"rambla/internal/servertest"
)

func requireRateLimited(t *testing.T, response *servertest.Response) {
	t.Helper()
	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}

func exhaustPasswordAttempts(server *servertest.Server, email string) {
	for range 10 {
		signIn(server, email, "a-guess").RequireStatus(http.StatusUnauthorized)
	}
}

func TestWrongPasswordsAreLimitedPerEmail(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	createAccount(server, memberEmail)
	other := createAccount(server, "other@example.com")
	exhaustPasswordAttempts(server, "Member@example.com")
	requireRateLimited(t, signIn(server, memberEmail, oldPassword))
	signIn(server, other.Email, oldPassword).RequireStatus(http.StatusOK)
}

func TestPasswordLimitAppliesToUnknownEmail(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	exhaustPasswordAttempts(server, memberEmail)
	requireRateLimited(t, signIn(server, memberEmail, oldPassword))
}

func TestPasswordLimitAppliesToPasswordChange(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	member := createAccount(server, memberEmail)
	for range 10 {
		changePassword(member, "a-guess").RequireStatus(http.StatusBadRequest)
	}
	requireRateLimited(t, changePassword(member, oldPassword))
}

func TestPasswordLimitIgnoresSuccessfulSignIns(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	createAccount(server, memberEmail)
	for range 12 {
		signIn(server, memberEmail, oldPassword).RequireStatus(http.StatusOK)
	}
}

func TestResetSignsInDespitePasswordLimit(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	createAccount(server, memberEmail)
	exhaustPasswordAttempts(server, memberEmail)
	confirmReset(server, memberEmail, receiveResetCode(server, memberEmail)).RequireStatus(http.StatusOK)
}

func TestCodesAreLimitedPerEmailWhetherOrNotItHasAnAccount(t *testing.T) {
	server := servertest.Start(t, useProductionLimits)
	createAccount(server, memberEmail)
	for _, email := range []string{memberEmail, "unknown@example.com"} {
		for range 5 {
			requestReset(server, email).RequireStatus(http.StatusNoContent)
		}
		requireRateLimited(t, requestReset(server, email))
	}
}

func TestPublicAuthRoutesShareALimitPerClientAddress(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) {
		options.RateLimits["auth"] = ratelimit.Rule{Count: 1, Window: time.Hour}
	})
	createAccount(server, memberEmail)
	for _, path := range []string{"sign-up", "sign-in", "google", "password-reset", "password-reset/confirm"} {
		requireRateLimited(t, server.Visitor.Post("/auth/"+path, servertest.Body{}))
	}
}
