import { startFixtureServer } from '../../support/startFixtureServer';
import {
  createGuestApp,
  createKey,
  CREDENTIALS,
  createSignedInApp,
  getSyncState,
  readPosition,
  startTestSyncServer,
  storePosition,
} from '../../sync/support/syncApps';
import {
  countLoadedSubscriptions,
  countPlayedPositions,
  listQueueTitles,
  refreshStaleFeeds,
  serveFeeds,
  subscribeToUrl,
} from '../support/library';

const UNSENT_KEY = createKey(1);

async function runWork(app) {
  if (!app.account.getSession()) {
    await app.account.signIn(CREDENTIALS);
  }
  await app.sync.syncNow();
  const { errorMessage } = getSyncState(app);
  return [errorMessage, ...(await refreshStaleFeeds(app))].filter(Boolean);
}

/** Another device adds two podcasts and finishes a queued episode. */
async function changeOtherDevice(otherApp, [sharedUrl, ...otherUrls]) {
  const [, queued] = await subscribeToUrl(otherApp, sharedUrl);
  await otherApp.library.setPlayed(queued.id, true);
  for (const feedUrl of otherUrls) {
    await subscribeToUrl(otherApp, feedUrl);
  }
  await otherApp.sync.flush();
}

export const syncScenario = {
  name: 'a sign-in and its sync',
  expected: {
    subscriptionCount: 3,
    playedCount: 1,
    queue: ['Episode 1'],
    uploadedPositionSec: 90,
  },

  async setUp() {
    const syncServer = await startTestSyncServer();
    const feedUrls = serveFeeds(await startFixtureServer(), 3);
    const otherApp = await createSignedInApp(syncServer);
    const app = await createGuestApp(syncServer);
    const [playing, ...queued] = await subscribeToUrl(app, feedUrls[0]);
    for (const episode of queued) {
      await app.queue.addLast(episode.id);
    }
    await storePosition(app, UNSENT_KEY, 90);
    await changeOtherDevice(otherApp, feedUrls);

    return {
      app,
      episodeId: playing.id,
      runWork,
      isResumedByRestart: target => target.account.getSession() !== null,
      async readResult(target) {
        await otherApp.sync.pull();
        const uploaded = await readPosition(otherApp.database, UNSENT_KEY);
        return {
          subscriptionCount: await countLoadedSubscriptions(target),
          playedCount: await countPlayedPositions(target),
          queue: await listQueueTitles(target),
          uploadedPositionSec: uploaded?.positionSec,
        };
      },
    };
  },
};
