import { getEndPosition, isEarlyEnd } from './playbackRules';

/** An end event further than this from the player's position is the previous track's. */
const END_EVENT_TOLERANCE_SEC = 5;
const PLAYING_EVIDENCE_SEC = 4;

/** Handlers of the player's events, by type. Each runs exclusively, with a loaded track. */
export function createPlayerEventHandlers(context) {
  const { state, session, loader, recorder, starter, transport } = context;
  const { sleepTimer, jumpUndo } = context;
  const { player } = context.platform;

  /** An episode leaves the queue only once it is heard, so one that fails to load stays. */
  async function handlePlaying() {
    const track = loader.getTrack();
    state.update({ status: 'playing' });
    if (!track.hasStarted) {
      track.hasStarted = true;
      await session.removeFromQueue();
    }
  }

  async function handleState({ state: playerState }) {
    // A start is waiting for its pull, so the event belongs to an earlier command.
    if (state.get().status === 'loading') {
      return;
    }
    if (playerState === 'playing') {
      await handlePlaying();
    } else if (playerState === 'paused') {
      await session.saveProgress();
      state.update({ status: 'paused' });
    } else if (playerState === 'idle') {
      await recorder.save('pause');
    } else if (state.isPlaying()) {
      state.update({ status: 'buffering' });
    }
  }

  /** Notices audio that resumed after buffering without a state event. */
  async function detectPlaying() {
    const { positionSec } = await player.getProgress();
    if (positionSec - state.get().positionSec >= PLAYING_EVIDENCE_SEC) {
      await handlePlaying();
    }
  }

  async function handleProgress() {
    if (state.get().status === 'buffering') {
      await detectPlaying();
    }
    if (state.get().status !== 'playing') {
      return;
    }
    const previousSec = state.get().positionSec;
    await session.readProgress();
    const { positionSec, durationSec, speed } = state.get();
    const endSec = getEndPosition(state.getEpisode(), {
      positionSec: previousSec,
      durationSec,
    });
    if (endSec < durationSec && positionSec >= endSec) {
      await transport.complete();
      return;
    }
    await recorder.saveIfDue();
    jumpUndo.countSecond();
    await sleepTimer.countSecond((endSec - positionSec) / speed);
    if (sleepTimer.isExpired()) {
      await transport.pause();
      await sleepTimer.cancel();
    }
  }

  async function handleEnded(event) {
    const progress = await player.getProgress();
    const positionSec = Math.max(progress.positionSec, state.get().positionSec);
    // A player can shorten the duration to the point where its stream was cut.
    // The state holds the one measured while playing, or else the feed's.
    const durationSec = Math.max(progress.durationSec, state.get().durationSec);
    if (!isEarlyEnd(positionSec, durationSec)) {
      await transport.complete();
    } else if (
      Math.abs(event.positionSec - positionSec) <= END_EVENT_TOLERANCE_SEC
    ) {
      await session.fail('endedEarly');
    }
  }

  /** Continues from the same position on the best source that has not failed. */
  async function recover(errorCode) {
    const { status, positionSec } = state.get();
    if (status === 'playing' || status === 'buffering') {
      loader.reportFailure(positionSec);
      await recorder.save('pause');
      await starter.loadAndPlay(positionSec, errorCode);
    } else {
      await loader.release();
    }
  }

  return {
    state: handleState,
    progress: handleProgress,
    ended: handleEnded,
    error: () => recover('unplayable'),
    stalled: () => recover('stalled'),
  };
}
