import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { BAR_MAX_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { useIsWaitingForAudio } from './useIsWaitingForAudio';

function useSourceDescription(episode) {
  const isConnected = useSelector(state => state.network.isConnected);
  const isWaiting = useIsWaitingForAudio();
  if (episode?.downloadState === 'done') {
    return isWaiting ? 'Loading…' : 'Downloaded';
  }
  if (isWaiting) {
    return 'Buffering…';
  }
  return isConnected ? 'Streaming' : 'Offline · Not downloaded';
}

export function PlayerHeader({ episode, showsTitle, onClose }) {
  const { openEpisodeActions } = useOverlays();
  const source = useSourceDescription(episode);
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronDown} label="Close player" onPress={onClose} />
      <Text
        variant={showsTitle ? 'rowTitle' : 'overline'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {showsTitle ? episode.title : source}
      </Text>
      <IconButton
        icon={Ellipsis}
        label="Episode actions"
        disabled={!episode}
        onPress={() => openEpisodeActions(episode.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.barInset,
  },
  label: { flex: 1, textAlign: 'center' },
});
