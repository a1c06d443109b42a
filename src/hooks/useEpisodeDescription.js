import { useSelector } from 'react-redux';
import { formatTimeLeft, joinDetails } from '../utils/format';
import { useEpisodeProgress, useEpisodeStatus } from './useEpisodeProgress';

const WAIT_MESSAGES = {
  wifi: 'Waiting for Wi-Fi',
  storage: 'Waiting for storage',
};

/** Describes an unfinished download from the store's state; otherwise returns null. */
export function describeDownload(episode, { downloads, network }) {
  if (episode.downloadState === 'failed') {
    return "Couldn't download";
  }
  if (episode.downloadState === 'downloading') {
    const { receivedBytes, totalBytes } =
      downloads.progressById[episode.id] ?? {};
    return totalBytes > 0
      ? `Downloading ${Math.floor((100 * receivedBytes) / totalBytes)}%`
      : 'Downloading';
  }
  if (episode.downloadState !== 'queued') {
    return null;
  }
  if (episode.isAutomaticDownload && downloads.automaticWaitReason) {
    return WAIT_MESSAGES[downloads.automaticWaitReason];
  }
  return network.isConnected
    ? 'Waiting to download'
    : 'Waiting for a connection';
}

/** Returns what is true of an episode now, for its row and its screen-reader label. */
export function useEpisodeDescription(episode) {
  const status = useEpisodeStatus(episode.id);
  const position = useEpisodeProgress(episode);
  const downloadText = useSelector(state => describeDownload(episode, state));

  const isBuffering = status === 'loading' || status === 'buffering';
  const isPlayed = episode.played && !isBuffering && status !== 'playing';
  const timeText = isPlayed ? 'Played' : formatTimeLeft(position);
  const text = isBuffering ? 'Buffering…' : timeText;
  const isDownloaded = episode.downloadState === 'done';

  return {
    text,
    downloadText,
    isPlayed,
    isDownloaded,
    isQueued: episode.isQueued,
    hasFailedDownload: episode.downloadState === 'failed',
    progress: isPlayed ? 0 : position.progress,
    spokenText: joinDetails(
      text,
      downloadText,
      isDownloaded && 'Downloaded',
      episode.isQueued && 'In queue',
    ),
  };
}
