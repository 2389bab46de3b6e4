package geo_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/geo"
)

func loadMarkers(t *testing.T, db database.Querier, bounds *geo.Bounds) api.MapMarkers {
	t.Helper()
	var filter database.Filter
	geo.Area{Bounds: bounds}.Apply(&filter, "records")
	markers, err := geo.LoadMarkers(t.Context(), db, filter, bounds, geo.MarkerSource{Table: "records", TitleColumn: "name"})
	require.NoError(t, err)
	return markers
}

func TestMarkersCountEveryMatchOnceWithinTheMarkerLimit(t *testing.T) {
	db := createRecords(t, generatePoints(600)...)
	for name, bounds := range map[string]*geo.Bounds{
		"none":         nil,
		"world":        {South: -90, West: -180, North: 90, East: 180},
		"neighborhood": {South: -34.93, West: -56.21, North: -34.89, East: -56.17},
	} {
		markers := loadMarkers(t, db, bounds)
		markedCount := len(markers.Pins)
		for _, cluster := range markers.Clusters {
			markedCount += cluster.Count
		}
		require.Len(t, selectPoints(t, db, geo.Area{Bounds: bounds}), markers.Total, name)
		require.Equal(t, markers.Total, markedCount, name)
		require.LessOrEqual(t, len(markers.Pins)+len(markers.Clusters), 11*11, name)
	}
}

func TestClusterBoundsSelectExactlyItsMatches(t *testing.T) {
	db := createRecords(t, generatePoints(200)...)
	clusters := loadMarkers(t, db, nil).Clusters
	require.NotEmpty(t, clusters)
	for _, cluster := range clusters {
		bounds, err := geo.ParseBounds(cluster.Bounds)
		require.NoError(t, err)
		require.Len(t, selectPoints(t, db, geo.Area{Bounds: &bounds}), cluster.Count)
	}
}

func TestSingleMatchIsALabelledPin(t *testing.T) {
	pins := loadMarkers(t, createRecords(t, montevideo), nil).Pins
	require.Len(t, pins, 1)
	require.Equal(t, api.MapPin{ID: pins[0].ID, Lat: montevideo.Lat, Lng: montevideo.Lng, Title: new("Feria")}, pins[0])
}

func TestCoincidentMatchesAreOneCluster(t *testing.T) {
	markers := loadMarkers(t, createRecords(t, montevideo, montevideo), nil)
	require.Equal(t, []api.MapCluster{{Lat: montevideo.Lat, Lng: montevideo.Lng, Count: 2, Bounds: "-34.906,-56.191,-34.906,-56.191"}}, markers.Clusters)
}

func TestNoMatchesGiveNoMarkers(t *testing.T) {
	require.Equal(t, api.MapMarkers{Pins: []api.MapPin{}, Clusters: []api.MapCluster{}}, loadMarkers(t, createRecords(t), nil))
}

func TestOverlappingMarkersMergeAcrossACellEdge(t *testing.T) {
	db := createRecords(t, geo.Point{Lat: -34.9, Lng: -56.001}, geo.Point{Lat: -34.9, Lng: -55.999})
	markers := loadMarkers(t, db, &geo.Bounds{South: -35, West: -56.1, North: -34.8, East: -55.9})
	require.Empty(t, markers.Pins)
	require.Len(t, markers.Clusters, 1)
	require.InDelta(t, -56, markers.Clusters[0].Lng, 1e-9)
}

func TestDenseMapKeepsManyMarkersAtEveryZoom(t *testing.T) {
	db := createRecords(t, generatePoints(600)...)
	for span := 0.02; span < 0.04; span += 0.001 {
		markers := loadMarkers(t, db, &geo.Bounds{
			South: montevideo.Lat - span, West: montevideo.Lng - span, North: montevideo.Lat + span, East: montevideo.Lng + span,
		})
		require.GreaterOrEqual(t, len(markers.Pins)+len(markers.Clusters), 16, "span %v", span)
	}
}
