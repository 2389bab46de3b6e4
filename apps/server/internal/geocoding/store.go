package geocoding

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"rambla/internal/database"
)

const loadTimeout = time.Minute

func loadImportedStreets(ctx context.Context, db database.Querier) ([]importedStreet, error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	streets, err := database.QueryRows(ctx, db, scanImportedStreet,
		`SELECT department, locality, name, door_numbers, bis_flags, latitudes, longitudes FROM gazetteer_streets`)
	if err != nil {
		return nil, fmt.Errorf("load imported streets: %w", err)
	}
	return streets, nil
}

func scanImportedStreet(row pgx.CollectableRow) (importedStreet, error) {
	var (
		street                importedStreet
		numbers               []int32
		bisFlags              []bool
		latitudes, longitudes []float32
	)
	if err := row.Scan(&street.department, &street.locality, &street.name, &numbers, &bisFlags, &latitudes, &longitudes); err != nil {
		return street, err
	}
	street.doors = make([]door, len(numbers))
	for index, number := range numbers {
		street.doors[index] = door{point{latitudes[index], longitudes[index]}, number, bisFlags[index]}
	}
	return street, nil
}

func insertStreets(ctx context.Context, tx pgx.Tx, importID int64, streets []importedStreet) error {
	columns := []string{"import_id", "department", "locality", "name", "door_numbers", "bis_flags", "latitudes", "longitudes"}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{"gazetteer_streets"}, columns, pgx.CopyFromSlice(len(streets), func(streetIndex int) ([]any, error) {
		street := streets[streetIndex]
		count := len(street.doors)
		numbers, bisFlags, latitudes, longitudes := make([]int32, count), make([]bool, count), make([]float32, count), make([]float32, count)
		for index, door := range street.doors {
			numbers[index], bisFlags[index], latitudes[index], longitudes[index] = door.number, door.isBis, door.lat, door.lng
		}
		return []any{importID, street.department, street.locality, street.name, numbers, bisFlags, latitudes, longitudes}, nil
	}))
	if err != nil {
		return fmt.Errorf("insert streets: %w", err)
	}
	return nil
}
