package photo

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
)

const maxUploadBytes = 5 << 20

var errStorageUnavailable = apierror.New(http.StatusInsufficientStorage, "photo_storage_unavailable", "the server cannot write to its photo directory")

// UploadPhoto implements POST /photos.
func (h *Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	key, err := h.Store.saveUpload(ctx, auth.GetViewer(ctx).ID, uploadReader{http.MaxBytesReader(nil, part, maxUploadBytes)})
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		h.Logger.ErrorContext(ctx, "PHOTO_DIRECTORY is not writable", "error", err)
		return nil, errStorageUnavailable
	}
	return api.UploadPhoto201JSONResponse{Key: key}, err
}

func findFilePart(body *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apierror.NewInvalidField("file", "required", "the multipart body has no part with this name")
		}
		if err != nil {
			return nil, convertReadError(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// uploadReader reports a failure to read the request as a client error, unlike a failure to write it to disk.
type uploadReader struct{ source io.Reader }

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = convertReadError(err)
	}
	return byteCount, err
}

func convertReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.New(http.StatusRequestEntityTooLarge, "photo_too_large", "file exceeds %d bytes", maxUploadBytes)
	}
	return apierror.NewUnreadableBody(err)
}
