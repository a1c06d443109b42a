import pLimit from 'p-limit';
import { waitWithTimeout } from '../utils/waitWithTimeout';

export const MAX_CONCURRENT_FEEDS = 4;

/** Runs one update per podcast at a time, and a bounded number in bulk. */
export function createRefreshScheduler(context) {
  const { platform, events, slicer, signal, invalidator, updater } = context;
  const limitConcurrency = pLimit(MAX_CONCURRENT_FEEDS);
  const lastUpdatesById = new Map();
  const runningRefreshesById = new Map();
  const queuedRefreshesById = new Map();
  let activeRequestCount = 0;

  /** Runs `update` after the podcast's earlier updates have settled. */
  async function runExclusively(podcastId, update) {
    const previous = lastUpdatesById.get(podcastId) ?? Promise.resolve();
    const current = previous.then(update, update);
    lastUpdatesById.set(podcastId, current);
    try {
      return await current;
    } finally {
      if (lastUpdatesById.get(podcastId) === current) {
        lastUpdatesById.delete(podcastId);
      }
      invalidator.invalidate(['Podcasts']);
    }
  }

  /** Screens are up to date when the returned promise settles. */
  async function trackRequest(runRequest) {
    activeRequestCount += 1;
    try {
      return await runRequest();
    } finally {
      activeRequestCount -= 1;
      invalidator.flush();
      if (activeRequestCount === 0 && !signal.aborted) {
        events.emit('refreshFinished');
      }
    }
  }

  function publishRefreshingIds() {
    const entries = [...runningRefreshesById.keys()].map(id => [id, true]);
    context.publishState({ refreshingIds: Object.fromEntries(entries) });
  }

  function startRefresh(podcastId) {
    if (!runningRefreshesById.has(podcastId)) {
      const refresh = runExclusively(podcastId, () =>
        updater.refreshPodcast(podcastId),
      ).finally(() => {
        runningRefreshesById.delete(podcastId);
        publishRefreshingIds();
      });
      runningRefreshesById.set(podcastId, refresh);
      publishRefreshingIds();
    }
    return runningRefreshesById.get(podcastId);
  }

  /** Overlapping requests share a queued refresh, with the later deadline. */
  function queueRefresh(podcastId, deadlineAt) {
    const queued = queuedRefreshesById.get(podcastId) ?? { deadlineAt };
    queued.deadlineAt = Math.max(queued.deadlineAt, deadlineAt);
    queued.result ??= limitConcurrency(async () => {
      await slicer.yieldIfDue();
      const isLate = signal.aborted || platform.getTime() >= queued.deadlineAt;
      return isLate ? { errorCode: null } : startRefresh(podcastId);
    }).finally(() => queuedRefreshesById.delete(podcastId));
    queuedRefreshesById.set(podcastId, queued);
    return queued.result;
  }

  /** Resolves by `deadlineAt`; feeds that have not started by then are skipped. */
  async function refreshMany(podcastIds, { onResult, deadlineAt = Infinity }) {
    let failedCount = 0;
    const refreshes = podcastIds.map(async podcastId => {
      const { errorCode } = await queueRefresh(podcastId, deadlineAt);
      failedCount += errorCode ? 1 : 0;
      onResult?.({ podcastId, errorCode });
    });
    await waitWithTimeout(
      Promise.all(refreshes),
      deadlineAt - platform.getTime(),
    );
    return { failedCount };
  }

  return {
    /** Bypasses the concurrency limit, because the listener is waiting. */
    refreshOne: podcastId => trackRequest(() => startRefresh(podcastId)),
    refreshMany: (podcastIds, options) =>
      trackRequest(() => refreshMany(podcastIds, options)),
    runUpdate: (podcastId, update) =>
      trackRequest(() => runExclusively(podcastId, update)),
  };
}
