import { findOrCreatePodcast } from '../storage/podcasts';
import { parseFeedUrl } from '../utils/urls';
import { createCredentialStore } from './createCredentialStore';
import { createFeedError } from './feedErrors';

export const INITIAL_REFRESH_STATE = { refreshingIds: {} };

export function createFeedService(context) {
  const { database } = context;
  const credentialStore = createCredentialStore(context);

  async function addFeed(urlText, details) {
    const address = parseFeedUrl(urlText);
    if (!address) {
      throw createFeedError('invalidUrl');
    }
    const podcast = await findOrCreatePodcast(database, {
      ...details,
      feedUrl: address.url,
    });
    return podcast.id;
  }

  return { addFeed, getAuthHeaders: credentialStore.getAuthHeaders };
}
