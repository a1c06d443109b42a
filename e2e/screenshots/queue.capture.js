import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { dragBy } from '../support/gestures';
import { getRow, openTab, queueEpisodes } from '../support/screens';
import { capture, captureText } from './support/capture';
import { fillLibrary } from './support/sampleLibrary';
import { captureStorageStates } from './support/storageStates';
import { MAIN_SCREEN_VARIANTS } from './support/variants';

test('the queue', async ({ device, page, publisher }) => {
  await openTab(page, 'Queue');
  await captureText(device, 'empty', 'Queue is empty.');
  await captureStorageStates(device, 'storage');

  await device.subscribe('old-city');
  await queueEpisodes(
    device,
    publisher.getShow('old-city').episodes.map(({ title }) => title),
  );
  await captureText(device, 'right-to-left', 'Up next');
  await getButton(page, 'Clear queue').click();

  await fillLibrary(device);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture(device, 'filled', { variants: MAIN_SCREEN_VARIANTS });
  await device.setSwitches({ isOffline: true });
  await captureText(device, 'offline', "You're offline");
  await device.setSwitches({ isOffline: false });
  await dragBy(getRow(page, 'Everything about onions'), { x: -100 });
  await capture(device, 'swiped');

  await capture(device, 'cleared', {
    async prepare() {
      await queueEpisodes(device, ['Zero']);
      await getButton(page, 'Clear queue').click();
    },
  });
});
