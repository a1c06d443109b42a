import { downloads } from '../../src/storage/schema';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';

export const OFFLINE = { isConnected: false, isWifi: false };

/** Adds what a car can do and see to started services. */
export function addCarControls(app) {
  const { database, platform, playback, car } = app;

  async function waitUntilIdle() {
    await playback.waitUntilIdle();
    await car.waitUntilIdle();
  }

  async function readList(listId) {
    await waitUntilIdle();
    return JSON.parse(await platform.files.readText(`car/${listId}.json`));
  }

  return {
    ...app,
    waitUntilIdle,
    readList,
    listTitles: async listId =>
      (await readList(listId)).items.map(item => item.title),

    async addPodcast(columns, episodeItems = 3) {
      const podcast = await insertPodcast(database, columns);
      const episodes = await insertEpisodes(database, podcast, episodeItems);
      app.invalidateTags(['Podcasts', 'Episodes']);
      await waitUntilIdle();
      return { id: podcast.id, listId: `podcast-${podcast.id}`, episodes };
    },

    async addDownload({ id: episodeId, episodeKey }, state = 'done') {
      const localPath = `downloads/${episodeKey}.mp3`;
      await platform.files.writeText(localPath, 'audio');
      await database
        .insert(downloads)
        .values({ episodeId, localPath, state, requestedAt: 0 });
      app.invalidateTags(['Episodes']);
    },

    async pauseAt(episode, positionSec) {
      await playback.playEpisode(episode.id, { startSec: positionSec });
      await playback.pause();
      await waitUntilIdle();
    },

    async sendRemote(command, details) {
      await platform.player.sendRemote(command, details);
      await car.waitUntilIdle();
      await waitUntilIdle();
    },

    /** Returns the ids of the lists that `action` caused to be announced. */
    async listAnnouncedIds(action) {
      await waitUntilIdle();
      const { notifiedListIds } = platform.car;
      notifiedListIds.length = 0;
      await action();
      await waitUntilIdle();
      return notifiedListIds.flat().sort();
    },

    restart: async options => addCarControls(await app.restart(options)),
  };
}

export const createCarApp = async options =>
  addCarControls(await createTestApp(options));
