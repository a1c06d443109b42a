import { createDocument } from '../../dev/standIns/shared/deviceAdapters';
import { MAX_BACKUP_BYTES } from '../../src/backup/backupFile';
import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { getPodcast } from '../../src/storage/podcasts';
import { writePositions } from '../../src/storage/positions';
import { listQueue } from '../../src/storage/queueItems';
import { episodes, podcasts, positions } from '../../src/storage/schema';
import {
  buildFeed,
  createHeldRoute,
  OFFLINE,
  WIFI,
} from '../downloads/support';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';

let app, server, podcastId, episodeByTitle;

const createItems = (...guids) =>
  guids.map((guid, index) => ({ guid, publishedAt: Date.UTC(2024, index) }));

async function loadFeed(path, ...guids) {
  server.setRoute(path, buildFeed(server, createItems(...guids)));
  const id = await app.feeds.addFeed(server.getUrl(path));
  await app.feeds.refreshPodcast(id);
  return id;
}

async function exportText(source = app) {
  await source.backup.exportBackup();
  return source.platform.share.sharedFiles.at(-1).text;
}

async function restoreText(target, text) {
  const file = createDocument('backup.json', text);
  await target.backup.restoreBackup(await target.backup.readBackup(file));
}

async function restoreOnNewPhone(options) {
  const target = await createTestApp(options);
  await restoreText(target, await exportText());
  return target;
}

const savePosition = (title, positionSec) =>
  writePositions(
    app.database,
    [{ ...episodeByTitle[title], positionSec, played: false, listenedAt: 5 }],
    app.clock.getSyncTime(),
  );

async function listQueueTitles(target) {
  return (await listQueue(target.database)).map(episode => episode.title);
}

async function waitForQueueTitles(target, count) {
  await waitUntil(async () => (await listQueueTitles(target)).length === count);
  return listQueueTitles(target);
}

beforeEach(async () => {
  server = await startFixtureServer();
  app = await createTestApp();
  podcastId = await loadFeed('/subscribed.xml', 'a', 'b');
  await app.library.subscribe(podcastId);
  await loadFeed('/unsubscribed.xml', 'c');
  const rows = await app.database.select().from(episodes);
  episodeByTitle = Object.fromEntries(rows.map(row => [row.title, row]));
  for (const title of ['b', 'c', 'a']) {
    await app.queue.addLast(episodeByTitle[title].id);
  }
});

test('a backup holds no feed password', async () => {
  const feedUrl = server.getUrl('/subscribed.xml');
  await app.feeds.addFeed(feedUrl.replace('://', '://listener:secret@'));

  expect(await exportText()).not.toMatch(/listener|secret/);
});

describe('restoring on an empty install', () => {
  test('brings back subscriptions with their titles and preferences', async () => {
    const preferences = { autoDownload: true, downloadLimit: 2, speed: 1.3 };
    await app.library.updatePreferences(podcastId, preferences);

    const target = await restoreOnNewPhone({ networkState: OFFLINE });

    expect(await getPodcast(target.database, podcastId)).toMatchObject({
      ...preferences,
      subscribed: true,
      title: 'Night Shift',
    });
  });

  test('brings back the settings', async () => {
    await app.settings.update({ skipForwardSec: 45, theme: 'rose' });

    const target = await restoreOnNewPhone();

    expect(target.settings.get()).toEqual(app.settings.get());
  });

  test('brings back positions and the listening history', async () => {
    await savePosition('a', 750);

    const target = await restoreOnNewPhone();

    expect(await target.database.select().from(positions)).toEqual(
      await app.database.select().from(positions),
    );
  });

  test('brings back the queue, with an episode of an unsubscribed podcast', async () => {
    const target = await restoreOnNewPhone();

    expect(await waitForQueueTitles(target, 3)).toEqual(['b', 'c', 'a']);
  });

  test('keeps the queue order when one feed loads late', async () => {
    const { body } = buildFeed(server, createItems('c'));
    const route = createHeldRoute(Buffer.from(body));
    server.setRoute('/unsubscribed.xml', route.handle);
    const target = await restoreOnNewPhone();
    await waitForQueueTitles(target, 2);

    route.release();

    expect(await waitForQueueTitles(target, 3)).toEqual(['b', 'c', 'a']);
  });

  test('twice while offline keeps the queue order', async () => {
    const target = await restoreOnNewPhone({ networkState: OFFLINE });
    await restoreText(target, await exportText());

    target.platform.network.setState(WIFI);

    expect(await waitForQueueTitles(target, 3)).toEqual(['b', 'c', 'a']);
  });

  test('offline brings back the queue after a restart and reconnection', async () => {
    const offlineApp = await restoreOnNewPhone({ networkState: OFFLINE });
    const target = await offlineApp.restart();

    target.platform.network.setState(WIFI);

    expect(await waitForQueueTitles(target, 3)).toEqual(['b', 'c', 'a']);
  });

  test('offline keeps the queue in the next backup', async () => {
    const target = await restoreOnNewPhone({ networkState: OFFLINE });

    expect(JSON.parse(await exportText(target)).queue).toEqual(
      JSON.parse(await exportText()).queue,
    );
  });

  test('changes nothing when a write fails', async () => {
    await savePosition('a', 750);
    const text = await exportText();
    const target = await createTestApp();
    target.platform.database.failWrites(/"positions"/);

    await expect(restoreText(target, text)).rejects.toThrow();

    expect(await target.database.select().from(podcasts)).toEqual([]);
  });
});

describe('restoring an older backup', () => {
  test('keeps a newer position', async () => {
    await savePosition('a', 100);
    const text = await exportText();
    await savePosition('a', 900);

    await restoreText(app, text);

    const episode = await getEpisodeDetails(app.database, episodeByTitle.a.id);
    expect(episode.positionSec).toBe(900);
  });

  test('keeps a later unsubscription', async () => {
    const text = await exportText();
    await app.library.unsubscribe(podcastId);

    await restoreText(app, text);

    expect((await getPodcast(app.database, podcastId)).subscribed).toBe(false);
  });

  test('appends missing queue entries without duplicates', async () => {
    const text = await exportText();
    await app.queue.remove(episodeByTitle.b.id);

    await restoreText(app, text);

    expect(await listQueueTitles(app)).toEqual(['c', 'a', 'b']);
  });

  test('does not queue an episode that was played since', async () => {
    const text = await exportText();
    await app.queue.clear();
    app.platform.clock.advance(1000);
    await app.library.setPlayed(episodeByTitle.b.id, true);

    await restoreText(app, text);

    expect(await listQueueTitles(app)).toEqual(['c', 'a']);
  });
});

test('a position from a clock a year ahead is restored with the current time', async () => {
  app.platform.clock.advance(365 * 24 * 60 * 60 * 1000);
  await savePosition('a', 750);

  const target = await restoreOnNewPhone();

  const [position] = await target.database.select().from(positions);
  expect(position.updatedAt).toBeLessThanOrEqual(Date.now());
});

test('an oversize file is refused without being read', async () => {
  const file = { size: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(app.backup.readBackup(file)).rejects.toThrow('64 MB');

  expect(file.readBytes).not.toHaveBeenCalled();
});
