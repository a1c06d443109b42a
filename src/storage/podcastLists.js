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
      feedUrl: podcasts.feedUrl,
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

/** Counts one podcast's episodes, or those of every subscription when `podcastId` is undefined. */
export async function countEpisodes(db, podcastId) {
  const { episodeCount } = await db
    .select({ episodeCount: sql`coalesce(sum(${podcasts.episodeCount}), 0)` })
    .from(podcasts)
    .where(
      podcastId ? eq(podcasts.id, podcastId) : eq(podcasts.subscribed, true),
    )
    .get();
  return episodeCount;
}
