import { findOrCreatePodcast } from '../storage/podcasts';
import {
  deleteStalePreviews,
  listPodcastIdsToRefresh,
} from '../storage/refreshCandidates';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { parseFeedUrl } from '../utils/urls';
import { createCredentialStore } from './createCredentialStore';
import { createPodcastUpdater } from './createPodcastUpdater';
import { createRefreshScheduler } from './createRefreshScheduler';
import { createThrottledInvalidator } from './createThrottledInvalidator';
import { createFeedError } from './feedErrors';

export const INITIAL_REFRESH_STATE = { refreshingIds: {} };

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

/** Adds podcasts and keeps them up to date. */
export function createFeedService(context) {
  const { platform, database, events, network, reportError } = context;
  const stopController = new AbortController();
  const credentialStore = createCredentialStore(context);
  const invalidator = createThrottledInvalidator(context.invalidateTags);
  let loadedEpisodeId = null;
  const feedContext = {
    ...context,
    signal: stopController.signal,
    credentialStore,
    invalidator,
    getLoadedEpisodeId: () => loadedEpisodeId,
    onEpisodesChanged: () => invalidator.invalidate(['Podcasts', 'Episodes']),
  };
  const updater = createPodcastUpdater(feedContext);
  const scheduler = createRefreshScheduler({ ...feedContext, updater });
  let unsubscribers = [];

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

  async function refreshAll({ onlyStale, deadlineAt } = {}) {
    const podcastIds = await listPodcastIdsToRefresh(
      database,
      onlyStale ? { refreshedBefore: platform.getTime() - STALE_AFTER_MS } : {},
    );
    return scheduler.refreshMany(podcastIds, { deadlineAt });
  }

  function refreshStaleFeeds() {
    if (network.get().isConnected) {
      refreshAll({ onlyStale: true }).catch(reportError);
    }
  }

  async function removeStalePreviews() {
    const removed = await deleteStalePreviews(database, {
      attemptedBefore: platform.getTime() - PREVIEW_LIFETIME_MS,
    });
    for (const { credentialsKey } of removed.filter(
      podcast => podcast.credentialsKey,
    )) {
      await credentialStore.removeCredentials(credentialsKey);
    }
    if (removed.length > 0) {
      context.invalidateTags(['Podcasts', 'Episodes']);
    }
  }

  function handleLifecycleChange(isForeground) {
    if (isForeground) {
      refreshStaleFeeds();
    } else {
      removeStalePreviews().catch(reportError);
    }
  }

  function handlePlaybackChange({ episodeId }) {
    loadedEpisodeId = episodeId;
  }

  function handleSubscriptionsChange({ source }) {
    if (source === 'sync' || source === 'restore') {
      refreshStaleFeeds();
    }
  }

  return {
    start() {
      unsubscribers = [
        platform.lifecycle.subscribe(handleLifecycleChange),
        subscribeToEvents(events, {
          playbackChanged: handlePlaybackChange,
          networkChanged: refreshStaleFeeds,
          subscriptionsChanged: handleSubscriptionsChange,
        }),
      ];
      refreshStaleFeeds();
    },

    stop() {
      stopController.abort();
      invalidator.stop();
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },

    addFeed,
    refreshAll,
    refreshPodcast: scheduler.refreshOne,
    saveCredentials: credentialStore.saveCredentials,
    getAuthHeaders: credentialStore.getAuthHeaders,

    /** Calls `onResult({podcastId, errorCode})` as each podcast finishes. */
    refreshPodcasts: (podcastIds, onResult) =>
      scheduler.refreshMany(podcastIds, { onResult }),

    loadOlderEpisodes: podcastId =>
      scheduler.runUpdate(podcastId, () =>
        updater.loadOlderEpisodes(podcastId),
      ),

    replaceFeedUrl: (podcastId, urlText) =>
      scheduler.runUpdate(podcastId, () =>
        updater.replaceAddress(podcastId, requireFeedAddress(urlText)),
      ),

    /** Stores the credentials only if the publisher accepts them. */
    setCredentials: (podcastId, credentials) =>
      scheduler.runUpdate(podcastId, () =>
        updater.replaceAddress(podcastId, { credentials }),
      ),
  };
}
