import { MAX_CONCURRENT_FEEDS } from '../../src/feeds/createRefreshScheduler';
import { getPodcast } from '../../src/storage/podcasts';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import {
  addPodcast,
  buildFeed,
  buildItems,
  DAY_MS,
  FEED_PATH,
  HOUR_MS,
} from './feedFixtures';

const FEED = buildFeed(buildItems(1));

const waitForEvent = (app, name) =>
  new Promise(resolve => app.events.on(name, resolve));

/** Subscribes to 10 feeds whose responses wait for `release`. */
async function subscribeToSlowFeeds() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const server = await startFixtureServer({
    '/slow': (request, response) => released.then(() => response.end(FEED)),
    '/fast': { body: FEED },
  });
  const app = await createTestApp();
  for (let index = 0; index < 10; index += 1) {
    const feedUrl = server.getUrl(`/slow?${index}`);
    await insertPodcast(app.database, { feedUrl });
  }
  const waitUntilBusy = () =>
    waitUntil(() => server.requests.length >= MAX_CONCURRENT_FEEDS);
  return { app, server, release, waitUntilBusy };
}

describe('concurrency', () => {
  test('concurrent refreshes of one podcast share a request', async () => {
    const { server, refresh } = await addPodcast({ body: FEED });
    await Promise.all([refresh(), refresh()]);
    expect(server.requests).toHaveLength(1);
  });

  test('refreshing 10 feeds runs 4 at a time', async () => {
    const { app, waitUntilBusy } = await subscribeToSlowFeeds();
    app.feeds.refreshAll();
    await waitUntilBusy();
    const { refreshingIds } = app.store.getState().refresh;
    expect(Object.keys(refreshingIds)).toHaveLength(MAX_CONCURRENT_FEEDS);
  });

  test('two overlapping refreshes of 10 feeds make 10 requests', async () => {
    const { app, server, release } = await subscribeToSlowFeeds();
    const refreshes = [app.feeds.refreshAll(), app.feeds.refreshAll()];
    release();
    await Promise.all(refreshes);
    expect(server.requests).toHaveLength(10);
  });

  test('an opened podcast loads while other feeds fill the limit', async () => {
    const { app, server, waitUntilBusy } = await subscribeToSlowFeeds();
    app.feeds.refreshAll();
    await waitUntilBusy();
    const podcastId = await app.feeds.addFeed(server.getUrl('/fast'));
    expect(await app.feeds.refreshPodcast(podcastId)).toEqual({
      errorCode: null,
    });
  });

  test('a refresh resolves at its deadline although feeds stall', async () => {
    const { app } = await subscribeToSlowFeeds();
    const deadlineAt = app.platform.getTime() + 50;
    expect(await app.feeds.refreshAll({ deadlineAt })).toEqual({
      failedCount: 0,
    });
  });

  test('refreshing all feeds counts the failed ones', async () => {
    const { app, server, release } = await subscribeToSlowFeeds();
    await insertPodcast(app.database, { feedUrl: server.getUrl('/dead') });
    release();
    expect(await app.feeds.refreshAll()).toEqual({ failedCount: 1 });
  });
});

describe('automatic refresh', () => {
  test.each([
    ['a start', app => app.restart()],
    [
      'foregrounding',
      ({ platform }) => [false, true].forEach(platform.lifecycle.setForeground),
    ],
    [
      'reconnection',
      ({ platform }) =>
        [false, true].forEach(isConnected =>
          platform.network.setState({ isConnected, isWifi: false }),
        ),
    ],
    [
      'a synced subscription',
      ({ events }) =>
        events.emit('subscriptionsChanged', { podcastIds: [], source: 'sync' }),
    ],
  ])(
    '%s fetches only old and never-loaded subscriptions',
    async (_, trigger) => {
      const server = await startFixtureServer({ [FEED_PATH]: { body: FEED } });
      const app = await createTestApp();
      await app.feeds.refreshAll();
      const lastRefreshedAt = Date.now() - 2 * HOUR_MS;
      for (const [name, columns] of Object.entries({
        fresh: {},
        old: { lastRefreshedAt },
        unloaded: { lastRefreshedAt: null },
        unsubscribed: { lastRefreshedAt, subscribed: false },
      })) {
        const feedUrl = server.getUrl(`${FEED_PATH}?${name}`);
        await insertPodcast(app.database, { feedUrl, ...columns });
      }

      await waitForEvent((await trigger(app)) ?? app, 'refreshFinished');
      const names = server.requests.map(request => request.url.split('?')[1]);
      expect(names.sort()).toEqual(['old', 'unloaded']);
    },
  );
});

describe('clean-up of previews', () => {
  const OLD_PREVIEW = {
    subscribed: false,
    lastAttemptAt: Date.now() - 8 * DAY_MS,
  };

  /** The removal of a second preview shows that the clean-up has run. */
  async function isKept(app, podcast) {
    const marker = await insertPodcast(app.database, OLD_PREVIEW);
    app.platform.lifecycle.setForeground(false);
    await waitUntil(async () => !(await getPodcast(app.database, marker.id)));
    return (await getPodcast(app.database, podcast.id)) !== null;
  }

  test('a preview last opened 8 days ago is removed', async () => {
    const app = await createTestApp();
    const podcast = await insertPodcast(app.database, OLD_PREVIEW);
    await insertEpisodes(app.database, podcast, 2);
    expect(await isKept(app, podcast)).toBe(false);
  });

  test('a preview opened today is kept', async () => {
    const app = await createTestApp();
    const podcast = await insertPodcast(app.database, { subscribed: false });
    expect(await isKept(app, podcast)).toBe(true);
  });

  test('an old preview with a played episode is kept', async () => {
    const app = await createTestApp();
    const podcast = await insertPodcast(app.database, OLD_PREVIEW);
    const [episode] = await insertEpisodes(app.database, podcast, 2);
    await app.library.setPlayed(episode.id, true);
    expect(await isKept(app, podcast)).toBe(true);
  });

  test('an old podcast that was once subscribed is kept', async () => {
    const app = await createTestApp();
    const podcast = await insertPodcast(app.database, OLD_PREVIEW);
    await app.library.subscribe(podcast.id);
    await app.library.unsubscribe(podcast.id);
    expect(await isKept(app, podcast)).toBe(true);
  });
});
