package notification

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
)

// singleKinds notify a user once per post. Any other kind makes the earlier notification unread again.
var singleKinds = []api.NotificationKind{api.NotificationKindAnswerAccepted, api.NotificationKindListingMatched}

// Dispatcher turns the events of the kinds in Finders into notifications. It removes an event in
// the transaction that delivers it, so a crash neither loses nor repeats one.
type Dispatcher struct {
	Pool    *pgxpool.Pool
	Finders map[api.NotificationKind]RecipientFinder
	// BatchSize is the number of events in one transaction.
	BatchSize int
}

// DispatchEvents delivers events until none is left.
func (d *Dispatcher) DispatchEvents(ctx context.Context) error {
	for {
		eventCount, err := database.QueryTransaction(ctx, d.Pool, func(tx pgx.Tx) (int, error) { return d.dispatchBatch(ctx, tx) })
		if err != nil || eventCount < d.BatchSize {
			return err
		}
	}
}

func (d *Dispatcher) dispatchBatch(ctx context.Context, tx pgx.Tx) (int, error) {
	events, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[Event], `
		WITH claimed AS (
			DELETE FROM notification_events WHERE id = ANY(ARRAY(
				SELECT id FROM notification_events WHERE kind = ANY($1) ORDER BY id LIMIT $2 FOR UPDATE SKIP LOCKED))
			RETURNING *)
		SELECT kind, post_id, actor_id FROM claimed ORDER BY id`, slices.Collect(maps.Keys(d.Finders)), d.BatchSize)
	if err != nil {
		return 0, fmt.Errorf("claim notification events: %w", err)
	}
	var batch pgx.Batch
	for _, event := range events {
		recipientIDs, err := d.Finders[event.Kind](ctx, tx, event.PostID)
		if err != nil {
			return 0, fmt.Errorf("find recipients of %s event: %w", event.Kind, err)
		}
		queueDelivery(&batch, event, recipientIDs)
	}
	var changedUserIDs []uuid.UUID
	for _, query := range batch.QueuedQueries {
		query.Query(func(rows pgx.Rows) (err error) {
			changedUserIDs, err = pgx.AppendRows(changedUserIDs, rows, pgx.RowTo[uuid.UUID])
			return err
		})
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return 0, fmt.Errorf("deliver %d events: %w", len(events), err)
	}
	return len(events), publishCounts(ctx, tx, changedUserIDs...)
}

// queueDelivery adds the statements for event. Each returns the users whose unread count may have changed.
func queueDelivery(batch *pgx.Batch, event Event, recipientIDs []uuid.UUID) {
	// The subquery hides the length of $1 from the planner, which then reuses one plan.
	batch.Queue(`
		INSERT INTO notifications (user_id, kind, post_id, actor_id)
		SELECT id, $2, $3, $4 FROM users
		WHERE id = ANY((SELECT $1::uuid[])::uuid[]) AND id IS DISTINCT FROM $4
			AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $4)
			AND NOT EXISTS (SELECT FROM notification_settings WHERE user_id = users.id AND $2 = ANY(disabled_kinds))
		ON CONFLICT (post_id, user_id, kind) DO UPDATE
			SET actor_id = $4, is_read = false, is_mailed = false, created_at = excluded.created_at WHERE NOT $5
		RETURNING user_id`, recipientIDs, event.Kind, event.PostID, event.ActorID, slices.Contains(singleKinds, event.Kind))
	if event.Kind == api.NotificationKindPostHidden || event.Kind == api.NotificationKindPostRestored {
		// Other members' notifications about the post have just disappeared or come back.
		batch.Queue(`
			SELECT DISTINCT user_id FROM notifications JOIN posts ON posts.id = post_id
			WHERE (posts.id = $1 OR posts.parent_id = $1) AND NOT is_read`, event.PostID)
	}
}
