import { and, desc, eq, inArray, like, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import {
  downloads,
  episodes,
  podcasts,
  positions,
  staleCarLists,
} from './schema';

/** `listIdPattern` is a LIKE pattern. */
export function listStaleLists(db, listIdPattern, limit) {
  return db
    .select()
    .from(staleCarLists)
    .where(like(staleCarLists.listId, listIdPattern))
    .limit(limit);
}

/** Keeps the mark of a list that changed again after `staleLists` was read. */
export async function clearStaleLists(db, staleLists) {
  await db.run(sql`
    delete from stale_car_lists where (list_id, revision) in (
      select value ->> 'listId', value ->> 'revision'
      from json_each(${JSON.stringify(staleLists)}))`);
}

export async function markAllListsStale(db) {
  await db.run(sql`
    insert into stale_car_lists (list_id)
    select 'subscriptions' union all
    select 'podcast-' || id from podcasts where subscribed
    on conflict do nothing`);
}

export function listCarPodcasts(db) {
  return db
    .select({
      id: podcasts.id,
      title: podcasts.title,
      author: podcasts.author,
      artworkPath: podcasts.artworkPath,
    })
    .from(podcasts)
    .where(eq(podcasts.subscribed, true))
    .orderBy(sql`${podcasts.title} collate nocase`);
}

export function listFinishedDownloads(db, limit) {
  const finishedIds = sql`(select episode_id from downloads where state = 'done')`;
  return selectEpisodeSummaries(db)
    .where(inArray(episodes.id, finishedIds))
    .orderBy(desc(downloads.requestedAt), desc(episodes.publishedAt))
    .limit(limit);
}

/**
 * Returns the podcast's episode that was last in progress, or else its newest
 * unplayed one, or null. With `prefersDownloads`, downloaded episodes rank first.
 */
export async function getEpisodeToContinue(db, podcastId, prefersDownloads) {
  const [episode] = await selectEpisodeSummaries(db)
    .where(
      and(
        eq(episodes.podcastId, podcastId),
        sql`coalesce(${positions.played}, 0) = 0`,
      ),
    )
    .orderBy(
      ...(prefersDownloads ? [desc(sql`${downloads.state} is 'done'`)] : []),
      desc(sql`iif(${positions.positionSec} > 0, ${positions.updatedAt}, 0)`),
      desc(episodes.publishedAt),
    )
    .limit(1);
  return episode ?? null;
}
