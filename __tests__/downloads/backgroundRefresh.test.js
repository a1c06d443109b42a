import { listDownloads } from '../../src/storage/downloads';
import { insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import {
  AUDIO_ROUTE,
  buildFeed,
  createHeldRoute,
  enableSkippableTimers,
  WIFI,
} from './support';

const HOUR_MS = 60 * 60 * 1000;
const TASK_DURATION_MS = 25000;

let app, server;

function insertStalePodcast(path, ageHours) {
  const refreshedAt = Date.now() - ageHours * HOUR_MS;
  const items = [{ guid: 'new', publishedAt: Date.now() }];
  server.setRoute(path, buildFeed(server, items));
  return insertPodcast(app.database, {
    feedUrl: server.getUrl(path),
    autoDownload: true,
    lastRefreshedAt: refreshedAt,
    lastAttemptAt: refreshedAt,
  });
}

const runTask = () =>
  app.runBackgroundRefresh({ deadlineAt: Date.now() + TASK_DURATION_MS });

beforeEach(async () => {
  enableSkippableTimers();
  server = await startFixtureServer({ '/audio.mp3': AUDIO_ROUTE });
  app = await createTestApp({ networkState: WIFI, isForeground: false });
});

test('the task ends after a new episode is downloaded', async () => {
  await insertStalePodcast('/feed.xml', 3);

  await runTask();

  expect(await listDownloads(app.database)).toMatchObject([
    { title: 'new', downloadState: 'done' },
  ]);
});

test('the task requests the stalest feed first', async () => {
  await insertStalePodcast('/recent.xml', 3);
  await insertStalePodcast('/stalest.xml', 9);

  await runTask();

  expect(app.platform.requestedUrls[0]).toBe(server.getUrl('/stalest.xml'));
});

test('the task ends at its deadline and keeps an unfinished download', async () => {
  server.setRoute('/audio.mp3', createHeldRoute().handle);
  await insertStalePodcast('/feed.xml', 3);
  const task = runTask();
  await waitUntil(() => server.requests.length === 2);

  jest.advanceTimersByTime(TASK_DURATION_MS);
  await task;

  expect(await listDownloads(app.database)).toMatchObject([
    { downloadState: 'downloading' },
  ]);
});

test('a stalled feed does not keep another feed from downloading', async () => {
  await insertStalePodcast('/feed.xml', 3);
  await insertStalePodcast('/stalled.xml', 9);
  server.setRoute('/stalled.xml', createHeldRoute().handle);

  const task = runTask();
  const [download] = await waitUntil(async () => {
    const downloads = await listDownloads(app.database);
    return downloads[0]?.downloadState === 'done' && downloads;
  });
  jest.advanceTimersByTime(TASK_DURATION_MS);
  await task;

  expect(download.title).toBe('new');
});
