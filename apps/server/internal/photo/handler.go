package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/jackc/pgx/v5"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/auth"
	"rambla/internal/database"
	"rambla/internal/post"
)

const (
	maxUploadBytes = 5 << 20
	// The content of a key never changes. Shared caches are excluded because access can.
	cacheControl = "private, max-age=31536000, immutable"
)

var errStorageUnavailable = apierror.New(http.StatusInsufficientStorage, "photo_storage_unavailable", "the server cannot write to its photo directory")

// Handler implements the photo operations.
type Handler struct {
	Store  *Store
	Logger *slog.Logger
}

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

// GetPhoto implements GET /photos/{key}.
func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	if err := requireAccess(ctx, h.Store.pool, auth.GetViewer(ctx), request.Key); err != nil {
		return nil, err
	}
	file, err := os.Open(buildSizePath(h.Store.buildPhotoPath(request.Key), selectStoredWidth(request.Params.Width)))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apierror.NewNotFound("photo", request.Key)
	}
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	// The response closes file.
	return api.GetPhoto200ImageJpegResponse{
		Body: file, ContentLength: info.Size(), Headers: api.GetPhoto200ResponseHeaders{CacheControl: cacheControl},
	}, nil
}

func requireAccess(ctx context.Context, db database.Querier, viewer auth.Viewer, key string) error {
	var filter database.Filter
	filter.Add("posts.id = photos.post_id")
	post.RequireVisible(&filter, viewer)
	query := `
		SELECT FROM photos WHERE key = ` + filter.Bind(key) + ` AND CASE
			WHEN post_id IS NULL THEN uploader_id = ` + filter.Bind(viewer.ID) + `
			ELSE (SELECT true FROM posts` + filter.BuildWhere() + `) END`
	err := db.QueryRow(ctx, query, filter.Arguments...).Scan()
	if errors.Is(err, pgx.ErrNoRows) {
		return apierror.NewNotFound("photo", key)
	}
	if err != nil {
		return fmt.Errorf("check access to photo: %w", err)
	}
	return nil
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

// uploadReader reports a failure to read the request as the client's fault, unlike a failure to write it to disk.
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
