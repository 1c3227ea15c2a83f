/** @returns {import('services/tokenStore').TokenStore} */
export function createFakeTokenStore({ devState }) {
  return {
    getToken: async () => devState.getValues().token ?? null,
    setToken: (token) => devState.setValues({ token }),
    clearToken: () => devState.setValues({ token: null }),
  };
}
