package fault_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
)

// violationQueries select the IDs of the rows that break each invariant. Each is one statement, so
// it reads one snapshot and holds while requests are running.
var violationQueries = map[string]string{
	"answer_count equals the number of visible answers": `
		SELECT id FROM questions WHERE answer_count <> (SELECT count(*) FROM posts WHERE parent_id = questions.id AND hidden_at IS NULL)`,
	"accepted_answer_id names the accepted answer": `
		SELECT id FROM questions
		WHERE accepted_answer_id IS DISTINCT FROM (SELECT id FROM answers WHERE question_id = questions.id AND is_accepted)`,
	"a hidden answer is not accepted": `
		SELECT id FROM answers JOIN posts USING (id) WHERE is_accepted AND hidden_at IS NOT NULL`,
	"upvotes equals the number of votes": `
		SELECT id FROM answers WHERE answers.upvotes <> (SELECT count(*) FROM upvotes WHERE answer_id = answers.id)`,
	"going_count equals the number of attendees": `
		SELECT id FROM events WHERE going_count <> (SELECT count(*) FROM event_attendees WHERE event_id = events.id)`,
	"a rating equals that of the visible reviews": `
		SELECT id FROM providers, LATERAL (
			SELECT count(*), avg(stars), coalesce(array_agg(stars), '{}') AS all_stars
			FROM reviews JOIN posts USING (id) WHERE provider_id = providers.id AND hidden_at IS NULL) AS recount
		WHERE rating_count <> count OR rating_avg IS DISTINCT FROM round(avg, 1)
			OR star_counts <> ARRAY(SELECT cardinality(array_positions(all_stars, stars)) FROM generate_series(1, 5) AS stars)`,
	"each size of map cell counts every public, active listing": `
		SELECT sample_id FROM (SELECT sample_id, sum(match_count) OVER (PARTITION BY size) AS total FROM listing_cells) AS cells
		WHERE total <> (SELECT count(*) FROM listings JOIN posts USING (id) WHERE status = 'active' AND is_public)`,
	"a child has its parent's visibility": `
		SELECT child.id FROM posts AS child JOIN posts AS parent ON parent.id = child.parent_id WHERE child.is_parent_public <> parent.is_public`,
	"a post with five open reports is hidden": `
		SELECT id FROM posts WHERE hidden_at IS NULL AND (SELECT count(*) FROM reports WHERE target_id = posts.id AND resolved_at IS NULL) >= 5`,
	"a post has its typed row": `
		SELECT id FROM posts WHERE type IN ('question', 'answer', 'review')
		EXCEPT (SELECT id FROM questions UNION SELECT id FROM answers UNION SELECT id FROM reviews)`,
	"a deleted account leaves no question, review or event": `
		SELECT id FROM posts WHERE author_id IS NULL AND type IN ('question', 'review', 'event')`,
}

func assertInvariants(t *testing.T, pool *pgxpool.Pool) {
	for invariant, query := range violationQueries {
		assert.Empty(t, queryColumn[uuid.UUID](t, pool, query), invariant)
	}
}
