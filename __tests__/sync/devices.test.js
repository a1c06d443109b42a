import { eq } from 'drizzle-orm';
import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { episodes } from '../../src/storage/schema';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import {
  createGuestApp,
  createSignedInApp,
  listUploadedPositions,
  signIn,
  startTestSyncServer,
} from './support/syncApps';

const HOUR_MS = 3600000;

let server;
let publisher;
beforeEach(async () => {
  server = await startTestSyncServer();
  publisher = await startFixtureServer({
    '/audio.mp3': { body: 'ID3'.padEnd(4096) },
  });
  publishFeed('/news.xml', { Pilot: 0 });
  publishFeed('/talk.xml', { Interview: 0 });
});

function publishFeed(path, publishedAtByTitle) {
  const items = Object.entries(publishedAtByTitle).map(
    ([title, publishedAt]) => `<item>
      <guid>${title}</guid><title>${title}</title>
      <pubDate>${new Date(publishedAt).toUTCString()}</pubDate>
      <enclosure url="${publisher.getUrl(`/audio.mp3?${title}`)}" type="audio/mpeg"/>
    </item>`,
  );
  const body = `<rss><channel><title>${path}</title>${items.join('')}</channel></rss>`;
  publisher.setRoute(path, { body });
}

async function subscribe({ feeds, library }, path) {
  const podcastId = await feeds.addFeed(publisher.getUrl(path));
  await feeds.refreshPodcast(podcastId);
  await library.subscribe(podcastId);
  return podcastId;
}

/** Waits for the episode, because a synced podcast's feed loads afterwards. */
async function readEpisode({ database }, title) {
  const { id } = await waitUntil(() =>
    database.select().from(episodes).where(eq(episodes.title, title)).get(),
  );
  return getEpisodeDetails(database, id);
}

async function startPlaying(app, title) {
  await app.playback.playEpisode((await readEpisode(app, title)).id);
  await app.playback.waitUntilIdle();
}

async function listenAndPause(app, title, positionSec) {
  await startPlaying(app, title);
  await app.platform.player.jumpTo(positionSec);
  await app.playback.pause();
  await app.playback.waitUntilIdle();
  await app.sync.flush();
}

async function listenToEnd(app, title) {
  await startPlaying(app, title);
  await app.platform.player.jumpTo(
    app.platform.player.getSnapshot().durationSec,
  );
  await app.platform.player.end();
  await app.playback.waitUntilIdle();
  await app.sync.flush();
}

test('an episode paused in the car and finished on the phone stays played after the car restarts', async () => {
  let car = await createSignedInApp(server);
  await subscribe(car, '/news.xml');
  await listenAndPause(car, 'Pilot', 600);
  const phone = await createSignedInApp(server);
  await listenToEnd(phone, 'Pilot');

  car = await car.restart({ isForeground: false });
  car.platform.lifecycle.setForeground(false);
  await car.sync.flush();
  await phone.sync.flush();

  expect((await readEpisode(car, 'Pilot')).played).toBe(true);
  expect((await readEpisode(phone, 'Pilot')).played).toBe(true);
});

test('a device that was off while a new episode was played neither uploads nor downloads it', async () => {
  let tablet = await createSignedInApp(server);
  const podcastId = await subscribe(tablet, '/news.xml');
  await tablet.library.updatePreferences(podcastId, { autoDownload: true });
  await tablet.sync.flush();
  tablet.kill();
  const publishedAt = Date.now() + HOUR_MS;
  publishFeed('/news.xml', { Played: publishedAt, Unplayed: publishedAt });
  const phone = await createSignedInApp(server);
  await listenToEnd(phone, 'Played');
  server.requests.length = 0;

  tablet = await tablet.restart({ clockSkewMs: 2 * HOUR_MS });
  await waitUntil(
    async () =>
      (await readEpisode(tablet, 'Unplayed')).downloadState === 'done',
  );
  await tablet.sync.flush();

  expect(listUploadedPositions(server)).toEqual([]);
  expect(publisher.requests.map(({ url }) => url)).not.toContain(
    '/audio.mp3?Played',
  );
});

test('two guests with their own feeds and history both have the union after signing in', async () => {
  const phone = await createGuestApp(server);
  await subscribe(phone, '/news.xml');
  await listenAndPause(phone, 'Pilot', 600);
  const tablet = await createGuestApp(server);
  await subscribe(tablet, '/talk.xml');
  await listenAndPause(tablet, 'Interview', 300);

  await signIn(phone);
  await signIn(tablet);
  await phone.sync.flush();

  for (const device of [phone, tablet]) {
    expect((await readEpisode(device, 'Pilot')).positionSec).toBe(600);
    expect((await readEpisode(device, 'Interview')).positionSec).toBe(300);
  }
});
