export const INITIAL_IMPORT_STATE = {
  status: 'idle',
  addedCount: 0,
  skippedCount: 0,
  fetchedCount: 0,
  failures: [],
};

export function createOpmlService() {
  return {};
}
