package provider

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/nullable"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/contact"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// CreateProvider implements POST /providers.
func (h *Handler) CreateProvider(ctx context.Context, request api.CreateProviderRequestObject) (api.CreateProviderResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	input := post.Input{Type: api.PostTypeProvider, AuthorID: viewer.ID, IdempotencyKey: request.Params.IdempotencyKey, RequestBody: request.Body}
	provider, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Provider, error) {
		id, err := post.Insert(ctx, tx, input, func(id uuid.UUID) error {
			if err := insertProvider(ctx, tx, id, request.Body); err != nil {
				return err
			}
			return notifyModerators(ctx, tx, viewer, id)
		})
		if err != nil {
			return api.Provider{}, err
		}
		provider, err := loadProvider(ctx, tx, viewer, id)
		if err != nil {
			return api.Provider{}, err
		}
		return provider, indexProvider(ctx, tx, provider)
	})
	return api.CreateProvider201JSONResponse(provider), err
}

// UpdateProvider implements PATCH /providers/{id}.
func (h *Handler) UpdateProvider(ctx context.Context, request api.UpdateProviderRequestObject) (api.UpdateProviderResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	provider, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Provider, error) {
		if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeProvider, request.ID); err != nil {
			return api.Provider{}, err
		}
		if err := editProvider(ctx, tx, viewer, request.ID, request.Body); err != nil {
			return api.Provider{}, err
		}
		return loadProvider(ctx, tx, viewer, request.ID)
	})
	return api.UpdateProvider200JSONResponse(provider), err
}

// DeleteProvider implements DELETE /providers/{id}.
func (h *Handler) DeleteProvider(ctx context.Context, request api.DeleteProviderRequestObject) (api.DeleteProviderResponseObject, error) {
	return api.DeleteProvider204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeProvider, request.ID)
}

func normalizeContact(phoneField, websiteField nullable.Nullable[string]) (phone, website *string, err error) {
	phone, phoneErr := contact.NormalizePhone("phone", database.ToPointer(phoneField))
	website, websiteErr := contact.NormalizeWebsite("website", database.ToPointer(websiteField))
	return phone, website, cmp.Or(phoneErr, websiteErr)
}

func insertProvider(ctx context.Context, tx pgx.Tx, id uuid.UUID, body *api.ProviderInput) error {
	phone, website, err := normalizeContact(body.Phone, body.Website)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO providers (id, name, category, description, languages, phone, website, city, address, neighborhood, lat, lng)
		VALUES ($1, $2, $3, coalesce($4, ''), coalesce($5::text[], '{}'), $6, $7, $8, $9, coalesce($10, ''), $11, $12)`,
		id, body.Name, body.Category, body.Description, body.Languages, phone, website,
		body.City, body.Address, body.Neighborhood, body.Lat, body.Lng)
	if err != nil {
		return fmt.Errorf("insert provider: %w", err)
	}
	return nil
}

// editProvider applies patch to a locked provider. It compares the stored values, so sending an
// unchanged field again, or the same phone number in another format, is not an edit.
func editProvider(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, patch *api.ProviderPatch) error {
	previous, err := loadProvider(ctx, tx, viewer, id)
	if err != nil {
		return err
	}
	if err := applyPatch(ctx, tx, id, patch); err != nil {
		return err
	}
	updated, err := loadProvider(ctx, tx, viewer, id)
	if err != nil || reflect.DeepEqual(previous, updated) {
		return err
	}
	if !hasSameIdentity(previous, updated) {
		if err := revokeApproval(ctx, tx, id); err != nil {
			return err
		}
		if err := notifyModerators(ctx, tx, viewer, id); err != nil {
			return err
		}
	}
	if err := post.MarkEdited(ctx, tx, id); err != nil {
		return err
	}
	return indexProvider(ctx, tx, updated)
}

// hasSameIdentity compares the fields that a moderator's approval covers.
func hasSameIdentity(a, b api.Provider) bool {
	return a.Name == b.Name && reflect.DeepEqual(a.Phone, b.Phone) && reflect.DeepEqual(a.Website, b.Website) &&
		a.Address == b.Address && a.City == b.City && a.Lat == b.Lat && a.Lng == b.Lng
}

func applyPatch(ctx context.Context, tx pgx.Tx, id uuid.UUID, patch *api.ProviderPatch) error {
	phone, website, err := normalizeContact(patch.Phone, patch.Website)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE providers SET
			name = coalesce($2, name),
			category = coalesce($3, category),
			description = coalesce($4, description),
			languages = coalesce($5, languages),
			city = coalesce($6, city),
			address = coalesce($7, address),
			neighborhood = coalesce($8, neighborhood),
			lat = coalesce($9, lat),
			lng = coalesce($10, lng),
			phone = CASE WHEN $11 THEN $12 ELSE phone END,
			website = CASE WHEN $13 THEN $14 ELSE website END
		WHERE id = $1`,
		id, patch.Name, patch.Category, patch.Description, patch.Languages, patch.City, patch.Address, patch.Neighborhood,
		patch.Lat, patch.Lng, patch.Phone.IsSpecified(), phone, patch.Website.IsSpecified(), website)
	if err != nil {
		return fmt.Errorf("update provider %s: %w", id, err)
	}
	return nil
}

func indexProvider(ctx context.Context, tx pgx.Tx, provider api.Provider) error {
	return textsearch.Index(ctx, tx, textsearch.Document{
		ID: provider.ID, Type: api.PostTypeProvider, Title: provider.Name, Body: provider.Description,
		Keywords: []string{string(provider.Category), provider.Neighborhood},
	})
}

func notifyModerators(ctx context.Context, tx pgx.Tx, submitter auth.Viewer, id uuid.UUID) error {
	return notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindQueueItemAdded, PostID: &id, ActorID: &submitter.ID})
}
