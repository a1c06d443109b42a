const PLAYING_STATUSES = ['loading', 'buffering', 'playing'];

export const INITIAL_PLAYBACK_STATE = {
  episodeId: null,
  status: 'idle',
  positionSec: 0,
  durationSec: 0,
  bufferedSec: 0,
  speed: 1,
  errorMessage: null,
  /** Where the listener was before a long jump, while it can be undone. */
  undoPositionSec: null,
  /** Null, {mode: 'minutes', remainingSec} or {mode: 'endOfEpisode'}. */
  sleepTimer: null,
};

/** Whether audio is playing, or will as soon as it has loaded. */
export const isPlayingStatus = status => PLAYING_STATUSES.includes(status);

/** Holds the published playback state and the details of the loaded episode. */
export function createPlaybackState({ events, publishState }) {
  const statusListeners = new Set();
  let current = INITIAL_PLAYBACK_STATE;
  let episode = null;

  const isPlaying = () => isPlayingStatus(current.status);

  function update(changes) {
    const previousId = current.episodeId;
    const wasPlaying = isPlaying();
    current = { ...current, ...changes };
    publishState(changes);
    if (changes.status) {
      statusListeners.forEach(listener => listener(changes.status));
    }
    if (current.episodeId !== previousId || isPlaying() !== wasPlaying) {
      events.emit('playbackChanged', {
        episodeId: current.episodeId,
        isPlaying: isPlaying(),
      });
    }
  }

  return {
    get: () => current,
    update,
    isPlaying,
    subscribeToStatus(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
    getEpisode: () => episode,
    setEpisode(details) {
      episode = details;
    },
  };
}
