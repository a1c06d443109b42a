import {
  createXmlParser,
  filterElements,
  findElement,
  readAttribute,
  readText,
  readUnparsedContent,
} from '../utils/xml';
import { normalizeChapters } from './chapters';
import { parseClockTime } from './clockTime';
import { parseFeedDate } from './dates';
import {
  filterLinks,
  readFirstText,
  readHtml,
  readLine,
  readWebsiteUrl,
  resolveUrl,
} from './feedFields';

const TITLE_TAGS = ['title', 'itunes:title'];
const DATE_TAGS = ['pubdate', 'published', 'dc:date', 'updated'];
const NOTES_TAGS = [
  ...['content:encoded', 'content', 'description', 'summary'],
  ...['itunes:summary', 'itunes:subtitle'],
];

const MEDIA_EXTENSION =
  /\.(?:mp3|m4[abv]|mp4|aac|og[ag]|opus|wav|flac|mov|webm)(?:$|[?#])/i;
const OTHER_EXTENSION = /\.(?:jpe?g|png|gif|webp|pdf|html?|zip)(?:$|[?#])/i;
const UNSPECIFIED_TYPE = /^$|octet-stream/;

/** In order of preference. */
const ENCLOSURE_TESTS = [
  ({ type }) => type.startsWith('audio/'),
  ({ type }) => type.startsWith('video/'),
  ({ type, url }) => !type.startsWith('image/') && MEDIA_EXTENSION.test(url),
  ({ type, url }) => UNSPECIFIED_TYPE.test(type) && !OTHER_EXTENSION.test(url),
];

/** In order of preference; the other formats have no reliable timing. */
const TRANSCRIPT_TYPES = [/vtt/i, /json/i, /srt|subrip/i];

// Parsing only one level skips the long HTML in notes, and tolerates its errors.
const parseOneLevel = createXmlParser(['*']);

function parseElements(xml) {
  try {
    return parseOneLevel(xml);
  } catch {
    // One damaged item must not hide the feed's other episodes.
    return new Map();
  }
}

function findPreferred(candidates, tests) {
  const test = tests.find(isMatch => candidates.some(isMatch));
  return test ? candidates.find(test) : null;
}

function findEnclosure(elements, baseUrl) {
  const enclosures = [
    ...filterElements(elements, 'enclosure'),
    ...filterLinks(elements, 'enclosure'),
  ].map(element => {
    const url = readAttribute(element, 'url') || readAttribute(element, 'href');
    const byteCount = Number(readAttribute(element, 'length'));
    return {
      url,
      absoluteUrl: resolveUrl(url, baseUrl),
      type: readAttribute(element, 'type').toLowerCase(),
      byteCount:
        Number.isSafeInteger(byteCount) && byteCount > 0 ? byteCount : null,
    };
  });
  return findPreferred(
    enclosures.filter(enclosure => enclosure.absoluteUrl),
    ENCLOSURE_TESTS,
  );
}

const findTranscript = elements =>
  findPreferred(
    filterElements(elements, 'podcast:transcript'),
    TRANSCRIPT_TYPES.map(
      type => element => type.test(readAttribute(element, 'type')),
    ),
  );

function readEmbeddedChapters(elements) {
  const xml = readUnparsedContent(findElement(elements, 'psc:chapters'));
  if (!xml) {
    return null;
  }
  const chapters = normalizeChapters(
    filterElements(parseElements(xml), 'psc:chapter').map(chapter => ({
      startSec: parseClockTime(readAttribute(chapter, 'start')),
      title: readAttribute(chapter, 'title'),
    })),
  );
  return chapters.length > 0 ? chapters : null;
}

/** Reads an RSS item or an Atom entry. Returns null if it has no audio. */
export function parseItem({ text, baseUrl }, { start, end }) {
  const elements = parseElements(text.slice(start, end));
  const enclosure = findEnclosure(elements, baseUrl);
  if (!enclosure) {
    return null;
  }
  const readUrl = (element, name) =>
    resolveUrl(readAttribute(element, name), baseUrl);
  const guid = readText(elements, 'guid') || readText(elements, 'id');
  const durationSec = parseClockTime(readText(elements, 'itunes:duration'));
  const transcript = findTranscript(elements);
  return {
    // A newline separates the parts of a source ID, so a guid holds none.
    guid: (guid || enclosure.url).replace(/\n/g, ' '),
    title: readLine(elements, TITLE_TAGS) || 'Untitled episode',
    publishedAt: parseFeedDate(readFirstText(elements, DATE_TAGS)),
    durationSec: durationSec && Math.trunc(durationSec),
    audioUrl: enclosure.absoluteUrl,
    audioType: enclosure.type || null,
    audioBytes: enclosure.byteCount,
    artworkUrl: readUrl(findElement(elements, 'itunes:image'), 'href'),
    websiteUrl: readWebsiteUrl(elements, baseUrl, enclosure.absoluteUrl),
    chaptersUrl: readUrl(findElement(elements, 'podcast:chapters'), 'url'),
    transcriptUrl: readUrl(transcript, 'url'),
    transcriptType: readAttribute(transcript, 'type') || null,
    chapters: readEmbeddedChapters(elements),
    notes: readHtml(elements, NOTES_TAGS),
  };
}
