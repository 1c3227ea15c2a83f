package api_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

// startServerWithDatabaseProxy disables TLS to PostgreSQL, so that a proxyTrigger can match.
func startServerWithDatabaseProxy(t *testing.T, timeout time.Duration) (*testServer, *faultProxy) {
	server := createServer(t)
	plaintextURL, _, _ := strings.Cut(databaseURL, "?")
	server.settings.Database.URL = plaintextURL + "?sslmode=disable"
	server.settings.Database.Timeout = timeout
	proxy := interceptURL(t, &server.settings.Database.URL)
	server.startInstance()
	return server, proxy
}

func (s *testServer) waitUntilHealthy() {
	s.t.Helper()
	waitUntil(s.t, func() bool { return s.createGuest().getPath("/healthz").status == http.StatusOK })
}

func TestDatabaseOutageDuringPushLosesNothing(t *testing.T) {
	changes := createWaterLogs(20)
	for name, test := range map[string]struct {
		isRequestDelivered bool
		expectedRowCount   int
	}{
		"before commit": {false, 0},
		"after commit":  {true, len(changes)},
	} {
		t.Run(name, func(t *testing.T) {
			server, proxy := startServerWithDatabaseProxy(t, waitTimeout)
			owner := server.registerUser(ownerEmail)
			proxy.scheduleOutage(proxyTrigger{marker: changes[0].ID, isRequestDelivered: test.isRequestDelivered})

			owner.postSync(initialCursor, changes...).
				assertError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
			assert.Equal(t, test.expectedRowCount, server.countRows("records"))
			proxy.endOutage()
			server.waitUntilHealthy()
			owner.syncChanges(initialCursor, changes...)

			assert.Equal(t, changes, owner.pullRecords())
		})
	}
}

func TestDatabaseOutageIsServiceUnavailableOnEveryRoute(t *testing.T) {
	server, proxy := startServerWithDatabaseProxy(t, waitTimeout)
	owner := server.registerUser(ownerEmail)

	proxy.startOutage(modeClosing)

	for _, response := range []testResponse{
		owner.postSync(initialCursor),
		owner.getPath("/healthz"),
		owner.postRegister(otherEmail, validPassword),
		owner.postLogin(ownerEmail, validPassword),
		owner.postJSON("/auth/refresh", nil),
		owner.postJSON("/auth/logout", nil),
		owner.postReset(ownerEmail),
		owner.postResetConfirmation(ownerEmail, "123456", newPassword),
		owner.getPath("/me/export"),
		owner.getPath("/me/photos/" + uuid.NewString()),
		owner.postPhoto(jpegContent),
		owner.sendRequest(http.MethodDelete, "/me", ""),
	} {
		response.assertError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	owner.openEvents().assertCloseCode(websocket.CloseTryAgainLater)
}

func TestUnresponsiveDatabaseTimesOutAsServiceUnavailable(t *testing.T) {
	server, proxy := startServerWithDatabaseProxy(t, 2*time.Second)
	owner := server.registerUser(ownerEmail)

	proxy.startOutage(modeUnresponsive)
	countByStatus := countStatuses(8, func() testResponse { return owner.postSync(initialCursor) })

	assert.Equal(t, map[int]int{http.StatusServiceUnavailable: 8}, countByStatus)
}

func TestDatabaseOutageDuringExportAbortsConnection(t *testing.T) {
	server, proxy := startServerWithDatabaseProxy(t, waitTimeout)
	owner := server.registerUser(ownerEmail)
	changes := createWaterLogs(501)
	owner.pushInBatches(changes)
	// The query for the second page contains the last ID of the first.
	proxy.scheduleOutage(proxyTrigger{marker: changes[499].ID})

	response := owner.startRequest(http.MethodGet, "/me/export", "")
	defer response.Body.Close()
	_, err := io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
