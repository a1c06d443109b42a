import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '../theme/ThemeContext';
import { fonts, radii, spacing } from '../theme/tokens';
import { Text } from './Text';

/** The framed input. `leading` and `trailing` are icons or buttons inside the frame. */
export function InputFrame({
  leading,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export function TextField({ label, hint, error, ...inputProps }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {label}
      </Text>
      <InputFrame
        aria-label={label}
        hasError={Boolean(error)}
        {...inputProps}
      />
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
