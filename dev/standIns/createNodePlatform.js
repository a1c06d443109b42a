import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFileKeystore } from './node/createFileKeystore';
import { createNodeFiles } from './node/createNodeFiles';
import { createSimulatedPlayer } from './node/createSimulatedPlayer';
import { createSqliteDriver } from './node/createSqliteDriver';
import { fetchWithRedirects } from './node/fetchWithRedirects';
import { createConnection } from './shared/createConnection';
import { createHttpClient } from './shared/createHttpClient';
import * as device from './shared/deviceAdapters';
import { isLoopbackUrl } from './shared/isLoopbackUrl.mjs';

export const createTemporaryDirectory = () =>
  fs.mkdtempSync(join(tmpdir(), 'milepost-'));

function createDocuments() {
  let pickedFile = null;
  return {
    pickFile: async () => pickedFile,
    ...device.createExternalFiles(),

    /** `file` is `{name, content}`, or null for a cancelled picker. */
    setPickedFile(file) {
      pickedFile = file && device.createDocument(file.name, file.content);
    },
  };
}

/**
 * Once `isClosed()` is true, the asynchronous methods of `adapter` have no
 * effect and never settle, so their callers stop as in a terminated process.
 */
function suspendWhenClosed(adapter, methodNames, isClosed) {
  const suspendIfClosed = () => isClosed() && new Promise(() => {});
  for (const name of methodNames) {
    const method = adapter[name];
    adapter[name] = (...args) =>
      suspendIfClosed() || method(...args).finally(suspendIfClosed);
  }
}

/** Calls `intercept(name, args)` before each method, which rejects if it throws. */
function interceptMethods(adapter, methodNames, intercept) {
  for (const name of methodNames) {
    const method = adapter[name];
    adapter[name] = (...args) => {
      try {
        intercept(name, args);
      } catch (error) {
        return Promise.reject(error);
      }
      return method(...args);
    };
  }
}

const STORAGE_METHODS = {
  database: ['executeSql'],
  files: ['move', 'remove', 'writeText', 'download'],
  keystore: ['set', 'remove'],
};

/**
 * Every platform adapter, for Jest and benchmarks. Without `directory`, the
 * data goes to a temporary directory that `close()` removes.
 */
export function createNodePlatform(options = {}) {
  const directory = options.directory ?? createTemporaryDirectory();
  fs.mkdirSync(directory, { recursive: true });
  const clock = device.createClock(options.clockSkewMs);
  const network = device.createNetwork(options.networkState);
  const requestedUrls = [];
  let isClosed = false;
  let storageInterceptor = null;

  function checkUrl(url) {
    requestedUrls.push(url);
    if (!isLoopbackUrl(url)) {
      throw new TypeError(`Failed to fetch ${url}: the host is not loopback`);
    }
  }

  const { fetchResource, abortAll } = createConnection(network, (url, init) =>
    isClosed ? new Promise(() => {}) : fetchWithRedirects(url, init, checkUrl),
  );

  const platform = {
    database: createSqliteDriver(
      options.databasePath ?? join(directory, 'milepost.db'),
    ),
    getTime: clock.getTime,
    http: createHttpClient(fetchResource),
    player: createSimulatedPlayer({ clock, network }),
    files: {
      ...createNodeFiles(join(directory, 'files'), fetchResource),
      ...device.createDisk(options.freeBytes),
    },
    keystore: createFileKeystore(join(directory, 'keystore.json')),
    network,
    lifecycle: device.createLifecycle(options.isForeground),
    notifications: device.createNotifications(),
    share: device.createShare(),
    documents: createDocuments(),
    links: device.createLinks(options.initialUrl),
    car: device.createCar(),
    Image: () => null,

    clock,
    directory,
    requestedUrls,

    /**
     * Calls `interceptor(methodName, args)` before each SQL statement, file
     * change and keystore change. Throwing fails that operation; null removes it.
     */
    interceptStorage(interceptor) {
      storageInterceptor = interceptor;
    },

    close() {
      isClosed = true;
      abortAll();
      platform.player.close();
      platform.database.close();
      if (!options.directory) {
        fs.rmSync(directory, { recursive: true, force: true });
      }
    },
  };

  for (const [name, methodNames] of Object.entries(STORAGE_METHODS)) {
    suspendWhenClosed(platform[name], methodNames, () => isClosed);
    interceptMethods(platform[name], methodNames, (methodName, args) =>
      storageInterceptor?.(methodName, args),
    );
  }
  return platform;
}
