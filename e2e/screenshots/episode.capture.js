import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { TITLE } from '../support/player';
import { getRow, openPodcast } from '../support/screens';
import { captureEnd, captureSheet, captureText } from './support/capture';
import { pauseEpisode } from './support/sampleLibrary';
import { captureStorageStates } from './support/storageStates';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

test('an episode with notes', async ({ device, page }) => {
  await device.subscribe('long-ago-today');
  await pauseEpisode(device, TITLE, 750);
  await openPodcast(page, 'Long Ago Today');
  await captureSheet(
    device,
    'actions',
    getButton(page, 'Actions for Sugar for the winter'),
    { variants: LARGE_TEXT_VARIANTS },
  );
  await getRow(page, TITLE).click();
  await captureText(device, 'started', 'In this episode', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await captureEnd(device, 'started-end');
  await captureStorageStates(device, 'storage');
});

test('unusual episodes', async ({ device, page, publisher }) => {
  await device.openLink(publisher.getShow('old-city').feedUrl);
  await getButton(page, /^الحلقة الرابعة/).click();
  await captureText(device, 'right-to-left', 'In this episode');

  publisher.setFaults('plain-maths', ['feedIrregular']);
  await device.openLink(publisher.getShow('plain-maths').feedUrl);
  await getButton(page, /^An unreadable date/).click();
  await captureText(device, 'missing-fields', 'This episode has no notes.');

  await device.setSwitches({ isOffline: true });
  await captureText(device, 'offline', 'This episode has no notes.', {
    prepare: () => getButton(page, 'Play').click(),
  });
});
