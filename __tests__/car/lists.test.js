import { MAX_TAB_EPISODES } from '../../src/car/carLists';
import { mergePositions } from '../../src/storage/positions';
import { replaceQueue } from '../../src/storage/queueItems';
import { createCarApp, OFFLINE } from './createCarApp';

const AUTOMOTIVE = { config: { isAutomotive: true } };

async function storeRemotePosition(app, { episodeKey }, positionSec) {
  const record = { episodeKey, positionSec, played: false, updatedAt: 1 };
  await app.database.transaction(tx =>
    mergePositions(tx, [record], { isRemote: true }),
  );
  app.invalidateTags(['Episodes']);
}

test('the root lists Subscriptions, Queue and Downloads', async () => {
  const app = await createCarApp();
  expect((await app.readList('root')).items).toMatchObject([
    { id: 'subscriptions', title: 'Subscriptions', kind: 'list' },
    { id: 'queue', title: 'Queue', kind: 'list' },
    { id: 'downloads', title: 'Downloads', kind: 'list' },
  ]);
});

test.each([
  ['subscriptions', 'No podcasts yet.'],
  ['queue', 'Queue is empty.'],
  ['downloads', 'No downloads.'],
])('on a fresh install, %s says "%s"', async (listId, emptyMessage) => {
  const app = await createCarApp();
  expect(await app.readList(listId)).toMatchObject({ emptyMessage, items: [] });
});

test('Subscriptions lists only subscribed podcasts, by title', async () => {
  const app = await createCarApp();
  await app.addPodcast({ title: 'Zoo' });
  await app.addPodcast({ title: 'art' });
  await app.addPodcast({ title: 'Previewed', subscribed: false });
  expect(await app.listTitles('subscriptions')).toEqual(['art', 'Zoo']);
});

test('a podcast row has its list id, author and artwork', async () => {
  const app = await createCarApp();
  await app.artwork.waitUntilIdle();
  const columns = { title: 'Art', author: 'Ada', artworkPath: 'artwork/a.png' };
  const { listId } = await app.addPodcast(columns);
  expect((await app.readList('subscriptions')).items).toEqual([
    {
      id: listId,
      title: 'Art',
      subtitle: 'Ada',
      artworkPath: 'artwork/a.png',
      kind: 'list',
    },
  ]);
});

test('a podcast with 60 episodes lists the latest 50, newest first', async () => {
  const app = await createCarApp();
  const { listId } = await app.addPodcast({ isOldestFirst: true }, 60);
  expect(await app.listTitles(listId)).toEqual(
    Array.from({ length: 50 }, (_, index) => `Episode ${index + 1}`),
  );
});

test('episode rows carry played state, progress and download state', async () => {
  const app = await createCarApp();
  const { listId, episodes } = await app.addPodcast();
  await app.addDownload(episodes[0]);
  await app.pauseAt(episodes[1], 450);
  await app.library.setPlayed(episodes[2].id, true);
  expect((await app.readList(listId)).items).toMatchObject([
    { playedState: 'unplayed', progress: 0, isDownloaded: true },
    { playedState: 'inProgress', progress: 0.25, isDownloaded: false },
    { playedState: 'played', progress: 1, isDownloaded: false },
  ]);
});

test('an episode paused at 10:00 of 30:00 shows its date and "20 min left"', async () => {
  const app = await createCarApp();
  const publishedAt = new Date(2024, 2, 5).getTime();
  const { listId, episodes } = await app.addPodcast({}, [{ publishedAt }]);
  await app.pauseAt(episodes[0], 600);
  const [item] = (await app.readList(listId)).items;
  expect(item.subtitle).toBe('5 Mar 2024 · 20 min left');
});

test.each([
  [{ lastRefreshedAt: null }, "Episodes load when you're online."],
  [{ refreshErrorCode: 'notFound' }, "Couldn't update this podcast."],
  [{}, 'No episodes yet.'],
])('a podcast with %j and no episodes says "%s"', async (columns, message) => {
  const app = await createCarApp({ networkState: OFFLINE });
  const { listId } = await app.addPodcast(columns, 0);
  expect((await app.readList(listId)).emptyMessage).toBe(message);
});

test('Downloads leaves out a failed download', async () => {
  const app = await createCarApp();
  const { episodes } = await app.addPodcast();
  await app.addDownload(episodes[0], 'failed');
  await app.addDownload(episodes[1]);
  expect(await app.listTitles('downloads')).toEqual(['Episode 2']);
});

test('Queue lists the loaded episode, then the queue in order', async () => {
  const app = await createCarApp();
  const { episodes } = await app.addPodcast();
  await app.queue.addLast(episodes[2].id);
  await app.queue.addLast(episodes[0].id);
  await app.pauseAt(episodes[1], 60);
  expect(await app.listTitles('queue')).toEqual([
    'Episode 2',
    'Episode 3',
    'Episode 1',
  ]);
});

test('a queue beyond the limit lists its first 100 episodes', async () => {
  const app = await createCarApp();
  const { episodes } = await app.addPodcast({}, MAX_TAB_EPISODES + 1);
  const episodeIds = episodes.map(episode => episode.id);
  await replaceQueue(app.database, episodeIds);
  app.invalidateTags(['Episodes']);
  expect((await app.listTitles('queue')).at(-1)).toBe('Episode 100');
});

test('going offline marks the queued episodes that are not downloaded', async () => {
  const app = await createCarApp();
  const { episodes } = await app.addPodcast({ title: 'Art' });
  await app.addDownload(episodes[0]);
  await app.queue.addLast(episodes[0].id);
  await app.queue.addLast(episodes[1].id);
  await app.waitUntilIdle();
  app.platform.network.setState(OFFLINE);
  expect((await app.readList('queue')).items).toMatchObject([
    { subtitle: '30 min · Art' },
    { subtitle: 'Needs a connection · Art' },
  ]);
});

test("on a built-in system, an empty Queue lists another device's episode in progress", async () => {
  const app = await createCarApp(AUTOMOTIVE);
  const { episodes } = await app.addPodcast();
  await storeRemotePosition(app, episodes[1], 600);
  expect(await app.listTitles('queue')).toEqual(['Episode 2']);
});

test('on a built-in system, a queued episode replaces those in progress', async () => {
  const app = await createCarApp(AUTOMOTIVE);
  const { episodes } = await app.addPodcast();
  await storeRemotePosition(app, episodes[1], 600);
  await app.queue.addLast(episodes[2].id);
  expect(await app.listTitles('queue')).toEqual(['Episode 3']);
});

test('on a phone, an empty Queue stays empty with an episode in progress', async () => {
  const app = await createCarApp();
  const { episodes } = await app.addPodcast();
  await storeRemotePosition(app, episodes[1], 600);
  expect(await app.listTitles('queue')).toEqual([]);
});
