package telemetry

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var durationBuckets = []float64{0.001, 0.005, 0.025, 0.1, 0.25, 1, 5, 15}

// Metrics holds the metrics of one instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

// NewMetrics registers the request, connection pool, WebSocket, Go runtime and process metrics.
func NewMetrics(pool *pgxpool.Pool, countSockets func() int) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "rambla_websockets_open", Help: "Open WebSockets."},
		func() float64 { return float64(countSockets()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "rambla_database_connections_acquired", Help: "Pool connections in use."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "rambla_database_connections_max", Help: "Size limit of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "rambla_database_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	requestDurations := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name: "rambla_http_request_duration_seconds", Help: "Request durations by route pattern and status.", Buckets: durationBuckets,
	}, []string{"route", "status"})
	return &Metrics{registry: registry, requestDurations: requestDurations}
}

// BuildHandler returns a handler for GET /metrics.
func (m *Metrics) BuildHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

func (m *Metrics) observeRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}
