import { eq, like } from 'drizzle-orm';
import {
  insertEpisodes,
  updateEpisode,
} from '../../../src/storage/feedEpisodes';
import { getPodcast } from '../../../src/storage/podcasts';
import { episodes, podcasts } from '../../../src/storage/schema';
import { moveSubscription } from '../../../src/storage/subscriptions';
import { createFeedItem } from '../support/feedItems';

export const SHOW_COUNT = 2;
export const EPISODE_COUNT = 2;

/** A publisher's feed. Raising a version moves the feed or replaces a guid. */
export const createShow = index => ({
  host: `show${index}.example.com`,
  urlVersion: 0,
  guidVersions: Array(EPISODE_COUNT).fill(0),
});

export const getFeedUrl = (show, version = show.urlVersion) =>
  `https://${show.host}/${version}.xml`;

export const getEpisodeTitle = (show, index) => `${show.host} ${index}`;

export const listLocalPodcasts = (db, show) =>
  db
    .select()
    .from(podcasts)
    .where(like(podcasts.feedUrl, `https://${show.host}/%`));

export const listLocalEpisodes = (db, podcastId) =>
  db.select().from(episodes).where(eq(episodes.podcastId, podcastId));

/** Stores the show's current episodes, as a refresh does. */
export async function storeEpisodes(tx, show, podcastId) {
  const podcast = await getPodcast(tx, podcastId);
  const storedEpisodes = await listLocalEpisodes(tx, podcastId);
  for (const [index, guidVersion] of show.guidVersions.entries()) {
    const item = createFeedItem({
      sourceId: `${index}-${guidVersion}`,
      title: getEpisodeTitle(show, index),
      audioUrl: `https://${show.host}/${index}.mp3`,
      publishedAt: index,
    });
    const stored = storedEpisodes.find(({ title }) => title === item.title);
    if (stored) {
      await updateEpisode(tx, podcast, stored, item);
    } else {
      await insertEpisodes(tx, podcast, [item]);
    }
  }
}

/** Follows the show's move and stores its episodes, for each local copy of it. */
export async function refreshShow(tx, show) {
  for (const { id } of await listLocalPodcasts(tx, show)) {
    // An earlier iteration may have merged this podcast into another.
    const podcast = await getPodcast(tx, id);
    if (podcast) {
      if (podcast.feedUrl !== getFeedUrl(show)) {
        await moveSubscription(tx, id, getFeedUrl(show));
      }
      await storeEpisodes(tx, show, id);
    }
  }
}
