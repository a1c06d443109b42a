import { eq } from 'drizzle-orm';
import { getValue, setValue } from './keyValues';
import { writePositions } from './positions';
import { episodes } from './schema';

const LAST_EPISODE_KEY = 'lastEpisodeId';

/** Returns the id of the episode in the player, or null. */
export const getLastEpisodeId = db => getValue(db, LAST_EPISODE_KEY);

export const setLastEpisodeId = (db, episodeId) =>
  setValue(db, LAST_EPISODE_KEY, episodeId);

/**
 * Stores one episode's position, and returns its episode key, or null if the
 * episode was deleted. The key is read here because a refresh or a sync can
 * change it while the episode plays.
 */
export async function saveListeningProgress(tx, progress) {
  const { episodeId, measuredDurationSec, syncTime, ...position } = progress;
  const isEpisode = eq(episodes.id, episodeId);
  const episode = await tx
    .select({
      episodeKey: episodes.episodeKey,
      measuredDurationSec: episodes.measuredDurationSec,
    })
    .from(episodes)
    .where(isEpisode)
    .get();
  if (!episode) {
    return null;
  }
  if (
    measuredDurationSec &&
    measuredDurationSec !== episode.measuredDurationSec
  ) {
    await tx.update(episodes).set({ measuredDurationSec }).where(isEpisode);
  }
  const { episodeKey } = episode;
  await writePositions(tx, [{ ...position, episodeKey }], syncTime);
  return episodeKey;
}
