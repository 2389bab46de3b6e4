package auth

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/ratelimit"
)

// Handler implements the operations tagged auth.
type Handler struct {
	Pool     *pgxpool.Pool
	Sessions *Sessions
	Limiter  *ratelimit.Limiter
	// PasswordHashCost is the bcrypt cost of new password hashes.
	PasswordHashCost int
}
