import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getRow,
  openSettings,
  openTab,
  queueEpisodes,
} from './support/screens';

async function pickBackup(device, content) {
  await openSettings(device.page);
  await device.pickFile(getButton(device.page, 'Restore a backup'), {
    name: 'backup.json',
    content,
  });
}

const getWifiOnlySwitch = page =>
  page.getByRole('switch', { name: 'Auto-download on Wi-Fi only' });

test('a backup restores the podcasts, positions, queue and settings on a new phone', async ({
  createDevice,
  device,
}) => {
  await device.subscribe('night-shift', 'deep-water');
  await device.playEpisode('Lighthouse keepers', { startSec: 660 });
  await device.evaluate(({ services }) => services.playback.pause());
  await device.playEpisode('A quiet ward');
  await queueEpisodes(device, ['Mapping with sound', 'Lighthouse keepers']);
  await openSettings(device.page);
  await getWifiOnlySwitch(device.page).click();
  const backup = await device.receiveSharedFile(
    getButton(device.page, 'Back up'),
  );
  const newDevice = await createDevice();
  const { page } = newDevice;

  await pickBackup(newDevice, backup.text);
  await expect(page.getByRole('alertdialog')).toContainText(
    '2 podcasts and 2 queued episodes',
  );
  await getButton(page, 'Restore').click();

  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(getWifiOnlySwitch(page)).not.toBeChecked();
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'Deep Water')).toBeVisible();
  await openTab(page, 'Queue');
  await expect(getRow(page, 'Mapping with sound')).toBeVisible();
  await expect(getRow(page, 'Lighthouse keepers')).toContainText('20 min left');
});

test('a backup from a newer version is refused with that cause', async ({
  device,
  page,
}) => {
  await pickBackup(device, '{"format": "milepost-backup", "version": 2}');

  await expect(
    page.getByText(/from a newer version of Milepost/),
  ).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
});
