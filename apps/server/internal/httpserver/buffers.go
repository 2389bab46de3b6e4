package httpserver

import (
	"bytes"
	"sync"
)

// maxPooledBufferBytes keeps one large response, such as an export, from holding its memory.
const maxPooledBufferBytes = 256 << 10

var bufferPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func acquireBuffer() *bytes.Buffer {
	return bufferPool.Get().(*bytes.Buffer)
}

func releaseBuffer(buffer *bytes.Buffer) {
	if buffer.Cap() <= maxPooledBufferBytes {
		buffer.Reset()
		bufferPool.Put(buffer)
	}
}
