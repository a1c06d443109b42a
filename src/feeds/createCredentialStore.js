import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { getPodcast, updatePodcast } from '../storage/podcasts';
import { isSecureUrl, parseHttpUrl } from '../utils/urls';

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

  async function getCredentials({ credentialsKey }) {
    return credentialsKey
      ? JSON.parse(await keystore.get(credentialsKey))
      : null;
  }

  async function saveCredentials(podcastId, credentials, feedUrl) {
    const podcast = await getPodcast(database, podcastId);
    const credentialsKey =
      podcast.credentialsKey ?? `feed-credentials-${podcastId}`;
    await keystore.set(
      credentialsKey,
      JSON.stringify(bindCredentials(credentials, feedUrl)),
    );
    await updatePodcast(database, podcastId, { credentialsKey });
  }

  return {
    getCredentials,
    saveCredentials,
    removeCredentials: credentialsKey => keystore.remove(credentialsKey),
    getAuthHeaders: async (podcast, url) =>
      createAuthHeaders(await getCredentials(podcast), url),
  };
}
