package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/pagination"
	"rambla/internal/post"
)

var logQuery = pagination.TimeQuery[api.ModerationLogEntry]{
	Table: "moderation_log",
	SelectSQL: `
		SELECT moderation_log.id, action, target_type, target_id, reason, moderation_log.created_at,
			moderators.id, moderators.display_name, members.id, members.display_name
		FROM moderation_log
		LEFT JOIN users AS moderators ON moderators.id = moderator_id
		LEFT JOIN users AS members ON members.id = subject_id`,
	ScanRow: scanLogEntry,
	GetKey: func(e api.ModerationLogEntry) pagination.TimeKey {
		return pagination.TimeKey{Time: e.CreatedAt, ID: e.ID}
	},
}

// ListModerationLog implements GET /moderation/log.
func (h *Handler) ListModerationLog(ctx context.Context, request api.ListModerationLogRequestObject) (api.ListModerationLogResponseObject, error) {
	entries, nextCursor, err := logQuery.ListPage(ctx, h.Pool, database.Filter{}, request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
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
