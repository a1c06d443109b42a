import Check from 'lucide-react-native/icons/check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSelector } from 'react-redux';
import { getDownloadErrorMessage } from '../../downloads/downloadErrors';
import { useEpisodeDescription } from '../../hooks/useEpisodeDescription';
import { formatBytes, joinDetails } from '../../utils/format';

const WAIT_ICONS = { wifi: Wifi, storage: HardDrive };

function describeTransfer({ receivedBytes, totalBytes } = {}) {
  if (!receivedBytes) {
    return { text: 'Starting…', progress: 0 };
  }
  const received = formatBytes(receivedBytes);
  return totalBytes > 0
    ? {
        text: `${received} of ${formatBytes(totalBytes)}`,
        progress: receivedBytes / totalBytes,
      }
    : { text: `${received} so far` };
}

/** Returns `{text, icon?, progress?, cause?, isHeldBack?}` for a row of Downloads. */
export function useDownloadStatus(episode) {
  const description = useEpisodeDescription(episode);
  const transfer = useSelector(
    ({ downloads }) => downloads.progressById[episode.id],
  );
  const waitReason = useSelector(
    ({ downloads }) =>
      episode.isAutomaticDownload && downloads.automaticWaitReason,
  );
  const isConnected = useSelector(({ network }) => network.isConnected);

  switch (episode.downloadState) {
    case 'downloading':
      return describeTransfer(transfer);
    case 'failed':
      return {
        text: description.downloadText,
        cause: getDownloadErrorMessage(episode.downloadErrorCode),
      };
    case 'queued':
      if (episode.downloadErrorCode && isConnected && !waitReason) {
        return { text: 'Trying again shortly' };
      }
      return {
        text: description.downloadText,
        icon: WAIT_ICONS[waitReason],
        isHeldBack: Boolean(waitReason) && isConnected,
      };
    default:
      return {
        text: joinDetails(
          description.text,
          formatBytes(episode.downloadedBytes),
        ),
        icon: description.isPlayed ? Check : undefined,
      };
  }
}
