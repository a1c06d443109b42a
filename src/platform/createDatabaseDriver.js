import { open } from '@op-engineering/op-sqlite';
import { APP_DIRECTORY } from './files/paths';

export function createDatabaseDriver() {
  let connection;
  return {
    async executeSql(sql, params) {
      connection ??= open({ name: 'milepost.sqlite', location: APP_DIRECTORY });
      const { rawRows } = await connection.executeRaw(sql, params);
      return rawRows;
    },
  };
}
