import { createEmitter } from './createEmitter';

// Each stand-in lists the adapter's interface first and its controls second.

const TOTAL_BYTES = 64e9;
export const DEFAULT_FREE_BYTES = 18.2e9;

export function createClock(initialSkewMs = 0) {
  let skewMs = initialSkewMs;
  return {
    getTime: () => Date.now() + skewMs,

    getSkew: () => skewMs,
    setSkew(nextSkewMs) {
      skewMs = nextSkewMs;
    },
    advance(durationMs) {
      skewMs += durationMs;
    },
  };
}

export function createNetwork(initialState) {
  const { subscribe, emit } = createEmitter();
  let state = { isConnected: true, isWifi: true, ...initialState };
  const getCurrentState = () => ({
    isConnected: state.isConnected,
    isWifi: state.isConnected && state.isWifi,
  });

  return {
    getState: async () => getCurrentState(),
    subscribe,

    getCurrentState,
    isConnected: () => state.isConnected,
    setState(changes) {
      state = { ...state, ...changes };
      emit(getCurrentState());
    },
  };
}

export function createLifecycle(isInitiallyForeground = true) {
  const { subscribe, emit } = createEmitter();
  let isForeground = isInitiallyForeground;
  return {
    isForeground: () => isForeground,
    subscribe,

    setForeground(value) {
      isForeground = value;
      emit(isForeground);
    },
  };
}

export function createDisk(initialFreeBytes = DEFAULT_FREE_BYTES) {
  let freeBytes = initialFreeBytes;
  return {
    getStorageInfo: async () => ({ freeBytes, totalBytes: TOTAL_BYTES }),

    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}

export function createNotifications() {
  const calls = [];
  const recordCall = name => async details => {
    calls.push({ name, ...details });
  };
  return {
    requestPermission: recordCall('requestPermission'),
    showDownloadProgress: recordCall('showDownloadProgress'),
    hideDownloadProgress: recordCall('hideDownloadProgress'),
    showLowStorage: recordCall('showLowStorage'),

    calls,
  };
}

export function createShare() {
  const sharedFiles = [];
  const sharedLinks = [];
  return {
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareLink(link) {
      sharedLinks.push(link);
    },

    sharedFiles,
    sharedLinks,
  };
}

export function createLinks(initialUrl = null) {
  const { subscribe, emit } = createEmitter();
  const openedUrls = [];
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    async openUrl(url) {
      openedUrls.push(url);
    },

    receiveUrl: emit,
    openedUrls,
  };
}

export function createCar() {
  const connection = createEmitter();
  const listChanges = createEmitter();
  const errors = createEmitter();
  const notifiedListIds = [];
  const shownErrors = [];
  return {
    notifyListsChanged(listIds) {
      notifiedListIds.push(listIds);
      listChanges.emit(listIds);
    },
    showError(message) {
      shownErrors.push(message);
      errors.emit(message);
    },
    subscribe: connection.subscribe,

    setConnected: isConnected => connection.emit({ isConnected }),
    subscribeToListChanges: listChanges.subscribe,
    subscribeToErrors: errors.subscribe,
    notifiedListIds,
    shownErrors,
  };
}

/** Returns the shape in which the `documents` adapter delivers a file. */
export function createDocument(name, content) {
  const blob = new Blob([content]);
  return {
    name,
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
  };
}

/** Files that other apps hand over by URI. */
export function createExternalFiles() {
  const documentsByUri = new Map();
  return {
    async openFile(uri) {
      if (!documentsByUri.has(uri)) {
        throw new Error(`No file exists at ${uri}`);
      }
      return documentsByUri.get(uri);
    },

    addFile(uri, { name, content }) {
      documentsByUri.set(uri, createDocument(name, content));
    },
  };
}
