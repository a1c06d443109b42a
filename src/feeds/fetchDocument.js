import { createFeedError } from './feedErrors';

export const STALL_TIMEOUT_MS = 20 * 1000;
// Enforced natively, so it also applies while JavaScript timers are suspended.
const TOTAL_TIMEOUT_MS = 5 * 60 * 1000;
const NOT_MODIFIED = 304;

const ERROR_CODE_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  410: 'gone',
  429: 'rateLimited',
};

function getRequestErrorCode({ code, response }) {
  if (response?.status >= 300) {
    return ERROR_CODE_BY_STATUS[response.status] ?? 'serverError';
  }
  if (code === 'ECONNABORTED' || code === 'ETIMEDOUT') {
    return 'timeout';
  }
  return response ? 'truncated' : 'unreachable';
}

/** Aborts a request that stalls or exceeds `maxBytes`, and records which. */
function createRequestMonitor(maxBytes) {
  const controller = new AbortController();
  let stallTimer;
  const monitor = {
    signal: controller.signal,
    errorCode: null,
    abort(errorCode) {
      monitor.errorCode ??= errorCode;
      monitor.stop();
      controller.abort();
    },
    handleProgress({ loaded, total = 0 }) {
      clearTimeout(stallTimer);
      if (Math.max(loaded, total) > maxBytes) {
        monitor.abort('tooLarge');
      } else if (stallTimer !== null) {
        stallTimer = setTimeout(monitor.abort, STALL_TIMEOUT_MS, 'timeout');
      }
    },
    stop() {
      clearTimeout(stallTimer);
      // axios throttles progress events, so one can arrive after the response.
      stallTimer = null;
    },
  };
  monitor.handleProgress({ loaded: 0 });
  return monitor;
}

/**
 * Downloads a feed, chapters or a transcript from a publisher. Returns
 * `{isModified, bytes, contentType, url, etag, lastModified}`, where `url` is
 * the URL after redirects, or rejects with an AppError.
 */
export async function fetchDocument(http, url, { headers, maxBytes, signal }) {
  if (signal?.aborted) {
    throw createFeedError('cancelled');
  }
  const monitor = createRequestMonitor(maxBytes);
  const cancel = () => monitor.abort('cancelled');
  signal?.addEventListener('abort', cancel);
  try {
    const response = await http.get(url, {
      headers: { Accept: '*/*', ...headers },
      responseType: 'arraybuffer',
      timeout: TOTAL_TIMEOUT_MS,
      signal: monitor.signal,
      onDownloadProgress: monitor.handleProgress,
      validateStatus: status => status < 300 || status === NOT_MODIFIED,
    });
    const { data } = response;
    return {
      isModified: response.status !== NOT_MODIFIED,
      bytes: ArrayBuffer.isView(data) ? data : new Uint8Array(data),
      contentType: response.headers['content-type'],
      url: response.request.responseURL || url,
      etag: response.headers.etag ?? null,
      lastModified: response.headers['last-modified'] ?? null,
    };
  } catch (error) {
    // The axios error is not kept as the cause: it holds the request's headers.
    throw createFeedError(monitor.errorCode ?? getRequestErrorCode(error));
  } finally {
    monitor.stop();
    signal?.removeEventListener('abort', cancel);
  }
}
