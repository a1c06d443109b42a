import { configureStore, createSlice } from '@reduxjs/toolkit';
import { INITIAL_DOWNLOADS_STATE } from '../downloads/createDownloadService';
import { INITIAL_REFRESH_STATE } from '../feeds/createFeedService';
import { INITIAL_IMPORT_STATE } from '../opml/createOpmlService';
import { INITIAL_PLAYBACK_STATE } from '../playback/createPlaybackService';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { INITIAL_ACCOUNT_STATE } from '../sync/createAccountService';
import { INITIAL_SYNC_STATE } from '../sync/createSyncService';
import { INITIAL_NETWORK_STATE } from '../utils/createNetworkMonitor';
import { networkApi } from './networkApi';
import { storageApi } from './storageApi';

/** A slice mirrors the live state of one service, which is its only writer. */
const createServiceSlice = (name, initialState) =>
  createSlice({
    name,
    initialState,
    reducers: { changed: (state, action) => ({ ...state, ...action.payload }) },
  });

export const slices = {
  account: createServiceSlice('account', INITIAL_ACCOUNT_STATE),
  downloads: createServiceSlice('downloads', INITIAL_DOWNLOADS_STATE),
  network: createServiceSlice('network', INITIAL_NETWORK_STATE),
  opmlImport: createServiceSlice('opmlImport', INITIAL_IMPORT_STATE),
  playback: createServiceSlice('playback', INITIAL_PLAYBACK_STATE),
  refresh: createServiceSlice('refresh', INITIAL_REFRESH_STATE),
  settings: createServiceSlice('settings', DEFAULT_SETTINGS),
  sync: createServiceSlice('sync', INITIAL_SYNC_STATE),
};

export function createStore(services) {
  const reducers = [...Object.values(slices), storageApi, networkApi].map(
    slice => [slice.reducerPath, slice.reducer],
  );
  return configureStore({
    reducer: Object.fromEntries(reducers),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(storageApi.middleware, networkApi.middleware),
  });
}
