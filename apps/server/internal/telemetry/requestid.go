// Package telemetry provides request IDs, the request log and Prometheus metrics.
package telemetry

import (
	"context"
	"log/slog"
	"math/rand/v2"
	"strconv"
)

// RequestIDHeader is set on every response. A client's own value is ignored, so that no client text reaches the log.
const RequestIDHeader = "X-Request-Id"

type requestIDKey struct{}

// generateRequestID returns 16 hexadecimal digits. The top bit is set to fix the length.
func generateRequestID() string {
	return strconv.FormatUint(rand.Uint64()|1<<63, 16)
}

// AddRequestIDs returns a logger that adds request_id to each record logged with a request's context.
func AddRequestIDs(logger *slog.Logger) *slog.Logger {
	return slog.New(requestIDHandler{logger.Handler()})
}

type requestIDHandler struct{ slog.Handler }

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record = record.Clone()
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attributes)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}
