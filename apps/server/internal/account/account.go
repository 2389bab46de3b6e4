// Package account exports and deletes everything that belongs to an account, across features.
package account

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/photo"
	"rambla/internal/post"
)

// Handler implements the operations tagged account.
type Handler struct {
	Pool   *pgxpool.Pool
	Posts  post.Registry
	Photos *photo.Store
	Logger *slog.Logger
	// Exporters add the records that are not posts to an export, each under its key.
	Exporters map[string]Exporter
}
