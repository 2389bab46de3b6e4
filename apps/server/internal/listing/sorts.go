package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/pagination"
)

type priceKey struct {
	Price float64   `json:"p"`
	ID    uuid.UUID `json:"i"`
}

// sortedList loads one page of the listings that match filter.
type sortedList struct {
	db     database.Querier
	filter *database.Filter
	area   geo.Area
	params api.ListListingsParams
}

func (l sortedList) loadByDate(ctx context.Context) (api.ListingPage, error) {
	page, err := pagination.Parse[pagination.TimeKey](l.params.Cursor, l.params.Limit)
	if err != nil {
		return api.ListingPage{}, err
	}
	query := buildSortedQuery("listings.published_at DESC, listings.id DESC", page.Limit)
	if after := page.After; after != nil {
		query.IndexCondition += fmt.Sprintf(" AND (listings.published_at, listings.id) < (%s, %s)", l.filter.Bind(after.Time), l.filter.Bind(after.ID))
	}
	rows, err := geo.QuerySorted(ctx, l.db, l.area, l.filter, query, scanItem)
	if err != nil {
		return api.ListingPage{}, fmt.Errorf("list listings by date: %w", err)
	}
	return buildPage(page, rows, func(item api.Listing) pagination.TimeKey {
		return pagination.TimeKey{Time: *item.PublishedAt, ID: item.ID}
	}), nil
}

func (l sortedList) loadByPrice(ctx context.Context) (api.ListingPage, error) {
	if l.params.Currency == nil {
		return api.ListingPage{}, errCurrencyRequired
	}
	page, err := pagination.Parse[priceKey](l.params.Cursor, l.params.Limit)
	if err != nil {
		return api.ListingPage{}, err
	}
	comparison, orderBy := ">", "listings.price, listings.id"
	if *l.params.Sort == api.ListingSortPriceDesc {
		comparison, orderBy = "<", "listings.price DESC, listings.id DESC"
	}
	query := buildSortedQuery(orderBy, page.Limit)
	// The price indexes start with these columns.
	query.IndexCondition += " AND listings.currency = " + l.filter.Bind(l.params.Currency)
	if l.params.DealType != nil {
		query.IndexCondition += " AND listings.deal_type = " + l.filter.Bind(l.params.DealType)
	}
	if after := page.After; after != nil {
		query.IndexCondition += fmt.Sprintf(" AND (listings.price, listings.id) %s (%s, %s)", comparison, l.filter.Bind(after.Price), l.filter.Bind(after.ID))
	}
	rows, err := geo.QuerySorted(ctx, l.db, l.area, l.filter, query, scanItem)
	if err != nil {
		return api.ListingPage{}, fmt.Errorf("list listings by price: %w", err)
	}
	return buildPage(page, rows, func(item api.Listing) priceKey {
		return priceKey{Price: *item.Price, ID: item.ID}
	}), nil
}

func (l sortedList) loadByDistance(ctx context.Context) (api.ListingPage, error) {
	query := geo.NearestQuery[api.Listing]{
		Table: "listings", SelectSQL: selectItemsSQL, IndexCondition: activeCondition, ScanRow: scanItem,
		GetKey: func(item api.Listing) geo.DistanceKey {
			return geo.DistanceKey{Lat: *item.Lat, Lng: *item.Lng, ID: item.ID}
		},
	}
	items, nextCursor, err := query.ListPage(ctx, l.db, l.area, *l.filter, l.params.Cursor, l.params.Limit)
	return api.ListingPage{Items: items, NextCursor: nextCursor}, err
}

func buildSortedQuery(orderBy string, pageSize int) geo.SortedQuery {
	return geo.SortedQuery{Table: "listings", SelectSQL: selectItemsSQL, IndexCondition: activeCondition, OrderBy: orderBy, PageSize: pageSize}
}

func buildPage[Key any](page pagination.Page[Key], rows []api.Listing, getKey func(api.Listing) Key) api.ListingPage {
	items, nextCursor := pagination.Trim(page, rows, getKey)
	return api.ListingPage{Items: items, NextCursor: nextCursor}
}
