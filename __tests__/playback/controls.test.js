import {
  createPausedApp,
  createPlaybackApp,
  createPlayingApp,
} from './createPlaybackApp';

describe('remote commands', () => {
  test.each([
    ['skipForward', 645],
    ['skipBack', 590],
    ['previous', 590],
  ])(
    '%s at 600 s with intervals of 10 and 45 s moves to %i s',
    async (command, expectedSec) => {
      const app = await createPlayingApp(600);
      await app.settings.update({ skipBackSec: 10, skipForwardSec: 45 });

      await app.sendRemote(command);

      expect(app.player.getSnapshot().positionSec).toBe(expectedSec);
    },
  );

  test.each(['pause', 'stop', 'playPause'])('%s pauses', async command => {
    const app = await createPlayingApp(600);

    await app.sendRemote(command);

    expect(app.player.getSnapshot().state).toBe('paused');
  });

  test('seek moves to its position', async () => {
    const app = await createPlayingApp(600);

    await app.sendRemote('seek', { positionSec: 120 });

    expect(app.player.getSnapshot().positionSec).toBe(120);
  });

  test('next plays the next queue item and leaves the current one unplayed', async () => {
    const app = await createPlayingApp(600);
    await app.enqueue(app.second);

    await app.sendRemote('next');

    expect(app.getState().episodeId).toBe(app.second.id);
    expect(await app.getStored(app.first)).toMatchObject({
      played: false,
      positionSec: 600,
    });
  });

  test('next with an empty queue says so and keeps playing', async () => {
    const app = await createPlayingApp(600);

    await app.sendRemote('next');

    expect(app.notices).toEqual(['Queue is empty.']);
    expect(app.getState().status).toBe('playing');
  });

  test('next with nextSkipsByTime skips forward', async () => {
    const app = await createPlayingApp(600);
    await app.enqueue(app.second);
    await app.settings.update({ nextSkipsByTime: true });

    await app.sendRemote('next');

    expect(app.getState()).toMatchObject({
      episodeId: app.first.id,
      positionSec: 630,
    });
  });

  test('play with nothing loaded starts the queue', async () => {
    const app = await createPlaybackApp();
    await app.enqueue(app.second);

    await app.sendRemote('play');

    expect(app.getState().episodeId).toBe(app.second.id);
  });

  test('playId is passed on as a car request', async () => {
    const app = await createPlaybackApp();
    const onRequest = jest.fn();
    const mediaId = `episode-${app.first.id}`;
    app.events.on('carRequest', onRequest);

    await app.sendRemote('playId', { mediaId });

    expect(onRequest).toHaveBeenCalledWith({
      type: 'remote',
      command: 'playId',
      mediaId,
    });
  });

  test('connecting to a car does not start the audio', async () => {
    const app = await createPausedApp(600);

    await app.run(() => app.platform.car.setConnected(true));

    expect(app.getState().status).toBe('paused');
  });
});

describe('settings', () => {
  test('skip intervals and skip silence reach the player', async () => {
    const app = await createPlaybackApp();
    const options = { skipBackSec: 5, skipForwardSec: 45, skipSilence: true };

    await app.run(() => app.settings.update(options));

    expect(app.player.getSnapshot().options).toEqual(options);
  });

  test.each([
    [1.5, 1.5],
    [1.2000001, 1.2],
    [0.1, 0.5],
    [9, 3],
  ])('setSpeed(%d) plays at %d', async (rate, expectedRate) => {
    const app = await createPlayingApp(600);

    await app.playback.setSpeed(rate);

    expect(app.player.getSnapshot().rate).toBe(expectedRate);
  });

  test('a speed of 1.5 survives a restart', async () => {
    const playing = await createPlayingApp(600);
    await playing.playback.setSpeed(1.5);
    const app = await playing.restart();

    await app.play();

    expect(app.player.getSnapshot().rate).toBe(1.5);
  });

  test("a podcast's own speed overrides the default", async () => {
    const app = await createPlayingApp(600, { podcast: { speed: 2 } });

    await app.run(() => app.settings.update({ speed: 1.2 }));

    expect(app.player.getSnapshot().rate).toBe(2);
  });

  test('setSpeed on a podcast with its own speed leaves the default alone', async () => {
    const app = await createPlayingApp(600, { podcast: { speed: 2 } });

    await app.playback.setSpeed(1.8);

    expect(app.player.getSnapshot().rate).toBe(1.8);
    expect(app.settings.get().speed).toBe(1);
  });
});

describe('the sleep timer', () => {
  async function createAppWithTimer() {
    const app = await createPlayingApp(600);
    await app.playback.startSleepTimer(1);
    return app;
  }

  test('of 1 minute has halved the volume after 55 s', async () => {
    const app = await createAppWithTimer();

    await app.listenFor(55);

    expect(app.player.getSnapshot()).toMatchObject({
      state: 'playing',
      volume: 0.5,
    });
  });

  test('of 1 minute pauses after 60 s, saves and restores the volume', async () => {
    const app = await createAppWithTimer();

    await app.listenFor(70);

    expect(app.player.getSnapshot()).toMatchObject({
      state: 'paused',
      volume: 1,
    });
    expect(app.getState().sleepTimer).toBeNull();
    expect((await app.getStored(app.first)).positionSec).toBe(660);
  });

  test('does not count paused time', async () => {
    const app = await createAppWithTimer();
    await app.playback.pause();

    await app.listenFor(120);

    expect(app.getState().sleepTimer.remainingSec).toBe(60);
  });

  test('keeps counting in the next episode', async () => {
    const app = await createAppWithTimer();
    await app.listenFor(10);

    await app.play(app.second);
    await app.listenFor(10);

    expect(app.getState().sleepTimer.remainingSec).toBe(40);
  });

  test('cancelled during the fade restores the volume and keeps playing', async () => {
    const app = await createAppWithTimer();
    await app.listenFor(55);

    await app.playback.cancelSleepTimer();
    await app.listenFor(10);

    expect(app.player.getSnapshot()).toMatchObject({
      state: 'playing',
      volume: 1,
    });
  });

  test('at the end of the episode marks it played and leaves the queue waiting', async () => {
    const app = await createPlayingApp(1790);
    await app.enqueue(app.second);
    await app.playback.sleepAtEndOfEpisode();

    await app.listenFor(10);

    expect(app.getState()).toMatchObject({ status: 'idle', sleepTimer: null });
    expect(app.player.getSnapshot().volume).toBe(1);
    expect((await app.getStored(app.first)).played).toBe(true);
    expect(await app.listQueuedIds()).toEqual([app.second.id]);
  });
});

describe('undoing a jump', () => {
  test('returns to the position before several long seeks', async () => {
    const app = await createPlayingApp(750);
    await app.playback.seekTo(1500);
    await app.playback.seekTo(100);

    await app.playback.undoJump();

    expect(app.player.getSnapshot().positionSec).toBe(750);
    expect(app.getState().undoPositionSec).toBeNull();
  });

  test.each([
    ['a seek of 20 s', app => app.playback.seekTo(770)],
    ['a skip of 120 s', app => app.playback.skipForward()],
  ])('is not offered after %s', async (_, move) => {
    const app = await createPlayingApp(750);
    await app.settings.update({ skipForwardSec: 120 });

    await move(app);

    expect(app.getState().undoPositionSec).toBeNull();
  });

  test.each([
    ['a minute of listening', app => app.listenFor(60)],
    ['another episode starts', app => app.play(app.second)],
  ])('is withdrawn after %s', async (_, proceed) => {
    const app = await createPlayingApp(750);
    await app.playback.seekTo(100);

    await proceed(app);

    expect(app.getState().undoPositionSec).toBeNull();
  });
});
