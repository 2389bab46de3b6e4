package moderation

import (
	"context"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// ExportReports returns the reports that the viewer made.
func ExportReports(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByName[api.Report],
		`SELECT `+reportColumns+` FROM reports WHERE reporter_id = $1 ORDER BY created_at`, viewer.ID)
}

// ExportBlocks returns the members whom the viewer blocked.
func ExportBlocks(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByName[api.BlockedMember], selectBlocksSQL+` WHERE blocker_id = $1`, viewer.ID)
}
