package listing

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/geo"
	"rambla/internal/textsearch"
)

// activeCondition is the predicate of the table's partial indexes, so it cannot be a bound argument.
const activeCondition = "listings.status = 'active'"

var errCurrencyRequired = apierror.NewInvalidField("currency", "required", "is required to filter or sort by price")

// RequireListed restricts a query on listings to those on the market.
func RequireListed(filter *database.Filter) {
	filter.Add(activeCondition)
}

// ApplyFilters restricts a query on listings to the active ones that match filters. It returns a
// 400 if the filters are inconsistent. The caller adds the visibility check.
func ApplyFilters(filter *database.Filter, filters api.ListingFilters) error {
	if filters.Currency == nil && (filters.MinPrice != nil || filters.MaxPrice != nil) {
		return errCurrencyRequired
	}
	area, err := geo.ParseArea(nil, nil, nil, filters.Bounds)
	if err != nil {
		return err
	}
	RequireListed(filter)
	area.Apply(filter, "listings")
	database.AddIfSet(filter, "listings.city =", filters.City)
	database.AddIfSet(filter, "listings.deal_type =", filters.DealType)
	database.AddIfSet(filter, "listings.kind =", filters.Kind)
	database.AddIfSet(filter, "listings.currency =", filters.Currency)
	database.AddIfSet(filter, "listings.price >=", filters.MinPrice)
	database.AddIfSet(filter, "listings.price <=", filters.MaxPrice)
	database.AddIfSet(filter, "listings.bedrooms =", filters.Bedrooms)
	database.AddIfSet(filter, "listings.bedrooms >=", filters.MinBedrooms)
	database.AddIfSet(filter, "listings.furnished =", filters.Furnished)
	database.AddIfSet(filter, "listings.pets_allowed =", filters.PetsAllowed)
	database.AddIfSet(filter, "listings.lease_term =", filters.LeaseTerm)
	database.AddIfSet(filter, "(listings.accepted_guarantees && '{none,deposit}') =", filters.NoLocalGuarantor)
	if filters.Neighborhood != nil {
		filter.Add("listings.neighborhood_key = to_neighborhood_key(" + filter.Bind(*filters.Neighborhood) + ")")
	}
	return nil
}

// selection is what the list, count and map requests have in common.
type selection struct {
	viewer  auth.Viewer
	filters api.ListingFilters
	// area adds the viewer's location to filters.Bounds. Filters may be stored, and that location may not.
	area geo.Area
	// textQuery is nil without search text.
	textQuery *textsearch.Query
}

// parseSelection reads the parameters of any of the three operations. Each has its own generated
// struct, so the fields are copied by their JSON names.
func parseSelection(ctx context.Context, params any) (selection, error) {
	var fields struct {
		api.ListingFilters
		Lat, Lng, RadiusKm *float64
		Q                  *string
	}
	encoded, err := json.Marshal(params)
	if err == nil {
		err = json.Unmarshal(encoded, &fields)
	}
	if err != nil {
		return selection{}, fmt.Errorf("copy fields of %T: %w", params, err)
	}
	result := selection{viewer: auth.GetViewer(ctx), filters: fields.ListingFilters}
	if textsearch.HasText(fields.Q) {
		result.textQuery = &textsearch.Query{Text: *fields.Q, Type: api.PostTypeListing, Table: "listings", Viewer: result.viewer}
	}
	result.area, err = geo.ParseArea(fields.Lat, fields.Lng, fields.RadiusKm, fields.Bounds)
	return result, err
}

// hasOnlyBasicFilters reports whether s has no condition but the city, the deal type and the bounds.
func (s selection) hasOnlyBasicFilters() bool {
	basicFilters := api.ListingFilters{City: s.filters.City, DealType: s.filters.DealType, Bounds: s.filters.Bounds}
	return s.filters == basicFilters && s.area.RadiusKm == nil && s.textQuery == nil
}

// applyFields adds every condition but visibility and the search text.
func (s selection) applyFields(filter *database.Filter) error {
	geo.Area{Origin: s.area.Origin, RadiusKm: s.area.RadiusKm}.Apply(filter, "listings")
	return ApplyFilters(filter, s.filters)
}

// applyAll is applyFields with the search text. filter must have its visibility condition.
func (s selection) applyAll(ctx context.Context, pool *pgxpool.Pool, filter *database.Filter) error {
	if err := s.applyFields(filter); err != nil || s.textQuery == nil {
		return err
	}
	return textsearch.RequireMatch(ctx, pool, *s.textQuery, filter)
}
