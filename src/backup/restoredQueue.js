// A backup holds no episodes, so its queue entries are stored as pending until
// their feeds have loaded. Settled entries stay until the last one settles,
// because they give a late entry its index.

import { insertIds } from '../queue/queueOrder';
import {
  findPodcastByFeedKey,
  findQueuedEpisode,
  listQueueRecords,
} from '../storage/backups';
import { getValue, setValue } from '../storage/keyValues';
import { findOrCreatePodcast, getPodcast } from '../storage/podcasts';
import { listQueuedIds, replaceQueue } from '../storage/queueItems';

const STORAGE_KEY = 'restoredQueueEntries';
const PENDING_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;

const isPending = entry => !entry.isSettled;

const readEntries = async db => (await getValue(db, STORAGE_KEY)) ?? [];

const saveEntries = (db, entries) =>
  setValue(db, STORAGE_KEY, entries.some(isPending) ? entries : null);

export const listPendingEntries = async db =>
  (await readEntries(db)).filter(isPending);

/** Returns the `queue` of a new backup: the stored items, then the pending ones. */
export async function listQueueEntries(tx) {
  const pending = await listPendingEntries(tx);
  return [...(await listQueueRecords(tx)), ...pending.map(({ item }) => item)];
}

export async function addPendingEntries(tx, { queue, exportedAt }, restoredAt) {
  const earlierByKey = new Map(
    (await readEntries(tx)).map(entry => [entry.item.episodeKey, entry]),
  );
  const entries = [];
  for (const item of queue) {
    const podcast =
      (await findPodcastByFeedKey(tx, item.feedKey)) ??
      (await findOrCreatePodcast(tx, { feedUrl: item.feedUrl }));
    // A repeated entry replaces the earlier one, whose episode may be queued.
    const episodeId = earlierByKey.get(item.episodeKey)?.episodeId;
    earlierByKey.delete(item.episodeKey);
    entries.push({
      item,
      podcastId: podcast.id,
      episodeId,
      exportedAt,
      restoredAt,
    });
  }
  await saveEntries(tx, [...earlierByKey.values(), ...entries]);
}

/** Returns `{isSettled, episodeId?}`; an entry that settles without an id is dropped. */
async function resolveEntry(tx, entry, now) {
  const podcast = await getPodcast(tx, entry.podcastId);
  const episode = podcast && (await findQueuedEpisode(tx, podcast, entry.item));
  if (!episode) {
    return {
      isSettled:
        !podcast ||
        podcast.lastRefreshedAt > entry.restoredAt ||
        now - entry.restoredAt > PENDING_TIMEOUT_MS,
    };
  }
  const wasPlayedSinceBackup =
    episode.played && episode.positionUpdatedAt > entry.exportedAt;
  return wasPlayedSinceBackup
    ? { isSettled: true }
    : { isSettled: true, episodeId: episode.id };
}

/** Inserts `episodeId` before the first queued one of `laterEntries`, or else last. */
function insertBefore(queue, episodeId, laterEntries) {
  const next = laterEntries.find(entry => queue.includes(entry.episodeId));
  const index = next ? queue.indexOf(next.episodeId) : queue.length;
  return insertIds(queue, [episodeId], index);
}

/**
 * Queues the pending entries whose episodes are stored, only those of
 * `podcastId` if it is given. Returns whether any was queued.
 */
export async function settlePendingEntries(
  tx,
  { now, loadedEpisodeId, podcastId },
) {
  const entries = await readEntries(tx);
  if (entries.length === 0) {
    return false;
  }
  const storedQueue = await listQueuedIds(tx);
  let queue = storedQueue;
  for (const [index, entry] of entries.entries()) {
    if (!isPending(entry) || (podcastId && entry.podcastId !== podcastId)) {
      continue;
    }
    const { episodeId, isSettled } = await resolveEntry(tx, entry, now);
    entries[index] = { ...entry, episodeId, isSettled };
    if (
      episodeId &&
      episodeId !== loadedEpisodeId &&
      !queue.includes(episodeId)
    ) {
      queue = insertBefore(queue, episodeId, entries.slice(index + 1));
    }
  }
  await saveEntries(tx, entries);
  if (queue !== storedQueue) {
    await replaceQueue(tx, queue);
  }
  return queue !== storedQueue;
}
