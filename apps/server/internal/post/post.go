// Package post implements what every content type shares: identity, ownership, visibility,
// idempotent creation, hiding and deletion.
package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// AnyType makes Load and the Lock functions accept a post of any type.
const AnyType api.PostType = "post"

// Columns are the columns that Scan reads.
const Columns = "posts.id, posts.type, posts.author_id, posts.parent_id, posts.is_published, posts.hidden_at IS NOT NULL, posts.is_public"

// Post is a row of the posts table.
type Post struct {
	ID          uuid.UUID
	Type        api.PostType
	AuthorID    *uuid.UUID
	ParentID    *uuid.UUID
	IsPublished bool
	IsHidden    bool
	IsPublic    bool
}

// IsAuthoredBy reports whether userID wrote the post.
func (p Post) IsAuthoredBy(userID uuid.UUID) bool {
	return p.AuthorID != nil && *p.AuthorID == userID
}

// IsEditorial reports whether the post belongs to the moderators instead of its author.
func (p Post) IsEditorial() bool {
	return p.Type == api.PostTypeNews || p.Type == api.PostTypeGuide
}

// Scan reads a row selected with Columns.
func Scan(row pgx.CollectableRow) (Post, error) {
	var p Post
	err := row.Scan(&p.ID, &p.Type, &p.AuthorID, &p.ParentID, &p.IsPublished, &p.IsHidden, &p.IsPublic)
	return p, err
}

// Load returns a post that the viewer may open, or a 404.
func Load(ctx context.Context, db database.Querier, viewer auth.Viewer, postType api.PostType, id uuid.UUID) (Post, error) {
	return loadAfterBatch(ctx, db, &pgx.Batch{}, viewer, postType, id)
}

// loadAfterBatch runs the statements of batch and then Load's query, in one round trip.
func loadAfterBatch(ctx context.Context, db database.Querier, batch *pgx.Batch, viewer auth.Viewer, postType api.PostType, id uuid.UUID) (Post, error) {
	var filter database.Filter
	filter.Add("posts.id = " + filter.Bind(id))
	RequireVisible(&filter, viewer)
	var found []Post
	batch.Queue("SELECT "+Columns+" FROM posts"+filter.BuildWhere(), filter.Arguments...).Query(func(rows pgx.Rows) (err error) {
		found, err = pgx.CollectRows(rows, Scan)
		return err
	})
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return Post{}, fmt.Errorf("load %s %s: %w", postType, id, err)
	}
	if len(found) == 0 || (postType != AnyType && found[0].Type != postType) {
		return Post{}, apierror.NewNotFound(string(postType), id)
	}
	return found[0], nil
}

const lockRowSQL = `SELECT FROM posts WHERE id = (SELECT coalesce(parent_id, id) FROM posts WHERE id = $1) FOR NO KEY UPDATE`

// LockRow takes the lock that orders all writes to a thread or to a provider: the parent's row if
// the post has one. It checks neither visibility nor existence.
func LockRow(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, lockRowSQL, id); err != nil {
		return fmt.Errorf("lock post %s: %w", id, err)
	}
	return nil
}

// LockAuthored is LockRow for every post of one author, in a fixed order.
func LockAuthored(ctx context.Context, tx pgx.Tx, authorID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		SELECT FROM posts WHERE id IN (SELECT coalesce(parent_id, id) FROM posts WHERE author_id = $1)
		ORDER BY id FOR NO KEY UPDATE`, authorID)
	if err != nil {
		return fmt.Errorf("lock posts of user %s: %w", authorID, err)
	}
	return nil
}

// Lock is LockRow and then Load, for a transaction that changes the post, its children or its counters.
func Lock(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, postType api.PostType, id uuid.UUID) (Post, error) {
	var batch pgx.Batch
	batch.Queue(lockRowSQL, id)
	return loadAfterBatch(ctx, tx, &batch, viewer, postType, id)
}

// LockOwned is Lock for an edit or a deletion. It returns a 403 unless the viewer owns the post.
func LockOwned(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, postType api.PostType, id uuid.UUID) (Post, error) {
	found, err := Lock(ctx, tx, viewer, postType, id)
	if err != nil {
		return Post{}, err
	}
	isOwner := found.IsAuthoredBy(viewer.ID)
	if found.IsEditorial() {
		isOwner = viewer.IsModerator
	}
	if !isOwner {
		return Post{}, apierror.NewForbidden("forbidden", "user %s does not own %s %s", viewer.ID, postType, id)
	}
	return found, nil
}

// LockPublic is Lock for an answer, a review, a vote or attendance. It returns a 409 if the viewer
// can see the post only as its author or as a moderator.
func LockPublic(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, postType api.PostType, id uuid.UUID) (Post, error) {
	found, err := Lock(ctx, tx, viewer, postType, id)
	if err == nil && !found.IsPublic {
		return Post{}, apierror.NewConflict("not_public", "%s %s is hidden or unpublished", postType, id)
	}
	return found, err
}

// SetPublished publishes a locked post or returns it to the draft or pending state.
func SetPublished(ctx context.Context, tx pgx.Tx, id uuid.UUID, isPublished bool) error {
	return updateVisibility(ctx, tx, "is_published = $2", id, isPublished)
}

// MarkEdited records that a post's content changed, which lets earlier reporters report it again.
// A status change alone is not an edit.
func MarkEdited(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE posts SET edited_at = clock_timestamp() WHERE id = $1`, id); err != nil {
		return fmt.Errorf("mark post %s edited: %w", id, err)
	}
	return nil
}

// updateVisibility applies assignments, whose $2 is value, and copies the result to the children.
func updateVisibility(ctx context.Context, tx pgx.Tx, assignments string, id uuid.UUID, value any) error {
	_, err := tx.Exec(ctx, `
		WITH parent AS (UPDATE posts SET `+assignments+` WHERE id = $1 RETURNING is_public)
		UPDATE posts SET is_parent_public = parent.is_public FROM parent
		WHERE posts.parent_id = $1 AND posts.is_parent_public <> parent.is_public`, id, value)
	if err != nil {
		return fmt.Errorf("update visibility of post %s: %w", id, err)
	}
	return nil
}
