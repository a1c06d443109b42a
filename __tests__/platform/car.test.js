import { downloads } from '../../src/storage/schema';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { waitUntil } from '../support/waitUntil';
import { OFFLINE } from './support/installNativeModules';
import { startCar } from './support/startCar';

let app;
let podcastListId;

const getPlayer = () => app.trackPlayer.getSnapshot();

async function waitUntilIdle() {
  await app.services.playback.waitUntilIdle();
  await app.services.car.waitUntilIdle();
}

async function expectTitles(listId, titles) {
  await waitUntilIdle();
  await waitUntil(
    () => app.headUnit.listTitles(listId).length === titles.length,
  );
  expect(app.headUnit.listTitles(listId)).toEqual(titles);
}

const waitUntilPlaying = title =>
  waitUntil(
    () => getPlayer().state === 'playing' && getPlayer().track.title === title,
  );

/** One podcast: Episode 1 is downloaded, and Episodes 2 and 3 are queued. */
async function startWithLibrary(os) {
  app = await startCar({ os });
  const { database, platform, queue } = app.services;
  const podcast = await insertPodcast(database, { title: 'Old Roads' });
  const [first, second, third] = await insertEpisodes(database, podcast, 3);
  const localPath = `downloads/${first.episodeKey}.mp3`;
  await platform.files.writeText(localPath, 'audio');
  await database
    .insert(downloads)
    .values({ episodeId: first.id, localPath, state: 'done', requestedAt: 0 });
  await queue.addLast(second.id);
  await queue.addLast(third.id);
  podcastListId = `podcast-${podcast.id}`;
  await expectTitles('downloads', ['Episode 1']);
}

async function playDownloadUntil(positionSec) {
  app.headUnit.selectRow('downloads', 0);
  await waitUntilPlaying('Episode 1');
  await waitUntilIdle();
  app.trackPlayer.reportPosition(positionSec);
  await waitUntilIdle();
}

async function restartOffline(os) {
  app.emit('remote-pause');
  await waitUntilIdle();
  await app.services.stop();
  app = await startCar({ os, directory: app.directory, networkState: OFFLINE });
}

describe.each([
  ['Android Auto', 'android'],
  ['CarPlay', 'ios'],
])('%s with no phone screen', (_, os) => {
  beforeEach(() => startWithLibrary(os));

  test('Acceptance check 12: the car lists Subscriptions, Queue and Downloads', async () => {
    expect(await waitUntil(app.headUnit.listTabTitles)).toEqual([
      'Subscriptions',
      'Queue',
      'Downloads',
    ]);
  });

  test('Acceptance check 12: steering-wheel next plays the next queue item', async () => {
    await playDownloadUntil(60);
    app.emit('remote-next');
    await waitUntilIdle();
    expect(getPlayer()).toMatchObject({
      state: 'playing',
      track: { title: 'Episode 2' },
    });
  });

  test("Acceptance check 4: with a 45 s interval, the car's skip moves 1:00 to 1:45", async () => {
    await app.services.settings.update({ skipForwardSec: 45 });
    await playDownloadUntil(60);
    app.emit('remote-jump-forward');
    await waitUntilIdle();
    expect(getPlayer()).toMatchObject({
      position: 105,
      options: { forwardJumpInterval: 45 },
    });
  });

  test('with "skip by time" on, steering-wheel next moves 1:00 to 1:30', async () => {
    await app.services.settings.update({ nextSkipsByTime: true });
    await playDownloadUntil(60);
    app.emit('remote-next');
    await waitUntilIdle();
    expect(getPlayer().position).toBe(90);
  });

  test('choosing a podcast and then its third row plays Episode 3', async () => {
    await expectTitles('subscriptions', ['Old Roads']);
    app.headUnit.selectRow('subscriptions', 0);
    await expectTitles(podcastListId, ['Episode 1', 'Episode 2', 'Episode 3']);
    app.headUnit.selectRow(podcastListId, 2);
    await waitUntil(() => getPlayer().state === 'playing');
    expect(getPlayer().track.title).toBe('Episode 3');
  });

  test('unplugging at 10:00, reconnecting and pressing play resumes at 9:58', async () => {
    await playDownloadUntil(600);
    app.headUnit.setConnected(false);
    await waitUntilIdle();
    app.headUnit.setConnected(true);
    await waitUntilIdle();
    expect(getPlayer().state).toBe('paused');

    app.emit('remote-play');
    await waitUntilIdle();
    expect(getPlayer()).toMatchObject({ state: 'playing', position: 598 });
  });

  test('an episode that finishes leaves the Queue that the car shows', async () => {
    await playDownloadUntil(1800);
    await expectTitles('queue', ['Episode 1', 'Episode 2', 'Episode 3']);
    app.trackPlayer.setState('ended');
    await waitUntilPlaying('Episode 2');
    await expectTitles('queue', ['Episode 2', 'Episode 3']);
  });

  describe('on a cold start with no network', () => {
    beforeEach(async () => {
      await playDownloadUntil(600);
      await restartOffline(os);
      await expectTitles('queue', ['Episode 1', 'Episode 2', 'Episode 3']);
    });

    test('the last episode is loaded, and does not play', () => {
      expect(getPlayer().track.title).toBe('Episode 1');
      expect(app.modules.TrackPlayer.play).not.toHaveBeenCalled();
    });

    test('play resumes 10:00 at 9:58', async () => {
      app.emit('remote-play');
      await waitUntilPlaying('Episode 1');
      expect(getPlayer().position).toBe(598);
    });

    test("an episode without a download shows the error on the car's screen", async () => {
      app.headUnit.selectRow('queue', 1);
      expect(await waitUntil(app.headUnit.getErrorMessage)).toBe(
        'Not downloaded and no connection.',
      );
    });
  });
});

test('on Android, the voice query "old roads" plays its newest episode', async () => {
  await startWithLibrary('android');
  app.emit('remote-play-search', { query: 'old roads' });
  await waitUntilIdle();
  expect(getPlayer()).toMatchObject({
    state: 'playing',
    track: { title: 'Episode 1' },
  });
});
