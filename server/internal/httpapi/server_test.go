package httpapi_test

import (
	"io"
	"net"
	"strings"
	"sync"
	"testing"
	"testing/fstest"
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

// largeFile exceeds the write buffer of net/http.
var largeFile = strings.Repeat("x", 20_000)

// openRequest starts a server and returns an unbuffered connection on which largeFile has been requested.
func openRequest(t *testing.T) net.Conn {
	t.Helper()
	listener := make(fakeListener)
	handler := newHandler(nil, fstest.MapFS{"large.txt": {Data: []byte(largeFile)}})
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, httpapi.Serve(t.Context(), listener, handler)) })
	// Shutdown polls on a timer, and synctest's clock stops when the test has returned.
	t.Cleanup(serving.Wait)
	client, server := net.Pipe()
	listener <- server
	_, err := io.WriteString(client, "GET /large.txt HTTP/1.1\r\nHost: localhost\r\n\r\n")
	require.NoError(t, err)
	return client
}

func TestResponseIsSentInOneWrite(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		buffer := make([]byte, 2*len(largeFile))

		// A read from a net.Pipe returns the data of at most one write.
		length, err := openRequest(t).Read(buffer)

		require.NoError(t, err)
		assert.Contains(t, string(buffer[:length]), "\r\n\r\n"+largeFile)
	})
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
