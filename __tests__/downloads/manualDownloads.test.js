import { readFileSync } from 'node:fs';
import { listDownloads } from '../../src/storage/downloads';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { waitUntil } from '../support/waitUntil';
import {
  AUDIO,
  AUDIO_ROUTE,
  CELLULAR,
  createHeldRoute,
  downloadEpisode,
  listDownloadTitles,
  listFileNames,
  listNotificationNames,
  OFFLINE,
  readDownload,
  setUpEpisodes,
  waitForState,
  WIFI,
} from './support';

const getProgress = (app, episode) =>
  app.store.getState().downloads.progressById[episode.id];

describe('a download', () => {
  test('stores the audio and its size', async () => {
    const { app, episode } = await setUpEpisodes();

    const download = await downloadEpisode(app, episode);

    expect(download).toMatchObject({ state: 'done', downloadedBytes: 4096 });
    const path = app.platform.files.getAbsolutePath(download.localPath);
    expect(readFileSync(path)).toEqual(AUDIO);
  });

  test('with "../" in its guid and title is named by the key alone', async () => {
    const { app, addEpisodes } = await setUpEpisodes();
    const [episode] = await addEpisodes([
      { sourceId: '../../guid', title: '../../title' },
    ]);

    const { localPath } = await downloadEpisode(app, episode);

    expect(localPath).toBe(`downloads/${episode.episodeKey}.mp3`);
  });

  test('publishes its progress while it runs', async () => {
    const { app, episode } = await setUpEpisodes({
      route: createHeldRoute().handle,
    });

    await app.downloads.enqueue(episode.id);

    expect(await waitUntil(() => getProgress(app, episode))).toEqual({
      receivedBytes: 2048,
      totalBytes: 4096,
    });
  });

  test('shows the notification until it finishes', async () => {
    const { app, episode } = await setUpEpisodes();

    await downloadEpisode(app, episode);

    expect(listNotificationNames(app)).toContain('showDownloadProgress');
    expect(listNotificationNames(app).at(-1)).toBe('hideDownloadProgress');
  });

  test('requested twice is fetched once', async () => {
    const { app, server, episode } = await setUpEpisodes();

    await app.downloads.enqueue(episode.id);
    await downloadEpisode(app, episode);
    await downloadEpisode(app, episode);

    expect(server.requests).toHaveLength(1);
  });

  test('requested on mobile data with little free space runs', async () => {
    const { app, episode } = await setUpEpisodes({
      networkState: CELLULAR,
      freeBytes: 100e6,
    });

    expect((await downloadEpisode(app, episode)).state).toBe('done');
  });

  test('requested offline waits for a connection', async () => {
    const { app, episode } = await setUpEpisodes({ networkState: OFFLINE });
    expect((await downloadEpisode(app, episode)).state).toBe('queued');

    app.platform.network.setState(WIFI);
    await app.downloads.waitUntilIdle();

    expect((await readDownload(app, episode)).state).toBe('done');
  });

  test('keeps its chapters and transcript for offline use', async () => {
    const { app, server, addEpisodes } = await setUpEpisodes();
    server.setRoute('/chapters.json', {
      body: '{"chapters": [{"startTime": 0, "title": "Ice road"}]}',
    });
    server.setRoute('/transcript.vtt', {
      body: 'WEBVTT\n\n00:01.000 --> 00:02.000\nHello.\n',
    });
    const [episode] = await addEpisodes([
      {
        chaptersUrl: server.getUrl('/chapters.json'),
        transcriptUrl: server.getUrl('/transcript.vtt'),
        transcriptType: 'text/vtt',
      },
    ]);
    await downloadEpisode(app, episode);

    const { timedText } = await app.restart({ networkState: OFFLINE });

    expect(await timedText.getChapters(episode.id)).toMatchObject([
      { title: 'Ice road' },
    ]);
    expect(await timedText.getTranscript(episode.id)).toMatchObject([
      { text: 'Hello.' },
    ]);
  });
});

describe('five downloads', () => {
  async function startFive() {
    const route = createHeldRoute();
    const setup = await setUpEpisodes({ route: route.handle, episodeCount: 5 });
    for (const { id } of setup.episodes) {
      await setup.app.downloads.enqueue(id);
    }
    await waitUntil(() => getProgress(setup.app, setup.episodes[2]));
    return { ...setup, route };
  }

  test('run three at a time', async () => {
    const { server } = await startFive();

    expect(server.requests).toHaveLength(3);
  });

  test('all finish', async () => {
    const { app, route } = await startFive();

    route.release();
    await app.downloads.waitUntilIdle();

    const episodes = await listDownloads(app.database);
    expect(episodes.map(episode => episode.downloadState)).toEqual(
      Array(5).fill('done'),
    );
  });

  test('start the fourth when one is cancelled', async () => {
    const { app, episodes } = await startFive();

    await app.downloads.remove(episodes[0].id);
    await waitForState(app, episodes[3], 'downloading');

    expect((await readDownload(app, episodes[4])).state).toBe('queued');
  });
});

describe('removing', () => {
  test('a running download leaves no row and no partial file', async () => {
    const { app, episode } = await setUpEpisodes({
      route: createHeldRoute().handle,
    });
    await app.downloads.enqueue(episode.id);
    await waitUntil(() => getProgress(app, episode));

    await app.downloads.remove(episode.id);
    await app.downloads.waitUntilIdle();

    expect(await readDownload(app, episode)).toBeNull();
    expect(await listFileNames(app)).toEqual([]);
  });

  test('a finished download deletes its file', async () => {
    const { app, episode } = await setUpEpisodes();
    await downloadEpisode(app, episode);

    await app.downloads.remove(episode.id);

    expect(await listFileNames(app)).toEqual([]);
  });

  test('the loaded episode keeps its file until another is loaded', async () => {
    const { app, episodes } = await setUpEpisodes({ episodeCount: 2 });
    await downloadEpisode(app, episodes[0]);
    await app.playback.playEpisode(episodes[0].id);

    await app.downloads.remove(episodes[0].id);
    expect(await listFileNames(app)).toHaveLength(1);
    await app.playback.playEpisode(episodes[1].id);
    await app.downloads.waitUntilIdle();

    expect(await listFileNames(app)).toEqual([]);
  });

  test("one podcast's downloads keeps those of another", async () => {
    const { app, server, podcast, episode } = await setUpEpisodes();
    const [otherEpisode] = await insertEpisodes(
      app.database,
      await insertPodcast(app.database),
      [{ title: 'Other', audioUrl: server.getUrl('/audio.mp3') }],
    );
    await downloadEpisode(app, episode);
    await downloadEpisode(app, otherEpisode);

    await app.downloads.removeForPodcast(podcast.id);

    expect(await listDownloadTitles(app)).toEqual(['Other']);
  });
});

describe('after a restart', () => {
  test('a download that process death interrupted finishes', async () => {
    const { app, server, episode } = await setUpEpisodes({
      route: createHeldRoute().handle,
    });
    await app.downloads.enqueue(episode.id);
    await waitUntil(() => getProgress(app, episode));
    server.setRoute('/audio.mp3', AUDIO_ROUTE);

    const restarted = await app.restart();
    await restarted.downloads.waitUntilIdle();

    expect(await readDownload(restarted, episode)).toMatchObject({
      state: 'done',
      downloadedBytes: 4096,
    });
  });

  test('offline, an interrupted download is queued and its partial file is gone', async () => {
    const { app, episode } = await setUpEpisodes({
      route: createHeldRoute().handle,
    });
    await app.downloads.enqueue(episode.id);
    await waitUntil(() => getProgress(app, episode));

    const restarted = await app.restart({ networkState: OFFLINE });
    await restarted.downloads.waitUntilIdle();

    expect((await readDownload(restarted, episode)).state).toBe('queued');
    expect(await listFileNames(restarted)).toEqual([]);
  });

  test('a download whose file the OS removed has failed with that cause', async () => {
    const { app, episode } = await setUpEpisodes();
    const { localPath } = await downloadEpisode(app, episode);
    await app.platform.files.remove(localPath);

    const restarted = await app.restart();
    await restarted.downloads.waitUntilIdle();

    expect(await readDownload(restarted, episode)).toMatchObject({
      state: 'failed',
      errorCode: 'fileMissing',
      localPath: null,
    });
  });
});

test('a stream whose download finishes continues from the file when the network drops', async () => {
  const { app, episode } = await setUpEpisodes();
  const { player, network, files } = app.platform;
  await app.playback.playEpisode(episode.id);
  await player.advance(20);
  const { localPath } = await downloadEpisode(app, episode);

  network.setState(OFFLINE);
  await player.fail('Connection lost');

  await waitUntil(() => player.getSnapshot().state === 'playing');
  expect(player.getSnapshot().track.url).toBe(files.getUri(localPath));
});
