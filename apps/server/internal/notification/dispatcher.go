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
	var changedUserIDs []uuid.UUID
	// Each run of events of one kind is delivered together, which keeps the inbox in the events' order.
	for remaining := events; len(remaining) > 0; {
		kind := remaining[0].Kind
		runLength := slices.IndexFunc(remaining, func(event Event) bool { return event.Kind != kind })
		if runLength < 0 {
			runLength = len(remaining)
		}
		userIDs, err := d.deliverEvents(ctx, tx, kind, remaining[:runLength])
		if err != nil {
			return 0, fmt.Errorf("deliver %s events: %w", kind, err)
		}
		changedUserIDs, remaining = append(changedUserIDs, userIDs...), remaining[runLength:]
	}
	return len(events), publishCounts(ctx, tx, changedUserIDs...)
}

// deliverEvents returns the users whose unread count may have changed.
func (d *Dispatcher) deliverEvents(ctx context.Context, tx pgx.Tx, kind api.NotificationKind, events []Event) ([]uuid.UUID, error) {
	postIDs, actorIDs := listEventIDs(events)
	recipients, err := d.Finders[kind](ctx, tx, postIDs)
	if err != nil {
		return nil, err
	}
	userIDs, ordinals := make([]uuid.UUID, len(recipients)), make([]int, len(recipients))
	for index, recipient := range recipients {
		userIDs[index], ordinals[index] = recipient.UserID, recipient.EventIndex+1
	}
	notifiedIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		INSERT INTO notifications (user_id, kind, post_id, actor_id)
		SELECT DISTINCT ON (event.post_id, recipient.id) recipient.id, $1::text, event.post_id, event.actor_id
		FROM unnest($2::uuid[], $3::uuid[]) WITH ORDINALITY AS event (post_id, actor_id, ordinal)
		JOIN unnest($4::uuid[], $5::bigint[]) AS recipient (id, ordinal) USING (ordinal)
		WHERE recipient.id IS DISTINCT FROM event.actor_id
			AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = recipient.id AND blocked_id = event.actor_id)
			AND NOT EXISTS (SELECT FROM notification_settings WHERE user_id = recipient.id AND $1 = ANY(disabled_kinds))
		ON CONFLICT (post_id, user_id, kind) DO UPDATE
			SET actor_id = excluded.actor_id, is_read = false, is_mailed = false, created_at = excluded.created_at WHERE NOT $6
		RETURNING user_id`, kind, postIDs, actorIDs, userIDs, ordinals, slices.Contains(singleKinds, kind))
	if err != nil || (kind != api.NotificationKindPostHidden && kind != api.NotificationKindPostRestored) {
		return notifiedIDs, err
	}
	// Other members' notifications about these posts have just disappeared or come back.
	otherIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		SELECT DISTINCT user_id FROM notifications JOIN posts ON posts.id = post_id
		WHERE (posts.id = ANY($1) OR posts.parent_id = ANY($1)) AND NOT is_read`, postIDs)
	return append(notifiedIDs, otherIDs...), err
}
