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

// Enqueue records event if tx commits. Its cost does not depend on the number of recipients.
func Enqueue(ctx context.Context, tx pgx.Tx, event Event) error {
	var batch pgx.Batch
	batch.Queue(`INSERT INTO notification_events (kind, post_id, actor_id) VALUES ($1, $2, $3)`, event.Kind, event.PostID, event.ActorID)
	if err := database.SendBeforeCommit(ctx, tx, &batch); err != nil {
		return fmt.Errorf("enqueue %s event: %w", event.Kind, err)
	}
	return nil
}
