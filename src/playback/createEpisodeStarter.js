import { getFirstQueued } from '../storage/queueItems';
import { getAudioSources, getFileSource } from './audioSources';
import { createPlaybackError } from './playbackErrors';
import { getStartPosition, isInPlayedRange } from './playbackRules';

/**
 * Starts audio in two steps. `request` shows the episode as loading; the audio
 * starts after sync has pulled. Other commands run between the two, so a slow
 * pull never delays a pause, and only the latest request starts.
 */
export function createEpisodeStarter(context) {
  const { platform, database, network, sync, reportError } = context;
  const { state, session, loader, recorder, jumpUndo, runExclusive } = context;
  const { player } = platform;
  let latestRequest = null;
  let starting = Promise.resolve();

  /** Loads the episode at `startSec` and plays it, or fails with `errorCode`. */
  async function loadAndPlay(startSec, errorCode) {
    const episode = await session.refreshEpisode();
    const rate = session.getSpeed(episode);
    if (await loader.load(episode, { startSec, rate })) {
      state.update({ status: 'buffering', positionSec: startSec });
      await player.play();
    } else {
      await session.fail(errorCode);
    }
  }

  /** Whether the player is streaming an episode that has since been downloaded. */
  async function canSwitchToFile() {
    const isStreaming = loader.getTrack()?.source.isFile === false;
    return (
      isStreaming &&
      (await getFileSource(context, await session.refreshEpisode())) !== null
    );
  }

  async function playFrom(startSec) {
    if (loader.getTrack() && !(await canSwitchToFile())) {
      await player.seekTo(startSec);
      state.update({ status: 'buffering', positionSec: startSec });
      await player.play();
    } else {
      loader.resetFailures();
      await loadAndPlay(startSec, 'unplayable');
    }
  }

  function getResumePosition(episode) {
    const { positionSec, durationSec } = state.get();
    return episode.played && isInPlayedRange(positionSec, durationSec)
      ? positionSec
      : getStartPosition(episode);
  }

  async function startAudio({ startSec, isContinuation }) {
    const wasPlayed = state.getEpisode().played;
    const episode = await session.refreshEpisode();
    const wasFinishedElsewhere = episode.played && !wasPlayed;
    if (isContinuation && startSec === undefined && wasFinishedElsewhere) {
      // The listener did not choose a replay, which would clear the mark.
      await advance();
      return;
    }
    const positionSec = startSec ?? getResumePosition(episode);
    jumpUndo.recordJump(state.get().positionSec, positionSec);
    if (startSec !== undefined) {
      // A chosen position is a seek, so a retry after an error starts there too.
      session.recordPosition(startSec);
      await recorder.save('pause');
    }
    await playFrom(positionSec);
  }

  async function startAfterPull(startRequest) {
    await sync.pullBeforeResume();
    await runExclusive(async () => {
      if (startRequest === latestRequest && state.get().status === 'loading') {
        await startAudio(startRequest).catch(() => session.fail('unplayable'));
      }
    });
  }

  /** Rejects, and leaves what is playing alone, if the episode has no reachable source. */
  async function request(episodeId, { startSec, isFromQueue } = {}) {
    const episode = await session.readEpisode(episodeId);
    const isResume = episodeId === state.get().episodeId;
    const hasTrack = isResume && loader.getTrack() !== null;
    if (!hasTrack && (await getAudioSources(context, episode)).length === 0) {
      throw createPlaybackError('offline');
    }
    if (isResume) {
      state.setEpisode(episode);
      state.update({ status: 'loading', errorMessage: null });
    } else {
      await session.open(episode);
    }
    latestRequest = { startSec, isContinuation: isResume || isFromQueue };
    starting = startAfterPull(latestRequest).catch(reportError);
  }

  const findNext = isDownloadRequired =>
    getFirstQueued(database, {
      excludedId: state.get().episodeId,
      isDownloadRequired,
    });

  /** Offline, a download comes first. Requesting any other episode then names the cause. */
  const findPreferredNext = async () =>
    (await findNext(!network.get().isConnected)) ?? findNext(false);

  /** Continues with the queue, or closes the player when nothing in it can play. */
  async function advance() {
    const next = await findPreferredNext();
    try {
      await (next ? request(next.id, { isFromQueue: true }) : session.close());
    } catch (error) {
      await session.close();
      reportError(error);
    }
  }

  return {
    request,
    advance,
    loadAndPlay,
    canSwitchToFile,

    /** A car shows Now Playing, and sends commands, only once a track is loaded. */
    async loadPaused() {
      const { status, positionSec, speed } = state.get();
      if (status === 'paused' && !loader.getTrack()) {
        const episode = await session.refreshEpisode();
        loader.resetFailures();
        await loader.load(episode, { startSec: positionSec, rate: speed });
      }
    },

    async requestNext() {
      const next = await findPreferredNext();
      if (!next) {
        throw createPlaybackError('queueEmpty');
      }
      await request(next.id, { isFromQueue: true });
    },

    /** Makes the request that is waiting for its pull start at `startSec`. */
    setStartPosition(startSec) {
      latestRequest.startSec = startSec;
    },

    waitUntilStarted: () => starting,
  };
}
