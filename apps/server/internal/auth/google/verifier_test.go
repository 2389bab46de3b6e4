package google_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/auth"
	"rambla/internal/auth/google"
)

var (
	generatePublishedKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
	errNetwork           = errors.New("network is unreachable")
)

// keyTransport answers every request with a key set that holds the published key. It opens no connection.
type keyTransport struct{}

func (keyTransport) RoundTrip(*http.Request) (*http.Response, error) {
	key, err := generatePublishedKey()
	if err != nil {
		return nil, err
	}
	recorder := httptest.NewRecorder()
	fmt.Fprintf(recorder, `{"keys": [{"kid": "test", "e": "AQAB", "n": %q}]}`, base64.RawURLEncoding.EncodeToString(key.N.Bytes()))
	return recorder.Result(), nil
}

type failingTransport struct{}

func (failingTransport) RoundTrip(*http.Request) (*http.Response, error) { return nil, errNetwork }

func signToken(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "web-client", "sub": "1001", "exp": time.Now().Add(time.Hour).Unix(),
		"email": "rambla.test@gmail.com", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = "test"
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func issueToken(t *testing.T, overrides jwt.MapClaims) string {
	key, err := generatePublishedKey()
	require.NoError(t, err)
	return signToken(t, jwt.SigningMethodRS256, key, overrides)
}

func verifyToken(t *testing.T, transport http.RoundTripper, idToken string) (auth.GoogleIdentity, error) {
	verifier, err := google.NewVerifier(t.Context(), []string{"web-client", " ios-client", ""}, &http.Client{Transport: transport})
	require.NoError(t, err)
	return verifier.VerifyToken(t.Context(), idToken)
}

func TestVerifierAcceptsValidToken(t *testing.T) {
	for name, overrides := range map[string]jwt.MapClaims{
		"first client":          nil,
		"second client":         {"aud": "ios-client"},
		"issuer without scheme": {"iss": "accounts.google.com"},
	} {
		identity, err := verifyToken(t, keyTransport{}, issueToken(t, overrides))
		require.NoError(t, err, name)
		require.Equal(t, auth.GoogleIdentity{Subject: "1001", Email: "rambla.test@gmail.com", IsEmailAuthoritative: true}, identity, name)
	}
}

func TestAddressOutsideGmailIsAuthoritativeOnlyInWorkspace(t *testing.T) {
	for hostedDomain, expected := range map[string]bool{"example.com": true, "": false} {
		identity, err := verifyToken(t, keyTransport{}, issueToken(t, jwt.MapClaims{"email": "ana@example.com", "hd": hostedDomain}))
		require.NoError(t, err)
		require.Equal(t, expected, identity.IsEmailAuthoritative)
	}
}

func TestVerifierRefusesInvalidToken(t *testing.T) {
	otherKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	for name, idToken := range map[string]string{
		"other audience":   issueToken(t, jwt.MapClaims{"aud": "another-app"}),
		"no audience":      issueToken(t, jwt.MapClaims{"aud": ""}),
		"other issuer":     issueToken(t, jwt.MapClaims{"iss": "https://example.com"}),
		"expired":          issueToken(t, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"unverified email": issueToken(t, jwt.MapClaims{"email_verified": false}),
		"no email":         issueToken(t, jwt.MapClaims{"email": nil}),
		"no subject":       issueToken(t, jwt.MapClaims{"sub": ""}),
		"other key":        signToken(t, jwt.SigningMethodRS256, otherKey, nil),
		"unsigned":         signToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"malformed":        "a.b.c",
	} {
		_, err := verifyToken(t, keyTransport{}, idToken)
		require.ErrorIs(t, err, auth.ErrInvalidGoogleToken, name)
	}
}

func TestVerifierRefusesES256BeforeFetchingKeys(t *testing.T) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	_, err = verifyToken(t, failingTransport{}, signToken(t, jwt.SigningMethodES256, key, nil))
	require.ErrorIs(t, err, auth.ErrInvalidGoogleToken)
}

func TestVerifierReportsFailedKeyFetch(t *testing.T) {
	_, err := verifyToken(t, failingTransport{}, issueToken(t, nil))
	require.ErrorIs(t, err, errNetwork)
}
