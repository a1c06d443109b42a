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
  beforeStarted?.(native);
  await services.start();
  // Registered after the database opened, so that it runs before the database closes.
  addCleanUp(services.stop);
  return { ...native, services };
}
