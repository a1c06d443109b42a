import { and, asc, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import { episodes, podcasts, positions } from './schema';
import { matchEpisodeTitle } from './titleSearch';

export const EPISODE_PAGE_SIZE = 50;

// SQLite uses a partial index only when the query repeats its literal condition.
const IS_UNPLAYED = sql`coalesce(${positions.played}, 0) = 0`;
const IS_IN_PROGRESS = sql`${positions.played} = 0 and ${positions.positionSec} > 0`;
const IS_NEW = and(
  sql`${episodes.isNew} = 1`,
  sql`${episodes.publishedAt} >= ${podcasts.subscribedAt}`,
  eq(podcasts.subscribed, true),
  IS_UNPLAYED,
);

/**
 * Reads the page that follows `cursor`, the last episode of the previous page.
 * Unlike an offset, this costs the same at any depth.
 */
function listPage(db, { filter, sortColumn, isAscending, cursor, fields }) {
  const direction = isAscending ? asc : desc;
  const comparison = sql.raw(isAscending ? '>' : '<');
  const isAfterCursor =
    cursor &&
    sql`(${sortColumn}, ${episodes.id}) ${comparison} (${cursor.sortValue}, ${cursor.id})`;
  return selectEpisodeSummaries(db, { sortValue: sortColumn, ...fields })
    .where(and(filter, isAfterCursor || undefined))
    .orderBy(direction(sortColumn), direction(episodes.id))
    .limit(EPISODE_PAGE_SIZE);
}

export function listPodcastEpisodes(
  db,
  { podcastId, isOldestFirst, isUnplayedOnly, searchText, cursor },
) {
  return listPage(db, {
    filter: and(
      eq(episodes.podcastId, podcastId),
      isUnplayedOnly ? IS_UNPLAYED : undefined,
      searchText ? matchEpisodeTitle(podcastId, searchText) : undefined,
    ),
    sortColumn: episodes.publishedAt,
    isAscending: isOldestFirst,
    cursor,
  });
}

const LIBRARY_LISTS = {
  new: { filter: IS_NEW, sortColumn: episodes.publishedAt },
  inProgress: { filter: IS_IN_PROGRESS, sortColumn: positions.updatedAt },
  history: {
    filter: isNotNull(positions.listenedAt),
    sortColumn: positions.listenedAt,
    fields: { listenedAt: positions.listenedAt },
  },
};

/** `listName` is 'new', 'inProgress' or 'history'. The latest comes first. */
export function listLibraryEpisodes(db, { listName, cursor }) {
  return listPage(db, { ...LIBRARY_LISTS[listName], cursor });
}

/** Counts the New list, up to `limit`. */
export async function countNewEpisodes(db, limit) {
  const newEpisodes = db
    .select({ id: episodes.id })
    .from(episodes)
    .innerJoin(podcasts, eq(podcasts.id, episodes.podcastId))
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .where(IS_NEW)
    .orderBy(desc(episodes.publishedAt))
    .limit(limit)
    .as('new_episodes');
  const [row] = await db.select({ total: count() }).from(newEpisodes);
  return row.total;
}

/** Returns the unfinished episode with the newest position on any device. */
export async function getLatestInProgress(db) {
  const [episode] = await selectEpisodeSummaries(db)
    .where(IS_IN_PROGRESS)
    .orderBy(desc(positions.updatedAt))
    .limit(1);
  return episode ?? null;
}
