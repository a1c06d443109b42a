import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import {
  capture,
  captureEnd,
  captureSheet,
  captureText,
} from './support/capture';
import { fillLibrary, refreshAll } from './support/sampleLibrary';
import { captureStorageStates } from './support/storageStates';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

test('a new library', async ({ device, page }) => {
  await captureText(device, 'empty', 'No podcasts yet', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await captureStorageStates(device, 'podcasts');

  await device.subscribe('deep-water');
  await getButton(page, 'New').click();
  await captureText(device, 'new-empty', 'All caught up');
  await getButton(page, 'In progress').click();
  await captureText(device, 'in-progress-empty', 'Nothing in progress');
  await getButton(page, 'Listening history').click();
  await captureText(device, 'history-empty', 'No history yet');
  await captureStorageStates(device, 'history');
});

test('a filled library', async ({ device, page, publisher }) => {
  await fillLibrary(device);
  publisher.publishEpisode('night-shift', { title: 'The first tram out' });
  publisher.publishEpisode('deep-water', { title: 'Fresh from the trench' });
  await refreshAll(device);
  await capture(device, 'podcasts', { variants: MAIN_SCREEN_VARIANTS });
  await captureSheet(device, 'options', getButton(page, 'Library options'));

  await device.subscribe('old-city');
  publisher.setFaults('paper-boats', ['feedGone']);
  await refreshAll(device);
  await captureEnd(device, 'podcasts-end');

  await getButton(page, /^New/).click();
  await captureText(device, 'new', 'The first tram out', {
    variants: LARGE_TEXT_VARIANTS,
  });
  await getButton(page, 'In progress').click();
  await captureText(device, 'in-progress', 'Lighthouse keepers');
  await device.setSwitches({ isOffline: true });
  await captureText(device, 'offline', "You're offline");
  await getButton(page, 'Listening history').click();
  await capture(device, 'history');
});

test('searching the library', async ({ device, page }) => {
  await device.subscribe('long-ago-today', 'night-shift');
  await getButton(page, 'Search your library').click();
  await capture(device, 'search-blank');
  await page.getByRole('searchbox').fill('zebra');
  await captureText(device, 'search-empty', 'No matches');
  await page.getByRole('searchbox').fill('night');
  await captureText(device, 'search-results', 'The night the harbour froze');
  await captureStorageStates(device, 'search');
});

test('a rendering error', async ({ device, page }) => {
  await device.subscribe('deep-water');
  await device.querySql("update episodes set published_at = 'invalid'");
  await getButton(page, /^Deep Water/).click();
  await captureText(device, 'error-boundary', 'Something went wrong');
});
