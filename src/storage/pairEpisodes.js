/**
 * What identifies an episode, strongest first. The date is the exact time,
 * because hourly bulletins share a title and a day.
 */
const MATCH_KEYS = [
  ({ sourceId }) => sourceId,
  ({ audioUrl }) => audioUrl,
  ({ publishedAt, title }) => `${publishedAt}\n${title}`,
];

/** For callers inside a transaction, which must not wait for a time slice. */
const UNSLICED = {
  forEach: (values, callback) => [...values].forEach(callback),
};

/** Maps each key to its episode, or to null if several episodes have it. */
async function indexUniquely(episodes, getKey, slicer) {
  const episodesByKey = new Map();
  await slicer.forEach(episodes, episode => {
    const key = getKey(episode);
    episodesByKey.set(key, episodesByKey.has(key) ? null : episode);
  });
  return episodesByKey;
}

/** Returns `[left, right]` for each episode that both lists have, matched uniquely. */
export async function pairEpisodes(
  leftEpisodes,
  rightEpisodes,
  slicer = UNSLICED,
) {
  const unpairedLeft = new Set(leftEpisodes);
  const unpairedRight = new Set(rightEpisodes);
  const pairs = [];
  for (const getKey of MATCH_KEYS) {
    const leftByKey = await indexUniquely(unpairedLeft, getKey, slicer);
    const rightByKey = await indexUniquely(unpairedRight, getKey, slicer);
    await slicer.forEach(leftByKey, ([key, left]) => {
      const right = rightByKey.get(key);
      if (left && right) {
        unpairedLeft.delete(left);
        unpairedRight.delete(right);
        pairs.push([left, right]);
      }
    });
  }
  return pairs;
}
