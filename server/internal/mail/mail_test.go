package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/config"
	"midstride/server/internal/mail"
	"midstride/server/internal/mail/smtptest"
)

func sendMessage(t *testing.T, settings config.SMTP, recipient string) error {
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.Send(t.Context(), mail.Message{To: recipient, Subject: "Subject", Text: "Café\r\n"})
}

func TestSendDeliversMessage(t *testing.T) {
	server := smtptest.StartServer(t)

	require.NoError(t, sendMessage(t, server.Settings, "mary.o'brien+app@example.com"))

	expected := mail.Message{To: "mary.o'brien+app@example.com", Subject: "Subject", Text: "Café\r\n"}
	assert.Equal(t, []mail.Message{expected}, server.ListMessages())
}

func TestSendErrorHasStatusWithoutRecipient(t *testing.T) {
	err := sendMessage(t, smtptest.StartServer(t).Settings, smtptest.UnknownRecipient)

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestSendRejectsRecipientWithLineBreak(t *testing.T) {
	err := sendMessage(t, smtptest.StartServer(t).Settings, "owner@example.com\r\nBcc: other@example.com")

	assert.EqualError(t, err, "recipient is not an RFC 5322 address")
}

func TestStartTLSDoesNotFallBackToPlaintext(t *testing.T) {
	server := smtptest.StartServer(t)
	server.Settings.TLS = "starttls"

	err := sendMessage(t, server.Settings, "owner@example.com")

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.ListMessages())
}
