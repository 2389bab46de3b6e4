package photo_test

import (
	"bytes"
	"image"
	"image/gif"
	"image/png"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/httpserver"
	"rambla/internal/photo"
	"rambla/internal/servertest"
)

func TestWidthSelectsAStoredSize(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	path := uploadFile(member, buildJPEG(t, 2000, 500))

	for query, expectedSize := range map[string]image.Point{
		"": {1600, 400}, "?width=100": {320, 80}, "?width=320": {320, 80}, "?width=321": {640, 160}, "?width=5000": {1600, 400},
	} {
		require.Equal(t, expectedSize, downloadImage(t, member, path+query).Bounds().Size(), query)
	}
}

func TestSmallPhotoIsNotEnlarged(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	path := uploadFile(member, buildJPEG(t, 200, 100))

	require.Equal(t, image.Pt(200, 100), downloadImage(t, member, path).Bounds().Size())
}

func TestCardSizesStayWithin40KB(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	path := uploadFile(member, buildNoiseJPEG(t, 640, 640))

	require.LessOrEqual(t, len(member.Get(path+"?width=640").Body), 40_000)
	require.LessOrEqual(t, len(member.Get(path+"?width=320").Body), 40_000)
}

func TestOrientationIsAppliedToThePixels(t *testing.T) {
	const rotateClockwise = 6
	member := servertest.Start(t).CreateMember("Ana")

	stored := downloadImage(t, member, uploadFile(member, insertEXIF(t, buildJPEG(t, 80, 40), rotateClockwise)))

	require.Equal(t, image.Pt(40, 80), stored.Bounds().Size())
	require.True(t, isWhite(stored, 20, 10))
	require.False(t, isWhite(stored, 20, 70))
}

func TestNoStoredFileKeepsGPSTags(t *testing.T) {
	server := servertest.Start(t)

	uploadFile(server.CreateMember("Ana"), insertEXIF(t, buildJPEG(t, 80, 40), 1))

	paths := server.ListPhotoFiles()
	require.Len(t, paths, 3)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		require.NotContains(t, string(content), "Exif")
		require.NotContains(t, string(content), gpsAreaName)
	}
}

func TestTransparentPNGBecomesAWhiteJPEG(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	require.True(t, isWhite(downloadImage(t, member, uploadFile(member, file.Bytes())), 8, 8))
}

func TestOnePixelHighPhotoHasEverySize(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	path := uploadFile(member, buildJPEG(t, 8000, 1))

	require.Equal(t, image.Pt(320, 1), downloadImage(t, member, path+"?width=320").Bounds().Size())
}

func TestBadFileIsRefusedWithItsCauseAndLeavesNothing(t *testing.T) {
	server := servertest.Start(t)
	member := server.CreateMember("Ana")
	noise := buildNoiseJPEG(t, 100, 100)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 4, 4)), nil))

	for _, testCase := range []struct {
		content        []byte
		expectedStatus int
		expectedCode   string
	}{
		{nil, http.StatusBadRequest, "photo_unsupported"},
		{[]byte("<svg></svg>"), http.StatusBadRequest, "photo_unsupported"},
		{animation.Bytes(), http.StatusBadRequest, "photo_unsupported"},
		{noise[:20], http.StatusBadRequest, "photo_corrupt"},
		{noise[:len(noise)/2], http.StatusBadRequest, "photo_corrupt"},
		{setHeaderDimensions(buildJPEG(t, 8, 8), 30_000, 30_000), http.StatusBadRequest, "photo_too_many_pixels"},
		{buildJPEG(t, 20_001, 1), http.StatusBadRequest, "photo_too_many_pixels"},
		{repeatScan(buildJPEG(t, 8, 8), 251), http.StatusBadRequest, "photo_corrupt"},
		{make([]byte, 5<<20+1), http.StatusRequestEntityTooLarge, "photo_too_large"},
	} {
		member.UploadFile(testCase.content).RequireProblem(testCase.expectedStatus, testCase.expectedCode)
	}
	require.Empty(t, server.ListPhotoFiles())
}

func TestFileOfExactly5MBIsAccepted(t *testing.T) {
	paddedFile := make([]byte, 5<<20)
	copy(paddedFile, buildJPEG(t, 8, 8))

	servertest.Start(t).CreateMember("Ana").UploadFile(paddedFile).RequireStatus(http.StatusCreated)
}

func TestJPEGWithManyScansIsAccepted(t *testing.T) {
	servertest.Start(t).CreateMember("Ana").UploadFile(repeatScan(buildJPEG(t, 8, 8), 100)).RequireStatus(http.StatusCreated)
}

func TestIncompleteMultipartBodyIsRefused(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	contentType, body := servertest.EncodeUpload(t, buildJPEG(t, 80, 40))

	response := member.Send(http.MethodPost, "/photos", contentType, bytes.NewReader(body[:len(body)-100]))

	response.RequireProblem(http.StatusBadRequest, "invalid_input")
}

func TestUploadNeedsAPartNamedFile(t *testing.T) {
	member := servertest.Start(t).CreateMember("Ana")
	contentType, body := servertest.EncodeUpload(t, buildJPEG(t, 80, 40))
	body = bytes.Replace(body, []byte(`name="file"`), []byte(`name="image"`), 1)

	member.Send(http.MethodPost, "/photos", contentType, bytes.NewReader(body)).RequireFieldError("file", "required")
}

// A file in place of the directory makes writes fail for root too, unlike a permission change.
func TestUploadsFailClearlyOnlyWhileTheDirectoryIsUnwritable(t *testing.T) {
	server := servertest.Start(t, func(options *httpserver.Options) { options.Logger = slog.New(slog.DiscardHandler) })
	member := server.CreateMember("Ana")
	member.UploadPhoto()
	directory := server.Options.Config.PhotoDirectory
	require.NoError(t, os.RemoveAll(directory))
	require.NoError(t, os.WriteFile(directory, nil, 0o600))

	member.UploadFile(buildJPEG(t, 8, 8)).RequireProblem(http.StatusInsufficientStorage, "photo_storage_unavailable")

	require.NoError(t, os.Remove(directory))
	member.UploadFile(buildJPEG(t, 8, 8)).RequireStatus(http.StatusCreated)
}

func TestUnwritableDirectoryIsNamedAtStartup(t *testing.T) {
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	_, err := photo.NewStore(nil, path)

	require.ErrorContains(t, err, "PHOTO_DIRECTORY")
}
