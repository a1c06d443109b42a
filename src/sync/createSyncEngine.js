import { Mutex } from 'async-mutex';
import { countOutboxEntries } from '../storage/outbox';
import { getLastSyncAt, setLastSyncAt } from '../storage/syncState';
import { getUserMessage } from '../utils/errors';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

const THROTTLE_MS = 30000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300000;

/** Exponential backoff with jitter, so that devices do not retry together. */
export function getRetryDelay(failureCount) {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 4);
}

/** Runs the syncs of one session, one at a time, and schedules the later ones. */
export function createSyncEngine(context, session) {
  const { database, network, platform } = context;
  const mutex = new Mutex();
  let queuedRun = null;
  let timer = null;
  let failureCount = 0;
  let lastPushAt = -Infinity;
  let isStopped = false;

  function publishState(state) {
    if (!isStopped) {
      context.publishState(state);
    }
  }

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function scheduleFlush(delayMs) {
    cancelTimer();
    if (!isStopped) {
      timer = setTimeout(() => {
        timer = null;
        requestSync({ shouldPush: true });
      }, delayMs);
    }
  }

  /** Returns the number of records to upload, or 0 if it cannot be read. */
  async function publishStoredState() {
    try {
      const counts = await countOutboxEntries(database);
      publishState({ ...counts, lastSyncAt: await getLastSyncAt(database) });
      return counts.pendingCount;
    } catch (error) {
      publishState({ errorMessage: getUserMessage(error) });
      return 0;
    }
  }

  /** Publishes the outbox size, and uploads it at most every THROTTLE_MS. */
  async function scheduleThrottledFlush() {
    const pendingCount = await publishStoredState();
    if (pendingCount > 0 && timer === null) {
      const remainingMs = lastPushAt + THROTTLE_MS - platform.getTime();
      scheduleFlush(Math.min(Math.max(remainingMs, 0), THROTTLE_MS));
    }
  }

  async function exchangeChanges({ shouldPush }) {
    // After a failure, the timer holds the retry that this run replaces.
    if (shouldPush || failureCount > 0) {
      cancelTimer();
    }
    if (shouldPush) {
      lastPushAt = platform.getTime();
    }
    await pullChanges(context, session);
    if (shouldPush) {
      await pushChanges(context, session);
    }
    await session.transaction(tx => setLastSyncAt(tx, platform.getTime()));
  }

  async function runSync(options) {
    publishState({ isSyncing: true });
    try {
      await exchangeChanges(options);
      failureCount = 0;
      publishState({ errorMessage: null });
    } catch (error) {
      failureCount += 1;
      scheduleFlush(getRetryDelay(failureCount));
      publishState({ errorMessage: getUserMessage(error) });
    }
    await scheduleThrottledFlush();
    publishState({ isSyncing: false });
  }

  /** Never rejects. Calls made during a run share the one run that follows it. */
  function requestSync({ shouldPush }) {
    if (!network.get().isConnected) {
      return publishStoredState();
    }
    if (!queuedRun) {
      const run = { shouldPush };
      run.promise = mutex.runExclusive(() => {
        queuedRun = null;
        return runSync(run);
      });
      queuedRun = run;
    }
    queuedRun.shouldPush ||= shouldPush;
    return queuedRun.promise;
  }

  return {
    requestSync,
    scheduleThrottledFlush,
    publishStoredState,

    /** No run is active or queued, and the last one succeeded. */
    isSettled: () => !mutex.isLocked() && failureCount === 0,

    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
