package api_test

import (
	"fmt"
	"net/http"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"midstride/server/internal/api"
)

const newPassword = "new-password"

var resetCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func (c testClient) postReset(email string) testResponse {
	return c.postJSON("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (c testClient) postResetConfirmation(email, code, password string) testResponse {
	return c.postJSON("/auth/password-reset/confirm",
		api.PasswordResetConfirmation{Email: email, Code: code, Password: password})
}

// requestResetCode requests a reset for email and returns the code that the job mailed.
func (s *testServer) requestResetCode(email string) string {
	s.t.Helper()
	mailCount := len(s.mailer.ListMessages(email))
	s.createGuest().postReset(email).requireStatus(http.StatusAccepted)
	waitUntil(s.t, func() bool { return len(s.mailer.ListMessages(email)) > mailCount })
	return resetCodePattern.FindString(s.mailer.ListMessages(email)[mailCount].Text)
}

func startReset(t *testing.T) (server *testServer, owner testClient, code string) {
	server = startServer(t)
	owner = server.registerUser(ownerEmail)
	return server, owner, server.requestResetCode(ownerEmail)
}

func TestResetReplacesPassword(t *testing.T) {
	_, owner, code := startReset(t)

	owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(http.StatusOK)

	owner.postLogin(ownerEmail, newPassword).requireStatus(http.StatusOK)
	owner.postLogin(ownerEmail, validPassword).requireStatus(http.StatusUnauthorized)
}

func TestResetReplacesEarlierSessions(t *testing.T) {
	server, owner, code := startReset(t)

	session := decodeBody[api.Session](owner.postResetConfirmation(ownerEmail, code, newPassword), http.StatusOK)

	owner.postSync(initialCursor).requireStatus(http.StatusUnauthorized)
	server.createClient(session).postSync(initialCursor).requireStatus(http.StatusOK)
}

func TestResetDoesNotAffectOtherUsers(t *testing.T) {
	server, owner, code := startReset(t)
	otherUser := server.registerUser(otherEmail)

	owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(http.StatusOK)

	otherUser.postSync(initialCursor).requireStatus(http.StatusOK)
	otherUser.postLogin(otherEmail, validPassword).requireStatus(http.StatusOK)
}

func TestResetIgnoresSpacesInCode(t *testing.T) {
	_, owner, code := startReset(t)

	response := owner.postResetConfirmation(ownerEmail, " "+code[:3]+" "+code[3:]+"\n", newPassword)

	response.requireStatus(http.StatusOK)
}

func TestResetCodeIsSingleUseUnderConcurrency(t *testing.T) {
	_, owner, code := startReset(t)

	countByStatus := countStatuses(4, func() testResponse {
		return owner.postResetConfirmation(ownerEmail, code, newPassword)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, countByStatus)
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		t.Run(fmt.Sprintf("after %d failures", failureCount), func(t *testing.T) {
			_, owner, code := startReset(t)

			for range failureCount {
				owner.postResetConfirmation(ownerEmail, "incorrect", newPassword).
					assertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
			}

			owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(expectedStatus)
		})
	}
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	for age, expectedStatus := range map[string]int{"14 minutes": http.StatusOK, "15 minutes": http.StatusBadRequest} {
		t.Run(age, func(t *testing.T) {
			server, owner, code := startReset(t)

			server.executeSQL("UPDATE password_resets SET expires_at = expires_at - $1::interval", age)

			owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(expectedStatus)
		})
	}
}

func TestInvalidPasswordConsumesNoResetAttempt(t *testing.T) {
	server, owner, code := startReset(t)

	response := owner.postResetConfirmation(ownerEmail, code, "short")

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidPassword)
	assert.Equal(t, 1, server.countRows("password_resets WHERE attempt_count = 0"))
}

func TestNewResetRequestInvalidatesPreviousCode(t *testing.T) {
	server, owner, previousCode := startReset(t)

	code := server.requestResetCode(ownerEmail)

	owner.postResetConfirmation(ownerEmail, previousCode, newPassword).requireStatus(http.StatusBadRequest)
	owner.postResetConfirmation(ownerEmail, code, newPassword).requireStatus(http.StatusOK)
}

func TestResetCodeIsInvalidForAnotherAccount(t *testing.T) {
	server, owner, code := startReset(t)
	server.registerUser(otherEmail)
	server.requestResetCode(otherEmail)

	response := owner.postResetConfirmation(otherEmail, code, newPassword)

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestConfirmationWithoutResetRequestIsRejected(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	response := owner.postResetConfirmation(ownerEmail, "", newPassword)

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestResetCodeIsStoredHashed(t *testing.T) {
	server, _, code := startReset(t)

	assert.Equal(t, 1, server.countRows("password_resets WHERE position($1::bytea IN code_hash) = 0", []byte(code)))
}

func TestResetRequestForUnknownEmailIsAcceptedWithoutEffect(t *testing.T) {
	server := startServer(t)

	server.createGuest().postReset(otherEmail).requireStatus(http.StatusAccepted)

	assert.Zero(t, server.countRows("password_resets"))
}

func TestConcurrentJobsSendOneResetMail(t *testing.T) {
	server := startServer(t)
	server.registerUser(ownerEmail)
	require.NoError(t, server.instance.Auth.RequestPasswordReset(t.Context(), ownerEmail))

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.NoError(t, server.instance.Auth.SendResetCodes(t.Context())) })
	}
	group.Wait()

	assert.Len(t, server.mailer.ListMessages(ownerEmail), 1)
}
