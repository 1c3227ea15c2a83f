import { create as createAxios } from 'axios';
import { runWithTimeout } from 'utils/async';
import { ServiceError } from 'utils/errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The server's HTTP API. Methods reject with a ServiceError whose code is the response's
 * `ErrorCode`, `network` or `timeout`.
 * @typedef {ReturnType<typeof createApi>} ApiService
 */

function convertError({ response, config }) {
  if (!response) return new ServiceError('network', `no response from ${config?.url}`);
  // A response without an error body comes from a proxy in front of the server.
  const code = response.data?.error?.code ?? 'service_unavailable';
  return new ServiceError(code, `${config.url} returned status ${response.status}, code ${code}`);
}

/** @param {{ baseUrl: string, tokenStore: import('../tokenStore').TokenStore }} options */
export function createApi({ baseUrl, tokenStore }) {
  const client = createAxios({ baseURL: baseUrl });
  const unauthorizedListeners = new Set();

  // Android reports axios's own timeout as a network error, so `runWithTimeout` aborts instead.
  async function sendRequest(method, url, data) {
    const token = await tokenStore.getToken();
    const headers = token ? { Authorization: `Bearer ${token}` } : {};

    return runWithTimeout(async (signal) => {
      try {
        return (await client.request({ method, url, data, headers, signal })).data;
      } catch (axiosError) {
        const error = convertError(axiosError);
        // A late refusal of a replaced token says nothing about the current session.
        if (error.code === 'unauthorized' && token === (await tokenStore.getToken())) {
          unauthorizedListeners.forEach((listener) => listener());
        }
        throw error;
      }
    });
  }

  return {
    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    register: (body) => sendRequest('post', '/auth/register', body),

    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    login: (body) => sendRequest('post', '/auth/login', body),

    /** @type {() => Promise<Schemas['Session']>} */
    refreshSession: () => sendRequest('post', '/auth/refresh'),

    /** @type {() => Promise<void>} */
    logout: () => sendRequest('post', '/auth/logout'),

    /** @type {(body: Schemas['PasswordResetRequest']) => Promise<void>} */
    requestPasswordReset: (body) => sendRequest('post', '/auth/password-reset', body),

    /** @type {(body: Schemas['PasswordResetConfirmation']) => Promise<Schemas['Session']>} */
    confirmPasswordReset: (body) => sendRequest('post', '/auth/password-reset/confirm', body),

    /** @type {(body: Schemas['SyncRequest']) => Promise<Schemas['SyncResponse']>} */
    syncRecords: (body) => sendRequest('post', '/sync', body),

    /** @type {() => Promise<Schemas['AccountExport']>} */
    exportAccount: () => sendRequest('get', '/me/export'),

    /** @type {() => Promise<void>} */
    deleteAccount: () => sendRequest('delete', '/me'),

    /** @type {(photoPart: object) => Promise<Schemas['MealEstimate']>} */
    estimateMeal(photoPart) {
      const form = new FormData();
      form.append('photo', photoPart);
      return sendRequest('post', '/meal-estimate', form);
    },

    /** Returns the expo-image source of an uploaded photo. */
    async getPhotoSource(photoId) {
      return {
        uri: client.getUri({ url: `/me/photos/${photoId}` }),
        headers: { Authorization: `Bearer ${await tokenStore.getToken()}` },
      };
    },

    /**
     * Calls `onEvent` with each `SyncEvent` until the socket closes or `signal` aborts.
     * @type {(onEvent: (event: Schemas['SyncEvent']) => void, signal: AbortSignal) => Promise<void>}
     */
    async streamSyncEvents(onEvent, signal) {
      const token = await tokenStore.getToken();
      if (signal.aborted) return;

      const socket = new WebSocket(client.getUri({ url: '/sync/events' }).replace(/^http/, 'ws'));
      const closeSocket = () => socket.close();
      signal.addEventListener('abort', closeSocket);
      socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
      socket.addEventListener('message', ({ data }) => onEvent(JSON.parse(data)));
      await new Promise((resolve) => socket.addEventListener('close', resolve));
      signal.removeEventListener('abort', closeSocket);
    },

    /** Calls `listener` when the server refuses the current token. Returns the unsubscriber. */
    subscribeToUnauthorized(listener) {
      unauthorizedListeners.add(listener);
      return () => unauthorizedListeners.delete(listener);
    },
  };
}
