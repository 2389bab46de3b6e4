// Package home combines news, events and questions into the one response that the Home screen needs.
package home

import (
	"context"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/event"
	"rambla/internal/news"
	"rambla/internal/question"
)

const (
	newsLimit     = 5
	eventLimit    = 3
	questionLimit = 3
)

// Handler implements GET /home.
type Handler struct {
	Reads *database.ReadPipeline
}

// GetHome implements GET /home.
func (h *Handler) GetHome(ctx context.Context, request api.GetHomeRequestObject) (api.GetHomeResponseObject, error) {
	viewer, city := auth.GetViewer(ctx), request.Params.City
	events, areEventsNearby, err := h.listEvents(ctx, viewer, request.Params)
	if err != nil {
		return nil, err
	}
	newsPage, err := news.List(ctx, h.Reads, viewer, api.ListNewsParams{City: city, Limit: new(newsLimit)})
	if err != nil {
		return nil, err
	}
	questions, err := question.ListOpen(ctx, h.Reads, viewer, city, questionLimit)
	if err != nil {
		return nil, err
	}
	return api.GetHome200JSONResponse{
		News:            convertNews(newsPage.Items, viewer.Language),
		Events:          convertEvents(events),
		AreEventsNearby: areEventsNearby,
		Questions:       convertQuestions(questions),
	}, nil
}

// listEvents falls back to the city's events, because many viewers are still abroad.
func (h *Handler) listEvents(ctx context.Context, viewer auth.Viewer, params api.GetHomeParams) (events []api.Event, areNearby bool, err error) {
	if params.Lat != nil || params.Lng != nil {
		page, err := event.List(ctx, h.Reads, viewer, api.ListEventsParams{
			Lat: params.Lat, Lng: params.Lng, RadiusKm: new(event.NearbyRadiusKm), Limit: new(eventLimit),
		})
		if err != nil || len(page.Items) > 0 {
			return page.Items, true, err
		}
	}
	page, err := event.List(ctx, h.Reads, viewer, api.ListEventsParams{City: params.City, Limit: new(eventLimit)})
	return page.Items, false, err
}

func convertNews(items []api.NewsItem, language api.Language) []api.HomeNewsItem {
	converted := make([]api.HomeNewsItem, len(items))
	for index, item := range items {
		if translation := item.Translation; translation != nil && item.Language != language {
			item.Headline, item.Language = translation.Headline, language
		}
		converted[index] = api.HomeNewsItem{
			ID: item.ID, Headline: item.Headline, Language: item.Language, ImageKey: item.ImageKey, PublishedAt: item.PublishedAt,
		}
	}
	return converted
}

func convertEvents(items []api.Event) []api.HomeEvent {
	converted := make([]api.HomeEvent, len(items))
	for index, item := range items {
		converted[index] = api.HomeEvent{
			ID: item.ID, Title: item.Title, StartAt: item.StartAt, EndAt: item.EndAt,
			Venue: item.Venue, Status: item.Status, DistanceKm: item.DistanceKm,
		}
	}
	return converted
}

func convertQuestions(items []api.Question) []api.HomeQuestion {
	converted := make([]api.HomeQuestion, len(items))
	for index, item := range items {
		converted[index] = api.HomeQuestion{
			ID: item.ID, Title: item.Title, Topic: item.Topic, City: item.City, Status: item.Status,
			AnswerCount: item.AnswerCount, Author: item.Author, CreatedAt: item.CreatedAt,
		}
	}
	return converted
}
