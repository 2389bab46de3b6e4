package post_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/post"
)

func (f fixture) requireVisibleOnlyTo(target post.Post, expectedNames ...string) {
	f.t.Helper()
	var names []string
	for name, viewer := range map[string]auth.Viewer{"visitor": {}, "member": f.member, "author": f.author, "moderator": f.moderator} {
		if _, err := post.Load(f.t.Context(), f.tx, viewer, post.AnyType, target.ID); getErrorCode(f.t, err) != "not_found" {
			names = append(names, name)
		}
	}
	require.ElementsMatch(f.t, expectedNames, names)
}

func TestPublishedPostIsVisibleToEveryone(t *testing.T) {
	f := createFixture(t)
	f.requireVisibleOnlyTo(f.insertQuestion(), "visitor", "member", "author", "moderator")
}

func TestHiddenPostIsVisibleToItsAuthorAndModerators(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	f.hidePost(question)
	f.requireVisibleOnlyTo(question, "author", "moderator")
}

func TestDraftListingIsVisibleToItsAuthor(t *testing.T) {
	f := createFixture(t)
	f.requireVisibleOnlyTo(f.insertPost(post.Input{Type: api.PostTypeListing}), "author")
}

func TestPendingProviderIsVisibleToItsAuthorAndModerators(t *testing.T) {
	f := createFixture(t)
	f.requireVisibleOnlyTo(f.insertPost(post.Input{Type: api.PostTypeProvider}), "author", "moderator")
}

func TestHidingAParentHidesItsChildren(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	answer := f.insertAnswer(question)
	f.hidePost(question)
	f.requireVisibleOnlyTo(answer, "author", "moderator")
}

func TestRestoringAParentRestoresOnlyChildrenThatAreNotHidden(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	answer, hiddenAnswer := f.insertAnswer(question), f.insertAnswer(question)
	f.hidePost(hiddenAnswer)
	f.hidePost(question)
	require.NoError(t, f.registry.Restore(t.Context(), f.tx, question))
	f.requireVisibleOnlyTo(answer, "visitor", "member", "author", "moderator")
	f.requireVisibleOnlyTo(hiddenAnswer, "author", "moderator")
}

func TestPublishingDoesNotRestoreAHiddenPost(t *testing.T) {
	f := createFixture(t)
	question := f.insertPost(post.Input{Type: api.PostTypeQuestion})
	f.hidePost(question)
	require.NoError(t, post.SetPublished(t.Context(), f.tx, question.ID, true))
	f.requireVisibleOnlyTo(question, "author", "moderator")
}

func TestBlockHidesAPostFromAMemberButNotFromAModerator(t *testing.T) {
	f := createFixture(t)
	f.member.BlockedIDs = []uuid.UUID{f.author.ID}
	f.moderator.BlockedIDs = f.member.BlockedIDs
	f.requireVisibleOnlyTo(f.insertQuestion(), "visitor", "author", "moderator")
}

func TestPostOfAnotherTypeIsNotFound(t *testing.T) {
	f := createFixture(t)
	_, err := post.Load(t.Context(), f.tx, f.author, api.PostTypeEvent, f.insertQuestion().ID)
	require.Equal(t, "not_found", getErrorCode(t, err))
}

func TestModeratorDoesNotOwnAMembersPost(t *testing.T) {
	f := createFixture(t)
	_, err := post.LockOwned(t.Context(), f.tx, f.moderator, post.AnyType, f.insertQuestion().ID)
	require.Equal(t, "forbidden", getErrorCode(t, err))
}

func TestModeratorsOwnAGuideInsteadOfItsAuthor(t *testing.T) {
	f := createFixture(t)
	guide := f.insertPost(post.Input{Type: api.PostTypeGuide, IsPublished: true})
	_, err := post.LockOwned(t.Context(), f.tx, f.moderator, post.AnyType, guide.ID)
	require.NoError(t, err)
	_, err = post.LockOwned(t.Context(), f.tx, f.author, post.AnyType, guide.ID)
	require.Equal(t, "forbidden", getErrorCode(t, err))
}

func TestLockPublicRefusesTheAuthorOfAHiddenPost(t *testing.T) {
	f := createFixture(t)
	question := f.insertQuestion()
	f.hidePost(question)
	_, err := post.LockPublic(t.Context(), f.tx, f.author, post.AnyType, question.ID)
	require.Equal(t, "not_public", getErrorCode(t, err))
}
