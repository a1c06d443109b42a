import { episodes as episodesTable } from '../../src/storage/schema';
import { mergePositions } from '../../src/storage/positions';
import { waitUntil } from '../support/waitUntil';
import {
  buildFeed,
  CELLULAR,
  createHeldRoute,
  downloadEpisode,
  listDownloadTitles,
  listNotificationNames,
  readDownload,
  runAutomaticDownloads,
  setUpEpisodes,
  waitForState,
  WIFI,
} from './support';

const OLD_ITEM = { guid: 'old', publishedAt: Date.UTC(2020, 0, 1) };
const createNewItem = () => ({ guid: 'new', publishedAt: Date.now() + 60000 });
const getState = app => app.store.getState().downloads;

describe('refreshing a feed', () => {
  async function subscribeToFeed({ autoDownload = true } = {}) {
    const { app, server } = await setUpEpisodes({ episodeCount: 0 });
    const podcastId = await app.feeds.addFeed(server.getUrl('/feed.xml'));
    async function publishItems(items) {
      server.setRoute('/feed.xml', buildFeed(server, items));
      await app.feeds.refreshPodcast(podcastId);
      await app.downloads.waitUntilIdle();
    }
    await publishItems([OLD_ITEM]);
    await app.library.subscribe(podcastId);
    await app.library.updatePreferences(podcastId, { autoDownload });
    return { app, podcastId, publishItems };
  }

  test('downloads a new episode and no backlog', async () => {
    const { app, publishItems } = await subscribeToFeed();

    await publishItems([createNewItem(), OLD_ITEM]);

    expect(await listDownloadTitles(app)).toEqual(['new']);
  });

  test('skips an episode that arrived while the toggle was off', async () => {
    const { app, podcastId, publishItems } = await subscribeToFeed({
      autoDownload: false,
    });
    const items = [createNewItem(), OLD_ITEM];
    await publishItems(items);

    await app.library.updatePreferences(podcastId, { autoDownload: true });
    await publishItems(items);

    expect(await listDownloadTitles(app)).toEqual([]);
  });

  test('that republishes 300 old items does not restore a deleted download', async () => {
    const { app, publishItems } = await subscribeToFeed();
    const newItem = createNewItem();
    await publishItems([newItem, OLD_ITEM]);
    const episodes = await app.database.select().from(episodesTable);
    await app.downloads.remove(episodes.find(row => row.title === 'new').id);
    const oldItems = Array.from({ length: 300 }, (_, index) => ({
      guid: `archive-${index}`,
      publishedAt: OLD_ITEM.publishedAt - index * 1000,
    }));

    await publishItems([newItem, OLD_ITEM, ...oldItems]);

    expect(await listDownloadTitles(app)).toEqual([]);
  });
});

describe('an automatic download', () => {
  async function setUpNewEpisode(options) {
    const setup = await setUpEpisodes({
      episodeCount: 0,
      podcast: { autoDownload: true },
      ...options,
    });
    const [episode] = await setup.addEpisodes([
      { isAutoDownloadPending: true },
    ]);
    return { ...setup, episode };
  }

  test('is skipped when the pull before it brings a played mark', async () => {
    const { app, episode } = await setUpNewEpisode();
    const record = { ...episode, positionSec: 0, played: true, updatedAt: 1 };
    app.sync.pull = () =>
      mergePositions(app.database, [record], { isRemote: true });

    await runAutomaticDownloads(app);

    expect(await readDownload(app, episode)).toBeNull();
  });

  test('starts after process death between the refresh and the download', async () => {
    const { app, episode } = await setUpNewEpisode();

    const restarted = await app.restart();
    await restarted.downloads.waitUntilIdle();

    expect((await readDownload(restarted, episode)).state).toBe('done');
  });

  test('stops when Wi-Fi is lost and finishes when it returns', async () => {
    const route = createHeldRoute();
    const { app, server, episode } = await setUpNewEpisode({
      route: route.handle,
    });
    await app.downloads.startAutomaticDownloads();
    await waitUntil(() => server.requests.length === 1);

    app.platform.network.setState(CELLULAR);
    await waitForState(app, episode, 'queued');
    route.release();
    app.platform.network.setState(WIFI);
    await app.downloads.waitUntilIdle();

    expect((await readDownload(app, episode)).state).toBe('done');
  });

  test('tells the downloader to use only Wi-Fi', async () => {
    const { app } = await setUpNewEpisode();
    const download = jest.spyOn(app.platform.files, 'download');

    await runAutomaticDownloads(app);

    expect(download.mock.calls[0][0].isWifiOnly).toBe(true);
  });

  test('once requested by the listener, restarts unrestricted when Wi-Fi is lost', async () => {
    const { app, server, episode } = await setUpNewEpisode({
      route: createHeldRoute().handle,
    });
    const download = jest.spyOn(app.platform.files, 'download');
    await app.downloads.startAutomaticDownloads();
    await waitUntil(() => server.requests.length === 1);
    await app.downloads.enqueue(episode.id);

    app.platform.network.setState(CELLULAR);
    await waitUntil(() => server.requests.length === 2);

    expect(download.mock.calls[1][0].isWifiOnly).toBe(false);
  });

  describe('on mobile data', () => {
    let app, server, podcast, episode;

    beforeEach(async () => {
      ({ app, server, podcast, episode } = await setUpNewEpisode({
        networkState: CELLULAR,
      }));
      await runAutomaticDownloads(app);
    });

    test('waits for Wi-Fi', () => {
      expect(getState(app).automaticWaitReason).toBe('wifi');
      expect(server.requests).toEqual([]);
    });

    test('starts when Wi-Fi only is turned off', async () => {
      await app.settings.update({ wifiOnlyDownloads: false });
      await app.downloads.waitUntilIdle();

      expect((await readDownload(app, episode)).state).toBe('done');
    });

    test('starts when the listener requests it', async () => {
      expect((await downloadEpisode(app, episode)).state).toBe('done');
    });

    test('is cancelled by unsubscribing', async () => {
      await app.library.unsubscribe(podcast.id);
      await app.downloads.waitUntilIdle();

      expect(await readDownload(app, episode)).toBeNull();
    });

    test('is cancelled by turning Auto-download off', async () => {
      await app.library.updatePreferences(podcast.id, { autoDownload: false });
      await app.downloads.waitUntilIdle();

      expect(await readDownload(app, episode)).toBeNull();
    });
  });

  describe('with 499 MB free', () => {
    let app, server, episode;

    beforeEach(async () => {
      ({ app, server, episode } = await setUpNewEpisode({ freeBytes: 499e6 }));
      await runAutomaticDownloads(app);
    });

    test('waits for storage', () => {
      expect(getState(app)).toMatchObject({
        isLowStorage: true,
        automaticWaitReason: 'storage',
      });
      expect(server.requests).toEqual([]);
    });

    test('notifies once, also across a restart', async () => {
      await runAutomaticDownloads(app);
      const restarted = await app.restart();
      await restarted.downloads.waitUntilIdle();

      expect(listNotificationNames(app)).toEqual(['showLowStorage']);
      expect(listNotificationNames(restarted)).toEqual([]);
    });

    test('starts when the listener returns with 500 MB free', async () => {
      app.platform.lifecycle.setForeground(false);
      app.platform.files.setFreeBytes(500e6);

      app.platform.lifecycle.setForeground(true);
      await app.downloads.waitUntilIdle();

      expect((await readDownload(app, episode)).state).toBe('done');
    });
  });
});
