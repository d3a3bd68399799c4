// Package payload prepares a response body once, so that serving it needs no hashing or compression.
package payload

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"sync"

	"github.com/klauspost/compress/gzip"
)

// Payload is an immutable response body.
type Payload struct {
	Content []byte
	// Gzip is nil when Content is always sent as it is.
	Gzip []byte
	// Hash derives from Content alone, so it is equal across restarts and replicas.
	Hash string
}

var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// New returns the Payload of content, with a gzip form if that saves at least a tenth.
func New(content []byte) Payload {
	payload := NewUncompressed(content)
	if compressed := compress(content); len(compressed) <= len(content)*9/10 {
		payload.Gzip = compressed
	}
	return payload
}

// NewUncompressed returns the Payload of content without a gzip form.
func NewUncompressed(content []byte) Payload {
	digest := sha256.Sum256(content)
	return Payload{Content: content, Hash: hex.EncodeToString(digest[:8])}
}

func compress(content []byte) []byte {
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)

	// Writes to a bytes.Buffer cannot fail.
	var compressed bytes.Buffer
	writer.Reset(&compressed)
	_, _ = writer.Write(content)
	_ = writer.Close()
	return bytes.Clone(compressed.Bytes())
}
