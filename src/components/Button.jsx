import { ActivityIndicator, View } from 'react-native';
import { useIsNarrow } from '../hooks/useLayout';
import { createStylesHook, useColors } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  selected: 'background',
  danger: 'onAccent',
  text: 'accent',
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const narrowStyle =
    useIsNarrow() && (isSmall ? styles.narrowSmall : styles.narrow);
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      pressedScale={0.97}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      <View
        style={[
          styles.capsule,
          isSmall && styles.small,
          narrowStyle,
          styles[variant],
        ]}
      >
        {isLoading && <ActivityIndicator size={18} color={colors[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
        <Text
          variant={isSmall ? 'label' : 'rowTitle'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  capsule: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: 34, paddingHorizontal: 14 },
  narrow: { paddingHorizontal: spacing.sm },
  narrowSmall: { paddingHorizontal: 9 },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.textPrimary },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
}));
