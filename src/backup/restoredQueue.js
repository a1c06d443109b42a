import {
  findPodcastByFeedKey,
  findQueuedEpisode,
  getLastSortOrder,
  insertRestoredQueueItem,
} from '../storage/backups';
import { getValue, setValue } from '../storage/keyValues';
import { findOrCreatePodcast, getPodcast } from '../storage/podcasts';

// A backup holds no episodes, so its queue entries are stored as pending until
// their feeds have loaded.

const STORAGE_KEY = 'pendingQueueEntries';
const PENDING_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;

export const listPendingEntries = async db =>
  (await getValue(db, STORAGE_KEY)) ?? [];

const savePendingEntries = (db, entries) =>
  setValue(db, STORAGE_KEY, entries.length > 0 ? entries : null);

/** Reserves each entry's `sortOrder`, because feeds load in any order. */
export async function addPendingEntries(tx, { queue, exportedAt }, restoredAt) {
  const lastSortOrder = await getLastSortOrder(tx);
  const entries = await listPendingEntries(tx);
  for (const [index, { episodeKey, feedKey, feedUrl }] of queue.entries()) {
    const podcast =
      (await findPodcastByFeedKey(tx, feedKey)) ??
      (await findOrCreatePodcast(tx, { feedUrl }));
    entries.push({
      podcastId: podcast.id,
      episodeKey,
      feedKey,
      sortOrder: lastSortOrder + (index + 1) / (queue.length + 1),
      exportedAt,
      restoredAt,
    });
  }
  await savePendingEntries(tx, entries);
}

/** Returns false while the entry's episode can still arrive. */
async function settleEntry(tx, entry, { now, loadedEpisodeId }) {
  const podcast = await getPodcast(tx, entry.podcastId);
  if (!podcast) {
    return true;
  }
  const episode = await findQueuedEpisode(tx, podcast, entry);
  if (!episode) {
    return (
      podcast.lastRefreshedAt > entry.restoredAt ||
      now - entry.restoredAt > PENDING_TIMEOUT_MS
    );
  }
  const wasPlayedSinceBackup =
    episode.played && episode.positionUpdatedAt > entry.exportedAt;
  if (!wasPlayedSinceBackup && episode.id !== loadedEpisodeId) {
    await insertRestoredQueueItem(tx, episode.id, entry.sortOrder);
  }
  return true;
}

/** Queues the pending entries whose episodes are stored. Returns whether any was settled. */
export async function settlePendingEntries(tx, options) {
  const entries = await listPendingEntries(tx);
  const remaining = [];
  for (const entry of entries) {
    if (!(await settleEntry(tx, entry, options))) {
      remaining.push(entry);
    }
  }
  if (remaining.length === entries.length) {
    return false;
  }
  await savePendingEntries(tx, remaining);
  return true;
}
