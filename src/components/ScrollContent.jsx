import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useScrollListener } from '../hooks/useScrollListener';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** Scrolls a screen's content between the gutters and clear of the bars. */
export function ScrollContent({
  overline,
  title,
  topPadding = 0,
  children,
  ...props
}) {
  const { gutter, bottomPadding } = useLayout();
  const handleScroll = useScrollListener();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: topPadding,
          paddingHorizontal: gutter,
          paddingBottom: bottomPadding,
        },
      ]}
      {...props}
    >
      {Boolean(overline) && (
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {overline}
        </Text>
      )}
      {title && (
        <Text role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  title: { marginBottom: spacing.md },
});
