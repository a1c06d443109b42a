import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MediaRow } from '../../components/MediaRow';
import { RowPressable } from '../../components/RowPressable';
import { ToggleIndicator } from '../../components/ToggleIndicator';
import { getPodcastTitle } from '../../library/podcastTitle';
import { usePodcastQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { useToggleSubscription } from '../podcast/useToggleSubscription';
import { useUpdatePreferences } from '../podcast/useUpdatePreferences';

function PodcastControls({ podcast }) {
  const updatePreferences = useUpdatePreferences(podcast.id);
  const toggleSubscription = useToggleSubscription(podcast);
  const { title, autoDownload } = podcast;
  return (
    <>
      <RowPressable
        role="switch"
        aria-label={`Auto-download ${title}`}
        aria-checked={autoDownload}
        style={styles.toggle}
        onPress={() => updatePreferences({ autoDownload: !autoDownload })}
      >
        <ToggleIndicator isOn={autoDownload} />
      </RowPressable>
      <IconButton
        icon={Trash}
        size={50}
        color="textSecondary"
        label={`Unsubscribe from ${title}`}
        onPress={toggleSubscription}
      />
    </>
  );
}

function describePodcast({ autoDownload, refreshErrorCode }) {
  if (refreshErrorCode && refreshErrorCode !== 'offline') {
    return "Couldn't update this podcast.";
  }
  return `Auto-download ${autoDownload ? 'on' : 'off'}`;
}

/** `summary` has no preferences, so each visible row reads its own podcast. */
export function PodcastSetupRow({ summary }) {
  const navigation = useNavigation();
  const title = getPodcastTitle(summary);
  const { currentData: podcast } = usePodcastQuery(summary.id);
  return (
    <MediaRow
      artworkSource={summary}
      title={title}
      details={podcast && describePodcast(podcast)}
      label={`Settings for ${title}`}
      trailing={podcast && <PodcastControls podcast={podcast} />}
      onPress={() =>
        navigation.navigate('PodcastSettings', { podcastId: summary.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
