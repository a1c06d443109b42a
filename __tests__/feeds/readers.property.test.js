import fc from 'fast-check';
import { parseJsonChapters } from '../../src/feeds/chapters';
import { parseFeedDate } from '../../src/feeds/dates';
import { parseNotes } from '../../src/feeds/notes';
import { parseTranscript } from '../../src/feeds/transcripts';
import { AppError } from '../../src/utils/errors';
import {
  createDamagedCopies,
  createResavedCopies,
  ENTITY_EXPANSION_DOCTYPE,
  PROPERTY_OPTIONS,
} from './documentArbitraries';
import { buildFeed, buildItem, parseFeed } from './feedFixtures';

const NOTES =
  '<p>1:30 <a href="https://example.com/">Día</a> www.example.com</p>';
const FEED = buildFeed(
  [
    buildItem(2, { title: 'Café &amp; thé' }),
    buildItem(1, {
      extra: '<psc:chapters><psc:chapter start="5" title="A"/></psc:chapters>',
    }),
  ],
  `<description><![CDATA[${NOTES}]]></description>`,
);

const checkProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), PROPERTY_OPTIONS);

/** Returns the start times that `parseText` reads, or none if it refuses `text`. */
function readStartTimes(parseText, text) {
  try {
    return parseText(text).map(entry => entry.startSec);
  } catch (error) {
    expect(error.name).toBe('SyntaxError');
    return [];
  }
}

function expectAscendingTimes(times) {
  expect(times.every(time => time >= 0 && Number.isFinite(time))).toBe(true);
  expect(times).toEqual([...times].sort((first, second) => first - second));
}

describe('feeds', () => {
  test('a damaged feed gives playable episodes or an AppError', () =>
    checkProperty(createDamagedCopies(FEED), async xml => {
      const { episodes } = await parseFeed(xml).catch(error => {
        expect(error).toBeInstanceOf(AppError);
        return { episodes: [] };
      });
      episodes.forEach(episode => expect(episode.audioUrl).toMatch(/^https?:/));
    }));

  test('a feed cut at any point is refused', () =>
    checkProperty(fc.nat(FEED.length - 1), length =>
      expect(parseFeed(FEED.slice(0, length))).rejects.toThrow(AppError),
    ));

  test('a re-saved feed gives the same result', async () => {
    const expected = await parseFeed(FEED);
    await checkProperty(createResavedCopies(FEED), async bytes => {
      expect(await parseFeed(bytes)).toEqual(expected);
    });
  });

  test('entity expansion is refused', async () => {
    const xml = buildFeed([buildItem(1, { title: '&e12;' })]).replace(
      '<rss',
      `${ENTITY_EXPANSION_DOCTYPE}<rss`,
    );
    await expect(parseFeed(xml)).rejects.toMatchObject({ code: 'malformed' });
  });

  test('100,000 unclosed tags are refused', async () => {
    const xml = `<rss>${'<item '.repeat(1e5)}`;
    await expect(parseFeed(xml)).rejects.toMatchObject({ code: 'truncated' });
  });

  test('100,000 nested elements are refused', async () => {
    const xml = buildFeed([], '<a>'.repeat(1e5) + '</a>'.repeat(1e5));
    await expect(parseFeed(xml)).rejects.toMatchObject({ code: 'malformed' });
  });
});

describe('dates', () => {
  test.each(['toUTCString', 'toISOString'])(
    'the output of %s gives the same instant',
    format =>
      checkProperty(fc.nat(2 ** 31 - 1), async seconds => {
        const date = new Date(seconds * 1000);
        expect(parseFeedDate(date[format]())).toBe(date.getTime());
      }),
  );

  test('a damaged date gives an integer or null', () =>
    checkProperty(
      createDamagedCopies('Tue, 05 Mar 2024 14:30:15 +0100'),
      async text => {
        expect(Number.isInteger(parseFeedDate(text) ?? 0)).toBe(true);
      },
    ));
});

describe('timed text and notes', () => {
  const timedValues = fc.array(
    fc.oneof(
      fc.jsonValue(),
      fc.record({
        startTime: fc.oneof(fc.double(), fc.nat(), fc.jsonValue()),
        title: fc.jsonValue(),
        body: fc.oneof(fc.string(), fc.jsonValue()),
      }),
    ),
  );

  test.each([
    ['chapters', parseJsonChapters],
    ['segments', parseTranscript],
  ])('arbitrary JSON %s give ascending times or a SyntaxError', (key, parse) =>
    checkProperty(timedValues, async values => {
      const text = JSON.stringify({ [key]: values });
      expectAscendingTimes(readStartTimes(parse, text));
    }),
  );

  test('damaged WebVTT gives ascending times or a SyntaxError', () => {
    const vtt =
      'WEBVTT\n\n00:01.000 --> 00:02.000\n<v A>One.\n\n00:09.000 --> 00:10.000\nB: Two.';
    return checkProperty(createDamagedCopies(vtt), async text => {
      expectAscendingTimes(readStartTimes(parseTranscript, text));
    });
  });

  test('damaged notes give only HTTP(S) and mailto links', () =>
    checkProperty(createDamagedCopies(NOTES), async html => {
      for (const { url = 'https:' } of parseNotes(html).flat()) {
        expect(url).toMatch(/^(https?|mailto):/);
      }
    }));
});
