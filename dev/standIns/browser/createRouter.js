import { TRACKER_PREFIX } from '../../addresses';
import { isLoopbackUrl } from '../shared/isLoopbackUrl.mjs';

const PROXY_PREFIX = '/proxy?url=';

export const isRemoteUrl = url => /^https?:/i.test(url);

/** Sends requests for real publishers through the development proxy. */
export function createRouter(publisherUrl) {
  const sampleTrackerUrl = `${TRACKER_PREFIX}${new URL(publisherUrl).host}/`;

  function getRequestUrl(url) {
    if (url.startsWith(sampleTrackerUrl)) {
      return `${publisherUrl}/tracker/${url.slice(sampleTrackerUrl.length)}`;
    }
    return isRemoteUrl(url) && !isLoopbackUrl(url)
      ? `${PROXY_PREFIX}${encodeURIComponent(url)}`
      : url;
  }

  async function fetchUrl(url, options) {
    const requestUrl = getRequestUrl(url);
    const response = await fetch(requestUrl, {
      ...options,
      cache: 'no-store',
      credentials: 'omit',
    });
    if (!requestUrl.startsWith(PROXY_PREFIX)) {
      return response;
    }
    const finalUrl = response.headers.get('X-Final-Url');
    if (!finalUrl) {
      throw new TypeError(`Failed to fetch ${url}: ${await response.text()}`);
    }
    return Object.defineProperty(response, 'url', { value: finalUrl });
  }

  return { getRequestUrl, fetchUrl };
}
