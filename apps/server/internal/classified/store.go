package classified

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/photo"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

const commonColumns = `classifieds.id, title, category, condition, price::float8, currency, classifieds.city,
	photo_keys, status, classifieds.created_at, ` + post.MetadataColumns

var (
	selectListItemsSQL = "SELECT " + commonColumns + ", NULL, NULL, NULL FROM classifieds" + post.BuildJoin("classifieds")
	selectDetailsSQL   = "SELECT " + commonColumns + ", description, contact_phone, contact_email FROM classifieds" + post.BuildJoin("classifieds")
)

func scanClassified(row pgx.CollectableRow) (api.Classified, error) {
	var ad api.Classified
	var metadata post.Metadata
	err := row.Scan(&ad.ID, &ad.Title, &ad.Category, &ad.Condition, &ad.Price, &ad.Currency, &ad.City,
		&ad.PhotoKeys, &ad.Status, &ad.CreatedAt, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason,
		&ad.Description, &ad.ContactPhone, &ad.ContactEmail)
	ad.Author, ad.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	ad.Status = post.ResolveStatus(metadata, ad.Status)
	return ad, err
}

func loadClassified(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Classified, error) {
	return post.LoadRecord(ctx, db, viewer, api.PostTypeClassified, id, selectDetailsSQL, scanClassified)
}

// saveContent writes a new or locked ad with its photos and its search entry.
func saveContent(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, ad content) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO classifieds (id, title, description, category, condition, price, currency, city, photo_keys, contact_phone, contact_email)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (id) DO UPDATE
		SET (title, description, category, condition, price, currency, city, photo_keys, contact_phone, contact_email)
			= ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		id, ad.title, ad.description, ad.category, ad.condition, ad.price, ad.currency, ad.city, ad.photoKeys, ad.contactPhone, ad.contactEmail)
	if err != nil {
		return fmt.Errorf("save classified %s: %w", id, err)
	}
	if err := photo.Attach(ctx, tx, viewer, id, "photoKeys", ad.photoKeys); err != nil {
		return err
	}
	keywords := []string{string(ad.category)}
	if ad.price == nil {
		keywords = append(keywords, "free", "gratis")
	}
	return textsearch.Index(ctx, tx, textsearch.Document{
		ID: id, Type: api.PostTypeClassified, Title: ad.title, Body: ad.description, Keywords: keywords,
	})
}

func setStatus(ctx context.Context, tx pgx.Tx, id uuid.UUID, status api.ClassifiedStatusInput) error {
	if _, err := tx.Exec(ctx, `UPDATE classifieds SET status = $2 WHERE id = $1`, id, status); err != nil {
		return fmt.Errorf("set status of classified %s to %s: %w", id, status, err)
	}
	return nil
}
