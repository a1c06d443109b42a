import axios from 'axios';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { createProxy } from '../../dev/proxy/createProxy.mjs';
import { addCleanUp } from '../support/cleanUp';
import { startFixtureServer } from '../support/startFixtureServer';

let publisher;
let privateServer;
let proxy;

beforeEach(async () => {
  publisher = await startFixtureServer({
    '/feed': { body: 'feed', headers: { etag: '"1"', 'set-cookie': 'a=b' } },
    '/old': { status: 301, headers: { location: '/feed' } },
  });
  privateServer = await startFixtureServer({ '/': { body: 'private' } });
  proxy = await listenOnLoopback(
    createProxy({ allowedOrigins: [publisher.url] }),
  );
  addCleanUp(proxy.close);
});

const getThroughProxy = (url, headers) =>
  axios.get(proxy.url, {
    params: { url },
    headers,
    proxy: false,
    validateStatus: null,
  });

test('an allowed target is relayed with its ETag and final URL', async () => {
  const response = await getThroughProxy(publisher.getUrl('/old'));

  expect(response.data).toBe('feed');
  expect(response.headers).toMatchObject({
    etag: '"1"',
    'x-final-url': publisher.getUrl('/feed'),
  });
});

test('conditional request headers reach the publisher', async () => {
  await getThroughProxy(publisher.getUrl('/feed'), { 'If-None-Match': '"1"' });

  expect(publisher.requests[0].headers['if-none-match']).toBe('"1"');
});

test('cookies pass in neither direction', async () => {
  const response = await getThroughProxy(publisher.getUrl('/feed'), {
    Cookie: 'c=d',
  });

  expect(publisher.requests[0].headers.cookie).toBeUndefined();
  expect(response.headers['set-cookie']).toBeUndefined();
});

test.each([
  ['Origin', 'https://example.com'],
  ['Host', 'example.com'],
  ['Sec-Fetch-Site', 'cross-site'],
])('a request with %s: %s is refused', async (name, value) => {
  const response = await getThroughProxy(publisher.getUrl('/feed'), {
    [name]: value,
  });

  expect(response.status).toBe(403);
  expect(publisher.requests).toEqual([]);
});

test.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'])(
  'a private target at %s is refused',
  async hostname => {
    const response = await getThroughProxy(
      privateServer.url.replace('127.0.0.1', hostname),
    );

    expect(response.status).toBe(403);
    expect(privateServer.requests).toEqual([]);
  },
);

test('a redirect to a private target is refused', async () => {
  publisher.setRoute('/old', {
    status: 302,
    headers: { location: privateServer.url },
  });

  const response = await getThroughProxy(publisher.getUrl('/old'));

  expect(response.status).toBe(403);
  expect(privateServer.requests).toEqual([]);
});

test('a URL that is not HTTP is refused', async () => {
  expect((await getThroughProxy('data:,text')).status).toBe(403);
});

test('a publisher that resets the connection gives 502', async () => {
  publisher.setRoute('/feed', request => request.socket.destroy());

  expect((await getThroughProxy(publisher.getUrl('/feed'))).status).toBe(502);
});
