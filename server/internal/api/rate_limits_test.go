package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"midstride/server/internal/api"
)

func startServerWithLoginLimit(t *testing.T, maxFailureCount int) (server *testServer, owner testClient) {
	server = createServer(t)
	server.settings.RateLimits.FailedLoginsPerEmail = maxFailureCount
	server.startInstance()
	return server, server.registerUser(ownerEmail)
}

func TestConcurrentFailedLoginsShareLimit(t *testing.T) {
	_, owner := startServerWithLoginLimit(t, 3)

	countByStatus := countStatuses(8, func() testResponse { return owner.postLogin(ownerEmail, "incorrect") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 3, http.StatusTooManyRequests: 5}, countByStatus)
}

func TestLoginLimitAppliesAcrossInstances(t *testing.T) {
	server, owner := startServerWithLoginLimit(t, 1)
	owner.postLogin(ownerEmail, "incorrect")

	response := server.startSecondInstance().createGuest().postLogin(strings.ToUpper(ownerEmail), validPassword)

	response.assertError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestLoginLimitDoesNotAffectOtherEmails(t *testing.T) {
	server, owner := startServerWithLoginLimit(t, 1)
	otherUser := server.registerUser(otherEmail)

	owner.postLogin(ownerEmail, "incorrect")

	otherUser.postLogin(otherEmail, validPassword).requireStatus(http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	_, owner := startServerWithLoginLimit(t, 1)

	for range 3 {
		owner.postLogin(ownerEmail, validPassword).requireStatus(http.StatusOK)
	}
}

func TestPasswordResetClearsLoginLimit(t *testing.T) {
	server, owner := startServerWithLoginLimit(t, 1)
	owner.postLogin(ownerEmail, "incorrect")

	owner.postResetConfirmation(ownerEmail, server.requestResetCode(ownerEmail), newPassword)

	owner.postLogin(ownerEmail, newPassword).requireStatus(http.StatusOK)
}

func TestFailedLoginsAreLimitedPerIP(t *testing.T) {
	server := createServer(t)
	server.settings.RateLimits.FailedLoginsPerIP = 1
	server.startInstance()

	server.createGuest().postLogin(ownerEmail, "incorrect").requireStatus(http.StatusUnauthorized)
	server.createGuest().postLogin(otherEmail, "incorrect").requireStatus(http.StatusTooManyRequests)
}

func TestResetRequestsAreLimitedPerEmail(t *testing.T) {
	server := createServer(t)
	server.settings.RateLimits.ResetsPerEmail = 1
	server.startInstance()

	server.createGuest().postReset(ownerEmail).requireStatus(http.StatusAccepted)
	server.createGuest().postReset(ownerEmail).requireStatus(http.StatusTooManyRequests)
	server.createGuest().postReset(otherEmail).requireStatus(http.StatusAccepted)
}

func TestResetRequestsAreLimitedPerIP(t *testing.T) {
	server := createServer(t)
	server.settings.RateLimits.ResetsPerIP = 1
	server.startInstance()

	server.createGuest().postReset(ownerEmail).requireStatus(http.StatusAccepted)
	server.createGuest().postReset(otherEmail).requireStatus(http.StatusTooManyRequests)
}

func TestEstimatesAreLimitedPerUser(t *testing.T) {
	server := createServer(t)
	server.settings.RateLimits.EstimatesPerUser = 1
	server.startInstance()
	owner := server.registerUser(ownerEmail)

	owner.postPhoto(jpegContent).requireStatus(http.StatusOK)
	owner.postPhoto(jpegContent).requireStatus(http.StatusTooManyRequests)
	server.registerUser(otherEmail).postPhoto(jpegContent).requireStatus(http.StatusOK)
}

func TestRegistrationsAreLimitedPerClientNetwork(t *testing.T) {
	loopback := []string{"127.0.0.1"}
	for name, test := range map[string]struct {
		trustedProxies                        []string
		firstForwardedFor, secondForwardedFor string
		expectedStatus                        int
	}{
		"untrusted header":  {nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"trusted header":    {loopback, "192.0.2.1", "192.0.2.2", http.StatusCreated},
		"same IPv6 prefix":  {loopback, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"two IPv6 prefixes": {loopback, "2001:db8::1", "2001:db8:1::1", http.StatusCreated},
	} {
		t.Run(name, func(t *testing.T) {
			server := createServer(t)
			server.settings.RateLimits.RegistrationsPerIP = 1
			server.settings.TrustedProxies = test.trustedProxies
			server.startInstance()
			guest := server.createGuest()
			guest.withHeader("X-Forwarded-For", test.firstForwardedFor).postRegister(ownerEmail, validPassword)

			response := guest.withHeader("X-Forwarded-For", test.secondForwardedFor).postRegister(otherEmail, validPassword)

			response.requireStatus(test.expectedStatus)
		})
	}
}
