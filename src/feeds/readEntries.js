import { createFingerprint } from './fingerprint';
import { parseItem } from './parseItem';

/** Only the fields that identify an item are recovered from its stored row. */
function recallEpisode({ sourceId, audioUrl, title, publishedAt }) {
  return { guid: sourceId.split('\n', 1)[0], audioUrl, title, publishedAt };
}

/**
 * Returns the feed's distinct episodes in document order, each as
 * `{index, sourceId, contentHash, item, episode, isParsed}`. An item whose
 * fingerprint is in `storedByHash` is not parsed.
 */
export async function readEntries(feed, storedByHash, slicer) {
  const entries = [];
  const audioUrlsByGuid = new Map();

  await slicer.forEach(feed.items, item => {
    const contentHash = createFingerprint(feed.text, item);
    const stored = storedByHash.get(contentHash);
    const episode = stored ? recallEpisode(stored) : parseItem(feed, item);
    if (!episode) {
      return;
    }
    const { guid, audioUrl } = episode;
    const audioUrls = audioUrlsByGuid.get(guid) ?? new Set();
    if (!audioUrls.has(audioUrl)) {
      audioUrlsByGuid.set(guid, audioUrls.add(audioUrl));
      entries.push({
        index: entries.length,
        sourceId: guid,
        contentHash,
        item,
        episode,
        isParsed: !stored,
      });
    }
  });

  await slicer.forEach(entries, entry => {
    const { guid, audioUrl } = entry.episode;
    if (audioUrlsByGuid.get(guid).size > 1) {
      entry.sourceId = `${guid}\n${audioUrl}`;
    }
  });
  return entries;
}
