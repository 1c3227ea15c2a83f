package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/auth"
	"midstride/server/internal/jobs"
)

// RequestPasswordReset implements POST /auth/password-reset.
func (s *Server) RequestPasswordReset(c *gin.Context) {
	if err := s.createPasswordReset(c); err != nil {
		writeError(c, err)
		return
	}
	s.Jobs.Trigger(jobs.SendResetCodes)
	c.Status(http.StatusAccepted)
}

func (s *Server) createPasswordReset(c *gin.Context) error {
	var request PasswordResetRequest
	if err := bindJSON(c, maxAuthBodyBytes, &request); err != nil {
		return err
	}
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.Limiter.Consume(s.rateLimits.resetsPerIP, getClientNetwork(c)); err != nil {
		return err
	}
	if err := s.Limiter.Consume(s.rateLimits.resetsPerEmail, string(email)); err != nil {
		return err
	}
	return s.Auth.RequestPasswordReset(c.Request.Context(), email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(c *gin.Context) {
	grant, err := s.resetPassword(c)
	if err == nil {
		s.Limiter.Reset(s.rateLimits.failedLoginsPerEmail, string(grant.User.Email))
		s.Events.Publish(grant.User.ID)
	}
	writeGrant(c, http.StatusOK, grant, err)
}

func (s *Server) resetPassword(c *gin.Context) (auth.Grant, error) {
	var request PasswordResetConfirmation
	if err := bindJSON(c, maxAuthBodyBytes, &request); err != nil {
		return auth.Grant{}, err
	}
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return auth.Grant{}, err
	}
	password, err := auth.ParsePassword(request.Password)
	if err != nil {
		return auth.Grant{}, err
	}
	return s.limitFailures(s.rateLimits.failedLoginsPerIP, getClientNetwork(c), func() (auth.Grant, error) {
		return s.Auth.ConfirmPasswordReset(c.Request.Context(), email, request.Code, password)
	})
}
