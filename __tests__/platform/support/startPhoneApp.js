import { addCleanUp } from '../../support/cleanUp';
import { installNativeModules } from './installNativeModules';

// No screen is mounted, and loading the UI again for each process would be slow.
jest.mock('../../../App', () => ({ App: () => null }));

/**
 * Runs index.js as a car or background fetch does, with `installNativeModules`'
 * options. `beforeStarted(native)` runs while the services are still starting.
 */
export async function startPhoneApp({ beforeStarted, ...options } = {}) {
  const native = installNativeModules(options);
  const { services } = require('../../../index');
  addCleanUp(services.stop);
  beforeStarted?.(native);
  await services.start();
  return { ...native, services };
}
