import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { formatCount } from '../utils/format';
import { useOverlays } from './useOverlays';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

function describeBackup({ exportedAt, subscriptions, queue }) {
  const feedUrls = subscriptions
    .filter(subscription => subscription.subscribed)
    .map(subscription => subscription.feedUrl);
  return (
    `It was made on ${format(exportedAt, 'd MMMM yyyy')} and has ` +
    `${formatCount(new Set(feedUrls).size, 'podcast')} and ` +
    `${formatCount(queue.length, 'queued episode')}. ` +
    'Anything newer on this phone is kept. Your settings are replaced.'
  );
}

/** Returns the actions that read and write OPML and backup files. None of them rejects. */
export function useLibraryFiles() {
  const { backup, opml, platform, store } = useServices();
  const navigation = useNavigation();
  const { confirm, showToast } = useOverlays();
  const runAction = useRunAction();

  async function importOpml(openedFile) {
    const file = openedFile ?? (await platform.documents.pickFile());
    if (!file) {
      return;
    }
    // The screen opens once the file is valid, since saving it can take seconds.
    const unsubscribe = store.subscribe(() => {
      if (store.getState().opmlImport.status === 'saving') {
        unsubscribe();
        navigation.navigate('Import');
      }
    });
    await opml.importFile(file).finally(unsubscribe);
  }

  async function restoreBackup() {
    const file = await platform.documents.pickFile();
    if (!file) {
      return;
    }
    const contents = await backup.readBackup(file);
    const isConfirmed = await confirm({
      title: 'Restore this backup?',
      message: describeBackup(contents),
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      await backup.restoreBackup(contents);
      showToast({ message: 'Backup restored' });
    }
  }

  return {
    importOpml: file => runAction(() => importOpml(file)),
    exportOpml: () => runAction(opml.exportSubscriptions),
    exportBackup: () => runAction(backup.exportBackup),
    restoreBackup: () => runAction(restoreBackup),
  };
}
