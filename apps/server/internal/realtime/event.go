// Package realtime delivers live events over WebSockets. A writer publishes IDs through PostgreSQL's
// NOTIFY, and each instance loads the record once for all of its subscribers.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
)

// notifyChannelName is the PostgreSQL channel that carries every event.
const notifyChannelName = "realtime"

// Channel identifies the sockets that receive an event. Exactly one of its fields is set.
type Channel struct {
	// QuestionID selects the sockets that subscribed to a thread.
	QuestionID uuid.UUID `json:"questionId,omitzero"`
	// UserID selects the sockets that authenticated as a user.
	UserID uuid.UUID `json:"userId,omitzero"`
}

// Event names a change. It holds no content, so a record that was hidden before delivery stays private.
type Event struct {
	// Type selects the Loader.
	Type     string    `json:"type"`
	Channel  Channel   `json:"channel"`
	RecordID uuid.UUID `json:"recordId,omitzero"`
}

// Message is what the subscribers of an Event receive.
type Message struct {
	// Body is a member of the contract's SocketMessage schema.
	Body any
	// AuthorID, if set, withholds the message from the users who blocked that author.
	AuthorID *uuid.UUID
}

// Loader builds the message of an event from the current state of the database.
type Loader func(ctx context.Context, db database.Querier, event Event) (Message, error)

// Publish sends events to every instance, in order, when tx commits.
func Publish(ctx context.Context, tx pgx.Tx, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	payloads := make([]string, len(events))
	for index, event := range events {
		payload, err := json.Marshal(event)
		if err != nil {
			return fmt.Errorf("encode %s event: %w", event.Type, err)
		}
		payloads[index] = string(payload)
	}
	var batch pgx.Batch
	batch.Queue(`SELECT pg_notify($1, unnest($2::text[]))`, notifyChannelName, payloads)
	// A transaction that contains a NOTIFY holds a server-wide lock while its commit is flushed to disk.
	if err := database.SendAfterCommit(ctx, tx, &batch); err != nil {
		return fmt.Errorf("publish %d events: %w", len(events), err)
	}
	return nil
}
