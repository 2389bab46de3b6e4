package geo_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/geo"
)

func requireFieldError(t *testing.T, err error, field, expectedCode string) {
	t.Helper()
	var apiError *apierror.Error
	require.ErrorAs(t, err, &apiError)
	require.Equal(t, []api.FieldError{{Field: field, Code: expectedCode}}, apiError.FieldErrors)
}

func TestParseBoundsAllowsSpaces(t *testing.T) {
	bounds, err := geo.ParseBounds("-34.95, -56.2, -34.85, -56.1")
	require.NoError(t, err)
	require.Equal(t, geo.Bounds{South: -34.95, West: -56.2, North: -34.85, East: -56.1}, bounds)
}

func TestParseBoundsRefusesMalformedText(t *testing.T) {
	for _, text := range []string{"", "1,2,3", "1,2,3,4,5", "a,2,3,4", "1,,3,4", "3,2,1,4", "1,4,3,2", "-91,0,0,0", "0,0,0,181", "NaN,0,0,0", "0,0,0,Inf"} {
		t.Run(text, func(t *testing.T) {
			_, err := geo.ParseBounds(text)
			requireFieldError(t, err, "bounds", "invalid")
		})
	}
}

func TestBoundsRoundTripThroughText(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 1000 {
		expected := geo.Bounds{South: -90 * random.Float64(), West: -180 * random.Float64(), North: 90 * random.Float64(), East: 180 * random.Float64()}
		actual, err := geo.ParseBounds(expected.String())
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	}
}

func TestParseAreaRequiresLngWithLat(t *testing.T) {
	_, err := geo.ParseArea(new(-34.9), nil, nil, nil)
	requireFieldError(t, err, "lng", "required")
}

func TestParseAreaRequiresOriginWithRadius(t *testing.T) {
	_, err := geo.ParseArea(nil, nil, new(25.0), nil)
	requireFieldError(t, err, "lat", "required")
}
