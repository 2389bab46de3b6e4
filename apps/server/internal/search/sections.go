package search

import (
	"slices"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/classified"
	"rambla/internal/database"
	"rambla/internal/event"
	"rambla/internal/listing"
	"rambla/internal/post"
)

// section describes the list that shows one type of post.
type section struct {
	searchType api.SearchType
	table      string
	// requireListed is nil if every public post of the type is listed.
	requireListed func(filter *database.Filter)
	hasCity       bool
}

// sections is in the order of equally good matches.
var sections = []section{
	{searchType: api.SearchTypeGuide, table: "guides"},
	{searchType: api.SearchTypeQuestion, table: "questions", hasCity: true},
	{searchType: api.SearchTypeProvider, table: "providers", hasCity: true},
	{searchType: api.SearchTypeListing, table: "listings", hasCity: true, requireListed: listing.RequireListed},
	{searchType: api.SearchTypeClassified, table: "classifieds", hasCity: true, requireListed: classified.RequireListed},
	{searchType: api.SearchTypeEvent, table: "events", hasCity: true, requireListed: event.RequireListed},
	{searchType: api.SearchTypeNews, table: "news", hasCity: true},
}

func selectSections(searchTypes *[]api.SearchType) []section {
	return slices.DeleteFunc(slices.Clone(sections), func(candidate section) bool {
		return searchTypes != nil && !slices.Contains(*searchTypes, candidate.searchType)
	})
}

func (s section) buildFilter(viewer auth.Viewer, city *api.City) database.Filter {
	var filter database.Filter
	post.RequirePublic(&filter, viewer)
	if s.requireListed != nil {
		s.requireListed(&filter)
	}
	if s.hasCity {
		// A news item without a city is national.
		database.AddIfSet(&filter, s.table+".city IS NULL OR "+s.table+".city =", city)
	}
	return filter
}
