package api

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"

	"midstride/server/internal/config"
	"midstride/server/internal/ratelimit"
)

const (
	failedLoginWindow = 15 * time.Minute
	// Each reset allows new guesses at a six-digit code, so the window per email is long.
	resetEmailWindow = 24 * time.Hour
	// One IPv6 subscriber controls a whole prefix of this length.
	ipv6SubscriberBits = 64
)

type rateLimits struct {
	failedLoginsPerEmail ratelimit.Rule
	failedLoginsPerIP    ratelimit.Rule
	registrationsPerIP   ratelimit.Rule
	resetsPerEmail       ratelimit.Rule
	resetsPerIP          ratelimit.Rule
	estimatesPerUser     ratelimit.Rule
}

func newRateLimits(counts config.RateLimits) rateLimits {
	newRule := func(name string, maxCount int, window time.Duration) ratelimit.Rule {
		return ratelimit.Rule{Name: name, MaxCount: maxCount, Window: window}
	}
	return rateLimits{
		failedLoginsPerEmail: newRule("failed-logins-per-email", counts.FailedLoginsPerEmail, failedLoginWindow),
		failedLoginsPerIP:    newRule("failed-logins-per-ip", counts.FailedLoginsPerIP, failedLoginWindow),
		registrationsPerIP:   newRule("registrations-per-ip", counts.RegistrationsPerIP, time.Hour),
		resetsPerEmail:       newRule("resets-per-email", counts.ResetsPerEmail, resetEmailWindow),
		resetsPerIP:          newRule("resets-per-ip", counts.ResetsPerIP, time.Hour),
		estimatesPerUser:     newRule("estimates-per-user", counts.EstimatesPerUser, time.Hour),
	}
}

// getClientNetwork returns the subject of the per-IP limits: an IPv4 address or an IPv6 prefix.
func getClientNetwork(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return clientIP
}
