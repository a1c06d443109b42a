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
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {message && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {actionLabel && (
        <Button isSmall variant="text" label={actionLabel} onPress={onAction} />
      )}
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
  text: { flex: 1, gap: 2 },
});
