package ratelimit_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/ratelimit"
)

func TestBuildAddressKey(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header of an untrusted peer": {"192.0.2.1:1", "198.51.100.1", "192.0.2.1"},
		"uses the entry that the proxy appended":  {"127.0.0.1:1", "203.0.113.9, 198.51.100.1", "198.51.100.1"},
		"groups an IPv6 subscriber's addresses":   {"[2001:db8::7]:1", "", "2001:db8::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}
			require.Equal(t, testCase.expected, ratelimit.BuildAddressKey(request, trustedProxies))
		})
	}
}
