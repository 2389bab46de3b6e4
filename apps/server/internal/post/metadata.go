package post

import (
	"github.com/google/uuid"

	"rambla/internal/api"
)

// MetadataColumns selects the fields of Metadata, in order, from the tables that BuildJoin adds.
const MetadataColumns = "posts.author_id, authors.display_name, posts.hidden_reason"

// BuildJoin joins a typed table to its posts row and its author.
func BuildJoin(table string) string {
	return " JOIN posts ON posts.id = " + table + ".id LEFT JOIN users AS authors ON authors.id = posts.author_id"
}

// Metadata is the part of an API record that comes from the posts row.
type Metadata struct {
	AuthorID     *uuid.UUID
	AuthorName   *string
	HiddenReason *string
}

// BuildAuthor returns the author, or nil for a former member.
func (m Metadata) BuildAuthor() *api.Author {
	if m.AuthorID == nil || m.AuthorName == nil {
		return nil
	}
	return &api.Author{ID: *m.AuthorID, DisplayName: *m.AuthorName}
}

// ResolveStatus returns "hidden" while the post is hidden, and its lifecycle status otherwise.
func ResolveStatus[Status ~string](metadata Metadata, lifecycleStatus Status) Status {
	if metadata.HiddenReason != nil {
		return "hidden"
	}
	return lifecycleStatus
}
