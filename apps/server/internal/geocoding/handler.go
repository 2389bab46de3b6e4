// Package geocoding finds Uruguayan addresses in a bundled gazetteer and in the official address
// files that an operator has imported. docs/geocoding.md lists the forms that it reads.
package geocoding

import (
	"context"
	"fmt"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"rambla/internal/api"
)

// Handler serves the geocode operation.
type Handler struct {
	Pool *pgxpool.Pool

	mutex     sync.Mutex
	gazetteer *gazetteer
	// importID is the last import that gazetteer includes.
	importID int64
}

// GeocodeAddress implements GET /geocode.
func (h *Handler) GeocodeAddress(ctx context.Context, request api.GeocodeAddressRequestObject) (api.GeocodeAddressResponseObject, error) {
	current, err := h.loadGazetteer(ctx)
	if err != nil {
		return nil, err
	}
	parsed := query{text: request.Params.Q}
	if request.Params.City != nil {
		parsed.city = *request.Params.City
	}
	if request.Params.Precision != nil {
		parsed.precision = *request.Params.Precision
	}
	return api.GeocodeAddress200JSONResponse{Items: current.geocode(parsed)}, nil
}

// loadGazetteer builds the gazetteer on first use, and again after each import.
func (h *Handler) loadGazetteer(ctx context.Context) (*gazetteer, error) {
	var importID int64
	if err := h.Pool.QueryRow(ctx, `SELECT coalesce(max(id), 0) FROM gazetteer_imports`).Scan(&importID); err != nil {
		return nil, fmt.Errorf("read last gazetteer import: %w", err)
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.gazetteer != nil && h.importID >= importID {
		return h.gazetteer, nil
	}
	// The app cancels a request at the next keystroke, which must not restart the load.
	streets, err := loadImportedStreets(context.WithoutCancel(ctx), h.Pool)
	if err != nil {
		return nil, err
	}
	h.gazetteer, err = buildGazetteer(streets)
	h.importID = importID
	return h.gazetteer, err
}
