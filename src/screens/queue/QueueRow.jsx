import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDispatch } from 'react-redux';
import { EpisodeStatusLine } from '../../components/episodes/EpisodeStatusLine';
import { Icon } from '../../components/Icon';
import { MediaRow } from '../../components/MediaRow';
import { SwipeableRow } from '../../components/SwipeableRow';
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
  const touch = Gesture.Manual().runOnJS(true).onTouchesDown(onDragStart);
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
      <MediaRow
        artworkSource={episode}
        title={episode.title}
        details={
          <EpisodeStatusLine
            description={{
              ...description,
              text: joinDetails(episode.podcastTitle, description.text),
              progress: 0,
            }}
          />
        }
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
        {...accessibilityProps}
      />
    </SwipeableRow>
  );
});

const useStyles = createStylesHook(colors => ({
  row: { paddingLeft: CARD_OVERHANG, borderRadius: radii.input },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.raised },
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    marginVertical: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
