import { pipeline } from 'node:stream/promises';
import axios from 'axios';
import { isLoopbackUrl } from '../standIns/shared/isLoopbackUrl.mjs';
import {
  checkTargetUrl,
  ForbiddenTargetError,
  lookUpPublicAddresses,
} from './targetPolicy.mjs';

const REQUEST_HEADERS = [
  'accept',
  'authorization',
  'if-modified-since',
  'if-none-match',
  'range',
];
const RESPONSE_HEADERS = [
  'accept-ranges',
  'content-encoding',
  'content-length',
  'content-range',
  'content-type',
  'etag',
  'last-modified',
  'retry-after',
];

const pickHeaders = (headers, names) =>
  Object.fromEntries(
    names.filter(name => headers[name]).map(name => [name, headers[name]]),
  );

/** Other web pages, and other hosts that resolve to loopback, must not use the proxy. */
function isFromPreview({ headers }) {
  const ownOrigin = `http://${headers.host}`;
  return (
    isLoopbackUrl(ownOrigin) &&
    (headers.origin ?? ownOrigin) === ownOrigin &&
    (headers['sec-fetch-site'] ?? 'same-origin') === 'same-origin'
  );
}

const isForbiddenTarget = error =>
  error instanceof ForbiddenTargetError ||
  (Boolean(error.cause) && isForbiddenTarget(error.cause));

function sendError(response, status, message) {
  response.writeHead(status, {
    'content-type': 'text/plain; charset=utf-8',
    'x-content-type-options': 'nosniff',
  });
  response.end(message);
}

/**
 * Returns a handler for `GET ?url=`, which lets the preview read publishers
 * that send no CORS headers. Only a relayed response has `X-Final-Url`.
 */
export function createProxy({ allowedOrigins }) {
  async function relay(request, response) {
    const { searchParams } = new URL(request.url, 'http://localhost');
    const url = searchParams.get('url');
    checkTargetUrl(url, allowedOrigins);
    const controller = new AbortController();
    response.on('close', () => controller.abort());

    const upstream = await axios.get(url, {
      headers: {
        ...pickHeaders(request.headers, REQUEST_HEADERS),
        'user-agent': 'Milepost (development preview)',
      },
      beforeRedirect: ({ href }) => checkTargetUrl(href, allowedOrigins),
      lookup: lookUpPublicAddresses,
      decompress: false,
      proxy: false,
      responseType: 'stream',
      signal: controller.signal,
      validateStatus: null,
    });

    response.writeHead(upstream.status, {
      ...pickHeaders(upstream.headers, RESPONSE_HEADERS),
      // A publisher's page must not run scripts on the preview's origin.
      'content-security-policy': 'sandbox',
      'x-final-url': upstream.request.res.responseUrl,
    });
    await pipeline(upstream.data, response);
  }

  return async function handleRequest(request, response) {
    if (!isFromPreview(request)) {
      sendError(response, 403, 'Host and Origin must be those of the preview');
      return;
    }
    try {
      await relay(request, response);
    } catch (error) {
      if (!response.headersSent) {
        const status = isForbiddenTarget(error) ? 403 : 502;
        sendError(response, status, error.message);
      }
    }
  };
}
