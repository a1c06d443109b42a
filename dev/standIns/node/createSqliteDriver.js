import Database from 'better-sqlite3';

const WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;

export function createSqliteDriver(databasePath) {
  const connection = new Database(databasePath);
  let failingPattern = null;
  let busyMs = 0;

  function runStatement(sql, params) {
    const statement = connection.prepare(sql);
    if (statement.reader) {
      return statement.raw().all(params);
    }
    statement.run(params);
    return [];
  }

  return {
    async executeSql(sql, params = []) {
      if (failingPattern?.test(sql)) {
        throw new Error('database or disk is full');
      }
      const startedAt = performance.now();
      const rows = runStatement(sql, params);
      busyMs += performance.now() - startedAt;
      return rows;
    },

    /** The time spent in SQLite, which blocks JavaScript here but not on a phone. */
    getBusyMs: () => busyMs,

    /** Rejects the statements that match `pattern` until `restoreWrites`. */
    failWrites(pattern = WRITE_PATTERN) {
      failingPattern = pattern;
    },
    restoreWrites() {
      failingPattern = null;
    },
    close: () => connection.close(),
  };
}
