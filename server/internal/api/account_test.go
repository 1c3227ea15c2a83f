package api_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
	"midstride/server/internal/jobs"
)

func (c testClient) deleteAccount() {
	c.t.Helper()
	c.sendRequest(http.MethodDelete, "/me", "").requireStatus(http.StatusNoContent)
}

// registerActiveUser returns an account with data in every table, in S3 and in Redis.
func (s *testServer) registerActiveUser(email string) testClient {
	user := s.registerUser(email)
	user.syncChanges(initialCursor, createPhotoLog("a", user.uploadPhoto(jpegContent)))
	user.postLogin(email, "incorrect")
	s.requestResetCode(email)
	return user
}

func TestDeleteEmptiesEveryTable(t *testing.T) {
	server := startServer(t)

	server.registerActiveUser(ownerEmail).deleteAccount()

	for _, table := range []string{"users", "sessions", "password_resets", "records"} {
		assert.Zero(t, server.countRows(table), table)
	}
	waitUntil(t, func() bool { return server.countRows("photos") == 0 })
}

func TestDeleteEmptiesBucket(t *testing.T) {
	server := startServer(t)
	owner := server.registerActiveUser(ownerEmail)
	require.Equal(t, 1, server.countObjects())

	owner.deleteAccount()

	waitUntil(t, func() bool { return server.countObjects() == 0 })
}

func TestDeleteRemovesRateLimitCountersOfAccount(t *testing.T) {
	server := startServer(t)
	owner := server.registerActiveUser(ownerEmail)
	listCounters := func() []string { return append(server.listRedisKeys("per-email"), server.listRedisKeys("per-user")...) }
	require.Len(t, listCounters(), 3)

	owner.deleteAccount()

	assert.Empty(t, listCounters())
}

func TestDeleteRevokesTokenEvenAfterNewRegistration(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)

	owner.deleteAccount()
	server.registerUser(ownerEmail)

	owner.postSync(initialCursor).assertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeleteDuringPushesLeavesNoRecords(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() {
			status := http.StatusOK
			for status == http.StatusOK {
				status = owner.postSync(initialCursor, createWaterLog(uuid.NewString())).status
			}
			assert.Equal(t, http.StatusUnauthorized, status)
		})
	}
	waitUntil(t, func() bool { return server.countRows("records") > 0 })
	owner.deleteAccount()
	group.Wait()

	assert.Zero(t, server.countRows("records"))
}

func TestDeleteDuringUploadLeavesNoObject(t *testing.T) {
	server := createServer(t)
	s3URL, err := url.Parse(server.settings.S3.Endpoint)
	require.NoError(t, err)
	uploadStarted, uploadResumed := make(chan struct{}), make(chan struct{})
	pausingProxy := httptest.NewServer(&httputil.ReverseProxy{Rewrite: func(request *httputil.ProxyRequest) {
		request.SetURL(s3URL)
		if request.In.Method == http.MethodPut {
			close(uploadStarted)
			<-uploadResumed
		}
	}})
	t.Cleanup(pausingProxy.Close)
	server.settings.S3.Endpoint = pausingProxy.URL
	server.startInstance()
	owner := server.registerUser(ownerEmail)

	var upload sync.WaitGroup
	upload.Go(func() { owner.postPhoto(jpegContent) })
	<-uploadStarted
	owner.deleteAccount()
	waitUntil(t, func() bool { return server.countRows("photos") == 0 })
	close(uploadResumed)
	upload.Wait()
	server.instance.Jobs.Trigger(jobs.DeleteDetachedPhotos)

	waitUntil(t, func() bool { return server.countObjects() == 0 })
}
