package api

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/auth"
	"midstride/server/internal/ratelimit"
)

const maxAuthBodyBytes = 4 << 10

// Register implements POST /auth/register.
func (s *Server) Register(c *gin.Context) {
	grant, err := s.registerUser(c)
	writeGrant(c, http.StatusCreated, grant, err)
}

func (s *Server) registerUser(c *gin.Context) (auth.Grant, error) {
	email, passwordText, err := bindCredentials(c)
	if err != nil {
		return auth.Grant{}, err
	}
	password, err := auth.ParsePassword(passwordText)
	if err != nil {
		return auth.Grant{}, err
	}
	if err := s.Limiter.Consume(s.rateLimits.registrationsPerIP, getClientNetwork(c)); err != nil {
		return auth.Grant{}, err
	}
	return s.Auth.Register(c.Request.Context(), email, password)
}

// Login implements POST /auth/login.
func (s *Server) Login(c *gin.Context) {
	email, password, err := bindCredentials(c)
	if err != nil {
		writeError(c, err)
		return
	}
	grant, err := s.limitFailures(s.rateLimits.failedLoginsPerIP, getClientNetwork(c), func() (auth.Grant, error) {
		return s.limitFailures(s.rateLimits.failedLoginsPerEmail, string(email), func() (auth.Grant, error) {
			return s.Auth.Login(c.Request.Context(), email, password)
		})
	})
	writeGrant(c, http.StatusOK, grant, err)
}

// RefreshSession implements POST /auth/refresh.
func (s *Server) RefreshSession(c *gin.Context) {
	grant, err := s.Auth.RefreshSession(c.Request.Context(), getSession(c))
	writeGrant(c, http.StatusOK, grant, err)
}

// Logout implements POST /auth/logout.
func (s *Server) Logout(c *gin.Context) {
	session := getSession(c)
	if err := s.Auth.RevokeSession(c.Request.Context(), session); err != nil {
		writeError(c, err)
		return
	}
	s.Events.Publish(session.UserID)
	c.Status(http.StatusNoContent)
}

// limitFailures runs attempt unless subject has exceeded rule. Only an incorrect password or code
// counts, so neither a success nor an outage leads to a lockout.
func (s *Server) limitFailures(
	rule ratelimit.Rule, subject string, attempt func() (auth.Grant, error),
) (auth.Grant, error) {
	if err := s.Limiter.Consume(rule, subject); err != nil {
		return auth.Grant{}, err
	}
	grant, err := attempt()
	if !errors.Is(err, auth.ErrInvalidCredentials) && !errors.Is(err, auth.ErrInvalidCode) {
		s.Limiter.Refund(rule, subject)
	}
	return grant, err
}

func bindCredentials(c *gin.Context) (email auth.Email, password string, err error) {
	var request Credentials
	if err := bindJSON(c, maxAuthBodyBytes, &request); err != nil {
		return "", "", err
	}
	email, err = auth.ParseEmail(request.Email)
	return email, request.Password, err
}

func writeGrant(c *gin.Context, status int, grant auth.Grant, err error) {
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(status, Session{Token: grant.Token, User: convertUser(grant.User)})
}

func convertUser(user auth.User) User {
	return User{ID: user.ID, Email: string(user.Email)}
}
