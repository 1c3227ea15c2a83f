package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	tokenIssuer     = "midstride-server"
	tokenAudience   = "midstride-app"
)

// SessionQuery selects the owner of the unexpired session $1.
const SessionQuery = "SELECT user_id FROM sessions WHERE id = $1::uuid AND expires_at > now()"

// ErrUnauthorized means that a token grants no access. A database failure is never this error.
var ErrUnauthorized = errors.New("token is missing, invalid, expired or revoked")

var tokenParser = jwt.NewParser(
	jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
	jwt.WithExpirationRequired(),
	jwt.WithIssuer(tokenIssuer),
	jwt.WithAudience(tokenAudience),
)

// Session is one sign-in. Its tokens carry its ID, so deleting the row revokes them all.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Grant is a signed token and the account that it authenticates.
type Grant struct {
	Token string
	User  User
}

// Authenticate returns the session of token.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	session := Session{ID: sessionID}
	err = s.db.WithContext(ctx).Raw(SessionQuery, sessionID.String()).Row().Scan(&session.UserID)
	if errors.Is(err, sql.ErrNoRows) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}
	return session, nil
}

// RefreshSession extends session and signs a new token for it. Earlier tokens stay valid until
// their own expiry, because the client may never receive the new one.
func (s *Service) RefreshSession(ctx context.Context, session Session) (Grant, error) {
	user, err := s.GetUser(ctx, session.UserID)
	if err != nil {
		return Grant{}, err
	}
	expiresAt := time.Now().Add(sessionLifetime)
	if err := s.db.WithContext(ctx).Model(&session).Update("expires_at", expiresAt).Error; err != nil {
		return Grant{}, fmt.Errorf("extend session: %w", err)
	}
	return s.signGrant(user, session.ID, expiresAt)
}

// RevokeSession invalidates every token of session.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteExpiredSessions removes the sessions that can no longer authenticate.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "expires_at <= now()").Error
}

// createSession requires user.PasswordHash to be current, so that a login that runs concurrently
// with a password reset cannot create a session after the reset revoked them.
func (s *Service) createSession(db *gorm.DB, user User) (Grant, error) {
	sessionID, expiresAt := uuid.New(), time.Now().Add(sessionLifetime)
	result := db.Exec(`
		INSERT INTO sessions (id, user_id, expires_at)
		SELECT ?, id, ? FROM users WHERE id = ? AND password_hash = ? FOR SHARE`,
		sessionID, expiresAt, user.ID, user.PasswordHash)
	if result.Error != nil {
		return Grant{}, fmt.Errorf("create session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Grant{}, ErrInvalidCredentials
	}
	return s.signGrant(user, sessionID, expiresAt)
}

func (s *Service) signGrant(user User, sessionID uuid.UUID, expiresAt time.Time) (Grant, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.secret)
	if err != nil {
		return Grant{}, fmt.Errorf("sign token: %w", err)
	}
	return Grant{Token: token, User: user}, nil
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.secret, nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getKey); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
