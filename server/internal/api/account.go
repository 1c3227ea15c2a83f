package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/jobs"
)

// DeleteAccount implements DELETE /me.
func (s *Server) DeleteAccount(c *gin.Context) {
	user, err := s.Auth.GetUser(c.Request.Context(), getSession(c).UserID)
	if err != nil {
		writeError(c, err)
		return
	}
	if err := s.Auth.DeleteUser(c.Request.Context(), user.ID); err != nil {
		writeError(c, err)
		return
	}

	s.Limiter.Reset(s.rateLimits.failedLoginsPerEmail, string(user.Email))
	s.Limiter.Reset(s.rateLimits.resetsPerEmail, string(user.Email))
	s.Limiter.Reset(s.rateLimits.estimatesPerUser, user.ID.String())
	s.Events.Publish(user.ID)
	s.Jobs.Trigger(jobs.DeleteDetachedPhotos)
	c.Status(http.StatusNoContent)
}
