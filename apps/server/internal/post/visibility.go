package post

import (
	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
)

// RequirePublic restricts a query on posts to what belongs in a list, a count, a map or a search:
// published, not hidden, under a public parent, and not by a member whom the viewer blocked.
func RequirePublic(filter *database.Filter, viewer auth.Viewer) {
	filter.Add("posts.is_public")
	excludeBlockedAuthors(filter, viewer)
}

// ExcludeNonPublic selects the same rows as RequirePublic from a typed table that is not joined to
// posts. A count or a map then reads the few excluded posts instead of one post per match.
func ExcludeNonPublic(filter *database.Filter, viewer auth.Viewer, postType api.PostType, table string) {
	noPostMatches := "NOT EXISTS (SELECT FROM posts WHERE posts.id = " + table + ".id AND "
	filter.Add(noPostMatches + "posts.type = '" + string(postType) + "' AND NOT posts.is_public)")
	if len(viewer.BlockedIDs) > 0 {
		filter.Add(noPostMatches + "posts.author_id = ANY(" + filter.Bind(viewer.BlockedIDs) + "))")
	}
}

// RequireVisible restricts a query on posts to what the viewer may open: public posts, the viewer's
// own and, for a moderator, everything but other members' draft listings.
func RequireVisible(filter *database.Filter, viewer auth.Viewer) {
	requireVisibleWhen(filter, viewer, "posts.is_public")
}

// RequireVisibleChild is RequireVisible for the answers or reviews of a parent that the caller has
// already found visible. The author of a hidden question still sees its answers.
func RequireVisibleChild(filter *database.Filter, viewer auth.Viewer) {
	requireVisibleWhen(filter, viewer, "posts.hidden_at IS NULL")
}

func requireVisibleWhen(filter *database.Filter, viewer auth.Viewer, condition string) {
	if viewer.IsSignedIn() {
		condition += " OR posts.author_id = " + filter.Bind(viewer.ID)
	}
	if viewer.IsModerator {
		// A moderator's blocks do not apply here, so that any reported post can be opened.
		filter.Add(condition + " OR posts.is_published OR posts.hidden_at IS NOT NULL OR posts.type <> 'listing'")
		return
	}
	filter.Add(condition)
	excludeBlockedAuthors(filter, viewer)
}

func excludeBlockedAuthors(filter *database.Filter, viewer auth.Viewer) {
	if len(viewer.BlockedIDs) > 0 {
		filter.Add("posts.author_id IS NULL OR posts.author_id <> ALL(" + filter.Bind(viewer.BlockedIDs) + ")")
	}
}
