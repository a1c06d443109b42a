const DEFAULT_CHAPTER_TITLES = [
  'Introduction',
  'The main story',
  'A closer look',
  'Listeners’ letters',
];
const CHAPTER_START_FRACTIONS = [0, 0.2, 0.5, 0.85];
const CUE_DURATION_SEC = 10;
const SENTENCES = [
  'It starts with a detail that almost everyone walks past.',
  'And once you have noticed it, you see it everywhere.',
  'So where did you begin looking?',
  'In the records, mostly. They are patchy, but they are honest.',
  'I expected a simple answer, and there wasn’t one.',
  'That is usually the sign of a good question.',
  'Let’s go back a step, because the order matters here.',
  'The first attempt failed, and the second failed more slowly.',
  'What changed the third time?',
  'Somebody finally asked the people who did the work.',
  'We will come back to that in a moment.',
];

export const TRANSCRIPT_TYPES = {
  vtt: 'text/vtt',
  srt: 'application/x-subrip',
  json: 'application/json',
};

/** Formats seconds as HH:MM:SS. */
export const formatClockTime = totalSec =>
  new Date(totalSec * 1000).toISOString().slice(11, 19);

export const listChapters = (show, { durationSec }) =>
  (show.chapterTitles ?? DEFAULT_CHAPTER_TITLES).map((title, index) => ({
    startTime: Math.round(durationSec * CHAPTER_START_FRACTIONS[index]),
    title,
  }));

function listCues(show, episode) {
  const opening = `This is ${show.title}. Today: ${episode.title}.`;
  const length = Math.floor(episode.durationSec / CUE_DURATION_SEC);
  return Array.from({ length }, (_, index) => ({
    speaker: Math.floor(index / 2) % 2 === 0 ? 'Host' : 'Guest',
    startTime: index * CUE_DURATION_SEC,
    endTime: (index + 1) * CUE_DURATION_SEC,
    body: index === 0 ? opening : SENTENCES[(index - 1) % SENTENCES.length],
  }));
}

const formatTiming = ({ startTime, endTime }, fraction) =>
  `${formatClockTime(startTime)}${fraction} --> ${formatClockTime(endTime)}${fraction}`;

const formatVttCue = cue =>
  `${formatTiming(cue, '.000')}\n<v ${cue.speaker}>${cue.body}\n`;

const formatSrtCue = (cue, index) =>
  `${index + 1}\n${formatTiming(cue, ',000')}\n${cue.speaker}: ${cue.body}\n`;

const TRANSCRIPT_FORMATTERS = {
  vtt: cues => ['WEBVTT\n', ...cues.map(formatVttCue)].join('\n'),
  srt: cues => cues.map(formatSrtCue).join('\n'),
  json: cues => JSON.stringify({ version: '1.0.0', segments: cues }),
};

export const renderTranscript = (show, episode) =>
  TRANSCRIPT_FORMATTERS[show.transcriptFormat](listCues(show, episode));
