package event

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/pagination"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// NearbyRadiusKm is the radius of "near me".
const NearbyRadiusKm = 25.0

// notEndedCondition does not depend on ArchiveEnded having run: is_archived only selects the partial indexes.
const notEndedCondition = "NOT events.is_archived AND events.end_at > now()"

// RequireListed restricts a query on events to those that have not ended and are not cancelled.
func RequireListed(filter *database.Filter) {
	filter.Add(notEndedCondition + " AND events.status = 'active'")
}

// ListEvents implements GET /events.
func (h *Handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := List(ctx, h.Reads, auth.GetViewer(ctx), request.Params)
	return api.ListEvents200JSONResponse(page), err
}

// List returns a page of the events that have not ended, by start time.
func List(ctx context.Context, reads *database.ReadPipeline, viewer auth.Viewer, params api.ListEventsParams) (api.EventPage, error) {
	page, err := pagination.Parse[pagination.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return api.EventPage{}, err
	}
	filter := &database.Filter{}
	post.RequirePublic(filter, viewer)
	area, err := applyFilters(ctx, reads.Pool, filter, viewer, api.GetEventMapParams{
		Q: params.Q, City: params.City, Going: params.Going, EndsAfter: params.EndsAfter, StartsBefore: params.StartsBefore,
		Lat: params.Lat, Lng: params.Lng, RadiusKm: params.RadiusKm, Bounds: params.Bounds,
	})
	if err != nil {
		return api.EventPage{}, err
	}
	query := geo.SortedQuery{
		Table: "events", SelectSQL: buildSelect(filter, viewer), IndexCondition: "NOT events.is_archived",
		OrderBy: "events.start_at, events.id", PageSize: page.Limit,
	}
	if params.EndsAfter != nil {
		query.IndexCondition += " AND events.end_at > " + filter.Bind(params.EndsAfter)
	}
	if after := page.After; after != nil {
		query.IndexCondition += " AND (events.start_at, events.id) > (" + filter.Bind(after.Time) + ", " + filter.Bind(after.ID) + ")"
	}
	events, err := geo.QuerySorted(ctx, reads, area, filter, query, scanEvent)
	if err != nil {
		return api.EventPage{}, fmt.Errorf("list events: %w", err)
	}
	for index, event := range events {
		events[index].DistanceKm = area.MeasureDistanceKm(event.Lat, event.Lng)
	}
	items, nextCursor := pagination.Trim(page, events, func(event api.Event) pagination.TimeKey {
		return pagination.TimeKey{Time: event.StartAt, ID: event.ID}
	})
	return api.EventPage{Items: items, NextCursor: nextCursor}, nil
}

// GetEventMap implements GET /events/map.
func (h *Handler) GetEventMap(ctx context.Context, request api.GetEventMapRequestObject) (api.GetEventMapResponseObject, error) {
	filter, viewer := &database.Filter{}, auth.GetViewer(ctx)
	post.ExcludeNonPublic(filter, viewer, api.PostTypeEvent, "events")
	area, err := applyFilters(ctx, h.Pool, filter, viewer, request.Params)
	if err != nil {
		return nil, err
	}
	markers, err := geo.LoadMarkers(ctx, h.Pool, *filter, area.Bounds, geo.MarkerSource{Table: "events", TitleColumn: "title"})
	return api.GetEventMap200JSONResponse(markers), err
}

// applyFilters adds the conditions that the list and the map share. filter must have its visibility condition.
func applyFilters(ctx context.Context, pool *pgxpool.Pool, filter *database.Filter, viewer auth.Viewer, params api.GetEventMapParams) (geo.Area, error) {
	area, err := geo.ParseArea(params.Lat, params.Lng, params.RadiusKm, params.Bounds)
	if err != nil {
		return area, err
	}
	filter.Add(notEndedCondition)
	isGoing := buildGoingCondition(filter, viewer)
	if params.Going != nil && *params.Going {
		filter.Add(isGoing)
	} else {
		filter.Add("events.status = 'active' OR (SELECT author_id FROM posts WHERE posts.id = events.id) = " + filter.Bind(viewer.ID) + " OR " + isGoing)
	}
	database.AddIfSet(filter, "events.city =", params.City)
	database.AddIfSet(filter, "events.end_at >", params.EndsAfter)
	database.AddIfSet(filter, "events.start_at <", params.StartsBefore)
	area.Apply(filter, "events")
	if textsearch.HasText(params.Q) {
		err = textsearch.RequireMatch(ctx, pool, textsearch.Query{Text: *params.Q, Type: api.PostTypeEvent, Table: "events", Viewer: viewer}, filter)
	}
	return area, err
}

// ArchiveEnded removes the events that have ended from the list's indexes. They can still be opened.
func (h *Handler) ArchiveEnded(ctx context.Context) error {
	_, err := h.Pool.Exec(ctx, `UPDATE events SET is_archived = true WHERE NOT is_archived AND start_at < now() AND end_at <= now()`)
	if err != nil {
		return fmt.Errorf("archive ended events: %w", err)
	}
	return nil
}
