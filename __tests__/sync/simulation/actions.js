import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { findOrCreatePodcast } from '../../../src/storage/podcasts';
import { writePositions } from '../../../src/storage/positions';
import {
  episodes,
  positions,
  subscriptions,
} from '../../../src/storage/schema';
import { writeSubscription } from '../../../src/storage/subscriptions';
import {
  EPISODE_COUNT,
  getEpisodeTitle,
  getFeedUrl,
  listLocalPodcasts,
  refreshShow,
  SHOW_COUNT,
  storeEpisodes,
} from './shows';

export const DEVICE_COUNT = 3;
export const ACCOUNTS = ['first', 'second'].map(name => ({
  email: `${name}@example.com`,
  password: 'correct horse',
}));

const REQUEST_TIMEOUT_MS = 10000;
const SKEWS_MS = [-86400000, -3600000, -5000, 0, 5000, 90000, 86400000];
const DELAYS_MS = [REQUEST_TIMEOUT_MS, 31000, 120000, 900000];
const TRANSPORT_MODES = ['reliable', 'lossy', 'slow'];

const pickItem = (items, choice) => items[choice % items.length];

/** Opens the show under its current URL or an earlier one. */
function openPodcast({ device, show, choice }) {
  const feedUrl = getFeedUrl(show, choice % (show.urlVersion + 1));
  return device.services.database.transaction(async tx => {
    const { id } = await findOrCreatePodcast(tx, { feedUrl });
    await storeEpisodes(tx, show, id);
    return id;
  });
}

async function setSubscribed({ world, device, show }, podcastId, subscribed) {
  const { database, clock, events } = device.services;
  const { updatedAt } = await database.transaction(async tx => {
    await writeSubscription(tx, podcastId, subscribed, clock.getSyncTime());
    return tx
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.podcastId, podcastId))
      .get();
  });
  const write = { subscribed, updatedAt, writtenAt: Date.now() };
  world.writes.push({ ...write, subject: show.host });
  events.emit('subscriptionsChanged', { source: 'user' });
}

async function writePosition({ world, device, show, episodeIndex, choice }) {
  const { database, clock, events } = device.services;
  const title = getEpisodeTitle(show, episodeIndex);
  // Unique, so that a final value identifies its write, and not monotonic.
  const positionSec = choice * 1000 + world.writes.length;
  const record = await database.transaction(async tx => {
    const copies = await tx
      .select()
      .from(episodes)
      .where(eq(episodes.title, title));
    const { episodeKey } = pickItem(copies, choice);
    const change = { episodeKey, positionSec, played: choice % 4 === 0 };
    await writePositions(tx, [change], clock.getSyncTime());
    return tx
      .select()
      .from(positions)
      .where(eq(positions.episodeKey, episodeKey))
      .get();
  });
  world.writes.push({ ...record, subject: title, writtenAt: Date.now() });
  events.emit('positionsChanged', {
    source: pickItem(['progress', 'pause'], choice),
  });
}

export async function signIn(device, credentials) {
  const { account } = device.services;
  device.platform.network.setState({ isConnected: true });
  await account.signIn(credentials);
  if (device.state.account.pendingEmail) {
    await account.confirmSignIn();
  }
}

async function restart({ device }) {
  await device.kill();
  await device.start();
}

/** Each action with its relative frequency. */
const ACTIONS = {
  listen: [
    10,
    async step => {
      await openPodcast(step);
      await writePosition(step);
    },
  ],
  subscribe: [
    4,
    async step => setSubscribed(step, await openPodcast(step), true),
  ],
  unsubscribe: [
    2,
    async step => {
      const { database } = step.device.services;
      const podcasts = await listLocalPodcasts(database, step.show);
      const podcast = podcasts.find(({ subscribed }) => subscribed);
      if (podcast) {
        await setSubscribed(step, podcast.id, false);
      }
    },
  ],
  refresh: [
    4,
    ({ device, show }) =>
      device.services.database.transaction(tx => refreshShow(tx, show)),
  ],
  moveFeed: [2, ({ show }) => show.urlVersion++],
  changeGuid: [
    2,
    ({ show, episodeIndex }) => show.guidVersions[episodeIndex]++,
  ],
  sync: [
    5,
    ({ device }) => {
      device.services.sync.flush();
    },
  ],
  setConnected: [
    4,
    ({ device, choice }) =>
      device.platform.network.setState({ isConnected: choice % 2 === 0 }),
  ],
  setTransportMode: [
    4,
    ({ device, choice }) => {
      device.transport.mode = pickItem(TRANSPORT_MODES, choice);
    },
  ],
  releaseResponses: [4, ({ device }) => device.transport.releaseResponses()],
  setClockSkew: [
    3,
    ({ device, choice }) => device.platform.setSkew(pickItem(SKEWS_MS, choice)),
  ],
  advanceTime: [
    3,
    async ({ world, choice }) => {
      const timeOutResponses = () =>
        world.devices.forEach(device => device.transport.timeOutResponses());
      timeOutResponses();
      await jest.advanceTimersByTimeAsync(pickItem(DELAYS_MS, choice));
      timeOutResponses();
    },
  ],
  restart: [1, restart],
  crashDuringSync: [
    2,
    async step => {
      step.device.limitStatements(step.choice);
      step.device.services.sync.flush();
      await drainMicrotasks();
      await restart(step);
    },
  ],
  signIn: [
    3,
    ({ device, choice }) => signIn(device, pickItem(ACCOUNTS, choice)),
  ],
  signOut: [1, ({ device }) => device.services.account.signOut()],
};

const actionName = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);

export const stepsArbitrary = fc.array(
  fc.record({
    action: actionName,
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    showIndex: fc.nat(SHOW_COUNT - 1),
    episodeIndex: fc.nat(EPISODE_COUNT - 1),
    choice: fc.nat(41),
  }),
  { maxLength: 120, size: 'max' },
);

export async function runStep(world, step) {
  const [, runAction] = ACTIONS[step.action];
  const device = world.devices[step.deviceIndex];
  await runAction({
    ...step,
    world,
    device,
    show: world.shows[step.showIndex],
  });
  await drainMicrotasks();
  await jest.advanceTimersByTimeAsync(step.choice);
}
