import { Mutex } from 'async-mutex';
import { SPEED_RANGE } from '../settings/settingsSchema';
import { createEpisodeSession } from './createEpisodeSession';
import { createEpisodeStarter } from './createEpisodeStarter';
import { createJumpUndo } from './createJumpUndo';
import { createPlaybackState } from './createPlaybackState';
import { createPositionRecorder } from './createPositionRecorder';
import { createSleepTimer } from './createSleepTimer';
import { createTrackLoader } from './createTrackLoader';
import { createTransport } from './createTransport';
import { configurePlayer, followAppChanges } from './followAppChanges';
import { followPlayer } from './followPlayer';

export { INITIAL_PLAYBACK_STATE } from './createPlaybackState';

/** Each part can use the service context and the parts that were added before it. */
function createParts(context, runExclusive) {
  const parts = { ...context, runExclusive };
  parts.state = createPlaybackState(parts);
  parts.recorder = createPositionRecorder(parts);
  parts.loader = createTrackLoader(parts);
  parts.sleepTimer = createSleepTimer(parts);
  parts.jumpUndo = createJumpUndo(parts);
  parts.session = createEpisodeSession(parts);
  parts.starter = createEpisodeStarter(parts);
  parts.transport = createTransport(parts);
  return parts;
}

function normalizeSpeed(rate) {
  const rounded = Math.round(rate * 10) / 10;
  return Math.min(SPEED_RANGE.max, Math.max(SPEED_RANGE.min, rounded));
}

/**
 * Commands and player events take one mutex, so each sees the episode, the
 * track and the position in agreement.
 */
export function createPlaybackService(context) {
  const { settings, library } = context;
  const mutex = new Mutex();
  const parts = createParts(context, task => mutex.runExclusive(task));
  const { state, session, starter, transport, sleepTimer } = parts;
  let subscriptions = [];

  async function runStartCommand(command) {
    await mutex.runExclusive(command);
    await playback.waitUntilIdle();
  }

  /** Drops the command if playback has moved to another episode before its turn. */
  function runOnLoadedEpisode(command) {
    const { episodeId } = state.get();
    return mutex.runExclusive(async () => {
      if (episodeId !== null && episodeId === state.get().episodeId) {
        await command();
      }
    });
  }

  const playback = {
    async start() {
      await session.restore();
      subscriptions = [
        followAppChanges(parts),
        followPlayer({ ...parts, playback }),
      ];
      await configurePlayer(parts).catch(context.reportError);
    },

    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      await playback.waitUntilIdle();
    },

    /** Resolves once every command and player event so far has been handled. */
    async waitUntilIdle() {
      do {
        await mutex.waitForUnlock();
        await starter.waitUntilStarted();
      } while (mutex.isLocked());
    },

    getLoadedEpisodeId: () => state.get().episodeId,
    isPlaying: state.isPlaying,

    playEpisode: (episodeId, options) =>
      runStartCommand(() => transport.playEpisode(episodeId, options)),
    play: () => runStartCommand(transport.play),
    togglePlay: () => runStartCommand(transport.togglePlay),
    playNext: () => runStartCommand(starter.requestNext),
    pause: () => mutex.runExclusive(transport.pause),

    seekTo: positionSec =>
      runOnLoadedEpisode(() => transport.seekTo(positionSec)),
    skipForward: () =>
      runOnLoadedEpisode(() => transport.skipBy(settings.get().skipForwardSec)),
    skipBack: () =>
      runOnLoadedEpisode(() => transport.skipBy(-settings.get().skipBackSec)),
    undoJump: () => runOnLoadedEpisode(transport.undoJump),

    /** Changes the loaded podcast's own speed if it has one, and otherwise the default. */
    async setSpeed(rate) {
      const speed = normalizeSpeed(rate);
      const episode = state.getEpisode();
      await (episode?.podcastSpeed
        ? library.updatePreferences(episode.podcastId, { speed })
        : settings.update({ speed }));
      await mutex.waitForUnlock();
    },

    startSleepTimer: sleepTimer.startMinutes,
    sleepAtEndOfEpisode: sleepTimer.startEndOfEpisode,
    cancelSleepTimer: sleepTimer.cancel,
  };
  return playback;
}
