package event

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// AddAttendance implements PUT /events/{id}/going.
func (h *Handler) AddAttendance(ctx context.Context, request api.AddAttendanceRequestObject) (api.AddAttendanceResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	err := database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		if _, err := post.LockPublic(ctx, tx, viewer, api.PostTypeEvent, request.ID); err != nil {
			return err
		}
		switch event, err := loadEvent(ctx, tx, viewer, request.ID); {
		case err != nil || event.IsGoing:
			return err
		case event.Status == api.EventStatusCancelled:
			return apierror.NewConflict("event_cancelled", "event %s is cancelled", event.ID)
		case !event.EndAt.After(time.Now()):
			return apierror.NewConflict("event_ended", "event %s has ended", event.ID)
		}
		_, err := tx.Exec(ctx, `
			WITH added AS (INSERT INTO event_attendees (event_id, user_id) VALUES ($1, $2))
			UPDATE events SET going_count = going_count + 1 WHERE id = $1`, request.ID, viewer.ID)
		if err != nil {
			return fmt.Errorf("add attendee to event %s: %w", request.ID, err)
		}
		return nil
	})
	return api.AddAttendance204Response{}, err
}

// RemoveAttendance implements DELETE /events/{id}/going.
func (h *Handler) RemoveAttendance(ctx context.Context, request api.RemoveAttendanceRequestObject) (api.RemoveAttendanceResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	err := database.RunTransaction(ctx, h.Pool, func(tx pgx.Tx) error {
		if _, err := post.Lock(ctx, tx, viewer, api.PostTypeEvent, request.ID); err != nil {
			return err
		}
		return deleteAttendees(ctx, tx, "user_id = $1 AND event_id = $2", viewer.ID, request.ID)
	})
	return api.RemoveAttendance204Response{}, err
}

// deleteAttendees deletes the rows of one user that match condition and decrements their events' counts.
func deleteAttendees(ctx context.Context, tx pgx.Tx, condition string, arguments ...any) error {
	_, err := tx.Exec(ctx, `
		WITH deleted AS (DELETE FROM event_attendees WHERE `+condition+` RETURNING event_id)
		UPDATE events SET going_count = going_count - 1 FROM deleted WHERE events.id = deleted.event_id`, arguments...)
	if err != nil {
		return fmt.Errorf("delete event attendees: %w", err)
	}
	return nil
}
