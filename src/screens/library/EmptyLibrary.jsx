import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLibraryFiles } from '../../hooks/useLibraryFiles';

export function EmptyLibrary({ onSearch }) {
  const navigation = useNavigation();
  const isSignedIn = useSelector(state => state.account.status === 'signedIn');
  const { importOpml } = useLibraryFiles();
  return (
    <EmptyState
      icon={AudioLines}
      sideIcons={[Mic, Headphones]}
      title="No podcasts yet"
      titleVariant="pageTitle"
      message="Find a show, or bring your subscriptions from another app."
    >
      <Button icon={Search} label="Search" onPress={onSearch} />
      <Button
        variant="secondary"
        label="Import OPML"
        onPress={() => importOpml()}
      />
      {!isSignedIn && (
        <Button
          variant="text"
          label="I have an account"
          onPress={() => navigation.navigate('Account')}
        />
      )}
    </EmptyState>
  );
}
