import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { createBackend } from '../../dev/syncServer/createBackend';
import { selectEpisodeSummaries } from '../../src/storage/episodeSummaries';
import { countOutboxEntries } from '../../src/storage/outbox';
import { episodes, positions, subscriptions } from '../../src/storage/schema';
import {
  ACCOUNTS,
  DEVICE_COUNT,
  runStep,
  signIn,
  stepsArbitrary,
} from './simulation/actions';
import { createDevice } from './simulation/createDevice';
import {
  createShow,
  listLocalPodcasts,
  refreshShow,
  SHOW_COUNT,
} from './simulation/shows';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);
const SETTLE_ROUND_COUNT = 4;

/** A 409 lowers a timestamp to no less than this long after the write. */
const MIN_LOWERED_LEAD_MS = 50000;
/** Each feed move adds 1 ms to a subscription's timestamp. */
const MAX_MOVE_DRIFT_MS = 50;

async function createWorld() {
  jest.useFakeTimers({ now: Date.UTC(2025, 0, 1) });
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const backend = createBackend({ getTime: () => Date.now() });
  for (const body of ACCOUNTS) {
    backend.handleRequest({ method: 'POST', path: '/auth/signup', body });
  }
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createDevice(backend),
  );
  for (const device of devices) {
    await device.start();
  }
  // The last device starts as a guest.
  for (const device of devices.slice(0, -1)) {
    await signIn(device, ACCOUNTS[0]);
  }
  const shows = Array.from({ length: SHOW_COUNT }, (_, i) => createShow(i));
  return { devices, shows, writes: [] };
}

/** Ends every fault, then refreshes and syncs until nothing is left to send. */
async function settleWorld({ devices, shows }) {
  for (const { transport, platform } of devices) {
    transport.mode = 'reliable';
    transport.releaseResponses();
    platform.network.setState({ isConnected: true });
  }
  await drainMicrotasks();
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    for (const { services } of devices) {
      await services.sync.flush();
      for (const show of shows) {
        await services.database.transaction(tx => refreshShow(tx, show));
      }
      await services.sync.flush();
    }
  }
}

const readRecords = async ({ services: { database } }) => ({
  outbox: await countOutboxEntries(database),
  subscriptions: (
    await database.select().from(subscriptions).orderBy(subscriptions.feedKey)
  ).map(({ podcastId, ...record }) => record),
  positions: (
    await database.select().from(positions).orderBy(positions.episodeKey)
  ).map(({ isRemote, ...record }) => record),
});

async function expectEqualRecords(devices) {
  const [first, ...others] = await Promise.all(devices.map(readRecords));
  for (const records of others) {
    expect(records).toEqual(first);
    expect(records.outbox).toEqual({ pendingCount: 0, rejectedCount: 0 });
  }
}

/** `survivors` are the writes that have the final value. None may be clearly older. */
function expectNewestToSurvive(writes, survivors, toleranceMs) {
  const minTimestamps = writes.map(write =>
    Math.min(write.updatedAt, write.writtenAt + MIN_LOWERED_LEAD_MS),
  );
  expect(
    Math.max(...survivors.map(write => write.updatedAt)) + toleranceMs,
  ).toBeGreaterThanOrEqual(Math.max(...minTimestamps));
}

/** Checks what the listener sees against the log of writes. */
async function expectNoLostWrite(database, show, allWrites) {
  const getWrites = subject => allWrites.filter(w => w.subject === subject);
  const subscriptionWrites = getWrites(show.host);
  // Without a subscription, devices cannot know that two URLs are one podcast.
  if (subscriptionWrites.length === 0) {
    return;
  }
  const [podcast, ...duplicates] = await listLocalPodcasts(database, show);
  expect(duplicates).toEqual([]);
  expectNewestToSurvive(
    subscriptionWrites,
    subscriptionWrites.filter(write => write.subscribed === podcast.subscribed),
    MAX_MOVE_DRIFT_MS,
  );

  const summaries = await selectEpisodeSummaries(database).where(
    eq(episodes.podcastId, podcast.id),
  );
  expect(summaries).toHaveLength(show.guidVersions.length);
  for (const { title, positionSec, played } of summaries) {
    const writes = getWrites(title);
    const survivors = writes.filter(
      write => write.positionSec === positionSec && write.played === played,
    );
    expectNewestToSurvive(writes, survivors, 0);
  }
}

async function runSimulation(steps) {
  const world = await createWorld();
  const { devices, shows, writes } = world;
  try {
    for (const step of steps) {
      await runStep(world, step);
    }
    await settleWorld(world);
    for (const { email } of ACCOUNTS) {
      await expectEqualRecords(
        devices.filter(device => device.state.account.email === email),
      );
    }

    for (const device of devices) {
      if (device.state.account.email !== ACCOUNTS[0].email) {
        await signIn(device, ACCOUNTS[0]);
      }
    }
    await settleWorld(world);
    await expectEqualRecords(devices);
    for (const { services } of devices) {
      for (const show of shows) {
        await expectNoLostWrite(services.database, show, writes);
      }
    }
  } finally {
    for (const device of devices) {
      await device.kill();
      device.close();
    }
    jest.restoreAllMocks();
    jest.useRealTimers();
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices converge with no lost write after random faults (seed %i)',
  seed =>
    fc.assert(fc.asyncProperty(stepsArbitrary, runSimulation), {
      seed,
      numRuns: 1,
      // Biased runs prefer short step lists.
      unbiased: true,
    }),
  120000,
);
