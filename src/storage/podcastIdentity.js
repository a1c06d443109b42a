// A podcast holds several feed keys when devices subscribed to it under
// different URLs. Episodes are stored under the smallest key, and their other
// keys are aliases, so that readers can join positions on one column.

import { eq, inArray, sql } from 'drizzle-orm';
import { createEpisodeKey } from '../utils/keys';
import { selectInChunks, writeInChunks } from './batches';
import { getLastEpisodeId } from './listeningProgress';
import { pairEpisodes } from './pairEpisodes';
import { getPodcast, updatePodcast } from './podcasts';
import { copyPositions } from './positions';
import {
  downloads,
  episodeKeyAliases,
  episodes,
  podcasts,
  queueItems,
  subscriptions,
} from './schema';

/** The default of each is falsy. */
const PREFERENCE_NAMES = [
  'autoDownload',
  'downloadLimit',
  'autoQueue',
  'speed',
  'skipIntroSec',
  'skipOutroSec',
  'isOldestFirst',
  'credentialsKey',
];

const EPISODE_IDENTITY = {
  id: episodes.id,
  sourceId: episodes.sourceId,
  episodeKey: episodes.episodeKey,
};

const listEpisodes = (db, podcastId) =>
  db
    .select({
      ...EPISODE_IDENTITY,
      audioUrl: episodes.audioUrl,
      title: episodes.title,
      publishedAt: episodes.publishedAt,
      isNew: episodes.isNew,
      downloadState: downloads.state,
    })
    .from(episodes)
    .leftJoin(downloads, eq(downloads.episodeId, episodes.id))
    .where(eq(episodes.podcastId, podcastId));

/** Returns the keys of the podcast's subscription records, smallest first. */
async function listFeedKeys(db, podcastId) {
  const rows = await db
    .select({ feedKey: subscriptions.feedKey })
    .from(subscriptions)
    .where(eq(subscriptions.podcastId, podcastId))
    .orderBy(subscriptions.feedKey);
  return rows.map(row => row.feedKey);
}

/** Stores each `{aliasKey, episode}`, and gives the episode the alias's position. */
async function addAliases(tx, aliases) {
  await writeInChunks(aliases, chunk =>
    tx
      .insert(episodeKeyAliases)
      .values(
        chunk.map(({ aliasKey, episode }) => ({
          aliasKey,
          episodeId: episode.id,
        })),
      )
      .onConflictDoUpdate({
        target: episodeKeyAliases.aliasKey,
        set: { episodeId: sql`excluded.episode_id` },
      }),
  );
  return copyPositions(
    tx,
    aliases.map(({ aliasKey, episode }) => [aliasKey, episode.episodeKey]),
  );
}

const deriveAliases = (episode, feedKeys) =>
  feedKeys.map(feedKey => ({
    aliasKey: createEpisodeKey(feedKey, episode.sourceId),
    episode,
  }));

/** Links newly stored episodes to their positions under the podcast's other keys. */
export async function linkEpisodeKeys(tx, podcastId, newEpisodes) {
  const [, ...otherFeedKeys] = await listFeedKeys(tx, podcastId);
  if (otherFeedKeys.length === 0) {
    return;
  }
  const storedEpisodes = await selectInChunks(
    newEpisodes.map(episode => episode.episodeKey),
    chunk =>
      tx
        .select(EPISODE_IDENTITY)
        .from(episodes)
        .where(inArray(episodes.episodeKey, chunk)),
  );
  await addAliases(
    tx,
    storedEpisodes.flatMap(episode => deriveAliases(episode, otherFeedKeys)),
  );
}

/** Stores the podcast's episodes under its smallest key, after it gained a key. */
export async function rekeyPodcast(tx, podcast) {
  const [feedKey = podcast.feedKey, ...otherFeedKeys] = await listFeedKeys(
    tx,
    podcast.id,
  );
  await updatePodcast(tx, podcast.id, { feedKey });

  const aliases = [];
  for (const stored of await listEpisodes(tx, podcast.id)) {
    const episodeKey = createEpisodeKey(feedKey, stored.sourceId);
    const episode = { ...stored, episodeKey };
    if (episodeKey !== stored.episodeKey) {
      await tx
        .update(episodes)
        .set({ episodeKey })
        .where(eq(episodes.id, stored.id));
      aliases.push({ aliasKey: stored.episodeKey, episode });
    }
    aliases.push(...deriveAliases(episode, otherFeedKeys));
  }
  await addAliases(tx, aliases);
}

/** Deletes the episode `duplicate`, and gives its state to `episode`. */
async function mergeEpisodes(tx, episode, duplicate) {
  for (const table of [downloads, queueItems, episodeKeyAliases]) {
    await tx.run(
      sql`update or ignore ${table} set episode_id = ${episode.id} where episode_id = ${duplicate.id}`,
    );
  }
  await tx.delete(episodes).where(eq(episodes.id, duplicate.id));
  await addAliases(tx, [{ aliasKey: duplicate.episodeKey, episode }]);
}

/**
 * Of two copies of an episode, the higher rank keeps its row, because the
 * player, a running download and saved files all refer to its id.
 */
function getRank({ id, downloadState, isNew }, loadedEpisodeId) {
  const claims = [
    isNew,
    downloadState !== null,
    downloadState === 'done',
    id === loadedEpisodeId,
  ];
  return claims.lastIndexOf(true);
}

async function mergePreferences(tx, podcast, duplicateId) {
  const duplicate = await getPodcast(tx, duplicateId);
  const preferences = PREFERENCE_NAMES.map(name => [
    name,
    podcast[name] || duplicate[name],
  ]);
  await updatePodcast(tx, podcast.id, Object.fromEntries(preferences));
}

/** Deletes the podcast `duplicateId`, and gives its state to `podcast`. */
export async function mergePodcasts(tx, podcast, duplicateId) {
  await mergePreferences(tx, podcast, duplicateId);
  const pairs = await pairEpisodes(
    await listEpisodes(tx, podcast.id),
    await listEpisodes(tx, duplicateId),
  );
  const loadedId = await getLastEpisodeId(tx);
  for (const pair of pairs) {
    const [episode, duplicate] = pair.sort(
      (left, right) => getRank(right, loadedId) - getRank(left, loadedId),
    );
    await mergeEpisodes(tx, episode, duplicate);
  }
  for (const table of [episodes, subscriptions]) {
    await tx
      .update(table)
      .set({ podcastId: podcast.id })
      .where(eq(table.podcastId, duplicateId));
  }
  await tx.delete(podcasts).where(eq(podcasts.id, duplicateId));
  await rekeyPodcast(tx, podcast);
}
