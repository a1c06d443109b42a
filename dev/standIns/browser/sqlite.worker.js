import initializeSqlite from '@sqlite.org/sqlite-wasm';

async function openDatabase() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: 'database' });
  return new pool.OpfsSAHPoolDb('/milepost.db');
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
