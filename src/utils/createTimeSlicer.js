const SLICE_MS = 3;

/**
 * Splits long work into short tasks, so that touches and frames are handled in
 * between. Concurrent callers take turns, one slice per task.
 */
export function createTimeSlicer() {
  const waitingCallers = [];
  let sliceEndsAt = 0;
  let timer = null;
  let isEnabled = true;

  function scheduleSlice() {
    timer ??= setTimeout(startSlice, 0);
  }

  function startSlice() {
    timer = null;
    if (waitingCallers.length > 0) {
      sliceEndsAt = Date.now() + SLICE_MS;
      // Set now, the timer's minimum delay has passed when this slice ends.
      scheduleSlice();
      waitingCallers.shift()();
    }
  }

  const waitForSlice = () =>
    new Promise(resolve => {
      waitingCallers.push(resolve);
      scheduleSlice();
    });

  const isSliceOver = () => isEnabled && Date.now() >= sliceEndsAt;

  return {
    async yieldIfDue() {
      if (isSliceOver()) {
        await waitForSlice();
      }
    },

    /** Calls the synchronous `callback` for each value of `iterable`. */
    async forEach(iterable, callback) {
      for (const value of iterable) {
        if (isSliceOver()) {
          await waitForSlice();
        }
        callback(value);
      }
    },

    /** Android suspends timers in the background, where nothing may wait for one. */
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled) {
        waitingCallers.splice(0).forEach(resume => resume());
      }
    },
  };
}
