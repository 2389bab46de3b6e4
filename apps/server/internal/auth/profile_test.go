package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/auth"
	"rambla/internal/servertest"
)

func updateProfile(client *servertest.Client, patch servertest.Body) api.User {
	return servertest.Decode[api.User](client.Patch("/me", patch), http.StatusOK)
}

func TestPostingRequiresProfileSetup(t *testing.T) {
	member := createAccount(servertest.Start(t), memberEmail)
	question := servertest.BuildQuestionBody()
	member.Post("/questions", question).RequireProblem(http.StatusForbidden, "profile_incomplete")
	require.True(t, updateProfile(member, servertest.Body{"displayName": "Ana"}).IsProfileComplete)
	member.Post("/questions", question).RequireStatus(http.StatusCreated)
}

func TestProfileEditKeepsAbsentFields(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	expected := updateProfile(member, servertest.Body{"phone": "099123456", "arrivalMonth": "2099-03", "homeCity": "other", "isResident": true})
	expected.Language = api.LanguageEn
	require.Equal(t, expected, updateProfile(member, servertest.Body{"language": "en"}))
}

func TestProfileEditClearsNullFields(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	updateProfile(member, servertest.Body{"phone": "099123456", "arrivalMonth": "2026-03"})
	user := updateProfile(member, servertest.Body{"phone": nil, "arrivalMonth": nil})
	require.Nil(t, user.Phone)
	require.Nil(t, user.ArrivalMonth)
}

func TestProfilePhoneIsNormalized(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	require.Equal(t, "+59899123456", *updateProfile(member, servertest.Body{"phone": "099 123 456"}).Phone)
}

func TestInvalidProfilePhoneIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	member.Patch("/me", servertest.Body{"phone": "ask me"}).RequireFieldError("phone", "invalid_phone")
}

func TestBannedMemberCannotChangeTheNameOnTheirPosts(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Rocco")
	server.Exec(`UPDATE users SET banned = true`)
	member.Patch("/me", servertest.Body{"displayName": "Cheap visas here"}).RequireProblem(http.StatusForbidden, "banned")
}

func TestBannedMemberCanSaveAProfileWithTheSameName(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Rocco")
	server.Exec(`UPDATE users SET banned = true`)
	member.Patch("/me", servertest.Body{"displayName": "Rocco", "language": "en"}).RequireStatus(http.StatusOK)
}

func TestGrantModeratorAppliesToExistingToken(t *testing.T) {
	server := servertest.Start(t)
	member := createAccount(server, memberEmail)
	require.NoError(t, auth.GrantModerator(t.Context(), server.Pool, " Member@example.com"))
	require.Equal(t, api.RoleModerator, getUser(member).Role)
}

func TestGrantModeratorNamesUnknownEmail(t *testing.T) {
	require.ErrorContains(t, auth.GrantModerator(t.Context(), servertest.Start(t).Pool, memberEmail), memberEmail)
}
