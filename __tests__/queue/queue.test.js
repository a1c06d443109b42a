import { eq } from 'drizzle-orm';
import { UNDO_EXPIRY_MS } from '../../src/library/undo';
import { listQueue } from '../../src/storage/queueItems';
import { episodes } from '../../src/storage/schema';
import { createPlaybackApp } from '../playback/createPlaybackApp';
import { insertEpisodes } from '../support/builders';

async function createAppWithQueue() {
  const app = await createPlaybackApp();
  await app.enqueue(app.first, app.second, app.third);
  return app;
}

const listTitles = async app =>
  (await listQueue(app.database)).map(episode => episode.title);

const toTitles = numbers => numbers.map(number => `Episode ${number}`);

test.each(
  [
    [
      'addLast of a queued episode',
      app => app.queue.addLast(app.first.id),
      [1, 2, 3],
    ],
    [
      'addNext of the last episode',
      app => app.queue.addNext(app.third.id),
      [3, 1, 2],
    ],
    [
      'moving the third to index 0',
      app => app.queue.move(app.third.id, 0),
      [3, 1, 2],
    ],
    [
      'moving the first to index 1',
      app => app.queue.move(app.first.id, 1),
      [2, 1, 3],
    ],
    [
      'moving the first past the end',
      app => app.queue.move(app.first.id, 9),
      [2, 3, 1],
    ],
    ['removing the second', app => app.queue.remove(app.second.id), [1, 3]],
    ['playing the second', app => app.play(app.second), [1, 3]],
    ['clearing', app => app.queue.clear(), []],
  ].map(([name, change, expected]) => ({ name, change, expected })),
)('$name gives $expected', async ({ change, expected }) => {
  const app = await createAppWithQueue();

  await change(app);

  expect(await listTitles(app)).toEqual(toTitles(expected));
});

test('the order survives a restart', async () => {
  const app = await createAppWithQueue();
  await app.queue.move(app.third.id, 0);

  expect(await listTitles(await app.restart())).toEqual(toTitles([3, 1, 2]));
});

test('a failed write rejects and keeps the queue', async () => {
  const app = await createAppWithQueue();
  app.platform.database.failWrites(/insert into queue_items/);

  await expect(app.queue.move(app.third.id, 0)).rejects.toThrow();

  expect(await listTitles(app)).toEqual(toTitles([1, 2, 3]));
});

describe('Undo', () => {
  test('of a removal restores the index', async () => {
    const app = await createAppWithQueue();
    const undo = await app.queue.remove(app.second.id);

    await undo();

    expect(await listTitles(app)).toEqual(toTitles([1, 2, 3]));
  });

  test('of Clear queue keeps an episode that was added since', async () => {
    const app = await createPlaybackApp();
    await app.enqueue(app.second, app.third);
    const undo = await app.queue.clear();
    await app.enqueue(app.first);

    await undo();

    expect(await listTitles(app)).toEqual(toTitles([2, 3, 1]));
  });

  test('of Clear queue leaves out an episode that was deleted since', async () => {
    const app = await createAppWithQueue();
    const undo = await app.queue.clear();
    await app.database.delete(episodes).where(eq(episodes.id, app.second.id));

    await undo();

    expect(await listTitles(app)).toEqual(toTitles([1, 3]));
  });
});

describe('new episodes of a podcast that adds to the queue', () => {
  const insertPending = app =>
    insertEpisodes(app.database, app.podcast, [
      { title: 'Newer', isAutoQueuePending: true },
      { title: 'Older', isAutoQueuePending: true },
    ]);
  const announceRefresh = app =>
    app.events.emit('podcastRefreshed', { podcastId: app.podcast.id });

  test('are appended oldest first', async () => {
    const app = await createPlaybackApp();
    await app.enqueue(app.first);
    await insertPending(app);

    announceRefresh(app);

    expect(await listTitles(app)).toEqual(['Episode 1', 'Older', 'Newer']);
  });

  test('are not added again after removal', async () => {
    const app = await createPlaybackApp();
    await insertPending(app);
    announceRefresh(app);
    await app.queue.clear();

    announceRefresh(app);

    expect(await listTitles(app)).toEqual([]);
  });

  test('are added at start-up if the process died first', async () => {
    const app = await createPlaybackApp();
    await insertPending(app);

    expect(await listTitles(await app.restart())).toEqual(['Older', 'Newer']);
  });

  test('are left out when already played on another device', async () => {
    const app = await createPlaybackApp();
    const [newer] = await insertPending(app);
    await app.pullPosition(newer, { positionSec: 1800, played: true });

    announceRefresh(app);

    expect(await listTitles(app)).toEqual(['Older']);
  });
});

describe('a queued episode', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
  );
  afterEach(() => jest.useRealTimers());

  test('finished on another device leaves the queue', async () => {
    const app = await createAppWithQueue();

    await app.pullPosition(app.second, { positionSec: 1800, played: true });

    expect(await listTitles(app)).toEqual(toTitles([1, 3]));
  });

  test('marked played leaves the queue once Undo has expired', async () => {
    const app = await createAppWithQueue();
    await app.library.setPlayed(app.second.id, true);

    jest.advanceTimersByTime(UNDO_EXPIRY_MS);

    expect(await listTitles(app)).toEqual(toTitles([1, 3]));
  });

  test('marked played and then undone keeps its index', async () => {
    const app = await createAppWithQueue();
    const { undo } = await app.library.setPlayed(app.second.id, true);
    await undo();

    jest.advanceTimersByTime(UNDO_EXPIRY_MS);

    expect(await listTitles(app)).toEqual(toTitles([1, 2, 3]));
  });
});
