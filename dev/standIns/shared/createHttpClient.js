import axios, { AxiosError } from 'axios';

const NOT_MODIFIED = 304;

/** An axios instance over `fetchResource` that reports as the phone's XMLHttpRequest does. */
export function createHttpClient(fetchResource) {
  async function sendRequest(request) {
    try {
      const response = await fetchResource(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        signal: request.signal,
      });
      request.responseURL = response.url;
      // Chromium gives a 304 a body stream, which axios fails to wrap for progress.
      return response.status === NOT_MODIFIED
        ? new Response(null, response)
        : response;
    } catch (error) {
      request.signal.throwIfAborted();
      throw error;
    }
  }

  const http = axios.create({ adapter: 'fetch', env: { fetch: sendRequest } });
  http.interceptors.response.use(undefined, error => {
    if (error.code === AxiosError.ETIMEDOUT) {
      error.code = AxiosError.ECONNABORTED;
    } else if (!error.response && !axios.isCancel(error)) {
      error.code = AxiosError.ERR_NETWORK;
    }
    throw error;
  });
  return http;
}
