package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/auth"
)

const sessionKey = "session"

// publicRoutes need no Authorization header. Every other route does.
var publicRoutes = []string{
	"/healthz",
	"/auth/register",
	"/auth/login",
	"/auth/password-reset",
	"/auth/password-reset/confirm",
	"/sync/events",
}

func (s *Server) requireSession(c *gin.Context) {
	if slices.Contains(publicRoutes, c.FullPath()) {
		return
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		writeError(c, auth.ErrUnauthorized)
		return
	}
	session, err := s.Auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}

// logRequest logs the route pattern and never the URL, headers or body, which hold personal data.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	defer func() {
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}()
	c.Next()
}

// recoverPanic replaces gin.Recovery, which logs request headers and does not let
// http.ErrAbortHandler reach net/http.
func recoverPanic(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
