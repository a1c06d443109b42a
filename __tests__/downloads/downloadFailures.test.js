import { waitUntil } from '../support/waitUntil';
import {
  AUDIO,
  AUDIO_ROUTE,
  createHeldRoute,
  downloadEpisode,
  downloadUntilFailed,
  enableSkippableTimers,
  listFileNames,
  OFFLINE,
  readDownload,
  setUpEpisodes,
  waitForAttempts,
  WIFI,
} from './support';

const LOGIN_PAGE = '<!doctype html><title>Sign in</title>';

function closeEarly(_request, response) {
  response.writeHead(200, { 'Content-Length': AUDIO.length });
  response.write(AUDIO.subarray(0, 100), () => response.destroy());
}

beforeEach(enableSkippableTimers);

test.each([
  ['404', 'notFound', { status: 404 }],
  ['401', 'unauthorized', { status: 401 }],
  ['503', 'server', { status: 503 }],
  ['a connection that closes early', 'network', closeEarly],
  ['an empty body', 'wrongFileType', { body: '' }],
  [
    'a login page labeled as audio',
    'wrongFileType',
    { ...AUDIO_ROUTE, body: LOGIN_PAGE },
  ],
])('%s fails as %s and stores no file', async (_name, errorCode, route) => {
  const { app, episode } = await setUpEpisodes({ route });

  const download = await downloadUntilFailed(app, episode);

  expect(download).toMatchObject({ state: 'failed', errorCode });
  expect(await listFileNames(app)).toEqual([]);
});

test('a stalled response fails as timeout', async () => {
  const { app, episode } = await setUpEpisodes({
    route: createHeldRoute().handle,
  });
  app.platform.files.setStallTimeout(50);

  expect((await downloadUntilFailed(app, episode)).errorCode).toBe('timeout');
});

test('a transfer that ends below the HTTP length fails as incomplete', async () => {
  const { app, episode } = await setUpEpisodes();
  const { download } = app.platform.files;
  app.platform.files.download = async request => ({
    ...(await download(request)),
    expectedBytes: AUDIO.length + 1,
  });

  const { errorCode } = await downloadUntilFailed(app, episode);

  expect(errorCode).toBe('incomplete');
});

test('a wrong length in the feed does not fail the download', async () => {
  const { app, addEpisodes } = await setUpEpisodes();
  const [episode] = await addEpisodes([{ audioBytes: 99999999 }]);

  expect((await downloadEpisode(app, episode)).state).toBe('done');
});

test('a failing download is retried three times', async () => {
  const { app, server, episode } = await setUpEpisodes({ route: closeEarly });

  await downloadUntilFailed(app, episode);

  expect(server.requests).toHaveLength(4);
});

test('a download that fails once finishes after the retry delay', async () => {
  const { app, server, episode } = await setUpEpisodes({ route: closeEarly });
  await app.downloads.enqueue(episode.id);
  await waitForAttempts(app, episode, 1);
  server.setRoute('/audio.mp3', AUDIO_ROUTE);

  jest.advanceTimersByTime(2000);
  await app.downloads.waitUntilIdle();

  expect(await readDownload(app, episode)).toMatchObject({
    state: 'done',
    errorCode: null,
  });
});

test('Retry finishes a failed download', async () => {
  const { app, server, episode } = await setUpEpisodes({ route: closeEarly });
  await downloadUntilFailed(app, episode);
  server.setRoute('/audio.mp3', AUDIO_ROUTE);

  await app.downloads.retry(episode.id);
  await app.downloads.waitUntilIdle();

  expect((await readDownload(app, episode)).state).toBe('done');
});

test('losing the connection five times does not use up the retries', async () => {
  const { app, server, episode } = await setUpEpisodes({
    route: createHeldRoute().handle,
  });
  await app.downloads.enqueue(episode.id);

  for (let lossCount = 1; lossCount <= 5; lossCount += 1) {
    app.platform.network.setState(WIFI);
    await waitUntil(() => server.requests.length === lossCount);
    app.platform.network.setState(OFFLINE);
    await app.downloads.waitUntilIdle();
  }

  expect(await readDownload(app, episode)).toMatchObject({
    state: 'queued',
    attemptCount: 0,
  });
});

test('a full disk fails the download at once and keeps other downloads', async () => {
  const { app, episodes } = await setUpEpisodes({ episodeCount: 2 });
  await downloadEpisode(app, episodes[0]);
  app.platform.files.failWrites();

  const download = await downloadEpisode(app, episodes[1]);

  expect(download).toMatchObject({ state: 'failed', errorCode: 'diskFull' });
  expect(await listFileNames(app)).toEqual([`${episodes[0].episodeKey}.mp3`]);
});

test('a failed rename fails as writeFailed', async () => {
  const { app, episode } = await setUpEpisodes();
  app.platform.files.move = () => Promise.reject(new Error('EIO'));

  const { errorCode } = await downloadUntilFailed(app, episode);

  expect(errorCode).toBe('writeFailed');
});

describe('when the database refuses the result', () => {
  async function failWritesDuringDownload() {
    const route = createHeldRoute();
    const setup = await setUpEpisodes({ route: route.handle });
    await setup.app.downloads.enqueue(setup.episode.id);
    await waitUntil(() => setup.server.requests.length === 1);
    setup.app.platform.database.failWrites();
    route.release();
    await setup.app.downloads.waitUntilIdle();
    return setup;
  }

  test('the listener is told the cause once', async () => {
    const { app } = await failWritesDuringDownload();

    expect(app.notices).toEqual([expect.stringContaining('out of storage')]);
  });

  test('the download finishes after writes work again', async () => {
    const { app, episode } = await failWritesDuringDownload();
    app.platform.database.restoreWrites();

    app.platform.lifecycle.setForeground(false);
    app.platform.lifecycle.setForeground(true);
    await app.downloads.waitUntilIdle();

    expect((await readDownload(app, episode)).state).toBe('done');
  });
});
