import { expect, test } from './support/fixtures';
import { getButton } from './support/account';
import {
  getEpisodeRows,
  getRow,
  openPodcast,
  runEpisodeAction,
  runPodcastAction,
} from './support/screens';

const NEWEST_TITLE = 'The night the harbour froze';

test.beforeEach(({ device }) =>
  device.subscribe('long-ago-today', 'deep-water'),
);

test('New lists only the episode published after subscribing', async ({
  page,
  publisher,
}) => {
  publisher.publishEpisode('deep-water', { title: 'Fresh from the trench' });
  await getButton(page, 'Library options').click();
  await getButton(page, 'Refresh all').click();

  await getButton(page, 'New · 1').click();

  await expect(getRow(page, 'Fresh from the trench')).toBeVisible();
  await expect(getEpisodeRows(page)).toHaveCount(1);
});

test('Refresh all says when no feed has changed', async ({ page }) => {
  await getButton(page, 'Library options').click();
  await getButton(page, 'Refresh all').click();

  await expect(page.getByRole('status')).toHaveText('No new episodes.');
});

test('the offline notice opens Downloads', async ({ device, page }) => {
  await device.setSwitches({ isOffline: true });

  await getButton(page.getByRole('alert'), 'View').click();

  await expect(page.getByText('No downloads yet')).toBeVisible();
});

test('an empty library offers signing in', async ({ createDevice }) => {
  const { page } = await createDevice();

  await getButton(page, 'I have an account').click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a paused episode appears in In progress and in the history', async ({
  device,
  page,
}) => {
  await device.playEpisode(NEWEST_TITLE, { startSec: 600 });
  await device.sendRemote('pause');

  await getButton(page, 'In progress').click();
  await expect(getRow(page, NEWEST_TITLE)).toHaveAccessibleName(/37 min left/);

  await getButton(page, 'Listening history').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(getRow(page, NEWEST_TITLE)).toBeVisible();
});

test('sorting by title puts Deep Water before Long Ago Today', async ({
  page,
}) => {
  const getLeftEdge = async title =>
    (await getRow(page, title).boundingBox()).x;
  await getButton(page, 'Library options').click();
  await page.getByRole('radio', { name: 'Most unplayed' }).click();
  await expect.poll(() => getLeftEdge('Long Ago Today')).toBeLessThan(50);
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Library options').click();
  await page.getByRole('radio', { name: 'Title' }).click();

  await expect.poll(() => getLeftEdge('Deep Water')).toBeLessThan(50);
});

test('the library is searchable offline', async ({ device, page }) => {
  await device.setSwitches({ isOffline: true });

  await getButton(page, 'Search your library').click();
  await page.getByRole('searchbox').fill('harb');

  await expect(getRow(page, NEWEST_TITLE)).toBeVisible();
  await expect(getButton(page, 'Long Ago Today')).toBeVisible();
});

test('Mark all as played can be undone', async ({ page }) => {
  await openPodcast(page, 'Long Ago Today');
  await runPodcastAction(page, 'Mark all as played');
  await expect(getRow(page, NEWEST_TITLE)).toHaveAccessibleName(/Played/);

  await getButton(page, 'Undo').click();

  await expect(getRow(page, NEWEST_TITLE)).toHaveAccessibleName(/47 min/);
});

test('the unplayed filter hides episodes marked as older', async ({ page }) => {
  await openPodcast(page, 'Long Ago Today');
  await runEpisodeAction(page, NEWEST_TITLE, 'Mark older as played');

  await page.getByRole('button', { name: /^Order and filter/ }).click();
  await page.getByRole('radio', { name: 'Unplayed only' }).click();

  await expect(getEpisodeRows(page)).toHaveCount(1);
});

test('the chosen theme is kept after a restart', async ({ device, page }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Theme, System').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(getButton(page, 'Theme, Dark')).toBeVisible();

  await device.restart();

  await expect(page.getByRole('heading', { name: 'milepost' })).toHaveCSS(
    'color',
    'rgb(240, 232, 220)',
  );
});
