import {
  createPausedApp,
  createPlaybackApp,
  createPlayingApp,
} from './createPlaybackApp';

describe('saving the position', () => {
  test('death after 23 s of listening loses at most 5 s', async () => {
    const app = await createPlayingApp(600);
    await app.listenFor(23);

    const restarted = await app.restart();

    expect(restarted.getState().positionSec).toBeGreaterThanOrEqual(618);
  });

  test('a minute of listening saves 12 times and refreshes no list', async () => {
    const app = await createPlayingApp(600);
    const onSave = jest.fn();
    const onDataChanged = jest.fn();
    app.events.on('positionsChanged', onSave);
    app.events.on('dataChanged', onDataChanged);

    await app.listenFor(60);

    expect(onSave).toHaveBeenCalledTimes(12);
    expect(onDataChanged).not.toHaveBeenCalled();
  });

  test.each([
    ['pausing', app => app.playback.pause()],
    ['a call', app => app.player.interrupt()],
    ['car disconnection', app => app.platform.car.setConnected(false)],
  ])('%s at 10:02 pauses and saves 10:02', async (_, pause) => {
    const app = await createPlayingApp(600);
    await app.run(() => app.platform.car.setConnected(true));
    await app.listenFor(2);

    await app.run(() => pause(app));

    expect(app.getState().status).toBe('paused');
    expect(app.player.getSnapshot().state).toBe('paused');
    expect((await app.getStored(app.first)).positionSec).toBe(602);
  });

  test('backgrounding while playing saves the position', async () => {
    const app = await createPlayingApp(600);
    await app.listenFor(2);

    await app.run(() => app.platform.lifecycle.setForeground(false));

    expect((await app.getStored(app.first)).positionSec).toBe(602);
  });

  test('backgrounding while paused leaves the record and its timestamp alone', async () => {
    const app = await createPausedApp(600);
    const before = await app.listPositions();

    await app.run(() => app.platform.lifecycle.setForeground(false));

    expect(await app.listPositions()).toEqual(before);
  });

  test('an episode paused while it is still loading gets no record', async () => {
    const app = await createPlaybackApp();
    app.player.holdLoads();
    await app.play(app.first);

    await app.run(app.playback.pause);

    expect(await app.listPositions()).toEqual([]);
  });

  test('starting another episode after 2 minutes keeps the position and file of the first', async () => {
    const app = await createPlaybackApp();
    await app.addDownload(app.first);
    await app.play(app.first);
    await app.listenFor(122);

    await app.play(app.second);

    expect(await app.getStored(app.first)).toMatchObject({
      positionSec: 122,
      played: false,
      downloadState: 'done',
    });
  });
});

describe('a failed save', () => {
  async function createAppWithFailingWrites() {
    const app = await createPlayingApp(600);
    app.platform.database.failWrites();
    await app.listenFor(20);
    return app;
  }

  test('is reported once, and the audio continues', async () => {
    const app = await createAppWithFailingWrites();

    expect(app.notices).toEqual([expect.stringContaining('out of storage')]);
    expect(app.getState().status).toBe('playing');
  });

  test('is written later, even after another episode has started', async () => {
    const app = await createAppWithFailingWrites();
    await app.play(app.second);

    app.platform.database.restoreWrites();
    await app.listenFor(5);

    expect((await app.getStored(app.first)).positionSec).toBe(620);
  });

  test('still decides where the episode resumes', async () => {
    const app = await createAppWithFailingWrites();
    await app.play(app.second);

    await app.play(app.first);

    expect(app.player.getSnapshot().positionSec).toBe(618);
  });
});

describe('resuming', () => {
  test.each([
    [600, 598],
    [1, 0],
  ])(
    'Play after a pause at %i s starts at %i s',
    async (pausedSec, startSec) => {
      const app = await createPausedApp(pausedSec);

      await app.play();

      expect(app.player.getSnapshot()).toMatchObject({
        state: 'playing',
        positionSec: startSec,
      });
    },
  );

  test('a restart shows the last episode paused, and loads no audio', async () => {
    const app = await (await createPausedApp(600)).restart();

    expect(app.getState()).toMatchObject({
      episodeId: app.first.id,
      status: 'paused',
      positionSec: 600,
      durationSec: 1800,
    });
    expect(app.player.loadedTracks).toEqual([]);
    expect(app.platform.requestedUrls).toEqual([]);
  });

  test('paused at 10:00, then restarted, Play starts at 9:58', async () => {
    const app = await (await createPausedApp(600)).restart();

    await app.play();

    expect(app.player.getSnapshot().positionSec).toBe(598);
  });

  test('headset play that wakes a killed process resumes, and never saves zero', async () => {
    const killed = await createPausedApp(600);

    const app = await killed.restart({
      beforeStart: ({ platform }) => platform.player.sendRemote('play'),
    });
    await app.playback.waitUntilIdle();

    expect(app.player.getSnapshot()).toMatchObject({
      state: 'playing',
      positionSec: 598,
    });
    expect((await app.getStored(app.first)).positionSec).toBe(600);
  });

  test('a skip before the restored episode has loaded moves where it resumes', async () => {
    const app = await (await createPausedApp(600)).restart();

    await app.playback.skipForward();
    await app.play();

    expect(app.player.getSnapshot().positionSec).toBe(628);
  });

  test('a start position past the end is refused and changes nothing', async () => {
    const app = await createPlayingApp(600);

    await expect(app.play(app.first, { startSec: 7200 })).rejects.toMatchObject(
      { code: 'pastEnd' },
    );

    expect(await app.getStored(app.first)).toMatchObject({
      positionSec: 600,
      played: false,
    });
  });

  test('an explicit start position is used exactly', async () => {
    const app = await createPausedApp(600);

    await app.play(app.first, { startSec: 90 });

    expect(app.player.getSnapshot().positionSec).toBe(90);
  });
});

test('a skip during playback is saved as progress, which sync throttles', async () => {
  const app = await createPlayingApp(600);
  const sources = [];
  app.events.on('positionsChanged', ({ source }) => sources.push(source));

  await app.run(app.playback.skipForward);

  expect(sources).toEqual(['progress']);
});

test('death after 4 s of listening at triple speed loses at most 5 s', async () => {
  const app = await createPlayingApp(600, { podcast: { speed: 3 } });
  await app.listenFor(4);

  const restarted = await app.restart();

  expect(restarted.getState().positionSec).toBeGreaterThanOrEqual(607);
});
