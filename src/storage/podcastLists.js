import { desc, eq, sql } from 'drizzle-orm';
import { podcasts } from './schema';

const unplayedCount = sql`${podcasts.episodeCount} - ${podcasts.playedCount}`;

const SORT_ORDERS = {
  latestEpisode: [desc(podcasts.latestPublishedAt)],
  subscribedAt: [desc(podcasts.subscribedAt)],
  unplayed: [desc(unplayedCount)],
  title: [],
};

export function selectPodcastSummaries(db) {
  return db
    .select({
      id: podcasts.id,
      title: podcasts.title,
      author: podcasts.author,
      artworkUrl: podcasts.artworkUrl,
      artworkPath: podcasts.artworkPath,
      refreshErrorCode: podcasts.refreshErrorCode,
      unplayedCount,
    })
    .from(podcasts);
}

/** `sortName` is a value of the `librarySort` setting. */
export function listSubscribedPodcasts(db, sortName = 'title') {
  return selectPodcastSummaries(db)
    .where(eq(podcasts.subscribed, true))
    .orderBy(...SORT_ORDERS[sortName], sql`${podcasts.title} collate nocase`);
}
