import axios from 'axios';
import { io } from 'socket.io-client';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const REQUEST_TIMEOUT_MS = 10000;
const MAX_RECONNECT_DELAY_MS = 60000;

// The API's timestamps are ISO strings, and the app's are Unix milliseconds.
const serializeRecord = record => ({
  ...record,
  updatedAt: new Date(record.updatedAt).toISOString(),
});
const parseRecord = record => ({
  ...record,
  updatedAt: Date.parse(record.updatedAt),
});

/** Every method rejects with an ApiError. */
export function createApiClient({ serverUrl }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends and stores cookies unless this is false.
    withCredentials: false,
  });

  async function request(method, url, { token, ...options }) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await http
      .request({ method, url, headers, ...options })
      .catch(({ response }) => {
        throw new ApiError(
          response ? { ...response.data } : { code: 'unreachable' },
        );
      });
    // A proxy's HTML page with status 200 must not count as success.
    if (typeof data !== 'object') {
      throw new ApiError({});
    }
    return data;
  }

  async function uploadRecords(url, token, records) {
    const data = records.map(serializeRecord);
    /** @type {Schemas['UploadResult']} */
    const result = await request('put', url, { token, data });
    return { serverTime: Date.parse(result.serverTime) };
  }

  return {
    /** @returns {Promise<Schemas['SearchResult'][]>} */
    searchDirectory: (query, { signal } = {}) =>
      request('get', '/search', { params: { q: query }, signal }),

    /**
     * @param {Schemas['Signup']} data
     * @returns {Promise<Schemas['Session']>}
     */
    signUp: data => request('post', '/auth/signup', { data }),

    /**
     * @param {Schemas['Login']} data
     * @returns {Promise<Schemas['Session']>}
     */
    logIn: data => request('post', '/auth/login', { data }),

    /** @param {Schemas['LinkRequest']} data */
    requestCode: data => request('post', '/auth/link-request', { data }),

    /**
     * @param {Schemas['LinkVerify']} data
     * @param {string} [token] Renews this sign-in instead of starting one.
     * @returns {Promise<Schemas['Session']>}
     */
    verifyCode: (data, token) =>
      request('post', '/auth/link-verify', { data, token }),

    logOut: token => request('post', '/auth/logout', { token }),

    /** @returns {Promise<Schemas['Account']>} */
    getAccount: token => request('get', '/account', { token }),

    /** @param {Schemas['NewPassword']} data */
    setPassword: (data, token) =>
      request('put', '/account/password', { data, token }),

    deleteAccount: token => request('delete', '/account', { token }),

    async getChanges(cursor, token) {
      /** @type {Schemas['SyncPage']} */
      const page = await request('get', '/sync', {
        token,
        params: { since: cursor },
      });
      return {
        ...page,
        subscriptions: page.subscriptions.map(parseRecord),
        positions: page.positions.map(parseRecord),
        serverTime: Date.parse(page.serverTime),
      };
    },

    uploadSubscriptions: (records, token) =>
      uploadRecords('/sync/subscriptions', token, records),

    uploadPositions: (records, token) =>
      uploadRecords('/sync/positions', token, records),

    /** Returns a connecting socket that receives `sync_changed`. */
    openSocket: token =>
      io(serverUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      }),
  };
}
