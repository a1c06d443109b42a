import { createNodePlatform } from '../../dev/standIns/createNodePlatform';
import { createDatabase } from '../../src/storage/createDatabase';
import { addCleanUp } from './cleanUp';

export function createTestPlatform(options) {
  const platform = createNodePlatform(options);
  addCleanUp(platform.close);
  return platform;
}

/** A migrated, empty database for tests that need no services. */
export function createTestDatabase() {
  const platform = createTestPlatform({ databasePath: ':memory:' });
  return createDatabase(platform.database);
}
