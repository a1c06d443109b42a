import { createApi } from '@reduxjs/toolkit/query/react';
import { runServiceQuery } from './runServiceQuery';

/**
 * Queries that can wait for the network. They are apart from `storageApi`,
 * which delays invalidation while any of its own queries is pending.
 */
export const networkApi = createApi({
  reducerPath: 'networkCache',
  baseQuery: runServiceQuery,
  endpoints: builder => ({
    directorySearch: builder.query({
      query:
        text =>
        ({ api }, signal) =>
          api.searchDirectory(text, { signal }),
    }),
  }),
});

export const { useDirectorySearchQuery } = networkApi;
