import { eq } from 'drizzle-orm';
import { createEpisodeKey } from '../utils/keys';
import {
  episodes,
  podcasts,
  positions,
  queueItems,
  subscriptions,
} from './schema';

export function listSubscriptionRecords(db) {
  return db
    .select({
      feedKey: subscriptions.feedKey,
      feedUrl: subscriptions.feedUrl,
      subscribed: subscriptions.subscribed,
      updatedAt: subscriptions.updatedAt,
      title: podcasts.title,
      preferences: {
        autoDownload: podcasts.autoDownload,
        downloadLimit: podcasts.downloadLimit,
        autoQueue: podcasts.autoQueue,
        speed: podcasts.speed,
        skipIntroSec: podcasts.skipIntroSec,
        skipOutroSec: podcasts.skipOutroSec,
        isOldestFirst: podcasts.isOldestFirst,
      },
    })
    .from(subscriptions)
    .innerJoin(podcasts, eq(podcasts.id, subscriptions.podcastId));
}

export function listPositionRecords(db) {
  return db
    .select({
      episodeKey: positions.episodeKey,
      positionSec: positions.positionSec,
      played: positions.played,
      updatedAt: positions.updatedAt,
      listenedAt: positions.listenedAt,
    })
    .from(positions);
}

export function listQueueRecords(db) {
  return db
    .select({
      episodeKey: episodes.episodeKey,
      feedKey: podcasts.feedKey,
      feedUrl: podcasts.feedUrl,
    })
    .from(queueItems)
    .innerJoin(episodes, eq(episodes.id, queueItems.episodeId))
    .innerJoin(podcasts, eq(podcasts.id, episodes.podcastId))
    .orderBy(queueItems.sortOrder);
}

export async function findPodcastByFeedKey(db, feedKey) {
  const podcast = await db
    .select({ id: podcasts.id, title: podcasts.title })
    .from(subscriptions)
    .innerJoin(podcasts, eq(podcasts.id, subscriptions.podcastId))
    .where(eq(subscriptions.feedKey, feedKey))
    .get();
  return podcast ?? null;
}

/** Finds the episode that had `episodeKey` while its podcast had `feedKey`. */
export async function findQueuedEpisode(db, podcast, { episodeKey, feedKey }) {
  const query = db
    .select({
      id: episodes.id,
      sourceId: episodes.sourceId,
      played: positions.played,
      positionUpdatedAt: positions.updatedAt,
    })
    .from(episodes)
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey));
  if (podcast.feedKey === feedKey) {
    return query.where(eq(episodes.episodeKey, episodeKey)).get();
  }
  const candidates = await query.where(eq(episodes.podcastId, podcast.id));
  return candidates.find(
    ({ sourceId }) => createEpisodeKey(feedKey, sourceId) === episodeKey,
  );
}
