import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { insertEpisodes as storeEpisodes } from '../../src/storage/feedEpisodes';
import { listOutboxRecords } from '../../src/storage/outbox';
import { getPodcast, updatePodcast } from '../../src/storage/podcasts';
import { mergePositions, writePositions } from '../../src/storage/positions';
import { episodes, podcasts, queueItems } from '../../src/storage/schema';
import {
  mergeSubscriptions,
  moveSubscription,
  writeSubscription,
} from '../../src/storage/subscriptions';
import { createEpisodeKey } from '../../src/utils/keys';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestDatabase } from '../support/createTestPlatform';
import { createFeedItem } from './support/feedItems';
import { createKey, readPosition } from './support/syncApps';

const REMOTE = { isRemote: true };
const [SMALL_KEY, LOCAL_KEY, LARGE_KEY] = [1, 2, 3].map(createKey);
const FEED_URL = 'https://example.com/feed.xml';
const NEW_URL = 'https://example.com/new.xml';

let db;
let podcast;
let episode;
beforeEach(async () => {
  db = createTestDatabase();
  podcast = await insertPodcast(db, { feedKey: LOCAL_KEY, feedUrl: FEED_URL });
  [episode] = await insertEpisodes(db, podcast, 1);
});

const listQueued = kind => listOutboxRecords(db, kind, 10);
const getPositionSec = async id =>
  (await getEpisodeDetails(db, id)).positionSec;

function writePosition(episodeKey, positionSec, syncTime) {
  const change = { episodeKey, positionSec, played: false };
  return writePositions(db, [change], syncTime);
}

function receivePosition(episodeKey, fields) {
  const record = { episodeKey, positionSec: 0, played: false, ...fields };
  return mergePositions(db, [record], REMOTE);
}

function receiveSubscription(feedKey, fields) {
  const record = { feedKey, feedUrl: FEED_URL, subscribed: true, updatedAt: 1 };
  return mergeSubscriptions(db, [{ ...record, ...fields }], REMOTE);
}

describe('positions', () => {
  test('a write with a clock behind the record exceeds it by 1 ms', async () => {
    await receivePosition(episode.episodeKey, { updatedAt: 5000 });
    await writePosition(episode.episodeKey, 60.9, 1000);
    expect(await listQueued('position')).toMatchObject([
      { positionSec: 60, updatedAt: 5001 },
    ]);
  });

  test('an older remote record leaves the local one queued', async () => {
    await writePosition(episode.episodeKey, 60, 5000);
    await receivePosition(episode.episodeKey, { updatedAt: 4999 });
    expect(await listQueued('position')).toMatchObject([{ positionSec: 60 }]);
  });

  test('played wins over a greater position with the same timestamp', async () => {
    await writePosition(episode.episodeKey, 60, 5000);
    await receivePosition(episode.episodeKey, {
      updatedAt: 5000,
      played: true,
    });
    expect((await readPosition(db, episode.episodeKey)).played).toBe(true);
  });

  test("a remote record keeps this device's listenedAt", async () => {
    const { episodeKey } = episode;
    const change = { episodeKey, positionSec: 5, played: false, listenedAt: 7 };
    await writePositions(db, [change], 1000);
    await receivePosition(episodeKey, { updatedAt: 5000 });
    expect((await readPosition(db, episodeKey)).listenedAt).toBe(7);
  });
});

describe('subscriptions', () => {
  test('a move keeps the key, adds 1 ms and is queued', async () => {
    await moveSubscription(db, podcast.id, NEW_URL);
    expect(await listQueued('subscription')).toEqual([
      {
        feedKey: LOCAL_KEY,
        feedUrl: NEW_URL,
        subscribed: true,
        updatedAt: podcast.subscribedAt + 1,
      },
    ]);
  });

  test('moving a never-subscribed podcast queues nothing', async () => {
    const previewed = await insertPodcast(db, { subscribed: false });
    await moveSubscription(db, previewed.id, NEW_URL);
    expect(await listQueued('subscription')).toEqual([]);
  });

  test("of two concurrent moves, the server's URL wins", async () => {
    await moveSubscription(db, podcast.id, 'https://example.com/other.xml');
    const updatedAt = podcast.subscribedAt + 1;
    await receiveSubscription(LOCAL_KEY, { feedUrl: NEW_URL, updatedAt });
    expect((await getPodcast(db, podcast.id)).feedUrl).toBe(NEW_URL);
  });

  test('a remote record with an invalid URL is skipped', async () => {
    const changedIds = await receiveSubscription(SMALL_KEY, {
      feedUrl: 'https://[',
    });
    expect(changedIds).toEqual([]);
  });
});

describe('a podcast with two keys', () => {
  const getKeyUnder = feedKey => createEpisodeKey(feedKey, episode.sourceId);

  test('is one podcast when the URLs differ in scheme and trailing slash', async () => {
    const feedUrl = 'http://example.com/feed.xml/';
    await receiveSubscription(SMALL_KEY, { feedUrl });
    expect(await db.$count(podcasts)).toBe(1);
  });

  test('queues its position under the smaller key, with the same timestamp', async () => {
    await receivePosition(episode.episodeKey, {
      positionSec: 60,
      updatedAt: 9,
    });
    await receiveSubscription(SMALL_KEY);
    expect(await listQueued('position')).toMatchObject([
      { episodeKey: getKeyUnder(SMALL_KEY), positionSec: 60, updatedAt: 9 },
    ]);
  });

  test('shows a position that arrives under the larger key', async () => {
    await receiveSubscription(LARGE_KEY);
    await receivePosition(getKeyUnder(LARGE_KEY), {
      positionSec: 60,
      updatedAt: 9,
    });
    expect(await getPositionSec(episode.id)).toBe(60);
  });

  test('shows a position that arrived under the larger key before its episode', async () => {
    await receiveSubscription(LARGE_KEY);
    await receivePosition(createEpisodeKey(LARGE_KEY, 'later'), {
      positionSec: 60,
      updatedAt: 9,
    });
    const item = createFeedItem({ sourceId: 'later' });
    await storeEpisodes(db, podcast, [item]);
    expect(await getPositionSec(episode.id + 1)).toBe(60);
  });

  test('unsubscribes under both keys', async () => {
    await receiveSubscription(LARGE_KEY);
    await writeSubscription(db, podcast.id, false, Date.now());
    expect(await listQueued('subscription')).toMatchObject([
      { feedKey: LOCAL_KEY, subscribed: false },
      { feedKey: LARGE_KEY, subscribed: false },
    ]);
  });

  test("keeps the other podcast's position and queue entry after a move onto its URL", async () => {
    const other = await insertPodcast(db, { feedUrl: NEW_URL });
    const [copy] = await insertEpisodes(db, other, [
      { audioUrl: episode.audioUrl },
    ]);
    await writePosition(copy.episodeKey, 60, 5000);
    await db.insert(queueItems).values({ episodeId: copy.id, sortOrder: 1 });
    await moveSubscription(db, podcast.id, NEW_URL);
    expect(await db.$count(episodes)).toBe(1);
    expect(await getEpisodeDetails(db, episode.id)).toMatchObject({
      positionSec: 60,
      isQueued: true,
    });
  });

  test('keeps its subscription and preferences when a previewed podcast moves onto its URL', async () => {
    const preferences = { autoDownload: true, speed: 1.5 };
    await updatePodcast(db, podcast.id, preferences);
    const previewed = await insertPodcast(db, { subscribed: false });
    await moveSubscription(db, previewed.id, FEED_URL);
    expect(await db.select().from(podcasts)).toMatchObject([
      { ...preferences, subscribed: true, feedKey: LOCAL_KEY },
    ]);
  });
});
