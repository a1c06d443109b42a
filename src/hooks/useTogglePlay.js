import { isPlayingStatus } from '../playback/createPlaybackState';
import { useEpisodeStatus } from './useEpisodeProgress';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

export function useTogglePlay(episodeId) {
  const { playback } = useServices();
  const runAction = useRunAction();
  const status = useEpisodeStatus(episodeId);
  const isActive = isPlayingStatus(status);
  return {
    isActive,
    isWaiting: isActive && status !== 'playing',
    togglePlay: () =>
      runAction(() =>
        isActive ? playback.pause() : playback.playEpisode(episodeId),
      ),
  };
}
