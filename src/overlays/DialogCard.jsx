import { ScrollView, View } from 'react-native';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, shadows, spacing } from '../theme/tokens';

/** A dialog's card: a question above its fields and buttons. It scrolls when they overflow. */
export function DialogCard({ title, message, children }) {
  const styles = useStyles();
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="section">
          {title}
        </Text>
        {message && (
          <Text variant="paragraph" color="textSecondary">
            {message}
          </Text>
        )}
        <View style={styles.controls}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '86%',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.sm },
  controls: { gap: spacing.xs, marginTop: spacing.sm },
}));
