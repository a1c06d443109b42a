import { startFixtureServer } from '../support/startFixtureServer';
import { installNativeModules } from './support/installNativeModules';

const redirectTo = url => ({ status: 301, headers: { Location: url } });

function serveProtectedFeed(request, response) {
  response.writeHead(request.headers.authorization ? 200 : 401);
  response.end('rss');
}

function fetchWithCredentials(url) {
  installNativeModules({ os: 'ios' });
  const { http } = require('../../src/platform/http');
  return http.get(url, { headers: { Authorization: 'Basic c2VjcmV0' } });
}

test('a redirect within the origin keeps the credentials', async () => {
  const server = await startFixtureServer({
    '/old': redirectTo('/feed'),
    '/feed': serveProtectedFeed,
  });
  expect((await fetchWithCredentials(server.getUrl('/old'))).data).toBe('rss');
});

test('a redirect to another origin gets no credentials', async () => {
  const target = await startFixtureServer({ '/feed': serveProtectedFeed });
  const server = await startFixtureServer({
    '/old': redirectTo(target.getUrl('/feed')),
  });
  await expect(
    fetchWithCredentials(server.getUrl('/old')),
  ).rejects.toMatchObject({ status: 401 });
});

test('an endless chain of refusals ends after five repeats', async () => {
  const server = await startFixtureServer({});
  for (let index = 0; index < 10; index += 1) {
    server.setRoute(`/${index}`, (request, response) => {
      const isAuthorized = Boolean(request.headers.authorization);
      response.writeHead(
        isAuthorized ? 302 : 401,
        isAuthorized ? { Location: `/${index + 1}` } : {},
      );
      response.end();
    });
  }
  await expect(fetchWithCredentials(server.getUrl('/0'))).rejects.toMatchObject(
    {
      status: 401,
      request: { responseURL: server.getUrl('/6') },
    },
  );
});
