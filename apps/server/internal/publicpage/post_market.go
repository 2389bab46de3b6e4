package publicpage

import (
	"context"

	"github.com/google/uuid"

	"rambla/internal/api"
)

// loadListing leaves out the street address, which is someone's home.
func loadListing(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	listing, err := unwrapResponse[api.GetListing200JSONResponse](server.GetListing(ctx, api.GetListingRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	dealType, kindName := string(getValue(listing.DealType)), l.Translate("ListingKind."+string(getValue(listing.Kind)))
	view := postView{
		Category:  l.Translate("DealType." + dealType),
		Title:     l.Translate("listing.title", kindName, l.formatLocation(listing.Neighborhood, getValue(listing.City))),
		Price:     l.formatPrice(getValue(listing.Price), getValue(listing.Currency)),
		Body:      getValue(listing.Description),
		Footnote:  l.Translate("listing.scamWarning"),
		PhotoKeys: listing.PhotoKeys,
	}
	if listing.PricePeriod != nil {
		view.Price += " " + l.Translate("PricePeriod."+string(*listing.PricePeriod))
	}
	if expenses := getValue(listing.CommonExpenses); expenses > 0 {
		view.Details = append(view.Details, l.Translate("listing.commonExpenses", l.formatPrice(expenses, listing.CommonExpensesCurrency)))
	}
	if size := formatListingSize(l, api.Listing(listing)); size != "" {
		view.Details = append(view.Details, size)
	}
	if listing.LeaseTerm != nil {
		view.Badges = append(view.Badges, badge{"listing", l.Translate("LeaseTerm." + string(*listing.LeaseTerm))})
	}
	if listing.Furnished {
		view.Badges = append(view.Badges, badge{"listing", l.Translate("listing.furnished")})
	}
	if listing.PetsAllowed {
		view.Badges = append(view.Badges, badge{"listing", l.Translate("listing.petsAllowed")})
	}
	if listing.Status == api.ListingStatusRentedSold {
		view.Notice = l.Translate("listing.unavailable." + dealType)
	}
	return view, nil
}

func formatListingSize(l *locale, listing api.Listing) string {
	var bedrooms, bathrooms, area string
	if count := getValue(listing.Bedrooms); count > 0 {
		bedrooms = l.formatCount("listing.bedrooms", count)
	} else if listing.Bedrooms != nil && getValue(listing.Kind) == api.ListingKindApartment {
		bedrooms = l.Translate("listing.studio")
	}
	if count := getValue(listing.Bathrooms); count > 0 {
		bathrooms = l.formatCount("listing.bathrooms", count)
	}
	if listing.AreaM2 != nil {
		area = l.Translate("listing.area", *listing.AreaM2)
	}
	return joinNonEmpty(separator, bedrooms, bathrooms, area)
}

func loadClassified(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	ad, err := unwrapResponse[api.GetClassified200JSONResponse](server.GetClassified(ctx, api.GetClassifiedRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	view := postView{
		Category:  l.Translate("ClassifiedCategory." + string(ad.Category)),
		Title:     ad.Title,
		Price:     l.Translate("classified.free"),
		Details:   []string{l.Translate("ClassifiedCondition."+string(ad.Condition)) + separator + l.formatLocation("", ad.City)},
		Body:      getValue(ad.Description),
		PhotoKeys: ad.PhotoKeys,
	}
	if price := getValue(ad.Price); price > 0 {
		view.Price = l.formatPrice(price, ad.Currency)
	}
	if ad.Status == api.ClassifiedStatusSold {
		view.Notice = l.Translate("classified.sold")
	}
	return view, nil
}
