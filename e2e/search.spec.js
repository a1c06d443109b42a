import { expect, test } from './support/fixtures';
import { getButton } from './support/account';
import { getRow, openTab, searchFor } from './support/screens';

test('a pasted feed URL opens its podcast and is not sent to the server', async ({
  device,
  page,
  publisher,
  server,
}) => {
  await searchFor(page, publisher.getShow('small-kitchens').feedUrl);

  await getButton(page, 'Open feed').click();

  await expect(getRow(page, 'Everything about onions')).toBeVisible();
  expect(
    device.requests.filter(({ url }) => url.startsWith(server.url)),
  ).toEqual([]);
});

test('searching offline says that it needs a connection', async ({
  device,
  page,
}) => {
  await device.setSwitches({ isOffline: true });

  await searchFor(page, 'history');

  await expect(page.getByText('Search needs a connection.')).toBeVisible();
});

test('a failed search can be retried', async ({ page }) => {
  await page.route('**/search?*', route => route.abort(), { times: 1 });
  await searchFor(page, 'history');
  await expect(page.getByText('Search unavailable, try again.')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(getRow(page, 'Long Ago Today')).toBeVisible();
});

test('the next search after a failure does not show the old error', async ({
  page,
}) => {
  await page.route('**/search?*', route => route.abort(), { times: 1 });
  await searchFor(page, 'history');
  await expect(page.getByText('Search unavailable, try again.')).toBeVisible();

  await page.getByRole('searchbox').fill('kitchens');

  expect(await page.getByText('Search unavailable').count()).toBe(0);
});

test('a result is subscribed from the list, and is then marked', async ({
  page,
}) => {
  await searchFor(page, 'history');

  await getButton(page, 'Subscribe to Long Ago Today').click();

  await expect(getRow(page, 'Long Ago Today')).toContainText('Subscribed');
});

test('subscribing to a result with a dead feed names the cause', async ({
  page,
  publisher,
}) => {
  publisher.setFaults('long-ago-today', ['feedGone']);
  await searchFor(page, 'history');

  await getButton(page, 'Subscribe to Long Ago Today').click();

  await expect(page.getByRole('status')).toHaveText(
    'The publisher has removed this feed.',
  );
});

test('Add a podcast focuses the search field', async ({ page }) => {
  await openTab(page, 'Search');
  await openTab(page, 'Library');

  await getButton(page, 'Add a podcast').click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
