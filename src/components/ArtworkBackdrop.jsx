import { useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useArtworkUri } from '../hooks/useArtworkUri';
import { useColors } from '../theme/ThemeContext';
import { getPlaceholderColor } from './Artwork';

/** Blurred artwork that fades into the background. `intensity` is its opacity at the top. */
export function ArtworkBackdrop({ source, intensity, style }) {
  const { background } = useColors();
  const uri = useArtworkUri(source);
  const gradientId = useId();
  const backgroundColor = getPlaceholderColor(
    source.podcastTitle ?? source.title,
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, style]}>
      <View style={[styles.artwork, { backgroundColor }]}>
        {uri && (
          <Image
            source={{ uri }}
            blurRadius={60}
            resizeMethod="resize"
            style={styles.image}
          />
        )}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={background}
              stopOpacity={1 - intensity}
            />
            <Stop offset="0.95" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
  artwork: { height: '96%', overflow: 'hidden' },
  image: { width: '100%', height: '100%', transform: [{ scale: 1.3 }] },
});
