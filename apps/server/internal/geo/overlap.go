package geo

import (
	"math"
	"slices"

	"rambla/internal/api"
)

// Marker sizes as fractions of the map's longer side, which is about 650 points on a phone.
const (
	markerSizeFraction    = 0.05
	pricePinWidthFraction = 0.14
)

// group is the matches that share a marker.
type group struct {
	count  int
	extent Bounds
	// pin is at the centroid of the matches. Its other fields are meaningful only if count is 1.
	pin api.MapPin
}

// mergeOverlapping merges groups until no two markers overlap. It also merges groups whose extents
// intersect, so that an extent still contains only its own group's matches.
func mergeOverlapping(groups []group, viewport Bounds) []group {
	var merged []group
	for _, current := range groups {
		for {
			index := slices.IndexFunc(merged, func(other group) bool {
				return current.extent.intersects(other.extent) || current.overlaps(other, viewport.measureLongerSide())
			})
			if index < 0 {
				break
			}
			current = current.mergeWith(merged[index])
			merged = slices.Delete(merged, index, index+1)
		}
		merged = append(merged, current)
	}
	return merged
}

func (g group) overlaps(other group, mapDegrees float64) bool {
	return math.Abs(g.pin.Lat-other.pin.Lat) < mapDegrees*markerSizeFraction &&
		math.Abs(g.pin.Lng-other.pin.Lng) < mapDegrees*(g.getWidthFraction()+other.getWidthFraction())/2
}

func (g group) getWidthFraction() float64 {
	if g.count == 1 && g.pin.Price != nil {
		return pricePinWidthFraction
	}
	return markerSizeFraction
}

func (g group) mergeWith(other group) group {
	count := g.count + other.count
	otherWeight := float64(other.count) / float64(count)
	return group{count: count, extent: g.extent.extendTo(other.extent), pin: api.MapPin{
		Lat: g.pin.Lat + (other.pin.Lat-g.pin.Lat)*otherWeight,
		Lng: g.pin.Lng + (other.pin.Lng-g.pin.Lng)*otherWeight,
	}}
}
