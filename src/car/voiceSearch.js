import { getEpisodeToContinue } from '../storage/carLists';
import {
  getLatestInProgress,
  listLibraryEpisodes,
} from '../storage/episodeLists';
import { getFirstQueued } from '../storage/queueItems';
import { searchLibrary } from '../storage/titleSearch';
import { createCarError } from './carErrors';

/** Words around a spoken title, as in "the latest episode of the … podcast". */
const FILLER_PATTERN =
  /^(the )?((latest|newest|next) )?(episode (of|from) )?(the )?|( podcast| show)$/gi;

/** Speech has no case, accents or punctuation. */
const normalizeTitle = text =>
  text
    .normalize('NFD')
    .replace(/[\p{M}\p{P}\s]/gu, '')
    .toLowerCase();

/** Ranks an exact title above a partial one, and then a podcast above an episode. */
async function findMatch(database, searchText) {
  const { podcasts, episodes } = await searchLibrary(database, searchText);
  const matches = [
    ...podcasts.map(({ id, title }) => ({ title, podcastId: id })),
    ...episodes.map(({ id, title }) => ({ title, episodeId: id })),
  ];
  const spokenTitle = normalizeTitle(searchText);
  return (
    matches.find(({ title }) => normalizeTitle(title) === spokenTitle) ??
    matches[0]
  );
}

/** Returns the id of the episode that "play <query>" asks for. */
export async function findSpokenEpisodeId({ database, network, sync }, query) {
  const match =
    (await findMatch(database, query)) ??
    (await findMatch(database, query.replace(FILLER_PATTERN, '')));
  if (!match) {
    throw createCarError('noMatch');
  }
  if (match.episodeId) {
    return match.episodeId;
  }
  // Another device may have started or finished one of the podcast's episodes.
  await sync.pullBeforeResume();
  const episode = await getEpisodeToContinue(
    database,
    match.podcastId,
    !network.get().isConnected,
  );
  if (!episode) {
    throw createCarError('allPlayed');
  }
  return episode.id;
}

/** Returns the id of the episode that an empty query resumes or starts. */
export async function findResumeEpisodeId(context) {
  const { database, network, playback, sync } = context;
  if (playback.getLoadedEpisodeId() !== null) {
    return playback.getLoadedEpisodeId();
  }
  await sync.pullBeforeResume();
  const isDownloadRequired = !network.get().isConnected;
  const episode =
    (await getFirstQueued(database, { isDownloadRequired })) ??
    (await getLatestInProgress(database)) ??
    (await listLibraryEpisodes(database, { listName: 'new' }))[0];
  if (!episode) {
    throw createCarError('nothingToResume');
  }
  return episode.id;
}
