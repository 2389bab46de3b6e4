package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"rambla/internal/apierror"
)

const (
	// maxPasswordBytes is bcrypt's input limit. Its comparison ignores any bytes past it.
	maxPasswordBytes = 72
	// saltAndDigestLength is the length of a bcrypt hash after its version and cost.
	saltAndDigestLength = 53
	passwordRateLimit   = "password"
)

type credentials struct {
	userID       uuid.UUID
	passwordHash string
}

func (h *Handler) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apierror.NewInvalidField(field, "password_too_long", "has %d bytes; the limit is %d", len(password), maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.PasswordHashCost)
	return string(hash), err
}

// buildDummyHash returns a well-formed hash with an all-zero digest, which matches no password.
func buildDummyHash(cost int) string {
	return fmt.Sprintf("$2a$%02d$%s", cost, strings.Repeat(".", saltAndDigestLength))
}

// verifyCredentials returns errInvalidCredentials for a wrong password, and a 429 after too many.
// An email with no password gets the same errors after the same amount of hashing.
func (h *Handler) verifyCredentials(ctx context.Context, email, password string) (credentials, error) {
	// Counting first and refunding a success keeps parallel attempts within the limit.
	if err := h.Limiter.CountRequest(ctx, passwordRateLimit, email); err != nil {
		return credentials{}, err
	}
	var stored credentials
	err := h.Pool.QueryRow(ctx, `SELECT id, password_hash FROM users WHERE email = $1 AND password_hash IS NOT NULL`,
		email).Scan(&stored.userID, &stored.passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		stored.passwordHash = buildDummyHash(h.PasswordHashCost)
	} else if err != nil {
		return credentials{}, fmt.Errorf("load credentials: %w", err)
	}
	if len(password) > maxPasswordBytes || bcrypt.CompareHashAndPassword([]byte(stored.passwordHash), []byte(password)) != nil {
		return credentials{}, errInvalidCredentials
	}
	return stored, h.Limiter.RefundRequest(ctx, passwordRateLimit, email)
}

// lockCredentials fails if the password was replaced while bcrypt verified it, and otherwise locks
// it until tx ends. Without it, a sign-in could outlive a concurrent reset.
func lockCredentials(ctx context.Context, tx pgx.Tx, verified credentials) error {
	result, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`,
		verified.userID, verified.passwordHash)
	if err != nil {
		return fmt.Errorf("lock credentials of user %s: %w", verified.userID, err)
	}
	if result.RowsAffected() == 0 {
		return errInvalidCredentials
	}
	return nil
}
