package moderation

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/provider"
)

// decision is one moderator's request, inside its transaction. Each action locks its target and
// does nothing if the target is already in the requested state, so two moderators cannot conflict.
type decision struct {
	tx        pgx.Tx
	posts     post.Registry
	moderator auth.Viewer
	reason    string
	isLogged  bool
}

// ApplyModerationAction implements POST /moderation/actions.
func (h *Handler) ApplyModerationAction(ctx context.Context, request api.ApplyModerationActionRequestObject) (api.ApplyModerationActionResponseObject, error) {
	input := *request.Body
	isChanged, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (bool, error) {
		d := decision{tx: tx, posts: h.Posts, moderator: auth.GetViewer(ctx), reason: *cmp.Or(input.Reason, new(""))}
		err := d.applyAction(ctx, input)
		return d.isLogged, err
	})
	return api.ApplyModerationAction200JSONResponse{Changed: isChanged}, err
}

func (d *decision) applyAction(ctx context.Context, input api.ModerationActionInput) error {
	switch input.Action {
	case api.ModerationActionHide:
		return d.hidePost(ctx, input.TargetID)
	case api.ModerationActionRestore:
		return d.restorePost(ctx, input.TargetID)
	case api.ModerationActionDismiss:
		return d.dismissReports(ctx, input.TargetID)
	case api.ModerationActionApprove, api.ModerationActionVerify:
		return d.approveProvider(ctx, input.Action, input.TargetID)
	case api.ModerationActionBan:
		return d.banMember(ctx, input.TargetID, input.HidePosts != nil && *input.HidePosts)
	case api.ModerationActionUnban:
		return d.setBanned(ctx, input.Action, input.TargetID)
	default:
		return fmt.Errorf("action %q has no implementation", input.Action)
	}
}

// hidePost also confirms an automatic hiding, which takes the post out of the queue.
func (d *decision) hidePost(ctx context.Context, id uuid.UUID) error {
	locked, err := post.Lock(ctx, d.tx, d.moderator, post.AnyType, id)
	if err != nil {
		return err
	}
	openCount, commonReason, err := summarizeOpenReports(ctx, d.tx, id)
	if err != nil || (locked.IsHidden && openCount == 0) {
		return err
	}
	if _, err := resolveReports(ctx, d.tx, id); err != nil {
		return err
	}
	if err := d.posts.Hide(ctx, d.tx, locked, cmp.Or(d.reason, commonReason)); err != nil {
		return err
	}
	if err := d.notifyAuthor(ctx, api.NotificationKindPostHidden, id); err != nil {
		return err
	}
	return d.logAction(ctx, api.ModerationActionHide, newPostTarget(locked))
}

func (d *decision) restorePost(ctx context.Context, id uuid.UUID) error {
	locked, err := post.Lock(ctx, d.tx, d.moderator, post.AnyType, id)
	if err != nil || !locked.IsHidden {
		return err
	}
	if _, err := resolveReports(ctx, d.tx, id); err != nil {
		return err
	}
	if err := d.posts.Restore(ctx, d.tx, locked); err != nil {
		return err
	}
	if err := d.notifyAuthor(ctx, api.NotificationKindPostRestored, id); err != nil {
		return err
	}
	return d.logAction(ctx, api.ModerationActionRestore, newPostTarget(locked))
}

// dismissReports works on a member and on a deleted post too. It restores a post that the reports hid.
func (d *decision) dismissReports(ctx context.Context, targetID uuid.UUID) error {
	if err := post.LockRow(ctx, d.tx, targetID); err != nil {
		return err
	}
	dismissed := target{ID: targetID}
	var isHidden bool
	err := d.tx.QueryRow(ctx, `
		SELECT target_type, subject_id, posts.hidden_at IS NOT NULL
		FROM reports LEFT JOIN posts ON posts.id = reports.post_id
		WHERE target_id = $1 AND resolved_at IS NULL LIMIT 1`, targetID).Scan(&dismissed.Type, &dismissed.SubjectID, &isHidden)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load open reports on %s: %w", targetID, err)
	}
	if hadOpenReports, err := resolveReports(ctx, d.tx, targetID); err != nil || !hadOpenReports {
		return err
	}
	if err := d.logAction(ctx, api.ModerationActionDismiss, dismissed); err != nil || !isHidden {
		return err
	}
	return d.restorePost(ctx, targetID)
}

func (d *decision) approveProvider(ctx context.Context, action api.ModerationAction, id uuid.UUID) error {
	locked, err := post.Lock(ctx, d.tx, d.moderator, api.PostTypeProvider, id)
	// Verifying again renews the verification date, so only a repeated approval changes nothing.
	isTrusted := action == api.ModerationActionVerify
	if err != nil || (locked.IsPublished && !isTrusted) {
		return err
	}
	if err := provider.Approve(ctx, d.tx, id, isTrusted); err != nil {
		return err
	}
	if !locked.IsPublished {
		if err := d.notifyAuthor(ctx, api.NotificationKindProviderApproved, id); err != nil {
			return err
		}
	}
	return d.logAction(ctx, action, newPostTarget(locked))
}

func (d *decision) notifyAuthor(ctx context.Context, kind api.NotificationKind, postID uuid.UUID) error {
	return notification.Enqueue(ctx, d.tx, notification.Event{Kind: kind, PostID: &postID, ActorID: &d.moderator.ID})
}

func (d *decision) logAction(ctx context.Context, action api.ModerationAction, logged target) error {
	_, err := d.tx.Exec(ctx, `
		INSERT INTO moderation_log (action, target_type, target_id, subject_id, moderator_id, reason)
		VALUES ($1, $2, $3, $4, $5, nullif($6, ''))`, action, logged.Type, logged.ID, logged.SubjectID, d.moderator.ID, d.reason)
	if err != nil {
		return fmt.Errorf("log %s of %s %s: %w", action, logged.Type, logged.ID, err)
	}
	d.isLogged = true
	return nil
}
