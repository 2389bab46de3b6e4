// Package notification implements the inbox, its settings and its mail digest.
package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// Event is something that members may have to be told about.
type Event struct {
	Kind api.NotificationKind
	// PostID is nil only for a report on a member.
	PostID *uuid.UUID
	// ActorID caused the event. Neither the actor nor anyone who blocked them is notified.
	ActorID *uuid.UUID
}

// Enqueue records events if tx commits. Its cost does not depend on the number of recipients.
func Enqueue(ctx context.Context, tx pgx.Tx, events ...Event) error {
	var kinds []api.NotificationKind
	for _, event := range events {
		kinds = append(kinds, event.Kind)
	}
	postIDs, actorIDs := listEventIDs(events)
	var batch pgx.Batch
	batch.Queue(`INSERT INTO notification_events (kind, post_id, actor_id) SELECT * FROM unnest($1::text[], $2::uuid[], $3::uuid[])`, kinds, postIDs, actorIDs)
	if err := database.SendBeforeCommit(ctx, tx, &batch); err != nil {
		return fmt.Errorf("enqueue %d events: %w", len(events), err)
	}
	return nil
}

func listEventIDs(events []Event) (postIDs, actorIDs []*uuid.UUID) {
	for _, event := range events {
		postIDs, actorIDs = append(postIDs, event.PostID), append(actorIDs, event.ActorID)
	}
	return postIDs, actorIDs
}
