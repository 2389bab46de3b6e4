package httpserver_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/auth"
	"rambla/internal/httpserver"
	"rambla/internal/servertest"
)

type panickingVerifier struct{}

func (panickingVerifier) VerifyToken(context.Context, string) (auth.GoogleIdentity, error) {
	panic("verifier failed")
}

func TestPanicInAHandlerBecomesA500Problem(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) {
		options.Logger, options.GoogleVerifier = slog.New(slog.DiscardHandler), panickingVerifier{}
	})

	server.Visitor.Post("/auth/google", servertest.Body{"idToken": "token"}).RequireProblem(http.StatusInternalServerError, "internal")
}

func TestPanicAfterTheResponseStartedClosesTheConnection(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) {
		options.Logger = slog.New(slog.DiscardHandler)
		options.Middlewares = append(options.Middlewares, func(http.Handler) http.Handler {
			return http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
				w.WriteHeader(http.StatusOK)
				panic("encoder failed")
			})
		})
	})

	_, err := server.Visitor.TrySendJSON(http.MethodGet, "/questions", nil)

	require.Error(t, err)
}
