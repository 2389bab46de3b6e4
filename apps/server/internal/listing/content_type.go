package listing

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

var dealTypeKeywords = map[api.DealType]string{api.DealTypeRent: "rental", api.DealTypeSale: "sale"}

// ContentType implements post.ContentType for listings.
type ContentType struct {
	post.NoAggregates
}

// LoadSummaries implements post.ContentType.
func (ContentType) LoadSummaries(ctx context.Context, db database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	return database.QueryRows(ctx, db, func(row pgx.CollectableRow) (api.PostSummary, error) {
		var s api.PostSummary
		err := row.Scan(&s.ID, &s.Title, &s.Excerpt, &s.Category, &s.Status, &s.City, &s.PhotoKey, &s.Price, &s.Currency)
		return s, err
	}, `SELECT id, neighborhood, left(description, 200), kind, status, city, photo_keys[1], price, currency
		FROM listings WHERE id = ANY($1)`, ids)
}

// ExportRecords implements post.ContentType.
func (ContentType) ExportRecords(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error) {
	return database.QueryRows(ctx, db, func(row pgx.CollectableRow) (api.Listing, error) {
		stored, err := scanRecord(row)
		return stored.buildResponse(), err
	}, selectRecordsSQL+" WHERE posts.author_id = $1 ORDER BY posts.created_at", viewer.ID)
}

func buildDocument(listing api.Listing) textsearch.Document {
	var keywords []string
	if listing.DealType != nil {
		keywords = append(keywords, dealTypeKeywords[*listing.DealType])
	}
	if listing.Kind != nil {
		keywords = append(keywords, string(*listing.Kind))
	}
	if listing.City != nil && *listing.City != api.CityOther {
		keywords = append(keywords, string(*listing.City))
	}
	if listing.Furnished {
		keywords = append(keywords, "furnished")
	}
	if listing.PetsAllowed {
		keywords = append(keywords, "pets")
	}
	return textsearch.Document{
		ID: listing.ID, Type: api.PostTypeListing, Title: listing.Neighborhood,
		Body: *listing.Description + "\n" + listing.Address, Keywords: keywords,
	}
}
