import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { CREDENTIALS } from '../../dev/publisher/createCatalog';
import { SHOWS } from '../../dev/publisher/shows';
import { startPublisher } from '../../dev/publisher/startPublisher';

const SLUG = 'paper-boats';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => name === 'item',
});
const AUTHORIZATION = {
  Authorization: `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`,
};

let publisher;
beforeEach(async () => {
  publisher = await startPublisher();
});
afterEach(() => publisher.close());

const fetchFeed = (slug, headers) =>
  fetch(publisher.getShow(slug).feedUrl, { headers });
const parseChannel = async response =>
  parser.parse(await response.text()).rss.channel;
const fetchChannel = async slug => parseChannel(await fetchFeed(slug));
const fetchBytes = async response =>
  Buffer.from(await (await response).arrayBuffer());

async function fetchAudio(headers) {
  const { item } = await fetchChannel(SLUG);
  return fetch(item[0].enclosure.url, { headers });
}

const revalidate = response =>
  fetchFeed(SLUG, {
    'If-None-Match': response.headers.get('ETag'),
  });

describe('feeds', () => {
  test.each(SHOWS.map(show => show.slug))(
    '%s is well-formed XML',
    async slug => {
      const response = await fetchFeed(slug, AUTHORIZATION);

      expect(XMLValidator.validate(await response.text())).toBe(true);
    },
  );

  test('an unchanged feed answers its ETag with 304', async () => {
    const response = await revalidate(await fetchFeed(SLUG));

    expect(response.status).toBe(304);
  });

  test('a published episode invalidates the ETag and comes first', async () => {
    const firstResponse = await fetchFeed(SLUG);
    publisher.publishEpisode(SLUG, { title: 'Fresh' });

    const { item } = await parseChannel(await revalidate(firstResponse));

    expect(item[0].title).toBe('Fresh');
  });

  test("a paged feed's next links lead through every episode", async () => {
    const pageSizes = [];
    let url = publisher.getShow('field-notes').feedUrl;
    while (url) {
      const channel = await parseChannel(await fetch(url));
      pageSizes.push(channel.item.length);
      url = channel['atom:link']?.href;
    }

    expect(pageSizes).toEqual([5, 5, 2]);
  });

  test('a password feed without credentials answers 401', async () => {
    expect((await fetchFeed('back-room')).status).toBe(401);
  });

  test('a token feed without its token answers 403', async () => {
    const [url] = publisher.getShow('liner-notes').feedUrl.split('?');

    expect((await fetch(url)).status).toBe(403);
  });

  test('artwork is a PNG', async () => {
    const bytes = await fetchBytes(fetch(publisher.getShow(SLUG).artworkUrl));

    expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  });
});

describe('feed faults', () => {
  test.each([
    ['feedNotFound', 404],
    ['feedGone', 410],
    ['feedRateLimited', 429],
    ['oldFeedUrlGone', 410],
  ])('%s answers %i', async (fault, expectedStatus) => {
    publisher.setFaults(SLUG, [fault]);

    expect((await fetchFeed(SLUG)).status).toBe(expectedStatus);
  });

  test.each([
    ['droppedItems', 1],
    ['duplicateItems', 7],
    ['republishedItems', 306],
  ])('%s lists %i items', async (fault, expectedCount) => {
    publisher.setFaults(SLUG, [fault]);

    expect((await fetchChannel(SLUG)).item).toHaveLength(expectedCount);
  });

  test('changedGuids keeps the enclosure', async () => {
    const [before] = (await fetchChannel(SLUG)).item;
    publisher.setFaults(SLUG, ['changedGuids']);

    const [after] = (await fetchChannel(SLUG)).item;

    expect(after.guid).not.toEqual(before.guid);
    expect(after.enclosure).toEqual(before.enclosure);
  });

  test('feedRedirected ends at the moved URL', async () => {
    publisher.setFaults(SLUG, ['feedRedirected']);

    expect((await fetchFeed(SLUG)).url).toBe(
      publisher.getShow(SLUG).movedFeedUrl,
    );
  });

  test('an unknown fault name is rejected', () => {
    expect(() => publisher.setFaults(SLUG, ['typo'])).toThrow(
      'Unknown fault "typo"',
    );
  });
});

describe('audio', () => {
  test('the file has the length that the feed states', async () => {
    const { item } = await fetchChannel(SLUG);

    const bytes = await fetchBytes(fetchAudio());

    expect(bytes.length).toBe(Number(item[0].enclosure.length));
  });

  test('a range has the same bytes as that part of the file', async () => {
    const file = await fetchBytes(fetchAudio());

    const range = await fetchBytes(fetchAudio({ Range: 'bytes=40-200000' }));

    expect(range.equals(file.subarray(40, 200001))).toBe(true);
  });

  test('a range past the end answers 416', async () => {
    expect((await fetchAudio({ Range: 'bytes=999999999-' })).status).toBe(416);
  });

  test.each(['audioOddUrl', 'audioRedirectChain'])(
    '%s still delivers the file',
    async fault => {
      publisher.setFaults(SLUG, [fault]);

      expect((await fetchBytes(fetchAudio())).toString('latin1', 0, 4)).toBe(
        'RIFF',
      );
    },
  );

  test('audioEarlyClose ends the body before its stated length', async () => {
    publisher.setFaults(SLUG, ['audioEarlyClose']);

    const response = await fetchAudio();

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });
});
