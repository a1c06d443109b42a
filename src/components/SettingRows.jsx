import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { RowPressable } from './RowPressable';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { ToggleIndicator } from './ToggleIndicator';

export function SettingGroup({ title, children }) {
  return (
    <View>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

function RowLabel({ label, description, color }) {
  return (
    <View style={styles.label}>
      <Text variant="rowTitle" color={color}>
        {label}
      </Text>
      {description && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

export function LinkRow({
  icon = ChevronRight,
  label,
  description,
  value,
  color,
  onPress,
}) {
  return (
    <RowPressable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel label={label} description={description} color={color} />
      {value && (
        <Text variant="caption" color="textSecondary">
          {value}
        </Text>
      )}
      <Icon icon={icon} size={18} color="textSecondary" />
    </RowPressable>
  );
}

export function ToggleRow({ label, description, isOn, onChange }) {
  return (
    <RowPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel label={label} description={description} />
      <ToggleIndicator isOn={isOn} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  label: { flex: 1, gap: 1 },
});
