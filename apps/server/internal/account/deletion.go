package account

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// DeleteMe implements DELETE /me.
func (h *Handler) DeleteMe(ctx context.Context, request api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	eraseAnswers := request.Params.EraseAnswers != nil && *request.Params.EraseAnswers
	return api.DeleteMe204Response{}, h.DeleteAccount(ctx, auth.GetViewer(ctx).ID, eraseAnswers)
}

// DeleteAccount deletes a user and their content in one transaction, and then their photo files.
// The caller must have established that the request comes from the account's owner.
func (h *Handler) DeleteAccount(ctx context.Context, userID uuid.UUID, eraseAnswers bool) error {
	err := database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		// Two deletions lock many posts in different orders, so they run one at a time.
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('account_deletion'))`); err != nil {
			return err
		}
		// A report or a moderation action locks a post and then its author, so this order avoids a deadlock.
		if err := post.LockAuthored(ctx, tx, userID); err != nil {
			return err
		}
		// This lock blocks any new row that refers to the user, such as a post from another device.
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR UPDATE`, userID); err != nil {
			return err
		}
		for _, postType := range slices.Sorted(maps.Keys(h.Posts)) {
			if err := h.Posts[postType].DeleteActivity(ctx, tx, userID); err != nil {
				return fmt.Errorf("delete %s activity: %w", postType, err)
			}
		}
		if err := h.deletePosts(ctx, tx, userID, eraseAnswers); err != nil {
			return err
		}
		// The foreign keys remove the user's other rows and clear the author of the posts that stay.
		_, err := tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	// The account is gone and its photos are no longer served. A scheduled job repeats this step.
	if err := h.Photos.DeleteOrphans(ctx); err != nil {
		h.Logger.ErrorContext(ctx, "photo files of a deleted account remain", "error", err)
	}
	return nil
}

func (h *Handler) deletePosts(ctx context.Context, tx pgx.Tx, userID uuid.UUID, eraseAnswers bool) error {
	// The user may have posted between the first call and the lock on their row.
	if err := post.LockAuthored(ctx, tx, userID); err != nil {
		return err
	}
	// Children come first, since their aggregates are on a parent that may be deleted too.
	ownPosts, err := database.QueryRows(ctx, tx, post.Scan,
		`SELECT `+post.Columns+` FROM posts WHERE author_id = $1 ORDER BY parent_id NULLS LAST, id`, userID)
	if err != nil {
		return fmt.Errorf("load posts: %w", err)
	}
	for _, ownPost := range ownPosts {
		if isRetained(ownPost, eraseAnswers) {
			continue
		}
		if err := h.Posts.Delete(ctx, tx, ownPost); err != nil {
			return err
		}
	}
	return nil
}

// isRetained reports whether a post outlives its author's account.
func isRetained(ownPost post.Post, eraseAnswers bool) bool {
	return ownPost.IsEditorial() ||
		(ownPost.Type == api.PostTypeProvider && ownPost.IsPublic) ||
		(ownPost.Type == api.PostTypeAnswer && !eraseAnswers)
}
