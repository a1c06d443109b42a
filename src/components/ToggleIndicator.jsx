import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook } from '../theme/ThemeContext';
import { motion, radii } from '../theme/tokens';

const KNOB_TRAVEL = 18;

/** The picture of a switch. Its parent, with the label, is the control. */
export function ToggleIndicator({ isOn }) {
  const styles = useStyles();
  const knobStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? KNOB_TRAVEL : 0, {
      duration: motion.pressDurationMs,
    });
    return { transform: [{ translateX }] };
  });
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.knob, knobStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.inactiveControl,
  },
  activeTrack: { backgroundColor: colors.accent },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radii.capsule,
    backgroundColor: colors.knob,
  },
}));
