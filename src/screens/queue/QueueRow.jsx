import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { EpisodeStatusLine } from '../../components/episodes/EpisodeStatusLine';
import { Icon } from '../../components/Icon';
import { MediaRow } from '../../components/MediaRow';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { useAccessibilityActions } from '../../hooks/useAccessibilityActions';
import { useEpisodeDescription } from '../../hooks/useEpisodeDescription';
import { useLayout } from '../../hooks/useLayout';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useUndoToast } from '../../hooks/useUndoToast';
import { moveQueueItem } from '../../store/queueEndpoints';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';

/** How far the raised card of a dragged row extends into the gutters. */
const CARD_OVERHANG = 10;

/** Screen readers skip the handle and use the row's actions. */
function DragHandle({ onDragStart }) {
  const styles = useStyles();
  // This gesture only reports the touch; the list's own gesture moves the row.
  const touch = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onBegin(onDragStart);
  return (
    <GestureDetector gesture={touch}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={styles.handle}
      >
        <Icon icon={GripVertical} size={20} color="textSecondary" />
      </View>
    </GestureDetector>
  );
}

/** A long podcast title is truncated, so that the time stays visible. */
function Details({ episode, description }) {
  const styles = useStyles();
  const hasStatus = Boolean(description.text || description.downloadText);
  return (
    <View style={styles.details}>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.podcastTitle}
      >
        {episode.podcastTitle}
      </Text>
      {hasStatus && (
        <Text variant="caption" color="textSecondary">
          ·
        </Text>
      )}
      <View style={styles.status}>
        <EpisodeStatusLine description={{ ...description, progress: 0 }} />
      </View>
    </View>
  );
}

export const QueueRow = memo(function QueueRowContent({
  episode,
  index,
  lastIndex,
  isDragging,
  onDragStart,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { queue } = useServices();
  const { openEpisodeActions } = useOverlays();
  const { gutter } = useLayout();
  const showUndoToast = useUndoToast();
  const description = useEpisodeDescription({ ...episode, isQueued: false });

  async function remove() {
    showUndoToast('Removed from queue', await queue.remove(episode.id));
  }

  const createMoveAction = (label, toIndex) => ({
    label,
    onPress: () => dispatch(moveQueueItem(episode.id, toIndex)),
  });
  const accessibilityProps = useAccessibilityActions([
    index > 0 && createMoveAction('Move up', index - 1),
    index < lastIndex && createMoveAction('Move down', index + 1),
    index > 1 && createMoveAction('Move to top', 0),
    index < lastIndex - 1 && createMoveAction('Move to bottom', lastIndex),
    { label: 'Remove from queue', onPress: remove },
  ]);

  return (
    <SwipeableRow
      actionLabel="Remove"
      onAction={remove}
      isEnabled={!isDragging}
    >
      {({ isRevealed }) => (
        <MediaRow
          artworkSource={episode}
          title={episode.title}
          details={<Details episode={episode} description={description} />}
          label={joinDetails(
            episode.title,
            episode.podcastTitle,
            description.spokenText,
          )}
          trailing={<DragHandle onDragStart={onDragStart} />}
          style={[
            styles.row,
            { marginHorizontal: gutter - CARD_OVERHANG },
            isDragging && styles.raised,
          ]}
          onPress={() => openEpisodeActions(episode.id)}
          onLongPress={onDragStart}
          disabled={isRevealed || isDragging}
          {...accessibilityProps}
        />
      )}
    </SwipeableRow>
  );
});

const useStyles = createStylesHook(colors => ({
  row: { paddingLeft: CARD_OVERHANG, borderRadius: radii.input },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  details: { flexDirection: 'row', gap: spacing.xxs },
  podcastTitle: { flexShrink: 1 },
  status: { maxWidth: '75%' },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    marginVertical: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
