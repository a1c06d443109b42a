import {
  createPausedApp,
  createPlaybackApp,
  createPlayingApp,
} from './createPlaybackApp';

/** Makes the next pull before a resume run `duringPull`. */
const interceptPull = (app, duringPull) =>
  jest.spyOn(app.sync, 'pullBeforeResume').mockImplementationOnce(duringPull);

describe('a position from another device', () => {
  test('seeks a paused player, and writes no record of its own', async () => {
    const app = await createPausedApp(600);

    await app.receivePosition(app.first, { positionSec: 750 });

    expect(app.player.getSnapshot().positionSec).toBe(750);
    expect(await app.getStored(app.first)).toMatchObject({
      positionSec: 750,
      isRemotePosition: true,
    });
  });

  test('never moves a playing player', async () => {
    const app = await createPlayingApp(600);

    await app.receivePosition(app.first, { positionSec: 750 });

    expect(app.player.getSnapshot().positionSec).toBe(600);
  });

  test('for another episode leaves the player alone', async () => {
    const app = await createPausedApp(600);

    await app.receivePosition(app.second, { positionSec: 750 });

    expect(app.getState().positionSec).toBe(600);
  });

  test('that arrives in the pull before a resume decides the start', async () => {
    const app = await createPausedApp(600);
    interceptPull(app, () => app.pullPosition(app.first, { positionSec: 750 }));

    await app.play();

    expect(app.player.getSnapshot().positionSec).toBe(748);
    expect(app.getState().undoPositionSec).toBe(600);
  });

  test('can be undone', async () => {
    const app = await createPausedApp(600);
    await app.receivePosition(app.first, { positionSec: 90 });

    await app.playback.undoJump();

    expect((await app.getStored(app.first)).positionSec).toBe(600);
  });
});

describe('an episode finished on another device', () => {
  const finished = { positionSec: 1800, played: true };

  test('closes in a paused player and stays played after a restart', async () => {
    const paused = await createPausedApp(600);
    await paused.receivePosition(paused.first, finished);

    const app = await paused.restart();

    expect(app.getState().episodeId).toBeNull();
    expect((await app.getStored(app.first)).played).toBe(true);
  });

  test('stays played when the car resumes, which plays the queue instead', async () => {
    const app = await (await createPausedApp(600)).restart();
    await app.enqueue(app.second);
    interceptPull(app, () => app.pullPosition(app.first, finished));

    await app.sendRemote('resume');
    await app.listenFor(5);

    expect(app.getState().episodeId).toBe(app.second.id);
    expect((await app.getStored(app.first)).played).toBe(true);
  });

  test('is passed over when the car starts the queue with it', async () => {
    const app = await createPlaybackApp();
    await app.enqueue(app.first, app.second);
    interceptPull(app, () => app.pullPosition(app.first, finished));

    await app.sendRemote('play');

    expect(app.getState().episodeId).toBe(app.second.id);
  });
});

test('a pause during a slow pull takes effect at once, and no audio starts', async () => {
  const app = await createPlaybackApp();
  let finishPull;
  interceptPull(app, () => new Promise(resolve => (finishPull = resolve)));
  const starting = app.play(app.first);

  await app.playback.pause();
  expect(app.getState().status).toBe('paused');
  finishPull();
  await starting;

  expect(app.player.loadedTracks).toEqual([]);
});
