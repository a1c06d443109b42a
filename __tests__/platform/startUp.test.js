import { insertEpisodes, insertPodcast } from '../support/builders';
import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import { startPhoneApp } from './support/startPhoneApp';

const FEED = `<rss><channel><title>Old Roads</title><item><title>The Silk Road</title>
  <guid>1</guid><enclosure url="https://audio.example/1.mp3" type="audio/mpeg"/>
</item></channel></rss>`;

async function playNewEpisode({ services }) {
  const podcast = await insertPodcast(services.database);
  const [episode] = await insertEpisodes(services.database, podcast, 1);
  await services.playback.playEpisode(episode.id);
  await services.playback.waitUntilIdle();
}

async function pauseAt({ services, trackPlayer, emit }, positionSec) {
  trackPlayer.reportPosition(positionSec);
  emit('remote-pause');
  await services.playback.waitUntilIdle();
}

describe.each(['android', 'ios'])('index.js on %s with no screen', os => {
  test('configures the native player with the default intervals', async () => {
    const { trackPlayer } = await startPhoneApp({ os });
    expect(trackPlayer.getSnapshot().options).toMatchObject({
      backwardJumpInterval: 15,
      forwardJumpInterval: 30,
    });
  });

  test('plays nothing after a restart until asked', async () => {
    const firstRun = await startPhoneApp({ os });
    await playNewEpisode(firstRun);
    await pauseAt(firstRun, 600);
    await firstRun.services.stop();

    const { modules, services } = await startPhoneApp({
      os,
      directory: firstRun.directory,
    });
    await services.playback.waitUntilIdle();
    expect(modules.TrackPlayer.play).not.toHaveBeenCalled();
  });

  test('a play button during start-up resumes 10:00 at 9:58', async () => {
    const firstRun = await startPhoneApp({ os });
    await playNewEpisode(firstRun);
    await pauseAt(firstRun, 600);
    await firstRun.services.stop();

    const { trackPlayer } = await startPhoneApp({
      os,
      directory: firstRun.directory,
      beforeStarted: ({ emit }) => emit('remote-play'),
    });
    await waitUntil(() => trackPlayer.getSnapshot().state === 'playing');
    expect(trackPlayer.getSnapshot().position).toBe(598);
  });
});

test("the headless background task stores a stale feed's episodes", async () => {
  const server = await startFixtureServer({ '/feed.xml': { body: FEED } });
  const { services, runHeadlessTask } = await startPhoneApp();
  await insertPodcast(services.database, {
    feedUrl: server.getUrl('/feed.xml'),
    lastRefreshedAt: 1,
  });
  await runHeadlessTask('BackgroundFetch', { taskId: 'task', timeout: false });
  const { executeSql } = services.platform.database;
  expect(await executeSql('select title from episodes', [])).toEqual([
    ['The Silk Road'],
  ]);
});
