import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import ListX from 'lucide-react-native/icons/list-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useSelector } from 'react-redux';
import { formatBytes, joinDetails } from '../utils/format';
import { useMarkAllPlayed } from './useMarkAllPlayed';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';
import { useShare } from './useShare';
import { useUndoToast } from './useUndoToast';

function createDownloadAction(episode, downloads) {
  const remove = () => downloads.remove(episode.id);
  switch (episode.downloadState) {
    case 'done':
      return { icon: Trash, label: 'Delete download', onPress: remove };
    case 'queued':
    case 'downloading':
      return { icon: X, label: 'Cancel download', onPress: remove };
    case 'failed':
      return {
        icon: RotateCcw,
        label: 'Retry download',
        onPress: () => downloads.retry(episode.id),
      };
    default:
      return {
        icon: CircleArrowDown,
        label: joinDetails(
          'Download',
          episode.audioBytes > 0 && formatBytes(episode.audioBytes),
        ),
        onPress: () => downloads.enqueue(episode.id),
      };
  }
}

/** Returns an episode's actions as `{icon, label, onPress}`; one that does not apply is null. */
export function useEpisodeActions(episode) {
  const { queue, downloads, library } = useServices();
  const { showToast } = useOverlays();
  const showUndoToast = useUndoToast();
  const markAllPlayed = useMarkAllPlayed();
  const isLoaded = useSelector(
    state => state.playback.episodeId === episode.id,
  );
  const { shareEpisode } = useShare();

  const playNext = {
    icon: ListStart,
    label: 'Play next',
    async onPress() {
      await queue.addNext(episode.id);
      showToast({ message: 'Playing next' });
    },
  };
  const addToQueue = {
    icon: ListEnd,
    label: 'Add to queue',
    async onPress() {
      await queue.addLast(episode.id);
      showToast({ message: 'Added to queue' });
    },
  };
  const removeFromQueue = {
    icon: ListX,
    label: 'Remove from queue',
    async onPress() {
      showUndoToast('Removed from queue', await queue.remove(episode.id));
    },
  };
  const toggleQueued = episode.isQueued ? removeFromQueue : addToQueue;

  return {
    playNext: isLoaded ? null : playNext,
    toggleQueued: isLoaded ? null : toggleQueued,
    download: createDownloadAction(episode, downloads),
    togglePlayed: {
      icon: episode.played ? RotateCcw : Check,
      label: episode.played ? 'Mark unplayed' : 'Mark played',
      async onPress() {
        const { undo } = await library.setPlayed(episode.id, !episode.played);
        showUndoToast(
          episode.played ? 'Marked unplayed' : 'Marked played',
          undo,
        );
      },
    },
    markOlderPlayed: {
      icon: CheckCheck,
      label: 'Mark older as played',
      onPress: () =>
        markAllPlayed(episode.podcastId, {
          publishedBefore: episode.publishedAt,
        }),
    },
    share: {
      icon: Share,
      label: 'Share',
      onPress: () => shareEpisode(episode),
    },
  };
}
