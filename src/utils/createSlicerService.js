import { createTimeSlicer } from './createTimeSlicer';

/** The time slicer that all services share. It yields only in the foreground. */
export function createSlicerService({ platform: { lifecycle } }) {
  const { yieldIfDue, forEach, setEnabled } = createTimeSlicer();
  let unsubscribe;

  return {
    yieldIfDue,
    forEach,

    start() {
      setEnabled(lifecycle.isForeground());
      unsubscribe = lifecycle.subscribe(setEnabled);
    },

    stop() {
      unsubscribe?.();
      setEnabled(false);
    },
  };
}
