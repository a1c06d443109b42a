import TrackPlayer, { Event, State } from 'react-native-track-player';

/** Returns null for native states that change nothing for the listener. */
function toPlayerState(nativeState, playWhenReady) {
  switch (nativeState) {
    case State.Loading:
      return 'loading';
    case State.Buffering:
      return playWhenReady ? 'buffering' : null;
    case State.Ready:
      return playWhenReady ? null : 'paused';
    case State.Playing:
      return 'playing';
    case State.Paused:
      return 'paused';
    default:
      return 'idle';
  }
}

const getErrorMessage = ({ error }) => error?.message ?? 'Playback failed';

const toProgress = ({ position, duration, buffered }) => ({
  positionSec: position,
  durationSec: duration,
  bufferedSec: buffered,
});

/** Translates the native player's state and progress into the app's events. */
export function createStateTracker(emit) {
  let state = 'idle';
  let playWhenReady = false;
  let isReplacingTrack = false;
  let trackNumber = 0;
  // iOS reports position 0 until it has opened the file and applied the seek.
  let pendingPositionSec = null;

  function setState(nextState) {
    if (nextState === 'playing') {
      pendingPositionSec = null;
    }
    if (nextState && nextState !== state) {
      state = nextState;
      emit({ type: 'state', state });
    }
  }

  async function getProgress() {
    const progress = toProgress(await TrackPlayer.getProgress());
    return {
      ...progress,
      positionSec: pendingPositionSec ?? progress.positionSec,
    };
  }

  async function emitEnded() {
    const endedTrackNumber = trackNumber;
    const { positionSec, durationSec } = await getProgress();
    if (trackNumber === endedTrackNumber) {
      emit({ type: 'ended', positionSec, durationSec });
      setState('paused');
    }
  }

  function handleNativeState({ state: nativeState, error }) {
    if (isReplacingTrack) {
      return;
    }
    if (nativeState === State.Ended) {
      emitEnded();
      return;
    }
    if (nativeState === State.Error) {
      emit({ type: 'error', message: getErrorMessage({ error }) });
    }
    setState(toPlayerState(nativeState, playWhenReady));
  }

  TrackPlayer.addEventListener(Event.PlaybackState, handleNativeState);
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, event => {
    playWhenReady = event.playWhenReady;
    // When iOS itself pauses, for a call or lost headphones, the state may not follow.
    if (!playWhenReady && (state === 'playing' || state === 'buffering')) {
      setState('paused');
    }
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, progress => {
    // iOS also reports progress after a seek while paused.
    if (state === 'playing') {
      emit({ type: 'progress', ...toProgress(progress) });
    }
  });

  return {
    getProgress,

    recordSeek(positionSec) {
      pendingPositionSec = state === 'playing' ? null : positionSec;
    },

    /**
     * Drops native events during `callback`, since they may describe the old
     * track. Rejects if the new track has failed by the end of `callback`.
     */
    async replaceTrack(startSec, callback) {
      trackNumber += 1;
      isReplacingTrack = true;
      pendingPositionSec = startSec;
      playWhenReady = false;
      setState('loading');
      let nativeState;
      try {
        await callback();
        nativeState = await TrackPlayer.getPlaybackState();
        if (nativeState.state === State.Error) {
          throw new Error(getErrorMessage(nativeState));
        }
      } catch (error) {
        setState('idle');
        throw error;
      } finally {
        isReplacingTrack = false;
      }
      handleNativeState(nativeState);
    },

    clearTrack() {
      trackNumber += 1;
      pendingPositionSec = null;
      setState('idle');
    },
  };
}
