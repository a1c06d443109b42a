import { and, asc, eq, inArray, ne, sql } from 'drizzle-orm';
import { splitIntoChunks } from '../utils/collections';
import { selectEpisodeSummaries } from './episodeSummaries';
import { downloads, episodes, positions, queueItems } from './schema';

const CHUNK_SIZE = 500;
const QUEUE_ORDER = [asc(queueItems.sortOrder), asc(queueItems.episodeId)];

const selectQueuedSummaries = (db, condition) =>
  selectEpisodeSummaries(db)
    .where(
      and(
        // The subquery makes SQLite start from the queue instead of scanning every episode.
        sql`${episodes.id} in (select episode_id from queue_items)`,
        condition,
      ),
    )
    .orderBy(...QUEUE_ORDER);

export const listQueue = db => selectQueuedSummaries(db);

/** Returns the summary of the first queued episode that matches the filter, or null. */
export async function getFirstQueued(db, { excludedId, isDownloadRequired }) {
  const condition = and(
    excludedId ? ne(episodes.id, excludedId) : undefined,
    isDownloadRequired ? eq(downloads.state, 'done') : undefined,
  );
  return (await selectQueuedSummaries(db, condition).limit(1).get()) ?? null;
}

export async function listQueuedIds(db) {
  const rows = await db
    .select({ episodeId: queueItems.episodeId })
    .from(queueItems)
    .orderBy(...QUEUE_ORDER);
  return rows.map(row => row.episodeId);
}

/** Stores `episodeIds` as the whole queue. Ids of deleted episodes are left out. */
export async function replaceQueue(tx, episodeIds) {
  await tx.delete(queueItems);
  await tx.run(sql`
    insert into queue_items (episode_id, sort_order)
    select item.value, item.key
    from json_each(${JSON.stringify(episodeIds)}) as item
    where item.value in (select id from episodes)`);
}

/** Lists the id and key of each queued episode that is marked played. */
export function listPlayedQueueItems(db) {
  return db
    .select({ id: episodes.id, episodeKey: episodes.episodeKey })
    .from(queueItems)
    .crossJoin(episodes)
    .innerJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .where(
      and(eq(episodes.id, queueItems.episodeId), eq(positions.played, true)),
    );
}

/** Clears every isAutoQueuePending flag, and returns the unplayed episodes' ids, oldest first. */
export async function takeAutoQueueIds(tx) {
  const pending = await tx
    .select({ id: episodes.id, played: positions.played })
    .from(episodes)
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .where(sql`is_auto_queue_pending = 1`)
    .orderBy(asc(episodes.publishedAt));
  const pendingIds = pending.map(episode => episode.id);
  for (const ids of splitIntoChunks(pendingIds, CHUNK_SIZE)) {
    await tx
      .update(episodes)
      .set({ isAutoQueuePending: false })
      .where(inArray(episodes.id, ids));
  }
  return pending.filter(episode => !episode.played).map(episode => episode.id);
}
