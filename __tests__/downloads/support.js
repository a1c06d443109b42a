import { RETRY_DELAYS_MS } from '../../src/downloads/createDownloadScheduler';
import { getDownload, listDownloads } from '../../src/storage/downloads';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { addCleanUp } from '../support/cleanUp';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';

export const AUDIO = Buffer.concat([Buffer.from('ID3'), Buffer.alloc(4093)]);
export const AUDIO_ROUTE = {
  headers: { 'Content-Type': 'audio/mpeg' },
  body: AUDIO,
};
export const WIFI = { isConnected: true, isWifi: true };
export const CELLULAR = { isConnected: true, isWifi: false };
export const OFFLINE = { isConnected: false, isWifi: false };

/** Timers keep running in real time, and a test can also skip ahead. */
export function enableSkippableTimers() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
  addCleanUp(() => jest.useRealTimers());
}

/** Returns a route that sends the first half of `body`, and the rest on `release()`. */
export function createHeldRoute(body = AUDIO) {
  const half = body.length / 2;
  const responses = [];
  let isReleased = false;
  return {
    handle(_request, response) {
      response.writeHead(200, { 'Content-Length': body.length });
      response.write(body.subarray(0, half));
      if (isReleased) {
        response.end(body.subarray(half));
      } else {
        responses.push(response);
      }
    },
    release() {
      isReleased = true;
      responses.forEach(response => response.end(body.subarray(half)));
    },
  };
}

/** Starts an app with one podcast, whose episodes all use the server's /audio.mp3. */
export async function setUpEpisodes({
  route = AUDIO_ROUTE,
  episodeCount = 1,
  podcast: podcastOverrides,
  ...appOptions
} = {}) {
  const server = await startFixtureServer({ '/audio.mp3': route });
  const app = await createTestApp({ networkState: WIFI, ...appOptions });
  await app.downloads.waitUntilIdle();
  const podcast = await insertPodcast(app.database, podcastOverrides);
  const addEpisodes = overridesList =>
    insertEpisodes(
      app.database,
      podcast,
      overridesList.map(overrides => ({
        audioUrl: server.getUrl('/audio.mp3'),
        ...overrides,
      })),
    );
  const episodes = await addEpisodes(Array(episodeCount).fill({}));
  return { app, server, podcast, episodes, episode: episodes[0], addEpisodes };
}

export const readDownload = (app, episode) =>
  getDownload(app.database, episode.id);

export const waitForState = (app, episode, state) =>
  waitUntil(async () => (await readDownload(app, episode))?.state === state);

export async function downloadEpisode(app, episode) {
  await app.downloads.enqueue(episode.id);
  await app.downloads.waitUntilIdle();
  return readDownload(app, episode);
}

export async function runAutomaticDownloads(app) {
  await app.downloads.startAutomaticDownloads();
  await app.downloads.waitUntilIdle();
}

export const waitForAttempts = (app, episode, attemptCount) =>
  waitUntil(
    async () =>
      (await readDownload(app, episode)).attemptCount === attemptCount,
  );

/** Skips every retry delay. It needs `enableSkippableTimers`. */
export async function downloadUntilFailed(app, episode) {
  await app.downloads.enqueue(episode.id);
  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await waitForAttempts(app, episode, index + 1);
    jest.advanceTimersByTime(delayMs);
  }
  await app.downloads.waitUntilIdle();
  return readDownload(app, episode);
}

export async function listFileNames(app, directory = 'downloads') {
  const entries = await app.platform.files.list(directory);
  return entries.map(entry => entry.name);
}

export async function listDownloadTitles(app) {
  const episodes = await listDownloads(app.database);
  return episodes.map(episode => episode.title).sort();
}

export const listNotificationNames = app =>
  app.platform.notifications.calls.map(call => call.name);

/** Returns an RSS document whose items are `{guid, publishedAt}`. */
export function buildFeed(server, items, title = 'Night Shift') {
  const itemsXml = items.map(
    ({ guid, publishedAt }) => `<item>
      <title>${guid}</title><guid>${guid}</guid>
      <pubDate>${new Date(publishedAt).toUTCString()}</pubDate>
      <enclosure type="audio/mpeg" url="${server.getUrl('/audio.mp3')}?${guid}"/>
    </item>`,
  );
  return {
    body: `<rss version="2.0"><channel><title>${title}</title>${itemsXml.join(
      '',
    )}</channel></rss>`,
  };
}
