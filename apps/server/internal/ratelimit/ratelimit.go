// Package ratelimit counts requests in fixed windows. Counters live in the memory of one instance.
package ratelimit

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"rambla/internal/apierror"
)

// Rule allows Count requests in each period of length Window.
type Rule struct {
	Count  uint64
	Window time.Duration
}

// Config maps a limit's name, as used by x-rate-limit in the contract, to its rule.
type Config map[string]Rule

// NewDefaultConfig returns the production limits. A public operation is counted per client address,
// which many phones can share; any other operation is counted per account.
func NewDefaultConfig() Config {
	return Config{
		"auth":   {Count: 300, Window: time.Minute},
		"post":   {Count: 120, Window: time.Hour},
		"report": {Count: 60, Window: time.Hour},
		"upload": {Count: 300, Window: time.Hour},
		"export": {Count: 10, Window: time.Hour},
		// Any write that names no other limit: edits, votes, saves, deletions, moderation.
		"write": {Count: 300, Window: time.Minute},
		// Package auth counts these per email address: wrong passwords, and mailed codes of one purpose.
		"password": {Count: 10, Window: 15 * time.Minute},
		"code":     {Count: 5, Window: time.Hour},
	}
}

// Scale returns a copy that allows factor times as many requests.
func (c Config) Scale(factor uint64) Config {
	scaled := Config{}
	for name, rule := range c {
		scaled[name] = Rule{Count: rule.Count * factor, Window: rule.Window}
	}
	return scaled
}

// Limiter enforces the rules of a Config.
type Limiter struct {
	stores map[string]limiter.Store
}

// NewLimiter returns a Limiter for config. The caller must Close it.
func NewLimiter(config Config) (*Limiter, error) {
	stores := map[string]limiter.Store{}
	for name, rule := range config {
		store, err := memorystore.New(&memorystore.Config{
			Tokens: rule.Count, Interval: rule.Window, SweepInterval: rule.Window, SweepMinTTL: 2 * rule.Window,
		})
		if err != nil {
			return nil, fmt.Errorf("create rate limit %q: %w", name, err)
		}
		stores[name] = store
	}
	return &Limiter{stores: stores}, nil
}

// CountRequest counts one request by key against the named limit, or returns a 429.
func (l *Limiter) CountRequest(ctx context.Context, name, key string) error {
	store, ok := l.stores[name]
	if !ok {
		return fmt.Errorf("rate limit %q is not configured", name)
	}
	count, _, resetTime, isAllowed, err := store.Take(ctx, key)
	if err != nil || isAllowed {
		return err
	}
	refusal := apierror.New(http.StatusTooManyRequests, "rate_limited", "%s limit of %d requests reached", name, count)
	refusal.RetryAfter = time.Until(time.Unix(0, int64(resetTime)))
	return refusal
}

// RefundRequest undoes a successful CountRequest, for a limit that counts only failures.
func (l *Limiter) RefundRequest(ctx context.Context, name, key string) error {
	return l.stores[name].Burst(ctx, key, 1)
}

// Close stops the goroutines that discard idle counters.
func (l *Limiter) Close() {
	for _, store := range l.stores {
		_ = store.Close(context.Background()) // A memory store returns no error.
	}
}
