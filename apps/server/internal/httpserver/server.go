// Package httpserver assembles the features into the HTTP server.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"rambla/internal/auth"
	"rambla/internal/config"
	"rambla/internal/database"
	"rambla/internal/guide"
	"rambla/internal/jobs"
	"rambla/internal/mail"
	"rambla/internal/ratelimit"
	"rambla/internal/telemetry"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = 90 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
	heapBallastBytes  = 48 << 20
)

// Options holds what differs between the entry points.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	RateLimits ratelimit.Config
	// PasswordHashCost is the bcrypt cost of new password hashes.
	PasswordHashCost int
	// MailSender is nil when mail is off.
	MailSender mail.Sender
	// GoogleVerifier is nil when Google sign-in is off.
	GoogleVerifier auth.GoogleVerifier
	// Middlewares wrap every route, innermost first.
	Middlewares []func(http.Handler) http.Handler
}

// ListenAndServe connects to the database, applies pending migrations, inserts the starter guides and calls Serve.
func ListenAndServe(ctx context.Context, options Options) error {
	// A collection starts when the heap has doubled, which for a few MB is many times a second. The
	// ballast adds a fixed margin, where a higher GOGC would also multiply the memory of uploads and sockets.
	heapBallast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(heapBallast)

	pool, err := database.Connect(ctx, options.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(pool); err != nil {
		return err
	}
	if err := guide.InsertStarterGuides(ctx, pool); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	return Serve(ctx, listener, pool, options)
}

// Serve runs the HTTP server, the background workers and the scheduled jobs. When ctx is cancelled
// it lets the running requests finish and returns.
func Serve(ctx context.Context, listener net.Listener, pool *pgxpool.Pool, options Options) error {
	defer listener.Close()
	options.Logger = telemetry.AddRequestIDs(options.Logger)
	limiter, err := ratelimit.NewLimiter(options.RateLimits)
	if err != nil {
		return err
	}
	defer limiter.Close()
	app, err := assembleApplication(pool, limiter, options)
	if err != nil {
		return err
	}
	for _, wrapHandler := range options.Middlewares {
		app.handler = wrapHandler(app.handler)
	}
	observer := &telemetry.Observer{
		Handler: app.handler, Logger: options.Logger,
		WritePanicResponse: func(w http.ResponseWriter) { writeProblem(w, errInternal) },
	}

	group, ctx := errgroup.WithContext(ctx)
	if options.Config.MetricsAddress != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.Config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("open METRICS_ADDRESS: %w", err)
		}
		options.Logger.InfoContext(ctx, "serving metrics", "address", metricsListener.Addr().String())
		observer.Metrics = telemetry.NewMetrics(pool, app.countSockets)
		group.Go(func() error { return serveHTTP(ctx, metricsListener, observer.Metrics.BuildHandler(), options.Logger) })
	}
	for _, runWorker := range app.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	group.Go(func() error { return jobs.RunScheduler(ctx, pool, options.Logger, app.scheduledJobs) })
	options.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	group.Go(func() error { return serveHTTP(ctx, listener, observer, options.Logger) })
	return group.Wait()
}

// serveHTTP returns once ctx is cancelled and the running requests have finished.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	logger.WarnContext(ctx, "closing connections that outlasted the shutdown timeout")
	return server.Close()
}
