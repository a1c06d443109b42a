import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

export function SectionLabel({ style, children }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
