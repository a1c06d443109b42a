import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { sizes, spacing } from '../theme/tokens';

export const RootSizeContext = createContext({ width: 0, height: 0 });

export const useRootSize = () => useContext(RootSizeContext);

const MIN_REGULAR_WIDTH = 360;

export const useIsNarrow = () => useRootSize().width < MIN_REGULAR_WIDTH;

/** Returns the distances that keep content centered, and clear of the system and app bars. */
export function useLayout() {
  const { width } = useRootSize();
  const insets = useSafeAreaInsets();
  const hasMiniPlayer = useSelector(state => state.playback.episodeId !== null);

  const sideMargin = Math.max(
    (width - sizes.maxContentWidth) / 2,
    insets.left,
    insets.right,
  );
  const tabBarBottom = Math.max(insets.bottom - spacing.xs, spacing.sm);
  const barsHeight =
    tabBarBottom +
    sizes.tabBar +
    (hasMiniPlayer ? spacing.xs + sizes.miniPlayer : 0);

  return {
    gutter: sideMargin + spacing.screen,
    barInset: sideMargin + spacing.barInset,
    contentWidth: width - 2 * (sideMargin + spacing.screen),
    tabBarBottom,
    barsHeight,
    bottomPadding: barsHeight + spacing.lg,
  };
}
