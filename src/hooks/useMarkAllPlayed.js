import { formatCount } from '../utils/format';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useUndoToast } from './useUndoToast';

export function useMarkAllPlayed() {
  const { library } = useServices();
  const { showToast } = useOverlays();
  const showUndoToast = useUndoToast();

  return async (podcastId, filter) => {
    const { changedCount, undo } = await library.markAllPlayed(
      podcastId,
      filter,
    );
    if (changedCount === 0) {
      showToast({ message: 'Nothing left to mark' });
      return;
    }
    showUndoToast(
      `Marked ${formatCount(changedCount, 'episode')} played`,
      undo,
    );
  };
}
