package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

// UploadPhoto uploads a small JPEG and returns its key.
func (c *Client) UploadPhoto() string {
	return Decode[api.PhotoUpload](c.UploadFile(EncodeJPEG(c.server.t, 32, 24)), http.StatusCreated).Key
}

// EncodeJPEG returns a black image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// UploadFile sends content to POST /photos.
func (c *Client) UploadFile(content []byte) *Response {
	contentType, body := EncodeUpload(c.server.t, content)
	return c.Send(http.MethodPost, "/photos", contentType, bytes.NewReader(body))
}

// EncodeUpload returns a multipart body whose `file` part holds content.
func EncodeUpload(t testing.TB, content []byte) (contentType string, body []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	part, err := writer.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

// ListPhotoFiles returns the path of every file in the photo directory.
func (s *Server) ListPhotoFiles() (paths []string) {
	s.t.Helper()
	require.NoError(s.t, filepath.WalkDir(s.Options.Config.PhotoDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
