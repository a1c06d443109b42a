import pLimit from 'p-limit';
import { findOrCreatePodcast } from '../storage/podcasts';
import {
  deleteStalePreviews,
  listPodcastIdsToRefresh,
} from '../storage/refreshCandidates';
import { createTimeSlicer } from '../utils/createTimeSlicer';
import { parseFeedUrl } from '../utils/urls';
import { createCredentialStore } from './createCredentialStore';
import { createPodcastUpdater } from './createPodcastUpdater';
import { createThrottledInvalidator } from './createThrottledInvalidator';
import { createFeedError } from './feedErrors';

export const INITIAL_REFRESH_STATE = { refreshingIds: {} };
export const MAX_CONCURRENT_FEEDS = 4;

const HOUR_MS = 60 * 60 * 1000;
const STALE_AFTER_MS = HOUR_MS;
const PREVIEW_LIFETIME_MS = 7 * 24 * HOUR_MS;

function requireFeedAddress(urlText) {
  const address = parseFeedUrl(urlText);
  if (!address) {
    throw createFeedError('invalidUrl');
  }
  return address;
}

/** Decides when feeds are fetched, and how many at once. */
export function createFeedService(context) {
  const { platform, database, events, network, reportError } = context;
  const stopController = new AbortController();
  const { signal } = stopController;
  const slicer = createTimeSlicer();
  const credentialStore = createCredentialStore(context);
  const invalidator = createThrottledInvalidator(context.invalidateTags);
  const updater = createPodcastUpdater({
    ...context,
    slicer,
    signal,
    credentialStore,
    onEpisodesChanged: () => invalidator.invalidate(['Podcasts', 'Episodes']),
  });
  const limitConcurrency = pLimit(MAX_CONCURRENT_FEEDS);
  const lastUpdatesById = new Map();
  const refreshesById = new Map();
  let activeRequestCount = 0;
  let unsubscribeFromLifecycle;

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

  const runUpdate = (podcastId, update) =>
    trackRequest(() => runExclusively(podcastId, update));

  function publishRefreshingIds() {
    const entries = [...refreshesById.keys()].map(id => [id, true]);
    context.publishState({ refreshingIds: Object.fromEntries(entries) });
  }

  function shareRefresh(podcastId) {
    if (!refreshesById.has(podcastId)) {
      const refresh = runExclusively(podcastId, () =>
        updater.refreshPodcast(podcastId),
      ).finally(() => {
        refreshesById.delete(podcastId);
        publishRefreshingIds();
      });
      refreshesById.set(podcastId, refresh);
      publishRefreshingIds();
    }
    return refreshesById.get(podcastId);
  }

  /** Feeds that have not started by `deadlineAt` are left for the next time. */
  async function refreshInTurn(podcastIds, { onResult, deadlineAt }) {
    let failedCount = 0;
    await limitConcurrency.map(podcastIds, async podcastId => {
      await slicer.yieldIfDue();
      if (signal.aborted || platform.getTime() >= deadlineAt) {
        return;
      }
      const { errorCode } = await shareRefresh(podcastId);
      failedCount += errorCode ? 1 : 0;
      await onResult?.({ podcastId, errorCode });
    });
    return { failedCount };
  }

  const refreshAll = ({ onlyStale, deadlineAt } = {}) =>
    trackRequest(async () => {
      const podcastIds = await listPodcastIdsToRefresh(database, {
        refreshedBefore: onlyStale
          ? platform.getTime() - STALE_AFTER_MS
          : undefined,
      });
      return refreshInTurn(podcastIds, { deadlineAt });
    });

  async function addFeed(urlText, details) {
    const { url, credentials } = requireFeedAddress(urlText);
    const { id } = await findOrCreatePodcast(database, {
      ...details,
      feedUrl: url,
    });
    if (credentials) {
      await credentialStore.saveCredentials(id, credentials, url);
    }
    return id;
  }

  async function removeStalePreviews() {
    const removed = await deleteStalePreviews(database, {
      attemptedBefore: platform.getTime() - PREVIEW_LIFETIME_MS,
    });
    for (const { id } of removed.filter(podcast => podcast.hasCredentials)) {
      await credentialStore.removeCredentials(id);
    }
    if (removed.length > 0) {
      context.invalidateTags(['Podcasts', 'Episodes']);
    }
  }

  let isRefreshingStale = false;
  let isStaleCheckPending = false;

  /** A call during a run starts one more run, instead of queueing every feed twice. */
  async function refreshStaleFeeds() {
    isStaleCheckPending = true;
    if (isRefreshingStale) {
      return;
    }
    isRefreshingStale = true;
    while (isStaleCheckPending && network.get().isConnected) {
      isStaleCheckPending = false;
      await refreshAll({ onlyStale: true }).catch(reportError);
    }
    isRefreshingStale = false;
  }

  function handleLifecycleChange(isForeground) {
    slicer.setEnabled(isForeground);
    if (isForeground) {
      refreshStaleFeeds();
    } else {
      removeStalePreviews().catch(reportError);
    }
  }

  function handleSubscriptionsChange({ source }) {
    if (source === 'sync' || source === 'restore') {
      refreshStaleFeeds();
    }
  }

  return {
    start() {
      slicer.setEnabled(platform.lifecycle.isForeground());
      unsubscribeFromLifecycle = platform.lifecycle.subscribe(
        handleLifecycleChange,
      );
      events.on('networkChanged', refreshStaleFeeds);
      events.on('subscriptionsChanged', handleSubscriptionsChange);
      refreshStaleFeeds();
    },

    stop() {
      stopController.abort();
      invalidator.flush();
      unsubscribeFromLifecycle?.();
      events.off('networkChanged', refreshStaleFeeds);
      events.off('subscriptionsChanged', handleSubscriptionsChange);
    },

    slicer,
    addFeed,
    refreshAll,
    saveCredentials: credentialStore.saveCredentials,
    getAuthHeaders: credentialStore.getAuthHeaders,

    /** Bypasses the concurrency limit, because the listener is waiting. */
    refreshPodcast: podcastId => trackRequest(() => shareRefresh(podcastId)),

    /** Calls `onResult({podcastId, errorCode})` as each podcast finishes. */
    refreshPodcasts: (podcastIds, onResult) =>
      trackRequest(() => refreshInTurn(podcastIds, { onResult })),

    loadOlderEpisodes: podcastId =>
      runUpdate(podcastId, () => updater.loadOlderEpisodes(podcastId)),

    replaceFeedUrl: (podcastId, urlText) =>
      runUpdate(podcastId, () =>
        updater.replaceAddress(podcastId, requireFeedAddress(urlText)),
      ),

    setCredentials: (podcastId, credentials) =>
      runUpdate(podcastId, () =>
        updater.replaceAddress(podcastId, { credentials }),
      ),
  };
}
