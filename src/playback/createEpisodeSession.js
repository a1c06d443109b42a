import { getEpisodeDetails } from '../storage/episodeSummaries';
import {
  getLastEpisodeId,
  setLastEpisodeId,
} from '../storage/listeningProgress';
import { INITIAL_PLAYBACK_STATE } from './createPlaybackState';
import { createPlaybackError, PLAYBACK_MESSAGES } from './playbackErrors';
import {
  getStoredPosition,
  isInPlayedRange,
  isTruncatedDuration,
} from './playbackRules';

/** The loaded episode: opening and closing it, and following its position. */
export function createEpisodeSession(context) {
  const { platform, database, settings, network, queue, reportError } = context;
  const { state, recorder, loader } = context;
  const { player } = platform;

  const getSpeed = episode => episode?.podcastSpeed ?? settings.get().speed;

  async function readEpisode(episodeId) {
    const episode = await getEpisodeDetails(database, episodeId);
    if (!episode) {
      throw createPlaybackError('episodeMissing');
    }
    return recorder.applyUnsaved(episode);
  }

  /** Re-reads the loaded episode, whose download, preferences or position may have changed. */
  async function refreshEpisode() {
    state.setEpisode(await readEpisode(state.get().episodeId));
    return state.getEpisode();
  }

  function publishEpisode(episode, status) {
    state.setEpisode(episode);
    state.update({
      ...INITIAL_PLAYBACK_STATE,
      sleepTimer: state.get().sleepTimer,
      speed: getSpeed(episode),
      status,
      ...(episode && {
        episodeId: episode.id,
        positionSec: getStoredPosition(episode),
        durationSec: episode.durationSec ?? 0,
      }),
    });
  }

  const rememberEpisode = episodeId =>
    setLastEpisodeId(database, episodeId).catch(reportError);

  function recordPosition(positionSec, { isComplete = false } = {}) {
    recorder.record(state.getEpisode(), {
      positionSec,
      measuredDurationSec: loader.getTrack()?.measuredDurationSec ?? 0,
      played:
        isComplete || isInPlayedRange(positionSec, state.get().durationSec),
    });
  }

  /**
   * Takes the position from the player, not from an event: events name no
   * track, so a late one could describe the previous episode.
   */
  async function readProgress() {
    const { positionSec, durationSec, bufferedSec } =
      await player.getProgress();
    // A player that has just loaded, failed or been reset reports zero.
    if (!(positionSec > 0)) {
      return;
    }
    const track = loader.getTrack();
    const isTruncated =
      track.hasProgress &&
      isTruncatedDuration(durationSec, state.get().durationSec);
    track.hasProgress = true;
    if (durationSec > 0 && !isTruncated) {
      track.measuredDurationSec = durationSec;
      state.update({ positionSec, bufferedSec, durationSec });
    } else {
      state.update({ positionSec, bufferedSec });
    }
    recordPosition(positionSec);
  }

  /** Saves what has been listened to. Only a playing track has a newer position. */
  async function saveProgress() {
    if (state.get().status === 'playing' && loader.getTrack()) {
      await readProgress();
    }
    await recorder.save('pause');
  }

  async function leaveEpisode() {
    await saveProgress();
    await loader.release();
  }

  return {
    getSpeed,
    readEpisode,
    refreshEpisode,
    recordPosition,
    readProgress,
    saveProgress,

    removeFromQueue: () =>
      queue.remove(state.get().episodeId).catch(reportError),

    /** Shows the last episode as paused. Its audio loads only on Play. */
    async restore() {
      const episodeId = await getLastEpisodeId(database);
      const episode =
        episodeId && (await getEpisodeDetails(database, episodeId));
      if (episode && !episode.played) {
        publishEpisode(episode, 'paused');
      } else {
        publishEpisode(null, 'idle');
      }
    },

    async open(episode) {
      await leaveEpisode();
      publishEpisode(episode, 'loading');
      await rememberEpisode(episode.id);
    },

    async close() {
      await leaveEpisode();
      await player.unload();
      publishEpisode(null, 'idle');
      await rememberEpisode(null);
    },

    /** Stops with an error, keeping the last position that was reached before it. */
    async fail(code) {
      const isOffline =
        !network.get().isConnected &&
        state.getEpisode().downloadState !== 'done';
      const errorMessage = PLAYBACK_MESSAGES[isOffline ? 'offline' : code];
      state.update({ status: 'error', errorMessage, bufferedSec: 0 });
      await leaveEpisode();
    },
  };
}
