import { STALL_TIMEOUT_MS } from '../../src/feeds/fetchDocument';
import { MAX_FEED_BYTES } from '../../src/feeds/readFeed';
import { getPodcast } from '../../src/storage/podcasts';
import { killAtOperation } from '../support/killAtOperation';
import { waitUntil } from '../support/waitUntil';
import {
  addPodcast,
  buildFeed,
  buildItem,
  buildItems,
  listEpisodes,
  subscribeToFeed,
} from './feedFixtures';

const NEXT_FEED = buildFeed(buildItems(3));
const headers = { ETag: '"second"' };

afterEach(() => jest.useRealTimers());

test.each([
  ['a truncated feed', { headers, body: NEXT_FEED.slice(0, -99) }, 'truncated'],
  ['an HTML page', { headers, body: '<html></html>' }, 'webPage'],
  ['an empty channel', { headers, body: buildFeed([]) }, 'empty'],
  [
    'items without audio',
    { headers, body: buildFeed([buildItem(1, { url: null })]) },
    'empty',
  ],
  ['401', { headers, status: 401 }, 'unauthorized'],
  ['404', { headers, status: 404 }, 'notFound'],
  ['410', { headers, status: 410 }, 'gone'],
  ['429', { headers, status: 429 }, 'rateLimited'],
  ['503', { headers, status: 503 }, 'serverError'],
  ['a closed connection', request => request.destroy(), 'unreachable'],
])(
  '%s keeps the cache and its ETag, and records the cause',
  async (_, route, errorCode) => {
    const { respondWith, readPodcast } = await subscribeToFeed(buildItems(2));
    const { lastRefreshedAt } = await readPodcast();

    expect(await respondWith(route)).toEqual({ errorCode });
    expect(await readPodcast()).toMatchObject({
      episodeCount: 2,
      etag: '"first"',
      lastRefreshedAt,
      refreshErrorCode: errorCode,
    });
  },
);

test('a response that stalls fails with a timeout', async () => {
  const { server, respondWith } = await subscribeToFeed(buildItems(2));
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const result = respondWith(() => {});
  await waitUntil(() => server.requests.length === 2);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await result).toEqual({ errorCode: 'timeout' });
});

test('a declared length over 50 MB is refused before the body ends', async () => {
  const { refresh } = await addPodcast((request, response) => {
    response.setHeader('Content-Length', MAX_FEED_BYTES + 1);
    response.write(NEXT_FEED);
  });
  expect(await refresh()).toEqual({ errorCode: 'tooLarge' });
});

test('a body without a length is aborted once it passes 50 MB', async () => {
  let isClosed = false;
  const { refresh } = await addPodcast((request, response) => {
    response.on('close', () => (isClosed = true));
    response.write(Buffer.alloc(MAX_FEED_BYTES + 1, ' '));
  });
  expect(await refresh()).toEqual({ errorCode: 'tooLarge' });
  await waitUntil(() => isClosed);
});

test('a refresh without a connection reports offline', async () => {
  const { app, refresh } = await subscribeToFeed(buildItems(1));
  app.platform.network.setState({ isConnected: false, isWifi: false });
  expect(await refresh()).toEqual({ errorCode: 'offline' });
});

test('a full disk is reported, and the next refresh stores the episode', async () => {
  const { app, respondWith, refresh, readPodcast } = await subscribeToFeed(
    buildItems(2),
  );
  app.platform.database.failWrites(/insert into episodes/);
  expect(await respondWith({ headers, body: NEXT_FEED })).toEqual({
    errorCode: 'diskFull',
  });
  expect((await readPodcast()).etag).toBeNull();

  app.platform.database.restoreWrites();
  await refresh();
  expect((await readPodcast()).episodeCount).toBe(3);
});

test.each([2, 7, 12, 19, 26, 33])(
  'after a kill at operation %i of a first load, the restart completes it',
  async operationNumber => {
    const body = buildFeed(buildItems(100));
    const { app, podcastId, refresh } = await addPodcast(
      (request, response) => {
        response.statusCode = request.headers['if-none-match'] ? 304 : 200;
        response.setHeader('ETag', '"only"').end(body);
      },
    );
    await app.library.subscribe(podcastId);
    const killed = killAtOperation(app, operationNumber);
    refresh();
    await killed;

    const restarted = await app.restart();
    const readPodcast = () => getPodcast(restarted.database, podcastId);
    await waitUntil(async () => (await readPodcast()).lastRefreshedAt);
    expect((await readPodcast()).episodeCount).toBe(100);
    expect(await listEpisodes(restarted, podcastId)).toHaveLength(100);
  },
);
