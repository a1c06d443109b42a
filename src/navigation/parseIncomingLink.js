import { URL } from 'whatwg-url-minimum';

const FILE_PROTOCOLS = ['content:', 'file:'];
const FEED_PROTOCOLS = [
  'feed:',
  'itpc:',
  'pcast:',
  'podcast:',
  'http:',
  'https:',
];

/**
 * Classifies a URL that another app opened as `{type: 'file' | 'signIn' | 'feed', …}`.
 * Returns null for one that only opens the app.
 */
export function parseIncomingLink(link) {
  const url = URL.parse(link);
  if (!url) {
    return null;
  }
  if (FILE_PROTOCOLS.includes(url.protocol)) {
    return { type: 'file', uri: link };
  }
  if (FEED_PROTOCOLS.includes(url.protocol)) {
    return { type: 'feed', feedUrl: link };
  }
  const { email, code, url: feedUrl } = Object.fromEntries(url.searchParams);
  if (url.hostname === 'sign-in' && email && code) {
    return { type: 'signIn', email, code };
  }
  if (url.hostname === 'subscribe' && feedUrl) {
    return { type: 'feed', feedUrl };
  }
  return null;
}
