import { writePositions } from '../../src/storage/positions';
import { positions } from '../../src/storage/schema';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import {
  createGuestApp,
  createKey,
  createSignedInApp,
  CREDENTIALS,
  getSyncState,
  listUploadedPositions,
  readPosition,
  signIn,
  startTestSyncServer,
  storePosition,
} from './support/syncApps';

const KEY = createKey(1);
const DAY_MS = 86400000;
const INVALID_POSITION_SEC = 2 ** 31;

let server;
beforeEach(async () => {
  server = await startTestSyncServer();
});

async function readSyncedPosition(episodeKey) {
  const { database } = await createSignedInApp(server);
  return readPosition(database, episodeKey);
}

test('2,500 positions reach a second device', async () => {
  const first = await createGuestApp(server);
  const changes = Array.from({ length: 2500 }, (_, index) => ({
    episodeKey: createKey(index),
    positionSec: index,
    played: false,
  }));
  await first.database.transaction(tx =>
    writePositions(tx, changes, Date.now()),
  );
  await signIn(first);
  const second = await createSignedInApp(server);
  expect(await second.database.$count(positions)).toBe(2500);
});

test('a position saved during its upload is uploaded too', async () => {
  const app = await createSignedInApp(server);
  await storePosition(app, KEY, 60);
  server.setSwitches({ delayMs: 200 });
  const upload = app.sync.flush();
  await waitUntil(() => listUploadedPositions(server).length > 0);
  await storePosition(app, KEY, 65);
  await upload;
  await app.sync.flush();
  expect(listUploadedPositions(server)).toEqual([60, 65]);
});

test('signing in again uploads nothing that the server has', async () => {
  const app = await createSignedInApp(server);
  await storePosition(app, KEY, 60);
  await app.sync.flush();
  await app.account.signOut();
  await signIn(app);
  expect(listUploadedPositions(server)).toEqual([60]);
});

test("a guest's position from a clock one day ahead is lowered and uploaded", async () => {
  const app = await createGuestApp(server, { clockSkewMs: DAY_MS });
  await storePosition(app, KEY, 60);
  await signIn(app);
  const { updatedAt } = await readSyncedPosition(KEY);
  expect(updatedAt).toBeLessThanOrEqual(Date.now() + 60000);
  expect((await readPosition(app.database, KEY)).updatedAt).toBe(updatedAt);
});

test('a later position wins from a restarted device whose clock is one day behind', async () => {
  let slow = await createSignedInApp(server, { clockSkewMs: -DAY_MS });
  const other = await createSignedInApp(server);
  await storePosition(other, KEY, 600);
  await other.sync.flush();
  server.setSwitches({ isOffline: true });
  slow = await slow.restart({ isForeground: false });
  slow.platform.clock.advance(5000);
  await storePosition(slow, KEY, 30);
  server.setSwitches({ isOffline: false });
  await slow.sync.flush();
  expect((await readSyncedPosition(KEY)).positionSec).toBe(30);
});

describe('a record that the server refuses', () => {
  let app;
  beforeEach(async () => {
    app = await createSignedInApp(server);
    await storePosition(app, KEY, INVALID_POSITION_SEC);
    await storePosition(app, createKey(2), 60);
    await app.sync.flush();
  });

  test('does not block the rest of its batch', async () => {
    expect((await readSyncedPosition(createKey(2))).positionSec).toBe(60);
    expect(getSyncState(app)).toMatchObject({
      pendingCount: 0,
      rejectedCount: 1,
    });
  });

  test('is sent again by Sync now, but not by an automatic sync', async () => {
    server.requests.length = 0;
    await app.sync.flush();
    await app.sync.syncNow();
    expect(listUploadedPositions(server)).toEqual([INVALID_POSITION_SEC]);
  });

  test('is uploaded once it changes', async () => {
    await storePosition(app, KEY, 90);
    await app.sync.flush();
    expect((await readSyncedPosition(KEY)).positionSec).toBe(90);
  });
});

test.each([200, 401, 502])(
  'an HTML page with status %i is an unexpected response',
  async status => {
    const proxy = await startFixtureServer({
      '/auth/login': { status, body: '<html>Proxy</html>' },
    });
    const app = await createGuestApp(proxy);
    await expect(app.account.signIn(CREDENTIALS)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  },
);
