import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/account';
import { expectPlayingFrom } from './support/player';
import {
  getEpisodeRows,
  getRow,
  openPodcast,
  runEpisodeAction,
  runPodcastAction,
} from './support/screens';

const NEWEST_TITLE = 'The night the harbour froze';

async function scrollUntilVisible(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(locator).toBeAttached({ timeout: 500 });
  }).toPass();
}

test.describe('a subscribed podcast', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.subscribe('long-ago-today');
    await openPodcast(page, 'Long Ago Today');
  });

  test('is searchable by episode title', async ({ page }) => {
    await getButton(page, 'Search episodes').click();
    await page.getByRole('searchbox').fill('ferry');

    await expect(getEpisodeRows(page)).toHaveCount(1);
    await expect(getEpisodeRows(page)).toHaveAccessibleName(/The last ferry/);
  });

  test('can list its oldest episode first', async ({ page }) => {
    await page.getByRole('button', { name: /^Order and filter/ }).click();
    await page.getByRole('radio', { name: 'Oldest first' }).click();

    await expect(
      getRow(page, 'The first streetlight in town'),
    ).toBeInViewport();
  });

  test('reports the episodes that a refresh adds', async ({
    page,
    publisher,
  }) => {
    publisher.publishEpisode('long-ago-today');

    await runPodcastAction(page, 'Refresh');

    await expect(page.getByRole('status')).toHaveText('1 new episode.');
  });

  test('shows its title in the bar once scrolled', async ({ page }) => {
    const titles = page
      .getByText('Long Ago Today', { exact: true })
      .filter({ visible: true });
    const titleCount = await titles.count();

    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 300);

    await expect(titles).toHaveCount(titleCount + 1);
  });

  test("plays from a chapter on an episode's screen", async ({
    device,
    page,
  }) => {
    await getRow(page, NEWEST_TITLE).click();

    await getButton(page, 'The ice road, 9:24').click();

    await expectPlayingFrom(device, 564);
  });

  test("keeps an episode's actions on screen when the screen shrinks", async ({
    page,
  }) => {
    await getButton(page, `Actions for ${NEWEST_TITLE}`).click();
    await getButton(page, 'Share').click({ trial: true });

    await page.setViewportSize({ width: 320, height: 568 });

    await expect(getButton(page, 'Share')).toBeInViewport();
  });

  test.describe('with a typed feed URL', () => {
    test.beforeEach(async ({ page }) => {
      await runPodcastAction(page, 'Podcast settings');
      await getButton(page, 'Address and password').click();
      await getField(page, 'Feed URL').fill('typed');
      await getButton(page, 'Back').click();
    });

    test('keeps the text when Back is cancelled', async ({ page }) => {
      await getButton(page, 'Cancel').click();

      await expect(getField(page, 'Feed URL')).toHaveValue('typed');
    });

    test('goes back once the text is discarded', async ({ page }) => {
      await getButton(page, 'Discard').click();

      await expect(getButton(page, 'Address and password')).toBeVisible();
    });
  });

  test('shows the cause of a failed refresh and keeps its episodes', async ({
    page,
    publisher,
  }) => {
    publisher.setFaults('long-ago-today', ['feedHtmlPage']);

    await runPodcastAction(page, 'Refresh');

    await expect(page.getByRole('alert')).toContainText(
      /Couldn't update this podcast\..*Last updated: Today/,
    );
    await expect(getRow(page, NEWEST_TITLE)).toBeVisible();
  });

  test('keeps its played marks when a dead feed URL is replaced', async ({
    page,
    publisher,
  }) => {
    await runEpisodeAction(page, NEWEST_TITLE, 'Mark played');
    publisher.setFaults('long-ago-today', ['oldFeedUrlGone']);
    await runPodcastAction(page, 'Refresh');

    await getButton(page, 'Change feed URL').click();
    await page
      .getByRole('textbox', { name: 'Feed URL' })
      .fill(publisher.getShow('long-ago-today').movedFeedUrl);
    await getButton(page, 'Change feed URL').click();

    await expect(getRow(page, NEWEST_TITLE)).toHaveAccessibleName(/Played/);
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test('a feed link from another app opens its podcast', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl } = publisher.getShow('long-ago-today');

  await device.openLink(`feed:${feedUrl}`);

  await expect(getRow(page, NEWEST_TITLE)).toBeVisible();
});

test('a feed that has never loaded is named by its host', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl } = publisher.getShow('back-room');

  await device.openLink(feedUrl);

  await expect(
    page.getByRole('heading', { name: new URL(feedUrl).host }),
  ).toBeVisible();
});

test('a private feed loads once its password is entered', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl, episodes } = publisher.getShow('back-room');
  await device.openLink(feedUrl);

  await getButton(page, 'Enter password').click();
  await page.getByLabel('User name').fill('supporter');
  await page.getByLabel('Password', { exact: true }).fill('harbour-lights');
  await getButton(page, 'Save password').click();

  await expect(getRow(page, episodes[0].title)).toBeVisible();
});

test('a paged feed loads its older page on request', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl, episodes } = publisher.getShow('field-notes');
  await device.openLink(feedUrl);

  await getButton(page, 'Load older episodes').click();

  await expect(getRow(page, episodes[5].title)).toBeAttached();
});

test('a feed with thousands of episodes scrolls through several pages', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl, episodes } = publisher.getShow('daily-tide');
  await device.openLink(feedUrl);
  await expect(getRow(page, episodes[0].title)).toBeVisible();

  const distantTitles = episodes.slice(200, 260).map(({ title }) => title);
  const name = new RegExp(`^Actions for (${distantTitles.join('|')})$`);
  await scrollUntilVisible(page, page.getByRole('button', { name }).first());

  expect(await getEpisodeRows(page).count()).toBeLessThan(50);
});
