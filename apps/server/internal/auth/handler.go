package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/ratelimit"
)

// Handler implements the operations tagged auth.
type Handler struct {
	Pool     *pgxpool.Pool
	Sessions *Sessions
	Codes    *Codes
	Limiter  *ratelimit.Limiter
	// GoogleVerifier is nil when Google sign-in is off.
	GoogleVerifier GoogleVerifier
	// PasswordHashCost is the bcrypt cost of new password hashes.
	PasswordHashCost int
}

// SignOut implements POST /auth/sign-out.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	_, err := h.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, GetViewer(ctx).SessionID)
	return api.SignOut204Response{}, err
}

func (h *Handler) startSession(ctx context.Context, db database.Querier, userID uuid.UUID) (api.Session, error) {
	token, err := h.Sessions.IssueToken(ctx, db, userID)
	if err != nil {
		return api.Session{}, err
	}
	user, err := LoadUser(ctx, db, userID)
	return api.Session{Token: token, User: user}, err
}
