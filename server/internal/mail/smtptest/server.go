// Package smtptest provides a local SMTP server for tests.
package smtptest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/config"
	"midstride/server/internal/mail"
)

// UnknownRecipient is the address that a Server rejects, quoting it as real servers do.
const UnknownRecipient = "unknown@example.com"

// Server retains the messages that it receives. It does not offer TLS.
type Server struct {
	Settings config.SMTP
	mutex    sync.Mutex
	messages []mail.Message
}

// StartServer returns a Server that stops when the test ends.
func StartServer(t *testing.T) *Server {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().(*net.TCPAddr)
	server := &Server{
		Settings: config.SMTP{Host: address.IP.String(), Port: address.Port, TLS: "none", From: "sender@example.com"},
	}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go smtpServer.Serve(listener)
	t.Cleanup(func() { smtpServer.Close() })
	return server
}

// ListMessages returns the received messages, newest last.
func (s *Server) ListMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages,
		mail.Message{To: s.recipient, Subject: message.Header.Get("Subject"), Text: string(text)})
	return nil
}
