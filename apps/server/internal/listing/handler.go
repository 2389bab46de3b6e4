// Package listing implements homes for rent and for sale.
package listing

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/notification"
	"rambla/internal/photo"
	"rambla/internal/post"
	"rambla/internal/textsearch"
)

// Handler serves the listing routes.
type Handler struct {
	Pool *pgxpool.Pool
	// Reads must have the NoSort setting.
	Reads *database.ReadPipeline
	Posts post.Registry
}

// GetListing implements GET /listings/{id}.
func (h *Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	listing, err := loadListing(ctx, h.Reads, auth.GetViewer(ctx), request.ID)
	return api.GetListing200JSONResponse(listing), err
}

// CreateListing implements POST /listings, as an edit of an empty draft.
func (h *Handler) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	viewer, input := auth.GetViewer(ctx), *request.Body
	if input.Status == nil {
		input.Status = new(api.ListingStatusInputActive)
	}
	postInput := post.Input{Type: api.PostTypeListing, AuthorID: viewer.ID, IdempotencyKey: request.Params.IdempotencyKey, RequestBody: input}
	listing, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Listing, error) {
		id, err := post.Insert(ctx, tx, postInput, func(id uuid.UUID) error {
			if err := insertEmptyDraft(ctx, tx, id); err != nil {
				return err
			}
			_, err := editListing(ctx, tx, viewer, id, input)
			return err
		})
		if err != nil {
			return api.Listing{}, err
		}
		return loadListing(ctx, tx, viewer, id)
	})
	return api.CreateListing201JSONResponse(listing), err
}

// UpdateListing implements PATCH /listings/{id}.
func (h *Handler) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	listing, err := database.QueryTransaction(ctx, h.Pool, func(tx pgx.Tx) (api.Listing, error) {
		if _, err := post.LockOwned(ctx, tx, viewer, api.PostTypeListing, request.ID); err != nil {
			return api.Listing{}, err
		}
		hasContentChanged, err := editListing(ctx, tx, viewer, request.ID, *request.Body)
		if err == nil && hasContentChanged {
			err = post.MarkEdited(ctx, tx, request.ID)
		}
		if err != nil {
			return api.Listing{}, err
		}
		return loadListing(ctx, tx, viewer, request.ID)
	})
	return api.UpdateListing200JSONResponse(listing), err
}

// DeleteListing implements DELETE /listings/{id}.
func (h *Handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	return api.DeleteListing204Response{}, h.Posts.DeleteOwned(ctx, h.Pool, auth.GetViewer(ctx), api.PostTypeListing, request.ID)
}

// editListing applies input to a locked listing, and reports whether anything but its status changed.
func editListing(ctx context.Context, tx pgx.Tx, viewer auth.Viewer, id uuid.UUID, input api.ListingInput) (bool, error) {
	stored, err := loadRecord(ctx, tx, viewer, id)
	if err != nil {
		return false, err
	}
	edited, err := applyInput(stored.listing, input)
	if err != nil {
		return false, err
	}
	if err := photo.Attach(ctx, tx, viewer, id, "photoKeys", edited.PhotoKeys); err != nil {
		return false, err
	}
	if err := saveListing(ctx, tx, edited); err != nil {
		return false, err
	}
	if err := post.SetPublished(ctx, tx, id, edited.Status != api.ListingStatusDraft); err != nil {
		return false, err
	}
	if err := textsearch.Index(ctx, tx, buildDocument(edited)); err != nil {
		return false, err
	}
	if edited.Status == api.ListingStatusActive && stored.listing.Status != edited.Status {
		if err := notification.Enqueue(ctx, tx, notification.Event{Kind: api.NotificationKindListingMatched, PostID: &id, ActorID: &viewer.ID}); err != nil {
			return false, err
		}
	}
	edited.Status = stored.listing.Status
	return !reflect.DeepEqual(edited, stored.listing), nil
}
