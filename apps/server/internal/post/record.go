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

// LoadRecord returns a typed record that the viewer may open, or a 404. selectSQL joins the typed
// table with BuildJoin and has no placeholders and no WHERE clause.
func LoadRecord[T any](ctx context.Context, db database.Querier, viewer auth.Viewer, postType api.PostType, id uuid.UUID, selectSQL string, scanRow pgx.RowToFunc[T]) (T, error) {
	var filter database.Filter
	filter.Add("posts.id = " + filter.Bind(id))
	RequireVisible(&filter, viewer)
	var record T
	records, err := database.QueryRows(ctx, db, scanRow, selectSQL+filter.BuildWhere(), filter.Arguments...)
	if err != nil {
		return record, fmt.Errorf("load %s %s: %w", postType, id, err)
	}
	if len(records) == 0 {
		return record, apierror.NewNotFound(string(postType), id)
	}
	return records[0], nil
}
