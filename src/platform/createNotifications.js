import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

const CHANNEL = {
  id: 'downloads',
  name: 'Downloads',
  importance: AndroidImportance.LOW,
};
const ANDROID_OPTIONS = {
  channelId: CHANNEL.id,
  smallIcon: 'ic_notification',
  color: '#944f26',
  pressAction: { id: 'default' },
};
const PROGRESS_STEPS = 100;

function createProgressNotification({ remainingCount, progress }) {
  const noun = remainingCount === 1 ? 'episode' : 'episodes';
  return {
    id: 'download-progress',
    title: `Downloading ${remainingCount} ${noun}`,
    android: {
      ...ANDROID_OPTIONS,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
      onlyAlertOnce: true,
      progress: {
        max: PROGRESS_STEPS,
        current: Math.round(progress * PROGRESS_STEPS),
      },
    },
  };
}

const LOW_STORAGE_NOTIFICATION = {
  id: 'low-storage',
  title: 'Automatic downloads are paused',
  body: 'Free up some storage and they will continue.',
  android: ANDROID_OPTIONS,
};

async function displayNotification(notification) {
  await notifee.createChannel(CHANNEL);
  await notifee.displayNotification(notification);
}

export function createNotifications() {
  const mutex = new Mutex();
  let isServiceRunning = false;

  // The service only keeps the process alive, until stopForegroundService.
  notifee.registerForegroundService(() => new Promise(() => {}));
  // Notifee requires a handler, though a press only opens the app.
  notifee.onBackgroundEvent(async () => {});

  /**
   * Runs calls in order. Downloads work without a notification, and the OS
   * refuses one without permission or, on Android 12+, from the background.
   */
  const runIgnoringErrors = callback =>
    mutex.runExclusive(callback).catch(() => {});

  return {
    // The prompt stays outside the mutex, since it waits for the listener.
    requestPermission: () => notifee.requestPermission().catch(() => {}),

    showDownloadProgress: status =>
      runIgnoringErrors(async () => {
        if (Platform.OS === 'android') {
          await displayNotification(createProgressNotification(status));
          isServiceRunning = true;
        }
      }),

    hideDownloadProgress: () =>
      runIgnoringErrors(async () => {
        if (isServiceRunning) {
          isServiceRunning = false;
          await notifee.stopForegroundService();
        }
      }),

    showLowStorage: () =>
      runIgnoringErrors(() => displayNotification(LOW_STORAGE_NOTIFICATION)),
  };
}
