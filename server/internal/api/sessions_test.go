package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
	"midstride/server/internal/jobs"
)

func TestRegisterReturnsUsableSession(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	assert.Equal(t, ownerEmail, owner.session.User.Email)
	owner.postSync(initialCursor).requireStatus(http.StatusOK)
}

func TestRegisterRejectsTakenEmailInAnyLetterCase(t *testing.T) {
	server := startServer(t)
	server.registerUser(ownerEmail)

	response := server.createGuest().postRegister(" Owner@Example.COM ", validPassword)

	response.assertError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestConcurrentRegistrationsCreateOneAccount(t *testing.T) {
	guest := startServer(t).createGuest()

	countByStatus := countStatuses(6, func() testResponse { return guest.postRegister(ownerEmail, validPassword) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 5}, countByStatus)
}

func TestRegisterRejectsInvalidEmail(t *testing.T) {
	response := startServer(t).createGuest().postRegister("owner\x00@example.com", validPassword)

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidEmail)
}

func TestRegisterRejectsShortPassword(t *testing.T) {
	response := startServer(t).createGuest().postRegister(ownerEmail, "1234567")

	response.assertError(http.StatusBadRequest, api.ErrorCodeInvalidPassword)
}

func TestLoginIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser("mary.o'brien@example.com")

	secondDevice := server.loginUser("  Mary.O'Brien@EXAMPLE.com ")

	assert.Equal(t, owner.session.User, secondDevice.session.User)
}

func TestLoginDoesNotDistinguishUnknownEmailFromIncorrectPassword(t *testing.T) {
	server := startServer(t)
	server.registerUser(ownerEmail)

	incorrectPassword := server.createGuest().postLogin(ownerEmail, "incorrect")
	unknownEmail := server.createGuest().postLogin(otherEmail, validPassword)

	incorrectPassword.assertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, incorrectPassword.body, unknownEmail.body)
}

func TestLoginRejectsPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	guest := startServer(t).createGuest()
	password := strings.Repeat("p", 72)
	guest.postRegister(ownerEmail, password).requireStatus(http.StatusCreated)

	response := guest.postLogin(ownerEmail, password+"suffix")

	response.assertError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func refreshClient(client testClient) testClient {
	client.session = decodeBody[api.Session](client.postJSON("/auth/refresh", nil), http.StatusOK)
	return client
}

func TestRefreshExtendsSessionTo90Days(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)
	server.executeSQL("UPDATE sessions SET expires_at = now() + interval '1 day'")

	refreshClient(owner).postSync(initialCursor).requireStatus(http.StatusOK)

	assert.Equal(t, 1, server.countRows("sessions WHERE expires_at > now() + interval '89 days'"))
}

func TestTokenStaysValidWhenRefreshResponseIsLost(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)

	refreshClient(owner)

	owner.postSync(initialCursor).requireStatus(http.StatusOK)
}

func TestLogoutRevokesEveryTokenOfItsSession(t *testing.T) {
	owner := startServer(t).registerUser(ownerEmail)
	refreshed := refreshClient(owner)

	refreshed.postJSON("/auth/logout", nil).requireStatus(http.StatusNoContent)

	owner.postSync(initialCursor).assertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	refreshed.postSync(initialCursor).assertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestLogoutKeepsOtherSessions(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)

	server.loginUser(ownerEmail).postJSON("/auth/logout", nil).requireStatus(http.StatusNoContent)

	owner.postSync(initialCursor).requireStatus(http.StatusOK)
}

func TestExpiredSessionIsUnauthorized(t *testing.T) {
	server := startServer(t)
	owner := server.registerUser(ownerEmail)

	server.executeSQL("UPDATE sessions SET expires_at = now()")

	owner.postSync(initialCursor).assertError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestJobDeletesOnlyExpiredSessions(t *testing.T) {
	server := startServer(t)
	server.registerUser(ownerEmail)
	server.executeSQL("UPDATE sessions SET expires_at = now()")
	activeDevice := server.loginUser(ownerEmail)

	server.instance.Jobs.Trigger(jobs.DeleteExpiredSessions)

	waitUntil(t, func() bool { return server.countRows("sessions") == 1 })
	activeDevice.postSync(initialCursor).requireStatus(http.StatusOK)
}
