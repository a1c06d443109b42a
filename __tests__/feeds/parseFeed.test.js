import { MAX_FEED_BYTES } from '../../src/feeds/readFeed';
import {
  buildFeed,
  buildItem,
  buildItems,
  parseEpisode,
  parseFeed,
} from './feedFixtures';

const FEED = buildFeed(buildItems(2));

describe('text', () => {
  test.each([
    ['D&iacute;a', 'Día'],
    ['It&#8217;s', 'It’s'],
    ['Tom & Jerry', 'Tom & Jerry'],
    ['Tom &amp;amp; Jerry', 'Tom & Jerry'],
    ['<![CDATA[1 < 2 &amp; 3]]>', '1 < 2 & 3'],
    ['\n  Two\n  lines ', 'Two lines'],
    ['1984', '1984'],
    ['', 'Untitled episode'],
  ])('title %j gives %j', async (title, expected) => {
    expect((await parseEpisode({ title })).title).toBe(expected);
  });

  test.each(['a=1&copy=2&reg_id=3', 'a=1&amp;copy=2&amp;reg_id=3'])(
    'enclosure query %s keeps every parameter',
    async query => {
      const { audioUrl } = await parseEpisode({
        url: `https://example.com/1.mp3?${query}`,
      });
      expect(audioUrl).toBe('https://example.com/1.mp3?a=1&copy=2&reg_id=3');
    },
  );

  test('guids that are equal as numbers stay distinct strings', async () => {
    const guids = ['007', '7', '1e3', '1000'];
    const { episodes } = await parseFeed(
      buildFeed(guids.map((guid, index) => buildItem(index, { guid }))),
    );
    expect(episodes.map(episode => episode.sourceId)).toEqual(guids);
  });

  test('unescaped HTML in a description is kept as notes', async () => {
    const extra = '<description>One<br>two <b>three</description>';
    expect((await parseEpisode({ extra })).notes).toBe('One<br>two <b>three');
  });

  test('item tags inside CDATA and comments start no episode', async () => {
    const extra = `<description><![CDATA[</item>${buildItem(8)}</rss>]]></description>`;
    const { episodes } = await parseFeed(
      buildFeed([buildItem(1, { extra }), `<!-- ${buildItem(9)} -->`]),
    );
    expect(episodes.map(episode => episode.guid)).toEqual(['guid-1']);
  });

  test('ISO-8859-1 in the Content-Type decodes a feed without a declaration', async () => {
    const xml = `<rss><channel><title>Café</title></channel></rss>`;
    const feed = await parseFeed(
      Buffer.from(xml, 'latin1'),
      'text/xml; charset=iso-8859-1',
    );
    expect(feed.title).toBe('Café');
  });
});

describe('document', () => {
  test.each([
    ['whitespace before the declaration', `\n  ${FEED}`],
    ['a BOM', `\ufeff${FEED}`],
    ['UTF-8 declared as UTF-16', FEED.replace('UTF-8', 'utf-16')],
    ['no RSS version', FEED.replace(' version="2.0"', '')],
    ['a DOCTYPE', FEED.replace('<rss', '<!DOCTYPE rss SYSTEM "a.dtd"><rss')],
    ['output after the root', `${FEED}<div>Cached</div>`],
    ['an empty item', FEED.replace('<item>', '<item/><item>')],
    ['a damaged item', FEED.replace('<item>', '<item><a b="</item><item>')],
  ])('a feed with %s gives the same result', async (_, xml) => {
    expect(await parseFeed(xml)).toEqual(await parseFeed(FEED));
  });

  test.each([
    ['a truncated feed', FEED.slice(0, -30), 'truncated'],
    ['an HTML page', '<!DOCTYPE html><html><body></body></html>', 'webPage'],
    ['JSON', '{"items": []}', 'notFeed'],
    ['an empty body', '', 'notFeed'],
    ['an unknown encoding', FEED.replace('UTF-8', 'x-none'), 'encoding'],
  ])('%s is refused with its cause', async (_, xml, code) => {
    await expect(parseFeed(xml)).rejects.toMatchObject({ code });
  });

  test('a feed over 50 MB is refused', async () => {
    await expect(
      parseFeed(Buffer.alloc(MAX_FEED_BYTES + 1)),
    ).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('channel fields after the items are read', async () => {
    const feed = await parseFeed(
      buildFeed([
        buildItem(1),
        `<image><title>Logo</title><url>cover.png</url></image>
        <itunes:author>Host</itunes:author>
        <itunes:category text="Society &amp; Culture"/>
        <link>https://example.com/</link>
        <description>&lt;p&gt;Walks at night.&lt;/p&gt;</description>`,
      ]),
    );
    expect(feed).toMatchObject({
      title: 'Night Walks',
      author: 'Host',
      category: 'Society & Culture',
      artworkUrl: 'https://example.com/shows/cover.png',
      websiteUrl: 'https://example.com/',
      description: 'Walks at night.',
    });
  });

  test('an Atom feed gives its entries', async () => {
    const feed = await parseFeed(`<feed xmlns="http://www.w3.org/2005/Atom">
      <title type="text">Atom Show</title><author><name>Host</name></author>
      <entry>
        <id>tag:1</id><title>First</title>
        <updated>2024-05-05T00:00:00Z</updated>
        <published>2024-03-01T10:00:00+01:00</published>
        <link href="https://example.com/first"/>
        <link rel="enclosure" href="https://example.com/1.mp3" length="9"/>
        <content type="html">&lt;p&gt;Notes&lt;/p&gt;</content>
      </entry>
    </feed>`);
    expect(feed).toMatchObject({
      title: 'Atom Show',
      author: 'Host',
      episodes: [
        {
          sourceId: 'tag:1',
          title: 'First',
          publishedAt: Date.UTC(2024, 2, 1, 9),
          audioUrl: 'https://example.com/1.mp3',
          audioBytes: 9,
          websiteUrl: 'https://example.com/first',
          notes: '<p>Notes</p>',
        },
      ],
    });
  });
});

describe('enclosure', () => {
  test.each([
    [
      'an image before the audio',
      '<enclosure url="https://example.com/a.jpg" type="image/jpeg"/><enclosure url="https://example.com/a" type="audio/mpeg"/>',
      'https://example.com/a',
    ],
    [
      'no type',
      '<enclosure url="https://example.com/a.m4a?x=1"/>',
      'https://example.com/a.m4a?x=1',
    ],
    [
      'no type or extension',
      '<enclosure url="https://example.com/play/1"/>',
      'https://example.com/play/1',
    ],
    [
      'a relative URL',
      '<enclosure url="../a.mp3" type="audio/mpeg"/>',
      'https://example.com/a.mp3',
    ],
  ])('an item with %s gives the audio', async (_, extra, expected) => {
    expect((await parseEpisode({ url: null, extra })).audioUrl).toBe(expected);
  });

  test.each([
    ['no enclosure', ''],
    ['only an image', '<enclosure url="https://example.com/a.jpg"/>'],
    ['a file URL', '<enclosure url="file:///a.mp3" type="audio/mpeg"/>'],
  ])('an item with %s is left out', async (_, extra) => {
    expect(await parseEpisode({ url: null, extra })).toBeUndefined();
  });

  test('a podcast:liveItem is left out', async () => {
    const liveItem = buildItem(2).replaceAll('item>', 'podcast:liveItem>');
    const { episodes } = await parseFeed(buildFeed([liveItem, buildItem(1)]));
    expect(episodes.map(episode => episode.guid)).toEqual(['guid-1']);
  });
});

describe('other item fields', () => {
  test.each([
    ['83', 83],
    ['1:23', 83],
    ['1:02:03', 3723],
    ['3723.5', 3723],
    ['https://example.com/1.mp3', null],
    ['-5', null],
  ])('duration %s gives %s', async (duration, expected) => {
    const extra = `<itunes:duration>${duration}</itunes:duration>`;
    expect((await parseEpisode({ extra })).durationSec).toBe(expected);
  });

  test('Podlove chapters are read in time order', async () => {
    const extra = `<psc:chapters>
      <psc:chapter start="00:01:30.500" title="Q &amp; A"/>
      <psc:chapter start="0" title="Intro"/>
    </psc:chapters>`;
    expect((await parseEpisode({ extra })).chapters).toEqual([
      { startSec: 0, title: 'Intro' },
      { startSec: 90.5, title: 'Q & A' },
    ]);
  });

  test('a timed transcript is preferred to an HTML one', async () => {
    const extra = `<podcast:transcript url="https://example.com/t.html" type="text/html"/>
      <podcast:transcript url="https://example.com/t.srt" type="application/x-subrip"/>`;
    expect((await parseEpisode({ extra })).transcriptUrl).toBe(
      'https://example.com/t.srt',
    );
  });

  test('an item without a guid is identified by its enclosure URL', async () => {
    expect((await parseEpisode({ guid: null })).sourceId).toBe(
      'https://audio.example.com/1.mp3',
    );
  });
});
