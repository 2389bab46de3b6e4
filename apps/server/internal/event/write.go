package event

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/photo"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

const (
	// maxDuration bounds how long a running event stays first in the list.
	maxDuration    = 90 * 24 * time.Hour
	maxStartOffset = 2 * 366 * 24 * time.Hour
)

// CreateEvent implements POST /events.
func (h *Handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	viewer, body := auth.GetViewer(ctx), request.Body
	if err := validateSchedule(body.StartAt, body.EndAt); err != nil {
		return nil, err
	}
	input := post.Input{Type: api.PostTypeEvent, AuthorID: viewer.ID, IsPublished: true, IdempotencyKey: request.Params.IdempotencyKey, RequestBody: body}
	event, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Event, error) {
		id, err := post.Insert(ctx, tx, input, func(id uuid.UUID) error { return insertEvent(ctx, tx, viewer, id, body) })
		if err != nil {
			return api.Event{}, err
		}
		event, err := loadEvent(ctx, tx, viewer, id)
		if err != nil {
			return api.Event{}, err
		}
		return event, indexEvent(ctx, tx, event)
	})
	return api.CreateEvent201JSONResponse(event), err
}

// UpdateEvent implements PATCH /events/{id}.
func (h *Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	event, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Event, error) {
		if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeEvent, request.ID); err != nil {
			return api.Event{}, err
		}
		previous, err := loadEvent(ctx, tx, viewer, request.ID)
		if err != nil {
			return api.Event{}, err
		}
		if err := applyPatch(ctx, tx, viewer, previous, request.Body); err != nil {
			return api.Event{}, err
		}
		updated, err := loadEvent(ctx, tx, viewer, request.ID)
		if err != nil {
			return api.Event{}, err
		}
		if err := notifyAttendees(ctx, tx, viewer, previous, updated); err != nil {
			return api.Event{}, err
		}
		return updated, recordEdit(ctx, tx, previous, updated)
	})
	return api.UpdateEvent200JSONResponse(event), err
}

// DeleteEvent implements DELETE /events/{id}.
func (h *Handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeEvent, request.ID)
}

func validateSchedule(startAt, endAt time.Time) error {
	switch duration := endAt.Sub(startAt); {
	case time.Until(startAt).Abs() > maxStartOffset:
		return apierror.NewInvalidField("startAt", "event_too_distant", "is more than %s from now", maxStartOffset)
	case duration < time.Microsecond: // PostgreSQL's resolution.
		return apierror.NewInvalidField("endAt", "end_before_start", "must be later than startAt")
	case duration > maxDuration:
		return apierror.NewInvalidField("endAt", "event_too_long", "is %s after startAt; the maximum is %s", duration, maxDuration)
	}
	return nil
}

func insertEvent(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, body *api.EventInput) error {
	imageKey := database.ToPointer(body.ImageKey)
	_, err := tx.Exec(ctx, `
		INSERT INTO events (id, title, description, start_at, end_at, venue, address, city, lat, lng, image_key)
		VALUES ($1, $2, coalesce($3, ''), $4, $5, $6, coalesce($7, ''), $8, $9, $10, $11)`,
		id, body.Title, body.Description, body.StartAt, body.EndAt, body.Venue, body.Address, body.City, body.Lat, body.Lng, imageKey)
	if err != nil {
		return fmt.Errorf("insert event: %w", err)
	}
	return photo.AttachImage(ctx, tx, viewer, id, "imageKey", imageKey)
}

func applyPatch(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, event api.Event, patch *api.EventPatch) error {
	startAt, endAt := *cmp.Or(patch.StartAt, &event.StartAt), *cmp.Or(patch.EndAt, &event.EndAt)
	if err := validateSchedule(startAt, endAt); err != nil {
		return err
	}
	imageKey := event.ImageKey
	database.MergeNullable(&imageKey, patch.ImageKey)
	_, err := tx.Exec(ctx, `
		UPDATE events SET
			start_at = $2, end_at = $3, is_archived = false, image_key = $4,
			title = coalesce($5, title),
			description = coalesce($6, description),
			venue = coalesce($7, venue),
			address = coalesce($8, address),
			city = coalesce($9, city),
			lat = coalesce($10, lat),
			lng = coalesce($11, lng),
			status = coalesce($12, status)
		WHERE id = $1`,
		event.ID, startAt, endAt, imageKey,
		patch.Title, patch.Description, patch.Venue, patch.Address, patch.City, patch.Lat, patch.Lng, patch.Status)
	if err != nil {
		return fmt.Errorf("update event %s: %w", event.ID, err)
	}
	return photo.AttachImage(ctx, tx, viewer, event.ID, "imageKey", imageKey)
}

func notifyAttendees(ctx context.Context, tx pgx.Tx, organizer auth.Viewer, previous, updated api.Event) error {
	isCancelled := updated.Status == api.EventStatusCancelled
	if reflect.DeepEqual(previous, updated) || (isCancelled && previous.Status == updated.Status) {
		return nil
	}
	kind := api.NotificationKindEventChanged
	if isCancelled {
		kind = api.NotificationKindEventCancelled
	}
	return notification.Enqueue(ctx, tx, notification.Event{Kind: kind, PostID: &updated.ID, ActorID: &organizer.ID})
}

// recordEdit applies the effects of a change to anything but the status.
func recordEdit(ctx context.Context, tx pgx.Tx, previous, updated api.Event) error {
	previous.Status = updated.Status
	if reflect.DeepEqual(previous, updated) {
		return nil
	}
	if err := post.MarkEdited(ctx, tx, updated.ID); err != nil {
		return err
	}
	return indexEvent(ctx, tx, updated)
}

func indexEvent(ctx context.Context, tx pgx.Tx, event api.Event) error {
	return textsearch.Index(ctx, tx, textsearch.Document{
		ID: event.ID, Type: api.PostTypeEvent, Title: event.Title, Body: event.Description, Keywords: []string{event.Venue},
	})
}
