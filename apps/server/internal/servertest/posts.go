package servertest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// CreateRecord posts body, requires a 201 and returns the new record's ID.
func (c *Client) CreateRecord(path string, body Body) uuid.UUID {
	c.server.t.Helper()
	return Decode[struct{ ID uuid.UUID }](c.Post(path, body), http.StatusCreated).ID
}

// ListIDs requires a 200 and returns the IDs of the page's items, or nil for an empty page.
func (c *Client) ListIDs(path string) []uuid.UUID {
	c.server.t.Helper()
	var ids []uuid.UUID
	for _, item := range Decode[struct{ Items []struct{ ID uuid.UUID } }](c.Get(path), http.StatusOK).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

// IsPostEdited reports whether post.MarkEdited has been called for id.
func (s *Server) IsPostEdited(id uuid.UUID) (isEdited bool) {
	s.t.Helper()
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), `SELECT edited_at IS NOT NULL FROM posts WHERE id = $1`, id).Scan(&isEdited))
	return isEdited
}

// BuildQuestionBody returns a valid body for POST /questions.
func BuildQuestionBody() Body {
	return Body{"title": "Which bank in Pocitos is quickest?", "topic": "banks", "city": "montevideo"}
}

// BuildAnswerBody returns a valid body for POST /questions/{id}/answers.
func BuildAnswerBody() Body {
	return Body{"body": "Ask at the branch."}
}

// BuildProviderBody returns a valid body for POST /providers.
func BuildProviderBody() Body {
	return Body{"name": "Estudio Pocitos", "category": "lawyer", "city": "montevideo", "address": "Sarandí 600", "lat": -34.9, "lng": -56.2}
}

// BuildListingBody returns a valid body for POST /listings.
func BuildListingBody(photoKey string) Body {
	return Body{
		"dealType": "rent", "kind": "apartment", "price": 900, "currency": "USD", "photoKeys": []string{photoKey},
		"city": "montevideo", "neighborhood": "Pocitos", "address": "Av. Brasil 2800", "lat": -34.9, "lng": -56.15,
		"contactPhone": "099 123 456",
	}
}

// BuildEventBody returns a valid body for POST /events.
func BuildEventBody() Body {
	return Body{
		"title": "Mate in Pocitos", "startAt": time.Now().Add(time.Hour), "endAt": time.Now().Add(2 * time.Hour),
		"venue": "Playa Pocitos", "city": "montevideo", "lat": -34.9, "lng": -56.15,
	}
}

// BuildNewsBody returns a valid body for POST /news.
func BuildNewsBody() Body {
	return Body{"headline": "A new bus line serves Pocitos", "body": "It starts on Monday."}
}

// BuildGuideBody returns a valid body for POST /guides.
func BuildGuideBody() Body {
	return Body{"topic": "banks", "title": "Open a bank account in Pocitos", "steps": []Body{{"title": "Choose a bank", "body": "Compare the fees."}}}
}
