// Package event implements community events and attendance.
package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// Handler implements the operations tagged event.
type Handler struct {
	Pool  *pgxpool.Pool
	Reads *database.ReadPipeline
	Posts post.Registry
}

// GetEvent implements GET /events/{id}.
func (h *Handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := loadEvent(ctx, h.Reads, auth.GetViewer(ctx), request.ID)
	return api.GetEvent200JSONResponse(event), err
}

// loadEvent returns an event that the viewer may open, or a 404.
func loadEvent(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Event, error) {
	var filter database.Filter
	filter.Add("events.id = " + filter.Bind(id))
	post.RequireVisible(&filter, viewer)
	sql := buildSelect(&filter, viewer) + filter.BuildWhere()
	events, err := database.QueryRows(ctx, db, scanEvent, sql, filter.Arguments...)
	if err != nil {
		return api.Event{}, fmt.Errorf("load event %s: %w", id, err)
	}
	if len(events) == 0 {
		return api.Event{}, apierror.NewNotFound("event", id)
	}
	return events[0], nil
}

// buildSelect returns the query that scanEvent reads, without a WHERE clause. It binds an argument in filter.
func buildSelect(filter *database.Filter, viewer auth.Viewer) string {
	return `
		SELECT events.id, events.title, events.description, events.start_at, events.end_at, events.venue, events.address,
			events.city, events.lat, events.lng, events.image_key, events.status, events.created_at, events.going_count,
			` + buildGoingCondition(filter, viewer) + `, ` + post.MetadataColumns + `
		FROM events` + post.BuildJoin("events")
}

func buildGoingCondition(filter *database.Filter, viewer auth.Viewer) string {
	return "EXISTS (SELECT FROM event_attendees WHERE event_id = events.id AND user_id = " + filter.Bind(viewer.ID) + ")"
}

func scanEvent(row pgx.CollectableRow) (api.Event, error) {
	var event api.Event
	var metadata post.Metadata
	err := row.Scan(&event.ID, &event.Title, &event.Description, &event.StartAt, &event.EndAt, &event.Venue, &event.Address,
		&event.City, &event.Lat, &event.Lng, &event.ImageKey, &event.Status, &event.CreatedAt, &event.GoingCount,
		&event.IsGoing, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	event.Author, event.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	event.Status = post.ResolveStatus(metadata, event.Status)
	return event, err
}
