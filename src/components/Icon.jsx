import { StyleSheet } from 'react-native';
import { useColors } from '../theme/ThemeContext';

/** Draws a lucide `icon` in a palette `color`. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  isFilled = false,
}) {
  const colors = useColors();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={1.8}
      style={styles.glyph}
    />
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
});
