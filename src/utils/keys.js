import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { normalizeFeedUrl } from './urls';

export const hashText = text => bytesToHex(sha256(utf8ToBytes(text)));

export const createFeedKey = feedUrl => hashText(normalizeFeedUrl(feedUrl));

/** Scoped by `feedKey`, because different feeds use the same guids. */
export const createEpisodeKey = (feedKey, sourceId) =>
  hashText(`${feedKey}\n${sourceId}`);
