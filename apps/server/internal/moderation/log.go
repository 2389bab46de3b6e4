package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
)

// ListModerationLog implements GET /moderation/log.
func (h *Handler) ListModerationLog(ctx context.Context, request api.ListModerationLogRequestObject) (api.ListModerationLogResponseObject, error) {
	page, err := pagination.Parse[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	var filter database.Filter
	if after := page.After; after != nil {
		filter.Add("(log.created_at, log.id) < (" + filter.Bind(after.Time) + ", " + filter.Bind(after.ID) + ")")
	}
	entries, err := database.QueryRows(ctx, h.Pool, scanLogEntry, `
		SELECT log.id, action, target_type, target_id, reason, log.created_at,
			moderators.id, moderators.display_name, members.id, members.display_name
		FROM moderation_log AS log
		LEFT JOIN users AS moderators ON moderators.id = log.moderator_id
		LEFT JOIN users AS members ON members.id = log.subject_id`+
		filter.BuildWhere()+"ORDER BY log.created_at DESC, log.id DESC"+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("list moderation log: %w", err)
	}
	entries, nextCursor := pagination.Trim(page, entries, func(e api.ModerationLogEntry) pagination.TimeKey {
		return pagination.TimeKey{Time: e.CreatedAt, ID: e.ID}
	})
	targetIDs := make([]uuid.UUID, len(entries))
	for index, e := range entries {
		targetIDs[index] = e.TargetID
	}
	previews, err := h.loadPreviews(ctx, targetIDs)
	for index, e := range entries {
		entries[index].Post = previews[e.TargetID]
	}
	return api.ListModerationLog200JSONResponse{Items: entries, NextCursor: nextCursor}, err
}

func scanLogEntry(row pgx.CollectableRow) (api.ModerationLogEntry, error) {
	var e api.ModerationLogEntry
	var moderator, member post.Metadata
	err := row.Scan(&e.ID, &e.Action, &e.TargetType, &e.TargetID, &e.Reason, &e.CreatedAt,
		&moderator.AuthorID, &moderator.AuthorName, &member.AuthorID, &member.AuthorName)
	e.Moderator, e.Member = moderator.BuildAuthor(), member.BuildAuthor()
	return e, err
}
