import { test } from '../support/fixtures';
import { openTab } from '../support/screens';
import { capture, captureText } from './support/capture';
import { MAIN_SCREEN_VARIANTS } from './support/variants';

const SEARCH_URL = '**/search?*';

test('searching the directory', async ({ device, page, publisher }) => {
  const field = page.getByRole('searchbox');
  await device.subscribe('long-ago-today');
  await openTab(page, 'Search');
  await captureText(device, 'blank', 'Find a podcast');

  await page.route(SEARCH_URL, () => {}, { times: 1 });
  await field.fill('kitchen');
  await capture(device, 'loading');
  await page.route(SEARCH_URL, route => route.abort(), { times: 1 });
  await field.fill('water');
  await captureText(device, 'error', 'Search unavailable');

  await field.fill('history');
  await captureText(device, 'results', 'Harbour Street Audio', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await field.fill('zzqxw');
  await captureText(device, 'empty', 'No podcasts found');
  await field.fill(publisher.getShow('deep-water').feedUrl);
  await captureText(device, 'feed-url', 'Open this feed');
  await field.fill('history');
  await device.setSwitches({ isOffline: true });
  await captureText(device, 'offline', 'Search needs a connection.');
});
