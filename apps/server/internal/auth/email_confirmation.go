package auth

import (
	"context"
	"fmt"

	"rambla/internal/api"
)

// RequestEmailConfirmation implements POST /me/email-confirmation.
func (h *Handler) RequestEmailConfirmation(ctx context.Context, _ api.RequestEmailConfirmationRequestObject) (api.RequestEmailConfirmationResponseObject, error) {
	user, err := LoadUser(ctx, h.Pool, GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.RequestEmailConfirmation204Response{}, h.Codes.SendCode(ctx, PurposeEmailConfirmation, user.Email)
}

// ConfirmEmail implements POST /me/email-confirmation/confirm.
func (h *Handler) ConfirmEmail(ctx context.Context, request api.ConfirmEmailRequestObject) (api.ConfirmEmailResponseObject, error) {
	user, err := LoadUser(ctx, h.Pool, GetViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	if _, err := h.Codes.RedeemCode(ctx, PurposeEmailConfirmation, user.Email, request.Body.Code); err != nil {
		return nil, err
	}
	if _, err := h.Pool.Exec(ctx, `UPDATE users SET email_confirmed = true WHERE id = $1`, user.ID); err != nil {
		return nil, fmt.Errorf("confirm email of user %s: %w", user.ID, err)
	}
	user.EmailConfirmed = true
	return api.ConfirmEmail200JSONResponse(user), nil
}
