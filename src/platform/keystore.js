import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Readable in the car with the phone locked, and never part of a backup. */
const STORAGE_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keystore = {
  async get(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },

  async set(key, value) {
    await setGenericPassword(key, value, { service: key, ...STORAGE_OPTIONS });
  },

  async remove(key) {
    await resetGenericPassword({ service: key });
  },
};
