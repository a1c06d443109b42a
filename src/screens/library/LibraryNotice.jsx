import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';

/** Shows the most important lasting condition of the library, if there is one. */
export function LibraryNotice() {
  const navigation = useNavigation();
  const isConnected = useSelector(state => state.network.isConnected);
  const isSignInExpired = useSelector(
    state => state.account.status === 'expired',
  );
  const { status, fetchedCount, addedCount } = useSelector(
    state => state.opmlImport,
  );

  if (!isConnected) {
    return (
      <Notice
        icon={WifiOff}
        title="You're offline"
        message="Downloaded episodes still play."
        actionLabel="View"
        onAction={() =>
          navigation.navigate('DownloadsTab', {
            screen: 'Downloads',
            pop: true,
          })
        }
      />
    );
  }
  if (isSignInExpired) {
    return (
      <Notice
        title="Sync is paused"
        message="You were signed out. Your library is safe."
        actionLabel="Sign in"
        onAction={() => navigation.navigate('Account')}
      />
    );
  }
  if (status === 'fetching') {
    return (
      <Notice
        icon={RefreshCw}
        title="Importing podcasts"
        message={`${fetchedCount} of ${addedCount}`}
        actionLabel="View"
        onAction={() => navigation.navigate('Import')}
      />
    );
  }
  return null;
}
