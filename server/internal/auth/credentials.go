package auth

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/crypto/bcrypt"
)

const (
	minPasswordLength = 8
	// bcrypt ignores input beyond this length.
	maxPasswordBytes = 72
)

// Errors for malformed credentials.
var (
	ErrInvalidEmail    = errors.New("email is not a valid address")
	ErrInvalidPassword = fmt.Errorf(
		"password must have at least %d characters and at most %d bytes",
		minPasswordLength, maxPasswordBytes)
)

var validate = validator.New()

// Email is a valid address in canonical form. ParseEmail creates one.
type Email string

// ParseEmail removes surrounding spaces from text, lowercases it and validates it.
func ParseEmail(text string) (Email, error) {
	address := strings.ToLower(strings.TrimSpace(text))
	if validate.Var(address, "max=254,email") != nil || strings.ContainsFunc(address, unicode.IsControl) {
		return "", ErrInvalidEmail
	}
	return Email(address), nil
}

// Password is a password of valid length. ParsePassword creates one.
type Password string

// ParsePassword validates the length of a new password.
func ParsePassword(text string) (Password, error) {
	if utf8.RuneCountInString(text) < minPasswordLength || len(text) > maxPasswordBytes {
		return "", ErrInvalidPassword
	}
	return Password(text), nil
}

func hashPassword(password Password, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password with cost=%d: %w", cost, err)
	}
	return string(hash), nil
}

func isPasswordCorrect(passwordHash, password string) bool {
	return len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
