import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

/** `progress` runs from 0 to 1. Without a `width`, it takes what the text in its row leaves. */
export function ProgressBar({ progress, width, height = 3, style }) {
  const styles = useStyles();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { height },
        width ? { width } : styles.inline,
        style,
      ]}
    >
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
  inline: { flex: 1, minWidth: 14, maxWidth: 56 },
  fill: {
    height: '100%',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
