import { findOrCreatePodcast, listSubscribedFeeds } from '../storage/podcasts';
import { writeSubscription } from '../storage/subscriptions';
import { AppError } from '../utils/errors';
import { checkOpmlSize, readOpml } from './readOpml';
import { writeOpml } from './writeOpml';

/**
 * `status` is 'idle', 'saving', 'fetching' or 'done'. `fetchedCount` counts up
 * to `addedCount`, and each failure is `{podcastId, title, errorCode}`.
 */
export const INITIAL_IMPORT_STATE = {
  status: 'idle',
  addedCount: 0,
  skippedCount: 0,
  fetchedCount: 0,
  failures: [],
};

export function createOpmlService(context) {
  const { platform, database, events, clock, feeds, slicer } = context;
  let latestImportId = 0;

  /** Returns the podcast, or null if the listener already follows it. */
  async function subscribeToFeed({ url, title, credentials }) {
    const podcast = await database.transaction(async tx => {
      const found = await findOrCreatePodcast(tx, { feedUrl: url, title });
      if (!found.subscribed) {
        await writeSubscription(tx, found.id, true, clock.getSyncTime());
      }
      return found;
    });
    // An interrupted import can leave a subscription without its credentials.
    if (credentials && !(podcast.subscribed && podcast.credentialsKey)) {
      await feeds.saveCredentials(podcast.id, credentials, url);
    }
    return podcast.subscribed ? null : podcast;
  }

  /** Returns a map from each added podcast's ID to its title. */
  async function saveSubscriptions(opmlFeeds) {
    const titlesById = new Map();
    try {
      for (const feed of opmlFeeds) {
        await slicer.yieldIfDue();
        const podcast = await subscribeToFeed(feed);
        if (podcast) {
          titlesById.set(podcast.id, podcast.title || feed.url);
        }
      }
      return titlesById;
    } finally {
      if (titlesById.size > 0) {
        context.invalidateTags(['Podcasts', 'Episodes']);
        events.emit('subscriptionsChanged', {
          podcastIds: [...titlesById.keys()],
          source: 'import',
        });
      }
    }
  }

  async function fetchPodcasts(titlesById, publishProgress) {
    let fetchedCount = 0;
    let failures = [];
    function handleResult({ podcastId, errorCode }) {
      if (errorCode) {
        const title = titlesById.get(podcastId);
        failures = [...failures, { podcastId, title, errorCode }];
      }
      fetchedCount += 1;
      publishProgress({ fetchedCount, failures });
    }
    await feeds.refreshPodcasts([...titlesById.keys()], handleResult);
    publishProgress({ status: 'done' });
  }

  /** Resolves once the subscriptions are saved; their feeds load afterwards. */
  async function importFile(file) {
    checkOpmlSize(file.size);
    const opml = await readOpml(await file.readBytes(), slicer);
    const importId = ++latestImportId;
    // An earlier import that is still fetching must not overwrite this report.
    const publishProgress = state =>
      importId === latestImportId && context.publishState(state);

    publishProgress({ ...INITIAL_IMPORT_STATE, status: 'saving' });
    const titlesById = await saveSubscriptions(opml.feeds).catch(error => {
      publishProgress(INITIAL_IMPORT_STATE);
      throw error;
    });
    const counts = {
      addedCount: titlesById.size,
      skippedCount: opml.skippedCount + opml.feeds.length - titlesById.size,
    };
    publishProgress({ ...counts, status: 'fetching' });
    fetchPodcasts(titlesById, publishProgress).catch(context.reportError);
    return counts;
  }

  async function exportSubscriptions() {
    const podcasts = await listSubscribedFeeds(database);
    if (podcasts.length === 0) {
      throw new AppError('noSubscriptions', 'You have no podcasts to export.');
    }
    await platform.share.shareFile({
      fileName: 'milepost-subscriptions.opml',
      mimeType: 'text/x-opml',
      text: writeOpml(podcasts, platform.getTime()),
    });
  }

  return { importFile, exportSubscriptions };
}
