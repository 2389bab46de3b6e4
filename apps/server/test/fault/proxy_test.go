package fault_test

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards TCP connections to PostgreSQL, except between cutConnections and allowConnections.
type databaseProxy struct {
	t                *testing.T
	network, address string

	mutex sync.Mutex
	// forwarding is cancelled while connections are cut.
	forwarding     context.Context
	stopForwarding context.CancelFunc
	forwarders     sync.WaitGroup
}

func (d deployment) startProcessBehindProxy() (*process, *databaseProxy) {
	listener, err := new(net.ListenConfig).Listen(d.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = listener.Close() })
	proxy, target := &databaseProxy{t: d.t}, d.pool.Config().ConnConfig
	proxy.network, proxy.address = pgconn.NetworkAddress(target.Host, target.Port)
	proxy.allowConnections()
	go proxy.acceptConnections(listener)

	proxiedURL, query := *d.databaseURL, d.databaseURL.Query()
	query.Del("host")
	query.Del("port")
	proxiedURL.Host, proxiedURL.RawQuery = listener.Addr().String(), query.Encode()
	d.databaseURL = &proxiedURL
	return d.startProcess(), proxy
}

func (p *databaseProxy) allowConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.forwarding, p.stopForwarding = context.WithCancel(p.t.Context())
}

// cutConnections closes the open connections, and each new one.
func (p *databaseProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.stopForwarding()
	p.forwarders.Wait()
}

func (p *databaseProxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		ctx := p.forwarding
		p.forwarders.Go(func() { p.forwardConnection(ctx, client) })
		p.mutex.Unlock()
	}
}

func (p *databaseProxy) forwardConnection(ctx context.Context, client net.Conn) {
	defer client.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	server, err := new(net.Dialer).DialContext(ctx, p.network, p.address)
	if err != nil {
		return
	}
	defer server.Close()
	copyStream := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyStream(client, server)
	go copyStream(server, client)
	<-ctx.Done()
}
