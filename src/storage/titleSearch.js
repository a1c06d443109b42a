import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import { episodes, podcasts } from './schema';

const TRIGRAM_LENGTH = 3;
const MAX_RESULT_COUNT = 50;

/** Words shorter than a trigram are absent from the index, and need a scan. */
function createWordFilters(searchText) {
  const words = searchText
    .normalize()
    .split(/[\s\0]+/)
    .filter(Boolean);
  const isIndexed = word => [...word].length >= TRIGRAM_LENGTH;
  return {
    matchExpression: words
      .filter(isIndexed)
      .map(word => `"${word.replaceAll('"', '""')}"`)
      .join(' '),
    scanFilter: and(
      ...words
        .filter(word => !isIndexed(word))
        .map(word => sql`instr(lower(${episodes.title}), lower(${word}))`),
    ),
  };
}

/** Returns a condition for episode titles that contain every word of `searchText`. */
export function matchEpisodeTitle(searchText) {
  const { matchExpression, scanFilter } = createWordFilters(searchText);
  const indexFilter = sql`+${episodes.id} in (select rowid from episode_titles where episode_titles match ${matchExpression})`;
  return and(matchExpression ? indexFilter : undefined, scanFilter);
}

/** Finds episodes of subscribed podcasts by title, and returns them newest first. */
export function searchEpisodes(db, searchText) {
  const { matchExpression, scanFilter } = createWordFilters(searchText);
  const rowFilter = and(eq(podcasts.subscribed, true), scanFilter);
  // CROSS JOIN fixes the join order, so that the search stops at the limit.
  const matchingIds = matchExpression
    ? sql`(select ${episodes.id} from episode_titles
        cross join ${episodes} on ${episodes.id} = episode_titles.rowid
        cross join ${podcasts} on ${podcasts.id} = ${episodes.podcastId}
        where episode_titles match ${matchExpression} and ${rowFilter}
        order by episode_titles.rowid desc limit ${MAX_RESULT_COUNT})`
    : sql`(select ${episodes.id} from ${episodes}
        cross join ${podcasts} on ${podcasts.id} = ${episodes.podcastId}
        where ${rowFilter}
        order by ${episodes.id} desc limit ${MAX_RESULT_COUNT})`;
  return selectEpisodeSummaries(db)
    .where(inArray(episodes.id, matchingIds))
    .orderBy(desc(episodes.publishedAt));
}
