package textsearch

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/database/databasetest"
	"rambla/internal/post"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// fixture is a question list on a minimal typed table.
type fixture struct {
	t      *testing.T
	pool   *pgxpool.Pool
	viewer auth.Viewer
}

func newFixture(t *testing.T) *fixture {
	created := &fixture{t: t, pool: databasetest.Open(t)}
	created.exec(`CREATE TABLE IF NOT EXISTS samples (id uuid PRIMARY KEY REFERENCES posts ON DELETE CASCADE, title text NOT NULL)`)
	return created
}

func (f *fixture) exec(sql string, arguments ...any) {
	f.t.Helper()
	_, err := f.pool.Exec(f.t.Context(), sql, arguments...)
	require.NoError(f.t, err)
}

func (f *fixture) insertQuestions(db database.Querier, documents ...Document) []uuid.UUID {
	f.t.Helper()
	ids, titles := make([]uuid.UUID, len(documents)), make([]string, len(documents))
	for index := range documents {
		ids[index], titles[index] = uuid.Must(uuid.NewV7()), documents[index].Title
		documents[index].ID, documents[index].Type = ids[index], api.PostTypeQuestion
	}
	_, err := db.Exec(f.t.Context(), `
		WITH inserted AS (INSERT INTO posts (id, type) SELECT unnest($1::uuid[]), 'question')
		INSERT INTO samples SELECT * FROM unnest($1::uuid[], $2::text[])`, ids, titles)
	require.NoError(f.t, err)
	require.NoError(f.t, Index(f.t.Context(), db, documents...))
	return ids
}

func (f *fixture) addQuestion(title, body string) uuid.UUID {
	f.t.Helper()
	return f.insertQuestions(f.pool, Document{Title: title, Body: body})[0]
}

func (f *fixture) addAnswer(questionID uuid.UUID, body string) uuid.UUID {
	f.t.Helper()
	id := uuid.Must(uuid.NewV7())
	f.exec(`INSERT INTO posts (id, type, parent_id) VALUES ($1, 'answer', $2)`, id, questionID)
	require.NoError(f.t, Index(f.t.Context(), f.pool, Document{ID: id, Type: api.PostTypeAnswer, Body: body}))
	return id
}

func (f *fixture) buildQuery(text string) (Query, database.Filter) {
	var filter database.Filter
	post.RequirePublic(&filter, f.viewer)
	return Query{Text: text, Type: api.PostTypeQuestion, Table: "samples", Viewer: f.viewer}, filter
}

func (f *fixture) listPage(query Query, filter database.Filter, cursor *string, limit int) (titles []string, nextCursor *string) {
	f.t.Helper()
	titles, nextCursor, err := ListPage(f.t.Context(), f.pool, query, filter, cursor, &limit,
		"SELECT samples.title FROM samples"+post.BuildJoin("samples"), pgx.RowTo[string])
	require.NoError(f.t, err)
	return titles, nextCursor
}

func (f *fixture) searchTitles(text string) []string {
	f.t.Helper()
	query, filter := f.buildQuery(text)
	titles, _ := f.listPage(query, filter, nil, 20)
	return titles
}
