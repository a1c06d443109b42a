import fc from 'fast-check';
import { parseBackup } from '../../src/backup/backupFile';
import { AppError } from '../../src/utils/errors';

const KEY = 'a'.repeat(64);
const FEED_URL = 'https://feeds.example.com/show.xml';
const CONTENTS = {
  exportedAt: 3000,
  subscriptions: [
    {
      feedKey: KEY,
      feedUrl: FEED_URL,
      subscribed: true,
      updatedAt: 1000,
      title: 'Café 夜',
      preferences: {
        autoDownload: true,
        downloadLimit: 3,
        autoQueue: false,
        speed: null,
        skipIntroSec: 30,
        skipOutroSec: 0,
        isOldestFirst: false,
      },
    },
  ],
  positions: [
    {
      episodeKey: KEY,
      positionSec: 750,
      played: false,
      updatedAt: 2000,
      listenedAt: null,
    },
  ],
  queue: [{ episodeKey: KEY, feedKey: KEY, feedUrl: FEED_URL }],
  settings: { speed: 1.5 },
};
const BACKUP = { format: 'milepost-backup', version: 1, ...CONTENTS };
const TEXT = JSON.stringify(BACKUP, null, 2);

const parseText = text => parseBackup(Buffer.from(text));
const withChanges = changes => JSON.stringify({ ...BACKUP, ...changes });

test.each([
  ['as exported', Buffer.from(TEXT)],
  ['with a BOM', Buffer.from(`\ufeff${TEXT}`)],
  ['with CRLF', Buffer.from(TEXT.replaceAll('\n', '\r\n'))],
  ['as UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['with an unknown field', Buffer.from(withChanges({ note: 'Old phone' }))],
])('a backup saved %s gives its contents', (_name, bytes) => {
  expect(parseBackup(bytes)).toEqual(CONTENTS);
});

test('a password in a feed URL is dropped', () => {
  const text = TEXT.replaceAll('https://', 'https://ann:secret@');

  expect(parseText(text)).toEqual(CONTENTS);
});

test.each([
  ['an empty file', "isn't a Milepost backup", ''],
  ['an OPML file', "isn't a Milepost backup", '<opml version="2.0"/>'],
  ['other JSON', "isn't a Milepost backup", '{"version": 1}'],
  ['deep nesting', "isn't a Milepost backup", '['.repeat(100000)],
  ['a truncated backup', 'incomplete', TEXT.slice(0, 200)],
  ['version 2', 'newer version', withChanges({ version: 2, queue: 7 })],
  ['no version', '"version"', withChanges({ version: undefined })],
  ['a negative position', 'positions.0.positionSec', TEXT.replace('750', '-1')],
  ['an FTP URL', 'subscriptions.0.feedUrl', TEXT.replace('https:', 'ftp:')],
  ['speed 9', 'settings.speed', withChanges({ settings: { speed: 9 } })],
  ['a date past year 9999', 'exportedAt', withChanges({ exportedAt: 9e15 })],
])('%s is refused with a message that says %s', (_name, cause, text) => {
  expect(() => parseText(text)).toThrow(cause);
});

describe('the reader returns a backup or throws an AppError', () => {
  function getOutcome(bytes) {
    try {
      return parseBackup(bytes).positions;
    } catch (error) {
      return error;
    }
  }

  const isHandled = outcome =>
    Array.isArray(outcome) || outcome instanceof AppError;

  const assertHandled = bytesArbitrary =>
    fc.assert(
      fc.property(bytesArbitrary, bytes => isHandled(getOutcome(bytes))),
      { seed: 6, numRuns: 500 },
    );

  test('for any bytes', () => {
    assertHandled(fc.uint8Array());
  });

  test('for a backup with any span replaced', () => {
    assertHandled(
      fc
        .tuple(fc.nat(TEXT.length), fc.nat(20), fc.string())
        .map(([start, length, text]) =>
          Buffer.from(TEXT.slice(0, start) + text + TEXT.slice(start + length)),
        ),
    );
  });

  test('for a backup with any JSON value in any field', () => {
    const fieldNames = [...TEXT.matchAll(/"(\w+)":/g)].map(match => match[1]);
    assertHandled(
      fc
        .tuple(fc.constantFrom(...fieldNames), fc.jsonValue())
        .map(([fieldName, replacement]) =>
          Buffer.from(
            JSON.stringify(BACKUP, (name, value) =>
              name === fieldName ? replacement : value,
            ),
          ),
        ),
    );
  });
});
