package notification_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/notification"
)

func TestInterruptedDispatchDeliversEachEventOnceLater(t *testing.T) {
	pool := databasetest.Open(t)
	userID := uuid.New()
	_, err := pool.Exec(t.Context(), `
		WITH member AS (INSERT INTO users (id, email) VALUES ($1, 'ana@example.com'))
		INSERT INTO notification_events (kind) VALUES ('event_changed'), ('event_cancelled')`, userID)
	require.NoError(t, err)
	callCount := 0
	failSecondCall := func(context.Context, database.Querier, []*uuid.UUID) ([]notification.Recipient, error) {
		if callCount++; callCount == 2 {
			return nil, errors.New("interrupted")
		}
		return []notification.Recipient{{UserID: userID}}, nil
	}
	dispatcher := notification.Dispatcher{Pool: pool, BatchSize: 10, Finders: map[api.NotificationKind]notification.RecipientFinder{
		"event_changed": failSecondCall, "event_cancelled": failSecondCall,
	}}

	require.Error(t, dispatcher.DispatchEvents(t.Context()))
	require.NoError(t, dispatcher.DispatchEvents(t.Context()))

	var kinds []string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT array_agg(kind ORDER BY created_at) FROM notifications`).Scan(&kinds))
	require.Equal(t, []string{"event_changed", "event_cancelled"}, kinds)
}
