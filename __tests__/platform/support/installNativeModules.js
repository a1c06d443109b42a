/* eslint-disable @react-native/no-deep-imports */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSqliteDriver } from '../../../dev/standIns/node/createSqliteDriver';
import { addCleanUp } from '../../support/cleanUp';
import { createCarPlayMock } from './createCarPlayMock';
import { createFileSystemMock } from './createFileSystemMock';
import { createNetworkingMock } from './createNetworkingMock';
import { createSmallModuleMocks } from './createSmallModuleMocks';
import { createTrackPlayerMock } from './createTrackPlayerMock';

export const WIFI = {
  type: 'wifi',
  isConnected: true,
  details: { isConnectionExpensive: false },
};
export const OFFLINE = { type: 'none', isConnected: false, details: null };

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'milepost-phone-'));
  addCleanUp(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** The object that op-sqlite installs through JSI, here backed by real SQLite. */
const createSqliteProxy = () => ({
  open({ name, location }) {
    const driver = createSqliteDriver(`${location}/${name}`);
    addCleanUp(driver.close);
    return {
      executeRaw: async (sql, params) => ({
        rawRows: await driver.executeSql(sql, params),
      }),
    };
  },
});

/** Replaces the preset's inert AppState and Linking with ones that follow native events. */
function connectCoreModules({ AppState, Linking }, { appState, subscribe }) {
  AppState.currentState = appState;
  subscribe('appStateDidChange', state => (AppState.currentState = state));
  AppState.addEventListener.mockImplementation((type, listener) =>
    subscribe('appStateDidChange', listener),
  );
  Linking.addEventListener.mockImplementation(subscribe);
}

/**
 * Simulates a new process: resets the module registry and mocks only the native
 * modules. Load the code under test with `require` afterwards.
 * Pass an earlier result's `directory` to keep its files and database.
 */
export function installNativeModules({
  os = 'android',
  isAutomotive = false,
  isCarPlayConnected = false,
  appState = 'background',
  networkState = WIFI,
  directory = createTemporaryDirectory(),
} = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    reactNative;
  const emit = (name, payload) => DeviceEventEmitter.emit(name, payload);
  const subscribe = (name, listener) =>
    DeviceEventEmitter.addListener(name, listener);

  const trackPlayer = createTrackPlayerMock({ os, emit });
  const fileSystem = createFileSystemMock({ os, directory, subscribe });
  const carPlay = createCarPlayMock({ emit, isConnected: isCarPlayConnected });
  Object.assign(NativeModules, {
    ...createSmallModuleMocks({ isAutomotive, networkState }),
    Networking: createNetworkingMock({ emit }).module,
    ReactNativeFs: fileSystem.module,
    RNCarPlay: os === 'ios' ? carPlay.module : undefined,
    TrackPlayer: trackPlayer.module,
  });
  Platform.OS = os;
  Platform.select = values => values[os] ?? values.native ?? values.default;
  global.__OPSQLiteProxy = createSqliteProxy();
  global.XMLHttpRequest =
    require('react-native/Libraries/Network/XMLHttpRequest').default;
  connectCoreModules(reactNative, { appState, subscribe });

  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

  return {
    modules: NativeModules,
    carPlay,
    directory,
    fileSystem,
    trackPlayer,
    /** Sends a native event, such as 'remote-next' or 'carConnectionChanged'. */
    emit,
    runHeadlessTask: (name, data) => headlessTasks.get(name)()(data),
  };
}
