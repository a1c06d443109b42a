import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { createEpisodeKey } from '../utils/keys';
import { linkEpisodeKeys } from './podcastIdentity';
import { copyPositions } from './positions';
import {
  downloads,
  episodeKeyAliases,
  episodes,
  positions,
  queueItems,
} from './schema';

const INSERTED_FIELDS = Object.keys(getTableColumns(episodes)).filter(
  field => field !== 'id',
);
const INSERTED_COLUMNS = sql.raw(INSERTED_FIELDS.map(toSnakeCase).join(', '));
const INSERTED_VALUES = sql.raw(
  INSERTED_FIELDS.map((field, index) => `value ->> ${index}`).join(', '),
);

export const HAS_LISTENING_DATA = sql`(
  exists (select 1 from ${positions} where ${positions.episodeKey} = ${episodes.episodeKey})
  or exists (select 1 from ${downloads} where ${downloads.episodeId} = ${episodes.id})
  or exists (select 1 from ${queueItems} where ${queueItems.episodeId} = ${episodes.id})
)`;

/** Returns up to `limit` episodes that follow the row `after`, oldest first. */
export async function listEpisodeIdentities(db, podcastId, { after, limit }) {
  const isAfter = after
    ? sql`(published_at, id) > (${after.publishedAt}, ${after.id})`
    : sql`true`;
  // Every refresh reads every row, and drizzle's mapping would double the cost.
  const rows = await db.values(sql`
    select id, source_id, content_hash, title, published_at, audio_url
    from episodes where podcast_id = ${podcastId} and ${isAfter}
    order by published_at, id limit ${limit}`);
  return rows.map(
    ([id, sourceId, contentHash, title, publishedAt, audioUrl]) => ({
      id,
      sourceId,
      contentHash,
      title,
      publishedAt,
      audioUrl,
    }),
  );
}

/** A guid that returns to a feed must stop resolving to the episode that had it. */
async function claimEpisodeKeys(tx, podcastId, rows) {
  const episodeKeys = rows.map(row => row.episodeKey);
  await tx
    .delete(episodeKeyAliases)
    .where(inArray(episodeKeyAliases.aliasKey, episodeKeys));
  await linkEpisodeKeys(tx, podcastId, rows);
}

/** Column defaults do not apply, so `values` holds every required field. */
export async function insertEpisodes(tx, podcast, values) {
  const rows = values.map(value => ({
    ...value,
    podcastId: podcast.id,
    episodeKey: createEpisodeKey(podcast.feedKey, value.sourceId),
  }));
  // One JSON parameter is several times faster to build than one per value.
  const json = JSON.stringify(
    rows.map(row => INSERTED_FIELDS.map(field => row[field])),
  );
  await tx.run(sql`
    with input as materialized (select value from json_each(${json}))
    insert into episodes (${INSERTED_COLUMNS})
    select ${INSERTED_VALUES} from input where true
    on conflict do nothing`);
  await claimEpisodeKeys(tx, podcast.id, rows);
}

/** Applies a publisher's edit. The position follows a change of `sourceId`. */
export async function updateEpisode(tx, podcast, stored, changes) {
  const episodeKey = createEpisodeKey(podcast.feedKey, changes.sourceId);
  await tx
    .update(episodes)
    .set({ ...changes, episodeKey })
    .where(eq(episodes.id, stored.id));
  if (changes.sourceId === stored.sourceId) {
    return;
  }
  const previousKey = createEpisodeKey(podcast.feedKey, stored.sourceId);
  await copyPositions(tx, [[previousKey, episodeKey]]);
  // The player and other devices may still write under the previous key.
  await tx
    .insert(episodeKeyAliases)
    .values({ aliasKey: previousKey, episodeId: stored.id })
    .onConflictDoNothing();
  await claimEpisodeKeys(tx, podcast.id, [{ ...changes, episodeKey }]);
}

/** Deletes those of `episodeIds` that the listener has done nothing with. */
export async function deleteDroppedEpisodes(tx, podcast, episodeIds) {
  // If a deleted new episode returned, it would be downloaded or queued again.
  const keepsNewEpisodes = podcast.autoDownload || podcast.autoQueue;
  await tx
    .delete(episodes)
    .where(
      and(
        inArray(episodes.id, episodeIds),
        sql`not ${HAS_LISTENING_DATA}`,
        keepsNewEpisodes ? eq(episodes.isNew, false) : undefined,
      ),
    );
}
