import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { radii, sizes, withOpacity } from '../../theme/tokens';

const HEIGHT = sizes.touchTarget;
const LINE_WIDTH = 3;
const WAVELENGTH = 44;
const AMPLITUDE = 3.5;
const SAMPLE_SPACING = 2;
const THUMB_SIZE = 12;
const HALO_SIZE = 24;

/** Starts at the right edge, so that the wave meets the thumb on the center line. */
function createWavePath(width) {
  const points = [];
  for (let distance = 0; distance <= width; distance += SAMPLE_SPACING) {
    const offset = AMPLITUDE * Math.sin((2 * Math.PI * distance) / WAVELENGTH);
    points.push(`${width - distance} ${(HEIGHT / 2 - offset).toFixed(2)}`);
  }
  return `M${points.join('L')}`;
}

const Wave = memo(function Wave({ width }) {
  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={createWavePath(width)}
        fill="none"
        stroke={useColors().accent}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/**
 * The wave and the line are one strip that slides with the thumb, so a drag
 * changes only transforms. The three fractions and scales are shared values.
 */
export const WaveTrack = memo(function WaveTrack({
  width,
  playedFraction,
  bufferedFraction,
  thumbScale,
}) {
  const styles = useStyles();
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playedFraction.value - 1) * width }],
  }));
  const bufferedStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: Math.max(0, bufferedFraction.value - playedFraction.value) },
    ],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: playedFraction.value * width },
      { scale: thumbScale.value },
    ],
  }));

  return (
    <View style={styles.track}>
      <View style={styles.clip}>
        <Animated.View style={[styles.strip, { width: 2 * width }, stripStyle]}>
          <Wave width={width} />
          <View style={[styles.line, { width }]}>
            <Animated.View style={[styles.buffered, bufferedStyle]} />
          </View>
        </Animated.View>
      </View>
      <Animated.View style={[styles.halo, thumbStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  track: { height: HEIGHT, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  strip: { flexDirection: 'row', alignItems: 'center' },
  line: { height: LINE_WIDTH, backgroundColor: colors.track },
  buffered: {
    height: LINE_WIDTH,
    backgroundColor: colors.inactiveControl,
    transformOrigin: 'left',
  },
  halo: {
    position: 'absolute',
    top: (HEIGHT - HALO_SIZE) / 2,
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: withOpacity(colors.accent, 0.22),
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
}));
