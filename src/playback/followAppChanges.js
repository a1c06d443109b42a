import { getEpisodeDetails } from '../storage/episodeSummaries';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { PLAYBACK_MESSAGES } from './playbackErrors';

const EXTERNAL_SOURCES = ['user', 'sync', 'restore'];

export function configurePlayer({ platform, settings }) {
  const { skipBackSec, skipForwardSec, skipSilence } = settings.get();
  return platform.player.configure({
    skipBackSec,
    skipForwardSec,
    skipSilence,
  });
}

async function applyPreferences({ platform, state, session, loader }) {
  const episode = state.getEpisode() && (await session.refreshEpisode());
  const speed = session.getSpeed(episode);
  if (speed !== state.get().speed) {
    state.update({ speed });
    if (loader.getTrack()) {
      await platform.player.setRate(speed);
    }
  }
}

/** Follows a position that the listener, sync or a backup wrote for the loaded episode. */
async function applyStoredPosition(context, episode, source) {
  const { state, session, transport, jumpUndo } = context;
  const { episodeId, status, positionSec } = state.get();
  const isUserAction = source === 'user';
  // A start that is waiting for its pull reads the stored position itself.
  const isIgnored = isUserAction ? status === 'loading' : state.isPlaying();
  if (episode.id !== episodeId || isIgnored) {
    return;
  }
  if (!episode.played) {
    jumpUndo.recordJump(positionSec, episode.positionSec);
    await transport.movePlayer(episode.positionSec);
  } else if (state.isPlaying()) {
    await transport.complete();
  } else {
    await session.close();
  }
}

async function applyNetworkState({ state, session, starter }, { isConnected }) {
  const { status, errorMessage } = state.get();
  if (isConnected && errorMessage === PLAYBACK_MESSAGES.offline) {
    state.update({ status: 'paused', errorMessage: null });
  }
  const isAudible = status === 'playing' || status === 'buffering';
  if (!isConnected && isAudible && (await starter.canSwitchToFile())) {
    await session.saveProgress();
    await starter.loadAndPlay(state.get().positionSec, 'unplayable');
  }
}

/** Keeps playback in step with the rest of the app. Returns an unsubscribe function. */
export function followAppChanges(context) {
  const { platform, database, events, reportError, runExclusive } = context;
  const { state, session, recorder, starter, transport } = context;

  const schedule = task => runExclusive(task).catch(reportError);

  function handlePositionsChanged({ episodeKeys, source }) {
    if (!EXTERNAL_SOURCES.includes(source)) {
      return;
    }
    recorder.discard(episodeKeys);
    const { episodeId } = state.get();
    if (episodeId === null) {
      return;
    }
    // Read at once, before a periodic save can overwrite the change. An unsaved
    // position is left out: `discard` misses it if the episode's key changed.
    const reading = getEpisodeDetails(database, episodeId).catch(reportError);
    schedule(async () => {
      const episode = await reading;
      if (episodeKeys.includes(episode?.episodeKey)) {
        await applyStoredPosition(context, episode, source);
      }
    });
  }

  const unsubscribeFromEvents = subscribeToEvents(events, {
    positionsChanged: handlePositionsChanged,
    podcastPreferencesChanged: () => schedule(() => applyPreferences(context)),
    networkChanged: network =>
      schedule(() => applyNetworkState(context, network)),
    settingsChanged: () =>
      schedule(async () => {
        await configurePlayer(context);
        await applyPreferences(context);
      }),
  });
  const unsubscribeFromLifecycle = platform.lifecycle.subscribe(
    isForeground => !isForeground && schedule(session.saveProgress),
  );
  const unsubscribeFromCar = platform.car.subscribe(({ isConnected }) =>
    schedule(isConnected ? starter.loadPaused : transport.pause),
  );

  return () => {
    unsubscribeFromEvents();
    unsubscribeFromLifecycle();
    unsubscribeFromCar();
  };
}
