import { collapseWhitespace } from '../utils/text';
import { parseClockTime } from './clockTime';

/** Sorts chapters, keeps the first of each start time and names untitled ones. */
export function normalizeChapters(chapters) {
  return chapters
    .filter(({ startSec }) => startSec !== null)
    .sort((first, second) => first.startSec - second.startSec)
    .filter(({ startSec }, index, all) => startSec !== all[index - 1]?.startSec)
    .map(({ startSec, title }, index) => ({
      startSec,
      title: collapseWhitespace(title) || `Chapter ${index + 1}`,
    }));
}

/** Reads a JSON time, which publishers write as a number or as a string. */
export const readJsonTime = value =>
  typeof value === 'number' || typeof value === 'string'
    ? parseClockTime(String(value))
    : null;

export const readJsonText = value => (typeof value === 'string' ? value : '');

/** Reads Podcasting 2.0 JSON chapters. Throws a SyntaxError for other text. */
export function parseJsonChapters(text) {
  const chapters = JSON.parse(text)?.chapters;
  if (!Array.isArray(chapters)) {
    throw new SyntaxError('The "chapters" array is missing');
  }
  return normalizeChapters(
    chapters
      // `toc: false` marks an artwork change, which is no chapter to a listener.
      .filter(chapter => chapter && chapter.toc !== false)
      .map(chapter => ({
        startSec: readJsonTime(chapter.startTime),
        title: readJsonText(chapter.title),
      })),
  );
}
