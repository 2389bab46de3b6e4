package saved

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rambla/internal/auth"
	"rambla/internal/database"
)

// ExportRecords returns the viewer's saves for an account export. It includes nothing of the posts
// but their IDs and types, so a post that has since been hidden stays private.
func ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, pgx.RowToMap, `
		SELECT posts.type AS "targetType", posts.id::text AS "targetId", saved_at AS "savedAt"
		FROM saved_posts JOIN posts ON posts.id = post_id
		WHERE user_id = $1 ORDER BY saved_at`, viewer.ID)
}
