package listing_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla"
	"rambla/internal/api"
	"rambla/internal/geo"
)

func TestCountIgnoresThePriceRangeInTheOtherCurrency(t *testing.T) {
	server, owner := startServer(t)
	createListing(owner, body{"price": 700})
	createListing(owner, body{"price": 1200})
	createListing(owner, body{"price": 30000, "currency": "UYU"})
	createListing(owner, body{"price": 30000, "currency": "UYU", "kind": "house"})
	actual := getCount(server.Visitor, "kind=apartment&currency=USD&minPrice=500&maxPrice=1000")
	require.Equal(t, api.ListingCount{Count: 1, OtherCurrencyCount: 1}, actual)
}

func TestCountIsCappedAboveOneThousand(t *testing.T) {
	server, owner := startServer(t)
	server.InsertListings(slices.Repeat([]geo.Point{{Lat: -34.9, Lng: -56.2}}, 1000))
	require.Equal(t, api.ListingCount{Count: 1000}, getCount(server.Visitor, ""))
	createListing(owner, nil)
	require.Equal(t, api.ListingCount{Count: 1000, IsCapped: true}, getCount(server.Visitor, ""))
}

func TestCountIncludesEveryValueOfAnUnfilteredField(t *testing.T) {
	server, owner := startServer(t)
	contract, err := rambla.LoadContract()
	require.NoError(t, err)
	expectedCount := 0
	for field, schemaName := range map[string]string{"dealType": "DealType", "currency": "Currency", "kind": "ListingKind"} {
		for _, value := range contract.Components.Schemas[schemaName].Value.Enum {
			createListing(owner, body{field: value})
			expectedCount++
		}
	}
	require.Equal(t, expectedCount, getCount(server.Visitor, "").Count)
}
