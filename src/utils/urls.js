import { URL as WhatwgUrl } from 'whatwg-url-minimum';

const HTTP_SCHEME = /^https?:\/\//i;
const PODCAST_SCHEME = /^(?:feed|itpc|pcast|podcast):(?:\/\/)?/i;
const HOST_WITHOUT_SCHEME =
  /^(?!mailto:)(?:[^\s/:@]+:[^\s/@]*@)?(?:localhost|[^\s/:@?#.]+(?:\.[^\s/:@?#.]+)+)(?::\d+)?(?:[/?#]\S*)?$/;
const URL_LIKE_TEXT =
  /^(?:(?:https?|feed|itpc|pcast|podcast):(?:\/|http|$)|www\.|\S+:\S*@|\S+\.[a-z\d]+(?::\d+)?[/?]\S*$)/i;
const LOOPBACK_HOST = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;
const UNESCAPED_PERCENT_SIGN = /%(?![\da-f]{2})/gi;

export const hasHttpScheme = text => HTTP_SCHEME.test(text);

/** Returns a WHATWG URL, or null unless `text` is a valid HTTP(S) URL. */
export function parseHttpUrl(text, base) {
  try {
    const url = new WhatwgUrl(text, base);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** Percent-encodes what `text` leaves unencoded, and keeps existing escapes. */
export function encodeUrl(text) {
  return (parseHttpUrl(text)?.href ?? text).replace(
    UNESCAPED_PERCENT_SIGN,
    '%25',
  );
}

const isLoopbackUrl = url => LOOPBACK_HOST.test(url.hostname);

/** As in browsers, loopback counts as secure, since it never leaves the device. */
export const isSecureUrl = url =>
  url.protocol === 'https:' || isLoopbackUrl(url);

function parseUrlWithoutScheme(text) {
  const url = HOST_WITHOUT_SCHEME.test(text)
    ? parseHttpUrl(`https://${text}`)
    : null;
  return url && isLoopbackUrl(url) ? parseHttpUrl(`http://${text}`) : url;
}

function decodeUserInfo(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    // A percent sign that starts no valid escape is part of the value.
    return text;
  }
}

/**
 * Parses a feed address as people and other apps write it.
 * Returns `{url, credentials}`, where `url` holds no credentials, or null.
 */
export function parseFeedUrl(text) {
  const address = text.trim().replace(PODCAST_SCHEME, '');
  const url = hasHttpScheme(address)
    ? parseHttpUrl(address)
    : parseUrlWithoutScheme(address);
  if (!url) {
    return null;
  }
  const credentials =
    url.username || url.password
      ? {
          username: decodeUserInfo(url.username),
          password: decodeUserInfo(url.password),
        }
      : null;
  const path = url.pathname + url.search;
  const isBareHost = path === '/' && !address.endsWith('/');
  return { url: url.origin + (isBareHost ? '' : path), credentials };
}

/** Also true for a partly typed URL, which must not reach the search server. */
export const looksLikeUrl = text => URL_LIKE_TEXT.test(text.trim());

/** Returns the form in which two URLs of one feed are equal. */
export function normalizeFeedUrl(feedUrl) {
  const url = parseHttpUrl(feedUrl);
  if (!url) {
    throw new TypeError('feedUrl is not an HTTP(S) URL');
  }
  return url.host + url.pathname.replace(/\/$/, '') + url.search;
}
