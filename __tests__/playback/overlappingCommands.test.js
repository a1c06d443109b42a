import fc from 'fast-check';
import { createPlaybackApp, createPlayingApp } from './createPlaybackApp';

test('rapid taps on two episodes play the last, and give the other no record', async () => {
  const app = await createPlayingApp(600);

  await Promise.all([app.play(app.second), app.play(app.third)]);
  await app.listenFor(1);

  expect(app.player.getSnapshot().track.url).toBe(app.third.audioUrl);
  expect(await app.listPositions()).toMatchObject([
    { episodeKey: app.first.episodeKey, positionSec: 600 },
    { episodeKey: app.third.episodeKey, positionSec: 1 },
  ]);
});

test.each([
  { type: 'progress', positionSec: 1790, durationSec: 1800, bufferedSec: 1800 },
  { type: 'ended', positionSec: 1800, durationSec: 1800 },
])('a late $type event of the previous track changes nothing', async event => {
  const app = await createPlayingApp(1789);
  await app.play(app.second);

  await app.run(() => app.player.emit(event));

  expect(app.getState()).toMatchObject({
    episodeId: app.second.id,
    status: 'playing',
    positionSec: 0,
  });
  expect(await app.getStored(app.second)).toMatchObject({
    positionSec: 0,
    played: false,
  });
});

test('a progress event from before a seek does not move the position back', async () => {
  const app = await createPlayingApp(600);
  await app.playback.seekTo(900);

  await app.run(() =>
    app.player.emit({ type: 'progress', positionSec: 601, durationSec: 1800 }),
  );

  expect(app.getState().positionSec).toBe(900);
});

test('audio that resumes after buffering without a state event is still saved', async () => {
  const app = await createPlayingApp(600);
  await app.run(() => app.player.emit({ type: 'state', state: 'buffering' }));

  await app.listenFor(10);

  expect((await app.getStored(app.first)).positionSec).toBeGreaterThanOrEqual(
    605,
  );
});

const ACTIONS = {
  playFirst: app => app.playback.playEpisode(app.first.id),
  playSecond: app => app.playback.playEpisode(app.second.id),
  playThird: app => app.playback.playEpisode(app.third.id),
  toggle: app => app.playback.togglePlay(),
  skipBack: app => app.playback.skipBack(),
  skipForward: app => app.playback.skipForward(),
  listen: app => app.player.advance(2),
  interrupt: app => app.player.interrupt(),
  fail: app => app.player.fail(),
  lateEnd: app =>
    app.player.emit({ type: 'ended', positionSec: 1800, durationSec: 1800 }),
};

test('overlapping commands and events keep each position within reach of its own start', async () => {
  const maxStepCount = 8;
  const maxDriftSec = maxStepCount * 30;
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS)),
    isAwaited: fc.boolean(),
  });
  const steps = fc.array(step, {
    minLength: maxStepCount,
    maxLength: maxStepCount,
  });

  const property = fc.asyncProperty(steps, async sequence => {
    const app = await createPlaybackApp();
    const starts = new Map([
      [app.first, 300],
      [app.second, 900],
      [app.third, 1500],
    ]);
    for (const [episode, positionSec] of starts) {
      await app.pullPosition(episode, { positionSec });
    }
    await app.play(app.first);

    const running = [];
    for (const { name, isAwaited } of sequence) {
      running.push(ACTIONS[name](app));
      if (isAwaited) {
        await running.at(-1);
      }
    }
    await app.run(() => Promise.all(running));
    await app.run(app.playback.pause);

    for (const [episode, startSec] of starts) {
      const { positionSec } = await app.getStored(episode);
      expect(Math.abs(positionSec - startSec)).toBeLessThanOrEqual(maxDriftSec);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
