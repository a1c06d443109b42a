import initializeSqlite from '@sqlite.org/sqlite-wasm';

async function openDatabase() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: 'database' });
  const database = new pool.OpfsSAHPoolDb('/milepost.db');
  // OPFS has no shared memory, so WAL mode needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return database;
}

const opening = openDatabase();

self.onmessage = async ({ data: { id, sql, params } }) => {
  try {
    const database = await opening;
    const rows = database.selectArrays(sql, params.length ? params : undefined);
    self.postMessage({ id, rows });
  } catch (error) {
    self.postMessage({ id, errorMessage: error.message });
  }
};
