import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { readOpml } from '../../src/opml/readOpml';
import { writeOpml } from '../../src/opml/writeOpml';
import { createTimeSlicer } from '../../src/utils/createTimeSlicer';
import { collapseWhitespace } from '../../src/utils/text';
import {
  createDamagedCopies,
  createResavedCopies,
  ENTITY_EXPANSION_DOCTYPE,
  PROPERTY_OPTIONS,
} from '../feeds/documentArbitraries';

const FEED_URL = 'https://example.com/feed';
const OUTLINE = `<outline text="Café" xmlUrl="${FEED_URL}"/>`;

const buildOpml = body =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<opml>\n<body>\n${body}\n</body>\n</opml>`;
const parseOpml = content => readOpml(Buffer.from(content), createTimeSlicer());
const checkProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), PROPERTY_OPTIONS);

describe('reading', () => {
  test.each([
    ['a bare ampersand', `<outline text="A & B" xmlUrl="${FEED_URL}"/>`],
    ['an angle bracket', `<outline text="A > B" xmlUrl="${FEED_URL}"/>`],
    ['folders', `<outline><outline text="a">${OUTLINE}</outline></outline>`],
    ['another letter case', `<OUTLINE xmlurl="${FEED_URL}"></OUTLINE>`],
    ['feed://', '<outline xmlUrl="feed://example.com/feed"/>'],
    ['no scheme', '<outline xmlUrl=" example.com/feed "/>'],
    ['a comment', `${OUTLINE}<!-- <outline xmlUrl="example.org"/> -->`],
  ])('an outline with %s is read', async (_, body) => {
    expect(await parseOpml(buildOpml(body))).toMatchObject({
      feeds: [{ url: FEED_URL }],
      skippedCount: 0,
    });
  });

  test.each([
    'http://EXAMPLE.com/feed/',
    'not a url',
    'ftp://example.com/other',
    '',
  ])('the duplicate or invalid URL %j is skipped', async url => {
    const opml = buildOpml(`${OUTLINE}<outline xmlUrl="${url}"/>`);
    expect(await parseOpml(opml)).toMatchObject({
      feeds: [{ url: FEED_URL }],
      skippedCount: 1,
    });
  });

  test.each([
    ['an empty file', ''],
    ['an RSS feed', '<rss><channel/></rss>'],
    ['a truncated file', buildOpml(OUTLINE).slice(0, -8)],
    ['an unclosed outline', buildOpml(`<outline>${OUTLINE}`)],
    ['entity expansion', `${ENTITY_EXPANSION_DOCTYPE}<opml>&e12;</opml>`],
    [
      '100,000 nested outlines',
      buildOpml('<outline>'.repeat(1e5) + '</outline>'.repeat(1e5)),
    ],
  ])('%s is refused', async (_, content) => {
    await expect(parseOpml(content)).rejects.toMatchObject({
      userMessage: "This file isn't valid OPML.",
    });
  });

  test('a re-saved file gives the same result', async () => {
    const opml = buildOpml(`<outline text="Folder">\n${OUTLINE}\n</outline>`);
    const expected = await parseOpml(opml);
    await checkProperty(createResavedCopies(opml), async bytes => {
      expect(await parseOpml(bytes)).toEqual(expected);
    });
  });

  test('a damaged file gives HTTP(S) URLs or is refused', () =>
    checkProperty(
      createDamagedCopies(buildOpml(OUTLINE.repeat(3))),
      async xml => {
        const { feeds } = await parseOpml(xml).catch(error => {
          expect(error.code).toBe('invalidOpml');
          return { feeds: [] };
        });
        feeds.forEach(feed => expect(feed.url).toMatch(/^https?:/));
      },
    ));
});

describe('writing', () => {
  const titles = fc
    .string({
      minLength: 1,
      unit: fc.oneof(
        fc.constantFrom('&amp;', '<', '>', '"', "'", ']]>', '<!--', '\n'),
        fc.string({ unit: 'grapheme', maxLength: 2 }),
      ),
    })
    .filter(title => title.trim());

  test('any title round-trips through well-formed XML', () =>
    checkProperty(titles, async title => {
      const feedUrl = `${FEED_URL}?a=1&copy=2`;
      const xml = writeOpml([{ title, feedUrl }], 0);
      expect(XMLValidator.validate(xml)).toBe(true);
      expect((await parseOpml(xml)).feeds).toMatchObject([
        { title: collapseWhitespace(title), url: feedUrl },
      ]);
    }));

  test('control characters, which XML forbids, are left out', () => {
    const xml = writeOpml([{ title: 'A\u0000\u001bB', feedUrl: FEED_URL }], 0);
    expect(xml).toContain('text="AB"');
  });
});
