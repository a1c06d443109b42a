import { readEmailedCode } from '../../dev/mailbox';
import { waitUntil } from '../support/waitUntil';
import {
  createGuestApp,
  createKey,
  createSignedInApp,
  CREDENTIALS,
  getAccountState,
  getSyncState,
  listUploadedPositions,
  OTHER_CREDENTIALS,
  readPosition,
  signIn,
  startTestSyncServer,
  storePosition,
} from './support/syncApps';

const KEY = createKey(1);

let server;
beforeEach(async () => {
  server = await startTestSyncServer();
});

const listTokens = app => Object.values(app.platform.keystore.readAll());

describe('a guest', () => {
  test('sends no request on start, pause, foregrounding or resume', async () => {
    const app = await createGuestApp(server);
    await storePosition(app, KEY, 60);
    app.events.emit('positionsChanged', {
      episodeKeys: [KEY],
      source: 'pause',
    });
    app.platform.lifecycle.setForeground(true);
    await app.sync.pullBeforeResume();
    await app.sync.syncNow();
    expect([server.requests, server.countSockets()]).toEqual([[], 0]);
  });

  test("stays a guest when the keystore holds an earlier install's token", async () => {
    const earlierInstall = await createSignedInApp(server);
    const entries = Object.entries(earlierInstall.platform.keystore.readAll());
    server.requests.length = 0;
    const app = await createGuestApp(server, {
      beforeStart: ({ platform }) => platform.keystore.set(...entries[0]),
    });
    await app.sync.flush();
    expect(getAccountState(app).status).toBe('signedOut');
    expect(server.requests).toEqual([]);
  });
});

describe('a signed-in device', () => {
  let app;
  beforeEach(async () => {
    app = await createSignedInApp(server);
  });

  test('keeps the token out of the database and the store', async () => {
    const [token] = listTokens(app);
    const rows = await app.platform.database.executeSql(
      'select * from key_values',
    );
    expect(token).toBe(server.requests.at(-1).token);
    expect(JSON.stringify([rows, app.store.getState()])).not.toContain(token);
  });

  test('uploads a position stored before the process was killed', async () => {
    await storePosition(app, KEY, 60);
    await app.restart({ isForeground: false });
    await waitUntil(() => listUploadedPositions(server).length > 0);
    expect(listUploadedPositions(server)).toEqual([60]);
  });

  test('stays signed in when the keystore is locked at start', async () => {
    app = await app.restart({
      isForeground: false,
      beforeStart({ platform }) {
        jest.spyOn(platform.keystore, 'get').mockRejectedValueOnce(new Error());
      },
    });
    await app.sync.flush();
    await app.sync.flush();
    expect(getAccountState(app).status).toBe('signedIn');
    expect(getSyncState(app).errorMessage).toBeNull();
  });

  test('sends no search request with its token', async () => {
    await app.api.searchDirectory('history');
    expect(server.requests.at(-1)).toMatchObject({
      path: '/search',
      token: undefined,
    });
  });

  test('is signed out visibly by a 401, and keeps its library', async () => {
    await storePosition(app, KEY, 60);
    server.setSwitches({ isUnauthorized: true });
    await app.sync.flush();
    expect(getAccountState(app).status).toBe('expired');
    expect(app.notices).toEqual([
      'You were signed out. Sign in again to sync.',
    ]);
    expect(listTokens(app)).toEqual([]);
    expect((await readPosition(app.database, KEY)).positionSec).toBe(60);
  });

  test('ignores a 401 that answers a request of its previous sign-in', async () => {
    server.requests.length = 0;
    server.setSwitches({ isUnauthorized: true, delayMs: 500 });
    const staleSync = app.sync.flush();
    await waitUntil(() => server.requests.length > 0);
    server.setSwitches({ isUnauthorized: false, delayMs: 0 });
    await app.account.signOut();
    await signIn(app);
    await staleSync;
    expect(getAccountState(app).status).toBe('signedIn');
  });

  test('revokes its token on sign-out', async () => {
    const [token] = listTokens(app);
    await app.account.signOut();
    await expect(app.api.getAccount(token)).rejects.toThrow('invalid_token');
  });

  test('signs out while the server is unreachable', async () => {
    server.setSwitches({ isOffline: true });
    await app.account.signOut();
    expect(getAccountState(app).status).toBe('signedOut');
    expect(listTokens(app)).toEqual([]);
  });

  test('confirms its address with the emailed code', async () => {
    const code = await readEmailedCode(server.url, CREDENTIALS.email);
    await app.account.confirmEmail(code);
    expect(getAccountState(app).isEmailConfirmed).toBe(true);
  });

  test('clears the account and keeps the library after deletion', async () => {
    await storePosition(app, KEY, 60);
    await app.account.deleteAccount();
    expect(getAccountState(app)).toMatchObject({
      status: 'signedOut',
      email: null,
    });
    expect(listTokens(app)).toEqual([]);
    expect((await readPosition(app.database, KEY)).positionSec).toBe(60);
  });

  test('removes nothing when deletion fails', async () => {
    server.setSwitches({ isOffline: true });
    await expect(app.account.deleteAccount()).rejects.toMatchObject({
      userMessage: "Couldn't delete, try again",
    });
    expect(getAccountState(app).status).toBe('signedIn');
    expect(listTokens(app)).toHaveLength(1);
  });
});

describe('a different account on a device that has synced', () => {
  let app;
  beforeEach(async () => {
    app = await createGuestApp(server);
    await storePosition(app, KEY, 60);
    await signIn(app);
    await app.account.signOut();
    app = await app.restart({ isForeground: false });
    server.requests.length = 0;
    await signIn(app, OTHER_CREDENTIALS);
  });

  test('receives nothing until the listener answers', () => {
    expect(getAccountState(app).pendingEmail).toBe(OTHER_CREDENTIALS.email);
    expect(listUploadedPositions(server)).toEqual([]);
  });

  test('receives the library once the listener agrees', async () => {
    await app.account.confirmSignIn();
    await app.sync.flush();
    expect(listUploadedPositions(server)).toEqual([60]);
  });

  test('is signed out again if the listener declines', async () => {
    await app.account.cancelSignIn();
    expect(getAccountState(app)).toMatchObject({
      status: 'signedOut',
      pendingEmail: null,
    });
    expect(server.requests.at(-1).path).toBe('/auth/logout');
  });
});
