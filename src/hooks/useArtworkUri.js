import { useServices } from './useServices';

/** Prefers the stored copy, which also works offline. */
export function useArtworkUri({ artworkUrl, artworkPath }) {
  const { files } = useServices().platform;
  return artworkPath ? files.getUri(artworkPath) : artworkUrl;
}
