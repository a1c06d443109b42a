import { Mutex } from 'async-mutex';
import {
  getDownload,
  hasAutoDownloadCandidates,
  listDownloadIds,
  requestAutomaticDownloads,
  requestManualDownload,
} from '../storage/downloads';
import { createBackgroundTasks } from '../utils/createBackgroundTasks';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { createDownloadRemover } from './createDownloadRemover';
import { createDownloadScheduler } from './createDownloadScheduler';
import { reconcileEpisodeFiles } from './episodeFiles';

export const INITIAL_DOWNLOADS_STATE = {
  progressById: {},
  automaticWaitReason: null,
  isLowStorage: false,
};

export function createDownloadService(context) {
  const { database, events, platform, sync, timedText, invalidateTags } =
    context;
  const mutex = new Mutex();
  const candidatesMutex = new Mutex();
  const tasks = createBackgroundTasks(context.reportError);
  const scheduler = createDownloadScheduler(context, { mutex, tasks });
  const remover = createDownloadRemover(context, { mutex, tasks, scheduler });
  let unsubscribers = [];
  let permissionRequest;

  function requestNotificationPermission() {
    permissionRequest ??= platform.notifications.requestPermission();
  }

  /** Removal runs first, so that no download starts only to be removed. */
  function applyRules() {
    remover.removeExpired();
    scheduler.schedule();
  }

  async function enqueue(episodeId) {
    await mutex.runExclusive(() =>
      requestManualDownload(database, episodeId, platform.getTime()),
    );
    invalidateTags(['Episodes']);
    requestNotificationPermission();
    scheduler.cancelRetryDelay(episodeId);
    applyRules();
  }

  const queueNewEpisodes = () =>
    candidatesMutex.runExclusive(async () => {
      if (!(await hasAutoDownloadCandidates(database))) {
        return;
      }
      // Another device may have played a new episode already.
      await sync.pull();
      await database.transaction(tx =>
        requestAutomaticDownloads(tx, platform.getTime()),
      );
      invalidateTags(['Episodes']);
      applyRules();
    });

  async function startAutomaticDownloads() {
    await queueNewEpisodes();
    applyRules();
  }

  async function saveTimedText(episodeId) {
    await timedText.saveForOffline(episodeId);
    // The download can be removed while its transcript is being fetched.
    if (!(await getDownload(database, episodeId))) {
      await timedText.removeSaved(episodeId);
    }
  }

  const eventHandlers = {
    networkChanged: scheduler.schedule,
    settingsChanged: applyRules,
    subscriptionsChanged: remover.removeExpired,
    playbackChanged: remover.removeExpired,
    // Not only at the end: one slow feed can outlast a background refresh.
    podcastRefreshed: () => tasks.add(queueNewEpisodes()),
    refreshFinished: () => tasks.add(startAutomaticDownloads()),
    downloadFinished({ episodeId }) {
      tasks.add(saveTimedText(episodeId));
      remover.removeExpired();
    },
    podcastPreferencesChanged({ preferences }) {
      if (preferences.autoDownload) {
        requestNotificationPermission();
      }
      remover.removeExpired();
    },
    positionsChanged({ source }) {
      if (source === 'user') {
        remover.waitForUndo();
      } else if (source === 'progress') {
        tasks.add(remover.recordUnplayed());
      } else {
        remover.removeExpired();
      }
    },
  };

  function handleLifecycleChange(isForeground) {
    if (isForeground) {
      // The listener may have freed space in another app.
      invalidateTags(['Storage']);
      scheduler.schedule();
    }
  }

  async function reconcile() {
    await reconcileEpisodeFiles(context);
    invalidateTags(['Episodes', 'Storage']);
  }

  return {
    start() {
      tasks.add(mutex.runExclusive(reconcile));
      tasks.add(startAutomaticDownloads());
      unsubscribers = [
        subscribeToEvents(events, eventHandlers),
        platform.lifecycle.subscribe(handleLifecycleChange),
      ];
    },

    async stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      remover.stop();
      await scheduler.stop();
      await tasks.waitUntilIdle();
    },

    enqueue,

    retry: enqueue,

    remove: episodeId => remover.remove([episodeId]),

    removeForPodcast: async podcastId =>
      remover.remove(await listDownloadIds(database, podcastId)),

    startAutomaticDownloads,

    /** Resolves when no download is running or about to be retried. */
    waitUntilIdle: tasks.waitUntilIdle,
  };
}
