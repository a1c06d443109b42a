import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, width = 56, height = 3, style }) {
  const styles = useStyles();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { width, height }, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    borderRadius: radii.capsule,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {
    height: '100%',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
