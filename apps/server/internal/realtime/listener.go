package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/coder/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	queryTimeout         = 10 * time.Second
	listenerRetryDelay   = 500 * time.Millisecond
	listenerPingInterval = 15 * time.Second
)

// Run delivers events until ctx is cancelled, and returns once every socket has closed.
// It reconnects to the database for as long as necessary.
func (h *Hub) Run(ctx context.Context) error {
	defer h.readers.Wait()
	for {
		if err := h.runListener(ctx); ctx.Err() == nil {
			h.options.Logger.WarnContext(ctx, "event listener disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(listenerRetryDelay):
		}
	}
}

// runListener delivers the events of one database connection, and returns the error that ended it.
func (h *Hub) runListener(ctx context.Context) error {
	connection, err := h.connectListener(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	h.startAccepting()
	err = h.deliverEvents(ctx, connection)
	if ctx.Err() != nil {
		h.stopAccepting(websocket.StatusGoingAway, "the server is shutting down")
	} else {
		h.stopAccepting(websocket.StatusTryAgainLater, "the event listener disconnected")
	}
	return err
}

// connectListener takes a connection out of the pool. Events are loaded on it too, so that their
// delivery does not wait behind requests when the pool is exhausted.
func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	pooledConnection, err := h.options.Pool.Acquire(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire connection: %w", err)
	}
	connection := pooledConnection.Hijack()
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannelName); err != nil {
		return nil, errors.Join(fmt.Errorf("listen on channel %s: %w", notifyChannelName, err), connection.Close(ctx))
	}
	return connection, nil
}

func (h *Hub) deliverEvents(ctx context.Context, connection *pgx.Conn) error {
	for {
		notification, err := waitForNotification(ctx, connection)
		if err != nil {
			return err
		}
		var event Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			return fmt.Errorf("decode notification payload: %w", err)
		}
		h.deliverEvent(ctx, connection, event)
	}
}

// waitForNotification pings the database while it waits, to detect a half-open connection.
func waitForNotification(ctx context.Context, connection *pgx.Conn) (*pgconn.Notification, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
		notification, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if !errors.Is(err, context.DeadlineExceeded) {
			return notification, err
		}
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return nil, fmt.Errorf("ping database: %w", err)
		}
	}
}
