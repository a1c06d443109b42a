import {
  clearStaleLists,
  listStaleLists,
  markAllListsStale,
} from '../storage/carLists';
import { isDiskFullError } from '../utils/errors';
import { PODCAST_LIST_PREFIX } from './carItems';
import {
  buildDownloads,
  buildPodcastList,
  buildQueue,
  buildRoot,
  buildSubscriptions,
} from './carLists';
import { createListFiles } from './createListFiles';

const BATCH_SIZE = 50;

const LIST_BUILDERS = {
  root: buildRoot,
  subscriptions: buildSubscriptions,
  queue: buildQueue,
  downloads: buildDownloads,
};

/**
 * Keeps the list files in step with the database. The stale marks are stored,
 * so work that a crash or a failed write interrupts continues later.
 */
export function createTreeUpdater(context) {
  const { database, platform, slicer } = context;
  const listFiles = createListFiles(platform.files);
  let isRequested = false;
  let isStopped = false;
  let updating = null;
  let cancelYield;

  /** The slicer stops after this service, and its timer may be suspended by then. */
  async function yieldUnlessStopped() {
    if (!isStopped) {
      await new Promise(resolve => {
        cancelYield = resolve;
        slicer.yieldIfDue().then(resolve);
      });
    }
  }

  async function updateList(listId) {
    const buildList = LIST_BUILDERS[listId] ?? buildPodcastList;
    await yieldUnlessStopped();
    const list = await buildList(context, listId);
    await yieldUnlessStopped();
    return listFiles.save(listId, list);
  }

  async function updateLists(listIds) {
    const changedIds = [];
    try {
      for (const listId of listIds) {
        if (await updateList(listId)) {
          changedIds.push(listId);
        }
      }
    } finally {
      if (changedIds.length > 0) {
        await platform.car.notifyListsChanged(changedIds);
      }
    }
  }

  /** Updates one batch, and returns whether more lists may be stale. */
  async function updateStaleLists(listIdPattern) {
    const stale = await listStaleLists(database, listIdPattern, BATCH_SIZE);
    if (stale.length > 0) {
      await updateLists(stale.map(({ listId }) => listId));
      await clearStaleLists(database, stale);
    }
    return stale.length === BATCH_SIZE;
  }

  async function updateTabs() {
    // The files are missing on a first run, and where only the database was restored.
    if (!(await listFiles.exists('root'))) {
      await markAllListsStale(database);
    }
    await updateStaleLists('subscriptions');
    await updateLists(['queue', 'downloads', 'root']);
  }

  /** The tabs go ahead of waiting podcasts, so a first build does not delay them. */
  async function updateTree() {
    let hasMorePodcasts = false;
    try {
      while (!isStopped && (isRequested || hasMorePodcasts)) {
        if (isRequested) {
          isRequested = false;
          await updateTabs();
        }
        hasMorePodcasts = await updateStaleLists(`${PODCAST_LIST_PREFIX}%`);
      }
    } catch (error) {
      // The car keeps its previous lists, and the next change retries. The
      // listener's own actions already report a full disk.
      if (!isDiskFullError(error)) {
        console.warn('Updating the car lists failed', error);
      }
    }
    updating = null;
  }

  return {
    requestUpdate() {
      isRequested = true;
      // Deferred, so that the events of one change share an update.
      updating ??= Promise.resolve().then(updateTree);
    },

    async waitUntilIdle() {
      await updating;
    },

    async stop() {
      isStopped = true;
      cancelYield?.();
      await updating;
    },
  };
}
