// Package alert implements saved rental filters that notify their owner of new matches.
package alert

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
	"rambla/internal/listing"
)

const maxAlertCount = 20

// Handler implements the operations tagged alert.
type Handler struct {
	Pool *pgxpool.Pool
}

// ListAlerts implements GET /me/alerts.
func (h *Handler) ListAlerts(ctx context.Context, _ api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	alerts, err := loadAlerts(ctx, h.Pool, auth.GetViewer(ctx).ID)
	return api.ListAlerts200JSONResponse{Items: alerts}, err
}

// CreateAlert implements POST /me/alerts.
func (h *Handler) CreateAlert(ctx context.Context, request api.CreateAlertRequestObject) (api.CreateAlertResponseObject, error) {
	userID, filters := auth.GetViewer(ctx).ID, request.Body.Filters
	if err := listing.ApplyFilters(&database.Filter{}, filters); err != nil {
		return nil, err
	}
	alert, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Alert, error) {
		rows, _ := tx.Query(ctx, `
			INSERT INTO alerts (user_id, filters) VALUES ($1, $2)
			ON CONFLICT (user_id, filters) DO UPDATE SET filters = excluded.filters
			RETURNING id, filters, created_at`, userID, filters)
		alert, err := pgx.CollectOneRow(rows, pgx.RowToStructByName[api.Alert])
		if err != nil {
			return alert, fmt.Errorf("insert alert of user %s: %w", userID, err)
		}
		alerts, err := loadAlerts(ctx, tx, userID)
		if len(alerts) > maxAlertCount {
			return alert, apierror.NewConflict("too_many_alerts", "the limit of %d alerts is reached", maxAlertCount)
		}
		return alert, err
	})
	return api.CreateAlert201JSONResponse(alert), err
}

// DeleteAlert implements DELETE /me/alerts/{id}.
func (h *Handler) DeleteAlert(ctx context.Context, request api.DeleteAlertRequestObject) (api.DeleteAlertResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `DELETE FROM alerts WHERE id = $1 AND user_id = $2`, request.ID, auth.GetViewer(ctx).ID)
	return api.DeleteAlert204Response{}, err
}

// ExportRecords returns the viewer's alerts.
func ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return loadAlerts(ctx, db, viewer.ID)
}

func loadAlerts(ctx context.Context, db database.Querier, userID uuid.UUID) ([]api.Alert, error) {
	alerts, err := database.QueryRows(ctx, db, pgx.RowToStructByName[api.Alert],
		`SELECT id, filters, created_at FROM alerts WHERE user_id = $1 ORDER BY created_at DESC`, userID)
	if err != nil {
		return nil, fmt.Errorf("load alerts of user %s: %w", userID, err)
	}
	return alerts, nil
}
