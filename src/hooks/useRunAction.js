import { useCallback } from 'react';
import { useServices } from './useServices';

/** Returns a function that runs a user's action and shows its failure as a toast. */
export function useRunAction() {
  const { reportError } = useServices();
  return useCallback(
    async action => {
      try {
        await action();
      } catch (error) {
        reportError(error);
      }
    },
    [reportError],
  );
}
