package account

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// Exporter returns the viewer's own records of one kind, as a JSON value.
type Exporter func(ctx context.Context, db database.Querier, viewer auth.Viewer) (any, error)

var snapshotOptions = pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}

// ExportMyData implements GET /me/export.
func (h *Handler) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	viewer := auth.GetViewer(ctx)
	export := api.AccountExport{ExportedAt: time.Now().UTC(), Records: map[string]any{}}
	err := pgx.BeginTxFunc(ctx, h.Pool, snapshotOptions, func(tx pgx.Tx) (err error) {
		for key, exportRecords := range h.collectExporters() {
			if export.Records[key], err = exportRecords(ctx, tx, viewer); err != nil {
				return fmt.Errorf("export %s records of user %s: %w", key, viewer.ID, err)
			}
		}
		export.User, err = auth.LoadUser(ctx, tx, viewer.ID)
		return err
	})
	return api.ExportMyData200JSONResponse(export), err
}

func (h *Handler) collectExporters() map[string]Exporter {
	exporters := map[string]Exporter{}
	maps.Copy(exporters, h.Exporters)
	for postType, contentType := range h.Posts {
		exporters[string(postType)] = contentType.ExportRecords
	}
	return exporters
}
