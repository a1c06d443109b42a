import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { RootSizeContext } from '../../hooks/useLayout';

/** Brings a 50-point row to the 76 dp that a display at arm's length needs. */
const SCALE = 1.52;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Enlarges the phone's components, and keeps them clear of the car's bars and keyboard. */
export function CarDisplayFrame({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [size, setSize] = useState(null);
  const margins = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left,
  };
  const updateSize = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width / SCALE, height: layout.height / SCALE });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, margins]} onLayout={updateSize}>
        {size && (
          <View style={[styles.scaled, size]}>
            <SafeAreaInsetsContext value={NO_INSETS}>
              <RootSizeContext value={size}>{children}</RootSizeContext>
            </SafeAreaInsetsContext>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scaled: {
    position: 'absolute',
    transform: [{ scale: SCALE }],
    transformOrigin: 'top left',
  },
});
