package geocoding

import (
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"math"
	"strings"

	"rambla/internal/api"
)

// bundledTables is described in data/README.md.
//
//go:embed data/*.csv
var bundledTables embed.FS

const minMetersPerDoorNumber = 0.2

// bundledRow is a row of any bundled table.
type bundledRow struct {
	// names has the label, then the aliases.
	names []string
	// parent is the department of a town, and the town of anything else.
	parent string
	// columns holds the remaining columns, each a list of points.
	columns [][]door
}

func (b *gazetteerBuilder) addBundledTables() error {
	towns, townsErr := readBundledTable("towns")
	neighborhoods, neighborhoodsErr := readBundledTable("neighborhoods")
	landmarks, landmarksErr := readBundledTable("landmarks")
	streets, streetsErr := readBundledTable("streets")
	if err := errors.Join(townsErr, neighborhoodsErr, landmarksErr, streetsErr); err != nil {
		return err
	}
	townsByLabel := map[string]*town{}
	for _, row := range towns {
		added := b.addTown(row.names, row.parent)
		added.center, added.isBundled = row.columns[0][0].point, true
		townsByLabel[added.label] = added
	}
	buildFeature := func(row bundledRow, precision api.GeocodePrecision) *feature {
		return &feature{label: row.names[0], precision: precision, town: townsByLabel[row.parent], center: row.columns[0][0].point, isBundled: true}
	}
	for _, row := range neighborhoods {
		neighborhood := buildFeature(row, api.GeocodePrecisionNeighborhood)
		for _, member := range row.columns[1] {
			neighborhood.coverage = append(neighborhood.coverage, member.point)
		}
		neighborhood.town.neighborhoods = append(neighborhood.town.neighborhoods, neighborhood)
		b.addArea(neighborhood, row.names)
	}
	for _, row := range landmarks {
		b.addNames(buildFeature(row, api.GeocodePrecisionAddress), row.names)
	}
	for _, row := range streets {
		shape := buildGeometry(append(fillPath(row.columns[0]), fillPath(row.columns[1])...))
		street := b.addStreet(row.names, townsByLabel[row.parent])
		street.center, street.geometries, street.isBundled = shape.center, []*geometry{shape}, true
	}
	return nil
}

func readBundledTable(name string) ([]bundledRow, error) {
	file, err := bundledTables.Open("data/" + name + ".csv")
	if err != nil {
		return nil, err
	}
	defer file.Close()
	records, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read bundled table %s: %w", name, err)
	}
	var rows []bundledRow
	for _, record := range records[1:] {
		row := bundledRow{names: strings.Split(record[0], "|"), parent: record[1]}
		for _, text := range record[2:] {
			points, err := parsePointList(text)
			if err != nil {
				return nil, fmt.Errorf("read bundled table %s, row %q: %w", name, record[0], err)
			}
			row.columns = append(row.columns, points)
		}
		rows = append(rows, row)
	}
	return rows, nil
}

// parsePointList reads "[NUMBER] LATITUDE LONGITUDE" items separated by semicolons.
func parsePointList(text string) ([]door, error) {
	var points []door
	for item := range strings.FieldsFuncSeq(text, func(character rune) bool { return character == ';' }) {
		var parsed door
		targets := []any{&parsed.number, &parsed.lat, &parsed.lng}
		if strings.Count(item, " ") == 1 {
			targets = targets[1:]
		}
		if _, err := fmt.Sscan(item, targets...); err != nil {
			return nil, fmt.Errorf("parse point %q: %w", item, err)
		}
		points = append(points, parsed)
	}
	return points, nil
}

// fillPath interpolates doors between anchors, so that a bundled street works like an imported one.
func fillPath(anchors []door) []door {
	var doors []door
	for index, end := range anchors {
		start := anchors[max(index-1, 0)]
		distance := start.measureDistance(end.point)
		stepCount := int(distance / outlineSpacing)
		// Where the numbering jumps, as Benito Blanco's does from 1300 to 3200, no door lies between.
		if distance < minMetersPerDoorNumber*float64(end.number-start.number) {
			stepCount = 0
		}
		for step := 1; step < stepCount; step++ {
			fraction := float64(step) / float64(stepCount)
			number := start.number + int32(math.Round(float64(end.number-start.number)*fraction))
			doors = append(doors, door{point: interpolatePoint(start.point, end.point, float32(fraction)), number: number})
		}
		doors = append(doors, end)
	}
	return doors
}
