import { and, desc, eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { selectEpisodeSummaries } from './episodeSummaries';
import { downloads, episodes, podcasts, positions } from './schema';

const hasDownload = inArray(
  episodes.id,
  sql`(select episode_id from ${downloads})`,
);
const isPlayed = sql`exists (
  select 1 from ${episodes} join ${positions} using (episode_key)
  where ${episodes}.id = ${downloads}.episode_id and played
)`;

/** Lists every download as an episode summary, most recently requested first. */
export function listDownloads(db) {
  return selectEpisodeSummaries(db)
    .where(hasDownload)
    .orderBy(desc(downloads.requestedAt), desc(episodes.publishedAt));
}

/** Lists every download with the fields that decide its removal, newest episode first. */
export function listDownloadsForRetention(db) {
  return selectEpisodeSummaries(db, {
    wasUnplayed: downloads.wasUnplayed,
    isAutoQueuePending: episodes.isAutoQueuePending,
    subscribed: podcasts.subscribed,
    autoDownload: podcasts.autoDownload,
    downloadLimit: podcasts.downloadLimit,
  })
    .where(hasDownload)
    .orderBy(desc(episodes.publishedAt), desc(episodes.id));
}

/** Lists downloads that are yet to finish in start order: manual ones first. */
export function listPendingDownloads(db) {
  return db
    .select()
    .from(downloads)
    .where(inArray(downloads.state, ['queued', 'downloading']))
    .orderBy(downloads.isAutomatic, downloads.requestedAt);
}

export function listDownloadedFiles(db) {
  return db
    .select({ episodeId: downloads.episodeId, localPath: downloads.localPath })
    .from(downloads)
    .where(isNotNull(downloads.localPath));
}

export async function listDownloadIds(db, podcastId) {
  const rows = await db
    .select({ id: episodes.id })
    .from(episodes)
    .where(and(hasDownload, eq(episodes.podcastId, podcastId)));
  return rows.map(row => row.id);
}

export async function getDownload(db, episodeId) {
  const download = await db
    .select()
    .from(downloads)
    .where(eq(downloads.episodeId, episodeId))
    .get();
  return download ?? null;
}

/** Queues a download, or makes an existing one manual and resets its attempts. */
export async function requestManualDownload(db, episodeId, requestedAt) {
  const [{ played }] = await selectEpisodeSummaries(db).where(
    eq(episodes.id, episodeId),
  );
  await db
    .insert(downloads)
    .values({ episodeId, state: 'queued', wasUnplayed: !played, requestedAt })
    .onConflictDoUpdate({
      target: downloads.episodeId,
      set: {
        state: sql`replace(${downloads.state}, 'failed', 'queued')`,
        isAutomatic: false,
        attemptCount: 0,
        errorCode: null,
      },
    });
}

export async function updateDownload(db, episodeId, changes) {
  await db
    .update(downloads)
    .set(changes)
    .where(eq(downloads.episodeId, episodeId));
}

export async function deleteDownload(db, episodeId) {
  await db.delete(downloads).where(eq(downloads.episodeId, episodeId));
}

export async function requeueInterruptedDownloads(db) {
  await db
    .update(downloads)
    .set({ state: 'queued' })
    .where(eq(downloads.state, 'downloading'));
}

/** Sets `wasUnplayed` on the downloads whose played mark equals `played`. */
export async function setWasUnplayed(db, { played, wasUnplayed }) {
  await db
    .update(downloads)
    .set({ wasUnplayed })
    .where(
      and(ne(downloads.wasUnplayed, wasUnplayed), eq(isPlayed, Number(played))),
    );
}

const isAutoDownloadPending = sql`is_auto_download_pending = 1`;

export async function hasAutoDownloadCandidates(db) {
  const rows = await db
    .select({ id: episodes.id })
    .from(episodes)
    .where(isAutoDownloadPending)
    .limit(1);
  return rows.length > 0;
}

/** Queues each flagged episode once; clearing its flag keeps a deleted one from returning. */
export async function requestAutomaticDownloads(tx, requestedAt) {
  const candidates = await selectEpisodeSummaries(tx)
    .where(isAutoDownloadPending)
    .orderBy(desc(episodes.publishedAt));
  for (const episode of candidates.filter(({ played }) => !played)) {
    await tx
      .insert(downloads)
      .values({
        episodeId: episode.id,
        state: 'queued',
        isAutomatic: true,
        wasUnplayed: true,
        requestedAt,
      })
      .onConflictDoNothing();
  }
  await tx
    .update(episodes)
    .set({ isAutoDownloadPending: false })
    .where(isAutoDownloadPending);
}
