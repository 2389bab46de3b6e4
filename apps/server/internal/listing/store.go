package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

// minRenewalAge is how old publishedAt must be for relisting to renew it, so that toggling the
// status cannot keep a listing first in the newest sort.
const minRenewalAge = 7 * 24 * time.Hour

const (
	itemColumns = `listings.id, status, deal_type, kind, price::float8, currency, price_period,
		common_expenses::float8, common_expenses_currency, lease_term, accepted_guarantees, bedrooms, bathrooms,
		area_m2, furnished, pets_allowed, city, neighborhood, address, lat, lng, photo_keys,
		listings.published_at, listings.created_at, listings.updated_at, ` + post.MetadataColumns
	detailColumns = itemColumns + ", description, contact_phone, contact_email"
)

var (
	selectItemsSQL   = "SELECT " + itemColumns + " FROM listings" + post.BuildJoin("listings")
	selectRecordsSQL = "SELECT " + detailColumns + " FROM listings" + post.BuildJoin("listings")
)

// record is a listing as stored: its Status is the lifecycle status even while it is hidden.
type record struct {
	listing  api.Listing
	metadata post.Metadata
}

// listItemTargets returns the scan targets of itemColumns.
func (r *record) listItemTargets() []any {
	l := &r.listing
	return []any{
		&l.ID, &l.Status, &l.DealType, &l.Kind, &l.Price, &l.Currency, &l.PricePeriod,
		&l.CommonExpenses, &l.CommonExpensesCurrency, &l.LeaseTerm, &l.AcceptedGuarantees, &l.Bedrooms, &l.Bathrooms,
		&l.AreaM2, &l.Furnished, &l.PetsAllowed, &l.City, &l.Neighborhood, &l.Address, &l.Lat, &l.Lng, &l.PhotoKeys,
		&l.PublishedAt, &l.CreatedAt, &l.UpdatedAt, &r.metadata.AuthorID, &r.metadata.AuthorName, &r.metadata.HiddenReason,
	}
}

func (r *record) buildResponse() api.Listing {
	listing := r.listing
	listing.Author, listing.HiddenReason = r.metadata.BuildAuthor(), r.metadata.HiddenReason
	listing.Status = post.ResolveStatus(r.metadata, listing.Status)
	return listing
}

// scanItem reads a row of selectItemsSQL.
func scanItem(row pgx.CollectableRow) (api.Listing, error) {
	var r record
	err := row.Scan(r.listItemTargets()...)
	return r.buildResponse(), err
}

// scanRecord reads a row of selectRecordsSQL.
func scanRecord(row pgx.CollectableRow) (record, error) {
	var r record
	err := row.Scan(append(r.listItemTargets(), &r.listing.Description, &r.listing.ContactPhone, &r.listing.ContactEmail)...)
	return r, err
}

// loadRecord returns a listing that the viewer may open, or a 404.
func loadRecord(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (record, error) {
	return post.LoadRecord(ctx, db, viewer, api.PostTypeListing, id, selectRecordsSQL, scanRecord)
}

func loadListing(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Listing, error) {
	stored, err := loadRecord(ctx, db, viewer, id)
	return stored.buildResponse(), err
}

func insertEmptyDraft(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, `INSERT INTO listings (id, status) VALUES ($1, 'draft')`, id); err != nil {
		return fmt.Errorf("insert listing %s: %w", id, err)
	}
	return nil
}

func saveListing(ctx context.Context, tx pgx.Tx, l api.Listing) error {
	_, err := tx.Exec(ctx, `
		UPDATE listings SET
			status = $2, deal_type = $3, kind = $4, price = $5, currency = $6, price_period = $7,
			common_expenses = $8, common_expenses_currency = $9, lease_term = $10, accepted_guarantees = $11,
			bedrooms = $12, bathrooms = $13, area_m2 = $14, furnished = $15, pets_allowed = $16,
			city = $17, neighborhood = $18, address = $19, lat = $20, lng = $21,
			photo_keys = $22, description = $23, contact_phone = $24, contact_email = $25,
			published_at = CASE
				WHEN $2 = 'active' AND status <> 'active' AND (published_at IS NULL OR published_at < now() - $26::interval)
				THEN now() ELSE published_at END,
			updated_at = now()
		WHERE id = $1`,
		l.ID, l.Status, l.DealType, l.Kind, l.Price, l.Currency, l.PricePeriod,
		l.CommonExpenses, l.CommonExpensesCurrency, l.LeaseTerm, l.AcceptedGuarantees,
		l.Bedrooms, l.Bathrooms, l.AreaM2, l.Furnished, l.PetsAllowed,
		l.City, l.Neighborhood, l.Address, l.Lat, l.Lng,
		l.PhotoKeys, l.Description, l.ContactPhone, l.ContactEmail, minRenewalAge)
	if err != nil {
		return fmt.Errorf("save listing %s: %w", l.ID, err)
	}
	return nil
}
