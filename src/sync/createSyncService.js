import { retryRejectedRecords } from '../storage/outbox';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { waitWithTimeout } from '../utils/waitWithTimeout';
import { createLiveUpdates } from './createLiveUpdates';
import { createSyncEngine } from './createSyncEngine';

const RESUME_TIMEOUT_MS = 2000;

export const INITIAL_SYNC_STATE = {
  isSyncing: false,
  lastSyncAt: null,
  pendingCount: 0,
  rejectedCount: 0,
  errorMessage: null,
};

/** Decides when to sync. For a guest it has no engine, so it sends no request. */
export function createSyncService(context) {
  const { account, api, database, events, network, platform } = context;
  let engine = null;
  let liveUpdates = null;
  let isPlaying = false;
  let unsubscribeEvents;
  let unsubscribeLifecycle;

  const pull = async () => engine?.requestSync({ shouldPush: false });
  const flush = async () => engine?.requestSync({ shouldPush: true });
  const flushLater = () => engine?.scheduleThrottledFlush();

  function updateLiveConnection() {
    const isInUse = platform.lifecycle.isForeground() || isPlaying;
    liveUpdates?.setEnabled(isInUse && network.get().isConnected);
  }

  function stopEngine() {
    engine?.stop();
    liveUpdates?.setEnabled(false);
    engine = null;
    liveUpdates = null;
  }

  function handleSessionChanged(session) {
    stopEngine();
    context.publishState(INITIAL_SYNC_STATE);
    if (session) {
      engine = createSyncEngine(context, session);
      liveUpdates = createLiveUpdates({ api, session, onChange: pull });
      engine.publishStoredState();
      resumeSync();
    }
  }

  function resumeSync() {
    updateLiveConnection();
    flush();
  }

  function handleRecordsChanged({ source }) {
    if (source === 'progress') {
      flushLater();
    } else if (source !== 'sync') {
      flush();
    }
  }

  const eventHandlers = {
    sessionChanged: handleSessionChanged,
    positionsChanged: handleRecordsChanged,
    subscriptionsChanged: handleRecordsChanged,
    // A refresh queues the positions of episodes whose guid changed.
    podcastRefreshed: flushLater,
    playbackChanged(playback) {
      isPlaying = playback.isPlaying;
      updateLiveConnection();
    },
    networkChanged() {
      // A socket from the previous network looks connected until its ping times out.
      liveUpdates?.setEnabled(false);
      resumeSync();
    },
  };

  return {
    start() {
      unsubscribeEvents = subscribeToEvents(events, eventHandlers);
      unsubscribeLifecycle = platform.lifecycle.subscribe(resumeSync);
      handleSessionChanged(account.getSession());
    },

    stop() {
      unsubscribeEvents?.();
      unsubscribeLifecycle?.();
      stopEngine();
    },

    /** Downloads changes. Never rejects. */
    pull,

    /** Downloads changes, then uploads the outbox. Never rejects. */
    flush,

    /** Like flush, but also retries the records that the server refused. */
    async syncNow() {
      await retryRejectedRecords(database).catch(context.reportError);
      await flush();
    },

    /** Keeps a stale position from overwriting another device's. Never rejects. */
    async pullBeforeResume() {
      if (!engine || (liveUpdates.isConnected() && engine.isSettled())) {
        return;
      }
      await waitWithTimeout(pull(), RESUME_TIMEOUT_MS);
    },
  };
}
