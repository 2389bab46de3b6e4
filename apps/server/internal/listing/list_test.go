package listing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

const distanceSortQuery = "sort=distance&lat=-34.9&lng=-56.152"

var sortQueries = []string{"sort=newest", "sort=price&currency=USD", "sort=price_desc&currency=USD", distanceSortQuery}

// listAllIDs returns the IDs of the page that query selects and of every page after it.
func listAllIDs(client *servertest.Client, query string) []uuid.UUID {
	return collectIDs(servertest.ListAllItems[api.Listing](client, "/listings?"+query)...)
}

func TestEachFilterSelectsItsListing(t *testing.T) {
	server, owner := startServer(t)
	createListing(owner, body{"leaseTerm": "annual", "acceptedGuarantees": []string{"anda", "insurance"}})
	expectedByQuery := map[string]api.Listing{
		"dealType=sale":                    createListing(owner, body{"dealType": "sale"}),
		"kind=house":                       createListing(owner, body{"kind": "house"}),
		"currency=UYU":                     createListing(owner, body{"currency": "UYU"}),
		"bedrooms=0":                       createListing(owner, body{"bedrooms": 0}),
		"minBedrooms=4":                    createListing(owner, body{"bedrooms": 5}),
		"furnished=true":                   createListing(owner, body{"furnished": true}),
		"petsAllowed=true":                 createListing(owner, body{"petsAllowed": true}),
		"city=punta_del_este":              createListing(owner, body{"city": "punta_del_este"}),
		"neighborhood=PARQUE++rodo":        createListing(owner, body{"neighborhood": "Parque Rodó"}),
		"leaseTerm=winter":                 createListing(owner, body{"leaseTerm": "winter"}),
		"bounds=-34.5,-57.9,-34.4,-57.8":   createListing(owner, body{"lat": -34.47, "lng": -57.84}),
		"lat=-31.4&lng=-57.96&radiusKm=25": createListing(owner, body{"lat": -31.39, "lng": -57.96}),
		"q=claraboya":                      createListing(owner, body{"description": "Patio con claraboya"}),
		"q=aljibe&sort=newest":             createListing(owner, body{"description": "Patio con aljibe"}),
	}
	for query, expected := range expectedByQuery {
		requireMatches(t, server.Visitor, query, expected)
	}
}

func TestResultsOmitBlockedAuthors(t *testing.T) {
	server, owner := startServer(t)
	createListing(owner, nil)
	expected := createListing(server.CreateMember("Bruno"), nil)
	viewer := server.CreateMember("Tom")

	viewer.BlockMember(owner.UserID)

	for _, query := range []string{"", "kind=apartment", countryBounds} {
		requireMatches(t, viewer, query, expected)
	}
}

func TestPriceRangeIsInclusiveAndWithinOneCurrency(t *testing.T) {
	server, owner := startServer(t)
	lowest, highest := createListing(owner, body{"price": 500}), createListing(owner, body{"price": 1000})
	createListing(owner, body{"price": 499.99})
	createListing(owner, body{"price": 1000.01})
	createListing(owner, body{"price": 700, "currency": "UYU"})
	requireMatches(t, server.Visitor, "currency=USD&minPrice=500&maxPrice=1000", lowest, highest)
}

func TestPriceRangeWithManyListingsIsPagedNewestFirst(t *testing.T) {
	server, _ := startServer(t)
	ids := make([]uuid.UUID, 300)
	for index := range ids {
		ids[index] = uuid.New()
	}
	server.Exec(`
		WITH inserted AS (INSERT INTO posts (id, type) SELECT unnest($1::uuid[]), 'listing')
		INSERT INTO listings (id, status, deal_type, kind, price, currency, city, lat, lng, photo_keys, contact_phone, published_at)
		SELECT id, 'active', 'rent', 'room', n, 'USD', 'other', -34, -56, ARRAY[md5(n::text)], '+59899123456', now() - n * interval '1 hour'
		FROM unnest($1::uuid[]) WITH ORDINALITY AS added (id, n)`, ids)
	const query = "currency=USD&minPrice=11&maxPrice=290&limit=100"

	require.Equal(t, ids[10:290], listAllIDs(server.Visitor, query))
}

func TestNoLocalGuarantorMeansNoneOrDeposit(t *testing.T) {
	server, owner := startServer(t)
	none := createListing(owner, body{"acceptedGuarantees": []string{"none"}})
	deposit := createListing(owner, body{"acceptedGuarantees": []string{"anda", "deposit"}})
	createListing(owner, body{"acceptedGuarantees": []string{"insurance", "anda", "cgn", "property"}})
	createListing(owner, nil)
	requireMatches(t, server.Visitor, "noLocalGuarantor=true", none, deposit)
}

func TestIncompleteQueryNamesTheMissingParameter(t *testing.T) {
	server, _ := startServer(t)
	for path, expectedField := range map[string]string{
		"/listings?minPrice=500":       "currency",
		"/listings/count?maxPrice=500": "currency",
		"/listings/map?maxPrice=500":   "currency",
		"/listings?sort=price":         "currency",
		"/listings?sort=price_desc":    "currency",
		"/listings?sort=distance":      "lat",
	} {
		server.Visitor.Get(path).RequireFieldError(expectedField, "required")
	}
}

func TestNonFiniteNumbersAreRefused(t *testing.T) {
	server, _ := startServer(t)
	server.Visitor.Get("/listings?currency=USD&minPrice=NaN").RequireFieldError("minPrice", "invalid")
}

func TestSortOrdersHoldAcrossPages(t *testing.T) {
	server, owner := startServer(t)
	first := createListing(owner, body{"price": 900.1, "lat": -34.91})
	second := createListing(owner, body{"price": 1200, "lat": -34.93})
	third := createListing(owner, body{"price": 700, "lat": -34.88})
	for query, expected := range map[string][]uuid.UUID{
		"sort=newest":                  collectIDs(third, second, first),
		"sort=price&currency=USD":      collectIDs(third, first, second),
		"sort=price_desc&currency=USD": collectIDs(second, first, third),
		distanceSortQuery:              collectIDs(first, third, second),
	} {
		for _, pageQuery := range []string{query + "&limit=1", query + "&limit=1&dealType=rent&bounds=-35,-57,-34,-56"} {
			require.Equal(t, expected, listAllIDs(server.Visitor, pageQuery), pageQuery)
		}
	}
}

func TestTiedListingsAppearOnceAcrossPages(t *testing.T) {
	server, owner := startServer(t)
	expected := make([]uuid.UUID, 45)
	for index := range expected {
		expected[index] = createListing(owner, body{"price": 900}).ID
	}
	server.Exec(`UPDATE listings SET published_at = now()`)
	for _, query := range sortQueries {
		require.ElementsMatch(t, expected, listAllIDs(server.Visitor, query), query)
	}
}

func TestCursorStaysValidAfterItsListingIsDeleted(t *testing.T) {
	for _, query := range sortQueries {
		t.Run(query, func(t *testing.T) {
			server, owner := startServer(t)
			for range 3 {
				createListing(owner, nil)
			}
			allIDs := listAllIDs(server.Visitor, query)
			firstPage := getPage(server.Visitor, query+"&limit=1")

			owner.Delete(buildPath(firstPage.Items[0])).RequireStatus(http.StatusNoContent)

			require.Equal(t, allIDs[1:], listAllIDs(server.Visitor, query+"&cursor="+*firstPage.NextCursor))
		})
	}
}

func TestListReportsDistanceFromTheViewer(t *testing.T) {
	server, owner := startServer(t)
	createListing(owner, body{"lat": -34.91})
	require.Equal(t, new(1.112), getPage(server.Visitor, distanceSortQuery).Items[0].DistanceKm)
}

func TestListOmitsContactDetails(t *testing.T) {
	server, owner := startServer(t)
	createListing(owner, body{"contactEmail": "ana@example.com"})
	item := getPage(server.Visitor, "").Items[0]
	require.Nil(t, item.ContactPhone)
	require.Nil(t, item.ContactEmail)
}
