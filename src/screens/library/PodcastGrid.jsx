import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentList } from '../../components/ContentList';
import { SkeletonBlock } from '../../components/Skeleton';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { PodcastTile } from './PodcastTile';

const TILE_GAP = spacing.sm;
const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_WIDTH = 130;

function useGridSize() {
  const gridWidth = useLayout().contentWidth + TILE_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH),
  );
  const tileSize = Math.floor(gridWidth / columnCount - TILE_GAP);
  return { columnCount, tileSize };
}

export function PodcastGrid({ podcasts, header, ...listProps }) {
  const { columnCount, tileSize } = useGridSize();
  const renderItem = useCallback(
    ({ item }) => <PodcastTile podcast={item} size={tileSize} />,
    [tileSize],
  );
  return (
    <ContentList
      data={podcasts}
      renderItem={renderItem}
      numColumns={columnCount}
      gutterOffset={-TILE_GAP / 2}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

export function PodcastGridSkeleton() {
  const { columnCount, tileSize } = useGridSize();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: columnCount * 3 }, (_, index) => (
        <SkeletonBlock key={index} width={tileSize} height={tileSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: TILE_GAP / 2 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
