import { createDocument } from '../../../dev/standIns/shared/deviceAdapters';
import { createTestApp } from '../../support/createTestApp';
import { startFixtureServer } from '../../support/startFixtureServer';
import {
  countLoadedSubscriptions,
  countPlayedPositions,
  insertUnrelatedEpisode,
  listQueueTitles,
  refreshStaleFeeds,
  serveFeeds,
  subscribeToUrl,
} from '../support/library';

const FEED_COUNT = 2;

async function createBackupFile(server) {
  const source = await createTestApp();
  for (const [index, feedUrl] of serveFeeds(server, FEED_COUNT).entries()) {
    const episodes = await subscribeToUrl(source, feedUrl);
    await source.queue.addLast(episodes[index].id);
    await source.library.setPlayed(episodes[2].id, true);
  }
  await source.settings.update({ skipForwardSec: 45 });
  await source.backup.exportBackup();
  const [{ fileName, text }] = source.platform.share.sharedFiles;
  return createDocument(fileName, text);
}

export const restoreScenario = {
  name: 'a backup restore',
  expected: {
    subscriptionCount: FEED_COUNT,
    playedCount: FEED_COUNT,
    queue: ['Episode 3', 'Episode 2'],
    skipForwardSec: 45,
  },

  async setUp() {
    const file = await createBackupFile(await startFixtureServer());
    const app = await createTestApp();

    return {
      app,
      episodeId: await insertUnrelatedEpisode(app),
      // The settings are written last.
      isResumedByRestart: ({ settings }) =>
        settings.get().skipForwardSec === 45,
      async runWork(target) {
        await target.backup.restoreBackup(await target.backup.readBackup(file));
        return refreshStaleFeeds(target);
      },
      readResult: async target => ({
        subscriptionCount: await countLoadedSubscriptions(target),
        playedCount: await countPlayedPositions(target),
        queue: await listQueueTitles(target),
        skipForwardSec: target.settings.get().skipForwardSec,
      }),
    };
  },
};
