import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import { dragBy } from './support/gestures';
import {
  downloadEpisodes,
  getRow,
  openPodcast,
  openSettings,
  openTab,
  playToEnd,
  runEpisodeAction,
  runPodcastAction,
} from './support/screens';

const SLUG = 'paper-boats';
const EPISODE = 'Letters never sent';
const NEW_EPISODE = 'The paper crane';
const ALL_RETRIES_TIMEOUT_MS = 45000;

const getSwitch = (page, name) => page.getByRole('switch', { name });

const expectDownloaded = (page, title) =>
  expect(getRow(page, title)).toHaveAccessibleName(/min · \d+ MB$/);

const expectNoDownloads = page =>
  expect(page.getByText('No downloads yet')).toBeVisible();

async function publishEpisode({ page, publisher }, title) {
  publisher.publishEpisode(SLUG, { title });
  await runPodcastAction(page, 'Refresh');
  await expect(getRow(page, title)).toBeVisible();
}

async function publishWithAutoDownload({ page, publisher }) {
  await getSwitch(page, 'Auto-download').click();
  await publishEpisode({ page, publisher }, NEW_EPISODE);
  await openTab(page, 'Downloads');
}

test.beforeEach(async ({ device, page }) => {
  await device.subscribe(SLUG);
  await openPodcast(page, 'Paper Boats');
});

test('Acceptance check 7: a new episode downloads, and is removed once played', async ({
  device,
  page,
  publisher,
}) => {
  await publishWithAutoDownload({ page, publisher });
  await expectDownloaded(page, NEW_EPISODE);
  await expect(page.getByText('1 episode · removed once played')).toBeVisible();

  await getButton(page, `Play ${NEW_EPISODE}`).click();
  await expect
    .poll(() => device.getAudio())
    .toMatchObject({ isPlaying: true, isFromFile: true });
  await playToEnd(device);

  await expectNoDownloads(page);
  expect(
    await device.evaluate(({ platform }) => platform.files.list('downloads')),
  ).toEqual([]);
});

test('Acceptance check 8: offline, only a downloaded episode plays', async ({
  device,
  page,
  publisher,
}) => {
  await runEpisodeAction(page, EPISODE, 'Download');
  await expect(getRow(page, EPISODE)).toHaveAccessibleName(/Downloaded/);
  await publisher.close();
  await device.restart({ switches: { isOffline: true } });
  await openPodcast(page, 'Paper Boats');

  await getButton(page, `Play ${EPISODE}`).click();
  await expect
    .poll(async () => (await device.getAudio()).positionSec)
    .toBeGreaterThan(1);
  await getButton(page, 'Play The house with two front doors').click();

  await expect(
    page.getByText('Not downloaded and no connection.'),
  ).toBeVisible();
  expect(await device.getAudio()).toMatchObject({
    isPlaying: true,
    isFromFile: true,
  });
});

test('on mobile data, an automatic download waits until Wi-Fi only is off', async ({
  device,
  page,
  publisher,
}) => {
  await device.setSwitches({ isCellular: true });
  await publishWithAutoDownload({ page, publisher });
  await expect(getRow(page, NEW_EPISODE)).toContainText('Waiting for Wi-Fi');

  await openSettings(page);
  await getSwitch(page, 'Auto-download on Wi-Fi only').click();
  await getButton(page, 'Back').click();

  await expectDownloaded(page, NEW_EPISODE);
});

test('low storage pauses an automatic download until space is freed', async ({
  device,
  page,
  publisher,
}) => {
  await device.setSwitches({ isLowStorage: true });
  await publishWithAutoDownload({ page, publisher });
  await expect(page.getByText('Storage is low')).toBeVisible();
  await expect(getRow(page, NEW_EPISODE)).toContainText('Waiting for storage');

  await device.setSwitches({ isBackground: true, isLowStorage: false });
  await device.setSwitches({ isBackground: false });

  await expectDownloaded(page, NEW_EPISODE);
  await expect(page.getByText('Storage is low')).toBeHidden();
});

test('a login page fails with its cause, and Retry downloads the episode', async ({
  page,
  publisher,
}) => {
  publisher.setFaults(SLUG, ['audioLoginPage']);
  await runEpisodeAction(page, EPISODE, 'Download');
  await openTab(page, 'Downloads');
  await expect(getRow(page, EPISODE)).toContainText(
    "The publisher didn't send audio.",
    { timeout: ALL_RETRIES_TIMEOUT_MS },
  );
  publisher.setFaults(SLUG, []);

  await getButton(page, `Retry ${EPISODE}`).click();

  await expectDownloaded(page, EPISODE);
});

test('a running download shows its progress and can be cancelled', async ({
  page,
  publisher,
}) => {
  publisher.setFaults(SLUG, ['audioStalled']);
  await runEpisodeAction(page, EPISODE, 'Download');
  await openTab(page, 'Downloads');
  await expect(getRow(page, EPISODE)).toContainText(/\d MB of \d+ MB/);

  await getButton(page, `Cancel download of ${EPISODE}`).click();

  await expectNoDownloads(page);
});

test('a swipe deletes one of two downloads', async ({ device, page }) => {
  await downloadEpisodes(device, [EPISODE, 'Low tide']);
  await openTab(page, 'Downloads');

  await dragBy(getRow(page, 'Low tide'), { x: -170 });

  await expect(getRow(page, 'Low tide')).toBeHidden();
  await expect(getRow(page, EPISODE)).toBeInViewport({ ratio: 1 });
});

test.describe('unsubscribing asks "Remove downloads too?"', () => {
  async function unsubscribe({ device, page }, choice) {
    await downloadEpisodes(device, [EPISODE]);
    await getButton(page, 'Subscribed').click();
    await page
      .getByRole('alertdialog', { name: 'Remove downloads too?' })
      .getByRole('button', { name: choice })
      .click();
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await openTab(page, 'Downloads');
  }

  test('and Remove downloads deletes them', async ({ device, page }) => {
    await unsubscribe({ device, page }, 'Remove downloads');

    await expectNoDownloads(page);
  });

  test('and Keep downloads keeps them', async ({ device, page }) => {
    await unsubscribe({ device, page }, 'Keep downloads');

    await expectDownloaded(page, EPISODE);
  });
});

test('new episodes join the queue, and the limit removes only unqueued downloads', async ({
  page,
  publisher,
}) => {
  await runPodcastAction(page, 'Podcast settings');
  await getSwitch(page, 'Add to queue').click();
  await getSwitch(page, 'Auto-download').click();
  await getButton(page, 'Downloads to keep, All').click();
  await page.getByRole('radio', { name: 'Latest 1', exact: true }).click();
  await getButton(page, 'Back').click();
  await publishEpisode({ page, publisher }, 'Monday');
  await publishEpisode({ page, publisher }, 'Tuesday');
  await expect(getRow(page, 'Monday')).toHaveAccessibleName(/In queue/);

  await runEpisodeAction(page, 'Monday', 'Remove from queue');
  await publishEpisode({ page, publisher }, 'Wednesday');
  await openTab(page, 'Downloads');

  await expectDownloaded(page, 'Wednesday');
  await expectDownloaded(page, 'Tuesday');
  await expect(getRow(page, 'Monday')).toBeHidden();
});
