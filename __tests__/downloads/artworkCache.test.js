import { truncateSync } from 'node:fs';
import {
  MAX_ARTWORK_BYTES,
  MAX_CACHE_BYTES,
} from '../../src/downloads/createArtworkCache';
import { getPodcast, updatePodcast } from '../../src/storage/podcasts';
import { insertPodcast } from '../support/builders';
import { waitUntil } from '../support/waitUntil';
import {
  createHeldRoute,
  downloadEpisode,
  listFileNames,
  OFFLINE,
  setUpEpisodes,
  WIFI,
} from './support';

const PNG = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

let app, server, podcast, episode;

async function readArtworkPath({ id } = podcast) {
  await app.artwork.waitUntilIdle();
  return (await getPodcast(app.database, id)).artworkPath;
}

async function publishArtwork(path, route = { body: PNG }) {
  server.setRoute(path, route);
  await updatePodcast(app.database, podcast.id, {
    artworkUrl: server.getUrl(path),
  });
  app.events.emit('refreshFinished');
  return readArtworkPath();
}

beforeEach(async () => {
  ({ app, server, podcast, episode } = await setUpEpisodes());
});

test("a subscribed podcast's artwork is fetched once", async () => {
  const path = await publishArtwork('/a.png');
  await publishArtwork('/a.png');

  expect(await app.platform.files.exists(path)).toBe(true);
  expect(server.requests).toHaveLength(1);
});

test('new artwork replaces the old file', async () => {
  const oldPath = await publishArtwork('/a.png');

  const newPath = await publishArtwork('/b.png');

  expect(newPath).not.toBe(oldPath);
  expect(await listFileNames(app, 'artwork')).toHaveLength(1);
});

test('the old artwork stays when the new one fails', async () => {
  const oldPath = await publishArtwork('/a.png');

  expect(await publishArtwork('/b.png', { status: 404 })).toBe(oldPath);
});

test.each([
  ['an HTML page', Buffer.from('<html></html>')],
  ['an oversize image', Buffer.concat([PNG], MAX_ARTWORK_BYTES + 1)],
])('%s is not cached and shows no message', async (_name, body) => {
  expect(await publishArtwork('/a.png', { body })).toBeNull();
  expect(await listFileNames(app, 'artwork')).toEqual([]);
  expect(app.notices).toEqual([]);
});

test('unsubscribing deletes the artwork', async () => {
  await publishArtwork('/a.png');

  await app.library.unsubscribe(podcast.id);

  expect(await readArtworkPath()).toBeNull();
  expect(await listFileNames(app, 'artwork')).toEqual([]);
});

test('unsubscribing keeps the artwork of a podcast with a download', async () => {
  const path = await publishArtwork('/a.png');
  await downloadEpisode(app, episode);

  await app.library.unsubscribe(podcast.id);

  expect(await readArtworkPath()).toBe(path);
});

test('artwork published offline is fetched on reconnection', async () => {
  app.platform.network.setState(OFFLINE);
  expect(await publishArtwork('/a.png')).toBeNull();

  app.platform.network.setState(WIFI);

  expect(await readArtworkPath()).not.toBeNull();
});

test('a file that the OS removed is fetched again at start-up', async () => {
  await app.platform.files.remove(await publishArtwork('/a.png'));

  app = await app.restart();

  expect(await app.platform.files.exists(await readArtworkPath())).toBe(true);
});

test('a full cache fetches nothing more', async () => {
  const path = await publishArtwork('/a.png');
  truncateSync(app.platform.files.getAbsolutePath(path), MAX_CACHE_BYTES);
  const other = await insertPodcast(app.database, {
    artworkUrl: server.getUrl('/a.png'),
  });

  app.events.emit('refreshFinished');

  expect(await readArtworkPath(other)).toBeNull();
});

test('five images are fetched two at a time', async () => {
  server.setRoute('/a.png', createHeldRoute(PNG).handle);
  for (let count = 0; count < 5; count += 1) {
    await insertPodcast(app.database, { artworkUrl: server.getUrl('/a.png') });
  }

  app.events.emit('refreshFinished');
  await waitUntil(async () => (await listFileNames(app, 'artwork')).length > 1);

  expect(server.requests).toHaveLength(2);
});
