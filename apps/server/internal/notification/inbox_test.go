package notification_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/notification"
	"rambla/internal/servertest"
)

func TestHiddenAnswerLeavesNoCountAndNoPreview(t *testing.T) {
	f := createFixture(t)
	answerID := f.createAnswer(f.answerer)
	require.Equal(t, 1, f.countUnread(f.asker))
	f.applyAction("hide", answerID)
	require.Zero(t, f.countUnread(f.asker))
	require.Empty(t, f.asker.ListNotifications())
}

func TestSocketReceivesEachChangeOfTheCount(t *testing.T) {
	f := createFixture(t)
	socket := f.asker.OpenSocket()
	answerID := f.createAnswer(f.answerer)
	require.Equal(t, 1, servertest.ReadMessage[api.NotificationEvent](socket).UnreadCount)
	f.applyAction("hide", answerID)
	require.Zero(t, servertest.ReadMessage[api.NotificationEvent](socket).UnreadCount)
}

func createInboxOfTwo(t *testing.T) (f fixture, firstReadPath string) {
	f = createFixture(t)
	f.createAnswer(f.answerer)
	f.createAnswer(f.answerer)
	return f, "/me/notifications/" + f.asker.ListNotifications()[0].ID.String() + "/read"
}

func TestMarkingOneReadLeavesTheOther(t *testing.T) {
	f, readPath := createInboxOfTwo(t)
	f.asker.Put(readPath, nil)
	require.Equal(t, 1, f.countUnread(f.asker))
}

func TestMarkingAllReadClearsTheCount(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	f.asker.Put("/me/notifications/read", nil)
	require.Zero(t, f.countUnread(f.asker))
}

func TestAnotherMemberCannotMarkANotificationRead(t *testing.T) {
	f, readPath := createInboxOfTwo(t)
	f.answerer.Put(readPath, nil)
	require.Equal(t, 2, f.countUnread(f.asker))
}

func TestSecondPageContinuesTheFirst(t *testing.T) {
	f, _ := createInboxOfTwo(t)
	first := servertest.Decode[api.NotificationPage](f.asker.Get("/me/notifications?limit=1"), http.StatusOK)
	second := servertest.Decode[api.NotificationPage](f.asker.Get("/me/notifications?cursor="+*first.NextCursor), http.StatusOK)
	require.Equal(t, f.asker.ListNotifications(), append(first.Items, second.Items...))
}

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
