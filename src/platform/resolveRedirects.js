import {
  hasSameOrigin,
  MAX_AUTHORIZED_REDIRECTS,
  wereCredentialsDropped,
} from './droppedCredentials';
import { USER_AGENT } from './http';

const TIMEOUT_MS = 15000;

const createRequestError = (code, message) =>
  Object.assign(new Error(message), { code });

/** Follows redirects, and cancels the request once the final headers arrive. */
function requestHeaders({ url, headers, signal }) {
  const request = new XMLHttpRequest();
  let onAbort;
  return new Promise((resolve, reject) => {
    onAbort = () => reject(createRequestError('ABORTED', 'Request aborted'));
    signal?.addEventListener('abort', onAbort);
    request.onerror = () =>
      reject(createRequestError('ERR_NETWORK', 'Network request failed'));
    request.ontimeout = () =>
      reject(createRequestError('ETIMEDOUT', 'Request timed out'));
    request.onreadystatechange = () => {
      if (request.readyState === XMLHttpRequest.HEADERS_RECEIVED) {
        resolve();
      }
    };
    request.open('GET', url);
    request.timeout = TIMEOUT_MS;
    request.withCredentials = false;
    Object.entries({
      ...headers,
      'User-Agent': USER_AGENT,
      Range: 'bytes=0-1',
    }).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send();
  })
    .then(() => ({
      // React Native sets responseURL only after the readystatechange event.
      finalUrl: request.responseURL || url,
      status: request.status,
    }))
    .finally(() => {
      signal?.removeEventListener('abort', onAbort);
      request.abort();
    });
}

/**
 * Returns `{url, headers}` at the end of the redirect chain, with `headers`
 * kept only within the origin of `url`. The native downloader and player would
 * either forward credentials to other hosts or stop at a protocol change.
 */
export async function resolveRedirects(
  { url, headers = {}, signal },
  remainingCount = MAX_AUTHORIZED_REDIRECTS,
) {
  const { finalUrl, status } = await requestHeaders({ url, headers, signal });
  if (!hasSameOrigin(url, finalUrl)) {
    return { url: finalUrl, headers: {} };
  }
  if (wereCredentialsDropped({ url, finalUrl, status }) && remainingCount > 0) {
    const request = { url: finalUrl, headers, signal };
    return resolveRedirects(request, remainingCount - 1);
  }
  return { url: finalUrl, headers };
}
