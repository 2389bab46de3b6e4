// Command rambla is the Rambla server and its administration commands.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/config"
	"rambla/internal/database"
	"rambla/internal/geocoding"
	"rambla/internal/guide"
)

const usage = `Usage:
  rambla serve                      apply pending migrations, then serve
  rambla migrate                    apply pending migrations
  rambla grant-moderator EMAIL      make an existing account a moderator
  rambla import-gazetteer FILE...   load official address files, plain or gzipped

Settings are environment variables; see docs/configuration.md.`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "rambla:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) == 0 {
		return fmt.Errorf("missing command\n%s", usage)
	}
	switch command, operands := arguments[0], arguments[1:]; {
	case command == "serve" && len(operands) == 0:
		return runServer(ctx)
	case command == "migrate" && len(operands) == 0:
		return runOnDatabase(ctx, func(pool *pgxpool.Pool) error { return guide.InsertStarterGuides(ctx, pool) })
	case command == "grant-moderator" && len(operands) == 1:
		return runOnDatabase(ctx, func(pool *pgxpool.Pool) error { return grantModerator(ctx, pool, operands[0]) })
	case command == "import-gazetteer" && len(operands) > 0:
		return runOnDatabase(ctx, func(pool *pgxpool.Pool) error { return geocoding.ImportFiles(ctx, pool, operands, os.Stdout) })
	case command == "help" || command == "-h" || command == "--help":
		fmt.Println(usage)
		return nil
	default:
		return fmt.Errorf("invalid arguments %q\n%s", arguments, usage)
	}
}

// runOnDatabase applies pending migrations to the database at DATABASE_URL and then calls action.
func runOnDatabase(ctx context.Context, action func(pool *pgxpool.Pool) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(pool); err != nil {
		return err
	}
	return action(pool)
}
