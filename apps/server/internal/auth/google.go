package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
)

var (
	// ErrInvalidGoogleToken is a GoogleVerifier's refusal.
	ErrInvalidGoogleToken  = apierror.New(http.StatusUnauthorized, "invalid_google_token", "idToken is not a valid Google ID token for GOOGLE_CLIENT_IDS")
	errGoogleNotConfigured = apierror.NewForbidden("google_not_configured", "GOOGLE_CLIENT_IDS is not set")
	errPasswordRequired    = apierror.NewConflict("password_required", "an account with this email exists and cannot be linked; sign in with its password")
)

// GoogleIdentity is the content of a verified ID token.
type GoogleIdentity struct {
	Subject string
	Email   string
	// IsEmailAuthoritative is true for a Gmail or Workspace address. Any other address may have
	// changed owner since Google verified it.
	IsEmailAuthoritative bool
}

// GoogleVerifier checks Google ID tokens.
type GoogleVerifier interface {
	VerifyToken(ctx context.Context, idToken string) (GoogleIdentity, error)
}

// SignInWithGoogle implements POST /auth/google.
func (h *Handler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	if h.GoogleVerifier == nil {
		return nil, errGoogleNotConfigured
	}
	identity, err := h.GoogleVerifier.VerifyToken(ctx, request.Body.IDToken)
	if err != nil {
		return nil, err
	}
	identity.Email = normalizeEmail(identity.Email)
	session, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Session, error) {
		userID, err := resolveGoogleAccount(ctx, tx, identity)
		if err != nil {
			return api.Session{}, fmt.Errorf("resolve Google account: %w", err)
		}
		return h.startSession(ctx, tx, userID)
	})
	return api.SignInWithGoogle200JSONResponse(session), err
}

// resolveGoogleAccount returns the account of identity.Subject, creating or linking one if needed.
func resolveGoogleAccount(ctx context.Context, tx pgx.Tx, identity GoogleIdentity) (uuid.UUID, error) {
	_, err := tx.Exec(ctx, `
		INSERT INTO users (google_subject, email, email_confirmed, language) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
		identity.Subject, identity.Email, identity.IsEmailAuthoritative, GetViewer(ctx).Language)
	if err != nil {
		return uuid.Nil, err
	}
	var userID uuid.UUID
	err = tx.QueryRow(ctx, `SELECT id FROM users WHERE google_subject = $1 FOR SHARE`, identity.Subject).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return linkGoogleAccount(ctx, tx, identity)
	}
	return userID, err
}

// linkGoogleAccount links identity to the account that has its email. Anyone could have registered
// an unconfirmed address, so such an account loses its password and its sessions.
func linkGoogleAccount(ctx context.Context, tx pgx.Tx, identity GoogleIdentity) (uuid.UUID, error) {
	var userID uuid.UUID
	var wasConfirmed, hasOtherSubject bool
	err := tx.QueryRow(ctx, `
		SELECT id, email_confirmed, coalesce(google_subject <> $2, false) FROM users WHERE email = $1 FOR UPDATE`,
		identity.Email, identity.Subject).Scan(&userID, &wasConfirmed, &hasOtherSubject)
	if err != nil {
		return uuid.Nil, err
	}
	if !identity.IsEmailAuthoritative || (wasConfirmed && hasOtherSubject) {
		return uuid.Nil, errPasswordRequired
	}
	_, err = tx.Exec(ctx, `
		UPDATE users SET google_subject = $2, email_confirmed = true,
			password_hash = CASE WHEN email_confirmed THEN password_hash END
		WHERE id = $1`, userID, identity.Subject)
	if err != nil || wasConfirmed {
		return userID, err
	}
	return userID, revokeSessions(ctx, tx, userID, uuid.Nil)
}
