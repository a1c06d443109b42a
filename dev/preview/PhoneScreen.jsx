import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../App';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CAR_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Supplies a phone's safe area, where the browser would report none. */
export function PhoneScreen({ services }) {
  const { isAutomotive } = services.config;
  const insets = isAutomotive ? CAR_INSETS : PHONE_INSETS;
  const [frame, setFrame] = useState(null);
  const updateFrame = ({ nativeEvent: { layout } }) =>
    setFrame({ x: 0, y: 0, width: layout.width, height: layout.height });

  return (
    <View
      dataSet={{ automotive: isAutomotive }}
      style={styles.screen}
      onLayout={updateFrame}
    >
      {frame && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <App services={services} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Unlike `hidden`, `clip` cannot be scrolled by focusing an off-screen sheet.
  screen: { height: '100%', overflow: 'clip', userSelect: 'none' },
});
