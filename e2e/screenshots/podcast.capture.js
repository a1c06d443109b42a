import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { openPodcast, runPodcastAction } from '../support/screens';
import {
  capture,
  captureEnd,
  captureSheet,
  captureText,
} from './support/capture';
import { fillLibrary } from './support/sampleLibrary';
import { captureStorageStates } from './support/storageStates';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

test('a subscribed podcast', async ({ device, page }) => {
  await fillLibrary(device);
  await openPodcast(page, 'Long Ago Today');
  await captureText(device, 'subscribed', 'Sugar for the winter', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await captureSheet(device, 'actions', getButton(page, 'Podcast actions'));
  await captureSheet(device, 'order', getButton(page, /^Order and filter/));

  await getButton(page, 'Subscribed').click();
  await captureText(device, 'unsubscribe', 'Remove downloads too?', {
    variants: LARGE_TEXT_VARIANTS,
  });
  await getButton(page, 'Cancel').click();
  await captureEnd(device, 'subscribed-end');

  await getButton(page, 'Search episodes').click();
  await page.getByRole('searchbox').fill('the');
  await capture(device, 'search-results');
  await page.getByRole('searchbox').fill('zebra');
  await captureText(device, 'search-empty', 'No matches');
  await captureStorageStates(device, 'storage');
});

test("a podcast's settings", async ({ device, page }) => {
  await device.subscribe('long-ago-today');
  await openPodcast(page, 'Long Ago Today');
  await runPodcastAction(page, 'Podcast settings');
  await captureText(device, 'settings', 'Skip intro');
  await captureSheet(device, 'settings-speed', getButton(page, /^Speed/));
  await captureSheet(device, 'settings-intro', getButton(page, /^Skip intro/));
  await captureSheet(
    device,
    'settings-limit',
    getButton(page, /^Downloads to keep/),
  );

  await getButton(page, 'Address and password').click();
  await captureText(device, 'feed-address', 'Private feed');
  await page.getByRole('textbox', { name: 'Feed URL' }).fill('not a feed');
  await getButton(page, 'Change feed URL').click();
  await capture(device, 'feed-address-error');
  await getButton(page, 'Back').click();
  await captureText(device, 'discard', 'Discard what you typed?');
});

test('podcasts that are not subscribed', async ({
  device,
  page,
  publisher,
}) => {
  const openShow = slug => device.openLink(publisher.getShow(slug).feedUrl);
  await openShow('field-notes');
  await captureText(device, 'preview', 'Why hedges matter');
  await openShow('old-city');
  await captureText(device, 'right-to-left', 'الحلقة الرابعة');
  publisher.setFaults('plain-maths', ['feedIrregular']);
  await openShow('plain-maths');
  await captureText(device, 'missing-fields', 'An ISO date');
  await runPodcastAction(page, 'Share');
  await captureText(device, 'share', 'Share the feed address?');
  await getButton(page, 'Cancel').click();
  await openShow('back-room');
  await captureText(device, 'password-needed', 'Enter password');
  publisher.setFaults('deep-water', ['feedStalled']);
  await openShow('deep-water');
  await capture(device, 'loading');
  await device.setSwitches({ isOffline: true });
  await openShow('night-shift');
  await captureText(device, 'offline', "Couldn't update this podcast.");
});

test('a failed refresh', async ({ device, page, publisher }) => {
  await device.subscribe('paper-boats');
  await openPodcast(page, 'Paper Boats');
  publisher.setFaults('paper-boats', ['feedGone']);
  await runPodcastAction(page, 'Refresh');
  await captureText(device, 'refresh-error', 'Change feed URL');
});
