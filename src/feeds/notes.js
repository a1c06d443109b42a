import { Parser } from 'htmlparser2';
import { removeTrackingParameters } from '../utils/trackingParameters';
import { hasHttpScheme, parseHttpUrl } from '../utils/urls';
import { parseClockTime } from './clockTime';

const BLOCK_TAG = /^(?:p|div|h[1-6]|[uod]l|li|d[td]|blockquote|pre|tr|hr)$/;
const HIDDEN_TAG = /^(?:script|style|title)$/;
const LINE_BREAK_MARKUP = /<(?:p|br|div|li)[\s/>]/i;
const MAILTO_URL = /^mailto:\S+$/i;
const LINK_OR_TIMESTAMP =
  /(\b(?:https?:\/\/|www\.)[^\s<>"]+)|(^|[^\w:.])((?:\d\d?:[0-5]\d|\d{1,3}):[0-5]\d)(?!\w|:\d| ?[ap]\.?m\b)/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’”]";

function cleanLinkUrl(text) {
  if (MAILTO_URL.test(text)) {
    return text;
  }
  const url = parseHttpUrl(text);
  return url ? removeTrackingParameters(url) : null;
}

/** Returns paragraphs of `{text, url}` runs, where `url` is null outside links. */
function parseParagraphs(html) {
  const paragraphs = [[]];
  // Without markup for line breaks, the notes' own newlines are the layout.
  const keepsNewlines = !LINE_BREAK_MARKUP.test(html);
  let url = null;
  let isHidden = false;

  function appendText(text) {
    const runs = paragraphs[paragraphs.length - 1];
    const lastRun = runs[runs.length - 1];
    if (lastRun?.url === url) {
      lastRun.text += text;
    } else {
      runs.push({ text, url });
    }
  }

  function handleTag(name, attributes) {
    if (BLOCK_TAG.test(name)) {
      // A list item's bullet stays with a paragraph that is nested in the item.
      const runs = paragraphs[paragraphs.length - 1];
      if (!(attributes && runs.length === 1 && runs[0].text.trim() === '•')) {
        paragraphs.push([]);
      }
    } else if (HIDDEN_TAG.test(name)) {
      isHidden = Boolean(attributes);
    } else if (name === 'a') {
      url = cleanLinkUrl(attributes?.href?.trim() ?? '');
    }
    if (attributes && (name === 'br' || name === 'li')) {
      appendText(name === 'br' ? '\n' : '• ');
    }
  }

  new Parser({
    onopentag: handleTag,
    onclosetag: name => handleTag(name, null),
    ontext(text) {
      if (!isHidden) {
        appendText(keepsNewlines ? text : text.replace(/\s+/g, ' '));
      }
    },
  }).end(html);
  return paragraphs;
}

/** Splits runs into paragraphs at blank lines, and trims their whitespace. */
function splitAtBlankLines(runs) {
  const paragraphs = [[]];
  for (const { text, url } of runs) {
    const parts = text
      .replace(/[^\S\n]+/g, ' ')
      .replace(/ ?\n ?/g, '\n')
      .split(/\n{2,}/);
    paragraphs[paragraphs.length - 1].push({ text: parts[0], url });
    parts.slice(1).forEach(part => paragraphs.push([{ text: part, url }]));
  }
  return paragraphs.map(trimRuns).filter(paragraph => paragraph.length > 0);
}

function trimRuns(runs) {
  const hasText = runs.map(run => run.text.trim() !== '');
  const first = hasText.indexOf(true);
  if (first === -1) {
    return [];
  }
  const last = hasText.lastIndexOf(true);
  runs[first].text = runs[first].text.trimStart();
  runs[last].text = runs[last].text.trimEnd();
  return runs.slice(first, last + 1);
}

/** Leaves out the punctuation of the sentence around a URL. */
function trimUrlText(text) {
  const punctuation = TRAILING_PUNCTUATION + (text.includes('(') ? '' : ')');
  let end = text.length;
  while (punctuation.includes(text[end - 1])) {
    end -= 1;
  }
  return text.slice(0, end);
}

/** A URL that is shown as text loses its tracking parameters there too. */
function createLinkSpan(text, url) {
  const showsQuery = /^(?:https?:\/\/|www\.)\S*\?\S*$/i.test(text);
  return { text: showsQuery ? url : text, url };
}

function findSpans(text) {
  const spans = [];
  let index = 0;
  function addSpan(start, sourceText, span) {
    spans.push({ text: text.slice(index, start) }, span);
    index = start + sourceText.length;
  }

  for (const match of text.matchAll(LINK_OR_TIMESTAMP)) {
    const [, link, prefix, timestamp] = match;
    if (timestamp) {
      addSpan(match.index + prefix.length, timestamp, {
        text: timestamp,
        timestampSec: parseClockTime(timestamp),
      });
    } else {
      const label = trimUrlText(link);
      const url = cleanLinkUrl(
        hasHttpScheme(label) ? label : `https://${label}`,
      );
      if (url) {
        addSpan(match.index, label, createLinkSpan(label, url));
      }
    }
  }
  return [...spans, { text: text.slice(index) }];
}

function convertRunToSpans({ text, url }) {
  // Publishers link timestamps to their web player; here they seek instead.
  const isTimestamp = text.includes(':') && parseClockTime(text) !== null;
  return url && !isTimestamp ? [createLinkSpan(text, url)] : findSpans(text);
}

/**
 * Converts HTML or plain notes to paragraphs of `{text, url?, timestampSec?}`
 * spans. Only HTTP(S) and mailto links are kept.
 */
export const parseNotes = html =>
  parseParagraphs(html)
    .flatMap(splitAtBlankLines)
    .map(runs => runs.flatMap(convertRunToSpans).filter(span => span.text));

export const toPlainText = html =>
  parseNotes(html)
    .map(spans => spans.map(span => span.text).join(''))
    .join('\n\n');
