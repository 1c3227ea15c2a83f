// Package auth manages accounts, their sessions and password resets.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"midstride/server/internal/mail"
)

// Errors of registration and login.
var (
	ErrEmailTaken         = errors.New("email already has an account")
	ErrInvalidCredentials = errors.New("email or password is incorrect")
)

// User is an account.
type User struct {
	ID           uuid.UUID
	Email        Email
	PasswordHash string
}

// Service implements the account operations.
type Service struct {
	db         *gorm.DB
	mailer     mail.Mailer
	secret     []byte
	bcryptCost int
	// dummyHash makes a login with an unknown email as slow as one with an incorrect password.
	dummyHash string
}

// NewService returns a Service that signs tokens and hashes reset codes with secret.
func NewService(db *gorm.DB, mailer mail.Mailer, secret string, bcryptCost int) (*Service, error) {
	dummyHash, err := hashPassword(Password(rand.Text()), bcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		db:         db,
		mailer:     mailer,
		secret:     []byte(secret),
		bcryptCost: bcryptCost,
		dummyHash:  dummyHash,
	}, nil
}

// Register creates an account and its first session.
func (s *Service) Register(ctx context.Context, email Email, password Password) (Grant, error) {
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return Grant{}, err
	}

	var grant Grant
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user := User{ID: uuid.New(), Email: email, PasswordHash: passwordHash}
		if err := tx.Create(&user).Error; err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		grant, err = s.createSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Grant{}, ErrEmailTaken
	}
	return grant, err
}

// Login creates a session if password is correct for email.
func (s *Service) Login(ctx context.Context, email Email, password string) (Grant, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		user.PasswordHash = s.dummyHash
	} else if err != nil {
		return Grant{}, fmt.Errorf("find user by email: %w", err)
	}

	if !isPasswordCorrect(user.PasswordHash, password) {
		return Grant{}, ErrInvalidCredentials
	}
	return s.createSession(s.db.WithContext(ctx), user)
}

// GetUser returns the account of an authenticated userID, or ErrUnauthorized if it was deleted.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUnauthorized
	}
	if err != nil {
		return User{}, fmt.Errorf("find user by ID: %w", err)
	}
	return user, nil
}

// DeleteUser deletes the account. Foreign keys delete its sessions, password reset and records,
// and detach its photos.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&User{}, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}
