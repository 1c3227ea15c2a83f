package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"midstride/server/internal/mail"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	resetCodeCount       = 1_000_000
	maxResetAttemptCount = 5
)

// ErrInvalidCode means that a reset code grants no password change.
var ErrInvalidCode = errors.New("code is incorrect, expired or already used")

type passwordReset struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	CodeHash []byte
}

// RequestPasswordReset records a pending reset for SendResetCodes and invalidates the previous
// code. It succeeds without effect if email has no account.
func (s *Service) RequestPasswordReset(ctx context.Context, email Email) error {
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO password_resets (user_id, expires_at)
		SELECT id, ? FROM users WHERE email = ? FOR KEY SHARE
		ON CONFLICT (user_id) DO UPDATE
		SET code_hash = NULL, attempt_count = 0, expires_at = excluded.expires_at`,
		time.Now().Add(resetCodeLifetime), email).Error
	if err != nil {
		return fmt.Errorf("create password reset: %w", err)
	}
	return nil
}

// SendResetCodes mails a code for each pending reset. A reset whose mail fails stays pending.
func (s *Service) SendResetCodes(ctx context.Context) error {
	var users []User
	err := s.db.WithContext(ctx).
		Joins("JOIN password_resets ON password_resets.user_id = users.id").
		Find(&users, "code_hash IS NULL AND expires_at > now()").Error
	if err != nil {
		return fmt.Errorf("list pending password resets: %w", err)
	}
	for _, user := range users {
		err = errors.Join(err, s.sendResetCode(ctx, user))
	}
	return err
}

func (s *Service) sendResetCode(ctx context.Context, user User) error {
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash := s.hashResetCode(user.ID, code)

	// Of several workers, only the one whose update matches the row sends the mail.
	result := s.db.WithContext(ctx).Model(&passwordReset{UserID: user.ID}).
		Where("code_hash IS NULL").
		Update("code_hash", codeHash)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}

	if err := s.mailer.Send(ctx, composeResetMail(user.Email, code)); err != nil {
		revertErr := s.db.WithContext(context.WithoutCancel(ctx)).Model(&passwordReset{UserID: user.ID}).
			Where("code_hash = ?", codeHash).
			Update("code_hash", nil).Error
		return errors.Join(err, revertErr)
	}
	return nil
}

// ConfirmPasswordReset consumes code, sets password and replaces every session with a new one.
func (s *Service) ConfirmPasswordReset(
	ctx context.Context, email Email, code string, password Password,
) (Grant, error) {
	reset, err := s.verifyResetCode(ctx, email, code)
	if err != nil {
		return Grant{}, err
	}
	passwordHash, err := hashPassword(password, s.bcryptCost)
	if err != nil {
		return Grant{}, err
	}
	user := User{ID: reset.UserID, Email: email, PasswordHash: passwordHash}

	var grant Grant
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&user).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("update password: %w", err)
		}
		deletion := tx.Delete(&reset, "code_hash = ?", reset.CodeHash)
		if deletion.Error != nil {
			return fmt.Errorf("delete password reset: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return ErrInvalidCode
		}
		if err := tx.Delete(&Session{}, "user_id = ?", user.ID).Error; err != nil {
			return fmt.Errorf("revoke sessions: %w", err)
		}
		grant, err = s.createSession(tx, user)
		return err
	})
	return grant, err
}

// verifyResetCode counts the attempt before comparing, so concurrent attempts share the limit.
func (s *Service) verifyResetCode(ctx context.Context, email Email, code string) (passwordReset, error) {
	var reset passwordReset
	err := s.db.WithContext(ctx).Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?)
		  AND code_hash IS NOT NULL AND expires_at > now() AND attempt_count < ?
		RETURNING user_id, code_hash`,
		email, maxResetAttemptCount).Find(&reset).Error
	if err != nil {
		return passwordReset{}, fmt.Errorf("count password reset attempt: %w", err)
	}

	digits := strings.Join(strings.Fields(code), "")
	if !hmac.Equal(reset.CodeHash, s.hashResetCode(reset.UserID, digits)) {
		return passwordReset{}, ErrInvalidCode
	}
	return reset, nil
}

// hashResetCode is keyed, because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	fmt.Fprintf(mac, "password-reset:%s:%s", userID, code)
	return mac.Sum(nil)
}

func composeResetMail(email Email, code string) mail.Message {
	return mail.Message{
		To:      string(email),
		Subject: "Your Midstride code",
		Text: fmt.Sprintf(`Your code is %s

Enter it in Midstride to choose a new password. It works once, within %.0f minutes of asking.

If you didn't ask for a code, you can ignore this email. Your password hasn't changed.
`, code, resetCodeLifetime.Minutes()),
	}
}
