package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/pagination"
)

// maxBlockCount bounds the list of IDs that every request of the blocker loads.
const maxBlockCount = 1000

const selectBlocksSQL = `
	SELECT users.id, coalesce(display_name, '') AS display_name, blocks.created_at AS blocked_at
	FROM blocks JOIN users ON users.id = blocked_id`

// BlockMember implements PUT /me/blocks/{id}.
func (h *Handler) BlockMember(ctx context.Context, request api.BlockMemberRequestObject) (api.BlockMemberResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	if request.ID == viewer.ID {
		return nil, apierror.NewInvalidField("id", "invalid", "a user cannot block themselves")
	}
	if len(viewer.BlockedIDs) >= maxBlockCount && !slices.Contains(viewer.BlockedIDs, request.ID) {
		return nil, apierror.NewConflict("too_many_blocks", "the limit of %d blocked members is reached", maxBlockCount)
	}
	_, err := h.Pool.Exec(ctx, `INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, viewer.ID, request.ID)
	if database.HasErrorCode(err, pgerrcode.ForeignKeyViolation) {
		return nil, apierror.NewNotFound("user", request.ID)
	}
	return api.BlockMember204Response{}, err
}

// UnblockMember implements DELETE /me/blocks/{id}.
func (h *Handler) UnblockMember(ctx context.Context, request api.UnblockMemberRequestObject) (api.UnblockMemberResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`, auth.GetViewer(ctx).ID, request.ID)
	return api.UnblockMember204Response{}, err
}

// ListBlockedMembers implements GET /me/blocks.
func (h *Handler) ListBlockedMembers(ctx context.Context, request api.ListBlockedMembersRequestObject) (api.ListBlockedMembersResponseObject, error) {
	page, err := pagination.Parse[pagination.TimeKey](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	var filter database.Filter
	filter.Add("blocker_id = " + filter.Bind(auth.GetViewer(ctx).ID))
	pagination.RequireOlder(&filter, "blocks.created_at, blocked_id", page.After)
	members, err := database.QueryRows(ctx, h.Pool, pgx.RowToStructByName[api.BlockedMember],
		selectBlocksSQL+filter.BuildWhere()+"ORDER BY blocks.created_at DESC, blocked_id DESC"+page.BuildLimit(), filter.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("list blocked members: %w", err)
	}
	members, nextCursor := pagination.Trim(page, members, func(member api.BlockedMember) pagination.TimeKey {
		return pagination.TimeKey{Time: member.BlockedAt, ID: member.ID}
	})
	return api.ListBlockedMembers200JSONResponse{Items: members, NextCursor: nextCursor}, nil
}
