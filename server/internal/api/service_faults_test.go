package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
	"midstride/server/internal/jobs"
	"midstride/server/internal/mail"
	"midstride/server/internal/mail/smtptest"
)

// faultServer reaches Redis, S3 and SMTP through proxies, and repeats its jobs every second.
type faultServer struct {
	*testServer
	smtpServer *smtptest.Server
	proxies    map[string]*faultProxy
}

func createFaultServer(t *testing.T) faultServer {
	server := faultServer{testServer: createServer(t), smtpServer: smtptest.StartServer(t)}
	server.settings.JobInterval = time.Second
	smtpSettings := server.smtpServer.Settings
	server.proxies = map[string]*faultProxy{
		"Redis": interceptURL(t, &server.settings.Redis.URL),
		"S3":    interceptURL(t, &server.settings.S3.Endpoint),
		"SMTP":  startProxy(t, fmt.Sprint(smtpSettings.Host, ":", smtpSettings.Port)),
	}
	smtpSettings.Port = server.proxies["SMTP"].address.Port
	mailer, err := mail.NewSMTPMailer(smtpSettings)
	require.NoError(t, err)
	server.adapters.Mailer = mailer
	return server
}

func startFaultServer(t *testing.T) (server faultServer, owner testClient) {
	server = createFaultServer(t)
	server.startInstance()
	return server, server.registerUser(ownerEmail)
}

func (s faultServer) waitForFailure(name jobs.Name) {
	s.t.Helper()
	waitUntil(s.t, func() bool { return strings.Contains(s.readLog(), fmt.Sprintf(`"job":%q`, name)) })
}

func TestLoginAndSyncWorkDuringServiceOutage(t *testing.T) {
	for _, service := range []string{"Redis", "S3", "SMTP"} {
		for _, mode := range []proxyMode{modeClosing, modeUnresponsive} {
			t.Run(fmt.Sprint(service, " ", mode), func(t *testing.T) {
				server, owner := startFaultServer(t)
				otherUser := server.registerUser(otherEmail)
				otherUser.uploadPhoto(jpegContent)
				server.proxies[service].startOutage(mode)
				// These requests start the jobs that call S3 and SMTP.
				otherUser.deleteAccount()
				owner.postReset(ownerEmail).requireStatus(http.StatusAccepted)

				server.registerUser("new@example.com")
				secondDevice := server.loginUser(ownerEmail)
				socket := secondDevice.subscribeToEvents()
				cursor := owner.syncChanges(initialCursor, createWaterLogs(3)...).Cursor

				socket.assertNextCursor(cursor)
				assert.Equal(t, createWaterLogs(3), secondDevice.pullRecords())
				owner.getPath("/healthz").requireStatus(http.StatusOK)
			})
		}
	}
}

func TestInstanceStartsDuringRedisOutage(t *testing.T) {
	server := createFaultServer(t)
	server.proxies["Redis"].startOutage(modeClosing)
	defer server.proxies["Redis"].endOutage()

	server.startInstance()

	server.registerUser(ownerEmail).postSync(initialCursor).requireStatus(http.StatusOK)
}

func TestLoginLimitAppliesDuringRedisOutage(t *testing.T) {
	server := createFaultServer(t)
	server.settings.RateLimits.FailedLoginsPerEmail = 1
	server.startInstance()

	server.proxies["Redis"].startOutage(modeClosing)

	server.createGuest().postLogin(ownerEmail, "incorrect").requireStatus(http.StatusUnauthorized)
	server.createGuest().postLogin(ownerEmail, "incorrect").requireStatus(http.StatusTooManyRequests)
}

func TestResetCodeIsMailedAfterOutage(t *testing.T) {
	for _, service := range []string{"Redis", "SMTP"} {
		t.Run(service, func(t *testing.T) {
			server, owner := startFaultServer(t)
			server.proxies[service].startOutage(modeClosing)
			owner.postReset(ownerEmail).requireStatus(http.StatusAccepted)
			server.waitForFailure(jobs.SendResetCodes)

			server.proxies[service].endOutage()

			waitUntil(t, func() bool { return len(server.smtpServer.ListMessages()) == 1 })
			code := resetCodePattern.FindString(server.smtpServer.ListMessages()[0].Text)
			owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(http.StatusOK)
		})
	}
}

func TestDeleteFinishesAfterOutage(t *testing.T) {
	for _, service := range []string{"Redis", "S3"} {
		t.Run(service, func(t *testing.T) {
			server, owner := startFaultServer(t)
			owner.uploadPhoto(jpegContent)
			server.proxies[service].startOutage(modeClosing)
			owner.deleteAccount()
			server.waitForFailure(jobs.DeleteDetachedPhotos)
			require.Equal(t, 1, server.countObjects())

			server.proxies[service].endOutage()

			waitUntil(t, func() bool { return server.countObjects() == 0 && server.countRows("photos") == 0 })
		})
	}
}

func TestPhotoRoutesAreUnavailableDuringS3Outage(t *testing.T) {
	server, owner := startFaultServer(t)
	photoID := owner.uploadPhoto(jpegContent)

	server.proxies["S3"].startOutage(modeClosing)

	owner.postPhoto(jpegContent).assertError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	owner.getPath("/me/photos/"+photoID).assertError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestFailedUploadIsNotExported(t *testing.T) {
	server, owner := startFaultServer(t)
	server.proxies["S3"].startOutage(modeClosing)

	owner.postPhoto(jpegContent).requireStatus(http.StatusServiceUnavailable)

	assert.Empty(t, owner.exportAccount().PhotoIds)
}
