import { startPublisher } from '../../dev/publisher/startPublisher';
import { getDownload } from '../../src/storage/downloads';
import { listPodcastEpisodes } from '../../src/storage/episodeLists';
import { getPodcast } from '../../src/storage/podcasts';
import { addCleanUp } from '../support/cleanUp';
import { createTestApp } from '../support/createTestApp';
import { waitUntil } from '../support/waitUntil';

const SLUG = 'paper-boats';

let publisher;
let app;
let podcastId;

beforeEach(async () => {
  publisher = await startPublisher();
  addCleanUp(publisher.close);
  app = await createTestApp();
  podcastId = await app.feeds.addFeed(publisher.getShow(SLUG).feedUrl);
});

function refreshWithFault(fault) {
  publisher.setFaults(SLUG, [fault]);
  return app.feeds.refreshPodcast(podcastId);
}

/** Returns the download row of the newest episode after its first attempt. */
async function downloadWithFault(fault) {
  await refreshWithFault(fault);
  const [{ id }] = await listPodcastEpisodes(app.database, { podcastId });
  await app.downloads.enqueue(id);
  await waitUntil(async () => {
    const { state, attemptCount } = await getDownload(app.database, id);
    return state === 'done' || state === 'failed' || attemptCount > 0;
  });
  return getDownload(app.database, id);
}

test.each([
  ['feedTruncated', 'truncated'],
  ['feedHtmlPage', 'webPage'],
  ['feedEmpty', 'empty'],
  ['feedUnreachable', 'unreachable'],
  ['feedOversized', 'tooLarge'],
  ['feedAtom', null],
  ['feedIrregular', null],
])('a refresh with %s has the error code %p', async (fault, errorCode) => {
  expect(await refreshWithFault(fault)).toEqual({ errorCode });
});

test.each([
  ['feedMoved', 'movedFeedUrl'],
  ['feedMovedToSelf', 'feedUrl'],
  ['feedMovedToDeadUrl', 'feedUrl'],
])("after %s the podcast has the show's %s", async (fault, urlField) => {
  await refreshWithFault(fault);

  const { feedUrl } = await getPodcast(app.database, podcastId);

  expect(feedUrl).toBe(publisher.getShow(SLUG)[urlField]);
});

test.each(['audioOddUrl', 'audioRedirectChain', 'unsafeNames'])(
  'a download with %s completes',
  async fault => {
    expect(await downloadWithFault(fault)).toMatchObject({ state: 'done' });
  },
);

test.each([
  'audioEarlyClose',
  'audioLoginPage',
  'audioNotFound',
  'audioUnreachable',
])('a download with %s stores a cause and no file', async fault => {
  expect(await downloadWithFault(fault)).toMatchObject({
    errorCode: expect.any(String),
    localPath: null,
  });
});
