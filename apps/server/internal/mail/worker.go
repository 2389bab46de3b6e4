package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/jobs"
)

const (
	pollInterval  = 500 * time.Millisecond
	maxRetryDelay = 10 * time.Minute
	// leaseDuration hides a claimed message from other workers. It outlasts the slowest attempt.
	leaseDuration = 5 * time.Minute
)

// Worker sends the queued mail. Each instance of the server runs one.
type Worker struct {
	Pool *pgxpool.Pool
	// Sender is nil when mail is off.
	Sender Sender
	Logger *slog.Logger
}

// Run sends mail as it becomes due, until ctx is cancelled.
func (w *Worker) Run(ctx context.Context) error {
	if w.Sender == nil {
		w.Logger.WarnContext(ctx, "SMTP_URL is not set, so no mail is sent and passwords cannot be reset")
		return nil
	}
	return jobs.NewPoller(w.Logger, "mail", pollInterval, w.SendDueMessages)(ctx)
}

// SendDueMessages attempts messages until none is due. The one that expires first goes first, so a
// code does not wait behind notifications.
func (w *Worker) SendDueMessages(ctx context.Context) error {
	for {
		var delivery Delivery
		var attemptCount int
		err := w.Pool.QueryRow(ctx, `
			UPDATE mail_queue SET attempt_count = attempt_count + 1, next_attempt_at = now() + $1
			WHERE id = (
				SELECT id FROM mail_queue WHERE expires_at > now() AND next_attempt_at <= now()
				ORDER BY expires_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING id, (SELECT email FROM users WHERE users.id = user_id), subject, body, unsubscribe_url, attempt_count`,
			leaseDuration,
		).Scan(&delivery.ID, &delivery.Recipient, &delivery.Subject, &delivery.Body, &delivery.UnsubscribeURL, &attemptCount)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim mail: %w", err)
		}
		if err := w.attemptDelivery(ctx, delivery, attemptCount); err != nil {
			return fmt.Errorf("record attempt %d of mail %s: %w", attemptCount, delivery.ID, err)
		}
	}
}

func (w *Worker) attemptDelivery(ctx context.Context, delivery Delivery, attemptCount int) error {
	// A shutdown lets the attempt finish, since a sent message that stays queued is sent again.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()
	if err := w.Sender.SendMail(ctx, delivery); err != nil {
		w.Logger.WarnContext(ctx, "mail not sent", "id", delivery.ID, "attempt", attemptCount, "error", err)
		if !errors.Is(err, ErrRecipientRejected) {
			retryDelay := min(time.Duration(attemptCount*attemptCount)*time.Second, maxRetryDelay)
			_, err := w.Pool.Exec(ctx, `UPDATE mail_queue SET next_attempt_at = now() + $2 WHERE id = $1`, delivery.ID, retryDelay)
			return err
		}
	}
	_, err := w.Pool.Exec(ctx, `DELETE FROM mail_queue WHERE id = $1`, delivery.ID)
	return err
}

// DeleteExpired removes the messages that could not be sent within their lifetime.
func (w *Worker) DeleteExpired(ctx context.Context) error {
	result, err := w.Pool.Exec(ctx, `DELETE FROM mail_queue WHERE expires_at <= now()`)
	if result.RowsAffected() > 0 {
		w.Logger.WarnContext(ctx, "unsent mail expired", "count", result.RowsAffected())
	}
	return err
}
