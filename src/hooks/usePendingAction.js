import { useState } from 'react';
import { useRunAction } from './useRunAction';

/** Returns whether `action` is running, and a function that runs it. */
export function usePendingAction(action) {
  const runAction = useRunAction();
  const [isPending, setIsPending] = useState(false);
  async function runPendingAction() {
    setIsPending(true);
    await runAction(action);
    setIsPending(false);
  }
  return [isPending, runPendingAction];
}
