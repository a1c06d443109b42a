import { getPodcast } from '../../src/storage/podcasts';
import { podcasts, subscriptions } from '../../src/storage/schema';
import { moveSubscription } from '../../src/storage/subscriptions';
import { createTestApp } from '../support/createTestApp';
import { startFixtureServer } from '../support/startFixtureServer';
import { addPodcast, buildFeed, buildItems, FEED_PATH } from './feedFixtures';

const CREDENTIALS = { username: 'member', password: 'sécret:1' };
const USER_INFO = 'member:s%C3%A9cret%3A1@';
const AUTHORIZATION = `Basic ${Buffer.from('member:sécret:1').toString('base64')}`;

const createPrivateRoute = channelXml => (request, response) => {
  const isAuthorized = request.headers.authorization === AUTHORIZATION;
  response.statusCode = isAuthorized ? 200 : 401;
  response.end(isAuthorized ? buildFeed(buildItems(1), channelXml) : '');
};

test('credentials in the URL load the feed and stay out of the database', async () => {
  const { app, server, podcastId, refresh } =
    await addPodcast(createPrivateRoute());
  await app.feeds.addFeed(
    server.getUrl(FEED_PATH).replace('//', `//${USER_INFO}`),
  );
  await app.library.subscribe(podcastId);

  expect(await refresh()).toEqual({ errorCode: null });
  const rows = [
    await app.database.select().from(podcasts),
    await app.database.select().from(subscriptions),
  ];
  expect(JSON.stringify(rows)).not.toMatch(/member|cret/);
});

test('accepted credentials clear the failure and serve later refreshes', async () => {
  const { app, podcastId, refresh, readPodcast } =
    await addPodcast(createPrivateRoute());
  await refresh();
  await app.feeds.setCredentials(podcastId, CREDENTIALS);

  expect(await readPodcast()).toMatchObject({
    episodeCount: 1,
    refreshErrorCode: null,
  });
  expect(await refresh()).toEqual({ errorCode: null });
});

test('refused credentials are reported and not stored', async () => {
  const { app, podcastId } = await addPodcast(createPrivateRoute());
  await expect(
    app.feeds.setCredentials(podcastId, { ...CREDENTIALS, password: 'other' }),
  ).rejects.toMatchObject({ code: 'wrongCredentials' });
  expect(await app.platform.keystore.readAll()).toEqual({});
});

test('credentials for an HTTP feed are refused without a request', async () => {
  const app = await createTestApp();
  const podcastId = await app.feeds.addFeed('http://example.com/feed');
  await expect(
    app.feeds.setCredentials(podcastId, CREDENTIALS),
  ).rejects.toMatchObject({ code: 'insecure' });
  expect(app.platform.requestedUrls).toEqual([]);
});

test.each([
  ['https://example.com/1.mp3', { Authorization: AUTHORIZATION }],
  ['http://example.com/1.mp3', {}],
  ['https://cdn.example.com/1.mp3', {}],
  ['https://example.com:8443/1.mp3', {}],
  ['https://example.com@example.org/1.mp3', {}],
])(
  'a feed on https://example.com gives %s the headers %j',
  async (url, expected) => {
    const app = await createTestApp();
    const podcastId = await app.feeds.addFeed(
      `https://${USER_INFO}example.com/feed`,
    );
    const podcast = await getPodcast(app.database, podcastId);
    expect(
      await app.feeds.getAuthHeaders({ podcastId, ...podcast }, url),
    ).toEqual(expected);
  },
);

test('a feed that moves to another host leaves its credentials behind', async () => {
  const otherServer = await startFixtureServer({
    '/new': { body: buildFeed(buildItems(1)) },
  });
  const { app, podcastId, refresh } = await addPodcast(
    createPrivateRoute(
      `<itunes:new-feed-url>${otherServer.getUrl('/new')}</itunes:new-feed-url>`,
    ),
  );
  await app.feeds.setCredentials(podcastId, CREDENTIALS);
  await refresh();
  await refresh();
  expect(
    otherServer.requests.map(request => request.headers.authorization),
  ).toEqual([undefined, undefined]);
});

test("a podcast that absorbs a private one keeps that one's credentials", async () => {
  const { app, server, podcastId } = await addPodcast(createPrivateRoute());
  await app.feeds.setCredentials(podcastId, CREDENTIALS);
  const movedId = await app.feeds.addFeed(server.getUrl('/old.xml'));

  await app.database.transaction(tx =>
    moveSubscription(tx, movedId, server.getUrl(FEED_PATH)),
  );

  expect(await app.feeds.refreshPodcast(movedId)).toEqual({ errorCode: null });
});
