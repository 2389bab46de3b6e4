package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
)

const (
	recordColumns = "notifications.id, kind, post_id, is_read, notifications.created_at"
	inboxTables   = " FROM notifications LEFT JOIN posts ON posts.id = post_id"
)

// Handler implements the operations tagged notification.
type Handler struct {
	Pool  *pgxpool.Pool
	Posts post.Registry
}

type record struct {
	ID        uuid.UUID
	Kind      api.NotificationKind
	PostID    *uuid.UUID
	IsRead    bool
	CreatedAt time.Time
}

var inboxQuery = pagination.TimeQuery[record]{
	Table: "notifications", SelectSQL: "SELECT " + recordColumns + inboxTables, ScanRow: pgx.RowToStructByPos[record],
	GetKey: func(r record) pagination.TimeKey { return pagination.TimeKey{Time: r.CreatedAt, ID: r.ID} },
}

// ListNotifications implements GET /me/notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	records, nextCursor, err := inboxQuery.ListPage(ctx, h.Pool, buildVisibleFilter(viewer.ID), request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	items, err := attachSummaries(ctx, h.Pool, h.Posts, viewer, records)
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// buildVisibleFilter restricts inboxTables to what userID may see. A notification about a post that is
// not public is excluded, unless that is its subject: the author's own hidden post, or a moderator's queue.
func buildVisibleFilter(userID uuid.UUID) database.Filter {
	var filter database.Filter
	userPlaceholder := filter.Bind(userID)
	filter.Add("user_id = " + userPlaceholder)
	filter.Add(`kind = 'queue_item_added' OR ((posts.is_public OR kind = 'post_hidden')
		AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ` + userPlaceholder + ` AND blocked_id IN (actor_id, posts.author_id)))`)
	return filter
}

// attachSummaries drops a record whose post has become invisible since the record was selected.
func attachSummaries(ctx context.Context, db database.Querier, posts post.Registry, viewer auth.Viewer, records []record) ([]api.Notification, error) {
	var postIDs []uuid.UUID
	for _, r := range records {
		if r.PostID != nil {
			postIDs = append(postIDs, *r.PostID)
		}
	}
	summaries, err := posts.LoadSummaries(ctx, db, viewer, postIDs)
	items := make([]api.Notification, 0, len(records))
	for _, r := range records {
		item := api.Notification{ID: r.ID, Kind: r.Kind, IsRead: r.IsRead, CreatedAt: r.CreatedAt}
		if index := slices.IndexFunc(summaries, func(s api.PostSummary) bool { return r.PostID != nil && s.ID == *r.PostID }); index >= 0 {
			item.Post = &summaries[index]
		}
		if item.Post != nil || r.Kind == api.NotificationKindQueueItemAdded {
			items = append(items, item)
		}
	}
	return items, err
}

// MarkNotificationRead implements PUT /me/notifications/{id}/read.
func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	unreadCount, err := h.markRead(ctx, &request.ID)
	return api.MarkNotificationRead200JSONResponse{UnreadCount: unreadCount}, err
}

// MarkAllNotificationsRead implements PUT /me/notifications/read.
func (h *Handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	unreadCount, err := h.markRead(ctx, nil)
	return api.MarkAllNotificationsRead200JSONResponse{UnreadCount: unreadCount}, err
}

// markRead marks one of the viewer's notifications, or all if id is nil, and returns the unread count.
func (h *Handler) markRead(ctx context.Context, id *uuid.UUID) (int, error) {
	userID := auth.GetViewer(ctx).ID
	return database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (int, error) {
		_, err := tx.Exec(ctx, `UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND id = coalesce($2, id)`, userID, id)
		if err != nil {
			return 0, fmt.Errorf("mark notifications of user %s read: %w", userID, err)
		}
		if err := publishCounts(ctx, tx, userID); err != nil {
			return 0, err
		}
		return countUnread(ctx, tx, userID)
	})
}

// DeleteExpired removes the notifications that are more than 90 days old.
func (h *Handler) DeleteExpired(ctx context.Context) error {
	_, err := h.Pool.Exec(ctx, `DELETE FROM notifications WHERE created_at < now() - interval '90 days'`)
	return err
}
