import { createTestPlatform } from '../support/createTestPlatform';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';

const redirectTo = location => ({ status: 302, headers: { location } });

describe('http', () => {
  test('a redirect reports the final URL', async () => {
    const server = await startFixtureServer({
      '/old': redirectTo('/new'),
      '/new': { body: 'feed' },
    });

    const response = await createTestPlatform().http.get(server.getUrl('/old'));

    expect(response.request.responseURL).toBe(server.getUrl('/new'));
  });

  test('a request while offline fails and reaches no server', async () => {
    const server = await startFixtureServer();
    const { http } = createTestPlatform({
      networkState: { isConnected: false },
    });

    await expect(http.get(server.url)).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(server.requests).toEqual([]);
  });

  test("a timeout has the phone's error code", async () => {
    const server = await startFixtureServer({ '/': () => {} });

    await expect(
      createTestPlatform().http.get(server.url, { timeout: 20 }),
    ).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });
});

describe('files.download', () => {
  test('a redirect to another origin drops the Authorization header', async () => {
    const target = await startFixtureServer({ '/': { body: 'audio' } });
    const origin = await startFixtureServer({ '/': redirectTo(target.url) });
    const { files } = createTestPlatform();

    await files.download({
      url: origin.url,
      path: 'audio/episode',
      headers: { Authorization: 'Basic secret' },
    });

    expect(target.requests[0].headers.authorization).toBeUndefined();
    expect(await files.readText('audio/episode')).toBe('audio');
  });

  test('going offline midway rejects', async () => {
    const server = await startFixtureServer({
      '/': (request, response) => response.write('start'),
    });
    const { files, network } = createTestPlatform();

    const download = files.download({ url: server.url, path: 'episode' });
    await waitUntil(() => files.exists('episode'));
    network.setState({ isConnected: false });

    await expect(download).rejects.toThrow('the connection closed');
  });
});

describe('player', () => {
  test('playing to the end emits the events of a real player', async () => {
    const { player } = createTestPlatform();
    const events = [];
    player.subscribe(event => events.push(event.state ?? event.type));

    await player.load({ url: 'https://example.com/a.mp3', durationSec: 2 });
    await player.play();
    await player.advance(2);

    expect(events.join(' ')).toBe(
      'loading paused playing progress ended paused',
    );
  });

  test('a remote command sent during start-up reaches the first subscriber', async () => {
    const { player } = createTestPlatform();
    const listener = jest.fn();

    await player.sendRemote('play');
    player.subscribe(listener);

    expect(listener).toHaveBeenCalledWith({ type: 'remote', command: 'play' });
  });
});
