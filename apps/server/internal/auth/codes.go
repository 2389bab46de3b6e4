package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
	"rambla/internal/mail"
	"rambla/internal/ratelimit"
)

// CodePurpose is the one action that a mailed code authorizes.
type CodePurpose string

// Each purpose has its wording in codeTexts.
const (
	PurposePasswordReset     CodePurpose = "password_reset"
	PurposeEmailConfirmation CodePurpose = "email_confirmation"
	PurposeAccountDeletion   CodePurpose = "account_deletion"
)

const (
	codeLifetime    = 30 * time.Minute
	maxCodeAttempts = 5
)

var (
	// ErrInvalidCode is the refusal of a wrong, used or expired code.
	ErrInvalidCode       = apierror.NewInvalidField("code", "invalid_code", "is incorrect, used or expired")
	errMailNotConfigured = apierror.NewForbidden("mail_not_configured", "SMTP_URL is not set")

	nonDigitPattern = regexp.MustCompile(`\D`)
)

// Codes proves control of an account's email address with a mailed, single-use code.
type Codes struct {
	Pool    *pgxpool.Pool
	Limiter *ratelimit.Limiter
	// Secret keys the stored hashes, since an unkeyed hash of eight digits is easily reversed.
	Secret           []byte
	IsMailConfigured bool
}

// SendCode mails a code in the account's language, replacing its last code for purpose.
// The result is the same whether or not email has an account.
func (c *Codes) SendCode(ctx context.Context, purpose CodePurpose, email string) error {
	if !c.IsMailConfigured {
		return errMailNotConfigured
	}
	email = normalizeEmail(email)
	if err := c.Limiter.CountRequest(ctx, "code", string(purpose)+" "+email); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return fmt.Errorf("generate %s code: %w", purpose, err)
	}
	return database.RunTransaction(ctx, c.Pool, func(tx pgx.Tx) error {
		var userID uuid.UUID
		var language api.Language
		err := tx.QueryRow(ctx, `SELECT id, language FROM users WHERE email = $1 FOR KEY SHARE`, email).Scan(&userID, &language)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("load recipient of %s code: %w", purpose, err)
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO email_codes (user_id, purpose, code_hash, remaining_attempts, expires_at)
			VALUES ($1, $2, $3, $4, now() + $5)
			ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, remaining_attempts = $4, expires_at = now() + $5`,
			userID, purpose, c.hashCode(code), maxCodeAttempts, codeLifetime)
		if err != nil {
			return fmt.Errorf("store %s code of user %s: %w", purpose, userID, err)
		}
		return mail.Enqueue(ctx, tx, userID, buildCodeMessage(purpose, language, code), codeLifetime)
	})
}

// RedeemCode consumes a correct code and returns its account's ID. Otherwise it counts an attempt
// and returns ErrInvalidCode. It takes no transaction, since a rollback must not undo the count.
func (c *Codes) RedeemCode(ctx context.Context, purpose CodePurpose, email, code string) (uuid.UUID, error) {
	var userID uuid.UUID
	var isCorrect bool
	err := c.Pool.QueryRow(ctx, `
		UPDATE email_codes SET remaining_attempts = CASE WHEN code_hash = $3 THEN 0 ELSE remaining_attempts - 1 END
		WHERE user_id = (SELECT id FROM users WHERE email = $1) AND purpose = $2
			AND remaining_attempts > 0 AND expires_at > now()
		RETURNING user_id, code_hash = $3`,
		normalizeEmail(email), purpose, c.hashCode(nonDigitPattern.ReplaceAllString(code, "")),
	).Scan(&userID, &isCorrect)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, fmt.Errorf("redeem %s code: %w", purpose, err)
	}
	if !isCorrect {
		return uuid.Nil, ErrInvalidCode
	}
	return userID, nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	return fmt.Sprintf("%08d", number), err
}

func (c *Codes) hashCode(code string) []byte {
	mac := hmac.New(sha256.New, c.Secret)
	mac.Write([]byte("email code " + code))
	return mac.Sum(nil)
}
