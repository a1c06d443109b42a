import { and, eq, gt } from 'drizzle-orm';
import { getFeedErrorMessage } from '../../../src/feeds/feedErrors';
import { listQueue } from '../../../src/storage/queueItems';
import { episodes, podcasts, positions } from '../../../src/storage/schema';
import { buildFeed, buildItems, listEpisodes } from '../../feeds/feedFixtures';
import { insertEpisodes, insertPodcast } from '../../support/builders';

export const EPISODES_PER_FEED = 3;

/** Serves `count` feeds, and returns their URLs. */
export const serveFeeds = (server, count) =>
  Array.from({ length: count }, (_, index) => {
    const path = `/${index}.xml`;
    server.setRoute(path, { body: buildFeed(buildItems(EPISODES_PER_FEED)) });
    return server.getUrl(path);
  });

/** Subscribes to a feed, and returns its episodes, newest first. */
export async function subscribeToUrl(app, feedUrl) {
  const podcastId = await app.feeds.addFeed(feedUrl);
  await app.library.subscribe(podcastId);
  await app.feeds.refreshPodcast(podcastId);
  return listEpisodes(app, podcastId);
}

/** Adds an episode that the work does not touch, and returns its id. */
export async function insertUnrelatedEpisode({ database }) {
  const podcast = await insertPodcast(database, { subscribed: false });
  const [episode] = await insertEpisodes(database, podcast, 1);
  return episode.id;
}

/** Refreshes as foregrounding does, and returns the errors that podcasts show. */
export async function refreshStaleFeeds({ feeds, database }) {
  await feeds.refreshAll({ onlyStale: true });
  const rows = await database.select().from(podcasts);
  return rows
    .filter(podcast => podcast.refreshErrorCode)
    .map(podcast => getFeedErrorMessage(podcast.refreshErrorCode));
}

export const countLoadedSubscriptions = ({ database }) =>
  database.$count(
    podcasts,
    and(
      eq(podcasts.subscribed, true),
      gt(podcasts.lastRefreshedAt, 0),
      eq(podcasts.episodeCount, EPISODES_PER_FEED),
    ),
  );

export const countPlayedPositions = ({ database }) =>
  database.$count(positions, eq(positions.played, true));

export const countEpisodes = ({ database }) => database.$count(episodes);

export async function listQueueTitles({ database }) {
  return (await listQueue(database)).map(episode => episode.title);
}
