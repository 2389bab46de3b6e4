package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// RecipientFinder returns the users whom an event on postID concerns, before settings and blocks apply.
type RecipientFinder func(ctx context.Context, db database.Querier, postID *uuid.UUID) ([]uuid.UUID, error)

func newSQLFinder(sql string) RecipientFinder {
	return func(ctx context.Context, db database.Querier, postID *uuid.UUID) ([]uuid.UUID, error) {
		return database.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], sql, postID)
	}
}

func findModerators(ctx context.Context, db database.Querier, _ *uuid.UUID) ([]uuid.UUID, error) {
	return database.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `SELECT id FROM users WHERE role = 'moderator'`)
}

// BuildRecipientFinders covers every kind but listing_matched, which the alert package provides.
func BuildRecipientFinders() map[api.NotificationKind]RecipientFinder {
	findAuthor := newSQLFinder(`SELECT author_id FROM posts WHERE id = $1 AND author_id IS NOT NULL`)
	findAttendees := newSQLFinder(`SELECT user_id FROM event_attendees WHERE event_id = $1`)
	return map[api.NotificationKind]RecipientFinder{
		api.NotificationKindAnswerCreated: newSQLFinder(`
			WITH answer AS (SELECT parent_id FROM posts WHERE id = $1)
			SELECT author_id FROM posts, answer WHERE posts.id = answer.parent_id AND author_id IS NOT NULL
			UNION ALL SELECT user_id FROM saved_posts, answer WHERE post_id = answer.parent_id`),
		api.NotificationKindQuestionCreated: newSQLFinder(`
			SELECT user_id FROM questions, notification_settings JOIN users ON users.id = user_id
			WHERE questions.id = $1 AND users.is_resident AND questions.topic = ANY(help_topics)
				AND (help_cities = '{}' OR questions.city = ANY(help_cities))`),
		api.NotificationKindAnswerAccepted:   findAuthor,
		api.NotificationKindEventChanged:     findAttendees,
		api.NotificationKindEventCancelled:   findAttendees,
		api.NotificationKindPostHidden:       findAuthor,
		api.NotificationKindPostRestored:     findAuthor,
		api.NotificationKindProviderApproved: findAuthor,
		api.NotificationKindQueueItemAdded:   findModerators,
	}
}
