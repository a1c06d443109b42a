import { shallowEqual, useSelector } from 'react-redux';

/** Returns the player's status for this episode, or 'idle' when another is loaded. */
export function useEpisodeStatus(episodeId) {
  return useSelector(({ playback }) =>
    playback.episodeId === episodeId ? playback.status : 'idle',
  );
}

/** Returns the live position of the loaded episode, and the stored one of any other. */
export function useEpisodeProgress(episode) {
  return useSelector(({ playback }) => {
    const source = playback.episodeId === episode.id ? playback : episode;
    const positionSec = Math.floor(source.positionSec);
    const durationSec = source.durationSec || episode.durationSec;
    const progress = durationSec ? positionSec / durationSec : 0;
    return { positionSec, durationSec, progress };
  }, shallowEqual);
}
