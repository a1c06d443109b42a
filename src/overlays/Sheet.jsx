import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../hooks/useBackHandler';
import { useLayout, useRootSize } from '../hooks/useLayout';
import { createStylesHook } from '../theme/ThemeContext';
import { motion, radii, spacing } from '../theme/tokens';

const RESIZE_LAYOUT_DELAY_MS = 100;

function Backdrop({ style, ...props }) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
      style={[style, useStyles().backdrop]}
      {...props}
    />
  );
}

/** The library's handle is a screen-reader slider without actions. */
function Handle() {
  return <View style={useStyles().handle} />;
}

/** The library can leave a sheet at its old position after the screen rotates. */
function useSnapAfterResize(sheetRef) {
  const { height } = useRootSize();
  const previousHeight = useRef(height);
  useEffect(() => {
    if (height === previousHeight.current) {
      return undefined;
    }
    previousHeight.current = height;
    const timer = setTimeout(
      () => sheetRef.current.snapToIndex(0),
      RESIZE_LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [height, sheetRef]);
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ ref, onClosed, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  useSnapAfterResize(ref);
  useBackHandler(useCallback(() => ref.current.close(), [ref]));

  return (
    <BottomSheet
      ref={ref}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enablePanDownToClose
      topInset={insets.top + spacing.xl}
      animationConfigs={motion.sheetSpring}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleComponent={Handle}
      onClose={onClosed}
    >
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        }}
      >
        <View role="dialog">{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.inactiveControl,
  },
}));
