import { getFeedErrorMessage } from '../../../src/feeds/feedErrors';
import { getPodcast } from '../../../src/storage/podcasts';
import {
  buildFeed,
  buildItem,
  buildItems,
  FEED_PATH,
  formatDate,
  HOUR_MS,
  subscribeToFeed,
} from '../../feeds/feedFixtures';
import { countEpisodes, listQueueTitles } from '../support/library';

const ETAG = '"second"';

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Of items 1 to 20, drops 5 and replaces 10 guids. Adds 1 new and 30 old items. */
const buildNextFeed = () =>
  buildFeed([
    buildItem(99, { date: formatDate(Date.now() + HOUR_MS) }),
    ...range(21, 50).map(number => buildItem(number)),
    ...range(11, 20).map(number =>
      buildItem(number, { guid: `new-${number}` }),
    ),
    ...range(6, 10).map(number => buildItem(number)),
  ]);

function serveNextFeed(request, response) {
  response.statusCode = request.headers['if-none-match'] === ETAG ? 304 : 200;
  response.setHeader('ETag', ETAG).end(buildNextFeed());
}

export const refreshScenario = {
  name: 'a refresh',
  expected: {
    episodeCount: 46,
    playedCount: 1,
    queue: ['Episode 18', 'Episode 99'],
  },

  async setUp() {
    const fixture = await subscribeToFeed(buildItems(20));
    const { app, server, podcastId } = fixture;
    const [playing, played, queued] = await fixture.readEpisodes();
    await app.library.setPlayed(played.id, true);
    await app.queue.addLast(queued.id);
    await app.library.updatePreferences(podcastId, { autoQueue: true });
    server.setRoute(FEED_PATH, serveNextFeed);

    return {
      app,
      episodeId: playing.id,
      async runWork({ feeds }) {
        const { errorCode } = await feeds.refreshPodcast(podcastId);
        return errorCode ? [getFeedErrorMessage(errorCode)] : [];
      },
      // The ETag is cleared before the first episode is written.
      isResumedByRestart: async ({ database }) =>
        (await getPodcast(database, podcastId)).etag !== '"first"',
      readResult: async target => ({
        episodeCount: await countEpisodes(target),
        playedCount: (await getPodcast(target.database, podcastId)).playedCount,
        queue: await listQueueTitles(target),
      }),
    };
  },
};
