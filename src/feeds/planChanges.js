import { pairEpisodes } from '../storage/pairEpisodes';

/** Moves each unique pair of an added entry and a dropped row to `updates`. */
async function matchChangedGuids({ additions, dropped, updates }, slicer) {
  if (additions.size === 0 || dropped.size === 0) {
    return;
  }
  const added = [];
  await slicer.forEach(additions, entry =>
    added.push({ ...entry.episode, sourceId: entry.sourceId, entry }),
  );
  const pairs = await pairEpisodes(added, dropped, slicer);
  await slicer.forEach(pairs, ([{ entry }, stored]) => {
    additions.delete(entry);
    dropped.delete(stored);
    updates.push({ entry, stored });
  });
}

/**
 * Compares a response's entries with the stored episodes. Returns the entries
 * to add, the `{entry, stored}` pairs to update, and the rows that it dropped.
 */
export async function planChanges(entries, storedBySourceId, slicer) {
  const additions = new Set();
  const dropped = new Set(storedBySourceId.values());
  const updates = [];

  await slicer.forEach(entries, entry => {
    const stored = storedBySourceId.get(entry.sourceId);
    dropped.delete(stored);
    if (!stored) {
      additions.add(entry);
    } else if (stored.contentHash !== entry.contentHash) {
      updates.push({ entry, stored });
    }
  });
  await matchChangedGuids({ additions, dropped, updates }, slicer);
  return { additions: [...additions], updates, dropped: [...dropped] };
}
