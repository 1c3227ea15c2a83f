package app

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// observedListener closes its channel when shutdown begins.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestServeFinishesRequestDuringShutdown(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		<-listener.closed
		assert.NoError(t, request.Context().Err())
		writer.WriteHeader(http.StatusNoContent)
	})
	serveErrors := make(chan error)
	go func() { serveErrors <- Serve(ctx, listener, handler) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
