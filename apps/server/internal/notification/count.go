package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/realtime"
)

// CountEventType is the live event that LoadCountMessage loads.
const CountEventType = string(api.NotificationEventTypeNotificationsUpdated)

// CountNotifications implements GET /me/notifications/count.
func (h *Handler) CountNotifications(ctx context.Context, _ api.CountNotificationsRequestObject) (api.CountNotificationsResponseObject, error) {
	unreadCount, err := countUnread(ctx, h.Pool, auth.GetViewer(ctx).ID)
	return api.CountNotifications200JSONResponse{UnreadCount: unreadCount}, err
}

// LoadCountMessage is a realtime.Loader.
func LoadCountMessage(ctx context.Context, db database.Querier, event realtime.Event) (realtime.Message, error) {
	unreadCount, err := countUnread(ctx, db, event.Channel.UserID)
	return realtime.Message{Body: api.NotificationEvent{Type: api.NotificationEventTypeNotificationsUpdated, UnreadCount: unreadCount}}, err
}

func countUnread(ctx context.Context, db database.Querier, userID uuid.UUID) (int, error) {
	filter := buildVisibleFilter(userID)
	filter.Add("NOT is_read")
	sql := "SELECT count(*) FROM (SELECT" + inboxTables + filter.BuildWhere() + "LIMIT 100) AS unread"
	var unreadCount int
	if err := db.QueryRow(ctx, sql, filter.Arguments...).Scan(&unreadCount); err != nil {
		return 0, fmt.Errorf("count notifications of user %s: %w", userID, err)
	}
	return unreadCount, nil
}

func publishCounts(ctx context.Context, tx pgx.Tx, userIDs ...uuid.UUID) error {
	events := make([]realtime.Event, len(userIDs))
	for index, userID := range userIDs {
		events[index] = realtime.Event{Type: CountEventType, Channel: realtime.Channel{UserID: userID}}
	}
	return realtime.Publish(ctx, tx, events...)
}
