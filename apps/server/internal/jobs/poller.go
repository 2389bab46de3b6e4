package jobs

import (
	"context"
	"log/slog"
	"time"
)

const minFailureDelay = 2 * time.Second

// NewPoller returns a worker that calls drainQueue every interval until its context is cancelled.
func NewPoller(logger *slog.Logger, name string, interval time.Duration, drainQueue func(ctx context.Context) error) func(ctx context.Context) error {
	return func(ctx context.Context) error {
		for {
			delay := interval
			if err := drainQueue(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "worker failed", "worker", name, "error", err)
				delay = max(interval, minFailureDelay)
			}
			select {
			case <-ctx.Done():
				return nil
			case <-time.After(delay):
			}
		}
	}
}
