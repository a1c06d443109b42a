const PUBLISH_INTERVAL_MS = 500;

/** Publishes download progress to the store and the notification, throttled. */
export function createProgressReporter({ platform, publishState }) {
  const progressById = new Map();
  let remainingCount = 0;
  let isNotificationShown = false;
  let timer = null;

  function getOverallProgress() {
    let received = 0;
    let total = 0;
    for (const { receivedBytes, totalBytes } of progressById.values()) {
      if (totalBytes > 0) {
        received += receivedBytes;
        total += totalBytes;
      }
    }
    return total > 0 ? Math.min(received / total, 1) : 0;
  }

  function publishProgress() {
    clearTimeout(timer);
    timer = null;
    publishState({ progressById: Object.fromEntries(progressById) });
    if (remainingCount > 0) {
      platform.notifications.showDownloadProgress({
        remainingCount,
        progress: getOverallProgress(),
      });
    } else if (isNotificationShown) {
      platform.notifications.hideDownloadProgress();
    }
    isNotificationShown = remainingCount > 0;
  }

  function schedulePublish() {
    timer ??= setTimeout(publishProgress, PUBLISH_INTERVAL_MS);
  }

  return {
    setProgress(episodeId, progress) {
      progressById.set(episodeId, progress);
      schedulePublish();
    },

    clearProgress(episodeId) {
      progressById.delete(episodeId);
      publishProgress();
    },

    setRemainingCount(count) {
      if (count !== remainingCount) {
        remainingCount = count;
        publishProgress();
      }
    },
  };
}
