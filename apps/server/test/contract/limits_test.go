package contract_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rambla/internal/httpserver"
	"rambla/internal/ratelimit"
	"rambla/internal/servertest"
)

func allowOneRequest(options *httpserver.Options) {
	for name := range options.RateLimits {
		options.RateLimits[name] = ratelimit.Rule{Count: 1, Window: time.Hour}
	}
}

// A refused request counts too, so these need no valid target or body.
func TestEveryWriteAndTheExportAreRateLimited(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, allowOneRequest)
	for _, operation := range loadOperations(t) {
		if operation.method == http.MethodGet && operation.id != "exportMyData" {
			continue
		}
		t.Run(operation.id, func(t *testing.T) {
			client := server.ForSubtest(t).CreateModerator("Martín")
			path := pathParameterPattern.ReplaceAllString(operation.path, "x") + "?invalid=%00"
			client.SendJSON(operation.method, path, nil)

			response := client.SendJSON(operation.method, path, nil)

			response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
			retrySeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
			require.NoError(t, err)
			require.Positive(t, retrySeconds)
		})
	}
}

func TestAccountsOnOneAddressDoNotShareALimit(t *testing.T) {
	server := servertest.Start(t, allowOneRequest)
	server.CreateMember("Ana").CreateClassified(nil)
	server.CreateMember("Tom").Post("/classifieds", servertest.BuildClassifiedBody(nil)).RequireStatus(http.StatusCreated)
}

func TestDefaultHourlyLimits(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) { options.RateLimits = ratelimit.NewDefaultConfig() })
	member := server.CreateMember("Ana")
	for path, allowedCount := range map[string]int{"/questions": 120, "/reports": 60, "/photos": 300} {
		for range allowedCount {
			member.Post(path, nil).RequireStatus(http.StatusBadRequest)
		}
		member.Post(path, nil).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	}
}
