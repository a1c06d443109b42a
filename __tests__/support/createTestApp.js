import { rmSync } from 'node:fs';
import { createTemporaryDirectory } from '../../dev/standIns/createNodePlatform';
import { createServices } from '../../src/createServices';
import { addCleanUp } from './cleanUp';
import { createTestPlatform } from './createTestPlatform';

// No server runs on port 9, and fetch refuses that port without connecting.
const DEFAULT_CONFIG = { serverUrl: 'http://127.0.0.1:9', isAutomotive: false };

function createAppDirectory() {
  const directory = createTemporaryDirectory();
  addCleanUp(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Returns the started services on the Node stand-ins. Other options go to
 * `createNodePlatform`. `beforeStart(app)` runs before `start()`.
 */
export async function createTestApp({
  config,
  directory = createAppDirectory(),
  beforeStart,
  ...platformOptions
} = {}) {
  const platform = createTestPlatform({ directory, ...platformOptions });
  const services = createServices(platform, { ...DEFAULT_CONFIG, ...config });
  const notices = [];
  services.events.on('notice', ({ message }) => notices.push(message));
  let isKilled = false;
  addCleanUp(() => isKilled || services.stop());

  /** Simulates process death: nothing that the services do later is stored. */
  function kill() {
    isKilled = true;
    platform.close();
    // `stop` clears timers. It cannot be awaited, because its writes never settle.
    Object.values(services).forEach(service => service?.stop?.());
  }

  async function restart(options) {
    if (!isKilled) {
      kill();
    }
    return createTestApp({
      config,
      directory,
      clockSkewMs: platform.clock.getSkew(),
      networkState: platform.network.getCurrentState(),
      freeBytes: (await platform.files.getStorageInfo()).freeBytes,
      ...options,
    });
  }

  const app = { ...services, notices, kill, restart };
  await beforeStart?.(app);
  await services.start();
  return app;
}
