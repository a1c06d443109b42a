import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme/ThemeContext';

/** Covers its parent with the background color, from `topOpacity` to opaque at `opaqueOffset` (0 to 1). */
export function BackgroundFade({ topOpacity, opaqueOffset }) {
  const { background } = useColors();
  const gradientId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={topOpacity} />
            <Stop
              offset={opaqueOffset}
              stopColor={background}
              stopOpacity={1}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
});
