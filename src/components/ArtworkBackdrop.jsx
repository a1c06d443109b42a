import { Image, StyleSheet, View } from 'react-native';
import { useArtworkUri } from '../hooks/useArtworkUri';
import { useColors } from '../theme/ThemeContext';
import { getPlaceholderColor } from './Artwork';
import { BackgroundFade } from './BackgroundFade';

/** Blurred artwork that fades into the background. */
export function ArtworkBackdrop({ source }) {
  const { backdropOpacity } = useColors();
  const uri = useArtworkUri(source);
  const backgroundColor = getPlaceholderColor(
    source.podcastTitle ?? source.title,
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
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
      <BackgroundFade topOpacity={1 - backdropOpacity} opaqueOffset={0.95} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { pointerEvents: 'none' },
  artwork: { height: '96%', overflow: 'hidden' },
  image: { width: '100%', height: '100%', transform: [{ scale: 1.3 }] },
});
