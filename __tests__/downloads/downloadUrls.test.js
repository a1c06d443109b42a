import { startFixtureServer } from '../support/startFixtureServer';
import { AUDIO_ROUTE, downloadEpisode, setUpEpisodes } from './support';

const addTracking = url => url.replace('://', '://pdst.fm/e/');

/** Sends the requests for `url` to `loopbackUrl`, since tests reach no other host. */
function rerouteDownloads(app, url, loopbackUrl) {
  const { download } = app.platform.files;
  app.platform.files.download = request =>
    download(request.url === url ? { ...request, url: loopbackUrl } : request);
}

test('a URL with a space, an accent and %23 is encoded once', async () => {
  const { app, server, addEpisodes } = await setUpEpisodes();
  server.setRoute('/caf%C3%A9%20no%231.mp3', AUDIO_ROUTE);
  const [episode] = await addEpisodes([
    { audioUrl: server.getUrl('/café no%231.mp3') },
  ]);

  expect((await downloadEpisode(app, episode)).state).toBe('done');
});

test('five redirects between two hosts are followed', async () => {
  const { app, server, addEpisodes } = await setUpEpisodes();
  const servers = [await startFixtureServer(), server];
  let audioUrl = server.getUrl('/audio.mp3');
  for (let index = 0; index < 5; index += 1) {
    const path = `/redirect-${index}`;
    servers[index % 2].setRoute(path, {
      status: 302,
      headers: { Location: audioUrl },
    });
    audioUrl = servers[index % 2].getUrl(path);
  }
  const [episode] = await addEpisodes([{ audioUrl }]);

  expect((await downloadEpisode(app, episode)).state).toBe('done');
});

describe('a URL with a tracking redirect', () => {
  test('is downloaded without a request to the tracker', async () => {
    const { app, server, addEpisodes } = await setUpEpisodes();
    const directUrl = server.getUrl('/audio.mp3');
    const [episode] = await addEpisodes([{ audioUrl: addTracking(directUrl) }]);

    await downloadEpisode(app, episode);

    expect(app.platform.requestedUrls).toEqual([directUrl]);
  });

  test('is used as published when the direct URL fails', async () => {
    const { app, server, addEpisodes } = await setUpEpisodes();
    const audioUrl = addTracking(server.getUrl('/missing.mp3'));
    rerouteDownloads(app, audioUrl, server.getUrl('/audio.mp3'));
    const [episode] = await addEpisodes([{ audioUrl }]);

    expect(await downloadEpisode(app, episode)).toMatchObject({
      state: 'done',
      attemptCount: 0,
    });
  });

  test('is used as published when the setting is off', async () => {
    const { app, server, addEpisodes } = await setUpEpisodes();
    await app.settings.update({ removeTracking: false });
    const audioUrl = addTracking(server.getUrl('/direct.mp3'));
    rerouteDownloads(app, audioUrl, server.getUrl('/audio.mp3'));
    const [episode] = await addEpisodes([{ audioUrl }]);

    await downloadEpisode(app, episode);

    expect(server.requests.map(({ path }) => path)).toEqual(['/audio.mp3']);
  });
});

describe("a private feed's password", () => {
  async function downloadFromPrivateFeed(chooseFeedServer) {
    const audioServer = await startFixtureServer({ '/a.mp3': AUDIO_ROUTE });
    const feedServer = await chooseFeedServer(audioServer);
    const { app, podcast, addEpisodes } = await setUpEpisodes({
      podcast: { feedUrl: feedServer.getUrl('/feed.xml') },
    });
    await app.feeds.addFeed(podcast.feedUrl.replace('://', '://ann:secret@'));
    const [episode] = await addEpisodes([
      { audioUrl: audioServer.getUrl('/a.mp3') },
    ]);
    await downloadEpisode(app, episode);
    return audioServer.requests.find(({ path }) => path === '/a.mp3').headers;
  }

  test("is sent for audio on the feed's host", async () => {
    const headers = await downloadFromPrivateFeed(audioServer => audioServer);

    expect(headers.authorization).toBe(`Basic ${btoa('ann:secret')}`);
  });

  test('is not sent for audio on another host', async () => {
    const headers = await downloadFromPrivateFeed(() => startFixtureServer());

    expect(headers.authorization).toBeUndefined();
  });
});
