import { createApi } from '@reduxjs/toolkit/query/react';
import { getUserMessage } from '../utils/errors';

/** Runs an endpoint's `query` result, a function of the services. */
async function runServiceQuery(readData, { extra: services, signal }) {
  try {
    return { data: await readData(services, signal) };
  } catch (error) {
    return { error: { code: error.code, userMessage: getUserMessage(error) } };
  }
}

/**
 * The screens' cache of stored data. Each endpoint is declared as
 * `query: argument => services => promise`, and services invalidate its tags.
 */
export const storageApi = createApi({
  reducerPath: 'storage',
  baseQuery: runServiceQuery,
  tagTypes: ['Podcasts', 'Episodes', 'Storage'],
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});
