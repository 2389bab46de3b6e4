// Package legal holds the legal texts, which the app bundles from the same files, and the
// operator's contact.
package legal

import (
	"context"
	"embed"
	"encoding/json"
	"fmt"

	"rambla/internal/api"
)

//go:embed en.json es.json
var files embed.FS

// Page is one legal text. All of its strings are plain text.
type Page struct {
	Title string `json:"title"`
	// UpdatedOn is a date in the format YYYY-MM-DD.
	UpdatedOn string    `json:"updatedOn"`
	Summary   string    `json:"summary"`
	Sections  []Section `json:"sections"`
}

// Section is a heading and its paragraphs.
type Section struct {
	Heading    string   `json:"heading"`
	Paragraphs []string `json:"paragraphs"`
}

// LoadPages returns the pages by name: terms, rules, privacy and credits.
func LoadPages(language api.Language) (map[string]Page, error) {
	content, err := files.ReadFile(string(language) + ".json")
	if err != nil {
		return nil, fmt.Errorf("read legal texts in %q: %w", language, err)
	}
	var pages map[string]Page
	if err := json.Unmarshal(content, &pages); err != nil {
		return nil, fmt.Errorf("parse legal texts in %q: %w", language, err)
	}
	return pages, nil
}

// Handler implements the operations tagged legal.
type Handler struct {
	Operator api.Operator
}

// GetOperator implements GET /operator.
func (h *Handler) GetOperator(context.Context, api.GetOperatorRequestObject) (api.GetOperatorResponseObject, error) {
	return api.GetOperator200JSONResponse(h.Operator), nil
}
