package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database"
)

// GetMe implements GET /me.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := LoadUser(ctx, h.Pool, GetViewer(ctx).ID)
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe implements PATCH /me.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	userID, patch := GetViewer(ctx).ID, request.Body
	_, err := h.Pool.Exec(ctx, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			home_city = coalesce($3, home_city),
			is_resident = coalesce($4, is_resident),
			language = coalesce($5, language),
			arrival_month = CASE WHEN $6 THEN $7 ELSE arrival_month END
		WHERE id = $1`,
		userID, patch.DisplayName, patch.HomeCity, patch.IsResident, patch.Language,
		patch.ArrivalMonth.IsSpecified(), database.ToPointer(patch.ArrivalMonth))
	if err != nil {
		return nil, fmt.Errorf("update user %s: %w", userID, err)
	}
	user, err := LoadUser(ctx, h.Pool, userID)
	return api.UpdateMe200JSONResponse(user), err
}

// LoadUser returns an account with its private fields. Only its owner may receive it.
func LoadUser(ctx context.Context, db database.Querier, userID uuid.UUID) (api.User, error) {
	user := api.User{ID: userID}
	var displayName, phone, arrivalMonth *string
	err := db.QueryRow(ctx, `
		SELECT email, display_name, phone, home_city, arrival_month, is_resident, language, role, banned, created_at
		FROM users WHERE id = $1`, userID,
	).Scan(&user.Email, &displayName, &phone, &user.HomeCity, &arrivalMonth, &user.IsResident, &user.Language, &user.Role, &user.Banned, &user.CreatedAt)
	if err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	user.DisplayName = database.ToNullable(displayName)
	user.Phone = database.ToNullable(phone)
	user.ArrivalMonth = database.ToNullable(arrivalMonth)
	user.IsProfileComplete = displayName != nil
	return user, nil
}
