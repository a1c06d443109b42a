import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, useColors } from '../theme/ThemeContext';
import { radii, sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

/** `size` is the visible circle; the touch target is at least 44 points. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 38,
  iconSize = variant === 'plain' ? 22 : 18,
  color = variant === 'filled' ? 'onAccent' : 'textPrimary',
  isFilled,
  isLoading = false,
  disabled = false,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ScalePressable
      aria-label={label}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
      {...props}
    >
      <View
        style={[styles.circle, styles[variant], { width: size, height: size }]}
      >
        {isLoading ? (
          <ActivityIndicator size={iconSize} color={colors[color]} />
        ) : (
          <Icon icon={icon} size={iconSize} color={color} isFilled={isFilled} />
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { backgroundColor: colors.accent },
  disabled: { opacity: 0.35 },
}));
