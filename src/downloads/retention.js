const isFinished = download => download.downloadState === 'done';

const isObsoleteAutomaticRequest = download =>
  download.isAutomaticDownload &&
  !isFinished(download) &&
  (download.played || !download.subscribed || !download.autoDownload);

const isInUse = download =>
  download.isQueued ||
  download.isAutoQueuePending ||
  (download.positionSec > 0 && !download.played);

/** Returns the downloads that rank after their podcast's `downloadLimit`. */
function selectBeyondLimit(downloads) {
  const countByPodcastId = new Map();
  return downloads.filter(({ podcastId, downloadLimit }) => {
    const count = (countByPodcastId.get(podcastId) ?? 0) + 1;
    countByPodcastId.set(podcastId, count);
    return downloadLimit !== null && count > downloadLimit;
  });
}

/**
 * Returns the ids of the downloads to remove automatically.
 * `downloads` is sorted by publication date, newest first.
 */
export function selectExpiredDownloadIds(downloads) {
  const isExpired = download =>
    (download.played && download.wasUnplayed) ||
    isObsoleteAutomaticRequest(download);
  const automatic = downloads.filter(
    download => download.isAutomaticDownload && !isExpired(download),
  );
  // Only a finished download displaces a finished one, so that a listener who
  // is waiting for Wi-Fi still has episodes to play.
  const beyondLimit = [
    ...selectBeyondLimit(automatic.filter(isFinished)),
    ...selectBeyondLimit(automatic).filter(download => !isFinished(download)),
  ];
  return [
    ...downloads.filter(isExpired),
    ...beyondLimit.filter(download => !isInUse(download)),
  ].map(download => download.id);
}
