import { NativeModules, Platform } from 'react-native';

const DEVELOPMENT_SERVER_URL = 'http://localhost:8000';

/** Babel inlines MILEPOST_SERVER_URL, and refuses a release bundle without it. */
export function getConfig() {
  return {
    serverUrl: process.env.MILEPOST_SERVER_URL || DEVELOPMENT_SERVER_URL,
    isAutomotive:
      Platform.OS === 'android' &&
      NativeModules.CarConnection.getConstants().isAutomotive,
  };
}
