const SLICE_MS = 3;

/**
 * Splits long work into short tasks, so that touches and frames are handled in
 * between. Concurrent callers take turns, one slice per task.
 */
export function createTimeSlicer() {
  let sliceEndsAt = 0;
  let lastTurn = Promise.resolve();
  let isEnabled = true;
  let endWait;

  const waitForNextTask = () =>
    new Promise(resolve => {
      endWait = resolve;
      if (isEnabled) {
        setTimeout(resolve, 0);
      } else {
        resolve();
      }
    });

  function startNextSlice() {
    lastTurn = lastTurn.then(waitForNextTask).then(() => {
      sliceEndsAt = Date.now() + SLICE_MS;
    });
    return lastTurn;
  }

  const isSliceOver = () => Date.now() >= sliceEndsAt;

  return {
    async yieldIfDue() {
      if (isSliceOver()) {
        await startNextSlice();
      }
    },

    /** Calls the synchronous `callback` for each value of `iterable`. */
    async forEach(iterable, callback) {
      for (const value of iterable) {
        if (isSliceOver()) {
          await startNextSlice();
        }
        callback(value);
      }
    },

    /** Android suspends timers in the background, where nothing may wait for one. */
    setEnabled(value) {
      isEnabled = value;
      endWait?.();
    },
  };
}
