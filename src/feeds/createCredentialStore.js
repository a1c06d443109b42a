import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { updatePodcast } from '../storage/podcasts';
import { isSecureUrl, parseHttpUrl } from '../utils/urls';

const getKeystoreKey = podcastId => `feed-credentials-${podcastId}`;

export const bindCredentials = ({ username, password }, feedUrl) => ({
  host: parseHttpUrl(feedUrl).host,
  username,
  password,
});

/** Returns no header unless `urlText` is secure and on the credentials' host. */
export function createAuthHeaders(boundCredentials, urlText) {
  const url = boundCredentials && parseHttpUrl(urlText);
  if (!url || !isSecureUrl(url) || url.host !== boundCredentials.host) {
    return {};
  }
  const { username, password } = boundCredentials;
  const token = toBase64(utf8ToBytes(`${username}:${password}`));
  return { Authorization: `Basic ${token}` };
}

/**
 * Keeps the credentials of private feeds in the keystore. Each entry holds the
 * host that it was typed for, so a feed that moves does not take it along.
 */
export function createCredentialStore({ platform, database }) {
  const { keystore } = platform;

  async function getCredentials({ podcastId, hasCredentials }) {
    return hasCredentials
      ? JSON.parse(await keystore.get(getKeystoreKey(podcastId)))
      : null;
  }

  async function saveCredentials(podcastId, credentials, feedUrl) {
    await keystore.set(
      getKeystoreKey(podcastId),
      JSON.stringify(bindCredentials(credentials, feedUrl)),
    );
    await updatePodcast(database, podcastId, { hasCredentials: true });
  }

  return {
    getCredentials,
    saveCredentials,
    removeCredentials: podcastId => keystore.remove(getKeystoreKey(podcastId)),
    getAuthHeaders: async (podcast, url) =>
      createAuthHeaders(await getCredentials(podcast), url),
  };
}
