package photo

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// Attach makes keys the whole set of photos of a new or locked post. Each key must belong to that
// post already or be an unattached upload of the viewer's. Otherwise field gets the error
// photo_missing, on which the app uploads its copies again.
func Attach(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, postID uuid.UUID, field string, keys []string) error {
	attachedKeys, err := database.QueryRows(ctx, tx, pgx.RowTo[string], `
		WITH detached AS (
			UPDATE photos SET post_id = NULL WHERE post_id = $1 AND key <> ALL(coalesce($2::text[], '{}'))
		)
		UPDATE photos SET post_id = $1
		WHERE key = ANY($2) AND (post_id = $1 OR (post_id IS NULL AND uploader_id = $3))
		RETURNING key`, postID, keys, viewer.ID)
	if err != nil {
		return fmt.Errorf("attach %d photos to post %s: %w", len(keys), postID, err)
	}
	for index, key := range keys {
		if !slices.Contains(attachedKeys, key) {
			return apierror.NewInvalidField(field, "photo_missing", "the key at index %d is not an unattached upload of this account; upload the photo again", index)
		}
	}
	return nil
}

// AttachImage is Attach for a post with at most one photo. A nil key detaches it.
func AttachImage(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, postID uuid.UUID, field string, key *string) error {
	if key == nil {
		return Attach(ctx, tx, viewer, postID, field, nil)
	}
	return Attach(ctx, tx, viewer, postID, field, []string{*key})
}
