package geocoding

import (
	"math"

	"rambla/internal/api"
)

const (
	montevideo = "Montevideo"
	maldonado  = "Maldonado"

	// Distances are in meters. Montevideo's file lists every door, so a wider gap there means parallel streets.
	maxMontevideoCornerGap = 70
	maxCornerGap           = 120
	// neighborhoodRadius applies outside Montevideo, where neighborhoods do not cover a whole town.
	neighborhoodRadius = 1000
)

var departmentNames = []string{
	"Artigas", "Canelones", "Cerro Largo", "Colonia", "Durazno", "Flores", "Florida", "Lavalleja", maldonado, montevideo,
	"Paysandú", "Río Negro", "Rivera", "Rocha", "Salto", "San José", "Soriano", "Tacuarembó", "Treinta y Tres",
}

// feature is a street, a landmark, a neighborhood or a town.
type feature struct {
	label string
	// precision is that of a result for the feature's name alone.
	precision api.GeocodePrecision
	town      *town
	center    point
	// isBundled marks the principal features, which win ties.
	isBundled bool
	// geometries has a street's imported geometry, then its bundled one. Either may be absent.
	geometries []*geometry
	// coverage holds points inside a neighborhood. A location belongs to the neighborhood of the nearest one.
	coverage []point
}

type town struct {
	*feature
	department    string
	neighborhoods []*feature
}

func (f *feature) isStreet() bool {
	return f.precision == api.GeocodePrecisionStreet
}

// locateDoor returns the locations of a door on a street, and whether a source lists that number.
func (f *feature) locateDoor(typed typedDoor) (locations []point, isListed bool) {
	for _, shape := range f.geometries {
		if locations := shape.findDoors(typed); len(locations) > 0 {
			return locations, true
		}
		if location, ok := shape.estimateDoor(typed.number); ok {
			return []point{location}, false
		}
	}
	return nil, false
}

func (f *feature) locateCorner(other *feature) (point, bool) {
	maxGap := float64(maxCornerGap)
	if f.town.department == montevideo {
		maxGap = maxMontevideoCornerGap
	}
	for _, shape := range f.geometries {
		for _, otherShape := range other.geometries {
			if corner, ok := shape.findCorner(otherShape, maxGap); ok {
				return corner, true
			}
		}
	}
	return point{}, false
}

// findNearestWithin returns the point of the feature that is nearest to target, if one is within maxDistance.
func (f *feature) findNearestWithin(target point, maxDistance float64) (point, bool) {
	for _, shape := range f.geometries {
		if nearest, _, ok := shape.findNearestWithin(target, maxDistance); ok {
			return nearest, true
		}
	}
	return f.center, f.center.measureDistance(target) <= maxDistance
}

// getCity counts Maldonado and the coast from Punta Ballena to José Ignacio as Punta del Este.
func (t *town) getCity() api.City {
	switch {
	case t.department == montevideo:
		return api.CityMontevideo
	case t.department == maldonado && t.center.lat < -34.81 && t.center.lng > -55.1:
		return api.CityPuntaDelEste
	default:
		return api.CityOther
	}
}

// findNeighborhood returns the name of the neighborhood at location, or else the town's.
func (t *town) findNeighborhood(location point) string {
	label, maxDistance := t.label, float64(neighborhoodRadius)
	if t.department == montevideo {
		maxDistance = math.MaxFloat64
	}
	for _, neighborhood := range t.neighborhoods {
		if _, distance := findNearestPoint(neighborhood.coverage, location); distance < maxDistance {
			label, maxDistance = neighborhood.label, distance
		}
	}
	return label
}
