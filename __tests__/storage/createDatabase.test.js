import { createDatabase } from '../../src/storage/createDatabase';
import { getValue, setValue } from '../../src/storage/keyValues';
import migrations from '../../src/storage/migrations/bundle.json';
import { getUserMessage } from '../../src/utils/errors';
import { createTestPlatform } from '../support/createTestPlatform';

let driver;

beforeEach(() => {
  driver = createTestPlatform().database;
});

const readVersion = async () =>
  (await driver.executeSql('PRAGMA user_version', []))[0][0];

test('the first query applies every migration', async () => {
  await getValue(createDatabase(driver), 'key');

  expect(await readVersion()).toBe(migrations.length);
});

test('a failed migration is applied by the next query', async () => {
  const database = createDatabase(driver);
  driver.failWrites(/CREATE VIRTUAL TABLE/);
  await expect(getValue(database, 'key')).rejects.toThrow();

  driver.restoreWrites();
  await getValue(database, 'key');

  expect(await readVersion()).toBe(migrations.length);
});

test('a database from a newer release is refused', async () => {
  await driver.executeSql('PRAGMA user_version = 999', []);

  const message = await getValue(createDatabase(driver), 'key').catch(
    getUserMessage,
  );

  expect(message).toMatch(/newer Milepost/);
});

test('a write made during a failing transaction is not rolled back with it', async () => {
  const database = createDatabase(driver);
  const transaction = database.transaction(async tx => {
    await setValue(tx, 'inside', 1);
    throw new Error('Transaction failed');
  });

  await Promise.allSettled([transaction, setValue(database, 'outside', 2)]);

  expect(await getValue(database, 'inside')).toBeNull();
  expect(await getValue(database, 'outside')).toBe(2);
});
