package geocoding

import (
	"cmp"
	"slices"
	"sort"
)

// Distances are in meters.
const (
	outlineSpacing = 15
	// sameDoorDistance separates the entrances of one door number from that number on another street of the same name.
	sameDoorDistance = 300
	// Two doors bound an interpolation only if they are close in number and in distance.
	maxInterpolationNumbers  = 500
	maxInterpolationDistance = 700
	// maxExtrapolationNumbers is about one block.
	maxExtrapolationNumbers = 50
)

// door is an address point. Its number is 0 if it has none, or one that is really a lot number.
type door struct {
	point
	number int32
	isBis  bool
}

// geometry is the shape of a street according to one source.
type geometry struct {
	// doors is sorted by number and has only numbered doors.
	doors []door
	// outline is sorted by latitude and has a point about every outlineSpacing.
	outline []point
	// center and radius describe a circle that contains the outline.
	center point
	radius float64
}

// buildGeometry takes ownership of doors, which must not be empty.
func buildGeometry(doors []door) *geometry {
	slices.SortStableFunc(doors, func(a, b door) int { return cmp.Compare(a.number, b.number) })
	var outline []point
	for _, door := range doors {
		if len(outline) == 0 || door.measureDistance(outline[len(outline)-1]) >= outlineSpacing {
			outline = append(outline, door.point)
		}
	}
	slices.SortFunc(outline, func(a, b point) int { return cmp.Compare(a.lat, b.lat) })
	result := &geometry{
		doors:   slices.Clone(doors[searchDoors(doors, 1):]),
		outline: slices.Clone(outline),
		center:  findCentralPoint(outline),
	}
	for _, member := range outline {
		result.radius = max(result.radius, member.measureDistance(result.center))
	}
	return result
}

// searchDoors returns the index of the first door whose number is at least number.
func searchDoors(doors []door, number int32) int {
	return sort.Search(len(doors), func(index int) bool { return doors[index].number >= number })
}

// findDoors returns the locations of a door number: several if different streets share the name.
func (g *geometry) findDoors(typed typedDoor) []point {
	var points []point
	doors := g.doors[searchDoors(g.doors, typed.number):searchDoors(g.doors, typed.number+1)]
	// A door and its bis are neighbors, so either one is the fallback when the other is not listed.
	for _, isBis := range []bool{typed.isBis, !typed.isBis} {
		for _, door := range doors {
			if _, distance := findNearestPoint(points, door.point); door.isBis == isBis && distance > sameDoorDistance {
				points = append(points, door.point)
			}
		}
	}
	return points
}

// estimateDoor locates a number that is not listed from the doors around it.
func (g *geometry) estimateDoor(number int32) (point, bool) {
	nearby := g.doors[searchDoors(g.doors, number-maxInterpolationNumbers):searchDoors(g.doors, number+maxInterpolationNumbers)]
	// The odd and the even side of an avenue can be blocks out of step, so the door's own side comes first.
	sameSide := slices.DeleteFunc(slices.Clone(nearby), func(d door) bool { return d.number%2 != number%2 })
	if location, ok := interpolateDoor(sameSide, number); ok {
		return location, true
	}
	return interpolateDoor(nearby, number)
}

func interpolateDoor(doors []door, number int32) (point, bool) {
	if len(doors) == 0 {
		return point{}, false
	}
	index := searchDoors(doors, number)
	lower, upper := doors[max(index-1, 0)], doors[min(index, len(doors)-1)]
	span := upper.number - lower.number
	if span > 0 && span <= maxInterpolationNumbers && lower.measureDistance(upper.point) <= maxInterpolationDistance {
		return interpolatePoint(lower.point, upper.point, float32(number-lower.number)/float32(span)), true
	}
	nearest := upper
	if number-lower.number < upper.number-number {
		nearest = lower
	}
	return nearest.point, max(number-nearest.number, nearest.number-number) <= maxExtrapolationNumbers
}

// findNearestWithin returns the point of the outline that is nearest to target, if one is within maxDistance.
func (g *geometry) findNearestWithin(target point, maxDistance float64) (nearest point, distance float64, ok bool) {
	if target.measureDistance(g.center) > g.radius+maxDistance {
		return point{}, 0, false
	}
	searchLatitude := func(lat float32) int {
		return sort.Search(len(g.outline), func(index int) bool { return g.outline[index].lat >= lat })
	}
	margin := float32(maxDistance / metersPerLatitudeDegree)
	nearest, distance = findNearestPoint(g.outline[searchLatitude(target.lat-margin):searchLatitude(target.lat+margin)], target)
	return nearest, distance, distance <= maxDistance
}

// findCorner returns the midpoint of the nearest doors of two streets, if they are at most maxGap apart.
func (g *geometry) findCorner(other *geometry, maxGap float64) (corner point, isFound bool) {
	if g.center.measureDistance(other.center) > g.radius+other.radius+maxGap {
		return point{}, false
	}
	if len(other.outline) < len(g.outline) {
		return other.findCorner(g, maxGap)
	}
	for _, member := range g.outline {
		if nearest, gap, ok := other.findNearestWithin(member, maxGap); ok {
			corner, maxGap, isFound = interpolatePoint(member, nearest, 0.5), gap, true
		}
	}
	return corner, isFound
}
