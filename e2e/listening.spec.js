import { expect, test } from './support/fixtures';
import { openTab, searchFor } from './support/screens';

test('Acceptance check 1: a fresh install that is offline shows the empty Library', async ({
  createDevice,
}) => {
  const { page } = await createDevice({ switches: { isOffline: true } });

  await expect(page.getByText('No podcasts yet')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Search', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import OPML' })).toBeVisible();
});

test('Acceptance check 2: a guest subscribes to a search result without any sync request', async ({
  device,
  page,
  publisher,
  server,
}) => {
  await searchFor(page, 'history');
  await page.getByRole('button', { name: /^Long Ago Today/ }).click();
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Subscribed' })).toBeVisible();

  await openTab(page, 'Library');
  await page
    .getByRole('button', { name: /^Long Ago Today.*10 unplayed/ })
    .click();

  await expect(
    page.getByRole('button', { name: /^The night the harbour froze/ }),
  ).toBeVisible();
  const otherRequests = device.requests.filter(
    ({ url }) =>
      !url.startsWith(publisher.url) &&
      !url.startsWith(`${server.url}/search?`),
  );
  expect(otherRequests).toEqual([]);
});

test('a stream that ends midway leaves its episode unplayed', async ({
  device,
  page,
  publisher,
}) => {
  publisher.publishEpisode('paper-boats', {
    title: 'Cut short',
    durationSec: 200,
  });
  publisher.setFaults('paper-boats', ['audioEndsMidway']);
  await device.subscribe('paper-boats');
  await device.evaluate(({ services }) => services.playback.setSpeed(3));

  await device.playEpisode('Cut short');

  await expect(page.getByRole('region', { name: 'Mini-player' })).toContainText(
    'The audio stopped before the end.',
    { timeout: 60000 },
  );
  expect(await device.querySql('select played from positions')).toEqual([[0]]);
});
