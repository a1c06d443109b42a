import { useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { useBackHandler } from '../hooks/useBackHandler';
import { createStylesHook } from '../theme/ThemeContext';
import { DialogCard } from './DialogCard';

/** `actions` are `{label, variant, value}`. Cancelling closes with null. */
export function Dialog({ title, message, actions, onClose }) {
  const styles = useStyles();
  const cancel = useCallback(() => onClose(null), [onClose]);
  useBackHandler(cancel);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={cancel} />
      <DialogCard title={title} message={message}>
        {actions.map(({ label, variant, value }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => onClose(value)}
          />
        ))}
        <Button label="Cancel" variant="text" onPress={cancel} />
      </DialogCard>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
