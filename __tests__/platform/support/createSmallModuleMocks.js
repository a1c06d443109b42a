import { createNativeModule } from './createNativeModule';

const resolveTo = value => jest.fn(async () => value);

function createKeychainMock() {
  const entries = new Map();
  return {
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) =>
        entries.set(service, { username, password }),
    ),
    getGenericPasswordForOptions: async ({ service }) =>
      entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      entries.delete(service),
  };
}

const createNotifeeMock = () =>
  createNativeModule({
    ANDROID_API_LEVEL: 36,
    createChannel: resolveTo(null),
    displayNotification: resolveTo(null),
    requestPermission: resolveTo({ authorizationStatus: 1 }),
    stopForegroundService: resolveTo(null),
  });

/** The modules that need no state of their own, by native module name. */
export const createSmallModuleMocks = ({ isAutomotive, networkState }) => ({
  CarConnection: {
    getConstants: () => ({ isAutomotive }),
    startObserving: jest.fn(),
  },
  FastImageViewModule: {},
  NotifeeApiModule: createNotifeeMock(),
  OPSQLite: { getConstants: () => ({}) },
  RNBackgroundFetch: createNativeModule({
    configure: resolveTo(2),
    finish: jest.fn(),
  }),
  RNCNetInfo: createNativeModule({
    configure: jest.fn(),
    getCurrentState: resolveTo(networkState),
  }),
  RNDocumentPicker: { pick: jest.fn() },
  RNKeychainManager: createKeychainMock(),
  RNShare: {
    getConstants: () => ({}),
    isBase64File: resolveTo(false),
    open: resolveTo({ success: true }),
  },
});
