import { getAudioUrls } from '../utils/trackingRedirects';

/** Returns the downloaded file as a source, or null if there is none. */
export async function getFileSource({ platform }, episode) {
  const { downloadState, localPath } = episode;
  const hasFile =
    downloadState === 'done' && (await platform.files.exists(localPath));
  return hasFile
    ? { url: platform.files.getUri(localPath), headers: {}, isFile: true }
    : null;
}

function getStreamSources({ settings, network, feeds }, episode) {
  const urls = network.get().isConnected
    ? getAudioUrls(episode.audioUrl, settings.get())
    : [];
  return Promise.all(
    urls.map(async url => ({
      url,
      headers: await feeds.getAuthHeaders(episode, url),
      isFile: false,
    })),
  );
}

/** Lists the sources that can be reached now, in the order to try them. */
export async function getAudioSources(context, episode) {
  const fileSource = await getFileSource(context, episode);
  const streamSources = await getStreamSources(context, episode);
  return fileSource ? [fileSource, ...streamSources] : streamSources;
}
