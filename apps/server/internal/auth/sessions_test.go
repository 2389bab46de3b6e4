package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/auth"
	"rambla/internal/servertest"
)

func TestSignOutRevokesOnlyItsToken(t *testing.T) {
	server := servertest.Start(t)
	phone := createAccount(server, memberEmail)
	tablet := createClient(server, signIn(server, memberEmail, oldPassword), http.StatusOK)
	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	requireRevoked(phone)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenNeedsTheServersSignatureAndAFutureExpiry(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(member.Token, &claims)
	require.NoError(t, err)
	secret := []byte(server.Options.Config.JWTSecret)

	for name, testCase := range map[string]struct {
		method         jwt.SigningMethod
		key            any
		expiresAt      *jwt.NumericDate
		expectedStatus int
	}{
		"valid":           {jwt.SigningMethodHS256, secret, claims.ExpiresAt, http.StatusOK},
		"other secret":    {jwt.SigningMethodHS256, []byte("another-secret-0123456789-abcdefghij"), claims.ExpiresAt, http.StatusUnauthorized},
		"other algorithm": {jwt.SigningMethodHS512, secret, claims.ExpiresAt, http.StatusUnauthorized},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, claims.ExpiresAt, http.StatusUnauthorized},
		"expired":         {jwt.SigningMethodHS256, secret, jwt.NewNumericDate(time.Now().Add(-time.Minute)), http.StatusUnauthorized},
		"no expiry":       {jwt.SigningMethodHS256, secret, nil, http.StatusUnauthorized},
	} {
		token, err := jwt.NewWithClaims(testCase.method, jwt.RegisteredClaims{ID: claims.ID, ExpiresAt: testCase.expiresAt}).SignedString(testCase.key)
		require.NoError(t, err)
		require.Equal(t, testCase.expectedStatus, member.WithToken(token).Get("/me").Status, name)
	}
}

func TestDeleteExpiredKeepsCurrentSessions(t *testing.T) {
	server := servertest.Start(t)
	expired, current := server.CreateMember("Ana"), server.CreateMember("Tom")
	server.Exec(`UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1`, expired.UserID)
	require.NoError(t, (&auth.Sessions{Pool: server.Pool}).DeleteExpired(t.Context()))
	requireRevoked(expired)
	current.Get("/me").RequireStatus(http.StatusOK)
}
