package main

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards TCP connections to PostgreSQL, so that a test can cause an outage without stopping it.
type databaseProxy struct {
	// databaseURL addresses the database through the proxy.
	databaseURL string

	mutex sync.Mutex
	// forwarding is canceled during an outage.
	forwarding     context.Context
	stopForwarding context.CancelFunc
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxy := &databaseProxy{databaseURL: replaceAddress(t, databaseURL, listener.Addr())}
	proxy.endOutage()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, network, address)
		}
	}()
	return proxy
}

func replaceAddress(t *testing.T, databaseURL string, address net.Addr) string {
	t.Helper()
	parsed, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsed.Query()
	query.Del("host")
	query.Del("port")
	parsed.Host, parsed.RawQuery = address.String(), query.Encode()
	return parsed.String()
}

// startOutage closes all open connections, and each new one until endOutage.
func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.stopForwarding()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.forwarding, p.stopForwarding = context.WithCancel(context.Background())
}

func (p *databaseProxy) forwardConnection(client net.Conn, network, address string) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.forwarding)
	p.mutex.Unlock()
	defer cancel()

	upstream, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer upstream.Close()
	copyStream := func(destination, source net.Conn) {
		_, _ = io.Copy(destination, source)
		cancel()
	}
	go copyStream(upstream, client)
	go copyStream(client, upstream)
	<-ctx.Done()
}
