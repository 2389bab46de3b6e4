package guide

import (
	"context"
	"embed"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/post"
)

// Each file is a GuideInput. Its name records that it was inserted, so renaming it inserts it again.
//
//go:embed starter/*.json
var starterFiles embed.FS

// InsertStarterGuides adds each bundled guide that this database has never had, as a draft with no
// author. Concurrent callers wait for the first one's transaction and then insert nothing.
func InsertStarterGuides(ctx context.Context, pool *pgxpool.Pool) error {
	files, err := starterFiles.ReadDir("starter")
	if err != nil {
		return fmt.Errorf("list starter guides: %w", err)
	}
	return database.RunTransaction(ctx, pool, func(tx pgx.Tx) error {
		for _, file := range files {
			if err := insertStarterGuide(ctx, tx, file.Name()); err != nil {
				return fmt.Errorf("insert starter guide %s: %w", file.Name(), err)
			}
		}
		return nil
	})
}

func insertStarterGuide(ctx context.Context, tx pgx.Tx, fileName string) error {
	result, err := tx.Exec(ctx, `INSERT INTO inserted_starter_guides (file_name) VALUES ($1) ON CONFLICT DO NOTHING`, fileName)
	if err != nil || result.RowsAffected() == 0 {
		return err
	}
	inputJSON, err := starterFiles.ReadFile("starter/" + fileName)
	if err != nil {
		return err
	}
	var input api.GuideInput
	if err := json.Unmarshal(inputJSON, &input); err != nil {
		return err
	}
	input.Status = new(api.GuideInputStatusDraft)
	guide, err := buildGuide(input, api.LanguageEn)
	if err != nil {
		return err
	}
	_, err = insertGuide(ctx, tx, post.Input{}, guide)
	return err
}
