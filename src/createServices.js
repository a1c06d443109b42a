import mitt from 'mitt';
import { createApiClient } from './api/createApiClient';
import { createBackupService } from './backup/createBackupService';
import { createCarService } from './car/createCarService';
import { createArtworkCache } from './downloads/createArtworkCache';
import { createDownloadService } from './downloads/createDownloadService';
import { runBackgroundRefresh } from './downloads/runBackgroundRefresh';
import { createFeedService } from './feeds/createFeedService';
import { createTimedTextService } from './feeds/createTimedTextService';
import { createLibraryService } from './library/createLibraryService';
import { createOpmlService } from './opml/createOpmlService';
import { createPlaybackService } from './playback/createPlaybackService';
import { createQueueService } from './queue/createQueueService';
import { createSettingsService } from './settings/createSettingsService';
import { createDatabase } from './storage/createDatabase';
import { createStore, slices } from './store/createStore';
import { networkApi } from './store/networkApi';
import { storageApi } from './store/storageApi';
import { createAccountService } from './sync/createAccountService';
import { createClock } from './sync/createClock';
import { createSyncService } from './sync/createSyncService';
import { createNetworkMonitor } from './utils/createNetworkMonitor';
import { createSlicerService } from './utils/createSlicerService';
import { getUserMessage } from './utils/errors';

/**
 * The composition root. Nothing here needs a mounted screen, because the car,
 * the lock screen and background fetch start JavaScript without one.
 */
export function createServices(platform, config) {
  const events = mitt();
  const services = {
    platform,
    config,
    events,
    database: createDatabase(platform.database),
    api: createApiClient(config),
    invalidateTags(tags) {
      store.dispatch(storageApi.util.invalidateTags(tags));
      events.emit('dataChanged', tags);
    },
    reportError(error) {
      events.emit('notice', { message: getUserMessage(error), error });
    },
  };
  const store = createStore(services);
  const startOrder = [];

  /** A factory can depend on any service that was added before it. */
  function addService(name, createService, slice) {
    const publishState = state => store.dispatch(slice.actions.changed(state));
    services[name] = createService({ ...services, publishState });
    startOrder.push(services[name]);
  }

  addService('settings', createSettingsService, slices.settings);
  addService('network', createNetworkMonitor, slices.network);
  addService('slicer', createSlicerService);
  addService('clock', createClock);
  addService('account', createAccountService, slices.account);
  addService('sync', createSyncService, slices.sync);
  addService('feeds', createFeedService, slices.refresh);
  addService('timedText', createTimedTextService);
  addService('library', createLibraryService);
  addService('queue', createQueueService);
  addService('playback', createPlaybackService, slices.playback);
  addService('artwork', createArtworkCache);
  addService('downloads', createDownloadService, slices.downloads);
  addService('opml', createOpmlService, slices.opmlImport);
  addService('backup', createBackupService);
  addService('car', context => createCarService({ ...context, store }));

  let startedCount = 0;
  async function startRemaining() {
    for (; startedCount < startOrder.length; startedCount += 1) {
      await startOrder[startedCount].start?.();
    }
  }

  async function stop() {
    for (const service of [...startOrder].reverse()) {
      await service.stop?.();
    }
    store.dispatch(storageApi.util.resetApiState());
    store.dispatch(networkApi.util.resetApiState());
  }

  let starting;
  /** Concurrent calls share one start-up. After a failure, a call resumes it. */
  const start = () =>
    (starting ??= startRemaining().catch(error => {
      starting = undefined;
      throw error;
    }));

  return Object.assign(services, {
    store,
    start,
    stop,
    runBackgroundRefresh: options => runBackgroundRefresh(services, options),
  });
}
