import { UNDO_EXPIRY_MS } from '../../src/library/undo';
import { mergePositions } from '../../src/storage/positions';
import { waitUntil } from '../support/waitUntil';
import {
  downloadEpisode,
  enableSkippableTimers,
  listFileNames,
  readDownload,
  setUpEpisodes,
} from './support';

let app, episode, otherEpisode;

async function hasDownload() {
  await app.downloads.waitUntilIdle();
  return (await readDownload(app, episode)) !== null;
}

async function expireUndo() {
  await app.downloads.waitUntilIdle();
  jest.advanceTimersByTime(UNDO_EXPIRY_MS);
}

async function playToEnd() {
  await app.playback.playEpisode(episode.id);
  await app.platform.player.advance(5);
  await app.platform.player.jumpTo(1795);
  await app.platform.player.advance(5);
  await waitUntil(() => app.playback.getLoadedEpisodeId() !== episode.id);
}

beforeEach(async () => {
  enableSkippableTimers();
  const setup = await setUpEpisodes({ episodeCount: 2 });
  app = setup.app;
  [episode, otherEpisode] = setup.episodes;
});

describe('an unplayed download', () => {
  beforeEach(() => downloadEpisode(app, episode));

  test('is deleted after playing to the end', async () => {
    await playToEnd();

    expect(await hasDownload()).toBe(false);
    expect(await listFileNames(app)).toEqual([]);
  });

  test('stays during its last 30 seconds, although it is marked played', async () => {
    await app.playback.playEpisode(episode.id);

    await app.platform.player.jumpTo(1780);
    await app.playback.pause();

    expect(await hasDownload()).toBe(true);
  });

  test('stays when another episode interrupts it', async () => {
    await app.playback.playEpisode(episode.id);
    await app.platform.player.advance(120);

    await app.playback.playEpisode(otherEpisode.id);

    expect(await hasDownload()).toBe(true);
  });

  test('is deleted only after the Undo of Mark played expires', async () => {
    await app.library.markAllPlayed(episode.podcastId);
    await app.downloads.startAutomaticDownloads();
    expect(await hasDownload()).toBe(true);

    await expireUndo();

    expect(await hasDownload()).toBe(false);
  });

  test('stays when Mark played is undone', async () => {
    const { undo } = await app.library.markAllPlayed(episode.podcastId);

    await undo();
    await expireUndo();

    expect(await hasDownload()).toBe(true);
  });

  test('is deleted at start-up when the process died before Undo expired', async () => {
    await app.library.setPlayed(episode.id, true);

    app = await app.restart();

    expect(await hasDownload()).toBe(false);
  });

  test('is deleted when sync brings a played mark', async () => {
    const { episodeKey } = episode;
    const episodeKeys = await mergePositions(
      app.database,
      [{ episodeKey, positionSec: 0, played: true, updatedAt: Date.now() }],
      { isRemote: true },
    );

    app.events.emit('positionsChanged', { episodeKeys, source: 'sync' });

    expect(await hasDownload()).toBe(false);
  });

  test('played with the setting off stays, also once it is turned on', async () => {
    await app.settings.update({ autoDeletePlayed: false });
    await playToEnd();
    expect(await hasDownload()).toBe(true);

    await app.settings.update({ autoDeletePlayed: true });

    expect(await hasDownload()).toBe(true);
  });
});

describe('an episode downloaded after it was played', () => {
  beforeEach(async () => {
    await app.library.setPlayed(episode.id, true);
    await expireUndo();
    await downloadEpisode(app, episode);
  });

  test('stays, also after a restart', async () => {
    app = await app.restart();

    expect(await hasDownload()).toBe(true);
  });

  test('stays when Mark unplayed is undone', async () => {
    const { undo } = await app.library.setPlayed(episode.id, false);
    await app.downloads.waitUntilIdle();

    await undo();
    await expireUndo();

    expect(await hasDownload()).toBe(true);
  });

  test('is deleted after it is played again', async () => {
    await playToEnd();

    expect(await hasDownload()).toBe(false);
  });
});
