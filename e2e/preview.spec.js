import { expect, test } from './support/fixtures';

const EPISODE_TITLE = 'Letters never sent';

test('subscriptions survive a browser restart', async ({ device }) => {
  await device.subscribe('paper-boats');

  await device.restartBrowser();

  await expect(
    device.page.getByRole('button', { name: /^Paper Boats/ }),
  ).toBeVisible();
});

test('the Offline switch cuts off audio, feeds and the server', async ({
  createDevice,
  publisher,
}) => {
  const device = await createDevice({ hasFrame: true });
  await device.subscribe('paper-boats');
  await device.playEpisode(EPISODE_TITLE);

  await device.page.getByRole('switch', { name: 'Offline' }).check();

  const statuses = await device.evaluate(
    async ({ platform, services }, feedUrl) => {
      const results = await Promise.allSettled([
        platform.http.get(feedUrl),
        services.api.searchDirectory('history', {}),
      ]);
      return results.map(result => result.status);
    },
    publisher.getShow('paper-boats').feedUrl,
  );
  expect(statuses).toEqual(['rejected', 'rejected']);
  expect((await device.getAudio()).isPlaying).toBe(false);
});

test('an episode published from the panel arrives with the background refresh', async ({
  createDevice,
}) => {
  const device = await createDevice({ hasFrame: true });
  const { page } = device;
  await device.subscribe('long-ago-today');

  await page.getByRole('button', { name: 'Publish new episode' }).click();
  await expect(page.getByText('Published “Bonus episode 11”')).toBeVisible();
  await page.getByRole('button', { name: 'Background refresh' }).click();

  await expect(
    page.getByRole('button', { name: /^Long Ago Today.*11 unplayed/ }),
  ).toBeVisible();
});

test('audio behind the tracking redirect plays without internet access', async ({
  device,
  publisher,
}) => {
  await device.evaluate(({ services }) =>
    services.settings.update({ removeTracking: false }),
  );
  await device.subscribe('the-ledger');

  await device.playEpisode('Who pays for free delivery?');

  expect(publisher.requests.map(request => request.url)).toContainEqual(
    expect.stringMatching(/^\/tracker\//),
  );
});
