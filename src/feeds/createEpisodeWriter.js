import {
  deleteDroppedEpisodes,
  insertEpisodes,
  listEpisodeIdentities,
  updateEpisode,
} from '../storage/feedEpisodes';
import { getPodcast } from '../storage/podcasts';
import { splitIntoChunks } from '../utils/collections';
import { findRepublishedTitles, getNewEpisodeFlags } from './newEpisodes';
import { parseItem } from './parseItem';
import { planChanges } from './planChanges';
import { readEntries } from './readEntries';

const FIRST_SCREEN_ITEM_COUNT = 20;
// Each batch takes a few milliseconds of JavaScript. SQLite has its own thread.
const READ_BATCH_SIZE = 500;
const INSERT_BATCH_SIZE = 40;
const UPDATE_BATCH_SIZE = 4;
const DELETE_BATCH_SIZE = 20;

function toColumns(entry, feed) {
  const { sourceId, contentHash, item, episode, isParsed } = entry;
  const { guid, ...fields } = isParsed ? episode : parseItem(feed, item);
  // Publishers write 0 for an unknown duration.
  const durationSec = fields.durationSec || null;
  return { ...fields, durationSec, sourceId, contentHash };
}

/**
 * Stores a feed's episodes in short transactions. Each leaves the library
 * consistent, and writing the same feed again completes an interrupted write.
 */
export function createEpisodeWriter(context) {
  const { database, slicer, signal, onEpisodesChanged } = context;

  async function readStoredEpisodes(podcastId) {
    const stored = { rows: [], byHash: new Map(), bySourceId: new Map() };
    let rows;
    do {
      await slicer.yieldIfDue();
      rows = await listEpisodeIdentities(database, podcastId, {
        after: stored.rows[stored.rows.length - 1],
        limit: READ_BATCH_SIZE,
      });
      for (const row of rows) {
        stored.rows.push(row);
        stored.byHash.set(row.contentHash, row);
        stored.bySourceId.set(row.sourceId, row);
      }
    } while (rows.length === READ_BATCH_SIZE);
    return stored;
  }

  async function writeInBatches(podcastId, values, batchSize, writeBatch) {
    for (const batch of splitIntoChunks(values, batchSize)) {
      await slicer.yieldIfDue();
      if (signal.aborted) {
        throw new Error('The feed service has stopped');
      }
      // The podcast's key and toggles can change between two batches.
      await database.transaction(async tx =>
        writeBatch(tx, await getPodcast(tx, podcastId), batch),
      );
      onEpisodesChanged();
    }
  }

  function addEpisodes(podcastId, feed, entries, canBeNew) {
    function toRow(podcast, entry) {
      const columns = toColumns(entry, feed);
      const { publishedAt } = columns;
      return {
        ...columns,
        ...getNewEpisodeFlags(podcast, publishedAt, canBeNew(columns)),
        // The offset keeps undated episodes in document order.
        publishedAt: publishedAt ?? feed.receivedAt - entry.index,
      };
    }
    return writeInBatches(
      podcastId,
      entries,
      INSERT_BATCH_SIZE,
      (tx, podcast, batch) =>
        insertEpisodes(
          tx,
          podcast,
          batch.map(entry => toRow(podcast, entry)),
        ),
    );
  }

  const updateEpisodes = (podcastId, feed, updates) =>
    writeInBatches(
      podcastId,
      updates,
      UPDATE_BATCH_SIZE,
      async (tx, podcast, batch) => {
        for (const { entry, stored } of batch) {
          const columns = toColumns(entry, feed);
          columns.publishedAt ??= stored.publishedAt;
          await updateEpisode(tx, podcast, stored, columns);
        }
      },
    );

  /** Keeps the episode in the player, which has no position in its first seconds. */
  const deleteEpisodes = (podcastId, episodeIds) =>
    writeInBatches(
      podcastId,
      episodeIds,
      DELETE_BATCH_SIZE,
      (tx, podcast, batch) =>
        deleteDroppedEpisodes(
          tx,
          podcast,
          batch.filter(id => id !== context.getLoadedEpisodeId()),
        ),
    );

  /** Adds the episodes that are not stored yet, and returns their count. */
  async function addMissingEpisodes(podcastId, feed, canBeNew) {
    const stored = await readStoredEpisodes(podcastId);
    const entries = await readEntries(feed, stored.byHash, slicer);
    const missing = entries.filter(
      entry => !stored.bySourceId.has(entry.sourceId),
    );
    await addEpisodes(podcastId, feed, missing, canBeNew);
    return missing.length;
  }

  /** Makes the stored episodes match the feed's first page. */
  async function writeFirstPage(podcast, feed) {
    if (podcast.episodeCount === 0) {
      // The listener sees these while the rest of a long feed is parsed.
      const items = feed.items.slice(0, FIRST_SCREEN_ITEM_COUNT);
      await addMissingEpisodes(podcast.id, { ...feed, items }, () => true);
    }
    const stored = await readStoredEpisodes(podcast.id);
    const entries = await readEntries(feed, stored.byHash, slicer);
    const { additions, updates, dropped } = await planChanges(
      entries,
      stored.bySourceId,
      slicer,
    );
    const republishedTitles = findRepublishedTitles(additions, stored.rows);
    // In a paged feed, episodes that leave the first page are on an older one.
    const droppedIds = feed.channel.nextPageUrl
      ? []
      : dropped.map(episode => episode.id);

    await updateEpisodes(podcast.id, feed, updates);
    await addEpisodes(
      podcast.id,
      feed,
      additions,
      ({ title }) => !republishedTitles.has(title),
    );
    await deleteEpisodes(podcast.id, droppedIds);
    return { hasKnownEpisode: additions.length < entries.length };
  }

  return {
    writeFirstPage,
    writeOlderPage: (podcastId, feed) =>
      addMissingEpisodes(podcastId, feed, () => false),
  };
}
