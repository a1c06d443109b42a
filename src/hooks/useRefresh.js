import { countEpisodes } from '../storage/podcastLists';
import { formatCount } from '../utils/format';
import { useOverlays } from './useOverlays';
import { usePendingAction } from './usePendingAction';
import { useServices } from './useServices';

/**
 * Returns `[isRefreshing, refresh]` for one podcast, or for every subscription
 * when `podcastId` is undefined. A toast reports the result.
 */
export function useRefresh(podcastId) {
  const { database, feeds, network } = useServices();
  const { showToast } = useOverlays();

  /** Resolves with a failure message, or null. */
  async function refreshFeeds() {
    if (podcastId) {
      const { errorCode } = await feeds.refreshPodcast(podcastId);
      return errorCode ? "Couldn't update this podcast." : null;
    }
    const { failedCount } = await feeds.refreshAll();
    return failedCount > 0
      ? `Couldn't update ${formatCount(failedCount, 'podcast')}.`
      : null;
  }

  return usePendingAction(async () => {
    if (!network.get().isConnected) {
      showToast({ message: 'Refreshing needs a connection.' });
      return;
    }
    const previousCount = await countEpisodes(database, podcastId);
    const failureMessage = await refreshFeeds();
    const addedCount =
      (await countEpisodes(database, podcastId)) - previousCount;
    const addedMessage =
      addedCount > 0 && `${formatCount(addedCount, 'new episode')}.`;
    const message = [addedMessage, failureMessage].filter(Boolean).join(' ');
    showToast({ message: message || 'No new episodes.' });
  });
}
