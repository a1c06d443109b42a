import { getDownload } from '../../src/storage/downloads';
import { updateEpisode } from '../../src/storage/feedEpisodes';
import { moveSubscription } from '../../src/storage/subscriptions';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createPlaybackApp, createPlayingApp } from './createPlaybackApp';

const replaceGuid = app =>
  app.database.transaction(tx =>
    updateEpisode(tx, app.podcast, app.first, { sourceId: 'replaced' }),
  );

/** Adds a podcast that has a copy of the first episode. */
async function insertCopy({ database, first }) {
  const podcast = await insertPodcast(database, { subscribed: false });
  const [copy] = await insertEpisodes(database, podcast, [
    { sourceId: first.sourceId },
  ]);
  return copy;
}

/** Moves the copy's podcast onto the URL of the app's, which it absorbs. */
const mergeInto = (app, copy) =>
  app.database.transaction(tx =>
    moveSubscription(tx, copy.podcastId, app.podcast.feedUrl),
  );

describe('a playing episode whose guid is replaced', () => {
  test('keeps saving its position', async () => {
    const app = await createPlayingApp(600);
    await replaceGuid(app);

    await app.listenFor(5);

    expect(await app.getStored(app.first)).toMatchObject({ positionSec: 605 });
  });

  test('can be marked played', async () => {
    const app = await createPlayingApp(600);
    await replaceGuid(app);
    await app.listenFor(2);

    await app.run(() => app.library.setPlayed(app.first.id, true));

    expect(app.getState().episodeId).toBeNull();
  });
});

describe('when its podcast is merged into another', () => {
  test('the playing episode keeps saving its position', async () => {
    const app = await createPlayingApp(600);
    await mergeInto(app, await insertCopy(app));

    await app.listenFor(5);

    expect(await app.getStored(app.first)).toMatchObject({ positionSec: 605 });
  });

  test('the paused episode is restored after a restart', async () => {
    const app = await createPlayingApp(600);
    await app.run(app.playback.pause);
    await mergeInto(app, await insertCopy(app));

    const restarted = await app.restart();

    expect(restarted.getState()).toMatchObject({ positionSec: 600 });
  });

  test("a finished download is kept over the copy's waiting one", async () => {
    const app = await createPlaybackApp();
    await app.setConnected(false);
    const copy = await insertCopy(app);
    await app.downloads.enqueue(copy.id);
    await app.addDownload(app.first);

    await mergeInto(app, copy);

    expect(await getDownload(app.database, app.first.id)).toMatchObject({
      state: 'done',
    });
  });
});
