import { Mutex } from 'async-mutex';
import pLimit from 'p-limit';
import { listPodcastArtwork } from '../storage/podcastArtwork';
import { updatePodcast } from '../storage/podcasts';
import { createBackgroundTasks } from '../utils/createBackgroundTasks';
import { hashText } from '../utils/keys';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { encodeUrl } from '../utils/urls';
import { fetchFile } from './fetchFile';
import { getImageExtension } from './fileTypes';

const DIRECTORY = 'artwork';
const MAX_CONCURRENT_REQUESTS = 2;
export const MAX_ARTWORK_BYTES = 10 * 1000 * 1000;
export const MAX_CACHE_BYTES = 250 * 1000 * 1000;

/** Includes the URL, so that new artwork gets a path that no image cache has seen. */
const getBasePath = ({ podcastId, artworkUrl }) =>
  `${DIRECTORY}/${hashText(`${podcastId}\n${artworkUrl}`)}`;

const sumSizes = sizeByPath =>
  [...sizeByPath.values()].reduce((sum, size) => sum + size, 0);

/** Keeps the artwork of subscribed and downloaded podcasts for offline use and cars. */
export function createArtworkCache(context) {
  const { database, events, feeds, network, platform } = context;
  const mutex = new Mutex();
  const tasks = createBackgroundTasks(context.reportError);
  const controllers = new Set();
  const failedUrls = new Set();
  let isUpdateQueued = false;
  let isStopped = false;
  let unsubscribe;

  /** Returns null on failure, which needs no message: screens then use the URL. */
  async function fetchArtwork(podcast) {
    const url = encodeUrl(podcast.artworkUrl);
    const controller = new AbortController();
    controllers.add(controller);
    try {
      return await fetchFile(platform.files, {
        url,
        headers: await feeds.getAuthHeaders(podcast, url),
        basePath: getBasePath(podcast),
        getExtension: getImageExtension,
        signal: controller.signal,
        onProgress({ receivedBytes, totalBytes }) {
          if (Math.max(receivedBytes, totalBytes) > MAX_ARTWORK_BYTES) {
            controller.abort();
          }
        },
      });
    } catch {
      failedUrls.add(podcast.artworkUrl);
      return null;
    } finally {
      controllers.delete(controller);
    }
  }

  const canFetch = (podcast, sizeByPath) =>
    !isStopped &&
    network.get().isConnected &&
    !failedUrls.has(podcast.artworkUrl) &&
    sumSizes(sizeByPath) + MAX_CONCURRENT_REQUESTS * MAX_ARTWORK_BYTES <=
      MAX_CACHE_BYTES;

  /** Returns the podcast's artwork path. Outdated artwork stays until it is replaced. */
  async function resolvePath(podcast, sizeByPath) {
    if (!podcast.isNeeded || !podcast.artworkUrl) {
      return null;
    }
    const { artworkPath } = podcast;
    const cachedPath = sizeByPath.has(artworkPath) ? artworkPath : null;
    if (
      cachedPath?.startsWith(getBasePath(podcast)) ||
      !canFetch(podcast, sizeByPath)
    ) {
      return cachedPath;
    }
    const file = await fetchArtwork(podcast);
    if (!file) {
      return cachedPath;
    }
    sizeByPath.set(file.path, file.byteCount);
    return file.path;
  }

  async function updateCache() {
    isUpdateQueued = false;
    const entries = await platform.files.list(DIRECTORY);
    const sizeByPath = new Map(
      entries.map(({ name, size }) => [`${DIRECTORY}/${name}`, size]),
    );
    const podcasts = await listPodcastArtwork(database);
    const limit = pLimit(MAX_CONCURRENT_REQUESTS);
    const paths = await limit.map(podcasts, async podcast => {
      const artworkPath = await resolvePath(podcast, sizeByPath);
      if (artworkPath !== podcast.artworkPath) {
        await updatePodcast(database, podcast.podcastId, { artworkPath });
      }
      return artworkPath;
    });
    if (paths.some((path, index) => path !== podcasts[index].artworkPath)) {
      context.invalidateTags(['Podcasts', 'Episodes']);
    }
    paths.forEach(path => sizeByPath.delete(path));
    for (const unusedPath of sizeByPath.keys()) {
      await platform.files.remove(unusedPath);
    }
  }

  function requestUpdate() {
    if (!isUpdateQueued) {
      isUpdateQueued = true;
      tasks.add(mutex.runExclusive(updateCache));
    }
  }

  return {
    start() {
      unsubscribe = subscribeToEvents(events, {
        subscriptionsChanged: requestUpdate,
        refreshFinished: requestUpdate,
        downloadFinished: requestUpdate,
        networkChanged() {
          failedUrls.clear();
          requestUpdate();
        },
      });
      requestUpdate();
    },

    async stop() {
      isStopped = true;
      unsubscribe?.();
      controllers.forEach(controller => controller.abort());
      await tasks.waitUntilIdle();
    },

    waitUntilIdle: tasks.waitUntilIdle,
  };
}
