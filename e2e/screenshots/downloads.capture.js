import { test } from '../support/fixtures';
import { openTab } from '../support/screens';
import { capture, captureEnd, captureText } from './support/capture';
import { fillLibrary, refreshAll } from './support/sampleLibrary';
import { captureStorageStates } from './support/storageStates';
import { MAIN_SCREEN_VARIANTS } from './support/variants';

const ALL_RETRIES_TIMEOUT_MS = 45000;

async function startDownload(device, title) {
  await device.evaluate(
    ({ services }, episodeId) => services.downloads.enqueue(episodeId),
    await device.getEpisodeId(title),
  );
}

test('downloads', async ({ device, page, publisher }) => {
  await openTab(page, 'Downloads');
  await captureText(device, 'empty', 'No downloads yet');
  await captureStorageStates(device, 'storage');

  await fillLibrary(device);
  await device.setSwitches({ isCellular: true });
  await device.querySql('update podcasts set auto_download = 1');
  publisher.publishEpisode('second-half', { title: 'Penalties' });
  await refreshAll(device);
  publisher.setFaults('paper-boats', ['audioNotFound']);
  await startDownload(device, 'Letters never sent');
  await page
    .getByText("Couldn't download")
    .waitFor({ timeout: ALL_RETRIES_TIMEOUT_MS });
  publisher.setFaults('long-ago-today', ['audioStalled']);
  await startDownload(device, 'A postman, a bicycle and forty miles of fog');
  await captureText(device, 'filled', /MB of/, {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await captureEnd(device, 'filled-end');

  await device.restart({ switches: { isLowStorage: true } });
  await openTab(page, 'Downloads');
  await captureText(device, 'low-storage', 'Storage is low');
  await device.setSwitches({ isOffline: true });
  await capture(device, 'offline');
});
