package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/draw"
	"image/jpeg"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
	"rambla/internal/servertest"
)

const gpsAreaName = "Pocitos, Montevideo"

func encodeJPEG(t *testing.T, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return encoded.Bytes()
}

// buildJPEG returns an image whose left half is white and whose right half is black.
func buildJPEG(t *testing.T, width, height int) []byte {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	return encodeJPEG(t, canvas)
}

// buildNoiseJPEG returns an image that compresses worse than any photograph.
func buildNoiseJPEG(t *testing.T, width, height int) []byte {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	_, err := rand.NewChaCha8([32]byte{}).Read(canvas.Pix)
	require.NoError(t, err)
	return encodeJPEG(t, canvas)
}

// insertEXIF adds an APP1 segment with an orientation and a GPS directory that holds gpsAreaName.
func insertEXIF(t *testing.T, file []byte, orientation uint32) []byte {
	type entry struct {
		Tag, Type    uint16
		Count, Value uint32
	}
	const gpsDirectoryOffset, areaNameOffset = 38, 56
	payload := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08")
	for _, value := range []any{
		uint16(2), entry{0x0112, 3, 1, orientation << 16}, entry{0x8825, 4, 1, gpsDirectoryOffset}, uint32(0),
		uint16(1), entry{0x001c, 7, uint32(len(gpsAreaName)), areaNameOffset}, uint32(0), []byte(gpsAreaName),
	} {
		var err error
		payload, err = binary.Append(payload, binary.BigEndian, value)
		require.NoError(t, err)
	}
	return slices.Concat(file[:2], binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2)), payload, file[2:])
}

// setHeaderDimensions changes the dimensions in a JPEG's frame header and leaves its data as it is.
func setHeaderDimensions(file []byte, width, height uint16) []byte {
	frameHeader := file[bytes.Index(file, []byte{0xff, 0xc0}):]
	binary.BigEndian.PutUint16(frameHeader[5:], height)
	binary.BigEndian.PutUint16(frameHeader[7:], width)
	return file
}

func repeatScan(file []byte, scanCount int) []byte {
	start, end := bytes.Index(file, []byte{0xff, 0xda}), len(file)-2
	return slices.Concat(file[:start], bytes.Repeat(file[start:end], scanCount), file[end:])
}

// uploadFile returns the path of the stored photo.
func uploadFile(client *servertest.Client, content []byte) string {
	return "/photos/" + servertest.Decode[api.PhotoUpload](client.UploadFile(content), http.StatusCreated).Key
}

func downloadImage(t *testing.T, client *servertest.Client, path string) image.Image {
	response := client.Get(path)
	response.RequireStatus(http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return decoded
}

func isWhite(source image.Image, x, y int) bool {
	red, _, _, _ := source.At(x, y).RGBA()
	return red > 0xf000
}
