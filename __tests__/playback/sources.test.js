import { STALL_TIMEOUT_MS } from '../../src/playback/followPlayer';
import {
  createPausedApp,
  createPlaybackApp,
  createPlayingApp,
} from './createPlaybackApp';

const OFFLINE_MESSAGE = 'Not downloaded and no connection.';
const DIRECT_URL = 'https://audio.example.com/episode.mp3';
const TRACKED_URL = 'https://op3.dev/e/audio.example.com/episode.mp3';

const listLoadedUrls = app => app.player.loadedTracks.map(track => track.url);

describe('tracking redirects', () => {
  const first = { audioUrl: TRACKED_URL };

  test('are removed by default', async () => {
    const app = await createPlayingApp(10, { first });

    expect(listLoadedUrls(app)).toEqual([DIRECT_URL]);
  });

  test('are kept with the setting off', async () => {
    const app = await createPlaybackApp({ first });
    await app.settings.update({ removeTracking: false });

    await app.play(app.first);

    expect(listLoadedUrls(app)).toEqual([TRACKED_URL]);
  });

  test('are the fallback when the direct URL fails', async () => {
    const app = await createPlaybackApp({ first });
    app.player.failLoadsWhere(track => track.url === DIRECT_URL);

    await app.play(app.first);

    expect(listLoadedUrls(app)).toEqual([DIRECT_URL, TRACKED_URL]);
    expect(app.getState().status).toBe('playing');
  });

  test('are not used when a working direct stream drops once', async () => {
    const app = await createPlayingApp(600, { first });

    await app.run(app.player.fail);

    expect(listLoadedUrls(app)).toEqual([DIRECT_URL, DIRECT_URL]);
    expect(app.getState()).toMatchObject({
      status: 'playing',
      positionSec: 600,
    });
  });
});

describe('a private feed', () => {
  test.each([
    ['https://private.example.com/1.mp3', { Authorization: 'Basic YW5uOnB3' }],
    ['https://cdn.example.com/1.mp3', {}],
  ])('audio at %s gets the headers %j', async (audioUrl, headers) => {
    const app = await createPlaybackApp({
      podcast: { feedUrl: 'https://private.example.com/feed.xml' },
      first: { audioUrl },
    });
    await app.feeds.addFeed('https://ann:pw@private.example.com/feed.xml');

    await app.play(app.first);

    expect(app.player.getSnapshot().track.headers).toEqual(headers);
  });
});

describe('offline', () => {
  test('an undownloaded episode is refused, and the playing download continues', async () => {
    const app = await createPlaybackApp();
    await app.addDownload(app.first);
    await app.setConnected(false);
    await app.play(app.first);

    await expect(app.play(app.second)).rejects.toMatchObject({
      userMessage: OFFLINE_MESSAGE,
    });
    expect(app.getState()).toMatchObject({
      episodeId: app.first.id,
      status: 'playing',
    });
  });

  test('a stream that fails shows the no-connection message', async () => {
    const app = await createPlayingApp(600);
    await app.setConnected(false);

    await app.run(app.player.fail);

    expect(app.getState()).toMatchObject({
      status: 'error',
      errorMessage: OFFLINE_MESSAGE,
    });
  });

  test('reconnecting clears that message and does not start the audio', async () => {
    const app = await createPlayingApp(600);
    await app.setConnected(false);
    await app.run(app.player.fail);

    await app.setConnected(true);

    expect(app.getState()).toMatchObject({
      status: 'paused',
      errorMessage: null,
    });
  });

  test('a stream whose download has finished continues from the file', async () => {
    const app = await createPlayingApp(600);
    const fileUri = await app.addDownload(app.first);

    await app.setConnected(false);

    expect(app.player.getSnapshot()).toMatchObject({
      state: 'playing',
      positionSec: 600,
      track: { url: fileUri },
    });
  });
});

describe('errors', () => {
  test('a download whose file is missing is streamed', async () => {
    const app = await createPlaybackApp();
    await app.addDownload(app.first);
    await app.platform.files.remove((await app.getStored(app.first)).localPath);

    await app.play(app.first);

    expect(listLoadedUrls(app)).toEqual([app.first.audioUrl]);
  });

  test('a source that keeps failing shows an error and keeps the position', async () => {
    const app = await createPlayingApp(600);
    await app.listenFor(3);
    app.player.failLoadsWhere(() => true);

    await app.run(app.player.fail);

    expect(app.getState()).toMatchObject({
      status: 'error',
      errorMessage: "Couldn't play this episode.",
    });
    expect((await app.getStored(app.first)).positionSec).toBe(603);
  });

  test('Play after an error loads the episode again and resumes', async () => {
    const app = await createPlayingApp(900);
    await app.run(() => app.player.end(900));

    await app.play();

    expect(app.getState()).toMatchObject({
      status: 'playing',
      positionSec: 898,
      errorMessage: null,
    });
  });

  test('Play after an error right at a chosen start position returns to it', async () => {
    const app = await createPlaybackApp();
    await app.play(app.first, { startSec: 600 });
    await app.run(app.player.fail);

    await app.play();

    expect(app.player.getSnapshot().positionSec).toBe(598);
  });

  test('an error while paused does not start the audio', async () => {
    const app = await createPausedApp(600);

    await app.run(app.player.fail);

    expect(app.getState().status).toBe('paused');
    expect(app.player.loadedTracks).toHaveLength(1);
  });

  test('a played episode that fails to load stays played', async () => {
    const app = await createPlayingApp(1800);
    app.player.failLoadsWhere(() => true);

    await app.play(app.first);

    expect((await app.getStored(app.first)).played).toBe(true);
  });

  test('a queued episode that fails to load stays queued', async () => {
    const app = await createPlayingApp(600);
    await app.enqueue(app.second);
    app.player.failLoadsWhere(() => true);

    await app.listenUntil(1800);

    expect(app.getState()).toMatchObject({
      episodeId: app.second.id,
      status: 'error',
    });
    expect(await app.listQueuedIds()).toEqual([app.second.id]);
  });
});

describe('a stall', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
  );
  afterEach(() => jest.useRealTimers());

  test('that outlasts the timeout shows an error', async () => {
    const app = await createPlaybackApp();
    app.player.holdLoads();
    await app.play(app.first);

    await app.run(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));

    expect(app.getState()).toMatchObject({
      status: 'error',
      errorMessage: 'The audio stopped loading.',
    });
  });

  test('that ends in time does not reload the stream', async () => {
    const app = await createPlayingApp(600);
    await app.run(app.player.startBuffering);
    await app.run(app.player.finishBuffering);

    await app.run(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));

    expect(app.getState().status).toBe('playing');
    expect(app.player.loadedTracks).toHaveLength(1);
  });
});
