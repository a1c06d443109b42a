import { useOverlays } from '../../hooks/useOverlays';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/format';

export function useLibraryRefresh() {
  const { feeds, network } = useServices();
  const { showToast } = useOverlays();
  return usePendingAction(async () => {
    if (!network.get().isConnected) {
      showToast({ message: 'Refreshing needs a connection.' });
      return;
    }
    const { failedCount } = await feeds.refreshAll();
    if (failedCount > 0) {
      showToast({
        message: `Couldn't update ${formatCount(failedCount, 'podcast')}.`,
      });
    }
  });
}
