package httpapi_test

import (
	"io"
	"net"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"groundtrack/server/internal/httpapi"
)

// fakeListener accepts in-memory connections, on which synctest's fake clock governs deadlines.
type fakeListener chan net.Conn

func (l fakeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l fakeListener) Close() error {
	close(l)
	return nil
}

func (fakeListener) Addr() net.Addr {
	return &net.TCPAddr{}
}

// openRequest starts a server and returns an unbuffered connection on which one request has been sent.
func openRequest(t *testing.T) net.Conn {
	t.Helper()
	listener := make(fakeListener)
	go func() { assert.NoError(t, httpapi.Serve(t.Context(), listener, newHandler(nil, nil))) }()
	client, server := net.Pipe()
	listener <- server
	_, err := io.WriteString(client, "GET /healthz HTTP/1.1\r\nHost: localhost\r\n\r\n")
	require.NoError(t, err)
	return client
}

func TestClientThatStopsReadingIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client := openRequest(t)
		time.Sleep(61 * time.Second)

		actual, err := io.ReadAll(client)

		require.NoError(t, err)
		assert.Empty(t, actual)
	})
}

func TestIdleConnectionIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		start := time.Now()

		_, err := io.ReadAll(openRequest(t))

		require.NoError(t, err)
		assert.Equal(t, 2*time.Minute, time.Since(start))
	})
}
