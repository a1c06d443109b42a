import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRemoteUrl } from './createRouter';

const UNDECODABLE_URI = 'data:,';
const IMAGE_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** While offline, only images that loaded earlier appear, as from a disk cache. */
export function createImage({ network, getRequestUrl }) {
  const cachedUris = new Set();
  const isAvailable = uri =>
    network.isConnected() || !isRemoteUrl(uri) || cachedUris.has(uri);

  function ImageElement({ uri, onError }) {
    const [sourceUrl] = useState(() =>
      isAvailable(uri) ? getRequestUrl(uri) : UNDECODABLE_URI,
    );
    return (
      <img
        alt=""
        draggable={false}
        src={sourceUrl}
        style={IMAGE_STYLE}
        onLoad={() => cachedUris.add(uri)}
        onError={() => onError?.()}
      />
    );
  }

  return function Image({ uri, style, onError }) {
    return (
      <View style={[styles.container, style]}>
        <ImageElement key={uri} uri={uri} onError={onError} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
