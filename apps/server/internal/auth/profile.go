package auth

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/contact"
	"rambla/internal/database"
)

// GetMe implements GET /me.
func (h *Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := LoadUser(ctx, h.Pool, GetViewer(ctx).ID)
	return api.GetMe200JSONResponse(user), err
}

// UpdateMe implements PATCH /me.
func (h *Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	viewer, patch := GetViewer(ctx), request.Body
	// The display name appears on a member's posts, so changing it counts as an edit.
	if viewer.IsBanned && patch.DisplayName != nil && *patch.DisplayName != viewer.DisplayName {
		return nil, viewer.Authorize(AccessMember)
	}
	phone, err := contact.NormalizePhone("phone", database.ToPointer(patch.Phone))
	if err != nil {
		return nil, err
	}
	_, err = h.Pool.Exec(ctx, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			home_city = coalesce($3, home_city),
			is_resident = coalesce($4, is_resident),
			language = coalesce($5, language),
			arrival_month = CASE WHEN $6 THEN $7 ELSE arrival_month END,
			phone = CASE WHEN $8 THEN $9 ELSE phone END
		WHERE id = $1`,
		viewer.ID, patch.DisplayName, patch.HomeCity, patch.IsResident, patch.Language,
		patch.ArrivalMonth.IsSpecified(), database.ToPointer(patch.ArrivalMonth), patch.Phone.IsSpecified(), phone)
	if err != nil {
		return nil, fmt.Errorf("update user %s: %w", viewer.ID, err)
	}
	user, err := LoadUser(ctx, h.Pool, viewer.ID)
	return api.UpdateMe200JSONResponse(user), err
}

// LoadUser returns an account with its private fields. Only its owner may receive it.
func LoadUser(ctx context.Context, db database.Querier, userID uuid.UUID) (api.User, error) {
	user := api.User{ID: userID}
	var displayName, phone, arrivalMonth *string
	err := db.QueryRow(ctx, `
		SELECT email, email_confirmed, password_hash IS NOT NULL, display_name, phone, home_city, arrival_month,
			is_resident, language, role, banned, created_at
		FROM users WHERE id = $1`, userID,
	).Scan(&user.Email, &user.EmailConfirmed, &user.HasPassword, &displayName, &phone, &user.HomeCity, &arrivalMonth,
		&user.IsResident, &user.Language, &user.Role, &user.Banned, &user.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.User{}, ErrUnauthenticated // The account was deleted during the request.
	}
	if err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	user.DisplayName = database.ToNullable(displayName)
	user.Phone = database.ToNullable(phone)
	user.ArrivalMonth = database.ToNullable(arrivalMonth)
	user.IsProfileComplete = displayName != nil
	return user, nil
}

// GrantModerator gives the moderator role to the account registered with email.
func GrantModerator(ctx context.Context, db database.Querier, email string) error {
	result, err := db.Exec(ctx, `UPDATE users SET role = 'moderator' WHERE email = $1`, normalizeEmail(email))
	if err != nil {
		return fmt.Errorf("grant moderator role: %w", err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("no account has the email %q; sign up in the app first", email)
	}
	return nil
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
