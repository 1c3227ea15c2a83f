package fakes

import (
	"context"
	"log/slog"
	"strings"
	"sync"

	"midstride/server/internal/mail"
)

// Mailer logs and retains messages instead of delivering them.
type Mailer struct {
	logger   *slog.Logger
	mutex    sync.Mutex
	messages []mail.Message
}

// NewMailer returns a Mailer that prints each message to logger.
func NewMailer(logger *slog.Logger) *Mailer {
	return &Mailer{logger: logger}
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.logger.Info("mail", "to", message.To, "subject", message.Subject, "text", message.Text)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// ListMessages returns the messages sent to address, newest last.
func (m *Mailer) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []mail.Message{}
	for _, message := range m.messages {
		if strings.EqualFold(message.To, strings.TrimSpace(address)) {
			messages = append(messages, message)
		}
	}
	return messages
}
