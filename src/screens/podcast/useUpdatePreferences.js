import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';

export function useUpdatePreferences(podcastId) {
  const { library } = useServices();
  const runAction = useRunAction();
  return preferences =>
    runAction(() => library.updatePreferences(podcastId, preferences));
}
