package httpapi

import (
	"bufio"
	"context"
	"errors"
	"net"
	"net/http"
	"sync"
)

const responseBufferSize = 64 << 10

var responseBuffers = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, responseBufferSize) }}

// bufferedConnection sends a response in one write. net/http alone, with its fixed 4 KiB buffer,
// needs two for a typical feed, and writes are the largest cost of a request.
type bufferedConnection struct {
	net.Conn
	// buffer is nil between responses.
	buffer *bufio.Writer
}

func (c *bufferedConnection) Write(data []byte) (int, error) {
	if c.buffer == nil {
		return c.Conn.Write(data)
	}
	return c.buffer.Write(data)
}

type bufferedListener struct {
	net.Listener
}

func (l bufferedListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &bufferedConnection{Conn: connection}, nil
}

type connectionKey struct{}

func storeConnection(ctx context.Context, connection net.Conn) context.Context {
	return context.WithValue(ctx, connectionKey{}, connection)
}

// bufferResponses needs a server that accepts from a bufferedListener, with storeConnection as its ConnContext.
// It flushes before it returns, so WriteTimeout and Shutdown still cover the whole response.
func bufferResponses(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		connection := r.Context().Value(connectionKey{}).(*bufferedConnection)
		connection.buffer = responseBuffers.Get().(*bufio.Writer)
		connection.buffer.Reset(connection.Conn)
		defer func() {
			responseBuffers.Put(connection.buffer)
			connection.buffer = nil
		}()

		next.ServeHTTP(w, r)
		if err := errors.Join(http.NewResponseController(w).Flush(), connection.buffer.Flush()); err != nil {
			connection.Close()
		}
	})
}
