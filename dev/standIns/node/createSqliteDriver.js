import Database from 'better-sqlite3';

const WRITE_PATTERN = /^\s*(insert|update|delete)\b/i;

export function createSqliteDriver(databasePath) {
  const connection = new Database(databasePath);
  let failingPattern = null;

  return {
    async executeSql(sql, params = []) {
      if (failingPattern?.test(sql)) {
        throw new Error('database or disk is full');
      }
      const statement = connection.prepare(sql);
      if (statement.reader) {
        return statement.raw().all(params);
      }
      statement.run(params);
      return [];
    },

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
