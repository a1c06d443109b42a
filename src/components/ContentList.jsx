import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useScrollListener } from '../hooks/useScrollListener';
import { useColors } from '../theme/ThemeContext';

const getItemKey = item => String(item.id);

// Otherwise a row added at the top pushes the header out of view.
const UNANCHORED = { disabled: true };

/** A virtualized list between the gutters and clear of the bars. */
export function ContentList({
  topPadding = 0,
  gutterOffset = 0,
  isRefreshing = false,
  onRefresh,
  ...props
}) {
  const colors = useColors();
  const { gutter, bottomPadding } = useLayout();
  const handleScroll = useScrollListener();
  return (
    <FlashList
      keyExtractor={getItemKey}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      onEndReachedThreshold={2}
      onScroll={handleScroll}
      contentContainerStyle={{
        paddingTop: topPadding,
        paddingHorizontal: gutter + gutterOffset,
        paddingBottom: bottomPadding,
      }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={topPadding}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      {...props}
    />
  );
}
