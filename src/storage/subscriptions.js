import { and, eq, ne, sql } from 'drizzle-orm';
import { normalizeFeedUrl, parseHttpUrl } from '../utils/urls';
import { addToOutbox, removeFromOutbox } from './outbox';
import { mergePodcasts, rekeyPodcast } from './podcastIdentity';
import { getPodcast, updatePodcast } from './podcasts';
import { compareSubscriptions, getNextTimestamp } from './recordOrder';
import { podcasts, subscriptions } from './schema';

/** Returns the podcast's records, greatest first. */
async function listRecords(db, podcastId) {
  const records = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.podcastId, podcastId))
    .orderBy(subscriptions.feedKey);
  return records.sort((left, right) => compareSubscriptions(right, left));
}

function upsertRecords(db, records) {
  return db
    .insert(subscriptions)
    .values(records)
    .onConflictDoUpdate({
      target: subscriptions.feedKey,
      set: {
        feedUrl: sql`excluded.feed_url`,
        subscribed: sql`excluded.subscribed`,
        updatedAt: sql`excluded.updated_at`,
      },
    });
}

/** Writes `values` under the key of each of `records`, and queues them. */
async function rewriteRecords(tx, records, values) {
  await upsertRecords(
    tx,
    records.map(record => ({ ...record, ...values })),
  );
  const feedKeys = records.map(record => record.feedKey);
  await addToOutbox(tx, 'subscription', feedKeys);
}

/** Changes the podcast's URL, and absorbs a podcast that already has it. */
async function setFeedUrl(tx, podcastId, feedUrl) {
  const podcast = await getPodcast(tx, podcastId);
  if (podcast.feedUrl === feedUrl) {
    return;
  }
  const normalizedUrl = normalizeFeedUrl(feedUrl);
  const duplicate = await tx
    .select({ id: podcasts.id })
    .from(podcasts)
    .where(
      and(
        eq(podcasts.normalizedUrl, normalizedUrl),
        ne(podcasts.id, podcastId),
      ),
    )
    .get();
  if (duplicate) {
    await mergePodcasts(tx, podcast, duplicate.id);
  }
  await updatePodcast(tx, podcastId, {
    feedUrl,
    normalizedUrl,
    etag: null,
    lastModified: null,
    redirectedUrl: null,
  });
}

/**
 * Gives all of the podcast's records the URL of the greatest, because a device
 * that receives two URLs would show two podcasts.
 */
async function alignFeedUrls(tx, [greatest, ...others]) {
  const { feedUrl, subscribed } = greatest;
  const outdated = others.filter(
    record => normalizeFeedUrl(record.feedUrl) !== normalizeFeedUrl(feedUrl),
  );
  if (outdated.length > 0) {
    const updatedAt = getNextTimestamp(outdated[0], greatest.updatedAt);
    await rewriteRecords(tx, outdated, { feedUrl, subscribed, updatedAt });
  }
}

/** Updates the podcast's row from the greatest record across its keys. */
async function applyGreatestRecord(tx, podcastId) {
  const records = await listRecords(tx, podcastId);
  if (records.length === 0) {
    return;
  }
  await alignFeedUrls(tx, records);
  await setFeedUrl(tx, podcastId, records[0].feedUrl);

  // The podcast that setFeedUrl absorbed may have had a greater record.
  const [{ subscribed, updatedAt }] = await listRecords(tx, podcastId);
  const podcast = await getPodcast(tx, podcastId);
  if (podcast.subscribed !== subscribed) {
    const subscribedAt = subscribed ? updatedAt : null;
    await updatePodcast(tx, podcastId, { subscribed, subscribedAt });
  }
}

/** Subscribes or unsubscribes under all of the podcast's keys. */
export async function writeSubscription(tx, podcastId, subscribed, syncTime) {
  const { feedKey, feedUrl } = await getPodcast(tx, podcastId);
  const records = await listRecords(tx, podcastId);
  await rewriteRecords(
    tx,
    records.length > 0 ? records : [{ feedKey, podcastId }],
    { feedUrl, subscribed, updatedAt: getNextTimestamp(records[0], syncTime) },
  );
  await applyGreatestRecord(tx, podcastId);
}

/**
 * Changes the feed URL and keeps the keys. The timestamp grows by only 1 ms,
 * so that a move does not undo an unsubscription on another device.
 */
export async function moveSubscription(tx, podcastId, feedUrl) {
  const records = await listRecords(tx, podcastId);
  if (records.length > 0) {
    const { subscribed, updatedAt } = records[0];
    await rewriteRecords(tx, records, {
      feedUrl,
      subscribed,
      updatedAt: updatedAt + 1,
    });
  }
  await setFeedUrl(tx, podcastId, feedUrl);
  await applyGreatestRecord(tx, podcastId);
}

/** Stores a record whose key is new, and returns the id of its podcast. */
async function insertRecord(tx, record) {
  const { feedKey, feedUrl } = record;
  const normalizedUrl = normalizeFeedUrl(feedUrl);
  const findPodcast = condition =>
    tx.select().from(podcasts).where(condition).get();
  const podcast =
    (await findPodcast(eq(podcasts.id, feedKey))) ??
    (await findPodcast(eq(podcasts.normalizedUrl, normalizedUrl)));

  if (!podcast) {
    await tx
      .insert(podcasts)
      .values({ id: feedKey, feedKey, feedUrl, normalizedUrl });
  }
  const podcastId = podcast?.id ?? feedKey;
  await upsertRecords(tx, [{ ...record, podcastId }]);
  if (podcast && podcast.feedKey !== feedKey) {
    await rekeyPodcast(tx, podcast);
  }
  return podcastId;
}

/** Returns the id of the podcast that `record` changed, or null. */
async function mergeRecord(tx, record, { isRemote }) {
  const stored = await tx
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.feedKey, record.feedKey))
    .get();
  const order = stored ? compareSubscriptions(record, stored) : 1;
  if (order < 0 || (order === 0 && !isRemote)) {
    return null;
  }
  const updateOutbox = isRemote ? removeFromOutbox : addToOutbox;
  await updateOutbox(tx, 'subscription', [record.feedKey]);
  // Concurrent moves tie with different URLs, and then the server's URL wins.
  if (order === 0 && record.feedUrl === stored.feedUrl) {
    return null;
  }

  if (stored) {
    await upsertRecords(tx, [{ ...stored, ...record }]);
  }
  const podcastId = stored?.podcastId ?? (await insertRecord(tx, record));
  await applyGreatestRecord(tx, podcastId);
  return podcastId;
}

/** Applies the `records` that exceed the stored ones, and returns the changed podcast ids. */
export async function mergeSubscriptions(tx, records, { isRemote }) {
  const changedIds = new Set();
  // One unusable URL must not fail the page that holds it on every pull.
  for (const record of records.filter(({ feedUrl }) => parseHttpUrl(feedUrl))) {
    const podcastId = await mergeRecord(tx, record, { isRemote });
    if (podcastId) {
      changedIds.add(podcastId);
    }
  }
  return [...changedIds];
}
