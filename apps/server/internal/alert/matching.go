package alert

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/database"
	"rambla/internal/listing"
	"rambla/internal/notification"
)

const queriesPerBatch = 500

type subscription struct {
	Filters api.ListingFilters
	UserIDs []uuid.UUID
}

// FindSubscribers is a notification.RecipientFinder.
func FindSubscribers(ctx context.Context, db database.Querier, listingIDs []*uuid.UUID) ([]notification.Recipient, error) {
	var recipients []notification.Recipient
	for index, listingID := range listingIDs {
		userIDs, err := matchListing(ctx, db, listingID)
		if err != nil {
			return nil, err
		}
		for _, userID := range userIDs {
			recipients = append(recipients, notification.Recipient{EventIndex: index, UserID: userID})
		}
	}
	return recipients, nil
}

// matchListing tests the listing against each distinct set of filters with the list's own SQL, so
// an alert and its list cannot disagree. It returns the owners of the matching alerts.
func matchListing(ctx context.Context, db database.Querier, listingID *uuid.UUID) ([]uuid.UUID, error) {
	subscriptions, err := database.QueryRows(ctx, db, pgx.RowToStructByPos[subscription],
		`SELECT filters, array_agg(user_id) FROM alerts GROUP BY filters`)
	if err != nil {
		return nil, fmt.Errorf("load alerts: %w", err)
	}
	var subscriberIDs []uuid.UUID
	for chunk := range slices.Chunk(subscriptions, queriesPerBatch) {
		var batch pgx.Batch
		for _, s := range chunk {
			var filter database.Filter
			idPlaceholder := filter.Bind(listingID)
			if err := listing.ApplyFilters(&filter, s.Filters); err != nil {
				return nil, fmt.Errorf("apply stored filters: %w", err)
			}
			// LIMIT keeps the planner on the primary key, whatever the filters are.
			sql := "SELECT EXISTS (SELECT FROM (SELECT * FROM listings WHERE id = " + idPlaceholder + " LIMIT 1) AS listings" + filter.BuildWhere() + ")"
			batch.Queue(sql, filter.Arguments...).QueryRow(func(row pgx.Row) error {
				var isMatch bool
				err := row.Scan(&isMatch)
				if isMatch {
					subscriberIDs = append(subscriberIDs, s.UserIDs...)
				}
				return err
			})
		}
		if err := db.SendBatch(ctx, &batch).Close(); err != nil {
			return nil, fmt.Errorf("match listing %s: %w", listingID, err)
		}
	}
	return subscriberIDs, nil
}
