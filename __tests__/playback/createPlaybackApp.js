import { getEpisodeDetails } from '../../src/storage/episodeSummaries';
import { mergePositions } from '../../src/storage/positions';
import { listQueuedIds } from '../../src/storage/queueItems';
import { downloads, positions } from '../../src/storage/schema';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';

const MINUTE_MS = 60000;

function addPlaybackControls(app, fixtures) {
  const { database, events, playback, platform, store } = app;

  /** Wraps a control so that it resolves after playback has reacted to it. */
  const withIdleWait =
    control =>
    async (...args) => {
      await control(...args);
      await playback.waitUntilIdle();
    };

  /** Stores a position as a pull from another device does. */
  async function pullPosition({ episodeKey }, { positionSec, played = false }) {
    const updatedAt = app.clock.getSyncTime() + MINUTE_MS;
    const record = { episodeKey, positionSec, played, updatedAt };
    const episodeKeys = await database.transaction(tx =>
      mergePositions(tx, [record], { isRemote: true }),
    );
    events.emit('positionsChanged', { episodeKeys, source: 'sync' });
  }

  async function addDownload({ id: episodeId, episodeKey }) {
    const localPath = `downloads/${episodeKey}.mp3`;
    await platform.files.writeText(localPath, 'audio');
    await database
      .insert(downloads)
      .values({ episodeId, localPath, state: 'done', requestedAt: 0 });
    return platform.files.getUri(localPath);
  }

  return {
    ...app,
    ...fixtures,
    player: platform.player,
    getState: () => store.getState().playback,
    getStored: episode => getEpisodeDetails(database, episode.id),
    listPositions: () => database.select().from(positions),
    listQueuedIds: () => listQueuedIds(database),
    addDownload,
    pullPosition,
    receivePosition: withIdleWait(pullPosition),
    run: withIdleWait(action => action()),
    play: withIdleWait((episode, options) =>
      episode ? playback.playEpisode(episode.id, options) : playback.play(),
    ),
    listenFor: withIdleWait(platform.player.advance),
    listenUntil: withIdleWait(platform.player.jumpTo),
    sendRemote: withIdleWait(platform.player.sendRemote),
    setConnected: withIdleWait(isConnected =>
      platform.network.setState({ isConnected, isWifi: isConnected }),
    ),
    async enqueue(...episodes) {
      for (const episode of episodes) {
        await app.queue.addLast(episode.id);
      }
    },
    restart: async options =>
      addPlaybackControls(await app.restart(options), fixtures),
  };
}

/** A test app with one podcast and three 30-minute episodes: `first`, `second` and `third`. */
export async function createPlaybackApp({
  podcast: podcastColumns,
  first: firstColumns = {},
} = {}) {
  const app = await createTestApp();
  const podcast = await insertPodcast(app.database, podcastColumns);
  const [first, second, third] = await insertEpisodes(app.database, podcast, [
    firstColumns,
    {},
    {},
  ]);
  return addPlaybackControls(app, { podcast, first, second, third });
}

export async function createPlayingApp(positionSec, options) {
  const app = await createPlaybackApp(options);
  await app.play(app.first);
  await app.listenUntil(positionSec);
  return app;
}

export async function createPausedApp(positionSec, options) {
  const app = await createPlayingApp(positionSec, options);
  await app.run(app.playback.pause);
  return app;
}
