import { eq } from 'drizzle-orm';
import { startSyncServer } from '../../../dev/syncServer/startSyncServer';
import { writePositions } from '../../../src/storage/positions';
import { positions } from '../../../src/storage/schema';
import { addCleanUp } from '../../support/cleanUp';
import { createTestApp } from '../../support/createTestApp';
import { waitUntil } from '../../support/waitUntil';

export const CREDENTIALS = { email: 'a@example.com', password: 'password-a' };
export const OTHER_CREDENTIALS = {
  email: 'b@example.com',
  password: 'password-b',
};

export const createKey = number => String(number).padStart(64, '0');

export async function startTestSyncServer(options) {
  const server = await startSyncServer(options);
  addCleanUp(server.close);
  return server;
}

/** Starts in the background, so that no socket triggers a pull. */
export const createGuestApp = (server, options) =>
  createTestApp({
    config: { serverUrl: server.url },
    isForeground: false,
    ...options,
  });

/** Signs in, signing up if the account is new, and completes the first sync. */
export async function signIn(app, credentials = CREDENTIALS) {
  await app.account
    .signIn(credentials)
    .catch(() => app.account.signUp(credentials));
  await app.sync.flush();
}

export async function createSignedInApp(server, options) {
  const app = await createGuestApp(server, options);
  await signIn(app);
  return app;
}

/** Stores a position without announcing it, so that no sync starts. */
export function storePosition(app, episodeKey, positionSec) {
  const change = { episodeKey, positionSec, played: false };
  return app.database.transaction(tx =>
    writePositions(tx, [change], app.clock.getSyncTime()),
  );
}

export const readPosition = (database, episodeKey) =>
  database
    .select()
    .from(positions)
    .where(eq(positions.episodeKey, episodeKey))
    .get();

export const getSyncState = app => app.store.getState().sync;
export const getAccountState = app => app.store.getState().account;

export const waitUntilIdle = app =>
  waitUntil(() => !getSyncState(app).isSyncing);

/** Returns the `positionSec` of every record that the server was sent. */
export const listUploadedPositions = server =>
  server.requests
    .filter(({ path }) => path === '/sync/positions')
    .flatMap(({ body }) => body.map(record => record.positionSec));
