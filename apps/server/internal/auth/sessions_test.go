package auth_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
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

func TestTokenThatWasAcceptedIsRefusedOnceItExpires(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(member.Token, &claims)
	require.NoError(t, err)
	servertest.WaitUntil(t, "a short-lived token is accepted", func() bool {
		claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(2 * time.Second))
		member.Token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(servertest.JWTSecret))
		require.NoError(t, err)
		return member.Get("/me").Status == http.StatusOK
	})

	time.Sleep(time.Until(claims.ExpiresAt.Time))

	member.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSimultaneousRequestsEachGetTheirOwnViewer(t *testing.T) {
	server := servertest.Start(t)
	members, responses := make([]*servertest.Client, 30), make([]*servertest.Response, 30)
	for index := range members {
		if members[index] = server.CreateMember("Ana"); index%3 == 0 {
			server.Exec(`DELETE FROM sessions WHERE user_id = $1`, members[index].UserID)
		}
	}

	var group sync.WaitGroup
	for index, member := range members {
		group.Go(func() { responses[index] = member.Get("/me") })
	}
	group.Wait()

	for index, response := range responses {
		if index%3 == 0 {
			response.RequireStatus(http.StatusUnauthorized)
		} else {
			require.Equal(t, members[index].UserID, servertest.Decode[api.User](response, http.StatusOK).ID)
		}
	}
}

func TestDeleteExpiredKeepsCurrentSessions(t *testing.T) {
	server := servertest.Start(t)
	expired, current := server.CreateMember("Ana"), server.CreateMember("Tom")
	server.Exec(`UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1`, expired.UserID)
	require.NoError(t, auth.NewSessions(server.Pool, servertest.JWTSecret).DeleteExpired(t.Context()))
	requireRevoked(expired)
	current.Get("/me").RequireStatus(http.StatusOK)
}
