import { and, eq, lt, sql } from 'drizzle-orm';
import { episodes, positions } from './schema';

/** Lists the position and played mark of the episodes that match every given filter. */
export function listPlayedStates(
  db,
  { played, episodeId, podcastId, publishedBefore },
) {
  const isPlayed = sql`coalesce(${positions.played}, 0)`;
  return db
    .select({
      episodeKey: episodes.episodeKey,
      positionSec: sql`coalesce(${positions.positionSec}, 0)`,
      played: sql`${isPlayed}`.mapWith(Boolean),
    })
    .from(episodes)
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .where(
      and(
        eq(isPlayed, Number(played)),
        episodeId === undefined ? undefined : eq(episodes.id, episodeId),
        podcastId === undefined ? undefined : eq(episodes.podcastId, podcastId),
        publishedBefore === undefined
          ? undefined
          : lt(episodes.publishedAt, publishedBefore),
      ),
    );
}
