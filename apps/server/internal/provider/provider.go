// Package provider implements the services directory and its reviews.
//
// A provider is pending, and waits for a moderator, while its post is unpublished.
package provider

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

const statusColumn = "CASE WHEN posts.is_published THEN 'active' ELSE 'pending' END AS status"

var selectProvidersSQL = `
	SELECT providers.id, providers.name, providers.category, providers.description, providers.languages,
		providers.phone, providers.website, providers.city, providers.address, providers.neighborhood,
		providers.lat, providers.lng, providers.verified_at, providers.rating_avg, providers.rating_count,
		providers.star_counts, providers.created_at, ` + statusColumn + `, ` + post.MetadataColumns + `
	FROM providers` + post.BuildJoin("providers")

// Handler implements the operations tagged provider.
type Handler struct {
	Pool  *pgxpool.Pool
	Reads *database.ReadPipeline
	Posts post.Registry
}

// GetProvider implements GET /providers/{id}.
func (h *Handler) GetProvider(ctx context.Context, request api.GetProviderRequestObject) (api.GetProviderResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	provider, err := loadProvider(ctx, h.Reads, viewer, request.ID)
	if err == nil && viewer.IsSignedIn() {
		provider.OwnReview, err = findReview(ctx, h.Pool, request.ID, viewer.ID)
	}
	return api.GetProvider200JSONResponse(provider), err
}

// Approve makes a locked provider active. With isTrusted it also records a verification as of now;
// without it, an earlier verification stays, so two moderators get the same result in either order.
func Approve(ctx context.Context, tx pgx.Tx, id uuid.UUID, isTrusted bool) error {
	if isTrusted {
		if _, err := tx.Exec(ctx, `UPDATE providers SET verified_at = now() WHERE id = $1`, id); err != nil {
			return fmt.Errorf("verify provider %s: %w", id, err)
		}
	}
	return post.SetPublished(ctx, tx, id, true)
}

func revokeApproval(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE providers SET verified_at = NULL WHERE id = $1`, id); err != nil {
		return fmt.Errorf("revoke verification of provider %s: %w", id, err)
	}
	return post.SetPublished(ctx, tx, id, false)
}

// loadProvider returns a provider that the viewer may open, or a 404.
func loadProvider(ctx context.Context, db database.Querier, viewer auth.Viewer, id uuid.UUID) (api.Provider, error) {
	return post.LoadRecord(ctx, db, viewer, api.PostTypeProvider, id, selectProvidersSQL, scanProvider)
}

func scanProvider(row pgx.CollectableRow) (api.Provider, error) {
	var provider api.Provider
	var metadata post.Metadata
	err := row.Scan(&provider.ID, &provider.Name, &provider.Category, &provider.Description, &provider.Languages,
		&provider.Phone, &provider.Website, &provider.City, &provider.Address, &provider.Neighborhood,
		&provider.Lat, &provider.Lng, &provider.VerifiedAt, &provider.RatingAvg, &provider.RatingCount,
		&provider.StarCounts, &provider.CreatedAt, &provider.Status, &metadata.AuthorID, &metadata.AuthorName, &metadata.HiddenReason)
	provider.Trusted = provider.VerifiedAt != nil
	provider.Author, provider.HiddenReason = metadata.BuildAuthor(), metadata.HiddenReason
	provider.Status = post.ResolveStatus(metadata, provider.Status)
	return provider, err
}
