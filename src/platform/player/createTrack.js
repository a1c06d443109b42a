import { Platform } from 'react-native';
import { files } from '../files/files';
import { USER_AGENT } from '../http';
import { resolveRedirects } from '../resolveRedirects';

const ARTWORK_PROVIDER_URI = 'content://app.milepost.artwork/';

/** Android cars read artwork only through ArtworkProvider.kt. */
const toSessionArtworkUri = artworkUrl =>
  Platform.OS === 'android'
    ? artworkUrl.replace(files.getUri('artwork/'), ARTWORK_PROVIDER_URI)
    : artworkUrl;

/** The native players would send `headers` to every host in a redirect chain. */
const resolveSource = ({ url, headers = {} }) =>
  Object.keys(headers).length > 0
    ? resolveRedirects({ url, headers })
    : { url };

export async function createTrack(episode) {
  const { title, artist, artworkUrl, durationSec } = episode;
  return {
    ...(await resolveSource(episode)),
    userAgent: USER_AGENT,
    title,
    artist,
    // iOS crashes on null artwork, and Android on an empty string.
    ...(artworkUrl && { artwork: toSessionArtworkUri(artworkUrl) }),
    ...(durationSec && { duration: durationSec }),
  };
}
