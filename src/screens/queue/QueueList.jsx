import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useDispatch } from 'react-redux';
import { TAB_CONTENT_TOP_PADDING } from '../../components/TabScreen';
import { useLayout } from '../../hooks/useLayout';
import { useRunAction } from '../../hooks/useRunAction';
import { moveQueueItem } from '../../store/queueEndpoints';
import { spacing } from '../../theme/tokens';
import { QueueHeader } from './QueueHeader';
import { getRowHeight, QueueRow } from './QueueRow';

/** Leaves shorter and horizontal movements to scrolling and swiping. */
const DRAG_ACTIVATION_DISTANCE = 14;
const MOUNTED_SCREEN_COUNT = 3;
const DROP_SPRING = { stiffness: 500, damping: 40, mass: 0.6 };

// The list detects a new order by joining the keys, so bare ids would collide.
const getEpisodeKey = episode => `episode-${episode.id}`;

export function QueueList({ episodes }) {
  const dispatch = useDispatch();
  const runAction = useRunAction();
  const { barsHeight, bottomPadding } = useLayout();
  const [headerHeight, setHeaderHeight] = useState(0);
  const rowHeight = getRowHeight(useWindowDimensions().fontScale);
  const lastIndex = episodes.length - 1;

  const renderItem = useCallback(
    ({ item, drag, getIndex, isActive }) => (
      <QueueRow
        episode={item}
        index={getIndex()}
        lastIndex={lastIndex}
        height={rowHeight}
        isDragging={isActive}
        onDragStart={drag}
      />
    ),
    [lastIndex, rowHeight],
  );

  // Known offsets let a fling reach any row of a long queue without measuring.
  const getItemLayout = (_episodes, index) => ({
    index,
    length: rowHeight,
    offset: TAB_CONTENT_TOP_PADDING + headerHeight + index * rowHeight,
  });

  function saveOrder({ data, from, to }) {
    if (from !== to) {
      runAction(() => dispatch(moveQueueItem(data[to].id, to)));
    }
  }

  return (
    <DraggableFlatList
      data={episodes}
      extraData={episodes}
      keyExtractor={getEpisodeKey}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      onDragEnd={saveOrder}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      autoscrollThreshold={barsHeight + spacing.xl}
      windowSize={MOUNTED_SCREEN_COUNT}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) =>
            setHeaderHeight(nativeEvent.layout.height)
          }
        >
          <QueueHeader episodes={episodes} />
        </View>
      }
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={{
        paddingTop: TAB_CONTENT_TOP_PADDING,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
