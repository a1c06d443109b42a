import { listDownloads } from '../storage/downloads';
import { defineQuery } from './defineQuery';
import { storageApi } from './storageApi';

export const { useDownloadsQuery, useStorageInfoQuery } =
  storageApi.injectEndpoints({
    endpoints: builder => ({
      downloads: defineQuery(builder, listDownloads, ['Episodes']),
      storageInfo: builder.query({
        query: () => services => services.platform.files.getStorageInfo(),
        providesTags: ['Storage'],
      }),
    }),
  });
