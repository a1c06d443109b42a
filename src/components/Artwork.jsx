import Podcast from 'lucide-react-native/icons/podcast';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useArtworkUri } from '../hooks/useArtworkUri';
import { useServices } from '../hooks/useServices';
import { fonts, placeholderArtwork, radii } from '../theme/tokens';

export function getPlaceholderColor(title) {
  const { backgrounds } = placeholderArtwork;
  const sum = [...title].reduce(
    (total, text) => total + text.codePointAt(0),
    0,
  );
  return backgrounds[sum % backgrounds.length];
}

/**
 * `source` is a podcast, a search result or an episode summary. The title shows
 * until the image covers it, and remains when there is none.
 */
export function Artwork({
  source,
  size,
  radius = size > 110 ? radii.largeArtwork : radii.artwork,
  style,
}) {
  const { Image } = useServices().platform;
  const preferredUri = useArtworkUri(source);
  const [failedUris, setFailedUris] = useState([]);
  const uri = [preferredUri, source.artworkUrl].find(
    candidate => candidate && !failedUris.includes(candidate),
  );
  const title = source.podcastTitle ?? source.title;
  const frame = {
    width: size,
    height: size,
    borderRadius: radius,
    backgroundColor: getPlaceholderColor(title),
  };
  const titleSize = {
    margin: size * 0.1,
    fontSize: size * 0.14,
    lineHeight: size * 0.18,
  };

  return (
    <View aria-hidden style={[styles.frame, frame, style]}>
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[styles.title, titleSize]}
      >
        {title}
      </Text>
      {title === '' && (
        <View style={styles.glyph}>
          <Podcast
            size={size * 0.4}
            strokeWidth={1.5}
            color={placeholderArtwork.text}
          />
        </View>
      )}
      {uri && (
        <Image
          key={uri}
          uri={uri}
          style={[styles.image, { width: size, height: size }]}
          onError={() => setFailedUris([...failedUris, uri])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', justifyContent: 'flex-end' },
  title: { fontFamily: fonts.bold, color: placeholderArtwork.text },
  glyph: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { position: 'absolute', top: 0, left: 0 },
});
