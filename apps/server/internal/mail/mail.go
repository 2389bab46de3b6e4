// Package mail delivers mail through a queue in PostgreSQL, so that an SMTP outage fails no request.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// DefaultLifetime suits a message whose content does not expire.
const DefaultLifetime = 7 * 24 * time.Hour

// ErrRecipientRejected is returned by a Sender when a retry cannot succeed.
var ErrRecipientRejected = errors.New("recipient address was rejected")

// Message is a plain-text mail.
type Message struct {
	Subject string
	Body    string
	// UnsubscribeURL, if set, is sent as List-Unsubscribe and must accept a one-click POST (RFC 8058).
	UnsubscribeURL string
}

// Delivery is a queued Message with its recipient's address.
type Delivery struct {
	// ID is the same in every attempt.
	ID        uuid.UUID
	Recipient string
	Message
}

// Sender makes one delivery attempt. Its errors are logged, so they must not quote the recipient.
type Sender interface {
	SendMail(ctx context.Context, delivery Delivery) error
}

// Enqueue sends message to the address of userID if tx commits. Delivery is retried for lifetime.
// Deleting the account discards its queued mail.
func Enqueue(ctx context.Context, tx pgx.Tx, userID uuid.UUID, message Message, lifetime time.Duration) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO mail_queue (user_id, subject, body, unsubscribe_url, expires_at) VALUES ($1, $2, $3, $4, now() + $5)`,
		userID, message.Subject, message.Body, message.UnsubscribeURL, lifetime)
	if err != nil {
		return fmt.Errorf("enqueue mail to user %s: %w", userID, err)
	}
	return nil
}
