package geo

import (
	"fmt"
	"math"
	"slices"

	"rambla/internal/database"
)

// cellSizes has the sizes of a cell table, in degrees. A cell of size 0 is one location.
// They must equal the sizes in apply_listing_cell_changes.
var cellSizes = []float64{0x1p-3, 0x1p-4, 0x1p-5, 0x1p-6, 0x1p-7, 0x1p-8, 0x1p-9, 0x1p-10, 0}

// cellRange is a rectangle of whole cells of one size.
type cellRange struct {
	size float64
	area Bounds
}

// buildCellTotalsSQL selects totalsColumns from the cells that cover bounds exactly.
func buildCellTotalsSQL(filter *database.Filter, source MarkerSource, bounds Bounds, maxSize float64) string {
	filter.Add("size = ranges.cell_size AND corner_lat BETWEEN min_lat AND max_lat AND corner_lng BETWEEN min_lng AND max_lng")
	var wideRanges, tallRanges []cellRange
	for _, current := range splitIntoCells(bounds, maxSize) {
		if area := current.area; area.East-area.West > area.North-area.South {
			wideRanges = append(wideRanges, current)
		} else {
			tallRanges = append(tallRanges, current)
		}
	}
	return buildRangeScanSQL(filter, source, wideRanges, "corner_lat") + " UNION ALL " + buildRangeScanSQL(filter, source, tallRanges, "corner_lng")
}

// buildRangeScanSQL reads ranges through the index that sorts by narrowColumn.
func buildRangeScanSQL(filter *database.Filter, source MarkerSource, ranges []cellRange, narrowColumn string) string {
	var sizes, minLats, maxLats, minLngs, maxLngs []float64
	for _, current := range ranges {
		sizes = append(sizes, current.size)
		minLats, maxLats = append(minLats, current.area.South), append(maxLats, current.area.North)
		minLngs, maxLngs = append(minLngs, current.area.West), append(maxLngs, current.area.East)
	}
	return fmt.Sprintf(`
		SELECT cells.* FROM unnest(%s::float8[], %s::float8[], %s::float8[], %s::float8[], %s::float8[])
			AS ranges (cell_size, min_lat, max_lat, min_lng, max_lng),
		LATERAL (SELECT %s FROM %s AS %s %s ORDER BY %s) AS cells`,
		filter.Bind(sizes), filter.Bind(minLats), filter.Bind(maxLats), filter.Bind(minLngs), filter.Bind(maxLngs),
		totalsColumns, source.CellTable, source.Table, filter.BuildWhere(), narrowColumn)
}

// splitIntoCells partitions bounds into the largest cells that fit, up to maxSize, so that the
// number of cells grows with its perimeter instead of its area.
func splitIntoCells(bounds Bounds, maxSize float64) (ranges []cellRange) {
	uncovered := []Bounds{bounds}
	for _, size := range cellSizes {
		var remainders []Bounds
		for _, area := range uncovered {
			if covered, ok := area.shrinkToGrid(size); ok && size <= maxSize {
				ranges = append(ranges, cellRange{size, covered})
				remainders = append(remainders, area.subtract(covered)...)
			} else {
				remainders = append(remainders, area)
			}
		}
		uncovered = remainders
	}
	return ranges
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
