import { useCallback } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useBackHandler } from '../hooks/useBackHandler';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, shadows, spacing } from '../theme/tokens';

/** `actions` are `{label, variant, value}`. Cancelling closes with null. */
export function Dialog({ title, message, actions, onClose }) {
  const styles = useStyles();
  const cancel = useCallback(() => onClose(null), [onClose]);
  useBackHandler(cancel);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={cancel} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.card}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {message && (
            <Text variant="paragraph" color="textSecondary">
              {message}
            </Text>
          )}
          <View style={styles.actions}>
            {actions.map(({ label, variant, value }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => onClose(value)}
              />
            ))}
            <Button label="Cancel" variant="text" onPress={cancel} />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
