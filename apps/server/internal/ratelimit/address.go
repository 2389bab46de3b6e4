package ratelimit

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the prefix length that one IPv6 subscriber controls.
const ipv6SubscriberBits = 64

// BuildAddressKey identifies the client of r. It follows X-Forwarded-For from the right for as long
// as the sender of each entry is one of trustedProxies.
func BuildAddressKey(r *http.Request, trustedProxies []netip.Prefix) string {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	entries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		forwarded, err := netip.ParseAddr(strings.TrimSpace(entry))
		if err != nil || !slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) }) {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
