package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
)

const (
	closeUnauthorized = 4401
	// Shorter than the ping interval, after which the server would resend a lost event.
	socketReadTimeout = 20 * time.Second
)

type testSocket struct {
	t          *testing.T
	connection *websocket.Conn
}

func (c testClient) dialEvents(firstMessage any) testSocket {
	connection, _, err := websocket.DefaultDialer.Dial(strings.Replace(c.url, "http", "ws", 1)+"/sync/events", nil)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(c.t, connection.WriteJSON(firstMessage))
	return testSocket{t: c.t, connection: connection}
}

func (c testClient) openEvents() testSocket {
	return c.dialEvents(api.SyncEventsAuthentication{Token: c.session.Token})
}

// subscribeToEvents returns a socket that has received its initial event.
func (c testClient) subscribeToEvents() testSocket {
	socket := c.openEvents()
	socket.readMessage()
	return socket
}

func (s testSocket) readMessage() string {
	s.t.Helper()
	_, message, err := s.connection.ReadMessage()
	require.NoError(s.t, err)
	return string(message)
}

func (s testSocket) assertNextCursor(expectedCursor int64) {
	s.t.Helper()
	assert.JSONEq(s.t, fmt.Sprintf(`{"cursor":%d}`, expectedCursor), s.readMessage())
}

func (s testSocket) assertCloseCode(expectedCode int) {
	s.t.Helper()
	_, _, err := s.connection.ReadMessage()
	assert.True(s.t, websocket.IsCloseError(err, expectedCode), "err = %v, expected close code %d", err, expectedCode)
}

func TestEventsStartWithCurrentCursor(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	cursor := owner.syncChanges(initialCursor, createWaterLogs(3)...).Cursor

	owner.openEvents().assertNextCursor(cursor)
}

func TestPushSendsEventToEveryDevice(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	sockets := []testSocket{owner.subscribeToEvents(), server.loginUser(ownerEmail).subscribeToEvents()}

	cursor := owner.syncChanges(initialCursor, createWaterLog("a")).Cursor

	for _, socket := range sockets {
		socket.assertNextCursor(cursor)
	}
}

func TestPushSendsEventToAnotherInstance(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	socket := server.startSecondInstance().loginUser(ownerEmail).subscribeToEvents()
	channel := server.settings.Redis.Namespace + ":events"
	waitUntil(t, func() bool { return server.redis.PubSubNumSub(t.Context(), channel).Val()[channel] == 2 })

	cursor := owner.syncChanges(initialCursor, createWaterLog("a")).Cursor

	socket.assertNextCursor(cursor)
}

func TestEventsRequireValidToken(t *testing.T) {
	guest := startServer(t).createGuest()

	for _, firstMessage := range []any{api.SyncEventsAuthentication{Token: "invalid"}, "not an object"} {
		guest.dialEvents(firstMessage).assertCloseCode(closeUnauthorized)
	}
}

func TestEventsRejectPlainRequest(t *testing.T) {
	response := startServer(t).createGuest().getPath("/sync/events")

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestLogoutClosesEvents(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	socket := owner.subscribeToEvents()

	owner.postJSON("/auth/logout", nil)

	socket.assertCloseCode(closeUnauthorized)
}

func TestShutdownClosesEvents(t *testing.T) {
	server := startServer(t)
	socket := server.registerUser(ownerEmail).subscribeToEvents()

	server.instance.Stop()

	socket.assertCloseCode(websocket.CloseGoingAway)
}
