package auth_test

import (
	"net/http"
	"testing"

	"rambla/internal/api"
	"rambla/internal/database/databasetest"
	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
	"rambla/internal/servertest"
)

const (
	memberEmail = "member@example.com"
	oldPassword = "mate-amargo"
	newPassword = "torta-frita"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func useProductionLimits(options *httpserver.Options) {
	options.RateLimits = ratelimit.NewDefaultConfig()
}

func createClient(server *servertest.Server, response *servertest.Response, expectedStatus int) *servertest.Client {
	session := servertest.Decode[api.Session](response, expectedStatus)
	client := server.Visitor.WithToken(session.Token)
	client.UserID, client.Email = session.User.ID, session.User.Email
	return client
}

func signUp(server *servertest.Server, email, password string) *servertest.Response {
	return server.Visitor.Post("/auth/sign-up", servertest.Body{"email": email, "password": password})
}

func signIn(server *servertest.Server, email, password string) *servertest.Response {
	return server.Visitor.Post("/auth/sign-in", servertest.Body{"email": email, "password": password})
}

// createAccount signs up with oldPassword.
func createAccount(server *servertest.Server, email string) *servertest.Client {
	return createClient(server, signUp(server, email, oldPassword), http.StatusCreated)
}

func getUser(client *servertest.Client) api.User {
	return servertest.Decode[api.User](client.Get("/me"), http.StatusOK)
}

func requireRevoked(client *servertest.Client) {
	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}
