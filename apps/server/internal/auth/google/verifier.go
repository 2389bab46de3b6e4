// Package google verifies Google ID tokens against Google's published keys.
package google

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"

	"rambla/internal/auth"
)

var issuers = []string{"accounts.google.com", "https://accounts.google.com"}

// Verifier implements auth.GoogleVerifier.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewVerifier accepts the tokens issued to any of clientIDs. httpClient fetches Google's keys.
func NewVerifier(ctx context.Context, clientIDs []string, httpClient *http.Client) (*Verifier, error) {
	validator, err := idtoken.NewValidator(ctx, idtoken.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Google token validator: %w", err)
	}
	return &Verifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyToken implements auth.GoogleVerifier. idtoken checks the signature and the expiry, and
// leaves the algorithm, the issuer, a list of audiences and email_verified to its caller.
func (v *Verifier) VerifyToken(ctx context.Context, idToken string) (auth.GoogleIdentity, error) {
	if !isSignedWithRS256(idToken) {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, ok := errors.AsType[*url.Error](err); ok {
		return auth.GoogleIdentity{}, fmt.Errorf("fetch Google's signing keys: %w", err)
	}
	if err != nil || !slices.Contains(issuers, payload.Issuer) || !v.isKnownClient(payload.Audience) {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	email, _ := payload.Claims["email"].(string)
	isEmailVerified, _ := payload.Claims["email_verified"].(bool)
	hostedDomain, _ := payload.Claims["hd"].(string)
	if payload.Subject == "" || email == "" || !isEmailVerified {
		return auth.GoogleIdentity{}, auth.ErrInvalidGoogleToken
	}
	return auth.GoogleIdentity{
		Subject:              payload.Subject,
		Email:                email,
		IsEmailAuthoritative: hostedDomain != "" || strings.HasSuffix(strings.ToLower(email), "@gmail.com"),
	}, nil
}

// isKnownClient tolerates spaces and a trailing comma in GOOGLE_CLIENT_IDS.
func (v *Verifier) isKnownClient(audience string) bool {
	return audience != "" && slices.ContainsFunc(v.clientIDs, func(clientID string) bool { return strings.TrimSpace(clientID) == audience })
}

func isSignedWithRS256(idToken string) bool {
	token, _, err := jwt.NewParser().ParseUnverified(idToken, jwt.MapClaims{})
	return err == nil && token.Method == jwt.SigningMethodRS256
}
