import { Text as NativeText } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { typography } from '../theme/tokens';

/** `variant` names a typography token, and `color` a palette token. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <NativeText
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
