package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

func (f fixture) createBlocker() *servertest.Client {
	blocker := f.CreateMember("Ana")
	blocker.Put("/me/blocks/"+f.owner.UserID.String(), nil).RequireStatus(http.StatusNoContent)
	return blocker
}

func TestBlockRemovesPostsForTheBlockerOnly(t *testing.T) {
	f := createFixture(t)
	require.Empty(t, f.createBlocker().ListIDs("/classifieds"))
	require.Len(t, f.Visitor.ListIDs("/classifieds"), 1)
}

func TestBlockRemovesAnswers(t *testing.T) {
	f := createFixture(t)
	blocker := f.createBlocker()
	answersPath := "/questions/" + f.createQuestion(blocker).String() + "/answers"
	f.owner.CreateRecord(answersPath, servertest.Body{"body": "Buy my sofa."})
	require.Empty(t, blocker.ListIDs(answersPath))
}

func TestUnblockShowsPostsAgain(t *testing.T) {
	f := createFixture(t)
	blocker := f.createBlocker()
	blocker.Delete("/me/blocks/" + f.owner.UserID.String())
	require.Len(t, blocker.ListIDs("/classifieds"), 1)
}

func TestRepeatedBlockIsListedOnce(t *testing.T) {
	f := createFixture(t)
	blocker := f.createBlocker()
	blocker.Put("/me/blocks/"+f.owner.UserID.String(), nil).RequireStatus(http.StatusNoContent)
	require.Equal(t, []uuid.UUID{f.owner.UserID}, blocker.ListIDs("/me/blocks"))
}

func TestBlockingAnUnknownMemberIsNotFound(t *testing.T) {
	createFixture(t).owner.Put("/me/blocks/"+uuid.NewString(), nil).RequireStatus(http.StatusNotFound)
}

// addBlocks has blocker block blockCount new members.
func (f fixture) addBlocks(blocker *servertest.Client, blockCount int) {
	f.Exec(`
		WITH added AS (INSERT INTO users (email) SELECT n || '@example.com' FROM generate_series(1, $2::int) AS n RETURNING id)
		INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, id FROM added`, blocker.UserID, blockCount)
}

func TestBlockPastTheLimitIsRefused(t *testing.T) {
	f := createFixture(t)
	blocker := f.CreateMember("Ana")
	f.addBlocks(blocker, 1000)
	blocker.Put("/me/blocks/"+f.owner.UserID.String(), nil).RequireProblem(http.StatusConflict, "too_many_blocks")
}

func TestRepeatedBlockAtTheLimitSucceeds(t *testing.T) {
	f := createFixture(t)
	blocker := f.createBlocker()
	f.addBlocks(blocker, 999)
	blocker.Put("/me/blocks/"+f.owner.UserID.String(), nil).RequireStatus(http.StatusNoContent)
}
