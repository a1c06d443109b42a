import { useOverlays } from './useOverlays';
import { useRunAction } from './useRunAction';

export function useUndoToast() {
  const { showToast } = useOverlays();
  const runAction = useRunAction();
  return (message, undo) =>
    showToast({ message, onUndo: () => runAction(undo) });
}
