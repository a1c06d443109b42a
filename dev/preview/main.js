import { createBrowserPlatform } from '../standIns/createBrowserPlatform';
import { createSwitches } from './createSwitches';
import { readOptions } from './readOptions';

/** Resolves when no other tab has the database open. The lock lasts until this tab closes. */
function acquireDatabaseLock() {
  const root = document.getElementById('root');
  root.dataset.notice =
    'Milepost is open in another tab. Close it to continue here.';
  return new Promise(resolve => {
    navigator.locks.request('database', () => {
      delete root.dataset.notice;
      resolve();
      return new Promise(() => {});
    });
  });
}

async function startPreview() {
  await acquireDatabaseLock();
  const options = readOptions();
  const platform = await createBrowserPlatform(options);
  const switches = createSwitches(platform, options.initialSwitches);
  // The app is imported after the platform has wrapped the network APIs.
  const { startApp } = await import('./startApp');
  await startApp({ platform, switches, options });
}

startPreview();
