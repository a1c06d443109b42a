import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRootSize } from '../hooks/useLayout';
import { useRunAction } from '../hooks/useRunAction';
import { createStylesHook } from '../theme/ThemeContext';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

const ACTION_WIDTH = 92;
const FULL_SWIPE_DISTANCE = 1.6 * ACTION_WIDTH;
const ACTIVATION_DISTANCE = 12;
const TIMING = { duration: 160 };

/**
 * A short swipe to the left reveals a destructive action, and a long one runs
 * it. `onAction` removes the row; if it rejects, the row slides back.
 * `children({isRevealed})` renders the row, which ignores presses while revealed.
 */
export function SwipeableRow({
  actionLabel,
  onAction,
  isEnabled = true,
  children,
}) {
  const styles = useStyles();
  const { width } = useRootSize();
  const runAction = useRunAction();
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);

  function close() {
    offset.value = withTiming(0, TIMING, isFinished => {
      if (isFinished) {
        scheduleOnRN(setIsRevealed, false);
      }
    });
  }

  const performAction = () =>
    runAction(async () => {
      try {
        await onAction();
      } catch (error) {
        close();
        throw error;
      }
    });

  function slideOut() {
    offset.value = withTiming(-width, TIMING, isFinished => {
      if (isFinished) {
        scheduleOnRN(performAction);
      }
    });
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.value = offset.value;
      scheduleOnRN(setIsRevealed, true);
    })
    .onUpdate(({ translationX }) => {
      offset.value = Math.min(startOffset.value + translationX, 0);
    })
    .onEnd((_event, isCompleted) => {
      if (!isCompleted || offset.value > -ACTION_WIDTH / 2) {
        scheduleOnRN(close);
      } else if (offset.value > -FULL_SWIPE_DISTANCE) {
        offset.value = withTiming(-ACTION_WIDTH, TIMING);
      } else {
        scheduleOnRN(slideOut);
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isRevealed && (
          <View style={styles.action}>
            <RowPressable style={styles.actionButton} onPress={slideOut}>
              <Text variant="label" color="onAccent" numberOfLines={1}>
                {actionLabel}
              </Text>
            </RowPressable>
          </View>
        )}
        <Animated.View style={[isRevealed && styles.opaque, slideStyle]}>
          {children({ isRevealed })}
          {isRevealed && (
            <Pressable
              aria-hidden
              style={StyleSheet.absoluteFill}
              onPress={close}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  action: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    backgroundColor: colors.danger,
  },
  actionButton: {
    flex: 1,
    minWidth: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  opaque: { backgroundColor: colors.background },
}));
