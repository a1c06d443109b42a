import { sql } from 'drizzle-orm';
import { getPodcast } from '../../src/storage/podcasts';
import { DISK_FULL_MESSAGE, getUserMessage } from '../../src/utils/errors';
import { buildItems, subscribeToFeed } from '../feeds/feedFixtures';
import { createPausedApp } from '../playback/createPlaybackApp';
import { findInconsistencies } from './support/findInconsistencies';

// The car service logs each of its failed writes.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

/** Makes SQLite itself refuse to grow, so that its own rollback runs. */
const limitPageCount = (app, pageCount) =>
  app.database.run(sql.raw(`pragma max_page_count = ${pageCount}`));

test('a database that cannot grow fails a refresh, and the next one completes it', async () => {
  const { app, publish, refresh, readPodcast } = await subscribeToFeed(
    buildItems(2),
  );
  await limitPageCount(app, 1);
  expect(await publish(buildItems(300))).toEqual({ errorCode: 'diskFull' });

  await limitPageCount(app, 100000);
  await refresh();

  expect(await readPodcast()).toMatchObject({ episodeCount: 300 });
  expect(await findInconsistencies(app)).toEqual([]);
});

test('the app starts on a full disk, and resumes a downloaded episode', async () => {
  const paused = await createPausedApp(600);
  const fileUri = await paused.addDownload(paused.first);
  const app = await paused.restart({
    beforeStart({ platform }) {
      platform.database.failWrites();
      platform.files.failWrites();
    },
  });

  await app.play();

  expect(app.player.getSnapshot()).toMatchObject({
    state: 'playing',
    positionSec: 598,
    track: { url: fileUri },
  });
});

test.each([
  ['changing a setting', app => app.settings.update({ speed: 2 })],
  ['unsubscribing', app => app.library.unsubscribe(app.podcast.id)],
  ['marking played', app => app.library.setPlayed(app.first.id, true)],
  ['queueing', app => app.queue.addLast(app.second.id)],
  ['downloading', app => app.downloads.enqueue(app.second.id)],
  ['adding a feed', app => app.feeds.addFeed('http://127.0.0.1:9/feed')],
])('%s on a full disk names the cause and changes nothing', async (_, act) => {
  const app = await createPausedApp(600);
  const readState = async () => [
    app.settings.get(),
    await getPodcast(app.database, app.podcast.id),
    await app.getStored(app.first),
    await app.getStored(app.second),
  ];
  const expected = await readState();
  app.platform.database.failWrites();

  expect(await act(app).catch(getUserMessage)).toBe(DISK_FULL_MESSAGE);
  expect(await readState()).toEqual(expected);
});
