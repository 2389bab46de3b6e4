package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// Recipient is a user whom an event concerns, before settings and blocks apply.
type Recipient struct {
	// EventIndex is an index into a RecipientFinder's postIDs.
	EventIndex int
	UserID     uuid.UUID
}

// RecipientFinder returns the recipients of events of one kind, given each event's post.
type RecipientFinder func(ctx context.Context, db database.Querier, postIDs []*uuid.UUID) ([]Recipient, error)

// newSQLFinder takes a query for the user IDs that concern event.post_id.
func newSQLFinder(sql string) RecipientFinder {
	return func(ctx context.Context, db database.Querier, postIDs []*uuid.UUID) ([]Recipient, error) {
		return database.QueryRows(ctx, db, pgx.RowToStructByPos[Recipient], `
			SELECT event.ordinal - 1, recipient.id
			FROM unnest($1::uuid[]) WITH ORDINALITY AS event (post_id, ordinal), LATERAL (`+sql+`) AS recipient (id)
			WHERE recipient.id IS NOT NULL`, postIDs)
	}
}

// BuildRecipientFinders covers every kind but listing_matched, which the alert package provides.
func BuildRecipientFinders() map[api.NotificationKind]RecipientFinder {
	findAuthor := newSQLFinder(`SELECT author_id FROM posts WHERE id = event.post_id`)
	findAttendees := newSQLFinder(`SELECT user_id FROM event_attendees WHERE event_id = event.post_id`)
	return map[api.NotificationKind]RecipientFinder{
		api.NotificationKindAnswerCreated: newSQLFinder(`
			SELECT unnest(question.author_id || ARRAY(SELECT user_id FROM saved_posts WHERE saved_posts.post_id = question.id))
			FROM posts AS question WHERE question.id = (SELECT parent_id FROM posts WHERE id = event.post_id)`),
		api.NotificationKindQuestionCreated: newSQLFinder(`
			SELECT user_id FROM questions, notification_settings JOIN users ON users.id = user_id
			WHERE questions.id = event.post_id AND users.is_resident AND questions.topic = ANY(help_topics)
				AND (help_cities = '{}' OR questions.city = ANY(help_cities))`),
		api.NotificationKindAnswerAccepted:   findAuthor,
		api.NotificationKindEventChanged:     findAttendees,
		api.NotificationKindEventCancelled:   findAttendees,
		api.NotificationKindPostHidden:       findAuthor,
		api.NotificationKindPostRestored:     findAuthor,
		api.NotificationKindProviderApproved: findAuthor,
		api.NotificationKindQueueItemAdded:   newSQLFinder(`SELECT id FROM users WHERE role = 'moderator'`),
	}
}
