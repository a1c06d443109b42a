import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';

export function Card({ isAccent = false, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isAccent && styles.accent, style]} {...props} />
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: 14,
    gap: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accentSurface },
}));
