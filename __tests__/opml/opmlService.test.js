import { createDocument } from '../../dev/standIns/shared/deviceAdapters';
import { writeOpml } from '../../src/opml/writeOpml';
import { podcasts } from '../../src/storage/schema';
import { buildFeed, buildItems } from '../feeds/feedFixtures';
import { insertPodcast } from '../support/builders';
import { addCleanUp } from '../support/cleanUp';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';

const OFFLINE = { isConnected: false, isWifi: false };

const createOpmlFile = feedUrls =>
  createDocument(
    'feeds.opml',
    writeOpml(
      feedUrls.map((feedUrl, index) => ({ feedUrl, title: `Show ${index}` })),
      0,
    ),
  );

const listPodcasts = app => app.database.select().from(podcasts);
const getImportState = app => app.store.getState().opmlImport;

const waitForImport = app =>
  waitUntil(() => getImportState(app).status === 'done');

const waitUntilLoaded = app =>
  waitUntil(async () =>
    (await listPodcasts(app)).every(podcast => podcast.episodeCount === 1),
  );

async function prepareImport(feedCount, appOptions) {
  const server = await startFixtureServer({
    '/feed': { body: buildFeed(buildItems(1)) },
  });
  const feedUrls = Array.from({ length: feedCount }, (_, index) =>
    server.getUrl(`/feed?${index}`),
  );
  const app = await createTestApp(appOptions);
  return { app, server, feedUrls, file: createOpmlFile(feedUrls) };
}

describe('import', () => {
  test('5 feeds with 1 duplicate give 4 added and 1 skipped', async () => {
    const { app, feedUrls } = await prepareImport(4);
    const file = createOpmlFile([...feedUrls, feedUrls[0]]);
    expect(await app.opml.importFile(file)).toEqual({
      addedCount: 4,
      skippedCount: 1,
    });
  });

  test('400 subscriptions are saved before any feed answers', async () => {
    const { app, server, file } = await prepareImport(400);
    server.setRoute('/feed', () => {});
    await app.opml.importFile(file);

    const saved = await listPodcasts(app);
    expect(saved.filter(podcast => podcast.subscribed)).toHaveLength(400);
    expect(getImportState(app)).toMatchObject({
      status: 'fetching',
      addedCount: 400,
      fetchedCount: 0,
    });
  });

  test('an import finishes in the background, where timers are suspended', async () => {
    const { app, file } = await prepareImport(3, { networkState: OFFLINE });
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    addCleanUp(jest.useRealTimers);

    app.opml.importFile(file);
    app.platform.lifecycle.setForeground(false);
    await waitForImport(app);

    expect(await listPodcasts(app)).toHaveLength(3);
  });

  test('a repeated import stores the password that the first could not', async () => {
    const app = await createTestApp({ networkState: OFFLINE });
    const file = createOpmlFile(['https://member:secret@example.com/feed']);
    jest
      .spyOn(app.platform.keystore, 'set')
      .mockRejectedValueOnce(new Error('The keystore is locked'));
    await expect(app.opml.importFile(file)).rejects.toThrow();

    await app.opml.importFile(file);

    expect(await listPodcasts(app)).toMatchObject([
      { credentialsKey: expect.any(String) },
    ]);
  });

  test('a dead feed is counted and listed with its cause', async () => {
    const { app, server, feedUrls } = await prepareImport(5);
    await app.opml.importFile(
      createOpmlFile([server.getUrl('/dead'), ...feedUrls]),
    );
    await waitForImport(app);
    expect(getImportState(app)).toMatchObject({
      fetchedCount: 6,
      failures: [{ title: 'Show 0', errorCode: 'notFound' }],
    });
  });

  test('feeds imported offline load on reconnection', async () => {
    const { app, file } = await prepareImport(3, { networkState: OFFLINE });
    expect((await app.opml.importFile(file)).addedCount).toBe(3);
    await waitForImport(app);
    app.platform.network.setState({ isConnected: true, isWifi: true });
    await waitUntilLoaded(app);
  });

  test('a second import of the same file adds none', async () => {
    const { app, file } = await prepareImport(3);
    await app.opml.importFile(file);
    expect(await app.opml.importFile(file)).toEqual({
      addedCount: 0,
      skippedCount: 3,
    });
  });

  test('after a kill during the fetches, the restart loads every feed', async () => {
    const { app, server, file } = await prepareImport(12);
    await app.opml.importFile(file);
    await waitUntil(() => server.requests.length > 0);
    const restarted = await app.restart();
    await waitUntilLoaded(restarted);
    expect(await listPodcasts(restarted)).toHaveLength(12);
  });

  test('a truncated file changes nothing', async () => {
    const app = await createTestApp();
    const file = createDocument(
      'feeds.opml',
      '<opml><body><outline xmlUrl="https://example.com/feed"/>',
    );
    await expect(app.opml.importFile(file)).rejects.toMatchObject({
      code: 'invalidOpml',
    });
    expect(await listPodcasts(app)).toEqual([]);
  });

  test('a file over 10 MB is refused without being read', async () => {
    const app = await createTestApp();
    const file = { size: 10 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(app.opml.importFile(file)).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a full disk rejects the import and ends its progress', async () => {
    const { app, file } = await prepareImport(3);
    app.platform.database.failWrites();
    await expect(app.opml.importFile(file)).rejects.toThrow();
    expect(getImportState(app).status).toBe('idle');
  });
});

describe('export', () => {
  async function exportText(app) {
    await app.opml.exportSubscriptions();
    return app.platform.share.sharedFiles[0].text;
  }

  test('the shared file holds only subscribed podcasts', async () => {
    const app = await createTestApp();
    const subscribed = await insertPodcast(app.database);
    await insertPodcast(app.database, { subscribed: false });
    expect((await exportText(app)).match(/xmlUrl="[^"]*"/g)).toEqual([
      `xmlUrl="${subscribed.feedUrl}"`,
    ]);
  });

  test('an imported private URL keeps its token and loses its password', async () => {
    const app = await createTestApp({ networkState: OFFLINE });
    await app.opml.importFile(
      createOpmlFile(['https://member:secret@example.com/feed?token=1']),
    );
    const text = await exportText(app);
    expect(text).toContain('xmlUrl="https://example.com/feed?token=1"');
    expect(text).not.toContain('secret');
  });

  test('an empty library gives a message instead of a file', async () => {
    const app = await createTestApp();
    await expect(app.opml.exportSubscriptions()).rejects.toMatchObject({
      code: 'noSubscriptions',
    });
  });
});
