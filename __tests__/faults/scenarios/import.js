import { createDocument } from '../../../dev/standIns/shared/deviceAdapters';
import { writeOpml } from '../../../src/opml/writeOpml';
import { listSubscribedFeeds } from '../../../src/storage/podcasts';
import { buildFeed, buildItems } from '../../feeds/feedFixtures';
import { createTestApp } from '../../support/createTestApp';
import { startFixtureServer } from '../../support/startFixtureServer';
import { waitUntil } from '../../support/waitUntil';
import {
  countLoadedSubscriptions,
  EPISODES_PER_FEED,
  insertUnrelatedEpisode,
  refreshStaleFeeds,
  serveFeeds,
} from '../support/library';

const PUBLIC_FEED_COUNT = 3;

function servePrivateFeed(request, response) {
  response.statusCode = request.headers.authorization ? 200 : 401;
  response.end(buildFeed(buildItems(EPISODES_PER_FEED)));
}

export const importScenario = {
  name: 'an OPML import',
  expected: PUBLIC_FEED_COUNT + 1,

  async setUp() {
    const server = await startFixtureServer({ '/private': servePrivateFeed });
    const feedUrls = [
      server.getUrl('/private').replace('//', '//member:secret@'),
      ...serveFeeds(server, PUBLIC_FEED_COUNT),
    ];
    const text = writeOpml(
      feedUrls.map(feedUrl => ({ title: 'Podcast', feedUrl })),
      0,
    );
    const app = await createTestApp();

    return {
      app,
      episodeId: await insertUnrelatedEpisode(app),
      isResumedByRestart: async ({ database }) =>
        (await listSubscribedFeeds(database)).length === feedUrls.length,
      async runWork(target) {
        const { opml, store } = target;
        await opml.importFile(createDocument('podcasts.opml', text));
        await waitUntil(() => store.getState().opmlImport.status === 'done');
        return refreshStaleFeeds(target);
      },
      readResult: countLoadedSubscriptions,
    };
  },
};
