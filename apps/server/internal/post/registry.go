package post

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// ContentType is what differs between the types of post. Each feature implements it.
type ContentType interface {
	// LoadSummaries returns the type-specific fields of the given posts, in any order: ID, Title,
	// Excerpt, the lifecycle Status and the optional fields. The caller has checked visibility.
	LoadSummaries(ctx context.Context, db database.Querier, language api.Language, ids []uuid.UUID) ([]api.PostSummary, error)
	// RefreshAggregates runs after changed was hidden, restored or deleted, under the lock that
	// Lock takes. It updates the counters that the post feeds and publishes its live events.
	RefreshAggregates(ctx context.Context, tx pgx.Tx, changed Post) error
	// ExportRecords returns the viewer's own records and activity of this type, as a JSON value.
	ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error)
	// DeleteActivity runs before an account is deleted. It removes the user's votes or attendance
	// on posts of this type and updates the counters that they fed.
	DeleteActivity(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error
}

// NoAggregates is embedded by a ContentType that lacks counters, votes or both.
type NoAggregates struct{}

// RefreshAggregates implements ContentType.
func (NoAggregates) RefreshAggregates(context.Context, pgx.Tx, Post) error { return nil }

// DeleteActivity implements ContentType.
func (NoAggregates) DeleteActivity(context.Context, pgx.Tx, uuid.UUID) error { return nil }

// Registry holds the ContentType of each type of post.
type Registry map[api.PostType]ContentType

// Delete removes a locked post with its typed row and its children.
func (r Registry) Delete(ctx context.Context, tx pgx.Tx, target Post) error {
	if _, err := tx.Exec(ctx, `DELETE FROM posts WHERE id = $1`, target.ID); err != nil {
		return fmt.Errorf("delete %s %s: %w", target.Type, target.ID, err)
	}
	return r[target.Type].RefreshAggregates(ctx, tx, target)
}

// DeleteOwned deletes a post in a transaction of its own. It returns a 403 unless the viewer owns the post.
func (r Registry) DeleteOwned(ctx context.Context, pool *pgxpool.Pool, viewer auth.Viewer, postType api.PostType, id uuid.UUID) error {
	return database.RunTransaction(ctx, pool, func(tx pgx.Tx) error {
		target, err := LockOwned(ctx, tx, viewer, postType, id)
		if err != nil {
			return err
		}
		return r.Delete(ctx, tx, target)
	})
}

// Hide makes a locked post invisible to all but its author and moderators.
func (r Registry) Hide(ctx context.Context, tx pgx.Tx, target Post, reason string) error {
	return r.setHiddenReason(ctx, tx, target, &reason)
}

// Restore undoes Hide. The post's lifecycle status is unchanged.
func (r Registry) Restore(ctx context.Context, tx pgx.Tx, target Post) error {
	return r.setHiddenReason(ctx, tx, target, nil)
}

func (r Registry) setHiddenReason(ctx context.Context, tx pgx.Tx, target Post, reason *string) error {
	const assignments = "hidden_reason = $2, hidden_at = CASE WHEN $2::text IS NOT NULL THEN now() END"
	if err := updateVisibility(ctx, tx, assignments, target.ID, reason); err != nil {
		return err
	}
	return r[target.Type].RefreshAggregates(ctx, tx, target)
}
