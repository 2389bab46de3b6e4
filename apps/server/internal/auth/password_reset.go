package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
)

// RequestPasswordReset implements POST /auth/password-reset.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Codes.SendCode(ctx, PurposePasswordReset, request.Body.Email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (h *Handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	// Hashing comes first, so that a refused password does not consume the code.
	passwordHash, err := h.hashPassword("password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	userID, err := h.Codes.RedeemCode(ctx, PurposePasswordReset, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	session, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Session, error) {
		// A Google account that registered the address without proof may belong to someone else.
		_, err := tx.Exec(ctx, `
			UPDATE users SET password_hash = $2, email_confirmed = true,
				google_subject = CASE WHEN email_confirmed THEN google_subject END
			WHERE id = $1`, userID, passwordHash)
		if err != nil {
			return api.Session{}, fmt.Errorf("reset password of user %s: %w", userID, err)
		}
		if err := revokeSessions(ctx, tx, userID, uuid.Nil); err != nil {
			return api.Session{}, err
		}
		return h.startSession(ctx, tx, userID)
	})
	return api.ConfirmPasswordReset200JSONResponse(session), err
}
