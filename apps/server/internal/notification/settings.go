package notification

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

// GetNotificationSettings implements GET /me/notification-settings.
func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := loadSettings(ctx, h.Pool, auth.GetViewer(ctx).ID)
	return api.GetNotificationSettings200JSONResponse(settings), err
}

// UpdateNotificationSettings implements PATCH /me/notification-settings.
func (h *Handler) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	userID, patch := auth.GetViewer(ctx).ID, request.Body
	if patch.MailEnabled != nil && *patch.MailEnabled {
		user, err := auth.LoadUser(ctx, h.Pool, userID)
		if err != nil {
			return nil, err
		}
		if !user.EmailConfirmed {
			return nil, apierror.NewConflict("email_not_confirmed", "mailEnabled requires a confirmed email address")
		}
	}
	var batch pgx.Batch
	batch.Queue(`INSERT INTO notification_settings (user_id) VALUES ($1) ON CONFLICT DO NOTHING`, userID)
	batch.Queue(`
		UPDATE notification_settings SET
			disabled_kinds = coalesce($2, disabled_kinds), help_topics = coalesce($3, help_topics),
			help_cities = coalesce($4, help_cities), mail_enabled = coalesce($5, mail_enabled)
		WHERE user_id = $1`, userID, patch.DisabledKinds, patch.HelpTopics, patch.HelpCities, patch.MailEnabled)
	if err := h.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("update notification settings of user %s: %w", userID, err)
	}
	settings, err := loadSettings(ctx, h.Pool, userID)
	return api.UpdateNotificationSettings200JSONResponse(settings), err
}

func loadSettings(ctx context.Context, db database.Querier, userID uuid.UUID) (api.NotificationSettings, error) {
	var settings api.NotificationSettings
	err := db.QueryRow(ctx, `
		SELECT coalesce(disabled_kinds, '{}'), coalesce(help_topics, '{}'), coalesce(help_cities, '{}'), coalesce(mail_enabled, false)
		FROM (SELECT) AS defaults LEFT JOIN notification_settings ON user_id = $1`, userID,
	).Scan(&settings.DisabledKinds, &settings.HelpTopics, &settings.HelpCities, &settings.MailEnabled)
	if err != nil {
		return settings, fmt.Errorf("load notification settings of user %s: %w", userID, err)
	}
	return settings, nil
}

// ExportSettings returns the viewer's settings.
func ExportSettings(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return loadSettings(ctx, db, viewer.ID)
}

// DisableMail turns off the digest of the member whose unsubscribe link holds token, or returns a 404.
func DisableMail(ctx context.Context, db database.Querier, token uuid.UUID) error {
	result, err := db.Exec(ctx, `UPDATE notification_settings SET mail_enabled = false WHERE unsubscribe_token = $1`, token)
	if err == nil && result.RowsAffected() == 0 {
		return apierror.NewNotFound("subscription", "for this token")
	}
	return err
}
