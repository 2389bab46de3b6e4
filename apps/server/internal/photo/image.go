package photo

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"
	"os"

	"github.com/disintegration/imaging"

	"rambla/internal/apierror"
)

// The stored sizes. The two smaller ones limit the longer side, so that a portrait costs no more than a landscape.
const (
	thumbnailWidth = 320
	cardWidth      = 640
	fullWidth      = 1600
)

const (
	maxPixelCount = 13_000_000
	maxSideLength = 20_000
	maxFullHeight = 3 * fullWidth
	fullQuality   = 80
	maxCardBytes  = 40_000
)

const (
	jpegStartMarker = "\xff\xd8"
	jpegScanMarker  = "\xff\xda"
	// A scan of a few bytes makes the decoder visit the whole image. Encoders write about ten.
	maxJPEGScanCount = 250
)

// cardEncodings are tried in order until one fits in maxCardBytes.
var cardEncodings = []struct{ scalePercent, quality int }{{100, 75}, {100, 60}, {100, 45}, {80, 45}, {65, 45}, {50, 40}}

var errCorrupt = apierror.New(http.StatusBadRequest, "photo_corrupt", "file is a truncated or corrupt image")

// readPixelCount checks the format and the dimensions in a file's header. A decoder allocates
// whatever the header claims, so this comes first.
func readPixelCount(path string) (int64, error) {
	file, err := os.Open(path)
	if err != nil {
		return 0, err
	}
	defer file.Close()
	header, format, err := image.DecodeConfig(file)
	pixelCount := int64(header.Width) * int64(header.Height)
	switch {
	case format != "jpeg" && format != "png", header.ColorModel == color.CMYKModel:
		return 0, apierror.New(http.StatusBadRequest, "photo_unsupported", "file is not an RGB or grayscale JPEG or PNG")
	case err != nil || pixelCount == 0:
		return 0, errCorrupt
	// The resampler's tables grow with the length of a side.
	case pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSideLength:
		return 0, apierror.New(http.StatusBadRequest, "photo_too_many_pixels", "file has %d x %d pixels; the limits are %d in total and %d a side", header.Width, header.Height, maxPixelCount, maxSideLength)
	}
	return pixelCount, nil
}

func decodeUpright(path string) (image.Image, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	if bytes.HasPrefix(content, []byte(jpegStartMarker)) && bytes.Count(content, []byte(jpegScanMarker)) > maxJPEGScanCount {
		return nil, errCorrupt
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errCorrupt
	}
	return decoded, nil
}

// encodeSizes returns a JPEG for each stored width. Only pixels are copied, never metadata.
func encodeSizes(path string) (map[int][]byte, error) {
	original, err := decodeUpright(path)
	if err != nil {
		return nil, err
	}
	current := imaging.Fit(original, fullWidth, maxFullHeight, imaging.CatmullRom)
	filesByWidth := map[int][]byte{}
	if filesByWidth[fullWidth], err = encodeJPEG(current, fullQuality); err != nil {
		return nil, err
	}
	for _, width := range []int{cardWidth, thumbnailWidth} {
		current = imaging.Fit(current, width, width, imaging.Linear)
		if filesByWidth[width], err = encodeCard(current, width); err != nil {
			return nil, err
		}
	}
	return filesByWidth, nil
}

func encodeCard(source image.Image, width int) (encoded []byte, err error) {
	for _, encoding := range cardEncodings {
		side := width * encoding.scalePercent / 100
		encoded, err = encodeJPEG(imaging.Fit(source, side, side, imaging.Linear), encoding.quality)
		if err != nil || len(encoded) <= maxCardBytes {
			break
		}
	}
	return encoded, err
}

// encodeJPEG draws source over white, since JPEG has no transparency.
func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	opaque := image.NewRGBA(source.Bounds())
	draw.Draw(opaque, opaque.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Rect, source, opaque.Rect.Min, draw.Over)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: quality})
	return encoded.Bytes(), err
}

func selectStoredWidth(requestedWidth *int) int {
	switch {
	case requestedWidth == nil || *requestedWidth > cardWidth:
		return fullWidth
	case *requestedWidth > thumbnailWidth:
		return cardWidth
	default:
		return thumbnailWidth
	}
}
