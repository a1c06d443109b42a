import { createEmitter } from '../standIns/shared/createEmitter';
import { DEFAULT_FREE_BYTES } from '../standIns/shared/deviceAdapters';

const STORAGE_KEY = 'switches';
const LOW_FREE_BYTES = 300e6;
const DEFAULT_VALUES = {
  isOffline: false,
  isCellular: false,
  isLowStorage: false,
  isBackground: false,
};

/** The simulated device's conditions. All but `isBackground` survive a reload. */
export function createSwitches({ network, files, lifecycle }, initialValues) {
  const { subscribe, emit } = createEmitter();
  let values = DEFAULT_VALUES;

  function set(changes) {
    const previous = values;
    values = { ...values, ...changes };
    const { isBackground, ...storedValues } = values;
    localStorage.setItem(STORAGE_KEY, JSON.stringify(storedValues));

    files.setFreeBytes(
      values.isLowStorage ? LOW_FREE_BYTES : DEFAULT_FREE_BYTES,
    );
    network.setState({
      isConnected: !values.isOffline,
      isWifi: !values.isCellular,
    });
    if (isBackground !== previous.isBackground) {
      lifecycle.setForeground(!isBackground);
    }
    emit();
  }

  set({ ...JSON.parse(localStorage.getItem(STORAGE_KEY)), ...initialValues });
  return { get: () => values, set, subscribe };
}
