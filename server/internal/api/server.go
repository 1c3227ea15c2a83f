// Package api implements the routes of openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"midstride/server/internal/auth"
	"midstride/server/internal/config"
	"midstride/server/internal/database"
	"midstride/server/internal/estimate"
	"midstride/server/internal/events"
	"midstride/server/internal/jobs"
	"midstride/server/internal/photos"
	"midstride/server/internal/ratelimit"
	"midstride/server/internal/records"
)

// Dependencies holds the services that the handlers call.
type Dependencies struct {
	DB        *gorm.DB
	Auth      *auth.Service
	Records   *records.Store
	Photos    *photos.Store
	Estimator estimate.Estimator
	Events    *events.Broker
	Jobs      *jobs.Runner
	Limiter   *ratelimit.Limiter
	Logger    *slog.Logger
}

// Server implements ServerInterface and http.Handler.
type Server struct {
	Dependencies
	router     *gin.Engine
	rateLimits rateLimits
	shutdown   chan struct{}
	sockets    sync.WaitGroup
}

// NewServer returns a Server with every route registered.
func NewServer(settings config.App, dependencies Dependencies) (*Server, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES=%q: %w", settings.TrustedProxies, err)
	}
	server := &Server{
		Dependencies: dependencies,
		router:       router,
		rateLimits:   newRateLimits(settings.RateLimits),
		shutdown:     make(chan struct{}),
	}

	router.Use(server.logRequest, recoverPanic, setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownRoute) })
	RegisterHandlersWithOptions(router, server, GinServerOptions{
		Middlewares: []MiddlewareFunc{server.requireSession},
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			writeError(c, fmt.Errorf("%w: %w", errInvalidRequest, err))
		},
	})
	return server, nil
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.router.ServeHTTP(writer, request)
}

// CloseSockets ends the WebSockets, which http.Server.Shutdown does not track.
func (s *Server) CloseSockets() {
	close(s.shutdown)
	s.sockets.Wait()
}

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(c *gin.Context) {
	if err := database.CheckConnection(c.Request.Context(), s.DB); err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, Health{Status: HealthStatusOk})
}
