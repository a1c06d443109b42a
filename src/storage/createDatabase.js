import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { migrate } from './migrate';
import { runInTransaction } from './runInTransaction';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = NORMAL',
  'PRAGMA foreign_keys = ON',
];

function createQueryBuilder(executeSql) {
  return drizzle(
    async (sql, params, method) => {
      const rows = await executeSql(sql, params);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // This driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

async function openConnection(executeSql) {
  for (const pragma of PRAGMAS) {
    await executeSql(pragma, []);
  }
  await migrate(executeSql);
}

/**
 * Returns a drizzle database whose statements wait for the migrations.
 *
 * All statements share one connection, so a mutex keeps other statements out
 * of an open transaction. Inside `transaction(async tx => …)`, use only `tx`:
 * a statement on the outer database would wait for that mutex forever.
 */
export function createDatabase({ executeSql }) {
  const mutex = new Mutex();
  let opening;

  const runExclusive = callback =>
    mutex.runExclusive(async () => {
      opening ??= openConnection(executeSql).catch(error => {
        opening = undefined;
        throw error;
      });
      await opening;
      return callback();
    });

  const transactionBuilder = createQueryBuilder(executeSql);
  const database = createQueryBuilder((sql, params) =>
    runExclusive(() => executeSql(sql, params)),
  );
  database.transaction = callback =>
    runExclusive(() =>
      runInTransaction(executeSql, () => callback(transactionBuilder)),
    );
  return database;
}
