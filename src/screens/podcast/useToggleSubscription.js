import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useUndoToast } from '../../hooks/useUndoToast';
import { listDownloadIds } from '../../storage/downloads';
import { formatCount } from '../../utils/format';

const DOWNLOAD_CHOICES = [
  { label: 'Remove downloads', variant: 'danger', value: 'remove' },
  { label: 'Keep downloads', variant: 'secondary', value: 'keep' },
];

export function useToggleSubscription(podcast) {
  const { database, library, downloads } = useServices();
  const { choose } = useOverlays();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();

  async function askAboutDownloads() {
    const { length: downloadCount } = await listDownloadIds(
      database,
      podcast.id,
    );
    if (downloadCount === 0) {
      return 'keep';
    }
    return choose({
      title: 'Remove downloads too?',
      message: `You have ${formatCount(downloadCount, 'download')} from ${podcast.title}.`,
      actions: DOWNLOAD_CHOICES,
    });
  }

  async function unsubscribe() {
    const choice = await askAboutDownloads();
    if (choice === null) {
      return;
    }
    await library.unsubscribe(podcast.id);
    if (choice === 'remove') {
      await downloads.removeForPodcast(podcast.id);
    } else {
      showUndoToast('Unsubscribed', () => library.subscribe(podcast.id));
    }
  }

  return () =>
    runAction(
      podcast.subscribed ? unsubscribe : () => library.subscribe(podcast.id),
    );
}
