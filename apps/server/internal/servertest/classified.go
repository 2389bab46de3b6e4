package servertest

import (
	"maps"
	"net/http"

	"rambla/internal/api"
)

// BuildClassifiedBody returns a valid body for POST /classifieds, with the given fields replaced.
func BuildClassifiedBody(overrides Body) Body {
	body := Body{
		"title": "Three-seat sofa", "description": "Green, with washable covers.", "category": "furniture", "condition": "used",
		"price": 9500, "currency": "UYU", "city": "montevideo", "contactPhone": "099 123 456",
	}
	maps.Copy(body, overrides)
	return body
}

// CreateClassified publishes an ad, which is the simplest post that can have photos.
func (c *Client) CreateClassified(overrides Body) api.Classified {
	return Decode[api.Classified](c.Post("/classifieds", BuildClassifiedBody(overrides)), http.StatusCreated)
}
