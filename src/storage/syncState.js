import { getValue, setValue } from './keyValues';
import { addAllToOutbox } from './outbox';

const CURSOR_KEY = 'syncCursor';
const LAST_SYNC_KEY = 'lastSyncAt';

export const getCursor = db => getValue(db, CURSOR_KEY);
export const setCursor = (db, cursor) => setValue(db, CURSOR_KEY, cursor);

export const getLastSyncAt = db => getValue(db, LAST_SYNC_KEY);
export const setLastSyncAt = (db, time) => setValue(db, LAST_SYNC_KEY, time);

/** Makes the next sync download and upload every record. */
export async function resetSyncState(tx) {
  await setCursor(tx, null);
  await setLastSyncAt(tx, null);
  await addAllToOutbox(tx);
}
