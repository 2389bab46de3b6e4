package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"

	"rambla/internal/auth/google"
	"rambla/internal/config"
	"rambla/internal/httpserver"
	"rambla/internal/mail"
	"rambla/internal/ratelimit"
)

const passwordHashCost = 11

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	options := httpserver.Options{
		Config:           settings,
		Logger:           slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		RateLimits:       ratelimit.NewDefaultConfig(),
		PasswordHashCost: passwordHashCost,
	}
	if settings.SMTPURL != "" {
		if options.MailSender, err = mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom); err != nil {
			return err
		}
	}
	if len(settings.GoogleClientIDs) > 0 {
		if options.GoogleVerifier, err = google.NewVerifier(ctx, settings.GoogleClientIDs, http.DefaultClient); err != nil {
			return err
		}
	}
	return httpserver.ListenAndServe(ctx, options)
}
