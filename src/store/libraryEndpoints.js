import {
  countNewEpisodes,
  EPISODE_PAGE_SIZE,
  getLatestInProgress,
  listLibraryEpisodes,
  listPodcastEpisodes,
} from '../storage/episodeLists';
import { getEpisodeDetails } from '../storage/episodeSummaries';
import { listSubscribedPodcasts } from '../storage/podcastLists';
import { findPodcast, getPodcast } from '../storage/podcasts';
import { searchLibrary } from '../storage/titleSearch';
import { defineQuery } from './defineQuery';
import { storageApi } from './storageApi';

function getNextCursor(page) {
  if (page.length < EPISODE_PAGE_SIZE) {
    return undefined;
  }
  const { sortValue, id } = page.at(-1);
  return { sortValue, id };
}

const definePagedQuery = (builder, listEpisodes) =>
  builder.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: false,
      getNextPageParam: getNextCursor,
    },
    query:
      ({ queryArg, pageParam }) =>
      ({ database }) =>
        listEpisodes(database, { ...queryArg, cursor: pageParam }),
    providesTags: ['Episodes'],
  });

export const libraryApi = storageApi.injectEndpoints({
  endpoints: builder => ({
    subscribedPodcasts: defineQuery(builder, listSubscribedPodcasts, [
      'Podcasts',
    ]),
    podcast: defineQuery(builder, getPodcast, ['Podcasts']),
    podcastByFeedUrl: defineQuery(builder, findPodcast, ['Podcasts']),
    episode: defineQuery(builder, getEpisodeDetails, ['Episodes']),
    newEpisodeCount: defineQuery(builder, countNewEpisodes, ['Episodes']),
    latestInProgress: defineQuery(builder, getLatestInProgress, ['Episodes']),
    librarySearch: defineQuery(builder, searchLibrary, [
      'Podcasts',
      'Episodes',
    ]),
    podcastEpisodes: definePagedQuery(builder, listPodcastEpisodes),
    libraryEpisodes: definePagedQuery(builder, listLibraryEpisodes),
  }),
});

export const {
  useSubscribedPodcastsQuery,
  usePodcastQuery,
  usePodcastByFeedUrlQuery,
  useEpisodeQuery,
  useNewEpisodeCountQuery,
  useLatestInProgressQuery,
  useLibrarySearchQuery,
  usePodcastEpisodesInfiniteQuery,
  useLibraryEpisodesInfiniteQuery,
} = libraryApi;
