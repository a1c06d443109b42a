import { useCallback, useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRootSize } from '../../hooks/useLayout';
import { motion, radii } from '../../theme/tokens';

const OPEN_SPRING = { ...motion.sheetSpring, overshootClamping: true };
const CLOSE_TIMING = { duration: 220 };
const DRAG_ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 140;
/** A release counts as the distance that its velocity would add in this time. */
const VELOCITY_PROJECTION_SEC = 0.15;

/** Slides a full-screen panel up when it opens, and lets a downward drag close it. */
export function useSlideTransition({ isOpen, onClose, onClosed }) {
  const { height } = useRootSize();
  const offsetY = useSharedValue(height);

  useEffect(() => {
    const handleClosed = isFinished => {
      'worklet';
      if (isFinished) {
        scheduleOnRN(onClosed);
      }
    };
    offsetY.set(
      isOpen
        ? withSpring(0, OPEN_SPRING)
        : withTiming(height, CLOSE_TIMING, handleClosed),
    );
  }, [isOpen, height, offsetY, onClosed]);

  const slideStyle = useAnimatedStyle(() => ({
    borderRadius: interpolate(
      offsetY.value,
      [0, 40],
      [0, radii.sheet],
      'clamp',
    ),
    transform: [{ translateY: offsetY.value }],
  }));

  // A gesture object can be attached to only one detector.
  const createDragGesture = useCallback(
    isEnabled =>
      Gesture.Pan()
        .enabled(isEnabled && isOpen)
        .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
        .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
        .onEnd((event, isCompleted) => {
          const distance =
            event.translationY + event.velocityY * VELOCITY_PROJECTION_SEC;
          if (isCompleted && distance > CLOSE_DISTANCE) {
            scheduleOnRN(onClose);
          } else {
            offsetY.set(withSpring(0, OPEN_SPRING));
          }
        }),
    [isOpen, offsetY, onClose],
  );

  return { slideStyle, createDragGesture };
}
