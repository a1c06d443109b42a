import { parseFeedUrl } from '../utils/urls';
import {
  createXmlParser,
  findElement,
  getChildren,
  readAttribute,
  readText,
} from '../utils/xml';
import { createFeedError } from './feedErrors';
import {
  filterLinks,
  readHtml,
  readLine,
  readWebsiteUrl,
  resolveUrl,
} from './feedFields';
import { toPlainText } from './notes';

const MAX_CHANNEL_LENGTH = 2 * 1024 * 1024;
const DESCRIPTION_TAGS = ['description', 'itunes:summary', 'subtitle'];
const TEXT_TAGS = [
  ...DESCRIPTION_TAGS,
  ...['title', 'link', 'itunes:author', 'itunes:new-feed-url', 'name'],
  ...['url', 'logo', 'icon'],
];

const parseXml = createXmlParser(TEXT_TAGS.map(name => `..${name}`));

function parseChannelElements(channelXml) {
  if (channelXml.length > MAX_CHANNEL_LENGTH) {
    throw createFeedError('malformed');
  }
  try {
    const roots = parseXml(channelXml);
    return findElement(roots, 'rss')
      ? getChildren(getChildren(roots, 'rss'), 'channel')
      : getChildren(roots, 'feed');
  } catch (error) {
    throw createFeedError('malformed', error);
  }
}

const readArtworkUrl = elements =>
  readAttribute(findElement(elements, 'itunes:image'), 'href') ||
  readText(getChildren(elements, 'image'), 'url') ||
  readText(elements, 'logo') ||
  readText(elements, 'icon');

/** Reads the podcast's own fields from an RSS channel or an Atom feed. */
export function parseChannel(channelXml, baseUrl) {
  const elements = parseChannelElements(channelXml);
  const readUrl = text => resolveUrl(text, baseUrl);
  return {
    title: readLine(elements, ['title']),
    author:
      readLine(elements, ['itunes:author']) ||
      readLine(getChildren(elements, 'author'), ['name']),
    description: toPlainText(readHtml(elements, DESCRIPTION_TAGS)),
    category:
      readAttribute(findElement(elements, 'itunes:category'), 'text') || null,
    artworkUrl: readUrl(readArtworkUrl(elements)),
    websiteUrl: readWebsiteUrl(elements, baseUrl),
    nextPageUrl: readUrl(
      readAttribute(filterLinks(elements, 'next')[0], 'href'),
    ),
    newFeedUrl:
      parseFeedUrl(readText(elements, 'itunes:new-feed-url'))?.url ?? null,
  };
}
