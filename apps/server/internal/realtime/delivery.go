package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"rambla/internal/database"
)

// deliverEvent sends event to its subscribers. If it cannot, it disconnects them so that they refetch.
func (h *Hub) deliverEvent(ctx context.Context, db database.Querier, event Event) {
	subscribers := h.copySubscribers(event.Channel)
	if len(subscribers) == 0 {
		return
	}
	if err := h.broadcastEvent(ctx, db, event, subscribers); err != nil && ctx.Err() == nil {
		h.options.Logger.ErrorContext(ctx, "event delivery failed", "type", event.Type, "error", err)
		for client := range subscribers {
			client.close(websocket.StatusTryAgainLater, "an event could not be loaded")
		}
	}
}

func (h *Hub) broadcastEvent(ctx context.Context, db database.Querier, event Event, subscribers map[*socket]identity) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	loadMessage, ok := h.options.Loaders[event.Type]
	if !ok {
		return fmt.Errorf("event type %q has no loader", event.Type)
	}
	message, err := loadMessage(ctx, db, event)
	if err != nil {
		return fmt.Errorf("load message: %w", err)
	}
	frame, err := json.Marshal(message.Body)
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}

	// Blocks and sessions are read for each event, since both can change while a socket is open.
	var blockerIDs, sessionIDs []uuid.UUID
	err = db.QueryRow(ctx, `
		SELECT ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = $1), ARRAY(SELECT id FROM sessions WHERE user_id = $2)`,
		message.AuthorID, event.Channel.UserID).Scan(&blockerIDs, &sessionIDs)
	if err != nil {
		return fmt.Errorf("load blocks and sessions: %w", err)
	}
	for client, subscriber := range subscribers {
		if event.Channel.UserID != uuid.Nil && !slices.Contains(sessionIDs, subscriber.sessionID) {
			client.close(websocket.StatusPolicyViolation, "the session was revoked")
		} else if !slices.Contains(blockerIDs, subscriber.userID) {
			client.enqueueFrame(frame)
		}
	}
	return nil
}
