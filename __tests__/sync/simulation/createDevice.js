import axios from 'axios';
import mitt from 'mitt';
import { createSqliteDriver } from '../../../dev/standIns/node/createSqliteDriver';
import {
  createClock as createDeviceClock,
  createLifecycle,
  createNetwork,
} from '../../../dev/standIns/shared/deviceAdapters';
import { createApiClient } from '../../../src/api/createApiClient';
import { createDatabase } from '../../../src/storage/createDatabase';
import { createAccountService } from '../../../src/sync/createAccountService';
import { createClock } from '../../../src/sync/createClock';
import { createSyncService } from '../../../src/sync/createSyncService';
import { createNetworkMonitor } from '../../../src/utils/createNetworkMonitor';
import { createTransport } from './createTransport';

const SERVICE_FACTORIES = {
  network: createNetworkMonitor,
  clock: createClock,
  account: createAccountService,
  sync: createSyncService,
};

function createMemoryKeystore() {
  const values = new Map();
  return {
    get: async key => values.get(key) ?? null,
    set: async (key, value) => values.set(key, value),
    remove: async key => values.delete(key),
  };
}

/** The real sync services on an in-memory SQLite database that survives restarts. */
export function createDevice(backend) {
  const driver = createSqliteDriver(':memory:');
  const platform = {
    ...createDeviceClock(),
    keystore: createMemoryKeystore(),
    network: createNetwork(),
    // In the background, the device opens no socket.
    lifecycle: createLifecycle(false),
  };
  const transport = createTransport(backend, platform.network.isConnected);
  let connection;

  function openDatabase() {
    const current = { remainingStatements: Infinity };
    connection = current;
    return createDatabase({
      executeSql: (sql, params) =>
        current.remainingStatements-- > 0
          ? driver.executeSql(sql, params)
          : new Promise(() => {}),
    });
  }

  const device = {
    platform,
    transport,

    async start() {
      axios.defaults.adapter = transport.adapter;
      const services = {
        platform,
        database: openDatabase(),
        api: createApiClient({ serverUrl: 'http://127.0.0.1' }),
        events: mitt(),
        invalidateTags: jest.fn(),
        reportError: jest.fn(),
      };
      device.services = services;
      device.state = {};
      for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
        const state = (device.state[name] = {});
        const publishState = changes => Object.assign(state, changes);
        services[name] = createService({ ...services, publishState });
        await services[name].start();
      }
    },

    /** The process stops making progress after `count` more SQL statements. */
    limitStatements(count) {
      connection.remainingStatements = count;
    },

    async kill() {
      device.limitStatements(0);
      Object.keys(SERVICE_FACTORIES).forEach(name =>
        device.services[name].stop?.(),
      );
      // Fails when no transaction is open.
      await driver.executeSql('ROLLBACK').catch(() => {});
    },

    close: driver.close,
  };
  return device;
}
