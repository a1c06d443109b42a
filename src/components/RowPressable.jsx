import { Pressable, StyleSheet } from 'react-native';

/** A wide button that dims while pressed. */
export function RowPressable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
});
