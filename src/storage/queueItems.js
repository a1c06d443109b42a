import { and, asc, eq, ne, not, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import { downloads, episodes, positions, queueItems } from './schema';

const QUEUE_ORDER = [asc(queueItems.sortOrder), asc(queueItems.episodeId)];

const isPlayed = episodeId => sql`exists (
  select 1 from episodes as queued join positions as marks using (episode_key)
  where queued.id = ${episodeId} and marks.played
)`;

/** The episode was finished or marked played while it was queued. */
const isFinished = sql`(not ${queueItems.isReplay} and ${isPlayed(queueItems.episodeId)})`;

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

/** Returns the summary of the first unfinished item that matches the filter, or null. */
export async function getFirstQueued(db, { excludedId, isDownloadRequired }) {
  const condition = and(
    not(isFinished),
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
  const items = sql`json_each(${JSON.stringify(episodeIds)}) as item`;
  await tx.run(sql`
    delete from queue_items where episode_id not in (select value from ${items})`);
  await tx.run(sql`
    insert into queue_items (episode_id, sort_order, is_replay)
    select item.value, item.key, ${isPlayed(sql`item.value`)} from ${items}
    where item.value in (select id from episodes)
    on conflict do update set sort_order = excluded.sort_order`);
}

/** Lets the next played mark finish a replay that has become unplayed. */
export async function clearUnplayedReplays(db) {
  await db
    .update(queueItems)
    .set({ isReplay: false })
    .where(and(queueItems.isReplay, not(isPlayed(queueItems.episodeId))));
}

export async function listFinishedIds(db) {
  const rows = await db
    .select({ episodeId: queueItems.episodeId })
    .from(queueItems)
    .where(isFinished);
  return rows.map(row => row.episodeId);
}

/** Clears every isAutoQueuePending flag, and returns the unplayed episodes' ids, oldest first. */
export async function takeAutoQueueIds(tx) {
  const pending = await tx
    .select({ id: episodes.id, played: positions.played })
    .from(episodes)
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .where(sql`is_auto_queue_pending = 1`)
    .orderBy(asc(episodes.publishedAt));
  if (pending.length > 0) {
    await tx
      .update(episodes)
      .set({ isAutoQueuePending: false })
      .where(sql`is_auto_queue_pending = 1`);
  }
  return pending.filter(episode => !episode.played).map(episode => episode.id);
}
