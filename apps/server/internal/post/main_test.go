package post_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/post"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// recordingContentType has no typed table. It records the posts that RefreshAggregates receives.
type recordingContentType struct {
	post.ContentType
	refreshedIDs []uuid.UUID
}

func (c *recordingContentType) RefreshAggregates(_ context.Context, _ pgx.Tx, changed post.Post) error {
	c.refreshedIDs = append(c.refreshedIDs, changed.ID)
	return nil
}

func (*recordingContentType) LoadSummaries(_ context.Context, _ database.Querier, _ api.Language, ids []uuid.UUID) ([]api.PostSummary, error) {
	var summaries []api.PostSummary
	for _, id := range ids {
		summaries = append(summaries, api.PostSummary{ID: id, Status: "open"})
	}
	return summaries, nil
}

// fixture is an open transaction in which three users exist.
type fixture struct {
	t                         *testing.T
	tx                        pgx.Tx
	contentType               *recordingContentType
	registry                  post.Registry
	author, member, moderator auth.Viewer
}

func createFixture(t *testing.T) fixture {
	tx, err := databasetest.Open(t).Begin(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, tx.Rollback(context.Background())) })
	contentType := &recordingContentType{}
	f := fixture{
		t: t, tx: tx, contentType: contentType,
		registry: post.Registry{api.PostTypeQuestion: contentType, api.PostTypeAnswer: contentType},
		author:   auth.Viewer{ID: uuid.New()}, member: auth.Viewer{ID: uuid.New()}, moderator: auth.Viewer{ID: uuid.New(), IsModerator: true},
	}
	_, err = tx.Exec(t.Context(), `INSERT INTO users (id, email, display_name) SELECT id, id || '@example.com', 'Ana' FROM unnest($1::uuid[]) AS id`,
		[]uuid.UUID{f.author.ID, f.member.ID, f.moderator.ID})
	require.NoError(t, err)
	return f
}

// insertPost adds a post by f.author.
func (f fixture) insertPost(input post.Input) post.Post {
	input.AuthorID = f.author.ID
	id, err := post.Insert(f.t.Context(), f.tx, input, func(uuid.UUID) error { return nil })
	require.NoError(f.t, err)
	inserted, err := post.Load(f.t.Context(), f.tx, f.author, input.Type, id)
	require.NoError(f.t, err)
	return inserted
}

func (f fixture) insertQuestion() post.Post {
	return f.insertPost(post.Input{Type: api.PostTypeQuestion, IsPublished: true})
}

func (f fixture) insertAnswer(question post.Post) post.Post {
	return f.insertPost(post.Input{Type: api.PostTypeAnswer, ParentID: &question.ID, IsPublished: true})
}

func (f fixture) hidePost(target post.Post) {
	require.NoError(f.t, f.registry.Hide(f.t.Context(), f.tx, target, "spam"))
}

// getErrorCode returns the code of an *apierror.Error, or "" if err is nil.
func getErrorCode(t *testing.T, err error) string {
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		return refusal.Code
	}
	require.NoError(t, err)
	return ""
}
