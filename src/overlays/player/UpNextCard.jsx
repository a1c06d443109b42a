import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { PLAYBACK_MESSAGES } from '../../playback/playbackErrors';
import { useFirstQueuedQuery } from '../../store/playerEndpoints';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

const ARTWORK_SIZE = 36;

/** The first queued episode. Pressing it opens the Queue tab. */
export function UpNextCard({ episodeId, isCompact }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { closePlayer } = useOverlays();
  const runCommand = usePlaybackCommand();
  const { data: next, isLoading } = useFirstQueuedQuery({
    excludedId: episodeId,
  });
  const title = next?.title ?? (isLoading ? ' ' : PLAYBACK_MESSAGES.queueEmpty);

  function openQueue() {
    closePlayer();
    navigation.navigate('QueueTab');
  }

  return (
    <View style={[styles.card, !isCompact && styles.spacious]}>
      <RowPressable
        aria-label={`Up next, ${title}`}
        style={styles.main}
        onPress={openQueue}
      >
        {next ? (
          <Artwork source={next} size={ARTWORK_SIZE} />
        ) : (
          <View style={styles.placeholder}>
            <Icon icon={ListMusic} size={18} color="textSecondary" />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="overline" color="textSecondary">
            Up next
          </Text>
          <Text
            variant="rowTitle"
            color={next ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
          >
            {title}
          </Text>
        </View>
      </RowPressable>
      {next && (
        <IconButton
          icon={SkipForward}
          iconSize={20}
          label="Skip to next episode"
          onPress={() => runCommand(playback => playback.playEpisode(next.id))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xxs,
    paddingRight: spacing.xxs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.bar,
  },
  spacious: { marginTop: spacing.md },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
  },
  text: { flex: 1 },
  placeholder: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.artwork,
    backgroundColor: colors.border,
  },
}));
