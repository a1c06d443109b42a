import { waitUntil } from '../support/waitUntil';
import {
  createSignedInApp,
  startTestSyncServer,
  storePosition,
} from '../sync/support/syncApps';
import { addCarControls, createCarApp, OFFLINE } from './createCarApp';

const OFFLINE_MESSAGE = 'Not downloaded and no connection.';

let app;
let roads;

const sendQuery = query => app.sendRemote('playSearch', { query });
const selectEpisode = ({ id }) =>
  app.sendRemote('playId', { mediaId: `episode-${id}` });

function getPlayingTrack() {
  const { state, track } = app.platform.player.getSnapshot();
  return state === 'playing' ? track : null;
}

describe('a guest', () => {
  beforeEach(async () => {
    app = await createCarApp();
    roads = await app.addPodcast({ title: 'Old Roads' }, [
      { title: 'The Silk Road' },
      { title: 'Café Culture' },
      { title: 'Salt' },
    ]);
  });

  test('choosing a row plays its episode', async () => {
    await selectEpisode(roads.episodes[1]);
    expect(getPlayingTrack().title).toBe('Café Culture');
  });

  test('a row chosen before the services start plays', async () => {
    const mediaId = `episode-${roads.episodes[2].id}`;
    app = await app.restart({
      beforeStart: ({ platform }) =>
        platform.player.sendRemote('playId', { mediaId }),
    });
    expect((await waitUntil(getPlayingTrack)).title).toBe('Salt');
  });

  test.each(['episode-999', 'message-queue', ''])(
    'the unknown id "%s" shows an error in the car',
    async mediaId => {
      await app.sendRemote('playId', { mediaId });
      expect(app.platform.car.shownErrors).toEqual([
        'This episode is no longer available.',
      ]);
    },
  );

  test.each([
    ['old roads', 'The Silk Road'],
    ['the Old Roads podcast', 'The Silk Road'],
    ['the latest episode of old roads', 'The Silk Road'],
    ['cafe culture', 'Café Culture'],
    ['salt.', 'Salt'],
  ])('the query "%s" plays "%s"', async (query, title) => {
    await sendQuery(query);
    expect(getPlayingTrack().title).toBe(title);
  });

  test('an exact episode title beats a partial podcast title', async () => {
    await app.addPodcast({ title: 'Salt and Pepper' });
    await sendQuery('salt');
    expect(getPlayingTrack().title).toBe('Salt');
  });

  test('an exact podcast title beats a partial one with a newer episode', async () => {
    await app.addPodcast({ title: 'Old Roads Extra' }, [
      { publishedAt: Date.now() },
    ]);
    await sendQuery('old roads');
    expect(getPlayingTrack().title).toBe('The Silk Road');
  });

  test("a podcast's name resumes its episode in progress", async () => {
    await app.pauseAt(roads.episodes[2], 600);
    await sendQuery('old roads');
    expect(getPlayingTrack().title).toBe('Salt');
    expect(app.platform.player.getSnapshot().positionSec).toBe(598);
  });

  test("a podcast's name skips its played episodes", async () => {
    await app.library.setPlayed(roads.episodes[0].id, true);
    await sendQuery('old roads');
    expect(getPlayingTrack().title).toBe('Café Culture');
  });

  test("offline, a podcast's name plays its downloaded episode", async () => {
    await app.addDownload(roads.episodes[2]);
    app.platform.network.setState(OFFLINE);
    await sendQuery('old roads');
    expect(getPlayingTrack().title).toBe('Salt');
  });

  test('a podcast with every episode played shows "No unplayed episodes."', async () => {
    await app.library.markAllPlayed(roads.id);
    await sendQuery('old roads');
    expect(app.platform.car.shownErrors).toEqual(['No unplayed episodes.']);
  });

  test.each(['zeppelin', '" OR *', 'the latest podcast'])(
    'the unmatched query "%s" shows an error in the car',
    async query => {
      await sendQuery(query);
      expect(app.platform.car.shownErrors).toEqual([
        "That isn't in your library.",
      ]);
    },
  );

  test('an empty query resumes the last episode after a restart', async () => {
    await app.pauseAt(roads.episodes[1], 600);
    app = await app.restart();
    await sendQuery('');
    expect(getPlayingTrack()).toMatchObject({
      title: 'Café Culture',
      startSec: 598,
    });
  });

  test('an empty query with no last episode starts the queue', async () => {
    await app.queue.addLast(roads.episodes[2].id);
    await sendQuery(' ');
    expect(getPlayingTrack().title).toBe('Salt');
  });

  test('an empty query with nothing to play shows "Nothing to resume."', async () => {
    await sendQuery('');
    expect(app.platform.car.shownErrors).toEqual(['Nothing to resume.']);
  });

  test('offline, choosing an episode without a download shows the error once', async () => {
    app.platform.network.setState(OFFLINE);
    await selectEpisode(roads.episodes[0]);
    expect(app.platform.car.shownErrors).toEqual([OFFLINE_MESSAGE]);
  });

  test('a stream that fails offline shows the error in the car', async () => {
    await selectEpisode(roads.episodes[0]);
    app.platform.network.setState(OFFLINE);
    await app.platform.player.fail();
    await app.waitUntilIdle();
    expect(app.platform.car.shownErrors).toEqual([OFFLINE_MESSAGE]);
  });

  test('next with an empty queue shows "Queue is empty." in the car', async () => {
    await app.sendRemote('next');
    expect(app.platform.car.shownErrors).toEqual(['Queue is empty.']);
  });

  test('a notice that is not about playback stays off the car', () => {
    app.events.emit('notice', { message: 'Added 4, skipped 1.' });
    expect(app.platform.car.shownErrors).toEqual([]);
  });
});

describe('a signed-in car, after the phone stopped at 12:30', () => {
  const PODCAST = { title: 'Old Roads', feedUrl: 'http://127.0.0.1:9/roads' };
  const EPISODES = [{ sourceId: 'a' }, { sourceId: 'b' }];

  beforeEach(async () => {
    const server = await startTestSyncServer();
    const phone = await createSignedInApp(server);
    app = addCarControls(await createSignedInApp(server));
    roads = await app.addPodcast(PODCAST, EPISODES);
    await storePosition(phone, roads.episodes[1].episodeKey, 750);
    await phone.sync.flush();
  });

  test.each(['', 'old roads'])(
    'the query "%s" pulls, and resumes that episode at 12:28',
    async query => {
      await sendQuery(query);
      expect(getPlayingTrack()).toMatchObject({
        title: 'Episode 2',
        startSec: 748,
      });
    },
  );

  test('a row chosen while a voice search pulls wins', async () => {
    app.platform.player.sendRemote('playSearch', { query: '' });
    await selectEpisode(roads.episodes[0]);
    expect(getPlayingTrack().title).toBe('Episode 1');
  });
});
