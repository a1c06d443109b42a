import { once } from 'node:events';
import { PUBLISHER_URL } from '../../dev/addresses';
import { startSyncServer } from '../../dev/syncServer/startSyncServer';
import { startServer as startRealServer } from '../../e2e/support/startServer';
import { createApiClient } from '../../src/api/createApiClient';
import { addCleanUp } from '../support/cleanUp';
import {
  createContractClient,
  createEmail,
  PASSWORD,
} from './support/createContractClient';

const START_TIMEOUT_MS = 120000;
const UPDATED_AT = '2024-05-01T10:00:00.123Z';
const EARLIER = '2024-05-01T10:00:00.122Z';

const SERIAL = {
  feedUrl: 'https://example.com/serial.xml',
  title: 'Serial',
  author: '',
  artworkUrl: null,
};

const createKey = number => String(number).padStart(64, '0');
const createPosition = (number, overrides) => ({
  episodeKey: createKey(number),
  positionSec: 60,
  played: false,
  updatedAt: UPDATED_AT,
  ...overrides,
});
const createPositions = (length, start = 0) =>
  Array.from({ length }, (_, index) => createPosition(start + index));

const failure = (status, code) => ({ status, body: { code } });

describe.each([
  ['stand-in server', () => startSyncServer({ directory: [SERIAL] })],
  ['real server', () => startRealServer(PUBLISHER_URL)],
])('%s', (_name, startServer) => {
  let server;
  let client;
  let email;
  let token;
  let userId;

  beforeAll(async () => {
    server = await startServer();
    client = createContractClient(server.url);
  }, START_TIMEOUT_MS);
  afterAll(() => server.close());
  beforeEach(async () => {
    ({ email, token, userId } = await client.signUp());
  });

  const upload = body => client.send('PUT /sync/positions', { token, body });
  const pull = async query =>
    (await client.send('GET /sync', { token, query })).body;
  const verifyCode = async (fields, options) =>
    client.send('POST /auth/link-verify', {
      body: { email, code: await client.readCode(email), ...fields },
      ...options,
    });

  test('GET /health answers 200', async () => {
    expect((await client.send('GET /health')).status).toBe(200);
  });

  test('a search without a token finds a podcast by title', async () => {
    const { body } = await client.send('GET /search', {
      query: { q: 'serial' },
    });
    expect(body.map(result => result.title)).toContain('Serial');
  });

  test('signing up twice answers email_taken', async () => {
    const body = { email, password: PASSWORD };
    expect(await client.send('POST /auth/signup', { body })).toMatchObject(
      failure(409, 'email_taken'),
    );
  });

  test('a 7-character password is refused by field name', async () => {
    const body = { email: createEmail(), password: '1234567' };
    const response = await client.send('POST /auth/signup', { body });
    expect(Object.keys(response.body.fields)).toEqual(['password']);
  });

  test('a wrong password answers invalid_credentials', async () => {
    const body = { email, password: 'wrong password' };
    expect(await client.send('POST /auth/login', { body })).toMatchObject(
      failure(401, 'invalid_credentials'),
    );
  });

  test('a code for a new address creates a confirmed account', async () => {
    email = createEmail();
    await client.send('POST /auth/link-request', { body: { email } });
    expect((await verifyCode()).body.isEmailConfirmed).toBe(true);
  });

  test('a code with the token confirms the account', async () => {
    await verifyCode({}, { token });
    const { body } = await client.send('GET /account', { token });
    expect(body).toEqual({ userId, isEmailConfirmed: true, hasPassword: true });
  });

  test('a used code answers invalid_code', async () => {
    await verifyCode({}, { token });
    expect(await verifyCode()).toMatchObject(failure(400, 'invalid_code'));
  });

  test('a code for an unconfirmed account needs its password', async () => {
    expect(await verifyCode()).toMatchObject(
      failure(409, 'account_unconfirmed'),
    );
    expect((await verifyCode({ password: PASSWORD })).body.userId).toBe(userId);
  });

  test('resetAccount replaces an unconfirmed account with an empty one', async () => {
    await upload([createPosition(1)]);
    ({ token } = (await verifyCode({ resetAccount: true })).body);
    expect((await pull()).positions).toEqual([]);
  });

  test('a token answers invalid_token after logout', async () => {
    await client.send('POST /auth/logout', { token });
    expect((await pull()).code).toBe('invalid_token');
  });

  test('a new password revokes the other tokens', async () => {
    const other = await client.logIn(email);
    const body = { password: 'another password' };
    await client.send('PUT /account/password', { token: other.token, body });
    expect((await pull()).code).toBe('invalid_token');
  });

  test('deleting the account can be repeated, and ends password sign-in', async () => {
    await client.send('DELETE /account', { token });
    expect((await client.send('DELETE /account', { token })).status).toBe(200);
    expect((await client.logIn(email)).code).toBe('invalid_credentials');
  });

  test('an uploaded subscription is pulled unchanged', async () => {
    const subscription = {
      feedKey: createKey(1),
      feedUrl: SERIAL.feedUrl,
      subscribed: true,
      updatedAt: UPDATED_AT,
    };
    await client.send('PUT /sync/subscriptions', {
      token,
      body: [subscription],
    });
    expect((await pull()).subscriptions).toEqual([subscription]);
  });

  test.each([
    ['updatedAt', {}, { updatedAt: EARLIER, played: true, positionSec: 90 }],
    ['played', { played: true }, { positionSec: 90 }],
    ['positionSec', { positionSec: 90 }, {}],
  ])('the record with the greater %s wins', async (_field, winner, loser) => {
    await upload([createPosition(1, winner), createPosition(2, loser)]);
    await upload([createPosition(1, loser), createPosition(2, winner)]);
    expect((await pull()).positions).toEqual([
      createPosition(1, winner),
      createPosition(2, winner),
    ]);
  });

  test('a late upload with an old timestamp follows the cursor', async () => {
    await upload([createPosition(1)]);
    const { cursor } = await pull();
    const late = createPosition(2, { updatedAt: EARLIER });
    await upload([late]);
    expect((await pull({ since: cursor })).positions).toEqual([late]);
  });

  test('1,001 records arrive in pages of 1,000 and 1', async () => {
    await upload(createPositions(500));
    await upload(createPositions(500, 500));
    await upload([createPosition(1000)]);
    const first = await pull();
    const second = await pull({ since: first.cursor });
    expect([first.positions.length, first.hasMore]).toEqual([1000, true]);
    expect([second.positions.length, second.hasMore]).toEqual([1, false]);
  });

  test('a batch of 501 records answers validation_failed', async () => {
    expect(await upload(createPositions(501))).toMatchObject(
      failure(422, 'validation_failed'),
    );
  });

  test('one invalid record is named, and its batch is not applied', async () => {
    const invalid = createPosition(2, { positionSec: -1 });
    const { body } = await upload([createPosition(1), invalid]);
    expect(Object.keys(body.fields)).toEqual(['1.positionSec']);
    expect((await pull()).positions).toEqual([]);
  });

  test('a timestamp an hour ahead answers 409 with serverTime', async () => {
    const updatedAt = new Date(Date.now() + 3600000).toISOString();
    expect(await upload([createPosition(1, { updatedAt })])).toMatchObject({
      status: 409,
      body: { code: 'timestamp_in_future', serverTime: expect.any(String) },
    });
  });

  test("another account's token reads none of the records", async () => {
    await upload([createPosition(1)]);
    ({ token } = await client.signUp());
    expect((await pull()).positions).toEqual([]);
  });

  test("an upload sends sync_changed, without payload, to the account's other socket", async () => {
    const other = await client.logIn(email);
    const api = createApiClient({ serverUrl: server.url });
    const socket = api.openSocket(other.token);
    addCleanUp(() => socket.disconnect());
    await once(socket, 'connect');
    const event = once(socket, 'sync_changed');
    await upload([createPosition(1)]);
    expect(await event).toEqual([]);
  });
});
