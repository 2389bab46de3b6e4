package publicpage

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"rambla/internal/api"
)

func loadEvent(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	event, err := unwrapResponse[api.GetEvent200JSONResponse](server.GetEvent(ctx, api.GetEventRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	view := postView{
		Title:   event.Title,
		Details: []string{l.Translate("event.period", l.formatPeriod(event.StartAt, event.EndAt)), l.formatLocation(event.Venue, event.City)},
		Body:    event.Description,
	}
	if event.ImageKey != nil {
		view.PhotoKeys = []string{*event.ImageKey}
	}
	switch {
	case event.Status == api.EventStatusCancelled:
		view.Notice = l.Translate("event.cancelled")
	case event.EndAt.Before(time.Now()):
		view.Notice = l.Translate("event.ended")
	case event.GoingCount > 0:
		view.Badges = []badge{{"event", l.formatCount("event.going", event.GoingCount)}}
	}
	return view, nil
}

func loadProvider(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	provider, err := unwrapResponse[api.GetProvider200JSONResponse](server.GetProvider(ctx, api.GetProviderRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	rating := l.Translate("provider.noReviews")
	if provider.RatingAvg != nil {
		// The app rounds a tie such as 4.25 up, and the %.1f verb would round it to even.
		average := math.Round(*provider.RatingAvg*10) / 10
		rating = l.Translate("provider.rating", average, l.formatCount("provider.reviews", provider.RatingCount))
	}
	view := postView{
		Category: l.Translate("ProviderCategory." + string(provider.Category)),
		Title:    provider.Name,
		Details:  []string{rating, l.formatLocation(provider.Neighborhood, provider.City)},
		Body:     provider.Description,
	}
	if provider.Trusted {
		view.Badges = []badge{{"success", l.Translate("provider.trusted")}}
	}
	return view, nil
}
