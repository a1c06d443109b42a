const MIN_REPUBLISHED_TITLES = 10;

/**
 * Returns the titles of old episodes that came back with a new guid, URL and
 * date. A few repeated titles are normal, so only a bulk repeat counts.
 */
export function findRepublishedTitles(additions, storedEpisodes) {
  if (additions.length < MIN_REPUBLISHED_TITLES || !storedEpisodes.length) {
    return new Set();
  }
  const storedTitles = new Set(storedEpisodes.map(stored => stored.title));
  const titles = new Set(
    additions
      .map(entry => entry.episode.title)
      .filter(title => storedTitles.has(title)),
  );
  return titles.size >= MIN_REPUBLISHED_TITLES ? titles : new Set();
}

/** Returns the flags of an episode that this device sees for the first time. */
export function getNewEpisodeFlags(podcast, publishedAt, canBeNew) {
  const isFirstLoad = podcast.lastRefreshedAt === null;
  // Feed dates have no milliseconds.
  const subscribedAt = Math.floor(podcast.subscribedAt / 1000) * 1000;
  const isNew =
    canBeNew &&
    podcast.subscribed &&
    (publishedAt === null ? !isFirstLoad : publishedAt >= subscribedAt);
  const isPending = isNew && !isFirstLoad;
  return {
    isNew,
    isAutoDownloadPending: isPending && podcast.autoDownload,
    isAutoQueuePending: isPending && podcast.autoQueue,
  };
}
