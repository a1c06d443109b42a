import { installNativeModules } from './support/installNativeModules';

const STATUS = { remainingCount: 2, progress: 0.456 };

function setUpNotifications(os = 'android') {
  const { modules } = installNativeModules({ os });
  const {
    createNotifications,
  } = require('../../src/platform/createNotifications');
  return {
    notifications: createNotifications(),
    notifee: modules.NotifeeApiModule,
  };
}

test('download progress starts a dataSync foreground service', async () => {
  const { notifications, notifee } = setUpNotifications();
  await notifications.showDownloadProgress(STATUS);
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Downloading 2 episodes',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [1],
      progress: { max: 100, current: 46 },
    },
  });
});

test('a refused foreground service resolves', async () => {
  const { notifications, notifee } = setUpNotifications();
  notifee.displayNotification.mockRejectedValue(new Error('Not allowed'));
  await expect(
    notifications.showDownloadProgress(STATUS),
  ).resolves.toBeUndefined();
});

test('a hide right after an unawaited show stops the service', async () => {
  const { notifications, notifee } = setUpNotifications();
  notifications.showDownloadProgress(STATUS);
  await notifications.hideDownloadProgress();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('iOS shows no download progress', async () => {
  const { notifications, notifee } = setUpNotifications('ios');
  await notifications.showDownloadProgress(STATUS);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['android', 'ios'])('low storage is announced on %s', async os => {
  const { notifications, notifee } = setUpNotifications(os);
  await notifications.showLowStorage();
  expect(notifee.displayNotification.mock.calls[0][0].title).toBe(
    'Automatic downloads are paused',
  );
});

test('a permission request that fails resolves', async () => {
  const { notifications, notifee } = setUpNotifications();
  notifee.requestPermission.mockRejectedValue(new Error('No activity'));
  await expect(notifications.requestPermission()).resolves.toBeUndefined();
});
