import { listCarPodcasts, listFinishedDownloads } from '../storage/carLists';
import {
  listLibraryEpisodes,
  listPodcastEpisodes,
} from '../storage/episodeLists';
import { getEpisodeDetails } from '../storage/episodeSummaries';
import { getPodcast } from '../storage/podcasts';
import { listQueue } from '../storage/queueItems';
import {
  createDatedItem,
  createListItem,
  createTabItem,
  PODCAST_LIST_PREFIX,
} from './carItems';

// Each builder returns the content of one list file.

/** Cars shorten lists while driving, and both tabs are rebuilt on every pause. */
export const MAX_TAB_EPISODES = 100;

const TAB_TITLES = {
  subscriptions: 'Subscriptions',
  queue: 'Queue',
  downloads: 'Downloads',
};

export const buildRoot = () => ({
  title: 'Milepost',
  emptyMessage: '',
  items: Object.entries(TAB_TITLES).map(([id, title]) =>
    createListItem(id, { title }),
  ),
});

export async function buildSubscriptions({ database, config }) {
  const podcasts = await listCarPodcasts(database);
  return {
    title: TAB_TITLES.subscriptions,
    emptyMessage: config.isAutomotive
      ? 'Add podcasts in Settings when parked.'
      : 'No podcasts yet.',
    items: podcasts.map(podcast =>
      createListItem(PODCAST_LIST_PREFIX + podcast.id, podcast),
    ),
  };
}

function createTabItems({ network, playback }, episodes) {
  const { isConnected } = network.get();
  const loadedId = playback.getLoadedEpisodeId();
  return episodes.map(episode =>
    createTabItem(episode, { isConnected, isLoaded: episode.id === loadedId }),
  );
}

/** The queue does not sync, so a built-in system falls back to positions, which do. */
async function listUpcomingEpisodes({ database, config }) {
  const queued = await listQueue(database).limit(MAX_TAB_EPISODES);
  return queued.length === 0 && config.isAutomotive
    ? listLibraryEpisodes(database, { listName: 'inProgress' })
    : queued;
}

/** The loaded episode comes first, so that one tap resumes it after a cold start. */
export async function buildQueue(context) {
  const loadedId = context.playback.getLoadedEpisodeId();
  const loaded =
    loadedId && (await getEpisodeDetails(context.database, loadedId));
  const upcoming = await listUpcomingEpisodes(context);
  const episodes = [loaded, ...upcoming.filter(({ id }) => id !== loadedId)];
  return {
    title: TAB_TITLES.queue,
    emptyMessage: 'Queue is empty.',
    items: createTabItems(context, episodes.filter(Boolean)),
  };
}

export async function buildDownloads(context) {
  const { database } = context;
  const episodes = await listFinishedDownloads(database, MAX_TAB_EPISODES);
  return {
    title: TAB_TITLES.downloads,
    emptyMessage: 'No downloads.',
    items: createTabItems(context, episodes),
  };
}

function getNoEpisodesMessage({ lastRefreshedAt, refreshErrorCode }) {
  if (refreshErrorCode && refreshErrorCode !== 'offline') {
    return "Couldn't update this podcast.";
  }
  return lastRefreshedAt
    ? 'No episodes yet.'
    : "Episodes load when you're online.";
}

/** Returns the latest 50 episodes, or null for a podcast that is not subscribed. */
export async function buildPodcastList({ database }, listId) {
  const podcastId = listId.slice(PODCAST_LIST_PREFIX.length);
  const podcast = await getPodcast(database, podcastId);
  if (!podcast?.subscribed) {
    return null;
  }
  const episodes = await listPodcastEpisodes(database, { podcastId });
  return {
    title: podcast.title,
    emptyMessage: episodes.length === 0 ? getNoEpisodesMessage(podcast) : '',
    items: episodes.map(createDatedItem),
  };
}
