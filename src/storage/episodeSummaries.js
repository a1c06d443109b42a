import { eq, sql } from 'drizzle-orm';
import { downloads, episodes, podcasts, positions, queueItems } from './schema';

/** The fields of an episode row in any list, on the phone or in the car. */
const SUMMARY_FIELDS = {
  id: episodes.id,
  episodeKey: episodes.episodeKey,
  title: episodes.title,
  publishedAt: episodes.publishedAt,
  durationSec: sql`coalesce(${episodes.measuredDurationSec}, ${episodes.durationSec})`,
  audioBytes: episodes.audioBytes,
  podcastId: episodes.podcastId,
  podcastTitle: podcasts.title,
  artworkUrl: podcasts.artworkUrl,
  artworkPath: podcasts.artworkPath,
  positionSec: sql`coalesce(${positions.positionSec}, 0)`,
  played: sql`coalesce(${positions.played}, 0)`.mapWith(Boolean),
  isRemotePosition: sql`coalesce(${positions.isRemote}, 0)`.mapWith(Boolean),
  isQueued: sql`${queueItems.episodeId} is not null`.mapWith(Boolean),
  downloadState: sql`coalesce(${downloads.state}, 'none')`,
  downloadedBytes: downloads.downloadedBytes,
  downloadErrorCode: downloads.errorCode,
  isAutomaticDownload: downloads.isAutomatic,
};

/** Starts a query of episode summaries; the caller adds its filter and order. */
export function selectEpisodeSummaries(db, extraFields) {
  return db
    .select({ ...SUMMARY_FIELDS, ...extraFields })
    .from(episodes)
    .innerJoin(podcasts, eq(podcasts.id, episodes.podcastId))
    .leftJoin(positions, eq(positions.episodeKey, episodes.episodeKey))
    .leftJoin(queueItems, eq(queueItems.episodeId, episodes.id))
    .leftJoin(downloads, eq(downloads.episodeId, episodes.id));
}

/** Returns one episode with all that playing, downloading or showing it needs. */
export async function getEpisodeDetails(db, episodeId) {
  const episode = await selectEpisodeSummaries(db, {
    audioUrl: episodes.audioUrl,
    audioType: episodes.audioType,
    localPath: downloads.localPath,
    episodeArtworkUrl: episodes.artworkUrl,
    websiteUrl: episodes.websiteUrl,
    chaptersUrl: episodes.chaptersUrl,
    chapters: episodes.chapters,
    transcriptUrl: episodes.transcriptUrl,
    transcriptType: episodes.transcriptType,
    notes: episodes.notes,
    feedUrl: podcasts.feedUrl,
    podcastWebsiteUrl: podcasts.websiteUrl,
    credentialsKey: podcasts.credentialsKey,
    podcastSpeed: podcasts.speed,
    skipIntroSec: podcasts.skipIntroSec,
    skipOutroSec: podcasts.skipOutroSec,
  })
    .where(eq(episodes.id, episodeId))
    .get();
  return episode ?? null;
}
