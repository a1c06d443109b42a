import { HttpError } from './HttpError';

const MAX_BATCH_SIZE = 500;
const PAGE_SIZE = 1000;
const MAX_CLOCK_SKEW_MS = 60000;

const TABLES = {
  subscriptions: {
    keyName: 'feedKey',
    getOrder: record => [Date.parse(record.updatedAt), record.subscribed],
  },
  positions: {
    keyName: 'episodeKey',
    getOrder: record => [
      Date.parse(record.updatedAt),
      record.played,
      record.positionSec,
    ],
  },
};

function isGreaterTuple(left, right) {
  const index = left.findIndex((value, at) => value !== right[at]);
  return index >= 0 && left[index] > right[index];
}

const formatTime = time => new Date(time).toISOString();

export function createSyncRoutes({ getTime, authenticate, onRowsChanged }) {
  let lastChangedAt = 0;

  /** The user's rows by table and key, in the order of `changedAt`. */
  const getRows = user => (user.rows ??= new Map());

  function checkBatch(batch) {
    if (batch.length > MAX_BATCH_SIZE) {
      const fields = { body: [`must have at most ${MAX_BATCH_SIZE} records`] };
      throw new HttpError(422, 'validation_failed', { fields });
    }
    const now = getTime();
    const limit = now + MAX_CLOCK_SKEW_MS;
    if (batch.some(record => Date.parse(record.updatedAt) > limit)) {
      const serverTime = formatTime(now);
      throw new HttpError(409, 'timestamp_in_future', { serverTime });
    }
  }

  function mergeBatch(table, { body, token }) {
    const { user } = authenticate(token);
    checkBatch(body);
    const { keyName, getOrder } = TABLES[table];
    const rows = getRows(user);
    const previousChangedAt = lastChangedAt;
    for (const record of body) {
      const rowKey = `${table}/${record[keyName]}`;
      const stored = rows.get(rowKey)?.record;
      if (!stored || isGreaterTuple(getOrder(record), getOrder(stored))) {
        lastChangedAt += 1;
        rows.delete(rowKey);
        rows.set(rowKey, { table, record, changedAt: lastChangedAt });
      }
    }
    if (lastChangedAt > previousChangedAt) {
      onRowsChanged({ userId: user.id, token });
    }
    return { serverTime: formatTime(getTime()) };
  }

  function readPage({ query, token }) {
    const since = query.since ? Date.parse(query.since) : 0;
    const changedRows = [...getRows(authenticate(token).user).values()].filter(
      row => row.changedAt > since,
    );
    const page = changedRows.slice(0, PAGE_SIZE);
    const listRecords = table =>
      page.filter(row => row.table === table).map(row => row.record);
    return {
      subscriptions: listRecords('subscriptions'),
      positions: listRecords('positions'),
      cursor: formatTime(page.at(-1)?.changedAt ?? since),
      hasMore: changedRows.length > PAGE_SIZE,
      serverTime: formatTime(getTime()),
    };
  }

  return {
    'GET /sync': readPage,
    'PUT /sync/subscriptions': request => mergeBatch('subscriptions', request),
    'PUT /sync/positions': request => mergeBatch('positions', request),
  };
}
