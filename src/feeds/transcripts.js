import { collapseWhitespace } from '../utils/text';
import { decodeEntities } from '../utils/xml';
import { readJsonText, readJsonTime } from './chapters';
import { parseClockTime } from './clockTime';

const MIN_LINE_LENGTH = 30;
const MAX_LINE_LENGTH = 200;
const MAX_PAUSE_SEC = 2;

const CUE_TIMING = /^([\d:.,]+) ?--> ?([\d:.,]+)/;
const VOICE_TAG = /<v(?:\.[^\s<>]*)? ([^<>]*)>/;
const MARKUP_TAG = /<\/?[a-z\d][^<>]*>/gi;
const SPEAKER_PREFIX = /^((?:[A-ZÀ-Þ][^\s:]{0,20} ?){1,3}(?:\d+)?): (.+)$/;
const SENTENCE_END = /[.?!…。？！]["'”’)]?$/;
const NO_SPACE_BEFORE = /^[,.?!;:\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/;

function parseCueText(markup) {
  const text = collapseWhitespace(
    decodeEntities(markup.replace(MARKUP_TAG, '')),
  );
  const voice = VOICE_TAG.exec(markup)?.[1];
  if (voice) {
    return { speaker: decodeEntities(voice).trim(), text };
  }
  const [, speaker = '', speech = text] = SPEAKER_PREFIX.exec(text) ?? [];
  return { speaker, text: speech };
}

/** WebVTT and SRT cues are both a timing line and text up to a blank line. */
function parseSubtitleCues(text) {
  const cues = [];
  let openCue = null;
  for (const line of text.split(/\r\n?|\n/).map(collapseWhitespace)) {
    const timing = CUE_TIMING.exec(line);
    if (timing) {
      openCue = { timing, lines: [] };
      cues.push(openCue);
    } else if (line) {
      openCue?.lines.push(line);
    } else {
      openCue = null;
    }
  }
  return cues.map(({ timing: [, start, end], lines }) => ({
    startSec: parseClockTime(start),
    endSec: parseClockTime(end),
    ...parseCueText(lines.join(' ')),
  }));
}

function parseJsonCues(text) {
  const { segments } = JSON.parse(text);
  return (Array.isArray(segments) ? segments : []).map(segment => ({
    startSec: readJsonTime(segment?.startTime),
    endSec: readJsonTime(segment?.endTime),
    speaker: readJsonText(segment?.speaker).trim(),
    text: collapseWhitespace(readJsonText(segment?.body)),
  }));
}

const continuesLine = (line, cue) =>
  cue.speaker === line.speaker &&
  cue.startSec - line.endSec <= MAX_PAUSE_SEC &&
  line.text.length + cue.text.length < MAX_LINE_LENGTH &&
  !(line.text.length >= MIN_LINE_LENGTH && SENTENCE_END.test(line.text));

/** Joins words and caption fragments into sentences. */
function mergeCues(cues) {
  const lines = [];
  for (const { startSec, endSec, speaker, text } of cues) {
    const line = lines[lines.length - 1];
    const cue = {
      startSec,
      endSec: Math.max(startSec, endSec ?? startSec),
      // Transcripts name a speaker only when the speaker changes.
      speaker: speaker || (line?.speaker ?? null),
      text,
    };
    if (line && continuesLine(line, cue)) {
      line.text += NO_SPACE_BEFORE.test(text) ? text : ` ${text}`;
      line.endSec = Math.max(line.endSec, cue.endSec);
    } else {
      lines.push(cue);
    }
  }
  return lines;
}

/**
 * Reads a WebVTT, SRT or Podcasting 2.0 JSON transcript into
 * `[{startSec, endSec, speaker, text}]`. Throws a SyntaxError if it has no cue.
 */
export function parseTranscript(text) {
  const isJson = text.trimStart().startsWith('{');
  const cues = (isJson ? parseJsonCues(text) : parseSubtitleCues(text))
    .filter(cue => cue.startSec !== null && cue.text)
    .sort((first, second) => first.startSec - second.startSec);
  if (cues.length === 0) {
    throw new SyntaxError('The transcript has no timed cue');
  }
  return mergeCues(cues);
}
