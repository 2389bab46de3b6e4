package main

import (
	"context"
	"log/slog"
	"os"

	"rambla/internal/config"
	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
)

const passwordHashCost = 11

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	return httpserver.ListenAndServe(ctx, httpserver.Options{
		Config:           settings,
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		RateLimits:       ratelimit.NewDefaultConfig(),
		PasswordHashCost: passwordHashCost,
	})
}
