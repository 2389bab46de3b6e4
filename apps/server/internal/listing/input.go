package listing

import (
	"cmp"
	"strings"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/contact"
	"rambla/internal/database"
)

// applyInput returns listing with the fields that input sets, or a 400 if the result is invalid.
func applyInput(listing api.Listing, input api.ListingInput) (api.Listing, error) {
	wasDraft := listing.Status == api.ListingStatusDraft
	mergeFields(&listing, input)
	normalizeLeaseFields(&listing)

	var err error
	if listing.ContactPhone, err = contact.NormalizePhone("contactPhone", listing.ContactPhone); err != nil {
		return api.Listing{}, err
	}
	switch {
	case listing.Status == api.ListingStatusDraft:
		return listing, nil
	case listing.Status == api.ListingStatusRentedSold && wasDraft:
		return api.Listing{}, apierror.NewInvalidField("status", "invalid", "only a published listing can become rented_sold")
	default:
		return listing, requirePublishable(listing)
	}
}

func mergeFields(listing *api.Listing, input api.ListingInput) {
	database.MergeValue(&listing.Status, (*api.ListingStatus)(input.Status))
	database.MergeValue(&listing.CommonExpensesCurrency, input.CommonExpensesCurrency)
	database.MergeValue(&listing.AcceptedGuarantees, input.AcceptedGuarantees)
	database.MergeValue(&listing.Furnished, input.Furnished)
	database.MergeValue(&listing.PetsAllowed, input.PetsAllowed)
	database.MergeValue(&listing.Neighborhood, input.Neighborhood)
	database.MergeValue(&listing.Address, input.Address)
	database.MergeValue(&listing.PhotoKeys, input.PhotoKeys)

	listing.DealType = cmp.Or(input.DealType, listing.DealType)
	listing.Kind = cmp.Or(input.Kind, listing.Kind)
	listing.Currency = cmp.Or(input.Currency, listing.Currency)
	listing.PricePeriod = cmp.Or(input.PricePeriod, listing.PricePeriod)
	listing.City = cmp.Or(input.City, listing.City)
	listing.Description = cmp.Or(input.Description, listing.Description)

	database.MergeNullable(&listing.Price, input.Price)
	database.MergeNullable(&listing.CommonExpenses, input.CommonExpenses)
	database.MergeNullable(&listing.LeaseTerm, input.LeaseTerm)
	database.MergeNullable(&listing.Bedrooms, input.Bedrooms)
	database.MergeNullable(&listing.Bathrooms, input.Bathrooms)
	database.MergeNullable(&listing.AreaM2, input.AreaM2)
	database.MergeNullable(&listing.Lat, input.Lat)
	database.MergeNullable(&listing.Lng, input.Lng)
	database.MergeNullable(&listing.ContactPhone, input.ContactPhone)
	database.MergeNullable(&listing.ContactEmail, input.ContactEmail)
}

// normalizeLeaseFields gives a rental its default price period, and removes a sale's lease fields.
func normalizeLeaseFields(listing *api.Listing) {
	if listing.DealType == nil {
		return
	}
	if *listing.DealType == api.DealTypeRent {
		listing.PricePeriod = cmp.Or(listing.PricePeriod, new(api.PricePeriodMonth))
	} else {
		listing.PricePeriod, listing.LeaseTerm, listing.AcceptedGuarantees = nil, nil, []api.Guarantee{}
	}
}

func requirePublishable(listing api.Listing) error {
	var missingFields []string
	var fieldErrors []api.FieldError
	requireField := func(field string, isPresent bool) {
		if !isPresent {
			missingFields = append(missingFields, field)
			fieldErrors = append(fieldErrors, api.FieldError{Field: field, Code: "required"})
		}
	}
	requireField("photoKeys", len(listing.PhotoKeys) > 0)
	requireField("dealType", listing.DealType != nil)
	requireField("kind", listing.Kind != nil)
	requireField("price", listing.Price != nil)
	requireField("currency", listing.Currency != nil)
	requireField("city", listing.City != nil)
	requireField("address", listing.Address != "")
	requireField("lat", listing.Lat != nil)
	requireField("lng", listing.Lng != nil)
	if len(fieldErrors) > 0 {
		return apierror.NewInvalidInput("required unless status is draft: "+strings.Join(missingFields, ", "), fieldErrors...)
	}
	return contact.RequireAny(listing.ContactPhone, listing.ContactEmail)
}
