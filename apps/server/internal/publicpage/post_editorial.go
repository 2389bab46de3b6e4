package publicpage

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/api"
)

func loadGuide(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	guide, err := unwrapResponse[api.GetGuide200JSONResponse](server.GetGuide(ctx, api.GetGuideRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	view := postView{
		Category:       l.Translate("Topic." + string(guide.Topic)),
		Title:          guide.Title,
		Badges:         []badge{{"news", l.Translate("guide.notReviewed")}},
		Body:           guide.Summary,
		Footnote:       l.Translate("guide.disclaimer"),
		EntriesHeading: l.formatCount("guide.steps", len(guide.Steps)),
	}
	if guide.LastReviewedAt != nil {
		view.Badges = []badge{{"success", l.Translate("guide.lastReviewed", l.formatDate(*guide.LastReviewedAt))}}
	}
	isTranslated := guide.Translation != nil && guide.Language != l.Language
	if isTranslated {
		view.Title, view.Body = guide.Translation.Title, getValue(guide.Translation.Summary)
	}
	for index, step := range guide.Steps {
		if step.Translation != nil && isTranslated {
			step.Title, step.Body = step.Translation.Title, step.Translation.Body
		}
		view.Entries = append(view.Entries, buildStepEntry(l, step, index+1))
	}
	return view, nil
}

func buildStepEntry(l *locale, step api.GuideStep, number int) entry {
	result := entry{Heading: fmt.Sprintf("%d. %s", number, step.Title), Caption: step.Agency, Body: step.Body, Website: getValue(step.Website)}
	if step.Audience != api.GuideAudienceEveryone {
		result.Badges = []badge{{"guide", l.Translate("GuideAudience." + string(step.Audience))}}
	}
	return result
}

func loadNewsItem(ctx context.Context, server api.StrictServerInterface, l *locale, id uuid.UUID) (postView, error) {
	item, err := unwrapResponse[api.GetNewsItem200JSONResponse](server.GetNewsItem(ctx, api.GetNewsItemRequestObject{ID: id}))
	if err != nil {
		return postView{}, err
	}
	view := postView{Title: item.Headline, Details: []string{l.formatDate(item.PublishedAt)}, Body: item.Body}
	if item.Translation != nil && item.Language != l.Language {
		view.Title, view.Body = item.Translation.Headline, item.Translation.Body
	}
	if item.City != nil {
		view.Category = l.formatLocation("", *item.City)
	}
	if item.ImageKey != nil {
		view.PhotoKeys = []string{*item.ImageKey}
	}
	return view, nil
}
