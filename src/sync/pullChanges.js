import { mergePositions } from '../storage/positions';
import { mergeSubscriptions } from '../storage/subscriptions';
import { getCursor, setCursor } from '../storage/syncState';

async function applyPage(tx, page) {
  const source = { isRemote: true };
  const podcastIds = await mergeSubscriptions(tx, page.subscriptions, source);
  const episodeKeys = await mergePositions(tx, page.positions, source);
  await setCursor(tx, page.cursor);
  return { podcastIds, episodeKeys };
}

function announceChanges({ events, invalidateTags }, changes) {
  const { podcastIds, episodeKeys } = changes;
  if (podcastIds.length > 0 || episodeKeys.length > 0) {
    invalidateTags(['Podcasts', 'Episodes']);
  }
  if (podcastIds.length > 0) {
    events.emit('subscriptionsChanged', { podcastIds, source: 'sync' });
  }
  if (episodeKeys.length > 0) {
    events.emit('positionsChanged', { episodeKeys, source: 'sync' });
  }
}

/** Downloads and applies every page after the stored cursor. */
export async function pullChanges(context, session) {
  const { api, clock, database, platform } = context;
  let page;
  do {
    const cursor = await getCursor(database);
    const requestedAt = platform.getTime();
    page = await session.request(token => api.getChanges(cursor, token));
    await clock.calibrate({ serverTime: page.serverTime, requestedAt });
    const changes = await session.transaction(tx => applyPage(tx, page));
    announceChanges(context, changes);
  } while (page.hasMore);
}
