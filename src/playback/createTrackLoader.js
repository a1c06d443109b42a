import { getAudioSources } from './audioSources';

/** Playing this far shows that a source works, so that a later error is worth a retry. */
const WORKING_SOURCE_SEC = 3;

/** Loads an episode into the platform's player from its best working source. */
export function createTrackLoader(context) {
  const { player, files } = context.platform;
  const failedUrls = new Set();
  /** Null while the player's events do not describe the loaded episode. */
  let track = null;
  let latestTrack = null;

  function loadSource({ url, headers }, episode, { startSec, rate }) {
    return player.load({
      url,
      headers,
      title: episode.title,
      artist: episode.podcastTitle,
      artworkUrl: episode.artworkPath
        ? files.getUri(episode.artworkPath)
        : episode.artworkUrl,
      durationSec: episode.durationSec,
      startSec,
      rate,
    });
  }

  return {
    getTrack: () => track,

    /** Unlike `getTrack`, includes a track whose load has not resolved yet. */
    getLatestTrack: () => latestTrack,

    /** Loads the episode paused. Resolves to false when no source is left to try. */
    async load(episode, options) {
      track = null;
      const sources = await getAudioSources(context, episode);
      for (const source of sources.filter(({ url }) => !failedUrls.has(url))) {
        latestTrack = {
          source,
          startSec: options.startSec,
          measuredDurationSec: 0,
          hasStarted: false,
          hasProgress: false,
        };
        try {
          await loadSource(source, episode, options);
          track = latestTrack;
          return true;
        } catch {
          failedUrls.add(source.url);
        }
      }
      return false;
    },

    /** Excludes the current source from `load`, unless it had been working. */
    reportFailure(positionSec) {
      if (Math.abs(positionSec - track.startSec) < WORKING_SOURCE_SEC) {
        failedUrls.add(track.source.url);
      }
    },

    resetFailures: () => failedUrls.clear(),

    /** Silences the player and stops following its track. */
    async release() {
      if (track) {
        track = null;
        await player.pause();
      }
    },
  };
}
