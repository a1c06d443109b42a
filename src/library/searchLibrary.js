import { listSubscribedPodcasts } from '../storage/podcastLists';
import { searchEpisodes } from '../storage/titleSearch';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const foldText = text =>
  text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();

/** Finds subscribed podcasts and their episodes that contain every word, in any case or accent. */
export async function searchLibrary(database, searchText) {
  const words = foldText(searchText).split(/\s+/);
  const podcasts = await listSubscribedPodcasts(database);
  return {
    podcasts: podcasts.filter(podcast => {
      const text = foldText(`${podcast.title} ${podcast.author}`);
      return words.every(word => text.includes(word));
    }),
    episodes: await searchEpisodes(database, searchText),
  };
}
