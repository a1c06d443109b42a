import { getValue, setValue } from '../storage/keyValues';

export const LOW_STORAGE_BYTES = 500 * 1000 * 1000;
const NOTIFIED_KEY = 'isLowStorageNotified';

/** Decides whether the network and free space allow a download. */
export function createDownloadConditions({
  database,
  platform,
  network,
  settings,
  publishState,
}) {
  let isLowStorage = false;

  const needsWifi = () =>
    settings.get().wifiOnlyDownloads && !network.get().isWifi;

  function getAutomaticWaitReason() {
    if (isLowStorage) {
      return 'storage';
    }
    return needsWifi() ? 'wifi' : null;
  }

  /** The flag is stored because each background refresh can be a new process. */
  async function notifyOncePerShortage(pendingDownloads) {
    const isNotified = await getValue(database, NOTIFIED_KEY);
    const hasWaitingDownload = pendingDownloads.some(row => row.isAutomatic);
    if (isLowStorage && hasWaitingDownload && !isNotified) {
      await platform.notifications.showLowStorage();
      await setValue(database, NOTIFIED_KEY, true);
    } else if (!isLowStorage && isNotified) {
      await setValue(database, NOTIFIED_KEY, null);
    }
  }

  const isWifiOnly = ({ isAutomatic }) =>
    isAutomatic && settings.get().wifiOnlyDownloads;

  const canContinue = ({ isAutomatic }) =>
    network.get().isConnected && !(isAutomatic && needsWifi());

  return {
    async update(pendingDownloads) {
      const { freeBytes } = await platform.files.getStorageInfo();
      isLowStorage = freeBytes < LOW_STORAGE_BYTES;
      publishState({
        isLowStorage,
        automaticWaitReason: getAutomaticWaitReason(),
      });
      await notifyOncePerShortage(pendingDownloads);
    },

    // Low storage stops no running download: deleting its partial file could
    // lift the shortage, and it would start and stop forever.
    canContinue,

    isWifiOnly,

    canStart: download =>
      canContinue(download) && !(download.isAutomatic && isLowStorage),
  };
}
