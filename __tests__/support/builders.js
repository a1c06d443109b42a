import { episodes, podcasts, subscriptions } from '../../src/storage/schema';
import { createEpisodeKey, createFeedKey } from '../../src/utils/keys';
import { normalizeFeedUrl } from '../../src/utils/urls';

const DAY_MS = 24 * 60 * 60 * 1000;
const LATEST_PUBLISHED_AT = Date.UTC(2024, 5, 1);
const SUBSCRIBED_AT = Date.UTC(2024, 6, 1);

let podcastCount = 0;
let episodeCount = 0;

/** Inserts a subscribed, just-refreshed podcast and returns its row. */
export async function insertPodcast(database, overrides = {}) {
  podcastCount += 1;
  const feedUrl =
    overrides.feedUrl ?? `https://feeds.example.com/${podcastCount}.xml`;
  const feedKey = overrides.feedKey ?? createFeedKey(feedUrl);
  const [podcast] = await database
    .insert(podcasts)
    .values({
      id: feedKey,
      feedKey,
      feedUrl,
      normalizedUrl: normalizeFeedUrl(feedUrl),
      title: `Podcast ${podcastCount}`,
      subscribed: true,
      subscribedAt: overrides.subscribed === false ? null : SUBSCRIBED_AT,
      lastRefreshedAt: Date.now(),
      lastAttemptAt: Date.now(),
      ...overrides,
    })
    .returning();

  if (podcast.subscribed) {
    await database.insert(subscriptions).values({
      feedKey,
      podcastId: podcast.id,
      feedUrl,
      subscribed: true,
      updatedAt: podcast.subscribedAt,
    });
  }
  return podcast;
}

function buildEpisode(podcast, index, overrides) {
  episodeCount += 1;
  const sourceId = overrides.sourceId ?? `episode-${episodeCount}`;
  return {
    podcastId: podcast.id,
    sourceId,
    episodeKey: createEpisodeKey(podcast.feedKey, sourceId),
    title: `Episode ${index + 1}`,
    publishedAt: LATEST_PUBLISHED_AT - index * DAY_MS,
    durationSec: 1800,
    audioUrl: `https://audio.example.com/${episodeCount}.mp3`,
    audioType: 'audio/mpeg',
    ...overrides,
  };
}

/**
 * Inserts 30-minute episodes, newest first, and returns their rows. `items` is
 * a count or an array of column overrides.
 */
export function insertEpisodes(database, podcast, items) {
  const overridesList = Array.isArray(items) ? items : Array(items).fill({});
  return database.transaction(async transaction => {
    const rows = [];
    for (const [index, overrides] of overridesList.entries()) {
      const [row] = await transaction
        .insert(episodes)
        .values(buildEpisode(podcast, index, overrides))
        .returning();
      rows.push(row);
    }
    return rows;
  });
}
