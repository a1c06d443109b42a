import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/Artwork';
import { isPlayingStatus } from '../../playback/createPlaybackState';
import { motion, shadows, spacing } from '../../theme/tokens';

const MAX_SIZE = 540;
const PAUSED_SCALE = 0.94;

/** The largest square that fits the space. It shrinks a little while paused. */
export function PlayerArtwork({ episode }) {
  const [size, setSize] = useState(0);
  const isPlaying = useSelector(state =>
    isPlayingStatus(state.playback.status),
  );
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isPlaying ? 1 : PAUSED_SCALE, motion.sheetSpring) },
    ],
  }));

  function fitArtwork({ nativeEvent: { layout } }) {
    setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)));
  }

  return (
    <View style={styles.area} onLayout={fitArtwork}>
      {size > 0 && (
        <Animated.View style={[styles.position, scaleStyle]}>
          <Artwork source={episode} size={size} style={styles.artwork} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    marginTop: spacing.xxs,
    marginBottom: spacing.sm,
  },
  position: { position: 'absolute' },
  artwork: { boxShadow: shadows.raised },
});
