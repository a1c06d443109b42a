import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import { selectPodcastSummaries } from './podcastLists';
import { episodes, podcasts } from './schema';
import { hasUnspacedTitle, UNSPACED_SCRIPT_PATTERN } from './unspacedScripts';

// A title matches when each search word starts one of its words, in any case
// or accent. Text in a script without spaces has no words to index, so it is
// matched as a substring instead.

const MAX_RESULT_COUNT = 50;

const splitWords = text =>
  text
    .normalize()
    .split(/[\s\0]+/)
    .filter(Boolean);

function toMatchExpression(searchText) {
  const prefixes = splitWords(searchText).map(
    word => `"${word.replaceAll('"', '""')}"*`,
  );
  return `title: (${prefixes.join(' ') || '""'})`;
}

const containsWords = (column, searchText) =>
  and(
    ...splitWords(searchText).map(
      word => sql`instr(lower(${column}), lower(${word}))`,
    ),
  );

/** Returns a condition for the matching episodes of one podcast. */
export function matchEpisodeTitle(podcastId, searchText) {
  if (UNSPACED_SCRIPT_PATTERN.test(searchText)) {
    return containsWords(episodes.title, searchText);
  }
  const expression = `podcast_id: "${podcastId}" AND ${toMatchExpression(searchText)}`;
  return sql`${episodes.id} in (select rowid from episode_words(${expression}))`;
}

/** CROSS JOIN fixes the join order, so that the search stops at the limit. */
function selectMatchingEpisodeIds(searchText) {
  const joinSubscribed = sql`cross join podcasts on podcasts.id = episodes.podcast_id and podcasts.subscribed`;
  return UNSPACED_SCRIPT_PATTERN.test(searchText)
    ? sql`(select episodes.id from episodes indexed by episodes_unspaced_title ${joinSubscribed}
        where ${hasUnspacedTitle('episodes.title')} and ${containsWords(episodes.title, searchText)}
        order by episodes.published_at desc limit ${MAX_RESULT_COUNT})`
    : sql`(select episodes.id from episode_words(${toMatchExpression(searchText)})
        cross join episodes on episodes.id = episode_words.rowid ${joinSubscribed}
        order by episode_words.rowid desc limit ${MAX_RESULT_COUNT})`;
}

function searchEpisodes(db, searchText) {
  return selectEpisodeSummaries(db)
    .where(inArray(episodes.id, selectMatchingEpisodeIds(searchText)))
    .orderBy(desc(episodes.publishedAt));
}

function searchPodcasts(db, searchText) {
  const isMatch = UNSPACED_SCRIPT_PATTERN.test(searchText)
    ? containsWords(
        sql`${podcasts.title} || ' ' || ${podcasts.author}`,
        searchText,
      )
    : sql`${podcasts.id} in (select id from podcast_words(${toMatchExpression(searchText)}))`;
  return selectPodcastSummaries(db)
    .where(and(eq(podcasts.subscribed, true), isMatch))
    .orderBy(desc(podcasts.latestPublishedAt))
    .limit(MAX_RESULT_COUNT);
}

/** Finds subscribed podcasts by title or author, and their episodes by title. */
export async function searchLibrary(db, searchText) {
  return {
    podcasts: await searchPodcasts(db, searchText),
    episodes: await searchEpisodes(db, searchText),
  };
}
