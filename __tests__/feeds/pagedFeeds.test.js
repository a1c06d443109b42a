import { buildFeed, buildItem, subscribeToFeed } from './feedFixtures';

const linkTo = path => `<atom:link rel="next" href="${path}"/>`;
const buildPage = (numbers, nextPath) => ({
  body: buildFeed(
    numbers.map(number => buildItem(number)),
    nextPath && linkTo(nextPath),
  ),
});

async function subscribeToPagedFeed(routes) {
  const fixture = await subscribeToFeed([buildItem(3)], linkTo('/2'));
  Object.entries(routes).forEach(route => fixture.server.setRoute(...route));
  const loadOlder = () =>
    fixture.app.feeds.loadOlderEpisodes(fixture.podcastId);
  return { ...fixture, loadOlder };
}

const OLDER_PAGES = { '/2': buildPage([2], '/3'), '/3': buildPage([1]) };

test('each request loads one older page, until the last', async () => {
  const { loadOlder, readPodcast } = await subscribeToPagedFeed(OLDER_PAGES);
  await loadOlder();
  expect((await readPodcast()).episodeCount).toBe(2);
  await loadOlder();
  expect(await readPodcast()).toMatchObject({
    episodeCount: 3,
    nextPageUrl: null,
  });
});

test('a later refresh keeps older episodes and the paging position', async () => {
  const { server, loadOlder, respondWith, readPodcast } =
    await subscribeToPagedFeed(OLDER_PAGES);
  await loadOlder();
  await respondWith(buildPage([4, 3], '/2'));
  expect(await readPodcast()).toMatchObject({
    episodeCount: 3,
    nextPageUrl: server.getUrl('/3'),
  });
});

test('a first page with no known episode restarts paging', async () => {
  const { server, loadOlder, respondWith, readPodcast } =
    await subscribeToPagedFeed(OLDER_PAGES);
  await loadOlder();
  await respondWith(buildPage([9], '/2'));
  expect((await readPodcast()).nextPageUrl).toBe(server.getUrl('/2'));
});

test('a page of known episodes is passed over', async () => {
  const { loadOlder, readTitles } = await subscribeToPagedFeed({
    ...OLDER_PAGES,
    '/2': buildPage([3], '/3'),
  });
  await loadOlder();
  expect(await readTitles()).toEqual(['Episode 3', 'Episode 1']);
});

test.each([
  ['is empty', buildPage([], '/3')],
  ['links to itself', buildPage([3], '/2')],
])('a page that %s ends paging', async (_, page) => {
  const { loadOlder, readPodcast } = await subscribeToPagedFeed({ '/2': page });
  await loadOlder();
  expect((await readPodcast()).nextPageUrl).toBeNull();
});

test('a page that fails rejects and can be retried', async () => {
  const { server, loadOlder, readPodcast } = await subscribeToPagedFeed({
    '/2': { status: 503 },
  });
  await expect(loadOlder()).rejects.toMatchObject({ code: 'serverError' });
  expect((await readPodcast()).nextPageUrl).toBe(server.getUrl('/2'));
});
