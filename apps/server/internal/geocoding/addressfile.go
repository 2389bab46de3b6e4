package geocoding

import (
	"bufio"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/klauspost/compress/gzip"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	gzipSignature = "\x1f\x8b"
	// maxRowBytes stops an unclosed quote or a binary file from being read into memory as one row.
	maxRowBytes = 1 << 20
)

// readAddressFile calls addDoor for each row of an official address file. It skips and counts the
// rows that have no street name or no coordinates.
func readAddressFile(path string, addDoor func(streetID, door) error) (skippedCount int, err error) {
	file, err := os.Open(path)
	if err != nil {
		return 0, errors.Unwrap(err) // The caller names the path.
	}
	defer file.Close()
	content, err := decompressContent(bufio.NewReader(file))
	if err != nil {
		return 0, fmt.Errorf("read gzip header: %w", err)
	}
	rows := newRowReader(transform.NewReader(content, unicode.BOMOverride(transform.Nop)))

	header, err := rows.readRow()
	if errors.Is(err, io.EOF) {
		return 0, errors.New("line 1: file is empty")
	} else if err != nil {
		return 0, err
	}
	parser, err := newRowParser(header)
	if err != nil {
		return 0, fmt.Errorf("line %d: %w", rows.line, err)
	}
	for {
		fields, err := rows.readRow()
		if errors.Is(err, io.EOF) {
			return skippedCount, nil
		} else if err != nil {
			return 0, err
		}
		switch id, parsed, err := parser.parseRow(fields); {
		case errors.Is(err, errIncompleteRow):
			skippedCount++
		case err != nil:
			return 0, fmt.Errorf("line %d: %w", rows.line, err)
		default:
			if err := addDoor(id, parsed); err != nil {
				return 0, err
			}
		}
	}
}

func decompressContent(content *bufio.Reader) (io.Reader, error) {
	if signature, _ := content.Peek(len(gzipSignature)); string(signature) == gzipSignature {
		return gzip.NewReader(content)
	}
	return content, nil
}

// rowReader reads CSV rows of bounded size and knows the line of the last one.
type rowReader struct {
	records *csv.Reader
	limiter *io.LimitedReader
	line    int
}

// newRowReader takes the delimiter from the header, since spreadsheets in Uruguay save with semicolons.
func newRowReader(text io.Reader) *rowReader {
	limiter := &io.LimitedReader{R: text, N: maxRowBytes}
	buffered := bufio.NewReader(limiter)
	records := csv.NewReader(buffered)
	records.FieldsPerRecord, records.ReuseRecord = -1, true
	// Names such as EDIFICIO "EL FARO" can be unquoted.
	records.LazyQuotes = true
	start, _ := buffered.Peek(buffered.Size()) // readRow meets the same error.
	if index := strings.IndexAny(string(start), ",;\t|"); index >= 0 {
		records.Comma = rune(start[index])
	}
	return &rowReader{records: records, limiter: limiter}
}

// readRow returns the next row that is not blank, or io.EOF. The next call overwrites the slice.
func (r *rowReader) readRow() ([]string, error) {
	for {
		r.limiter.N = maxRowBytes
		fields, err := r.records.Read()
		switch {
		case r.limiter.N == 0:
			return nil, fmt.Errorf("line %d: row exceeds %d bytes; check for an unclosed quote", r.line+1, maxRowBytes)
		case errors.Is(err, io.ErrUnexpectedEOF):
			return nil, fmt.Errorf("line %d: gzip data is truncated", r.line+1)
		case err != nil:
			return nil, fmt.Errorf("line %d: %w", r.line+1, err)
		}
		r.line, _ = r.records.FieldPos(0)
		for _, field := range fields {
			if strings.TrimSpace(field) != "" {
				return fields, nil
			}
		}
	}
}
