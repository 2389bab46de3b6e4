package geocoding

import (
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// batchDoorCount bounds the importer's memory, whatever the size of a file.
const batchDoorCount = 100_000

// ImportFiles loads official address files, plain or gzipped, and writes its progress to output.
// The files replace the earlier imports of the departments that they cover. On an error nothing changes.
func ImportFiles(ctx context.Context, pool *pgxpool.Pool, paths []string, output io.Writer) error {
	var doorCount, departmentCount int
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		// The lock makes imports commit in the order of their IDs. It does not block readers.
		if _, err := tx.Exec(ctx, `LOCK TABLE gazetteer_imports IN EXCLUSIVE MODE`); err != nil {
			return fmt.Errorf("lock gazetteer_imports: %w", err)
		}
		var importID int64
		if err := tx.QueryRow(ctx, `INSERT INTO gazetteer_imports DEFAULT VALUES RETURNING id`).Scan(&importID); err != nil {
			return fmt.Errorf("insert import: %w", err)
		}
		for index, path := range paths {
			reportProgress := func(message string) { fmt.Fprintf(output, "[%d/%d] %s: %s\n", index+1, len(paths), path, message) }
			if err := importFile(ctx, tx, importID, path, reportProgress); err != nil {
				return fmt.Errorf("%s: %w", path, err)
			}
		}
		return tx.QueryRow(ctx, `
			WITH imported AS (
				SELECT department, sum(cardinality(door_numbers)) AS door_count
				FROM gazetteer_streets WHERE import_id = $1 GROUP BY department
			), replaced AS (
				DELETE FROM gazetteer_streets WHERE import_id <> $1 AND department IN (SELECT department FROM imported)
			)
			SELECT coalesce(sum(door_count), 0), count(*) FROM imported`, importID).Scan(&doorCount, &departmentCount)
	})
	if err != nil {
		return fmt.Errorf("%w; nothing was imported", err)
	}
	fmt.Fprintf(output, "Imported %d doors in %d of %d departments.\n", doorCount, departmentCount, len(departmentNames))
	return nil
}

func importFile(ctx context.Context, tx pgx.Tx, importID int64, path string, reportProgress func(message string)) error {
	var batch streetBatch
	doorCount := 0
	skippedCount, err := readAddressFile(path, func(id streetID, added door) error {
		batch.addDoor(id, added)
		if doorCount++; doorCount%batchDoorCount != 0 {
			return nil
		}
		reportProgress(fmt.Sprintf("%d doors so far", doorCount))
		return insertStreets(ctx, tx, importID, batch.takeStreets())
	})
	if err != nil {
		return err
	}
	if doorCount == 0 {
		return fmt.Errorf("no row after the header has a street name and coordinates (%d rows skipped)", skippedCount)
	}
	reportProgress(fmt.Sprintf("%d doors; %d rows skipped for having no street name or no coordinates", doorCount, skippedCount))
	return insertStreets(ctx, tx, importID, batch.takeStreets())
}

// streetBatch groups doors by street. The zero value is empty.
type streetBatch struct {
	streets   []importedStreet
	indexByID map[streetID]int
}

func (b *streetBatch) addDoor(id streetID, added door) {
	index, isKnown := b.indexByID[id]
	if !isKnown {
		if b.indexByID == nil {
			b.indexByID = map[streetID]int{}
		}
		index = len(b.streets)
		b.indexByID[id], b.streets = index, append(b.streets, importedStreet{streetID: id})
	}
	b.streets[index].doors = append(b.streets[index].doors, added)
}

// takeStreets empties the batch.
func (b *streetBatch) takeStreets() []importedStreet {
	streets := b.streets
	*b = streetBatch{}
	return streets
}
