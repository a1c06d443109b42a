import { getRetryDelay } from '../../src/sync/createSyncEngine';
import { addCleanUp } from '../support/cleanUp';
import { waitUntil } from '../support/waitUntil';
import {
  createKey,
  createSignedInApp,
  getAccountState,
  getSyncState,
  listUploadedPositions,
  readPosition,
  startTestSyncServer,
  storePosition,
  waitUntilIdle,
} from './support/syncApps';

const KEY = createKey(1);

let server;
let app;
beforeEach(async () => {
  server = await startTestSyncServer();
  app = await createSignedInApp(server);
});

function useFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'performance'],
  });
  addCleanUp(jest.useRealTimers);
}

async function savePosition(positionSec, source) {
  await storePosition(app, KEY, positionSec);
  app.events.emit('positionsChanged', { episodeKeys: [KEY], source });
}

async function waitForUploads() {
  await waitUntil(() => listUploadedPositions(server).length > 0);
  return listUploadedPositions(server);
}

describe('uploads', () => {
  test('progress every 5 s is sent once per 30 s', async () => {
    useFakeTimeouts();
    await app.sync.flush();
    for (let positionSec = 0; positionSec < 60; positionSec += 5) {
      await savePosition(positionSec, 'progress');
      await jest.advanceTimersByTimeAsync(5000);
      await waitUntilIdle(app);
    }
    expect(listUploadedPositions(server)).toEqual([25, 55]);
  });

  test('a pause is sent without waiting for the throttle', async () => {
    await savePosition(60, 'pause');
    expect(await waitForUploads()).toEqual([60]);
  });

  test('backgrounding sends throttled progress', async () => {
    await savePosition(60, 'progress');
    app.platform.lifecycle.setForeground(false);
    expect(await waitForUploads()).toEqual([60]);
  });

  test('a pull does not send throttled progress', async () => {
    await savePosition(60, 'progress');
    await app.sync.pull();
    expect(listUploadedPositions(server)).toEqual([]);
  });

  test('an offline pause is counted as pending, and sent on reconnection', async () => {
    app.platform.network.setState({ isConnected: false });
    await savePosition(60, 'pause');
    await waitUntil(() => getSyncState(app).pendingCount === 1);
    app.platform.network.setState({ isConnected: true });
    expect(await waitForUploads()).toEqual([60]);
  });

  test('a failed sync is retried within 2 s', async () => {
    useFakeTimeouts();
    server.setSwitches({ isOffline: true });
    await storePosition(app, KEY, 60);
    await app.sync.flush();
    server.setSwitches({ isOffline: false });
    await jest.advanceTimersByTimeAsync(2000);
    expect(await waitForUploads()).toEqual([60]);
  });

  test('a response that takes more than 10 s fails the sync', async () => {
    useFakeTimeouts();
    server.requests.length = 0;
    server.setSwitches({ delayMs: 60000 });
    const sync = app.sync.flush();
    await waitUntil(() => server.requests.length > 0);
    await jest.advanceTimersByTimeAsync(10000);
    await sync;
    expect(getSyncState(app).errorMessage).toMatch("Couldn't reach the server");
  });

  test.each([
    [1, 2000],
    [2, 4000],
    [5, 32000],
    [2000, 300000],
  ])('failure %i waits 75 to 100% of %i ms', (failureCount, maxDelayMs) => {
    const delayMs = getRetryDelay(failureCount);
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs * 0.75);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });
});

describe('pullBeforeResume', () => {
  test("stores another device's position", async () => {
    const other = await createSignedInApp(server);
    await storePosition(other, KEY, 750);
    await other.sync.flush();
    await app.sync.pullBeforeResume();
    expect((await readPosition(app.database, KEY)).positionSec).toBe(750);
  });

  test('resolves after 2 s while the pull is still waiting', async () => {
    useFakeTimeouts();
    server.setSwitches({ delayMs: 60000 });
    const resume = app.sync.pullBeforeResume();
    await jest.advanceTimersByTimeAsync(2000);
    await resume;
    expect(getSyncState(app).isSyncing).toBe(true);
  });
});

describe('live updates', () => {
  const waitForSocketCount = count =>
    waitUntil(() => server.countSockets() === count);

  beforeEach(async () => {
    const pullCount = server.requests.length;
    app.platform.lifecycle.setForeground(true);
    await waitForSocketCount(1);
    // One pull for foregrounding, and one for the connection.
    await waitUntil(() => server.requests.length === pullCount + 2);
    await waitUntilIdle(app);
  });

  test("deliver another device's position without a local trigger", async () => {
    const other = await createSignedInApp(server);
    await storePosition(other, KEY, 750);
    await other.sync.flush();
    const position = await waitUntil(() => readPosition(app.database, KEY));
    expect(position).toMatchObject({ positionSec: 750, isRemote: true });
  });

  test('make the pull before a resume unnecessary', async () => {
    server.requests.length = 0;
    await app.sync.pullBeforeResume();
    expect(server.requests).toEqual([]);
  });

  test('close in the background, and open there while playing', async () => {
    app.platform.lifecycle.setForeground(false);
    await waitForSocketCount(0);
    app.events.emit('playbackChanged', { episodeId: null, isPlaying: true });
    expect(await waitForSocketCount(1)).toBe(true);
  });

  test('close on sign-out while the server cannot revoke the token', async () => {
    jest.spyOn(app.api, 'logOut').mockRejectedValue(new Error('unreachable'));
    await app.account.signOut();
    expect(await waitForSocketCount(0)).toBe(true);
  });

  test('sign the device out when another device deletes the account', async () => {
    const other = await createSignedInApp(server);
    await other.account.deleteAccount();
    await waitUntil(() => app.notices.length > 0);
    expect(getAccountState(app).status).toBe('expired');
  });

  test('show no sign-out notice on the device that deletes the account', async () => {
    server.setSwitches({ delayMs: 100 });
    await app.account.deleteAccount();
    expect([getAccountState(app).status, app.notices]).toEqual([
      'signedOut',
      [],
    ]);
  });
});
