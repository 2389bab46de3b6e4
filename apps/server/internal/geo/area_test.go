package geo_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/database"
	"rambla/internal/geo"
)

// offsetPoint uses the lengths of one degree at the latitude of Montevideo.
func offsetPoint(northKm, eastKm float64) geo.Point {
	return geo.Point{Lat: montevideo.Lat + northKm/111.195, Lng: montevideo.Lng + eastKm/91.190}
}

func TestRadiusIsExactInEveryDirection(t *testing.T) {
	inside := []geo.Point{offsetPoint(24.9, 0), offsetPoint(-24.9, 0), offsetPoint(0, 24.9), offsetPoint(0, -24.9), offsetPoint(17.6, 17.6)}
	outside := []geo.Point{offsetPoint(25.1, 0), offsetPoint(-25.1, 0), offsetPoint(0, 25.1), offsetPoint(0, -25.1), offsetPoint(17.75, 17.75)}
	db := createRecords(t, append(outside, inside...)...)
	require.ElementsMatch(t, inside, selectPoints(t, db, geo.Area{Origin: &montevideo, RadiusKm: new(25.0)}))
}

func TestRadiusIncludesTheOrigin(t *testing.T) {
	db := createRecords(t, montevideo)
	require.Len(t, selectPoints(t, db, geo.Area{Origin: &montevideo, RadiusKm: new(0.1)}), 1)
}

func TestBoundsIncludeTheirEdges(t *testing.T) {
	corners := []geo.Point{{Lat: -35, Lng: -57}, {Lat: -34, Lng: -56}}
	db := createRecords(t, append(corners, geo.Point{Lat: -35.0000001, Lng: -56.5}, geo.Point{Lat: -34.5, Lng: -55.9999999})...)
	require.ElementsMatch(t, corners, selectPoints(t, db, geo.Area{Bounds: &geo.Bounds{South: -35, West: -57, North: -34, East: -56}}))
}

func TestAreaConditionsUseAnIndex(t *testing.T) {
	db := createRecords(t, montevideo)
	for name, area := range map[string]geo.Area{"bounds": {Bounds: &geo.Bounds{}}, "radius": {Origin: &montevideo, RadiusKm: new(25.0)}} {
		var filter database.Filter
		area.Apply(&filter, "records")
		require.Contains(t, explainQuery(t, db, "SELECT id FROM records"+filter.BuildWhere(), filter.Arguments...), "Index Cond", name)
	}
}

func TestMeasureDistanceKm(t *testing.T) {
	for name, testCase := range map[string]struct {
		destination geo.Point
		expectedKm  float64
	}{
		"same point":       {montevideo, 0},
		"one degree north": {geo.Point{Lat: montevideo.Lat + 1, Lng: montevideo.Lng}, 111.195},
		"antipode":         {geo.Point{Lat: -montevideo.Lat, Lng: montevideo.Lng + 180}, 20015.114},
	} {
		require.InDelta(t, testCase.expectedKm, montevideo.MeasureDistanceKm(testCase.destination), 0.0011, name)
	}
}
