import { saveListeningProgress } from '../storage/listeningProgress';

/** Of listening time or of audio, whichever passes first. */
const SAVE_INTERVAL_SEC = 5;

/**
 * Writes positions to storage. Only a recorded position is ever written, so an
 * episode that nobody listened to or moved keeps its sync timestamp. A record
 * stays in memory until its write succeeds.
 */
export function createPositionRecorder({
  platform,
  database,
  events,
  clock,
  invalidateTags,
  reportError,
}) {
  const unsavedById = new Map();
  let recordCount = 0;
  let lastSaved = null;
  let hasReportedFailure = false;

  function record(episode, { positionSec, measuredDurationSec, played }) {
    recordCount += 1;
    unsavedById.set(episode.id, {
      episodeId: episode.id,
      episodeKey: episode.episodeKey,
      positionSec: Math.floor(positionSec),
      measuredDurationSec: Math.round(measuredDurationSec),
      played,
      listenedAt: platform.getTime(),
      syncTime: clock.getSyncTime(),
    });
  }

  async function writeUnsaved(tx) {
    // Read inside the transaction, so that `discard` also cancels a waiting write.
    const records = [...unsavedById.values()];
    const episodeKeys = [];
    for (const progress of records) {
      episodeKeys.push(await saveListeningProgress(tx, progress));
    }
    return { records, episodeKeys: episodeKeys.filter(Boolean) };
  }

  /** Whether a record changes what episode lists show, apart from the moving position. */
  const changesLists = ({ episodeId, played }) =>
    episodeId !== lastSaved?.episodeId || played !== lastSaved.played;

  const isFarAhead = ({ positionSec }) =>
    positionSec - lastSaved.positionSec >= SAVE_INTERVAL_SEC;

  /** Writes every unsaved record, with `source` as that of `positionsChanged`. Never rejects. */
  async function save(source) {
    if (unsavedById.size === 0) {
      return;
    }
    recordCount = 0;
    try {
      const { records, episodeKeys } = await database.transaction(writeUnsaved);
      records.forEach(({ episodeId }) => unsavedById.delete(episodeId));
      hasReportedFailure = false;
      if (source !== 'progress' || records.some(changesLists)) {
        invalidateTags(['Podcasts', 'Episodes']);
      }
      lastSaved = records.at(-1);
      events.emit('positionsChanged', { episodeKeys, source });
    } catch (error) {
      if (!hasReportedFailure) {
        reportError(error);
      }
      hasReportedFailure = true;
    }
  }

  return {
    record,
    save,

    /** Call on each progress event, which the player emits once a second. */
    async saveIfDue() {
      const isDue =
        recordCount >= SAVE_INTERVAL_SEC ||
        [...unsavedById.values()].some(
          progress => changesLists(progress) || isFarAhead(progress),
        );
      if (isDue) {
        await save('progress');
      }
    },

    /** Returns `episode` with its unsaved position, which is newer than the stored one. */
    applyUnsaved(episode) {
      const { positionSec, played } = unsavedById.get(episode.id) ?? episode;
      return { ...episode, positionSec, played };
    },

    /** Forgets the unsaved positions that a change from outside playback has replaced. */
    discard(episodeKeys) {
      for (const { episodeId, episodeKey } of unsavedById.values()) {
        if (episodeKeys.includes(episodeKey)) {
          unsavedById.delete(episodeId);
        }
      }
    },
  };
}
