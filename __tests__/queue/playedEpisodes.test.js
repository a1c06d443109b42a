import {
  createPlaybackApp,
  createPlayingApp,
} from '../playback/createPlaybackApp';

test('Mark all played during playback starts no episode that it marked', async () => {
  const app = await createPlayingApp(600);
  await app.enqueue(app.second);

  await app.run(() => app.library.markAllPlayed(app.podcast.id));

  expect(app.getState().episodeId).toBeNull();
});

test('an episode marked played just before process death leaves the queue at start-up', async () => {
  const app = await createPlaybackApp();
  await app.enqueue(app.first, app.second);
  await app.library.setPlayed(app.first.id, true);

  const restarted = await app.restart();

  expect(await restarted.listQueuedIds()).toEqual([app.second.id]);
});

describe('a played episode that is queued again', () => {
  async function createAppWithReplay() {
    const app = await createPlayingApp(1799);
    await app.library.setPlayed(app.second.id, true);
    await app.enqueue(app.second, app.third);
    return app;
  }

  test('stays queued after a restart', async () => {
    const app = await (await createAppWithReplay()).restart();

    expect(await app.listQueuedIds()).toEqual([app.second.id, app.third.id]);
  });

  test('plays next', async () => {
    const app = await createAppWithReplay();

    await app.listenFor(1);

    expect(app.getState().episodeId).toBe(app.second.id);
  });
});
