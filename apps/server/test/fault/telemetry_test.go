package fault_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"rambla/internal/database/databasetest"
	"rambla/internal/servertest"
)

func TestRequestLogHasTheResponsesRequestID(t *testing.T) {
	server := createDeployment(t).startProcess()

	requestID := server.Visitor.Get("/questions/" + uuid.NewString()).Header.Get("X-Request-Id")

	require.Len(t, requestID, 16)
	expected := logRecord{Message: "request finished", RequestID: requestID, Route: "GET /v1/questions/{id}", Status: http.StatusNotFound}
	require.Equal(t, expected, server.waitForRecord("request finished"))
}

func TestErrorLogHasTheResponsesRequestID(t *testing.T) {
	server, proxy := createDeployment(t).startProcessBehindProxy()
	proxy.cutConnections()

	response := server.Visitor.Get("/questions")

	require.Equal(t, response.Header.Get("X-Request-Id"), server.waitForRecord("request failed").RequestID)
}

func TestLogHasNoTokenEmailSearchTextOrCoordinates(t *testing.T) {
	const password, searchText, lat, lng = "correct-horse-battery", "zarzaparrilla", "-34.91234", "-56.15678"
	server, proxy := createDeploymentOnPool(t, databasetest.OpenScratch(t)).startProcessBehindProxy()
	member := server.CreateMember("Ana")
	sendRequests := func() {
		credentials := servertest.Body{"email": "lucia@example.com", "password": password}
		server.Visitor.Post("/auth/sign-up", credentials)
		server.Visitor.Post("/auth/sign-in", credentials)
		member.Post("/listings", servertest.Body{"status": "draft", "lat": json.Number(lat), "lng": json.Number(lng), "contactEmail": member.Email})
		for _, path := range []string{"/me", "/home", "/search", "/geocode", "/listings", "/providers/map"} {
			query := "?q=" + searchText + "&lat=" + lat + "&lng=" + lng
			member.WithHeader("X-Request-Id", member.Email).Get(path + query)
			server.Visitor.Get(path + query)
			server.Visitor.Get(path + query + "&limit=" + searchText)
		}
		server.fetchStatus("/v1/" + searchText)
		server.fetchStatus("/" + searchText)
	}

	sendRequests()
	server.Exec(`DROP TABLE posts, search_terms CASCADE; ALTER TABLE users ADD CHECK (false) NOT VALID`)
	sendRequests()
	proxy.cutConnections()
	sendRequests()
	server.sendSignal(syscall.SIGTERM)
	require.NoError(t, server.command.Wait())

	log := server.readLog()
	for _, status := range []string{"200", "400", "404", "500", "503"} {
		require.Contains(t, log, `"status":`+status)
	}
	for _, secret := range append(strings.Split(member.Token, "."), "@example.com", password, searchText[:8], lat, lng) {
		require.NotContains(t, log, secret)
	}
}

func TestMetricsCountRequestsByRoutePatternAndStatus(t *testing.T) {
	server := createDeployment(t).startProcess(metricsSetting)

	server.Visitor.Get("/questions/" + uuid.NewString())
	server.Visitor.Get("/questions/" + uuid.NewString())

	servertest.WaitUntil(t, "both requests are counted", func() bool {
		return strings.Contains(server.readMetrics(), `rambla_http_request_duration_seconds_count{route="GET /v1/questions/{id}",status="404"} 2`)
	})
}

func TestMetricsAreNotServedOnThePublicAddress(t *testing.T) {
	require.Equal(t, http.StatusNotFound, createDeployment(t).startProcess(metricsSetting).fetchStatus("/metrics"))
}
