import { isSecureUrl, normalizeFeedUrl, parseHttpUrl } from '../utils/urls';
import { createAuthHeaders } from './createCredentialStore';
import { createFeedError } from './feedErrors';
import { fetchDocument } from './fetchDocument';
import { parseItem } from './parseItem';
import { MAX_FEED_BYTES, readFeed } from './readFeed';

const ACCEPT = 'application/rss+xml, application/atom+xml, */*;q=0.8';

const isOtherFeed = (url, feedUrl) =>
  url !== null && normalizeFeedUrl(url) !== normalizeFeedUrl(feedUrl);

const createConditionalHeaders = ({ etag, lastModified }) => ({
  ...(etag && { 'If-None-Match': etag }),
  ...(lastModified && { 'If-Modified-Since': lastModified }),
});

/**
 * Downloads feeds and follows their moves. Its functions return
 * `{feedUrl, finalUrl, etag, lastModified, feed}`; `feed` is null if unchanged.
 */
export function createFeedLoader({ platform, network, slicer, signal }) {
  async function fetchFeed(feedUrl, headers) {
    if (!network.get().isConnected) {
      throw createFeedError('offline');
    }
    try {
      return await fetchDocument(platform.http, feedUrl, {
        headers: { Accept: ACCEPT, ...headers },
        maxBytes: MAX_FEED_BYTES,
        signal,
      });
    } catch (error) {
      if (!network.get().isConnected) {
        throw createFeedError('offline');
      }
      const needsHttps =
        error.code === 'unauthorized' && !isSecureUrl(parseHttpUrl(feedUrl));
      throw needsHttps ? createFeedError('insecure') : error;
    }
  }

  async function loadPage(feedUrl, credentials, conditionalHeaders) {
    await slicer.yieldIfDue();
    const response = await fetchFeed(feedUrl, {
      ...conditionalHeaders,
      ...createAuthHeaders(credentials, feedUrl),
    });
    const { url: finalUrl, etag, lastModified, isModified } = response;
    const feed = isModified
      ? {
          ...(await readFeed(response, slicer)),
          receivedAt: platform.getTime(),
        }
      : null;
    return { feedUrl, finalUrl, etag, lastModified, feed };
  }

  async function requireEpisode(loaded) {
    for (const item of loaded.feed?.items ?? []) {
      await slicer.yieldIfDue();
      if (parseItem(loaded.feed, item)) {
        return loaded;
      }
    }
    throw createFeedError('empty');
  }

  /** Rejects unless `feedUrl` serves a feed with at least one episode. */
  const loadFeed = async (feedUrl, credentials) =>
    requireEpisode(await loadPage(feedUrl, credentials));

  async function followNewFeedUrl(loaded, credentials) {
    const { newFeedUrl } = loaded.feed.channel;
    if (!isOtherFeed(newFeedUrl, loaded.feedUrl)) {
      return requireEpisode(loaded);
    }
    const moved = await loadFeed(newFeedUrl, credentials).catch(() => null);
    if (!moved) {
      // With validators stored, a 304 would keep the move from being retried.
      return requireEpisode({ ...loaded, etag: null, lastModified: null });
    }
    const nextUrl = moved.feed.channel.newFeedUrl;
    const isCycle = nextUrl !== null && !isOtherFeed(nextUrl, loaded.feedUrl);
    return isCycle ? requireEpisode(loaded) : moved;
  }

  /**
   * React Native hides whether a redirect is permanent, so its target is
   * adopted only once the original URL is gone.
   */
  function loadRedirectTarget(podcast, credentials, error) {
    const isGone = error.code === 'notFound' || error.code === 'gone';
    if (!isGone || !podcast.redirectedUrl) {
      throw error;
    }
    return loadFeed(podcast.redirectedUrl, credentials).catch(() => {
      throw error;
    });
  }

  async function loadPodcast(podcast, credentials) {
    const loaded = await loadPage(
      podcast.feedUrl,
      credentials,
      createConditionalHeaders(podcast),
    ).catch(error => loadRedirectTarget(podcast, credentials, error));
    return loaded.feed ? followNewFeedUrl(loaded, credentials) : loaded;
  }

  return { loadPage, loadFeed, loadPodcast };
}
