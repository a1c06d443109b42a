import { eq } from 'drizzle-orm';
import { writePositions } from './positions';
import { episodes } from './schema';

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
