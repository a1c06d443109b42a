import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { spacing } from '../../theme/tokens';
import { SheetTitle } from './SheetParts';

/** Picks a number in `range` by steps or from `presets`. Each change applies at once. */
export function StepperSheet({
  title,
  description,
  initialValue,
  range,
  presets,
  formatValue,
  onChange,
  children,
}) {
  const { closeSheet } = useOverlays();
  const runAction = useRunAction();
  const [value, setValue] = useState(initialValue);

  function changeValue(newValue) {
    // Steps of 0.1 accumulate floating-point error.
    const roundedValue = Number(newValue.toFixed(1));
    setValue(roundedValue);
    runAction(() => onChange(roundedValue));
  }

  return (
    <View>
      <SheetTitle title={title} description={description} />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="Decrease"
          variant="outlined"
          size={52}
          iconSize={22}
          disabled={value <= range.min}
          onPress={() => changeValue(value - range.step)}
        />
        <Text aria-live="polite" variant="pageTitle" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          label="Increase"
          variant="outlined"
          size={52}
          iconSize={22}
          disabled={value >= range.max}
          onPress={() => changeValue(value + range.step)}
        />
      </View>
      <View style={styles.presets}>
        {presets.map(preset => (
          <Button
            key={preset}
            isSmall
            label={formatValue(preset)}
            variant={preset === value ? 'selected' : 'secondary'}
            onPress={() => changeValue(preset)}
          />
        ))}
      </View>
      {children}
      <Button label="Done" onPress={closeSheet} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  value: { minWidth: 140, textAlign: 'center', fontVariant: ['tabular-nums'] },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
  done: { marginTop: spacing.md },
});
