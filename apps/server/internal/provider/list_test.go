package provider_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func TestListIsOrderedByAverageThenCountWithUnratedLast(t *testing.T) {
	f := startFixture(t)
	f.createRatedProvider("Unrated")
	f.createRatedProvider("Two fives", 5, 5)
	f.createRatedProvider("One star", 1)
	f.createRatedProvider("One five", 5)
	f.createRatedProvider("Newer unrated")

	for _, query := range []string{"", "bounds=-35,-57,-34,-56"} {
		require.Equal(t, []string{"Two fives", "One five", "One star", "Newer unrated", "Unrated"}, f.listNames(query), query)
	}
}

func TestListIsOrderedByDistance(t *testing.T) {
	f := startFixture(t)
	for name, lat := range map[string]float64{"Middle": -34.8, "Far": -34.5, "Near": -34.89} {
		f.createProvider("approve", servertest.Body{"name": name, "lat": lat})
	}

	require.Equal(t, []string{"Near", "Middle", "Far"}, f.listNames("sort=distance&lat=-34.9&lng=-56.2"))
}

func TestDistanceOrderRequiresAnOrigin(t *testing.T) {
	servertest.Start(t).Visitor.Get("/providers?sort=distance").RequireFieldError("lat", "required")
}

func TestListAndMapApplyEachFilter(t *testing.T) {
	f := startFixture(t)
	f.createProvider("approve", servertest.Body{"languages": []string{"es"}})
	f.createProvider("verify", servertest.Body{
		"name": "Ombú", "category": "accountant", "languages": []string{"es", "de"}, "city": "punta_del_este", "lng": -54.95,
	})

	for _, query := range []string{
		"category=accountant", "city=punta_del_este", "trusted=true", "language=de", "q=OMBU", "q=contador",
		"bounds=-35,-55,-34,-54", "lat=-34.9&lng=-55&radiusKm=10",
	} {
		require.Equal(t, []string{"Ombú"}, f.listNames(query), query)
		require.Equal(t, []string{"Ombú"}, f.listNames(query+"&sort=rating"), query)
		require.Equal(t, 1, getMarkers(f.Visitor, query).Total, query)
	}
}

func TestMapOmitsBlockedSubmitters(t *testing.T) {
	f := startFixture(t)
	f.createProvider("approve", nil)
	viewer := f.CreateMember("Tom")

	viewer.BlockMember(f.submitter.UserID)

	for _, query := range []string{"", "category=lawyer"} {
		require.Zero(t, getMarkers(viewer, query).Total, query)
		require.Equal(t, 1, getMarkers(f.Visitor, query).Total, query)
	}
}

func TestMapOmitsHiddenProviders(t *testing.T) {
	f := startFixture(t)
	provider := f.createProvider("approve", nil)

	f.moderator.Moderate("hide", provider.ID)

	require.Zero(t, getMarkers(f.Visitor, "").Total)
}
