import { format } from 'date-fns/format';
import {
  findPodcastByFeedKey,
  listPositionRecords,
  listSubscriptionRecords,
} from '../storage/backups';
import { updatePodcast } from '../storage/podcasts';
import { mergePositions } from '../storage/positions';
import { mergeSubscriptions } from '../storage/subscriptions';
import { createBackgroundTasks } from '../utils/createBackgroundTasks';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { assertBackupSize, parseBackup, serializeBackup } from './backupFile';
import {
  addPendingEntries,
  listPendingEntries,
  listQueueEntries,
  settlePendingEntries,
} from './restoredQueue';

const readRecords = async tx => ({
  subscriptions: await listSubscriptionRecords(tx),
  positions: await listPositionRecords(tx),
  queue: await listQueueEntries(tx),
});

/** A timestamp from a wrong clock would otherwise override all later changes. */
const clampTimestamps = (records, now) =>
  records.map(record => ({
    ...record,
    updatedAt: Math.min(record.updatedAt, now),
  }));

async function mergeRecords(tx, backup, syncTime) {
  const podcastIds = await mergeSubscriptions(
    tx,
    clampTimestamps(backup.subscriptions, syncTime),
    { isRemote: false },
  );
  for (const { feedKey, title, preferences } of backup.subscriptions) {
    const podcast = await findPodcastByFeedKey(tx, feedKey);
    await updatePodcast(tx, podcast.id, {
      ...preferences,
      title: podcast.title || title,
    });
  }
  const episodeKeys = await mergePositions(
    tx,
    clampTimestamps(backup.positions, syncTime),
    { isRemote: false },
  );
  return { podcastIds, episodeKeys };
}

export function createBackupService(context) {
  const { database, events, platform, clock, settings, invalidateTags } =
    context;
  const tasks = createBackgroundTasks(context.reportError);
  let unsubscribe;

  async function settleQueue(podcastId) {
    const isChanged = await database.transaction(tx =>
      settlePendingEntries(tx, {
        podcastId,
        now: platform.getTime(),
        loadedEpisodeId: context.playback.getLoadedEpisodeId(),
      }),
    );
    if (isChanged) {
      invalidateTags(['Episodes']);
    }
  }

  /** Also loads podcasts that are queued but not subscribed, which nothing else refreshes. */
  async function refreshPendingFeeds() {
    const entries = await listPendingEntries(database);
    if (entries.length > 0 && context.network.get().isConnected) {
      const podcastIds = new Set(entries.map(entry => entry.podcastId));
      await context.feeds.refreshPodcasts([...podcastIds]);
    }
  }

  async function exportBackup() {
    const exportedAt = clock.getSyncTime();
    const records = await database.transaction(readRecords);
    await platform.share.shareFile({
      fileName: `milepost-backup-${format(exportedAt, 'yyyy-MM-dd')}.json`,
      mimeType: 'application/json',
      text: serializeBackup({
        exportedAt,
        ...records,
        settings: settings.get(),
      }),
    });
  }

  async function readBackup(file) {
    assertBackupSize(file.size);
    return parseBackup(await file.readBytes());
  }

  async function restoreBackup(backup) {
    const { podcastIds, episodeKeys } = await database.transaction(async tx => {
      const changes = await mergeRecords(tx, backup, clock.getSyncTime());
      await addPendingEntries(tx, backup, platform.getTime());
      return changes;
    });
    invalidateTags(['Podcasts', 'Episodes']);
    events.emit('subscriptionsChanged', { podcastIds, source: 'restore' });
    events.emit('positionsChanged', { episodeKeys, source: 'restore' });
    await settings.update(backup.settings);
    await settleQueue();
    tasks.add(refreshPendingFeeds());
  }

  return {
    start() {
      unsubscribe = subscribeToEvents(events, {
        podcastRefreshed: ({ podcastId }) => tasks.add(settleQueue(podcastId)),
        refreshFinished: () => tasks.add(settleQueue()),
        networkChanged: () => tasks.add(refreshPendingFeeds()),
      });
      tasks.add(refreshPendingFeeds());
    },

    async stop() {
      unsubscribe?.();
      await tasks.waitUntilIdle();
    },

    exportBackup,
    readBackup,
    restoreBackup,
  };
}
