// Package mail sends plain-text mail.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"midstride/server/internal/config"
)

const (
	senderName  = "Midstride"
	smtpTimeout = 10 * time.Second
)

// Message is one plain-text mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailer delivers messages. Its errors are logged, so they must not contain the recipient.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer is the Mailer of the release entry.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer that opens a connection for each message.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLS {
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password))
	}

	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST=%q: %w", settings.Host, err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	envelope := gomail.NewMsg()
	if err := envelope.FromFormat(senderName, m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if envelope.To(message.To) != nil {
		return errors.New("recipient is not an RFC 5322 address")
	}
	envelope.Subject(message.Subject)
	envelope.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := m.client.DialAndSendWithContext(ctx, envelope)
	// The text of a SendError contains the recipient.
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("send mail: SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
