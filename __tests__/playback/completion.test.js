import {
  createPausedApp,
  createPlaybackApp,
  createPlayingApp,
} from './createPlaybackApp';

describe('the played mark', () => {
  test.each([
    [1769, false],
    [1770, true],
  ])(
    'at %i of 1800 s, played is %s and the audio continues',
    async (positionSec, played) => {
      const app = await createPlayingApp(positionSec);

      expect((await app.getStored(app.first)).played).toBe(played);
      expect(app.getState()).toMatchObject({
        episodeId: app.first.id,
        status: 'playing',
      });
    },
  );

  test('seeking back out of the last 30 s clears it', async () => {
    const app = await createPlayingApp(1780);

    await app.playback.seekTo(900);

    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      positionSec: 900,
    });
  });

  test('a 50 s episode is not marked 1 s before its end', async () => {
    const app = await createPlayingApp(49, { first: { durationSec: 50 } });

    expect((await app.getStored(app.first)).played).toBe(false);
  });

  test('a 50 s episode is marked at its end', async () => {
    const app = await createPlayingApp(50, { first: { durationSec: 50 } });

    expect((await app.getStored(app.first)).played).toBe(true);
  });

  test("a measured 3600 s replaces the feed's 1800 s", async () => {
    const app = await createPlaybackApp();
    app.player.setMediaDuration(3600);
    await app.play(app.first);

    await app.listenUntil(1790);

    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      durationSec: 3600,
    });
  });

  test('unpausing inside the last 30 s continues from the same position', async () => {
    const app = await createPausedApp(1785);

    await app.play();

    expect(app.player.getSnapshot().positionSec).toBe(1785);
  });

  test('a played episode restarts from 0, and listening clears the mark', async () => {
    const app = await createPlayingApp(1800);

    await app.play(app.first);
    await app.listenFor(1);

    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      positionSec: 1,
    });
  });

  test('Mark played on the playing episode keeps the mark and advances', async () => {
    const app = await createPlayingApp(600);
    await app.enqueue(app.second);

    await Promise.all([
      app.library.setPlayed(app.first.id, true),
      app.listenFor(6),
    ]);

    expect((await app.getStored(app.first)).played).toBe(true);
    expect(app.getState().episodeId).toBe(app.second.id);
  });

  test('Undo of Mark played on the playing episode restores its position', async () => {
    const app = await createPlayingApp(600);
    const { undo } = await app.library.setPlayed(app.first.id, true);
    await app.playback.waitUntilIdle();

    await app.run(undo);

    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      positionSec: 600,
    });
  });
});

describe('the end of an episode', () => {
  test('starts the next queued episode and removes it from the queue', async () => {
    const app = await createPlayingApp(1799);
    await app.enqueue(app.second, app.third);

    await app.listenFor(1);

    expect(app.getState()).toMatchObject({
      episodeId: app.second.id,
      status: 'playing',
    });
    expect(await app.listQueuedIds()).toEqual([app.third.id]);
  });

  test('with an empty queue closes the player', async () => {
    const app = await createPlayingApp(1800);

    expect(app.getState()).toMatchObject({ episodeId: null, status: 'idle' });
    expect(app.player.getSnapshot().track).toBeNull();
  });

  test('resumes a half-played next episode', async () => {
    const app = await createPlayingApp(900);
    await app.play(app.second);
    await app.enqueue(app.first);

    await app.listenUntil(1800);

    expect(app.player.getSnapshot().positionSec).toBe(898);
  });

  test('offline continues with the first downloaded item and leaves the others queued', async () => {
    const app = await createPlaybackApp();
    await app.addDownload(app.first);
    await app.addDownload(app.third);
    await app.enqueue(app.second, app.third);
    await app.setConnected(false);
    await app.play(app.first);

    await app.listenUntil(1800);

    expect(app.getState().episodeId).toBe(app.third.id);
    expect(await app.listQueuedIds()).toEqual([app.second.id]);
  });

  test('offline with no download in the queue stops and says why', async () => {
    const app = await createPlaybackApp();
    await app.addDownload(app.first);
    await app.enqueue(app.second);
    await app.setConnected(false);
    await app.play(app.first);

    await app.listenUntil(1800);

    expect(app.getState().episodeId).toBeNull();
    expect(app.notices).toEqual(['Not downloaded and no connection.']);
  });

  test('two quick skips of 30 s with 10 s left complete once and advance', async () => {
    const app = await createPlayingApp(1790);
    await app.enqueue(app.second, app.third);

    await app.run(() =>
      Promise.all([app.playback.skipForward(), app.playback.skipForward()]),
    );

    expect(app.getState()).toMatchObject({
      episodeId: app.second.id,
      positionSec: 0,
    });
    expect((await app.getStored(app.first)).played).toBe(true);
  });

  test('signalled midway is an error that keeps the position, the mark and the queue', async () => {
    const app = await createPlayingApp(900);
    await app.enqueue(app.second);

    await app.run(() => app.player.end(900));

    expect(app.getState()).toMatchObject({
      status: 'error',
      errorMessage: 'The audio stopped before the end.',
    });
    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      positionSec: 900,
    });
    expect(await app.listQueuedIds()).toEqual([app.second.id]);
  });
});

describe('skip intro and outro', () => {
  const podcast = { skipIntroSec: 45, skipOutroSec: 60 };

  test('an unstarted episode starts after the intro', async () => {
    const app = await createPlaybackApp({ podcast });

    await app.play(app.first);

    expect(app.player.getSnapshot().positionSec).toBe(45);
  });

  test('reaching the outro completes the episode', async () => {
    const app = await createPlayingApp(1738, { podcast });

    await app.listenFor(2);

    expect((await app.getStored(app.first)).played).toBe(true);
    expect(app.getState().status).toBe('idle');
  });

  test('seeking into the outro plays it', async () => {
    const app = await createPlayingApp(600, { podcast });

    await app.playback.seekTo(1750);
    await app.listenFor(3);

    expect(app.getState()).toMatchObject({
      status: 'playing',
      positionSec: 1753,
    });
  });

  test('a trailer shorter than both plays whole', async () => {
    const app = await createPlaybackApp({
      podcast,
      first: { durationSec: 90 },
    });

    await app.play(app.first);
    await app.listenFor(40);

    expect(app.getState()).toMatchObject({
      status: 'playing',
      positionSec: 40,
    });
  });
});
