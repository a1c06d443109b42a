const INTERVAL_MS = 500;

/** Lets screens follow a long refresh without re-reading after every batch. */
export function createThrottledInvalidator(invalidateTags) {
  const pendingTags = new Set();
  let timer = null;
  let isStopped = false;

  function flush() {
    clearTimeout(timer);
    timer = null;
    if (pendingTags.size > 0) {
      const tags = [...pendingTags];
      pendingTags.clear();
      invalidateTags(tags);
    }
  }

  function flushAndWait() {
    const hadTags = pendingTags.size > 0;
    flush();
    if (hadTags) {
      timer = setTimeout(flushAndWait, INTERVAL_MS);
    }
  }

  function invalidate(tags) {
    if (isStopped) {
      return;
    }
    tags.forEach(tag => pendingTags.add(tag));
    if (timer === null) {
      flushAndWait();
    }
  }

  function stop() {
    isStopped = true;
    pendingTags.clear();
    clearTimeout(timer);
  }

  return { invalidate, flush, stop };
}
