package notification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/mail"
	"rambla/internal/post"
)

const isDigestDueSQL = `mail_enabled AND email_confirmed AND last_mailed_at <= now() - interval '1 hour'`

// DigestSender mails members their unread notifications, at most once an hour.
type DigestSender struct {
	Pool      *pgxpool.Pool
	Posts     post.Registry
	PublicURL string
}

// EnqueueDigests queues one mail for each member who is due one.
func (s *DigestSender) EnqueueDigests(ctx context.Context) error {
	userIDs, err := database.QueryRows(ctx, s.Pool, pgx.RowTo[uuid.UUID], `
		SELECT users.id FROM notification_settings JOIN users ON users.id = user_id
		WHERE `+isDigestDueSQL+` AND EXISTS (SELECT FROM notifications WHERE user_id = users.id AND NOT is_read AND NOT is_mailed)`)
	if err != nil {
		return fmt.Errorf("list digest recipients: %w", err)
	}
	for _, userID := range userIDs {
		if err := database.RunTransaction(ctx, s.Pool, func(tx pgx.Tx) error { return s.enqueueDigest(ctx, tx, userID) }); err != nil {
			return fmt.Errorf("enqueue digest of user %s: %w", userID, err)
		}
	}
	return nil
}

func (s *DigestSender) enqueueDigest(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	viewer := auth.Viewer{ID: userID}
	var unsubscribeToken uuid.UUID
	// Skipping a member who has queued mail keeps digests from accumulating during an SMTP outage.
	err := tx.QueryRow(ctx, `
		SELECT language, role = 'moderator' AND NOT banned, unsubscribe_token FROM notification_settings JOIN users ON users.id = user_id
		WHERE user_id = $1 AND `+isDigestDueSQL+` AND NOT EXISTS (SELECT FROM mail_queue WHERE user_id = $1)
		FOR UPDATE OF notification_settings`, userID).Scan(&viewer.Language, &viewer.IsModerator, &unsubscribeToken)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	filter := buildVisibleFilter(userID)
	filter.Add("NOT is_read AND NOT is_mailed")
	records, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[record], `
		WITH mailed AS (
			UPDATE notifications SET is_mailed = true
			WHERE id IN (SELECT notifications.id`+inboxTables+filter.BuildWhere()+`)
			RETURNING `+recordColumns+`)
		SELECT * FROM mailed ORDER BY created_at DESC`, filter.Arguments...)
	if err != nil {
		return err
	}
	items, err := attachSummaries(ctx, tx, s.Posts, viewer, records)
	if err != nil || len(items) == 0 {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE notification_settings SET last_mailed_at = now() WHERE user_id = $1`, userID); err != nil {
		return err
	}
	return mail.Enqueue(ctx, tx, userID, composeDigest(viewer.Language, items, s.PublicURL, unsubscribeToken), mail.DefaultLifetime)
}
