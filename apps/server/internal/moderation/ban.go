package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
	"rambla/internal/post"
)

func (d *decision) banMember(ctx context.Context, id uuid.UUID, shouldHidePosts bool) error {
	if err := d.setBanned(ctx, api.ModerationActionBan, id); err != nil {
		return err
	}
	if _, err := resolveReports(ctx, d.tx, id); err != nil || !shouldHidePosts {
		return err
	}
	return d.hideMemberPosts(ctx, id)
}

func (d *decision) setBanned(ctx context.Context, action api.ModerationAction, id uuid.UUID) error {
	role, err := lockMember(ctx, d.tx, id)
	if err != nil {
		return err
	}
	isBanned := action == api.ModerationActionBan
	if isBanned && role == api.RoleModerator {
		return apierror.NewForbidden("moderator_not_bannable", "user %s is a moderator", id)
	}
	result, err := d.tx.Exec(ctx, `UPDATE users SET banned = $2 WHERE id = $1 AND banned <> $2`, id, isBanned)
	if err != nil {
		return fmt.Errorf("%s user %s: %w", action, id, err)
	}
	if result.RowsAffected() == 0 {
		return nil
	}
	return d.logAction(ctx, action, newMemberTarget(id))
}

// hideMemberPosts leaves draft listings alone: nobody else sees them, and the ban stops their publication.
func (d *decision) hideMemberPosts(ctx context.Context, authorID uuid.UUID) error {
	// With the locks of post.Lock held first, none of the selected posts can be deleted before it is hidden.
	if err := post.LockAuthored(ctx, d.tx, authorID); err != nil {
		return err
	}
	postIDs, err := database.QueryRows(ctx, d.tx, pgx.RowTo[uuid.UUID],
		`SELECT id FROM posts WHERE author_id = $1 AND (is_published OR type = 'provider')`, authorID)
	if err != nil {
		return fmt.Errorf("list posts of user %s: %w", authorID, err)
	}
	for _, postID := range postIDs {
		if err := d.hidePost(ctx, postID); err != nil {
			return err
		}
	}
	return nil
}
