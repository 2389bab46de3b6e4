package auth

import (
	"context"
	"fmt"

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
