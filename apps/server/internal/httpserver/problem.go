package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/database"
)

var (
	errInternal    = apierror.New(http.StatusInternalServerError, "internal", "unexpected server error")
	errUnavailable = apierror.New(http.StatusServiceUnavailable, "unavailable", "the database is unavailable")
)

// writeError responds with err if it is an *apierror.Error. Any other error is logged and
// replaced, since its text is not meant for clients.
func writeError(logger *slog.Logger, w http.ResponseWriter, r *http.Request, err error) {
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		writeProblem(w, refusal)
		return
	}
	if errors.Is(r.Context().Err(), context.Canceled) {
		writeProblem(w, errUnavailable) // The client has disconnected.
		return
	}
	logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	if database.IsUnavailable(err) {
		writeProblem(w, errUnavailable)
		return
	}
	writeProblem(w, errInternal)
}

func writeProblem(w http.ResponseWriter, refusal *apierror.Error) {
	w.Header().Set("Content-Type", "application/problem+json")
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	w.WriteHeader(refusal.Status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(api.Problem{
		Title:       http.StatusText(refusal.Status),
		Status:      refusal.Status,
		Code:        refusal.Code,
		Detail:      refusal.Detail,
		FieldErrors: refusal.FieldErrors,
	})
}
