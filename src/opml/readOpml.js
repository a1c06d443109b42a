import { AppError } from '../utils/errors';
import { collapseWhitespace } from '../utils/text';
import { normalizeFeedUrl, parseFeedUrl } from '../utils/urls';
import {
  createXmlParser,
  declaresEntities,
  decodeDocument,
  findElement,
  findRootTag,
  hasAttribute,
  MAX_DEPTH,
  readAttribute,
  scanTags,
} from '../utils/xml';

const MAX_OPML_BYTES = 10 * 1024 * 1024;

const parseXml = createXmlParser();

export function checkOpmlSize(byteCount) {
  if (byteCount > MAX_OPML_BYTES) {
    throw new AppError('tooLarge', 'This file is larger than the 10 MB limit.');
  }
}

/**
 * Yields the start tag of each outline, so that a long file is parsed in short
 * tasks. Throws a SyntaxError if the document is not complete OPML.
 */
function* scanOutlines(text) {
  const root = findRootTag(text);
  if (root?.name !== 'opml' || declaresEntities(text, root)) {
    throw new SyntaxError('The root is not <opml>, or entities are declared');
  }
  let depth = 0;
  for (const tag of scanTags(text, 'outline|opml', root.end)) {
    if (tag.name === 'opml' && tag.isClosing && depth === 0) {
      return;
    }
    if (tag.name === 'opml' || depth > MAX_DEPTH) {
      throw new SyntaxError(`Unexpected <${tag.name}> at index ${tag.start}`);
    }
    if (tag.isClosing) {
      depth -= 1;
    } else {
      depth += tag.isEmpty ? 0 : 1;
      yield text.slice(tag.start, tag.end);
    }
  }
  throw new SyntaxError('</opml> is missing');
}

async function readOutlines(bytes, slicer) {
  const outlines = [];
  try {
    await slicer.forEach(scanOutlines(decodeDocument(bytes)), tagXml => {
      const element = findElement(parseXml(tagXml), 'outline');
      const title =
        readAttribute(element, 'title') || readAttribute(element, 'text');
      if (hasAttribute(element, 'xmlurl')) {
        outlines.push({ title, urlText: readAttribute(element, 'xmlurl') });
      }
    });
  } catch (cause) {
    throw new AppError('invalidOpml', "This file isn't valid OPML.", { cause });
  }
  return outlines;
}

/**
 * Returns the distinct feeds of an OPML file as `{url, credentials, title}`,
 * and the number of duplicate and invalid URLs.
 */
export async function readOpml(bytes, slicer) {
  checkOpmlSize(bytes.length);
  const outlines = await readOutlines(bytes, slicer);
  const feedsByUrl = new Map();
  await slicer.forEach(outlines, ({ title, urlText }) => {
    const address = parseFeedUrl(urlText);
    const normalizedUrl = address && normalizeFeedUrl(address.url);
    if (address && !feedsByUrl.has(normalizedUrl)) {
      feedsByUrl.set(normalizedUrl, {
        ...address,
        title: collapseWhitespace(title),
      });
    }
  });
  const feeds = [...feedsByUrl.values()];
  return { feeds, skippedCount: outlines.length - feeds.length };
}
