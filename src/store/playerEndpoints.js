import { getFirstQueued } from '../storage/queueItems';
import { defineQuery } from './defineQuery';
import { networkApi } from './networkApi';
import { storageApi } from './storageApi';

export const { useFirstQueuedQuery } = storageApi.injectEndpoints({
  endpoints: builder => ({
    firstQueued: defineQuery(builder, getFirstQueued, ['Episodes']),
  }),
});

export const { useChaptersQuery, useTranscriptQuery } =
  networkApi.injectEndpoints({
    endpoints: builder => ({
      chapters: builder.query({
        query: episodeId => services =>
          services.timedText.getChapters(episodeId),
      }),
      transcript: builder.query({
        query: episodeId => services =>
          services.timedText.getTranscript(episodeId),
      }),
    }),
  });
