package geo

import (
	"fmt"
	"math"
	"slices"

	"rambla/internal/database"
)

// cellSizes has the sizes of a cell table, in degrees. Each is a multiple of the next, and a cell
// of size 0 is one location. They must equal the sizes in apply_listing_cell_changes.
var cellSizes = []float64{0x1p-3, 0x1p-5, 0x1p-7, 0x1p-9, 0}

// buildCellTotalsSQL selects totalsColumns from the cells that tile bounds exactly. It uses the
// largest cells that fit, up to maxSize, so the number of cells grows with the perimeter of bounds.
func buildCellTotalsSQL(filter *database.Filter, source MarkerSource, bounds Bounds, maxSize float64) string {
	var sizes []float64
	var areas []Bounds
	untiled := []Bounds{bounds}
	for _, size := range cellSizes {
		if size > maxSize {
			continue
		}
		var remainders []Bounds
		for _, area := range untiled {
			if tiled, ok := area.shrinkToGrid(size); ok {
				sizes, areas = append(sizes, size), append(areas, tiled)
				remainders = append(remainders, area.subtract(tiled)...)
			} else {
				remainders = append(remainders, area)
			}
		}
		untiled = remainders
	}
	return fmt.Sprintf(`SELECT %s FROM unnest(%s::float8[], %s::box[]) AS tiled (size, area)
		JOIN %s AS %[5]s ON %[5]s.size = tiled.size AND corner <@ area`,
		totalsColumns, filter.Bind(sizes), filter.Bind(areas), source.CellTable, source.Table) + filter.BuildWhere()
}

// shrinkToGrid returns the union of the cells that lie wholly inside b, if any does. A cell
// includes its south and west edges, and excludes the other two.
func (b Bounds) shrinkToGrid(size float64) (Bounds, bool) {
	if size == 0 {
		return b, true
	}
	roundUp := func(edge float64) float64 { return math.Ceil(edge/size) * size }
	roundDown := func(edge float64) float64 { return getPreviousFloat(math.Floor(getNextFloat(edge)/size) * size) }
	inner := Bounds{South: roundUp(b.South), West: roundUp(b.West), North: roundDown(b.North), East: roundDown(b.East)}
	return inner, !inner.isEmpty()
}

// subtract returns up to four disjoint rectangles that cover b except inner, which lies inside it.
func (b Bounds) subtract(inner Bounds) []Bounds {
	return slices.DeleteFunc([]Bounds{
		{South: b.South, West: b.West, North: getPreviousFloat(inner.South), East: b.East},
		{South: getNextFloat(inner.North), West: b.West, North: b.North, East: b.East},
		{South: inner.South, West: b.West, North: inner.North, East: getPreviousFloat(inner.West)},
		{South: inner.South, West: getNextFloat(inner.East), North: inner.North, East: b.East},
	}, Bounds.isEmpty)
}

func getNextFloat(value float64) float64 {
	return math.Nextafter(value, math.Inf(1))
}

func getPreviousFloat(value float64) float64 {
	return math.Nextafter(value, math.Inf(-1))
}
