package contract_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/servertest"
)

// ownAccountOperations return the caller's own email and phone.
var ownAccountOperations = []string{"signUp", "signIn", "signInWithGoogle", "confirmPasswordReset", "confirmEmail", "getMe", "updateMe", "exportMyData"}

func TestEveryOperationHasAnAccessRow(t *testing.T) {
	operations := loadOperations(t)
	for _, operation := range operations {
		require.NotZero(t, expectedStatuses[operation.id], "expectedStatuses has no row for %s", operation.id)
	}
	require.Len(t, expectedStatuses, len(operations), "expectedStatuses has a row for a removed operation")
}

func TestEveryOperationGivesEachRoleItsStatus(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, operation := range loadOperations(t) {
		for callerRole := range roleCount {
			t.Run(operation.id+"/"+callerRole.String(), func(t *testing.T) {
				s := newScenario(t, server, callerRole)
				s.sendRequest(s.caller, s.prepareRequest(operation)).RequireStatus(expectedStatuses[operation.id][callerRole])
			})
		}
	}
}

func TestOnlyItsOwnerReceivesAnAccountsEmailOrPhone(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filled := newScenario(t, server, moderator)
	filled.fillLists()
	for _, operation := range loadOperations(t) {
		for _, callerRole := range []role{visitor, otherMember, moderator} {
			if !isAllowed(operation, callerRole) || slices.Contains(ownAccountOperations, operation.id) {
				continue
			}
			t.Run(operation.id+"/"+callerRole.String(), func(t *testing.T) {
				s := newScenario(t, server, callerRole)
				if callerRole == moderator && operation.method == http.MethodGet {
					s.caller = s.caller.WithToken(filled.caller.Token)
				}
				response := s.sendRequest(s.caller, s.prepareRequest(operation))
				response.RequireStatus(expectedStatuses[operation.id][callerRole])
				requireNoAccountContact(t, response.Body)
			})
		}
	}
}

func TestEveryRoleReceivesLiveEventsWithoutEmailOrPhone(t *testing.T) {
	server := startServer(t)
	for callerRole := range roleCount {
		s := newScenario(t, server, callerRole)
		questionID := s.createQuestion()
		s.applyBan()
		socket := s.caller.OpenSocket().Subscribe(questionID)
		createAnswer(s.createAccount(), questionID)
		for _, eventType := range []string{"answer.created", "question.updated"} {
			event := servertest.ReadMessage[json.RawMessage](socket)
			require.Contains(t, string(event), eventType)
			requireNoAccountContact(t, event)
		}
		require.NoError(t, socket.Connection.CloseNow())
	}
}

func TestPublicPagesHaveNoAccountEmailOrPhone(t *testing.T) {
	s := newScenario(t, startServer(t), visitor)
	for _, pathPrefix := range []string{"/questions", "/providers", "/listings", "/classifieds", "/events", "/news", "/guides"} {
		status, page := servertest.FetchURL(t, s.URL+pathPrefix+"/"+s.createTarget(pathPrefix))
		require.Equal(t, http.StatusOK, status, pathPrefix)
		requireNoAccountContact(t, []byte(page))
	}
}

func requireNoAccountContact(t *testing.T, body []byte) {
	t.Helper()
	require.NotContains(t, string(body), accountEmailDomain)
	require.NotContains(t, string(body), strings.TrimPrefix(accountPhone, "+598"))
}

func isAllowed(operation operation, callerRole role) bool {
	return expectedStatuses[operation.id][callerRole] < http.StatusBadRequest
}

// findAllowedRole returns a signed-in role whose requests reach the operation's handler.
func findAllowedRole(operation operation) role {
	if isAllowed(operation, author) {
		return author
	}
	return moderator
}
