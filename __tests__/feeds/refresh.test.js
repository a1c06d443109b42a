import { writePositions } from '../../src/storage/positions';
import { downloads, queueItems } from '../../src/storage/schema';
import {
  addPodcast,
  buildFeed,
  buildItem,
  buildItems,
  DAY_MS,
  formatDate,
  HOUR_MS,
  subscribeToFeed,
} from './feedFixtures';

const buildRecentItem = (number, fields) =>
  buildItem(number, { date: formatDate(Date.now() + HOUR_MS), ...fields });

describe('storing', () => {
  test('the first refresh stores the podcast and its episodes', async () => {
    const { readPodcast, readTitles } = await subscribeToFeed(buildItems(2));
    expect(await readPodcast()).toMatchObject({
      title: 'Night Walks',
      episodeCount: 2,
      refreshErrorCode: null,
    });
    expect(await readTitles()).toEqual(['Episode 2', 'Episode 1']);
  });

  test('quotes, emoji and chapters are stored as published', async () => {
    const title = `'); drop table "episodes"; \\ 🎧`;
    const extra =
      '<psc:chapters><psc:chapter start="5" title="A"/></psc:chapters>';
    const { readEpisodes } = await subscribeToFeed([
      buildItem(1, { guid: '007', title, extra }),
    ]);
    expect(await readEpisodes()).toMatchObject([
      { sourceId: '007', title, chapters: [{ startSec: 5, title: 'A' }] },
    ]);
  });

  test('a refresh sends the stored ETag and Last-Modified', async () => {
    const lastModified = formatDate(0);
    const { server, refresh } = await addPodcast({
      body: buildFeed(buildItems(1)),
      headers: { ETag: '"a"', 'Last-Modified': lastModified },
    });
    await refresh();
    await refresh();
    expect(server.requests[1].headers).toMatchObject({
      'if-none-match': '"a"',
      'if-modified-since': lastModified,
    });
  });

  test('304 keeps the episodes and the ETag, and clears a failure', async () => {
    const { respondWith, readPodcast } = await subscribeToFeed(buildItems(2));
    await respondWith({ status: 500 });
    await respondWith({ status: 304 });
    expect(await readPodcast()).toMatchObject({
      episodeCount: 2,
      etag: '"first"',
      refreshErrorCode: null,
    });
  });

  test('a one-character edit to an old episode updates only that row', async () => {
    const items = buildItems(600);
    const { publish, readEpisodes } = await subscribeToFeed(items);
    const before = await readEpisodes();
    await publish(items.with(598, buildItem(2, { title: 'Episode 9' })));
    expect(await readEpisodes()).toEqual(
      before.with(598, {
        ...before[598],
        title: 'Episode 9',
        contentHash: expect.any(String),
      }),
    );
  });

  test('an unreadable date gets the first-seen time once', async () => {
    const { app, publish, readEpisodes } = await subscribeToFeed([
      buildItem(1, { date: 'soon' }),
    ]);
    const [{ publishedAt }] = await readEpisodes();
    app.platform.clock.advance(DAY_MS);
    await publish([buildItem(1, { date: 'soon', title: 'Edited' })]);

    expect(Date.now() - publishedAt).toBeLessThan(HOUR_MS);
    expect(await readEpisodes()).toMatchObject([
      { title: 'Edited', publishedAt },
    ]);
  });

  test('undated episodes keep the order of the document', async () => {
    const numbers = Array.from({ length: 45 }, (_, index) => 45 - index);
    const { readTitles } = await subscribeToFeed(
      numbers.map(number => buildItem(number, { date: null })),
    );
    expect(await readTitles()).toEqual(
      numbers.map(number => `Episode ${number}`),
    );
  });

  test('dropped episodes remain only if downloaded, queued or started', async () => {
    const { app, publish, readEpisodes, readTitles } = await subscribeToFeed(
      buildItems(5),
    );
    const [, downloaded, queued, started] = await readEpisodes();
    await app.database.transaction(async tx => {
      await tx
        .insert(downloads)
        .values({ episodeId: downloaded.id, state: 'done', requestedAt: 1 });
      await tx
        .insert(queueItems)
        .values({ episodeId: queued.id, sortOrder: 1 });
      const { episodeKey } = started;
      await writePositions(
        tx,
        [{ episodeKey, positionSec: 60, played: false }],
        1,
      );
    });
    await publish([buildItem(5)]);
    expect(await readTitles()).toEqual([5, 4, 3, 2].map(n => `Episode ${n}`));
  });

  test('a dropped episode that has just started playing remains', async () => {
    const { app, publish, readEpisodes } = await subscribeToFeed(buildItems(2));
    const [, playing] = await readEpisodes();
    await app.playback.playEpisode(playing.id);
    await publish([buildItem(2)]);
    expect(await readEpisodes()).toHaveLength(2);
  });

  test('screens are told of the first episodes before the rest is stored', async () => {
    const { app, refresh, readPodcast } = await addPodcast({
      body: buildFeed(buildItems(300)),
    });
    let firstRead;
    app.events.on('dataChanged', () => (firstRead ??= readPodcast()));
    await refresh();

    const { episodeCount } = await firstRead;
    expect(episodeCount).toBeGreaterThan(0);
    expect(episodeCount).toBeLessThan(300);
  });
});

describe('new episodes', () => {
  async function subscribeWithAutoQueue(items) {
    const fixture = await subscribeToFeed(items);
    await fixture.app.library.updatePreferences(fixture.podcastId, {
      autoQueue: true,
    });
    // The queue service would consume the flag that these tests read.
    fixture.app.queue.stop();
    return fixture;
  }

  test('only an episode published after subscribing is new and pending', async () => {
    const { publish, readEpisodes } = await subscribeWithAutoQueue([
      buildItem(2),
    ]);
    await publish([buildRecentItem(3), ...buildItems(2)]);
    expect(await readEpisodes()).toMatchObject([
      { isNew: true, isAutoQueuePending: true, isAutoDownloadPending: false },
      { isNew: false, isAutoQueuePending: false },
      { isNew: false, isAutoQueuePending: false },
    ]);
  });

  test('the first load marks nothing for automatic download', async () => {
    const { app, podcastId, refresh, readEpisodes } = await addPodcast({
      body: buildFeed([buildRecentItem(1)]),
    });
    await app.library.subscribe(podcastId);
    await app.library.updatePreferences(podcastId, { autoDownload: true });
    await refresh();
    expect(await readEpisodes()).toMatchObject([
      { isNew: true, isAutoDownloadPending: false },
    ]);
  });

  test('undated episodes of the first load are not new', async () => {
    const { readEpisodes } = await subscribeToFeed([
      buildItem(1, { date: null }),
    ]);
    expect(await readEpisodes()).toMatchObject([{ isNew: false }]);
  });

  test('300 old titles with new guids, URLs and dates are not new', async () => {
    const { publish, readEpisodes } = await subscribeToFeed(buildItems(300));
    await publish(
      Array.from({ length: 301 }, (_, index) =>
        buildRecentItem(1000 + index, { title: `Episode ${index + 1}` }),
      ),
    );
    const newEpisodes = (await readEpisodes()).filter(({ isNew }) => isNew);
    expect(newEpisodes).toMatchObject([{ title: 'Episode 301' }]);
  });

  test('a new episode that is dropped and restored keeps its row', async () => {
    const { publish, readEpisodes } = await subscribeWithAutoQueue([
      buildItem(1),
    ]);
    const items = [buildRecentItem(2), buildItem(1)];
    await publish(items);
    const before = await readEpisodes();
    await publish([buildItem(1)]);
    await publish(items);
    expect(await readEpisodes()).toEqual(before);
  });
});
