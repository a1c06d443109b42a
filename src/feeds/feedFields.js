import { collapseWhitespace } from '../utils/text';
import { hasHttpScheme, parseHttpUrl } from '../utils/urls';
import {
  decodeEntities,
  filterElements,
  readAttribute,
  readText,
} from '../utils/xml';

const MAX_LINE_LENGTH = 1000;
const MAX_HTML_LENGTH = 100000;

/** Returns an absolute HTTP(S) URL, as published if it is one, or null. */
export function resolveUrl(text, baseUrl) {
  if (hasHttpScheme(text)) {
    return text;
  }
  return text ? (parseHttpUrl(text, baseUrl)?.href ?? null) : null;
}

export function readFirstText(elements, names) {
  for (const name of names) {
    const text = readText(elements, name);
    if (text) {
      return text;
    }
  }
  return '';
}

/** Decodes entities again, since publishers escape titles twice or in CDATA. */
export const readLine = (elements, names) =>
  collapseWhitespace(
    decodeEntities(readFirstText(elements, names).slice(0, MAX_LINE_LENGTH)),
  );

export const readHtml = (elements, names) =>
  readFirstText(elements, names).slice(0, MAX_HTML_LENGTH);

/** Returns the Atom links with the given `rel`, which defaults to alternate. */
export const filterLinks = (elements, relation) =>
  [
    ...filterElements(elements, 'link'),
    ...filterElements(elements, 'atom:link'),
    ...filterElements(elements, 'atom10:link'),
  ].filter(link => (readAttribute(link, 'rel') || 'alternate') === relation);

const removeScheme = url => url.slice(url.indexOf(':'));

/**
 * Returns a page that is safe to share, or null. The feed's URL, `audioUrl`
 * and a link relative to the feed's path can all hold an access token.
 */
export function readWebsiteUrl(elements, baseUrl, audioUrl = baseUrl) {
  const link =
    readText(elements, 'link') ||
    readAttribute(filterLinks(elements, 'alternate')[0], 'href');
  const url =
    (hasHttpScheme(link) || link.startsWith('/')) && resolveUrl(link, baseUrl);
  const isPublic =
    url && ![baseUrl, audioUrl].map(removeScheme).includes(removeScheme(url));
  return isPublic ? url : null;
}
