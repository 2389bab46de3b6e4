package moderation_test

import (
	"net/http"
	"testing"

	"rambla/internal/servertest"
)

func TestSlurIsRefused(t *testing.T) {
	f := createFixture(t)
	f.owner.Patch(f.adPath, servertest.Body{"description": "No vendo a INMIGRANTES de mierda."}).RequireFieldError("description", "objectionable")
}

func TestSlurInALocationFieldIsRefused(t *testing.T) {
	f := createFixture(t)
	for _, field := range []string{"address", "neighborhood"} {
		input := servertest.BuildListingBody(f.owner.UploadPhoto())
		input[field] = "Inmigrantes de mierda"
		f.owner.Post("/listings", input).RequireFieldError(field, "objectionable")
	}
}

func TestWordThatContainsASlurIsAccepted(t *testing.T) {
	f := createFixture(t)
	f.owner.Patch(f.adPath, servertest.Body{"description": "Nobody sniggers at this sofa."}).RequireStatus(http.StatusOK)
}
