// Command dev is the server's development entry point. It passes in stand-ins for the hosted
// services, and limits high enough to load the demo content.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/rs/cors"
	"golang.org/x/crypto/bcrypt"

	"rambla/internal/config"
	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
)

var previewCORS = cors.New(cors.Options{
	AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
	AllowedHeaders: []string{"*"},
	ExposedHeaders: []string{"Retry-After"},
})

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load()
	if err != nil {
		return err
	}
	settings.ContactEmail = cmp.Or(settings.ContactEmail, "hola@rambla.example")
	return httpserver.ListenAndServe(ctx, httpserver.Options{
		Config:           settings,
		Logger:           slog.Default(),
		RateLimits:       ratelimit.NewDefaultConfig().Scale(100),
		PasswordHashCost: bcrypt.MinCost,
		MailSender:       logSender{},
		GoogleVerifier:   standInGoogleVerifier{},
		// The browser preview is served from another port. The phone app needs no CORS.
		Middlewares: []func(http.Handler) http.Handler{previewCORS.Handler},
	})
}
