package httpserver

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/auth"
	"rambla/internal/jobs"
	"rambla/internal/ratelimit"
)

// The aliases give the embedded fields of apiHandlers distinct names.
type (
	authHandler = auth.Handler
)

// apiHandlers implements api.StrictServerInterface through the features' handlers.
type apiHandlers struct {
	*authHandler
}

type application struct {
	handler http.Handler
	// workers run until their context is cancelled, and then return nil.
	workers       []func(ctx context.Context) error
	scheduledJobs []jobs.Job
}

// assembleApplication is the one function that knows every feature.
func assembleApplication(_ context.Context, pool *pgxpool.Pool, limiter *ratelimit.Limiter, options Options) (application, error) {
	sessions := &auth.Sessions{Pool: pool, Secret: []byte(options.Config.JWTSecret)}

	handlers := apiHandlers{
		authHandler: &auth.Handler{Pool: pool, Sessions: sessions, Limiter: limiter, PasswordHashCost: options.PasswordHashCost},
	}

	mux := http.NewServeMux()
	mountHealthRoutes(mux, pool)
	if err := mountAPI(mux, handlers, sessions, limiter, options); err != nil {
		return application{}, err
	}

	return application{
		handler: mux,
		scheduledJobs: []jobs.Job{
			{Name: "delete_expired_sessions", Schedule: "10 6 * * *", Run: sessions.DeleteExpired},
		},
	}, nil
}
