import { createFeedError } from '../feeds/feedErrors';
import { useServices } from './useServices';

/** Returns a function that subscribes to a feed, and rejects if the feed does not load. */
export function useSubscribeToFeed() {
  const { feeds, library } = useServices();
  return async ({ feedUrl, ...knownDetails }) => {
    const podcastId = await feeds.addFeed(feedUrl, knownDetails);
    const { errorCode } = await feeds.refreshPodcast(podcastId);
    if (errorCode) {
      throw createFeedError(errorCode);
    }
    await library.subscribe(podcastId);
  };
}
