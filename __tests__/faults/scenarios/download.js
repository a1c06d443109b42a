import { getDownloadErrorMessage } from '../../../src/downloads/downloadErrors';
import { listDownloads } from '../../../src/storage/downloads';
import { runAutomaticDownloads, setUpEpisodes } from '../../downloads/support';

const EPISODE_COUNT = 4;

const listFailed = async ({ database }) =>
  (await listDownloads(database)).filter(
    episode => episode.downloadState === 'failed',
  );

async function runWork(app) {
  for (const episode of await listFailed(app)) {
    await app.downloads.retry(episode.id);
  }
  await runAutomaticDownloads(app);
  return (await listFailed(app)).map(episode =>
    getDownloadErrorMessage(episode.downloadErrorCode),
  );
}

export const downloadScenario = {
  name: 'a download',
  expected: Array(EPISODE_COUNT).fill('done'),

  async setUp() {
    const { app, episode, addEpisodes } = await setUpEpisodes({
      podcast: { autoDownload: true },
    });
    await addEpisodes(
      Array(EPISODE_COUNT).fill({ isAutoDownloadPending: true }),
    );
    return {
      app,
      episodeId: episode.id,
      runWork,
      isResumedByRestart: () => true,
      readResult: async ({ database }) =>
        (await listDownloads(database)).map(row => row.downloadState),
    };
  },
};
