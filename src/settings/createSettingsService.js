import { Mutex } from 'async-mutex';
import { getValue, setValue } from '../storage/keyValues';
import { DEFAULT_SETTINGS, settingsSchema } from './settingsSchema';

const STORAGE_KEY = 'settings';

export function createSettingsService({ database, events, publishState }) {
  const mutex = new Mutex();
  let current = DEFAULT_SETTINGS;

  return {
    async start() {
      current = { ...current, ...(await getValue(database, STORAGE_KEY)) };
      publishState(current);
    },

    get: () => current,

    update: changes =>
      mutex.runExclusive(async () => {
        const updated = settingsSchema.parse({ ...current, ...changes });
        await setValue(database, STORAGE_KEY, updated);
        current = updated;
        publishState(current);
        events.emit('settingsChanged', changes);
      }),
  };
}
