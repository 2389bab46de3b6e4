package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// ContentType implements post.ContentType for events.
type ContentType struct{ post.NoAggregates }

type exportedRecords struct {
	Organized     []api.Event `json:"organized"`
	GoingEventIDs []uuid.UUID `json:"goingEventIds"`
}

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, pgx.RowToStructByNameLax[api.PostSummary], `
		SELECT id, title, left(description, 200) AS excerpt, status, city, image_key AS photo_key, start_at
		FROM events WHERE id = ANY($1)`, ids)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	var filter database.Filter
	filter.Add("posts.author_id = " + filter.Bind(viewer.ID))
	sql := buildSelect(&filter, viewer) + filter.BuildWhere() + "ORDER BY events.start_at"
	organized, err := database.QueryRows(ctx, db, scanEvent, sql, filter.Arguments...)
	if err != nil {
		return nil, fmt.Errorf("export events of user %s: %w", viewer.ID, err)
	}
	goingEventIDs, err := database.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `SELECT event_id FROM event_attendees WHERE user_id = $1`, viewer.ID)
	return exportedRecords{Organized: organized, GoingEventIDs: goingEventIDs}, err
}

// DeleteActivity implements post.ContentType.
func (ContentType) DeleteActivity(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	return deleteAttendees(ctx, tx, "user_id = $1", userID)
}
