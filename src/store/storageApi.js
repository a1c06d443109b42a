import { createApi } from '@reduxjs/toolkit/query/react';
import { runServiceQuery } from './runServiceQuery';

/** The screens' cache of stored data. Services invalidate its tags after a write. */
export const storageApi = createApi({
  reducerPath: 'storage',
  baseQuery: runServiceQuery,
  tagTypes: ['Podcasts', 'Episodes', 'Storage'],
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});
