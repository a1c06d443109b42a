import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { spacing } from '../../theme/tokens';

export function SheetTitle({ title, description }) {
  return (
    <View style={styles.title}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {description && (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  );
}

/** Closes the sheet and runs `onPress`. With `isSelected`, it is one of several options. */
export function SheetRow({ icon, label, value, color, isSelected, onPress }) {
  const { closeSheet } = useOverlays();
  const runAction = useRunAction();
  const isOption = isSelected !== undefined;
  return (
    <RowPressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={() => {
        closeSheet();
        runAction(onPress);
      }}
    >
      {icon && <Icon icon={icon} size={20} color={color} />}
      <Text
        variant="rowTitle"
        color={isSelected ? 'accent' : color}
        style={styles.label}
      >
        {label}
      </Text>
      {isSelected && <Icon icon={Check} size={20} color="accent" />}
      {value && (
        <Text variant="time" color="textSecondary">
          {value}
        </Text>
      )}
    </RowPressable>
  );
}

/** `options` are `{label, value, icon?}`. */
export function OptionSheet({ title, description, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={title}>
      <SheetTitle title={title} description={description} />
      {options.map(option => (
        <SheetRow
          key={option.label}
          icon={option.icon}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.xxs,
  },
  label: { flex: 1 },
});
