package auth

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseTokenVerifiesSignatureAndClaims(t *testing.T) {
	service := &Service{secret: []byte("secret")}
	for name, test := range map[string]struct {
		method         jwt.SigningMethod
		key            any
		claimOverrides jwt.MapClaims
		expectedErr    error
	}{
		"valid":           {jwt.SigningMethodHS256, service.secret, nil, nil},
		"other key":       {jwt.SigningMethodHS256, []byte("other"), nil, jwt.ErrTokenSignatureInvalid},
		"other algorithm": {jwt.SigningMethodHS512, service.secret, nil, jwt.ErrTokenSignatureInvalid},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil, jwt.ErrTokenSignatureInvalid},
		"expired":         {jwt.SigningMethodHS256, service.secret, jwt.MapClaims{"exp": 1}, jwt.ErrTokenExpired},
		"no expiry":       {jwt.SigningMethodHS256, service.secret, jwt.MapClaims{"exp": nil}, jwt.ErrTokenRequiredClaimMissing},
		"other issuer":    {jwt.SigningMethodHS256, service.secret, jwt.MapClaims{"iss": "other"}, jwt.ErrTokenInvalidIssuer},
		"other audience":  {jwt.SigningMethodHS256, service.secret, jwt.MapClaims{"aud": "other"}, jwt.ErrTokenInvalidAudience},
	} {
		t.Run(name, func(t *testing.T) {
			claims := jwt.MapClaims{
				"jti": uuid.NewString(), "iss": tokenIssuer, "aud": tokenAudience, "exp": time.Now().Add(time.Hour).Unix(),
			}
			maps.Copy(claims, test.claimOverrides)
			token, err := jwt.NewWithClaims(test.method, claims).SignedString(test.key)
			require.NoError(t, err)

			_, err = service.parseToken(token)

			assert.ErrorIs(t, err, test.expectedErr)
		})
	}
}
