package api_test

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/dev/fakes"
	"midstride/server/internal/api"
	"midstride/server/internal/config"
	"midstride/server/internal/estimate"
	"midstride/server/internal/jobs"
)

const (
	jpegContent   = "\xff\xd8\xff\xe0 JPEG content"
	pngContent    = "\x89PNG\r\n\x1a\n PNG content"
	maxPhotoBytes = 8 << 20
)

func (c testClient) postMultipart(partName, content string) testResponse {
	var body strings.Builder
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(partName, "meal.jpg")
	require.NoError(c.t, err)
	_, err = io.WriteString(part, content)
	require.NoError(c.t, errors.Join(err, writer.Close()))
	return c.withHeader("Content-Type", writer.FormDataContentType()).
		sendRequest(http.MethodPost, "/meal-estimate", body.String())
}

func (c testClient) postPhoto(content string) testResponse {
	return c.postMultipart("photo", content)
}

func (c testClient) uploadPhoto(content string) (photoID string) {
	c.t.Helper()
	return decodeBody[api.MealEstimate](c.postPhoto(content), http.StatusOK).PhotoID.String()
}

func createPhotoLog(id, photoID string) api.Change {
	change := createVersion(api.CollectionMealLogs, 1, "phone")
	change.ID, change.PhotoID = id, photoID
	return change
}

func TestEstimateReturnsItemsOfEstimator(t *testing.T) {
	server := createServer(t)
	server.adapters.Estimator = fakes.Estimator{Mode: fakes.EstimatorLowConfidence}
	server.startInstance()

	response := server.registerUser(ownerEmail).postPhoto(jpegContent)

	expectedItems := []api.EstimatedItem{{Name: "Mixed dish", Grams: 300, Kcal: 450, Confidence: 0.2}}
	assert.Equal(t, expectedItems, decodeBody[api.MealEstimate](response, http.StatusOK).Items)
}

func TestPhotoIsReturnedWithTypeOfItsContent(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	for expectedType, content := range map[string]string{"image/jpeg": jpegContent, "image/png": pngContent} {
		response := owner.getPath("/me/photos/" + owner.uploadPhoto(content))

		assert.Equal(t, content, string(response.body))
		assert.Equal(t, expectedType, response.header.Get("Content-Type"))
	}
}

func TestEstimateRejectsOtherContent(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	for _, content := range []string{"", "GIF89a", "<html></html>"} {
		owner.postPhoto(content).assertError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedPhoto)
	}
}

func TestPhotoIsLimitedTo8Mebibytes(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	largestContent := jpegContent + strings.Repeat("x", maxPhotoBytes-len(jpegContent))

	owner.postPhoto(largestContent).requireStatus(http.StatusOK)
	owner.postPhoto(largestContent+"x").assertError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestEstimateRequiresPhotoPart(t *testing.T) {
	response := startServer(t).registerUser(ownerEmail).postMultipart("image", jpegContent)

	assert.Contains(t, response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), `"photo"`)
}

func TestEstimateWithoutEstimatorURLIsUnavailable(t *testing.T) {
	server := createServer(t)
	server.adapters.Estimator = estimate.New(config.Estimator{})
	server.startInstance()

	response := server.registerUser(ownerEmail).postPhoto(jpegContent)

	response.assertError(http.StatusServiceUnavailable, api.ErrorCodeEstimatorUnavailable)
}

func TestFailedEstimateStoresNoPhoto(t *testing.T) {
	server := createServer(t)
	server.adapters.Estimator = fakes.Estimator{Mode: fakes.EstimatorFailure}
	server.startInstance()

	response := server.registerUser(ownerEmail).postPhoto(jpegContent)

	response.assertError(http.StatusBadGateway, api.ErrorCodeEstimateFailed)
	assert.Zero(t, server.countObjects())
}

func TestPhotoIDMustBeUUID(t *testing.T) {
	response := startServer(t).registerUser(ownerEmail).getPath("/me/photos/meal.jpg")

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

// purgePhotos runs the two purge jobs in order. At least one photo must be due.
func (s *testServer) purgePhotos() {
	s.t.Helper()
	s.instance.Jobs.Trigger(jobs.DetachUnreferencedPhotos)
	waitUntil(s.t, func() bool { return s.countRows("photos WHERE user_id IS NULL") > 0 })
	s.instance.Jobs.Trigger(jobs.DeleteDetachedPhotos)
	waitUntil(s.t, func() bool { return s.countRows("photos WHERE user_id IS NULL") == 0 })
}

func (s *testServer) uploadPhotoWithAge(owner testClient, age string) (photoID string) {
	photoID = owner.uploadPhoto(jpegContent)
	s.executeSQL("UPDATE photos SET created_at = now() - $1::interval WHERE id = $2", age, photoID)
	return photoID
}

func TestPurgeDeletesUnreferencedPhotosAfterSevenDays(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	oldPhotoID := server.uploadPhotoWithAge(owner, "169 hours")
	recentPhotoID := server.uploadPhotoWithAge(owner, "167 hours")

	server.purgePhotos()

	owner.getPath("/me/photos/"+oldPhotoID).assertError(http.StatusNotFound, api.ErrorCodeNotFound)
	owner.getPath("/me/photos/" + recentPhotoID).requireStatus(http.StatusOK)
	assert.Equal(t, 1, server.countObjects())
}

func TestPurgeKeepsOnlyPhotosOfLiveMealLogs(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	liveLog := createPhotoLog("live", server.uploadPhotoWithAge(owner, "30 days"))
	deletedLog := createPhotoLog("deleted", server.uploadPhotoWithAge(owner, "30 days"))
	owner.syncChanges(initialCursor, liveLog, deletedLog)
	deletedLog.IsDeleted = true
	owner.syncChanges(initialCursor, deletedLog)

	server.purgePhotos()

	owner.getPath("/me/photos/" + liveLog.PhotoID).requireStatus(http.StatusOK)
	owner.getPath("/me/photos/" + deletedLog.PhotoID).requireStatus(http.StatusNotFound)
}
