package main

import (
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"midstride/server/dev/fakes"
	"midstride/server/internal/api"
)

// newRouter adds CORS, the /dev routes and the effects of the switches to apiHandler.
func newRouter(apiHandler http.Handler, store *switchStore, mailer *fakes.Mailer) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")

	router := gin.New()
	router.Use(cors.New(corsConfig))
	router.GET("/dev/mail", func(c *gin.Context) {
		c.JSON(http.StatusOK, mailer.ListMessages(c.Query("to")))
	})
	router.GET("/dev/switches", func(c *gin.Context) {
		c.JSON(http.StatusOK, store.getSwitches())
	})
	router.PUT("/dev/switches", func(c *gin.Context) { updateSwitches(c, store) })
	router.NoRoute(func(c *gin.Context) { forwardRequest(c, apiHandler, store.getSwitches()) })
	return router
}

func updateSwitches(c *gin.Context, store *switchStore) {
	patch, err := c.GetRawData()
	if err == nil {
		err = store.mergeSwitches(patch)
	}
	if err != nil {
		writeError(c, http.StatusBadRequest, api.ErrorCodeInvalidRequest, err.Error())
		return
	}
	c.JSON(http.StatusOK, store.getSwitches())
}

func forwardRequest(c *gin.Context, apiHandler http.Handler, current switches) {
	select {
	case <-time.After(time.Duration(current.LatencyMs) * time.Millisecond):
	case <-c.Request.Context().Done():
		return
	}
	if current.IsUnauthorizedForced && c.GetHeader("Authorization") != "" {
		writeError(c, http.StatusUnauthorized, api.ErrorCodeUnauthorized, "isUnauthorizedForced is true")
		return
	}
	// The WebSocket route refuses an Origin other than its own, such as the browser preview's.
	c.Request.Header.Del("Origin")
	apiHandler.ServeHTTP(c.Writer, c.Request)
}

func writeError(c *gin.Context, status int, code api.ErrorCode, message string) {
	c.JSON(status, api.ErrorResponse{Error: api.ErrorDetail{Code: code, Message: message}})
}
