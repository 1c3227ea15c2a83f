package api

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"midstride/server/internal/auth"
)

const (
	socketAuthTimeout  = 10 * time.Second
	socketWriteTimeout = 10 * time.Second
	socketPingInterval = 30 * time.Second
	socketPongTimeout  = 2*socketPingInterval + socketWriteTimeout
	closeUnauthorized  = 4401
)

// StreamSyncEvents implements GET /sync/events.
func (s *Server) StreamSyncEvents(c *gin.Context) {
	s.sockets.Add(1)
	defer s.sockets.Done()

	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketWriteTimeout,
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			writeError(c, fmt.Errorf("%w: %w", errInvalidRequest, reason))
		},
	}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	closeCode := websocket.CloseGoingAway
	if err := s.sendCursors(c.Request.Context(), socket); err != nil {
		closeCode = closeUnauthorized
		if status, _ := classifyError(err); status != http.StatusUnauthorized {
			closeCode = websocket.CloseTryAgainLater
			c.Error(err)
		}
	}
	// The write fails if the client has already disconnected.
	_ = socket.WriteControl(
		websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// sendCursors is the socket's only writer. It returns nil on disconnection or shutdown.
func (s *Server) sendCursors(ctx context.Context, socket *websocket.Conn) error {
	socket.SetReadLimit(maxAuthBodyBytes)
	socket.SetReadDeadline(time.Now().Add(socketAuthTimeout))
	_, firstMessage, err := socket.ReadMessage()
	if err != nil {
		return nil
	}
	var authentication SyncEventsAuthentication
	if json.Unmarshal(firstMessage, &authentication) != nil {
		return auth.ErrUnauthorized
	}
	session, err := s.Auth.Authenticate(ctx, authentication.Token)
	if err != nil {
		return err
	}

	signals, unsubscribe := s.Events.Subscribe(session.UserID)
	defer unsubscribe()
	disconnected := watchDisconnection(socket)
	pingTicks := time.Tick(socketPingInterval)

	// Each ping also reads the cursor, which makes up for a signal that Redis lost.
	for sentCursor := int64(missingNumber); ; {
		cursor, err := s.getCursor(ctx, authentication.Token)
		if err != nil {
			return err
		}
		socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
		if cursor != sentCursor && socket.WriteJSON(SyncEvent{Cursor: cursor}) != nil {
			return nil
		}
		sentCursor = cursor

		select {
		case <-signals:
		case <-pingTicks:
			if socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)) != nil {
				return nil
			}
		case <-disconnected:
			return nil
		case <-s.shutdown:
			return nil
		}
	}
}

// getCursor authenticates token again, so that a revoked session receives no further events.
func (s *Server) getCursor(ctx context.Context, token string) (int64, error) {
	session, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		return 0, err
	}
	return s.Records.GetRevision(ctx, session.UserID)
}

// watchDisconnection starts the socket's only reader. The returned channel closes when the client
// disconnects or stops answering pings.
func watchDisconnection(socket *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetPongHandler(extendDeadline)

	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		for err := extendDeadline(""); err == nil; {
			_, _, err = socket.NextReader()
		}
	}()
	return disconnected
}
