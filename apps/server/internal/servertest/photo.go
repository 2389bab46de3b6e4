package servertest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/api"
)

// UploadPhoto uploads a small JPEG and returns its key.
func (c *Client) UploadPhoto() string {
	var content bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 32, 24)), nil))
	return Decode[api.PhotoUpload](c.UploadFile(content.Bytes()), http.StatusCreated).Key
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
