package account_test

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/servertest"
)

const memberName = "Anahí Zubizarreta"

// createEveryRecord gives the member a row in every column that refers to users. It returns, by
// kind, the IDs of the member's posts and of the targets of their activity.
func (f fixture) createEveryRecord() map[string]string {
	member, memberID := f.member, f.member.UserID.String()
	questionID := createQuestion(f.other)
	ids := map[string]string{
		"question":         createQuestion(member),
		"answer":           createAnswer(member, questionID),
		"active provider":  f.createActiveProvider(member),
		"pending provider": createProvider(member),
		"review":           createReview(member, f.createActiveProvider(f.other), 4),
		"listing":          createListing(member, member.UploadPhoto()),
		"draft listing":    createRecord(member, "/listings", servertest.Body{"status": "draft", "contactPhone": memberPhone}),
		"hidden ad":        createClassified(member),
		"event":            createEvent(member),
		"upvote":           createAnswer(f.other, questionID),
		"attendance":       createEvent(f.other),
		"saved":            createQuestion(f.other),
		"report":           createQuestion(f.other),
		"alert":            createRecord(member, "/me/alerts", servertest.Body{"filters": servertest.Body{}}),
		"block":            f.CreateMember("Rocco").UserID.String(),
		"checklist step":   getRecord[struct{ Steps []struct{ ID string } }](f, "/guides/"+createGuide(f.moderator)).Steps[0].ID,
	}
	for _, response := range []*servertest.Response{
		member.Patch("/me", servertest.Body{"displayName": memberName, "phone": memberPhone}),
		member.Post("/me/email-confirmation", nil),
		member.Patch("/me/notification-settings", servertest.Body{"helpTopics": []string{"banks"}}),
		member.Put("/answers/"+ids["upvote"]+"/upvote", nil),
		member.Put("/events/"+ids["attendance"]+"/going", nil),
		member.Put("/me/saved/"+ids["saved"], nil),
		member.Put("/me/blocks/"+ids["block"], nil),
		member.Patch("/me/checklist", servertest.Body{"completedStepIds": []string{ids["checklist step"]}}),
		member.Post("/reports", servertest.Body{"targetType": "question", "targetId": ids["report"], "reason": "spam"}),
		f.other.Post("/reports", servertest.Body{"targetType": "classified", "targetId": ids["hidden ad"], "reason": "scam"}),
		f.other.Post("/reports", servertest.Body{"targetType": "user", "targetId": memberID, "reason": "scam"}),
		f.other.Put("/me/blocks/"+memberID, nil),
	} {
		require.Less(f.t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
	}
	applyAction(f.moderator, "hide", ids["hidden ad"])
	applyAction(f.moderator, "ban", memberID)
	applyAction(f.moderator, "unban", memberID)

	require.NoError(f.t, auth.GrantModerator(f.t.Context(), f.Pool, member.Email))
	ids["news"], ids["guide"] = createNews(member), createGuide(member)
	applyAction(member, "hide", createQuestion(f.other))
	f.Exec(`INSERT INTO mail_queue (user_id, subject, body, unsubscribe_url, next_attempt_at, expires_at)
		VALUES ($1, 'Waiting for a retry', $2, '', 'infinity', 'infinity')`, member.UserID, memberName)
	f.WaitForDispatch()
	// No worker claims this kind, so the event stays queued.
	f.Exec(`INSERT INTO notification_events (kind, actor_id) VALUES ('undelivered', $1)`, member.UserID)
	return ids
}

// findTablesContaining searches the text form of every row of every table.
func (f fixture) findTablesContaining(text string) (matches []string) {
	tables, err := database.QueryRows(f.t.Context(), f.Pool, pgx.RowTo[string], `SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(f.t, err)
	for _, table := range tables {
		if f.hasRow(table+` AS record WHERE strpos(lower(record::text), lower($1)) > 0`, text) {
			matches = append(matches, table)
		}
	}
	return matches
}

func (f fixture) hasRow(source string, argument any) (exists bool) {
	require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), `SELECT EXISTS (SELECT FROM `+source+`)`, argument).Scan(&exists))
	return exists
}

func TestCreateEveryRecordCoversEveryReferenceToUsers(t *testing.T) {
	f := createFixture(t)
	f.createEveryRecord()
	sources, err := database.QueryRows(t.Context(), f.Pool, pgx.RowTo[string], `
		SELECT format('%s WHERE %I = $1', conrelid::regclass, attname)
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE confrelid = 'users'::regclass`)
	require.NoError(t, err)
	require.NotEmpty(t, sources)
	for _, source := range sources {
		require.True(t, f.hasRow(source, f.member.UserID), "createEveryRecord must add a row to %s", source)
	}
}

func TestDeletionLeavesIDEmailNameAndPhoneInNoTable(t *testing.T) {
	for _, query := range []string{"eraseAnswers=false", "eraseAnswers=true"} {
		t.Run(query, func(t *testing.T) {
			f := createFixture(t)
			f.createEveryRecord()
			identifiers := []string{f.member.UserID.String(), f.member.Email, memberName, memberPhone}
			for _, identifier := range identifiers {
				require.Contains(t, f.findTablesContaining(identifier), "users")
			}

			f.member.Delete("/me?" + query).RequireStatus(http.StatusNoContent)

			for _, identifier := range identifiers {
				require.Empty(t, f.findTablesContaining(identifier), identifier)
			}
		})
	}
}

func TestExportHasEveryRecordOfTheMember(t *testing.T) {
	f := createFixture(t)
	ids := f.createEveryRecord()
	response := f.member.Get("/me/export")
	require.Equal(t, f.member.Email, servertest.Decode[api.AccountExport](response, http.StatusOK).User.Email)
	for kind, id := range ids {
		require.Contains(t, string(response.Body), id, kind)
	}
}

func TestExportHasNothingPrivateOfAnotherMember(t *testing.T) {
	f := createFixture(t)
	ids := f.createEveryRecord()
	for _, client := range []*servertest.Client{f.other, f.moderator} {
		response := client.Get("/me/export")
		response.RequireStatus(http.StatusOK)
		for _, privateValue := range []string{f.member.Email, memberPhone, ids["draft listing"]} {
			require.NotContains(t, string(response.Body), privateValue)
		}
	}
}
