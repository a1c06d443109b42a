import { eq } from 'drizzle-orm';
import { updatePodcast } from '../../src/storage/podcasts';
import { downloads, episodes } from '../../src/storage/schema';
import { waitUntil } from '../support/waitUntil';
import { createCarApp } from './createCarApp';

let app;
let art;
let zoo;
beforeEach(async () => {
  app = await createCarApp();
  art = await app.addPodcast({ title: 'Art' });
  zoo = await app.addPodcast({ title: 'Zoo' });
});

const getPath = listId => `car/${listId}.json`;

/** Returns a function that lists the paths checked since, as every rebuild does. */
function recordCheckedPaths({ platform }) {
  const spy = jest.spyOn(platform.files, 'exists');
  return () => spy.mock.calls.flat();
}

test('queueing an episode announces only Queue', async () => {
  const queueEpisode = () => app.queue.addLast(art.episodes[0].id);
  expect(await app.listAnnouncedIds(queueEpisode)).toEqual(['queue']);
});

test('marking an episode played announces only its podcast', async () => {
  const markPlayed = () => app.library.setPlayed(art.episodes[0].id, true);
  expect(await app.listAnnouncedIds(markPlayed)).toEqual([art.listId]);
});

test('five minutes of playback announce nothing', async () => {
  await app.playback.playEpisode(art.episodes[0].id);
  await app.platform.player.advance(10);
  const listen = () => app.platform.player.advance(300);
  expect(await app.listAnnouncedIds(listen)).toEqual([]);
});

test("a pause announces Queue and the episode's podcast", async () => {
  await app.playback.playEpisode(art.episodes[0].id);
  await app.platform.player.advance(10);
  await app.waitUntilIdle();
  await app.platform.player.advance(300);
  expect(await app.listAnnouncedIds(app.playback.pause)).toEqual([
    art.listId,
    'queue',
  ]);
});

test("a pause does not rebuild another podcast's list", async () => {
  const listCheckedPaths = recordCheckedPaths(app);
  await app.pauseAt(art.episodes[0], 600);
  expect(listCheckedPaths()).toContain(getPath(art.listId));
  expect(listCheckedPaths()).not.toContain(getPath(zoo.listId));
});

test('an ordinary start-up rebuilds no podcast and announces nothing', async () => {
  let listCheckedPaths;
  app = await app.restart({
    beforeStart: services => (listCheckedPaths = recordCheckedPaths(services)),
  });
  await app.waitUntilIdle();
  expect(listCheckedPaths()).not.toContain(getPath(art.listId));
  expect(app.platform.car.notifiedListIds).toEqual([]);
});

test('after a restart, previewing a podcast announces nothing', async () => {
  app = await app.restart();
  const { id } = await app.addPodcast({ subscribed: false });
  async function loadPreview() {
    await updatePodcast(app.database, id, { title: 'Previewed' });
    app.invalidateTags(['Podcasts']);
  }
  expect(await app.listAnnouncedIds(loadPreview)).toEqual([]);
});

test("an edited episode title reaches the podcast's list", async () => {
  await app.database
    .update(episodes)
    .set({ title: 'Corrected' })
    .where(eq(episodes.id, art.episodes[0].id));
  app.invalidateTags(['Episodes']);
  expect((await app.listTitles(art.listId))[0]).toBe('Corrected');
});

test('a renamed podcast is renamed in Subscriptions', async () => {
  await updatePodcast(app.database, art.id, { title: 'Craft' });
  app.invalidateTags(['Podcasts']);
  expect(await app.listTitles('subscriptions')).toEqual(['Craft', 'Zoo']);
});

test("a deleted download loses its mark in the podcast's list", async () => {
  await app.addDownload(art.episodes[0]);
  await app.waitUntilIdle();
  await app.database.delete(downloads);
  app.invalidateTags(['Episodes']);
  expect((await app.readList(art.listId)).items[0].isDownloaded).toBe(false);
});

test("unsubscribing removes the podcast's row and file", async () => {
  await app.library.unsubscribe(art.id);
  expect(await app.listTitles('subscriptions')).toEqual(['Zoo']);
  expect(await app.platform.files.exists(getPath(art.listId))).toBe(false);
});

test('a position saved just before process death is listed after the restart', async () => {
  await app.playback.playEpisode(art.episodes[0].id);
  await app.platform.player.advance(905);
  await app.waitUntilIdle();
  app = await app.restart();
  expect((await app.readList(art.listId)).items[0].progress).toBe(0.5);
});

test('start-up rebuilds the tree when its files are missing', async () => {
  await app.platform.files.remove('car');
  app = await app.restart();
  expect(await app.listTitles('subscriptions')).toEqual(['Art', 'Zoo']);
  expect(await app.listTitles(zoo.listId)).toHaveLength(3);
});

test('more podcasts than one batch all get a file', async () => {
  for (let index = 0; index < 60; index += 1) {
    await app.addPodcast({}, 0);
  }
  await app.platform.files.remove('car');
  app = await app.restart();
  await app.waitUntilIdle();
  expect(await app.platform.files.list('car')).toHaveLength(62 + 4);
});

test('a list that a full disk blocked is written after the next change', async () => {
  app.platform.files.failWrites();
  await app.library.setPlayed(art.episodes[0].id, true);
  await app.waitUntilIdle();
  app.platform.files.restoreWrites();
  await app.queue.addLast(zoo.episodes[0].id);
  expect((await app.readList(art.listId)).items[0].playedState).toBe('played');
});

test('a change made while its list is being written is not lost', async () => {
  const { files } = app.platform;
  const { writeText } = files;
  jest.spyOn(files, 'writeText').mockImplementationOnce(async (path, text) => {
    await app.library.setPlayed(art.episodes[1].id, true);
    await writeText(path, text);
  });
  await app.library.setPlayed(art.episodes[0].id, true);
  expect((await app.readList(art.listId)).items[1].playedState).toBe('played');
});

test('start-up finishes while the first list is still being written', async () => {
  let finishWrite;
  const writing = new Promise(resolve => (finishWrite = resolve));
  const startedApp = await createCarApp({
    beforeStart: ({ platform }) =>
      jest.spyOn(platform.files, 'writeText').mockReturnValue(writing),
  });
  expect(startedApp.platform.car.notifiedListIds).toEqual([]);
  finishWrite();
});

test('stopping resolves while an update waits for a time slice', async () => {
  const yieldIfDue = jest
    .spyOn(app.slicer, 'yieldIfDue')
    .mockReturnValue(new Promise(() => {}));
  app.invalidateTags(['Episodes']);
  await waitUntil(() => yieldIfDue.mock.calls.length > 0);
  await expect(app.car.stop()).resolves.toBeUndefined();
});
