import { capture, captureText } from './capture';

/** Empties the screens' cache, so that they query the database again. */
const resetCache = device =>
  device.evaluate(({ services }) => {
    services.store.dispatch({ type: 'storage/resetApiState' });
  });

/** Captures the current screen while the database is busy, and while it fails. */
export async function captureStorageStates(device, name) {
  await device.evaluate(({ services }) => {
    services.database.transaction(
      () => new Promise(resolve => (window.endTransaction = resolve)),
    );
  });
  await resetCache(device);
  await capture(device, `${name}-loading`);
  await device.evaluate(() => window.endTransaction());

  await device.evaluate(({ services }) => {
    services.database.select = () => {
      throw new Error('disk I/O error');
    };
  });
  await resetCache(device);
  await captureText(device, `${name}-error`, "Couldn't load this");
  await device.evaluate(({ services }) => delete services.database.select);
  await resetCache(device);
}
