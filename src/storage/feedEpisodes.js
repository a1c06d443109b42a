import { and, eq, inArray, sql } from 'drizzle-orm';
import { createEpisodeKey } from '../utils/keys';
import { copyPosition } from './positions';
import {
  downloads,
  episodeKeyAliases,
  episodes,
  positions,
  queueItems,
} from './schema';
import { linkEpisodeKeys } from './subscriptions';

export const HAS_LISTENING_DATA = sql`(
  exists (select 1 from ${positions} where ${positions.episodeKey} = ${episodes.episodeKey})
  or exists (select 1 from ${downloads} where ${downloads.episodeId} = ${episodes.id})
  or exists (select 1 from ${queueItems} where ${queueItems.episodeId} = ${episodes.id})
)`;

/** Returns up to `limit` episodes that follow the row `after`, oldest first. */
export function listEpisodeIdentities(db, podcastId, { after, limit }) {
  return db
    .select({
      id: episodes.id,
      sourceId: episodes.sourceId,
      contentHash: episodes.contentHash,
      title: episodes.title,
      publishedAt: episodes.publishedAt,
      audioUrl: episodes.audioUrl,
    })
    .from(episodes)
    .where(
      and(
        eq(episodes.podcastId, podcastId),
        after &&
          sql`(${episodes.publishedAt}, ${episodes.id}) > (${after.publishedAt}, ${after.id})`,
      ),
    )
    .orderBy(episodes.publishedAt, episodes.id)
    .limit(limit);
}

/** A guid that returns to a feed must stop resolving to the episode that had it. */
async function claimEpisodeKeys(tx, podcastId, rows) {
  const episodeKeys = rows.map(row => row.episodeKey);
  await tx
    .delete(episodeKeyAliases)
    .where(inArray(episodeKeyAliases.aliasKey, episodeKeys));
  await linkEpisodeKeys(tx, podcastId, rows);
}

export async function insertEpisodes(tx, podcast, values) {
  const rows = values.map(value => ({
    ...value,
    podcastId: podcast.id,
    episodeKey: createEpisodeKey(podcast.feedKey, value.sourceId),
  }));
  await tx.insert(episodes).values(rows).onConflictDoNothing();
  await claimEpisodeKeys(tx, podcast.id, rows);
}

/** Applies a publisher's edit. The position follows a change of `sourceId`. */
export async function updateEpisode(tx, podcast, stored, changes) {
  const episodeKey = createEpisodeKey(podcast.feedKey, changes.sourceId);
  await tx
    .update(episodes)
    .set({ ...changes, episodeKey })
    .where(eq(episodes.id, stored.id));
  if (changes.sourceId === stored.sourceId) {
    return;
  }
  const previousKey = createEpisodeKey(podcast.feedKey, stored.sourceId);
  await copyPosition(tx, previousKey, episodeKey);
  // The player and other devices may still write under the previous key.
  await tx
    .insert(episodeKeyAliases)
    .values({ aliasKey: previousKey, episodeId: stored.id })
    .onConflictDoNothing();
  await claimEpisodeKeys(tx, podcast.id, [{ ...changes, episodeKey }]);
}

/** Deletes those of `episodeIds` that the listener has done nothing with. */
export async function deleteDroppedEpisodes(tx, podcast, episodeIds) {
  // If a deleted new episode returned, it would be downloaded or queued again.
  const keepsNewEpisodes = podcast.autoDownload || podcast.autoQueue;
  await tx
    .delete(episodes)
    .where(
      and(
        inArray(episodes.id, episodeIds),
        sql`not ${HAS_LISTENING_DATA}`,
        keepsNewEpisodes ? eq(episodes.isNew, false) : undefined,
      ),
    );
}
