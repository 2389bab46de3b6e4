package classified_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

func loadPage(client *servertest.Client, query string) api.ClassifiedPage {
	return servertest.Decode[api.ClassifiedPage](client.Get("/classifieds?"+query), http.StatusOK)
}

func listTitles(client *servertest.Client, query string) []string {
	var titles []string
	for _, ad := range loadPage(client, query).Items {
		titles = append(titles, ad.Title)
	}
	return titles
}

func TestFiltersSelectAdsNewestFirst(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	member.CreateClassified(body{"title": "Sillón", "price": 400})
	member.CreateClassified(body{"title": "Laptop", "category": "electronics", "condition": "new", "price": 420.1, "currency": "USD"})
	member.CreateClassified(body{"title": "Bicycle", "category": "vehicles", "price": 140, "currency": "USD", "city": "punta_del_este"})
	member.CreateClassified(body{"title": "Plants", "category": "home", "price": nil})

	for query, expectedTitles := range map[string][]string{
		"":                     {"Plants", "Bicycle", "Laptop", "Sillón"},
		"city=punta_del_este":  {"Bicycle"},
		"category=electronics": {"Laptop"},
		"condition=new":        {"Laptop"},
		"free=true":            {"Plants"},
		"free=false":           {"Bicycle", "Laptop", "Sillón"},
		"currency=UYU":         {"Sillón"},
		"currency=USD&minPrice=140&maxPrice=420.1": {"Bicycle", "Laptop"},
		"currency=USD&minPrice=140.01":             {"Laptop"},
		"currency=USD&maxPrice=420":                {"Bicycle"},
		"q=SILLON":                                 {"Sillón"},
		"q=bicycle&city=montevideo":                nil,
		"q=%25":                                    nil,
	} {
		require.Equal(t, expectedTitles, listTitles(server.Visitor, query), query)
	}
}

func TestPriceFilterNeedsACurrency(t *testing.T) {
	servertest.Start(t).Visitor.Get("/classifieds?maxPrice=100").RequireFieldError("currency", "required")
}

func TestListHasNoContactDetails(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.CreateClassified(body{"contactEmail": "ana@example.com"})

	for _, query := range []string{"", "q=sofa"} {
		ad := loadPage(member, query).Items[0]
		require.Nil(t, ad.ContactPhone)
		require.Nil(t, ad.ContactEmail)
	}
}

func TestSoldAdIsUnlistedUntilRelisted(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	ad := member.CreateClassified(nil)

	patchAd(member, ad, body{"status": "sold"})
	require.Empty(t, listTitles(member, ""))
	require.Empty(t, listTitles(member, "q=sofa"))

	patchAd(member, ad, body{"status": "active"})
	require.Equal(t, []string{ad.Title}, listTitles(member, ""))
}

func TestHiddenAdIsUnlistedEvenForItsOwner(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")

	server.CreateModerator("Martín").Moderate("hide", member.CreateClassified(nil).ID)

	require.Empty(t, listTitles(member, ""))
	require.Empty(t, listTitles(member, "q=sofa"))
}

func TestSearchFollowsAnEdit(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")

	patchAd(member, member.CreateClassified(body{"title": "Guitarra"}), body{"title": "Heladera"})

	require.Equal(t, []string{"Heladera"}, listTitles(member, "q=heladera"))
	require.Empty(t, listTitles(member, "q=guitarra"))
}

func TestAdsWithOneTimestampEachAppearOnOnePage(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	expectedTitles := []string{"First", "Second", "Third"}
	for _, title := range expectedTitles {
		member.CreateClassified(body{"title": title})
	}
	server.Exec(`UPDATE classifieds SET created_at = now()`)

	cursor := *loadPage(member, "limit=2").NextCursor

	require.ElementsMatch(t, expectedTitles, append(listTitles(member, "limit=2"), listTitles(member, "limit=2&cursor="+cursor)...))
}
