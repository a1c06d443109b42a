import { eq, inArray, sql } from 'drizzle-orm';
import { selectInChunks, writeInChunks } from './batches';
import { addToOutbox, removeFromOutbox } from './outbox';
import { comparePositions, getNextTimestamp } from './recordOrder';
import { episodeKeyAliases, episodes, positions } from './schema';

const getKeys = records => records.map(record => record.episodeKey);

async function getPositionsByKey(db, episodeKeys) {
  const rows = await selectInChunks(episodeKeys, chunk =>
    db.select().from(positions).where(inArray(positions.episodeKey, chunk)),
  );
  return new Map(rows.map(row => [row.episodeKey, row]));
}

/** Maps each of `episodeKeys` that is an alias to its episode's current key. */
async function resolveAliases(db, episodeKeys) {
  const rows = await selectInChunks(episodeKeys, chunk =>
    db
      .select({
        aliasKey: episodeKeyAliases.aliasKey,
        episodeKey: episodes.episodeKey,
      })
      .from(episodeKeyAliases)
      .innerJoin(episodes, eq(episodes.id, episodeKeyAliases.episodeId))
      .where(inArray(episodeKeyAliases.aliasKey, chunk)),
  );
  return new Map(rows.map(row => [row.aliasKey, row.episodeKey]));
}

function upsertPositions(db, rows) {
  return writeInChunks(rows, chunk =>
    db
      .insert(positions)
      .values(chunk)
      .onConflictDoUpdate({
        target: positions.episodeKey,
        set: {
          positionSec: sql`excluded.position_sec`,
          played: sql`excluded.played`,
          updatedAt: sql`excluded.updated_at`,
          isRemote: sql`excluded.is_remote`,
          listenedAt: sql`coalesce(excluded.listened_at, listened_at)`,
        },
      }),
  );
}

/** Stores each row that exceeds the stored one, and returns both groups of keys. */
async function storeGreaterRows(db, rows) {
  const greatestByKey = await getPositionsByKey(db, getKeys(rows));
  const changedByKey = new Map();
  const equalKeys = [];
  for (const row of rows) {
    const greatest = greatestByKey.get(row.episodeKey);
    const order = greatest ? comparePositions(row, greatest) : 1;
    if (order > 0) {
      greatestByKey.set(row.episodeKey, row);
      changedByKey.set(row.episodeKey, row);
    } else if (order === 0) {
      equalKeys.push(row.episodeKey);
    }
  }
  await upsertPositions(db, [...changedByKey.values()]);
  return { changedKeys: [...changedByKey.keys()], equalKeys };
}

/** Records listening or a user action, and queues it for upload. */
export async function writePositions(tx, changes, syncTime) {
  // The player may still hold the key that an episode had when it was loaded.
  const currentKeys = await resolveAliases(tx, getKeys(changes));
  const resolvedChanges = changes.map(change => ({
    ...change,
    episodeKey: currentKeys.get(change.episodeKey) ?? change.episodeKey,
  }));
  const storedByKey = await getPositionsByKey(tx, getKeys(resolvedChanges));
  const rows = resolvedChanges.map(change => ({
    episodeKey: change.episodeKey,
    positionSec: Math.max(0, Math.floor(change.positionSec)),
    played: change.played,
    updatedAt: getNextTimestamp(storedByKey.get(change.episodeKey), syncTime),
    isRemote: false,
    listenedAt: change.listenedAt,
  }));
  await upsertPositions(tx, rows);
  await addToOutbox(tx, 'position', getKeys(rows));
}

/** Applies the `records` that exceed the stored ones, and returns the changed keys. */
export async function mergePositions(tx, records, { isRemote }) {
  const { changedKeys, equalKeys } = await storeGreaterRows(
    tx,
    records.map(record => ({ ...record, isRemote })),
  );
  if (isRemote) {
    await removeFromOutbox(tx, 'position', [...changedKeys, ...equalKeys]);
  } else {
    await addToOutbox(tx, 'position', changedKeys);
  }
  const currentKeys = await resolveAliases(tx, changedKeys);
  return [...changedKeys, ...(await copyPositions(tx, [...currentKeys]))];
}

/**
 * For each `[fromKey, toKey]`, copies the record with its timestamp unless
 * `toKey` has a greater one. Queues and returns the changed keys.
 */
export async function copyPositions(tx, keyPairs) {
  const sourcesByKey = await getPositionsByKey(
    tx,
    keyPairs.map(([fromKey]) => fromKey),
  );
  const copies = keyPairs
    .filter(([fromKey]) => sourcesByKey.has(fromKey))
    .map(([fromKey, toKey]) => ({
      ...sourcesByKey.get(fromKey),
      episodeKey: toKey,
    }));
  const { changedKeys } = await storeGreaterRows(tx, copies);
  await addToOutbox(tx, 'position', changedKeys);
  return changedKeys;
}
