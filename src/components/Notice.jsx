import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline message about a condition that lasts, with an optional action. */
export function Notice({
  icon = CircleAlert,
  title,
  message,
  isError = false,
  actionLabel,
  onAction,
  style,
}) {
  return (
    <Card role="alert" style={[styles.card, style]}>
      <Icon icon={icon} size={20} color={isError ? 'danger' : 'accent'} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          {message && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
        {actionLabel && (
          <Button
            isSmall
            variant="text"
            label={actionLabel}
            style={styles.action}
            onPress={onAction}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // The action moves below the text where it would squeeze the text.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 2 },
  action: { marginHorizontal: -spacing.xs, marginVertical: -spacing.xxs },
});
