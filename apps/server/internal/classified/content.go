package classified

import (
	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/contact"
	"rambla/internal/database"
)

// content is the part of an ad that its owner writes.
type content struct {
	title        string
	description  string
	category     api.ClassifiedCategory
	condition    api.ClassifiedCondition
	price        *float64
	currency     api.Currency
	city         api.City
	photoKeys    []string
	contactPhone *string
	contactEmail *string
}

func buildContent(input api.ClassifiedInput) (content, error) {
	defaults := content{currency: api.CurrencyUYU, photoKeys: []string{}}
	return applyPatch(defaults, api.ClassifiedPatch{
		Title: &input.Title, Description: input.Description, Category: &input.Category, Condition: &input.Condition,
		Price: input.Price, Currency: input.Currency, City: &input.City, PhotoKeys: input.PhotoKeys,
		ContactPhone: input.ContactPhone, ContactEmail: input.ContactEmail,
	})
}

// extractContent takes an ad selected with selectDetailsSQL.
func extractContent(ad api.Classified) content {
	return content{
		title: ad.Title, description: *ad.Description, category: ad.Category, condition: ad.Condition,
		price: ad.Price, currency: ad.Currency, city: ad.City, photoKeys: ad.PhotoKeys,
		contactPhone: ad.ContactPhone, contactEmail: ad.ContactEmail,
	}
}

// applyPatch returns ad with the fields that patch sets, or a 400 if the result is invalid.
func applyPatch(ad content, patch api.ClassifiedPatch) (content, error) {
	wasFree := ad.price == nil
	database.MergeValue(&ad.title, patch.Title)
	database.MergeValue(&ad.description, patch.Description)
	database.MergeValue(&ad.category, patch.Category)
	database.MergeValue(&ad.condition, patch.Condition)
	database.MergeValue(&ad.currency, patch.Currency)
	database.MergeValue(&ad.city, patch.City)
	database.MergeValue(&ad.photoKeys, patch.PhotoKeys)
	database.MergeNullable(&ad.price, patch.Price)
	database.MergeNullable(&ad.contactPhone, patch.ContactPhone)
	database.MergeNullable(&ad.contactEmail, patch.ContactEmail)

	if wasFree && ad.price != nil && patch.Currency == nil {
		return content{}, apierror.NewInvalidField("currency", "required", "is required with the first price")
	}
	var err error
	if ad.contactPhone, err = contact.NormalizePhone("contactPhone", ad.contactPhone); err != nil {
		return content{}, err
	}
	return ad, contact.RequireAny(ad.contactPhone, ad.contactEmail)
}
