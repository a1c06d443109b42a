import { waitUntil } from '../support/waitUntil';
import { installNativeModules } from './support/installNativeModules';

function registerRefresh() {
  const native = installNativeModules();
  const services = { runBackgroundRefresh: jest.fn(), reportError: jest.fn() };
  require('../../src/platform/registerBackgroundRefresh').registerBackgroundRefresh(
    services,
  );
  return { ...native, services, fetchModule: native.modules.RNBackgroundFetch };
}

test('the task runs every two hours, also after termination and reboot', () => {
  const { fetchModule } = registerRefresh();
  expect(fetchModule.configure.mock.calls[0][0]).toMatchObject({
    minimumFetchInterval: 120,
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('a fetch event refreshes with a deadline under 30 s', async () => {
  const { emit, services, fetchModule } = registerRefresh();
  emit('fetch', { taskId: 'task', timeout: false });
  await waitUntil(() => fetchModule.finish.mock.calls.length);
  const [{ deadlineAt }] = services.runBackgroundRefresh.mock.calls[0];
  expect(deadlineAt - Date.now()).toBeLessThan(30000);
});

test('a failed headless refresh still finishes its task', async () => {
  const { runHeadlessTask, services, fetchModule } = registerRefresh();
  services.runBackgroundRefresh.mockRejectedValue(new Error('Disk is full'));
  await runHeadlessTask('BackgroundFetch', { taskId: 'task', timeout: false });
  expect(fetchModule.finish.mock.calls).toEqual([['task']]);
});

test('a headless timeout finishes its task without a refresh', async () => {
  const { runHeadlessTask, services, fetchModule } = registerRefresh();
  await runHeadlessTask('BackgroundFetch', { taskId: 'task', timeout: true });
  expect(fetchModule.finish.mock.calls).toEqual([['task']]);
  expect(services.runBackgroundRefresh).not.toHaveBeenCalled();
});
