import {
  listDownloadedFiles,
  requeueInterruptedDownloads,
  updateDownload,
} from '../storage/downloads';
import { hashText } from '../utils/keys';
import { getAudioUrls } from '../utils/trackingRedirects';
import { fetchFile } from './fetchFile';
import { getAudioExtension } from './fileTypes';

const DIRECTORY = 'downloads';

/** A guid that a feed reuses gives this episode the key that named another's file. */
async function getBasePath(database, { id, episodeKey }) {
  const basePath = `${DIRECTORY}/${episodeKey}`;
  const files = await listDownloadedFiles(database);
  return files.some(({ localPath }) => localPath.startsWith(basePath))
    ? `${DIRECTORY}/${hashText(`${episodeKey}\n${id}`)}`
    : basePath;
}

/** Downloads an episode's audio, from the tracking-free URL if that works. */
export async function fetchEpisodeFile(
  { database, platform, settings, feeds },
  episode,
  { signal, isWifiOnly, onProgress },
) {
  const basePath = await getBasePath(database, episode);
  const fetchUrl = async url =>
    fetchFile(platform.files, {
      url,
      headers: await feeds.getAuthHeaders(episode, url),
      basePath,
      getExtension: getAudioExtension,
      signal,
      isWifiOnly,
      onProgress,
    });
  const [firstUrl, fallbackUrl] = getAudioUrls(
    episode.audioUrl,
    settings.get(),
  );
  try {
    return await fetchUrl(firstUrl);
  } catch (error) {
    if (!fallbackUrl || signal.aborted || error.code === 'diskFull') {
      throw error;
    }
    return fetchUrl(fallbackUrl);
  }
}

/** Repairs what process death or the OS left behind. No download may be running. */
export async function reconcileEpisodeFiles({ database, platform }) {
  await requeueInterruptedDownloads(database);
  const entries = await platform.files.list(DIRECTORY);
  const unclaimedPaths = new Set(
    entries.map(({ name }) => `${DIRECTORY}/${name}`),
  );
  for (const { episodeId, localPath } of await listDownloadedFiles(database)) {
    if (!unclaimedPaths.delete(localPath)) {
      await updateDownload(database, episodeId, {
        state: 'failed',
        errorCode: 'fileMissing',
        localPath: null,
        downloadedBytes: 0,
      });
    }
  }
  for (const path of unclaimedPaths) {
    await platform.files.remove(path);
  }
}
