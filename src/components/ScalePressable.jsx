import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while pressed. Reanimated honors reduced motion. */
export function ScalePressable({
  pressedScale = motion.pressScale,
  style,
  ...props
}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const animateTo = value =>
    scale.set(withTiming(value, { duration: motion.pressDurationMs }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateTo(pressedScale)}
      onPressOut={() => animateTo(1)}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
