import { encodeUrl } from './urls';

/** Measurement services that redirect to the URL that follows their prefix. */
const TRACKING_PREFIXES = [
  /(?:dts\.|www\.)?podtrac\.com\/(?:pts\/)?redirect\.\w+[/?]/,
  /play\.podtrac\.com\/[^/]+\//,
  /(?:chrt\.fm|chtbl\.com)\/track\/[^/]+\//,
  /(?:pdst\.fm|prfx\.byspotify\.com|ipfspodcasting\.net)\/e\//,
  /op3\.dev\/e(?:,[^/]*)?\//,
  /pfx\.vpixl\.com\/[^/]+\//,
  /prefix\.up\.audio\/s\//,
  /(?:media|mc)\.(?:blubrry|rawvoice)\.com\/[^/]+\/(?:[bps]\/)?/,
  /(?:pscrb\.fm|verifi\.podscribe\.com)\/rss\/p\//,
  /(?:mgln\.ai|claritaspod\.com)\/(?:e\/[^/.]+|track|measure)\//,
  /clrtpod\.com\/m\//,
  /arttrk\.com\/p\/[^/]+\//,
  /(?:pdcn\.co|pdrl\.fm|swap\.fm\/track)\/[^/.]+\//,
  /(?:tracking\.swap\.fm\/track|s\.gum\.fm|cohst\.app\/pdcst)\/[^/.]+\//,
  /(?:growx\.podkite\.com\/https|p\.podderapp\.com)\/[^/.]+\//,
];

// A host and a path must follow. Otherwise the service hosts the file itself.
const TARGET = /(?:(https?):\/\/?)?((?:[\w-]+\.)+[a-z\d]+(?::\d+)?\/.*)/;

const PREFIX = TRACKING_PREFIXES.map(pattern => pattern.source).join('|');
const TRACKING_URL = new RegExp(
  `^(https?)://(?:${PREFIX})${TARGET.source}$`,
  'i',
);

/** Removes every leading tracking redirect; other URLs are returned unchanged. */
export function removeTrackingRedirects(url) {
  let directUrl = url;
  let match;
  while ((match = TRACKING_URL.exec(directUrl))) {
    const [, outerScheme, targetScheme, target] = match;
    directUrl = `${targetScheme ?? outerScheme}://${target}`;
  }
  return directUrl;
}

/** Returns the encoded URLs of an episode's audio, in the order to try them. */
export function getAudioUrls(audioUrl, { removeTracking }) {
  const urls = removeTracking
    ? [removeTrackingRedirects(audioUrl), audioUrl]
    : [audioUrl];
  return [...new Set(urls.map(encodeUrl))];
}
