import { createPlaybackError } from './playbackErrors';
import { getEndPosition } from './playbackRules';

/** The listener's commands. The caller runs each one exclusively. */
export function createTransport(context) {
  const { state, session, loader, recorder, starter } = context;
  const { sleepTimer, jumpUndo } = context;
  const { player } = context.platform;

  async function play() {
    const { episodeId } = state.get();
    if (episodeId === null) {
      await starter.requestNext();
    } else if (!state.isPlaying()) {
      await starter.request(episodeId);
    }
  }

  async function pause() {
    if (!state.isPlaying()) {
      return;
    }
    if (loader.getTrack()) {
      await player.pause();
    }
    await session.saveProgress();
    state.update({ status: 'paused' });
  }

  /** Marks the episode played, then continues with the queue if it was playing. */
  async function complete() {
    const { positionSec, durationSec } = state.get();
    const isSleepTime = sleepTimer.stopsAtEndOfEpisode();
    session.recordPosition(Math.max(positionSec, durationSec), {
      isComplete: true,
    });
    await loader.release();
    await recorder.save('pause');
    await session.removeFromQueue();
    if (state.isPlaying() && !isSleepTime) {
      await starter.advance();
    } else {
      await session.close();
    }
    if (isSleepTime) {
      await sleepTimer.cancel();
    }
  }

  /** Moves the player without saving, for a position that storage already has. */
  async function movePlayer(positionSec) {
    state.update({ positionSec });
    if (state.get().status === 'loading') {
      starter.setStartPosition(positionSec);
    } else if (loader.getTrack()) {
      await player.seekTo(positionSec);
    }
  }

  async function moveAndSave(targetSec, endSec) {
    if (targetSec >= endSec) {
      await complete();
      return;
    }
    const positionSec = Math.max(0, targetSec);
    await movePlayer(positionSec);
    session.recordPosition(positionSec);
    await recorder.save(state.isPlaying() ? 'progress' : 'pause');
  }

  const getDuration = () => state.get().durationSec || Infinity;

  async function seekTo(targetSec) {
    jumpUndo.recordJump(state.get().positionSec, targetSec);
    await moveAndSave(targetSec, getDuration());
  }

  /** Notes can hold times of day, and following one must not finish the episode. */
  async function checkStartPosition(episodeId, startSec) {
    const { durationSec } = await session.readEpisode(episodeId);
    if (durationSec && startSec >= durationSec) {
      throw createPlaybackError('pastEnd');
    }
  }

  return {
    play,
    pause,
    complete,
    movePlayer,
    seekTo,

    togglePlay: () => (state.isPlaying() ? pause() : play()),

    async playEpisode(episodeId, { startSec } = {}) {
      if (startSec !== undefined) {
        await checkStartPosition(episodeId, startSec);
      }
      if (episodeId !== state.get().episodeId || !state.isPlaying()) {
        await starter.request(episodeId, { startSec });
      } else if (startSec !== undefined) {
        await seekTo(startSec);
      }
    },

    async skipBy(offsetSec) {
      if (state.get().status === 'playing') {
        await session.readProgress();
      }
      const endSec = getEndPosition(state.getEpisode(), state.get());
      await moveAndSave(state.get().positionSec + offsetSec, endSec);
    },

    async undoJump() {
      const { undoPositionSec } = state.get();
      if (undoPositionSec !== null) {
        jumpUndo.clear();
        await moveAndSave(undoPositionSec, getDuration());
      }
    },
  };
}
