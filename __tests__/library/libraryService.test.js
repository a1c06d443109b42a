import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { listSubscribedPodcasts } from '../../src/storage/podcastLists';
import { writePositions } from '../../src/storage/positions';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';

let app;
let podcast;
let episodes;

beforeEach(async () => {
  app = await createTestApp();
  podcast = await insertPodcast(app.database);
  episodes = await insertEpisodes(app.database, podcast, 3);
});

const readEpisode = index =>
  getEpisodeDetails(app.database, episodes[index].id);

async function listPlayedMarks() {
  const details = await Promise.all([0, 1, 2].map(readEpisode));
  return details.map(episode => episode.played);
}

function savePosition(index, positionSec) {
  const record = {
    episodeKey: episodes[index].episodeKey,
    positionSec,
    played: false,
  };
  return app.database.transaction(tx =>
    writePositions(tx, [record], Date.now()),
  );
}

test('unsubscribing removes the podcast from the library', async () => {
  await app.library.unsubscribe(podcast.id);

  expect(await listSubscribedPodcasts(app.database)).toEqual([]);
});

test('subscribing again keeps the positions', async () => {
  await savePosition(0, 600);

  await app.library.unsubscribe(podcast.id);
  await app.library.subscribe(podcast.id);

  expect(await readEpisode(0)).toMatchObject({ positionSec: 600 });
});

test('marking an episode played lowers the unplayed count', async () => {
  await app.library.setPlayed(episodes[0].id, true);

  expect(await listSubscribedPodcasts(app.database)).toMatchObject([
    { unplayedCount: 2 },
  ]);
});

test('marking an episode unplayed returns it to the start', async () => {
  await savePosition(0, 1790);
  await app.library.setPlayed(episodes[0].id, true);

  await app.library.setPlayed(episodes[0].id, false);

  expect(await readEpisode(0)).toMatchObject({ played: false, positionSec: 0 });
});

test('marking older episodes played leaves the given one and newer ones', async () => {
  await app.library.markAllPlayed(podcast.id, {
    publishedBefore: episodes[1].publishedAt,
  });

  expect(await listPlayedMarks()).toEqual([false, false, true]);
});

test('undoing Mark all keeps the episodes that were already played', async () => {
  await app.library.setPlayed(episodes[1].id, true);
  const { undo } = await app.library.markAllPlayed(podcast.id);

  await undo();

  expect(await listPlayedMarks()).toEqual([false, true, false]);
});

test('undoing Mark all restores a position', async () => {
  await savePosition(0, 600);
  const { undo } = await app.library.markAllPlayed(podcast.id);

  await undo();

  expect(await readEpisode(0)).toMatchObject({
    played: false,
    positionSec: 600,
  });
});

test('a failed write marks no episode', async () => {
  app.platform.database.failWrites(/outbox/);

  await expect(app.library.markAllPlayed(podcast.id)).rejects.toThrow();

  expect(await listPlayedMarks()).toEqual([false, false, false]);
});
