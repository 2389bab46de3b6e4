// Package batch lets concurrent requests share database statements.
package batch

import (
	"context"
	"errors"
	"sync"
	"time"
)

const (
	// maxDelay is how long a batch waits for an earlier one, so a slow batch does not delay the rest.
	maxDelay = 2 * time.Millisecond
	// runTimeout matches the timeout of an HTTP request.
	runTimeout = 15 * time.Second
)

var errPanicked = errors.New("the batch of this request panicked")

// RunFunc handles a batch, and returns one result per request in the same order.
type RunFunc[Request, Result any] func(ctx context.Context, requests []Request) ([]Result, error)

// Collector gathers the requests that arrive while earlier batches run, and runs them as the next batch.
// On an idle server a request runs alone and at once. A request never joins a batch that has
// started, so its result is never older than itself. The zero value is ready to use.
type Collector[Request, Result any] struct {
	// Concurrency is the number of batches that run without a delay. The default is 1.
	Concurrency int

	mutex sync.Mutex
	// open is the batch that requests can still join, or nil.
	open *batch[Request, Result]
	// semaphore has one element per running batch, except those that started after maxDelay.
	semaphore chan struct{}
}

type batch[Request, Result any] struct {
	requests []Request
	// done is closed once results and err are set.
	done    chan struct{}
	results []Result
	err     error
}

// Submit adds request to a batch and returns its result. Every caller must pass an equivalent
// runBatch, since only that of a batch's first request is called.
func (c *Collector[Request, Result]) Submit(ctx context.Context, request Request, runBatch RunFunc[Request, Result]) (result Result, err error) {
	if ctx.Err() != nil {
		return result, ctx.Err()
	}
	joined, index := c.joinBatch(request)
	if index == 0 {
		// The other requests need their results even if this one is cancelled.
		c.executeBatch(context.WithoutCancel(ctx), joined, runBatch)
	}
	select {
	case <-joined.done:
	case <-ctx.Done():
		return result, ctx.Err()
	}
	if joined.err != nil {
		return result, joined.err
	}
	return joined.results[index], nil
}

func (c *Collector[Request, Result]) joinBatch(request Request) (joined *batch[Request, Result], index int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.semaphore == nil {
		c.semaphore = make(chan struct{}, max(c.Concurrency, 1))
	}
	if c.open == nil {
		c.open = &batch[Request, Result]{done: make(chan struct{})}
	}
	c.open.requests = append(c.open.requests, request)
	return c.open, len(c.open.requests) - 1
}

func (c *Collector[Request, Result]) executeBatch(ctx context.Context, current *batch[Request, Result], runBatch RunFunc[Request, Result]) {
	defer close(current.done)
	select {
	case c.semaphore <- struct{}{}:
		defer func() { <-c.semaphore }()
	case <-time.After(maxDelay):
	}
	c.mutex.Lock()
	c.open = nil
	c.mutex.Unlock()

	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	current.err = errPanicked // Replaced unless runBatch panics.
	current.results, current.err = runBatch(ctx, current.requests)
}
