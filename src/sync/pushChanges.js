import {
  acknowledgeRecords,
  listOutboxRecords,
  lowerTimestamps,
  rejectRecords,
} from '../storage/outbox';
import { splitIntoChunks } from '../utils/collections';

const MAX_BATCH_SIZE = 500;
const MAX_CLOCK_SKEW_MS = 60000;

/** Errors that the same batch would cause again. */
const REFUSAL_CODES = [
  'account_limit_reached',
  'body_too_large',
  'validation_failed',
];

/** Uploads `records`. A refused batch is bisected to isolate the refused records. */
async function uploadBatch(destination, records) {
  const { session, kind, upload } = destination;
  try {
    await session.request(token => upload(records, token));
    await session.transaction(tx => acknowledgeRecords(tx, kind, records));
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
    if (records.length === 1) {
      await session.transaction(tx => rejectRecords(tx, kind, records));
      return;
    }
    const halfLength = Math.ceil(records.length / 2);
    for (const half of splitIntoChunks(records, halfLength)) {
      await uploadBatch(destination, half);
    }
  }
}

async function uploadOutbox({ api, database }, session) {
  // Subscriptions go first, so that other devices know a position's podcast.
  const destinations = [
    { session, kind: 'subscription', upload: api.uploadSubscriptions },
    { session, kind: 'position', upload: api.uploadPositions },
  ];
  for (const destination of destinations) {
    const { kind } = destination;
    let records;
    do {
      records = await listOutboxRecords(database, kind, MAX_BATCH_SIZE);
      if (records.length > 0) {
        await uploadBatch(destination, records);
      }
    } while (records.length === MAX_BATCH_SIZE);
  }
}

/** Uploads the outbox, lowering timestamps that a fast device clock produced. */
export async function pushChanges(context, session) {
  try {
    await uploadOutbox(context, session);
  } catch (error) {
    if (error.code !== 'timestamp_in_future') {
      throw error;
    }
    const maxUpdatedAt = error.serverTime + MAX_CLOCK_SKEW_MS;
    await session.transaction(tx => lowerTimestamps(tx, maxUpdatedAt));
    await uploadOutbox(context, session);
  }
}
