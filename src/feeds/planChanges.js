/**
 * What still identifies an episode after its guid changed, strongest first.
 * The date is the exact time, because hourly bulletins share a title and a day.
 */
const MATCH_KEYS = [
  ({ audioUrl }) => audioUrl,
  ({ publishedAt, title }) => `${publishedAt}\n${title}`,
];

/** Maps each key to its value, or to null if several values have it. */
async function indexUniquely(values, getKey, slicer) {
  const valuesByKey = new Map();
  await slicer.forEach(values, value => {
    const key = getKey(value);
    valuesByKey.set(key, valuesByKey.has(key) ? null : value);
  });
  return valuesByKey;
}

/** Moves each unique pair of an added entry and a dropped row to `updates`. */
async function matchChangedGuids({ additions, dropped, updates }, slicer) {
  for (const getKey of MATCH_KEYS) {
    if (additions.size === 0 || dropped.size === 0) {
      return;
    }
    const getEntryKey = entry => getKey(entry.episode);
    const entriesByKey = await indexUniquely(additions, getEntryKey, slicer);
    const storedByKey = await indexUniquely(dropped, getKey, slicer);
    await slicer.forEach(entriesByKey, ([key, entry]) => {
      const stored = storedByKey.get(key);
      if (entry && stored) {
        additions.delete(entry);
        dropped.delete(stored);
        updates.push({ entry, stored });
      }
    });
  }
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
