// Package moderation implements reports, blocks, the moderators' queue and their actions.
package moderation

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/post"
)

// Handler implements the operations tagged moderation.
type Handler struct {
	Pool  *pgxpool.Pool
	Posts post.Registry
}
