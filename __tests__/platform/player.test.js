import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import { installNativeModules } from './support/installNativeModules';

const EPISODE = {
  url: 'https://audio.example/1.mp3',
  headers: {},
  title: 'The Silk Road',
  artist: 'Old Roads',
  artworkUrl: null,
  durationSec: 1800,
  startSec: 598,
  rate: 1.5,
};

function setUpPlayer(os = 'android') {
  const native = installNativeModules({ os });
  const { createPlayer } = require('../../src/platform/player/createPlayer');
  const player = createPlayer();
  const events = [];
  player.subscribe(event => events.push(event));
  return { ...native, player, events };
}

async function setUpPlayingPlayer() {
  const context = setUpPlayer();
  await context.player.load(EPISODE);
  await context.player.play();
  context.events.length = 0;
  return context;
}

describe('loading', () => {
  test('an episode is loaded paused, at its position and rate', async () => {
    const { player, trackPlayer } = setUpPlayer();
    await player.load(EPISODE);
    expect(trackPlayer.getSnapshot()).toMatchObject({
      state: 'ready',
      track: { url: EPISODE.url, title: 'The Silk Road', duration: 1800 },
      position: 598,
      rate: 1.5,
    });
  });

  test('concurrent first commands set the player up once, for speech', async () => {
    const { player, modules } = setUpPlayer();
    await Promise.all([player.load(EPISODE), player.setVolume(1)]);
    expect(modules.TrackPlayer.setupPlayer.mock.calls).toEqual([
      [expect.objectContaining({ androidAudioContentType: 'speech' })],
    ]);
  });

  test('null artwork is omitted from the track', async () => {
    const { player, trackPlayer } = setUpPlayer('ios');
    await player.load(EPISODE);
    expect(trackPlayer.getSnapshot().track).not.toHaveProperty('artwork');
  });

  test('iOS replaces a track without emptying the native queue', async () => {
    const { player, trackPlayer, modules } = setUpPlayer('ios');
    await player.load(EPISODE);
    await player.load({ ...EPISODE, title: 'The Amber Road' });
    expect(trackPlayer.getSnapshot().track.title).toBe('The Amber Road');
    expect(modules.TrackPlayer.setQueue).not.toHaveBeenCalled();
  });

  test('cached artwork becomes a content URI on Android', async () => {
    const { player, trackPlayer, fileSystem } = setUpPlayer();
    const artworkUrl = `file://${fileSystem.appDirectory}/artwork/a1.png`;
    await player.load({ ...EPISODE, artworkUrl });
    expect(trackPlayer.getSnapshot().track.artwork).toBe(
      'content://app.milepost.artwork/a1.png',
    );
  });

  test('credentials do not follow a redirect to another origin', async () => {
    const cdn = await startFixtureServer({ '/1.mp3': { body: 'audio' } });
    const publisher = await startFixtureServer({
      '/1.mp3': { status: 302, headers: { Location: cdn.getUrl('/1.mp3') } },
    });
    const { player, trackPlayer } = setUpPlayer();
    await player.load({
      ...EPISODE,
      url: publisher.getUrl('/1.mp3'),
      headers: { Authorization: 'Basic c2VjcmV0' },
    });
    const { url, headers } = trackPlayer.getSnapshot().track;
    expect({ url, headers }).toEqual({
      url: cdn.getUrl('/1.mp3'),
      headers: {},
    });
  });

  test('a native error during loading rejects', async () => {
    const { player, trackPlayer, modules } = setUpPlayer();
    modules.TrackPlayer.setRate.mockImplementation(async () =>
      trackPlayer.setState('error', { message: 'Source error' }),
    );
    await expect(player.load(EPISODE)).rejects.toThrow('Source error');
  });

  test("replacing a playing track does not report the old track's pause", async () => {
    const { player, events } = await setUpPlayingPlayer();
    await player.load(EPISODE);
    expect(events.map(event => event.state)).toEqual(['loading', 'paused']);
  });

  test('a native position of 0 before playback starts reads as startSec', async () => {
    const { player, trackPlayer } = setUpPlayer('ios');
    await player.load(EPISODE);
    trackPlayer.reportPosition(0);
    expect((await player.getProgress()).positionSec).toBe(598);
  });

  test('a load after an unawaited unload waits for the native reset', async () => {
    const { player, trackPlayer, modules } = await setUpPlayingPlayer();
    const reset = modules.TrackPlayer.reset.getMockImplementation();
    modules.TrackPlayer.reset.mockImplementation(() =>
      new Promise(resolve => setTimeout(resolve, 20)).then(reset),
    );
    await Promise.all([player.unload(), player.load(EPISODE)]);
    expect(trackPlayer.getSnapshot().track.url).toBe(EPISODE.url);
  });
});

describe('events', () => {
  test('progress while playing is reported in seconds', async () => {
    const { trackPlayer, events } = await setUpPlayingPlayer();
    trackPlayer.reportPosition(600);
    expect(events).toEqual([
      {
        type: 'progress',
        positionSec: 600,
        durationSec: 1800,
        bufferedSec: 600,
      },
    ]);
  });

  test('progress while paused is dropped', async () => {
    const { player, trackPlayer, events } = await setUpPlayingPlayer();
    await player.pause();
    trackPlayer.reportPosition(600);
    expect(events).toEqual([{ type: 'state', state: 'paused' }]);
  });

  test('"ready" after buffering during playback is not a pause', async () => {
    const { trackPlayer, events } = await setUpPlayingPlayer();
    ['buffering', 'ready', 'playing'].forEach(s => trackPlayer.setState(s));
    expect(events.map(event => event.state)).toEqual(['buffering', 'playing']);
  });

  test('buffering after a seek while paused is dropped', async () => {
    const { player, trackPlayer, events } = await setUpPlayingPlayer();
    await player.pause();
    ['buffering', 'ready'].forEach(state => trackPlayer.setState(state));
    expect(events).toEqual([{ type: 'state', state: 'paused' }]);
  });

  test('a system pause without a state event is reported as paused', async () => {
    const { emit, events } = await setUpPlayingPlayer();
    emit('playback-play-when-ready-changed', { playWhenReady: false });
    expect(events).toEqual([{ type: 'state', state: 'paused' }]);
  });

  test('the end of a track carries its position and duration', async () => {
    const { trackPlayer, events } = await setUpPlayingPlayer();
    trackPlayer.reportPosition(1800);
    trackPlayer.setState('ended');
    const ended = await waitUntil(() => events.find(e => e.type === 'ended'));
    expect(ended).toMatchObject({ positionSec: 1800, durationSec: 1800 });
  });

  test('a native error during playback carries its message', async () => {
    const { trackPlayer, events } = await setUpPlayingPlayer();
    trackPlayer.setState('error', { message: 'Source error' });
    expect(events[0]).toEqual({ type: 'error', message: 'Source error' });
  });
});

describe('remote commands', () => {
  test.each([
    ['remote-play', null, { command: 'play' }],
    ['remote-pause', null, { command: 'pause' }],
    ['remote-play-pause', null, { command: 'playPause' }],
    ['remote-stop', null, { command: 'stop' }],
    ['remote-next', null, { command: 'next' }],
    ['remote-previous', null, { command: 'previous' }],
    ['remote-jump-forward', null, { command: 'skipForward' }],
    ['remote-jump-backward', { interval: 15 }, { command: 'skipBack' }],
    ['remote-seek', { position: 9 }, { command: 'seek', positionSec: 9 }],
    ['android-playback-resume', null, { command: 'resume' }],
    [
      'remote-play-id',
      { id: 'episode-7' },
      { command: 'playId', mediaId: 'episode-7' },
    ],
    ['remote-play-search', { query: '' }, { command: 'playSearch', query: '' }],
  ])('%s with %j becomes %j', (name, payload, expected) => {
    const { emit, events } = setUpPlayer();
    emit(name, payload);
    expect(events).toEqual([{ type: 'remote', ...expected }]);
  });

  test('a command before the first subscriber is delivered to it', () => {
    const { emit } = installNativeModules();
    const { createPlayer } = require('../../src/platform/player/createPlayer');
    const player = createPlayer();
    const listener = jest.fn();
    emit('remote-play');
    player.subscribe(listener);
    expect(listener.mock.calls).toEqual([
      [{ type: 'remote', command: 'play' }],
    ]);
  });

  test('iOS gets no listener for an Android event', () => {
    const { modules } = setUpPlayer('ios');
    const names = modules.TrackPlayer.addListener.mock.calls.flat();
    expect(names.filter(name => /android|play-(id|search)/.test(name))).toEqual(
      [],
    );
  });
});

describe('options', () => {
  const SETTINGS = { skipBackSec: 10, skipForwardSec: 45, skipSilence: true };

  test('settings become jump intervals and skip silence', async () => {
    const { player, trackPlayer } = setUpPlayer();
    await player.configure(SETTINGS);
    expect(trackPlayer.getSnapshot().options).toMatchObject({
      backwardJumpInterval: 10,
      forwardJumpInterval: 45,
      android: { androidSkipSilence: true },
    });
  });

  test('a list change repeats every other option', async () => {
    const { player, trackPlayer } = setUpPlayer();
    await player.configure(SETTINGS);
    const { options } = trackPlayer.getSnapshot();
    await player.sendCarUpdate({ changedListIds: ['queue'] });
    expect(trackPlayer.getSnapshot().options).toEqual({
      ...options,
      android: { ...options.android, changedListIds: ['queue'] },
    });
  });
});
