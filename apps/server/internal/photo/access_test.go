package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"rambla/internal/photo"
	"rambla/internal/servertest"
)

func deleteOrphans(t *testing.T, server *servertest.Server, photoAge string) {
	server.Exec(`UPDATE photos SET created_at = now() - $1::interval`, photoAge)
	store, err := photo.NewStore(server.Pool, server.Options.Config.PhotoDirectory)
	require.NoError(t, err)
	require.NoError(t, store.DeleteOrphans(t.Context()))
}

func buildPhotoFields(keys ...string) servertest.Body {
	return servertest.Body{"photoKeys": append([]string{}, keys...)}
}

func requireAttachRefused(client *servertest.Client, key string) {
	client.Post("/classifieds", servertest.BuildClassifiedBody(buildPhotoFields(key))).RequireFieldError("photoKeys", "photo_missing")
}

func TestUnattachedPhotoIsServedOnlyToItsUploader(t *testing.T) {
	server := servertest.Start(t)
	uploader := server.CreateMember("Ana")
	path := "/photos/" + uploader.UploadPhoto()

	uploader.Get(path).RequireStatus(http.StatusOK)
	server.Visitor.Get(path).RequireStatus(http.StatusNotFound)
	server.CreateModerator("Martín").Get(path).RequireStatus(http.StatusNotFound)
}

func TestPhotoOfAPublicPostIsServedWithLongPrivateCaching(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))

	response := server.Visitor.Get("/photos/" + ad.PhotoKeys[0])

	response.RequireStatus(http.StatusOK)
	require.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestPhotoOfAHiddenPostIsServedToItsAuthorAndModerators(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))
	path := "/photos/" + ad.PhotoKeys[0]

	server.CreateModerator("Martín").Moderate("hide", ad.ID)

	owner.Get(path).RequireStatus(http.StatusOK)
	server.CreateModerator("Martín").Get(path).RequireStatus(http.StatusOK)
	server.CreateMember("Tom").Get(path).RequireStatus(http.StatusNotFound)
	server.Visitor.Get(path).RequireStatus(http.StatusNotFound)
}

func TestPhotoRemovedByAnEditIsNoLongerPublic(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))

	owner.Patch("/classifieds/"+ad.ID.String(), buildPhotoFields()).RequireStatus(http.StatusOK)

	server.Visitor.Get("/photos/" + ad.PhotoKeys[0]).RequireStatus(http.StatusNotFound)
}

func TestPhotoOfADeletedPostIsNoLongerPublic(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))

	owner.Delete("/classifieds/" + ad.ID.String()).RequireStatus(http.StatusNoContent)

	server.Visitor.Get("/photos/" + ad.PhotoKeys[0]).RequireStatus(http.StatusNotFound)
}

func TestUnknownKeyIsNotFound(t *testing.T) {
	servertest.Start(t).Visitor.Get("/photos/x").RequireProblem(http.StatusNotFound, "not_found")
}

func TestOnlyTheUploaderCanAttachAKey(t *testing.T) {
	server := servertest.Start(t)

	requireAttachRefused(server.CreateMember("Tom"), server.CreateMember("Ana").UploadPhoto())
}

func TestKeyBelongsToOnePost(t *testing.T) {
	owner := servertest.Start(t).CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))

	requireAttachRefused(owner, ad.PhotoKeys[0])
}

func TestOrphanJobRemovesAnOldUnattachedUpload(t *testing.T) {
	server := servertest.Start(t)
	uploader := server.CreateMember("Ana")
	key := uploader.UploadPhoto()

	deleteOrphans(t, server, "25 hours")

	require.Empty(t, server.ListPhotoFiles())
	requireAttachRefused(uploader, key)
}

func TestOrphanJobKeepsARecentUpload(t *testing.T) {
	server := servertest.Start(t)
	uploader := server.CreateMember("Ana")
	key := uploader.UploadPhoto()

	deleteOrphans(t, server, "23 hours")

	uploader.Get("/photos/" + key).RequireStatus(http.StatusOK)
}

func TestOrphanJobKeepsAnAttachedPhoto(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateMember("Ana")
	ad := owner.CreateClassified(buildPhotoFields(owner.UploadPhoto()))

	deleteOrphans(t, server, "1 year")

	server.Visitor.Get("/photos/" + ad.PhotoKeys[0]).RequireStatus(http.StatusOK)
}
