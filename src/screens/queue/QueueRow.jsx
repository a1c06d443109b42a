import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { EpisodeStatusLine } from '../../components/episodes/EpisodeStatusLine';
import { LINE_GAP, MediaRow } from '../../components/MediaRow';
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
import { radii, shadows, sizes, spacing, typography } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';
import { DragHandle } from './DragHandle';

/** How far the raised card of a dragged row extends into the gutters. */
const CARD_OVERHANG = 10;

const TEXT_HEIGHT =
  typography.rowTitle.lineHeight + typography.caption.lineHeight;

export const getRowHeight = fontScale =>
  Math.max(sizes.rowArtwork, Math.ceil(TEXT_HEIGHT * fontScale) + LINE_GAP) +
  2 * spacing.xs;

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
  height,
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
            { minHeight: height, marginHorizontal: gutter - CARD_OVERHANG },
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
}));
