package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// Each source selects the columns of entry.
const (
	// A moderator's hiding resolves a post's reports, so a hidden post with open reports is auto-hidden.
	reportedSource = `
		SELECT (posts.hidden_at IS NULL)::int, min(reports.created_at), target_id, target_type, subject_id
		FROM reports LEFT JOIN posts ON posts.id = reports.post_id
		WHERE resolved_at IS NULL GROUP BY 1, target_id, target_type, subject_id`
	pendingSource = `
		SELECT 2, coalesce(edited_at, created_at), id, type, author_id FROM posts
		WHERE type = 'provider' AND NOT is_published AND hidden_at IS NULL`
	hiddenSource = `SELECT 0, hidden_at, id, type, author_id FROM posts WHERE hidden_at IS NOT NULL`
	bannedSource = `SELECT 0, created_at, id, 'user', id FROM users WHERE banned`
)

type sortOrder struct{ direction, afterOperator string }

var (
	oldestFirst = sortOrder{"ASC", ">"}
	newestFirst = sortOrder{"DESC", "<"}
)

type entryKey struct {
	Rank int16
	Time time.Time
	ID   uuid.UUID
}

type entry struct {
	Rank       int16
	Time       time.Time
	ID         uuid.UUID
	TargetType api.TargetType
	SubjectID  *uuid.UUID
}

// ListModerationQueue implements GET /moderation/queue.
func (h *Handler) ListModerationQueue(ctx context.Context, request api.ListModerationQueueRequestObject) (api.ListModerationQueueResponseObject, error) {
	source := reportedSource + " UNION ALL " + pendingSource
	if kind := request.Params.Kind; kind != nil {
		source = reportedSource
		if *kind == api.ModerationQueueKindPending {
			source = pendingSource
		}
	}
	page, err := h.listItems(ctx, source, oldestFirst, request.Params.Cursor, request.Params.Limit)
	return api.ListModerationQueue200JSONResponse(page), err
}

// ListHiddenPosts implements GET /moderation/hidden.
func (h *Handler) ListHiddenPosts(ctx context.Context, request api.ListHiddenPostsRequestObject) (api.ListHiddenPostsResponseObject, error) {
	page, err := h.listItems(ctx, hiddenSource, newestFirst, request.Params.Cursor, request.Params.Limit)
	return api.ListHiddenPosts200JSONResponse(page), err
}

// ListBannedMembers implements GET /moderation/banned.
func (h *Handler) ListBannedMembers(ctx context.Context, request api.ListBannedMembersRequestObject) (api.ListBannedMembersResponseObject, error) {
	page, err := h.listItems(ctx, bannedSource, newestFirst, request.Params.Cursor, request.Params.Limit)
	return api.ListBannedMembers200JSONResponse(page), err
}

func (h *Handler) listItems(ctx context.Context, source string, order sortOrder, cursor *string, limit *int) (api.ModerationItemPage, error) {
	page, err := pagination.Parse[entryKey](cursor, limit)
	if err != nil {
		return api.ModerationItemPage{}, err
	}
	var filter database.Filter
	if after := page.After; after != nil {
		filter.Add(fmt.Sprintf("(rank, sorted_at, id) %s (%s, %s, %s)",
			order.afterOperator, filter.Bind(after.Rank), filter.Bind(after.Time), filter.Bind(after.ID)))
	}
	entries, err := database.QueryRows(ctx, h.Pool, pgx.RowToStructByPos[entry],
		"SELECT * FROM ("+source+") AS entries (rank, sorted_at, id, target_type, subject_id)"+filter.BuildWhere()+
			fmt.Sprintf("ORDER BY rank, sorted_at %[1]s, id %[1]s", order.direction)+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return api.ModerationItemPage{}, fmt.Errorf("list moderation items: %w", err)
	}
	entries, nextCursor := pagination.Trim(page, entries, func(e entry) entryKey { return entryKey{e.Rank, e.Time, e.ID} })
	items, err := h.loadItems(ctx, entries)
	return api.ModerationItemPage{Items: items, NextCursor: nextCursor}, err
}
