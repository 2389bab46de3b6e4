package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/post"
)

const autoHideReportCount = 5

const reportColumns = `id, target_type, target_id, reason, note, created_at,
	CASE WHEN resolved_at IS NULL THEN 'open' ELSE 'resolved' END AS status`

// CreateReport implements POST /reports.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	viewer, input := auth.GetViewer(ctx), *request.Body
	report, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Report, error) {
		if input.TargetType != api.TargetTypeUser {
			return h.reportPost(ctx, tx, viewer, input)
		}
		if _, err := lockMember(ctx, tx, input.TargetID); err != nil {
			return api.Report{}, err
		}
		return insertReport(ctx, tx, viewer.ID, newMemberTarget(input.TargetID), input)
	})
	return api.CreateReport201JSONResponse(report), err
}

func (h *Handler) reportPost(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, input api.ReportInput) (api.Report, error) {
	reported, err := post.Lock(ctx, tx, viewer, api.PostType(input.TargetType), input.TargetID)
	if err != nil {
		return api.Report{}, err
	}
	report, err := insertReport(ctx, tx, viewer.ID, newPostTarget(reported), input)
	if err != nil || reported.IsHidden || reported.IsEditorial() {
		return report, err
	}
	openCount, commonReason, err := summarizeOpenReports(ctx, tx, reported.ID)
	if err != nil || openCount < autoHideReportCount {
		return report, err
	}
	if err := notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindPostHidden, PostID: &reported.ID}); err != nil {
		return report, err
	}
	return report, h.Posts.Hide(ctx, tx, reported, commonReason)
}

// insertReport returns the reporter's earlier report instead if that one is still open, or was
// resolved after the post's last edit.
func insertReport(ctx context.Context, tx pgx.Tx, reporterID uuid.UUID, reported target, input api.ReportInput) (api.Report, error) {
	if reported.SubjectID != nil && *reported.SubjectID == reporterID {
		return api.Report{}, apierror.NewForbidden("forbidden", "user %s cannot report their own %s", reporterID, reported.Type)
	}
	rows, _ := tx.Query(ctx, `
		SELECT `+reportColumns+` FROM reports
		WHERE reporter_id = $1 AND target_id = $2 AND (resolved_at IS NULL
			OR resolved_at > (SELECT coalesce(edited_at, '-infinity') FROM posts WHERE id = $2))
		ORDER BY created_at DESC`, reporterID, reported.ID)
	report, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[api.Report])
	if errors.Is(err, pgx.ErrNoRows) {
		if err := notifyOfFirstReport(ctx, tx, reporterID, reported); err != nil {
			return api.Report{}, err
		}
		rows, _ = tx.Query(ctx, `
			INSERT INTO reports (reporter_id, target_id, target_type, subject_id, reason, note, post_id)
			VALUES ($1, $2, $3, $4, $5, nullif($6, ''), (SELECT id FROM posts WHERE id = $2))
			RETURNING `+reportColumns, reporterID, reported.ID, reported.Type, reported.SubjectID, input.Reason, input.Note)
		report, err = pgx.CollectOneRow(rows, pgx.RowToStructByName[api.Report])
	}
	if err != nil {
		return api.Report{}, fmt.Errorf("report %s %s: %w", reported.Type, reported.ID, err)
	}
	return report, nil
}

// notifyOfFirstReport tells the moderators, unless the target is already in their queue.
func notifyOfFirstReport(ctx context.Context, tx pgx.Tx, reporterID uuid.UUID, reported target) error {
	openCount, _, err := summarizeOpenReports(ctx, tx, reported.ID)
	if err != nil || openCount > 0 {
		return err
	}
	event := notification.Event{Kind: api.NotificationKindQueueItemAdded, ActorID: &reporterID}
	if reported.Type != api.TargetTypeUser {
		event.PostID = &reported.ID
	}
	return notification.Enqueue(ctx, tx, event)
}

func summarizeOpenReports(ctx context.Context, tx pgx.Tx, targetID uuid.UUID) (openCount int, commonReason string, err error) {
	err = tx.QueryRow(ctx, `
		SELECT count(*), coalesce(mode() WITHIN GROUP (ORDER BY reason), 'other')
		FROM reports WHERE target_id = $1 AND resolved_at IS NULL`, targetID).Scan(&openCount, &commonReason)
	if err != nil {
		return 0, "", fmt.Errorf("count open reports on %s: %w", targetID, err)
	}
	return openCount, commonReason, nil
}

// resolveReports reports whether targetID had any open report.
func resolveReports(ctx context.Context, tx pgx.Tx, targetID uuid.UUID) (bool, error) {
	result, err := tx.Exec(ctx, `UPDATE reports SET resolved_at = clock_timestamp() WHERE target_id = $1 AND resolved_at IS NULL`, targetID)
	if err != nil {
		return false, fmt.Errorf("resolve reports on %s: %w", targetID, err)
	}
	return result.RowsAffected() > 0, nil
}
