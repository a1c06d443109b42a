import { getPodcastTitle } from '../library/podcastTitle';
import { getPodcast, updatePodcast } from '../storage/podcasts';
import { moveSubscription } from '../storage/subscriptions';
import { AppError, isDiskFullError } from '../utils/errors';
import { isSecureUrl, parseHttpUrl } from '../utils/urls';
import { bindCredentials } from './createCredentialStore';
import { createEpisodeWriter } from './createEpisodeWriter';
import { createFeedLoader } from './createFeedLoader';
import { createFeedError } from './feedErrors';

const MAX_PAGES_PER_REQUEST = 20;

function getErrorCode(error) {
  if (error instanceof AppError) {
    return error.code;
  }
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}

function getPodcastDetails(podcast, channel) {
  const { nextPageUrl, newFeedUrl, ...details } = channel;
  return {
    ...details,
    title: channel.title || getPodcastTitle(podcast),
    artworkUrl: channel.artworkUrl ?? podcast.artworkUrl,
  };
}

/** Updates one podcast from its feed. The caller runs one update at a time. */
export function createPodcastUpdater(context) {
  const { database, platform, events, credentialStore, signal } = context;
  const loader = createFeedLoader(context);
  const writer = createEpisodeWriter(context);

  async function readPodcast(podcastId) {
    const podcast = await getPodcast(database, podcastId);
    if (!podcast) {
      throw createFeedError('notFound');
    }
    const credentials = await credentialStore.getCredentials(podcast);
    return { podcast, credentials };
  }

  async function movePodcast(podcastId, feedUrl) {
    await database.transaction(tx => moveSubscription(tx, podcastId, feedUrl));
    events.emit('subscriptionsChanged', {
      podcastIds: [podcastId],
      source: 'feed',
    });
  }

  /** Returns the columns that may be stored only once all episodes are. */
  async function storeFeed(podcastId, { feed, etag, lastModified }) {
    const podcast = await getPodcast(database, podcastId);
    await updatePodcast(database, podcastId, {
      ...getPodcastDetails(podcast, feed.channel),
      // These mark the refresh as unfinished, in case the process dies.
      etag: null,
      lastModified: null,
      lastAttemptAt: platform.getTime(),
      refreshErrorCode: null,
    });
    const { hasKnownEpisode } = await writer.writeFirstPage(podcast, feed);
    // Paging continues where the listener left it, unless pages were missed.
    const continuesPaging =
      podcast.lastRefreshedAt !== null &&
      hasKnownEpisode &&
      feed.channel.nextPageUrl !== null;
    const { nextPageUrl } = continuesPaging ? podcast : feed.channel;
    return { etag, lastModified, nextPageUrl };
  }

  async function storeLoaded(podcast, loaded) {
    const { feedUrl, finalUrl, feed } = loaded;
    if (feedUrl !== podcast.feedUrl) {
      await movePodcast(podcast.id, feedUrl);
    }
    const feedColumns = feed && (await storeFeed(podcast.id, loaded));
    const now = platform.getTime();
    await updatePodcast(database, podcast.id, {
      ...feedColumns,
      redirectedUrl: finalUrl === feedUrl ? null : finalUrl,
      lastRefreshedAt: now,
      lastAttemptAt: now,
      refreshErrorCode: null,
    });
    if (feed) {
      context.onEpisodesChanged();
      events.emit('podcastRefreshed', { podcastId: podcast.id });
    }
  }

  async function refreshPodcast(podcastId) {
    try {
      const { podcast, credentials } = await readPodcast(podcastId);
      const loaded = await loader.loadPodcast(podcast, credentials);
      await storeLoaded(podcast, loaded);
      return { errorCode: null };
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!signal.aborted) {
        await updatePodcast(database, podcastId, {
          lastAttemptAt: platform.getTime(),
          refreshErrorCode: errorCode,
        }).catch(context.reportError);
      }
      return { errorCode };
    }
  }

  /** Changes nothing unless the feed at `url` loads. */
  async function replaceAddress(podcastId, { url, credentials: typed }) {
    const { podcast, credentials: stored } = await readPodcast(podcastId);
    const feedUrl = url ?? podcast.feedUrl;
    if (typed && !isSecureUrl(parseHttpUrl(feedUrl))) {
      throw createFeedError('insecure');
    }
    const credentials = typed ? bindCredentials(typed, feedUrl) : stored;
    const loaded = await loader.loadFeed(feedUrl, credentials).catch(error => {
      const isRefused = typed && error.code === 'unauthorized';
      throw isRefused ? createFeedError('wrongCredentials') : error;
    });
    if (typed) {
      await credentialStore.saveCredentials(podcastId, typed, feedUrl);
    }
    await storeLoaded(podcast, loaded);
  }

  /** Follows pages until one adds an episode, since pages shift over time. */
  async function loadOlderEpisodes(podcastId) {
    const { podcast, credentials } = await readPodcast(podcastId);
    const visitedUrls = new Set([podcast.feedUrl]);
    let { nextPageUrl } = podcast;
    let addedCount = 0;
    while (
      nextPageUrl &&
      addedCount === 0 &&
      visitedUrls.size <= MAX_PAGES_PER_REQUEST
    ) {
      visitedUrls.add(nextPageUrl);
      const { feed } = await loader.loadPage(nextPageUrl, credentials);
      addedCount = await writer.writeOlderPage(podcastId, feed);
      const linkedUrl = feed.channel.nextPageUrl;
      const isLastPage = feed.items.length === 0 || visitedUrls.has(linkedUrl);
      nextPageUrl = isLastPage ? null : linkedUrl;
      await updatePodcast(database, podcastId, { nextPageUrl });
    }
    return { addedCount };
  }

  return { refreshPodcast, replaceAddress, loadOlderEpisodes };
}
