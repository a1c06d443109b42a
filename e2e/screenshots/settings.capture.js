import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { openSettings } from '../support/screens';
import { captureEnd, captureSheet, captureText } from './support/capture';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

test('settings', async ({ device, page }) => {
  await device.subscribe('deep-water');
  await openSettings(page);
  await captureText(device, 'top', 'Skip back', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await captureSheet(device, 'skip', getButton(page, /^Skip back/));
  await captureSheet(device, 'speed', getButton(page, /^Default speed/));
  await captureSheet(device, 'theme', getButton(page, /^Theme/));
  await captureEnd(device, 'end');

  const backup = await device.receiveSharedFile(getButton(page, 'Back up'));
  await device.pickFile(getButton(page, 'Restore a backup'), {
    name: backup.fileName,
    content: backup.text,
  });
  await captureText(device, 'restore', 'Restore this backup?');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^What leaves/).click();
  await captureText(device, 'privacy', 'Search words', {
    variants: LARGE_TEXT_VARIANTS,
  });
});
