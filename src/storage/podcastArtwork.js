import { desc, isNotNull, or, sql } from 'drizzle-orm';
import { downloads, episodes, podcasts } from './schema';

const hasDownloads = sql`${podcasts.id} in (
  select podcast_id from ${downloads} join ${episodes} on ${episodes}.id = episode_id
)`;

/** Lists podcasts that have or need cached artwork, those with downloads first. */
export function listPodcastArtwork(db) {
  return db
    .select({
      podcastId: podcasts.id,
      credentialsKey: podcasts.credentialsKey,
      artworkUrl: podcasts.artworkUrl,
      artworkPath: podcasts.artworkPath,
      isNeeded: sql`${podcasts.subscribed} or ${hasDownloads}`.mapWith(Boolean),
    })
    .from(podcasts)
    .where(
      or(podcasts.subscribed, hasDownloads, isNotNull(podcasts.artworkPath)),
    )
    .orderBy(desc(hasDownloads));
}
