package telemetry

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"
)

const slowRequestDuration = 5 * time.Second

// Observer is the outermost handler. It assigns each request an ID, recovers from a panic, and
// records the outcome. It records the route's pattern and never the URL, which holds users' input.
type Observer struct {
	Handler http.Handler
	Logger  *slog.Logger
	// Metrics is nil when metrics are off.
	Metrics *Metrics
	// WritePanicResponse responds to a request whose handler panicked before it wrote a status.
	WritePanicResponse func(w http.ResponseWriter)
}

func (o *Observer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	startTime, requestID := time.Now(), generateRequestID()
	w.Header().Set(RequestIDHeader, requestID)
	r = r.WithContext(context.WithValue(r.Context(), requestIDKey{}, requestID))
	recorder := &statusRecorder{ResponseWriter: w}
	defer o.recordRequest(recorder, r, startTime)
	defer o.recoverPanic(recorder, r)
	o.Handler.ServeHTTP(recorder, r)
}

func (o *Observer) recoverPanic(recorder *statusRecorder, r *http.Request) {
	value := recover()
	if value == nil {
		return
	}
	o.Logger.ErrorContext(r.Context(), "handler panicked", "route", r.Pattern, "panic", fmt.Sprint(value), "stack", string(debug.Stack()))
	if recorder.status != 0 {
		panic(http.ErrAbortHandler) // Closes the connection, so that a partial body is not taken as complete.
	}
	o.WritePanicResponse(recorder)
}

func (o *Observer) recordRequest(recorder *statusRecorder, r *http.Request, startTime time.Time) {
	route, status, duration := cmp.Or(r.Pattern, "unmatched"), cmp.Or(recorder.status, http.StatusOK), time.Since(startTime)
	if o.Metrics != nil {
		o.Metrics.observeRequest(route, status, duration)
	}
	level := slog.LevelDebug
	if status >= http.StatusInternalServerError || duration >= slowRequestDuration {
		level = slog.LevelWarn
	}
	o.Logger.LogAttrs(r.Context(), level, "request finished",
		slog.String("route", route), slog.Int("status", status), slog.Int64("duration_ms", duration.Milliseconds()))
}

type statusRecorder struct {
	http.ResponseWriter
	// status is 0 until the response has started.
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = cmp.Or(r.status, status)
	r.ResponseWriter.WriteHeader(status)
}

func (r *statusRecorder) Write(content []byte) (int, error) {
	r.status = cmp.Or(r.status, http.StatusOK)
	return r.ResponseWriter.Write(content)
}

// Unwrap lets http.ResponseController reach the connection.
func (r *statusRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}
