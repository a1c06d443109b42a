import FastImage from '@d11/react-native-fast-image';

export function CachedImage({ uri, style, onError }) {
  return (
    <FastImage
      source={{ uri }}
      resizeMode={FastImage.resizeMode.cover}
      style={style}
      onError={onError}
    />
  );
}
