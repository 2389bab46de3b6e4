// Package fault_test runs the production binary as real processes, and injects faults around them.
package fault_test

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "rambla-fault")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "rambla")
	build := exec.CommandContext(context.Background(), "go", "build", "-buildvcs=false", "-o", binaryPath, "rambla/cmd/rambla")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("build cmd/rambla: %v\n%s", err, output)
	}
	databasetest.Main(m)
}

type thread struct {
	id                uuid.UUID
	path, answersPath string
}

func createThread(asker *servertest.Client) thread {
	id := asker.CreateRecord("/questions", servertest.BuildQuestionBody())
	return thread{id: id, path: "/questions/" + id.String(), answersPath: "/questions/" + id.String() + "/answers"}
}

func (t thread) createAnswer(client *servertest.Client) uuid.UUID {
	return client.CreateRecord(t.answersPath, servertest.BuildAnswerBody())
}

func queryColumn[T any](t *testing.T, pool *pgxpool.Pool, sql string) []T {
	values, err := database.QueryRows(t.Context(), pool, pgx.RowTo[T], sql)
	require.NoError(t, err)
	return values
}

// readAnswer returns the answer in the socket's next event.
func readAnswer(socket *servertest.Socket) api.Answer {
	return servertest.ReadMessage[struct{ Answer api.Answer }](socket).Answer
}
