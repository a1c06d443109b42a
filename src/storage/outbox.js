import { and, count, eq, gt, inArray, sql } from 'drizzle-orm';
import { writeInChunks } from './batches';
import { outbox, positions, subscriptions } from './schema';

/** For each `outbox.kind`: its table, key field and uploaded fields. */
const RECORD_KINDS = {
  subscription: {
    table: subscriptions,
    keyName: 'feedKey',
    fieldNames: ['feedKey', 'feedUrl', 'subscribed', 'updatedAt'],
  },
  position: {
    table: positions,
    keyName: 'episodeKey',
    fieldNames: ['episodeKey', 'positionSec', 'played', 'updatedAt'],
  },
};

const matchEntries = (kind, recordKeys) =>
  and(eq(outbox.kind, kind), inArray(outbox.recordKey, recordKeys));

function selectQueuedRecords(db, kind, condition) {
  const { table, keyName, fieldNames } = RECORD_KINDS[kind];
  return db
    .select(Object.fromEntries(fieldNames.map(name => [name, table[name]])))
    .from(outbox)
    .innerJoin(table, eq(table[keyName], outbox.recordKey))
    .where(and(eq(outbox.kind, kind), condition));
}

/** Returns the keys of the `sentRecords` that have not changed since they were read. */
async function listUnchangedKeys(db, kind, sentRecords) {
  const { keyName, fieldNames } = RECORD_KINDS[kind];
  const sentByKey = new Map(sentRecords.map(sent => [sent[keyName], sent]));
  const currentRecords = await selectQueuedRecords(
    db,
    kind,
    inArray(outbox.recordKey, [...sentByKey.keys()]),
  );
  return currentRecords
    .filter(current => {
      const sent = sentByKey.get(current[keyName]);
      return fieldNames.every(name => current[name] === sent[name]);
    })
    .map(current => current[keyName]);
}

export function addToOutbox(db, kind, recordKeys) {
  return writeInChunks(recordKeys, chunk =>
    db
      .insert(outbox)
      .values(chunk.map(recordKey => ({ kind, recordKey })))
      .onConflictDoUpdate({
        target: [outbox.kind, outbox.recordKey],
        set: { isRejected: false },
      }),
  );
}

export function removeFromOutbox(db, kind, recordKeys) {
  return writeInChunks(recordKeys, chunk =>
    db.delete(outbox).where(matchEntries(kind, chunk)),
  );
}

/** Queues every record with its original timestamp. */
export async function addAllToOutbox(tx) {
  await tx.delete(outbox);
  for (const [kind, { table, keyName }] of Object.entries(RECORD_KINDS)) {
    await tx
      .insert(outbox)
      .select(sql`select ${kind}, ${table[keyName]}, 0 from ${table}`);
  }
}

export function listOutboxRecords(db, kind, limit) {
  return selectQueuedRecords(db, kind, eq(outbox.isRejected, false)).limit(
    limit,
  );
}

export async function acknowledgeRecords(tx, kind, sentRecords) {
  const recordKeys = await listUnchangedKeys(tx, kind, sentRecords);
  await removeFromOutbox(tx, kind, recordKeys);
}

export async function rejectRecords(tx, kind, sentRecords) {
  const recordKeys = await listUnchangedKeys(tx, kind, sentRecords);
  await tx
    .update(outbox)
    .set({ isRejected: true })
    .where(matchEntries(kind, recordKeys));
}

export async function retryRejectedRecords(db) {
  await db
    .update(outbox)
    .set({ isRejected: false })
    .where(eq(outbox.isRejected, true));
}

export async function lowerTimestamps(tx, maxUpdatedAt) {
  for (const { table } of Object.values(RECORD_KINDS)) {
    await tx
      .update(table)
      .set({ updatedAt: maxUpdatedAt })
      .where(gt(table.updatedAt, maxUpdatedAt));
  }
}

export async function countOutboxEntries(db) {
  const { entryCount, rejectedCount } = await db
    .select({
      entryCount: count(),
      rejectedCount: sql`coalesce(sum(${outbox.isRejected}), 0)`,
    })
    .from(outbox)
    .get();
  return { pendingCount: entryCount - rejectedCount, rejectedCount };
}
