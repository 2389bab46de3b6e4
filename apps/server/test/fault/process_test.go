package fault_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

// poolSize is each process's number of database connections.
const poolSize = 4

// deployment is a database and a photo directory, which any number of processes can share.
type deployment struct {
	t              *testing.T
	pool           *pgxpool.Pool
	databaseURL    *url.URL
	photoDirectory string
}

func createDeployment(t *testing.T) deployment {
	return createDeploymentOnPool(t, databasetest.Open(t))
}

func createDeploymentOnPool(t *testing.T, pool *pgxpool.Pool) deployment {
	databaseURL, err := url.Parse(pool.Config().ConnString())
	require.NoError(t, err)
	return deployment{t: t, pool: pool, databaseURL: databaseURL, photoDirectory: t.TempDir()}
}

// process is a running `rambla serve`. It is killed when the test ends.
type process struct {
	*servertest.Server
	t       *testing.T
	command *exec.Cmd
	logPath string
}

func (d deployment) startProcess(settings ...string) *process {
	p := &process{t: d.t, command: exec.CommandContext(d.t.Context(), binaryPath, "serve"), logPath: filepath.Join(d.t.TempDir(), "log")}
	logFile, err := os.Create(p.logPath)
	require.NoError(d.t, err)
	defer logFile.Close()
	databaseURL, query := *d.databaseURL, d.databaseURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(poolSize))
	databaseURL.RawQuery = query.Encode()
	p.command.Stderr = logFile
	// The empty values keep a developer's own settings away from the process.
	p.command.Env = slices.Concat(os.Environ(), []string{
		"DATABASE_URL=" + databaseURL.String(), "PHOTO_DIRECTORY=" + d.photoDirectory, "JWT_SECRET=" + servertest.JWTSecret,
		"LISTEN_ADDRESS=127.0.0.1:0", "LOG_LEVEL=debug", "METRICS_ADDRESS=", "SMTP_URL=", "GOOGLE_CLIENT_IDS=",
	}, settings)
	require.NoError(d.t, p.command.Start())
	d.t.Cleanup(func() {
		_ = p.command.Wait() // The error is the kill signal, or a second call.
		if d.t.Failed() {
			p.printLog()
		}
	})
	p.Server = servertest.Attach(d.t, "http://"+p.waitForRecord("listening").Address, d.pool)
	return p
}

func (p *process) sendSignal(signal syscall.Signal) {
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// reconnectClient returns a client of this process with the session of client.
func (p *process) reconnectClient(t *testing.T, client *servertest.Client) *servertest.Client {
	return p.ForSubtest(t).Visitor.WithToken(client.Token)
}

type logRecord struct {
	Message     string `json:"msg"`
	RequestID   string `json:"request_id"`
	ScheduledAt string `json:"scheduled_at"`
	Address     string
	Job         string
	Route       string
	Status      int
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

func (p *process) printLog() {
	for line := range strings.Lines(p.readLog()) {
		if !strings.Contains(line, `"level":"DEBUG"`) {
			p.t.Log(strings.TrimSpace(line))
		}
	}
}

func (p *process) findRecords(message string) (records []logRecord) {
	for line := range strings.Lines(p.readLog()) {
		var record logRecord
		// The last line may be incomplete.
		if json.Unmarshal([]byte(line), &record) == nil && record.Message == message {
			records = append(records, record)
		}
	}
	return records
}

func (p *process) waitForRecord(message string) logRecord {
	servertest.WaitUntil(p.t, "the log has "+message, func() bool { return len(p.findRecords(message)) > 0 })
	return p.findRecords(message)[0]
}

const metricsSetting = "METRICS_ADDRESS=127.0.0.1:0"

// readMetrics requires a process started with metricsSetting.
func (p *process) readMetrics() string {
	status, body := servertest.FetchURL(p.t, "http://"+p.waitForRecord("serving metrics").Address+"/metrics")
	require.Equal(p.t, http.StatusOK, status)
	return body
}

// fetchStatus requests a path outside the API.
func (p *process) fetchStatus(path string) int {
	status, _ := servertest.FetchURL(p.t, p.URL+path)
	return status
}
