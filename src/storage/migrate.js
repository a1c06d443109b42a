import { AppError } from '../utils/errors';
import migrations from './migrations/bundle.json';
import { runInTransaction } from './runInTransaction';

/** Applies each migration newer than `PRAGMA user_version` in its own transaction. */
export async function migrate(executeSql) {
  const [[version]] = await executeSql('PRAGMA user_version', []);
  if (version > migrations.length) {
    throw new AppError(
      'newer_database',
      'This library was saved by a newer Milepost. Update the app.',
    );
  }
  for (let index = version; index < migrations.length; index += 1) {
    await runInTransaction(executeSql, async () => {
      for (const statement of migrations[index]) {
        await executeSql(statement, []);
      }
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
