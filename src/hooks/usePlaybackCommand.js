import { useCallback } from 'react';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

/** Returns a function that runs `command(playback)` and shows its failure as a toast. */
export function usePlaybackCommand() {
  const { playback } = useServices();
  const runAction = useRunAction();
  return useCallback(
    command => runAction(() => command(playback)),
    [playback, runAction],
  );
}
