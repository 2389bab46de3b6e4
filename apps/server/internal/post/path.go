package post

import (
	"cmp"

	"rambla/internal/api"
)

// SectionPaths holds the path under which each type of post is shown.
var SectionPaths = map[api.PostType]string{
	api.PostTypeQuestion:   "/questions",
	api.PostTypeAnswer:     "/questions",
	api.PostTypeProvider:   "/providers",
	api.PostTypeReview:     "/providers",
	api.PostTypeListing:    "/listings",
	api.PostTypeClassified: "/classifieds",
	api.PostTypeEvent:      "/events",
	api.PostTypeNews:       "/news",
	api.PostTypeGuide:      "/guides",
}

// BuildPath returns the path of a post's public page, which is also its route in the app.
// An answer or a review is shown on its parent's page.
func BuildPath(summary api.PostSummary) string {
	return SectionPaths[summary.Type] + "/" + cmp.Or(summary.ParentID, &summary.ID).String()
}
