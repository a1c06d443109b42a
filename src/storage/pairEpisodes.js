/** Strongest first. A feed that moves to another host often replaces its guids. */
const MATCH_KEYS = [
  ({ sourceId }) => sourceId,
  ({ audioUrl }) => audioUrl,
  ({ publishedAt, title }) => `${publishedAt}\n${title}`,
];

/** Maps each key to its episode, or to null if several episodes have it. */
function indexUniquely(episodes, getKey) {
  const episodesByKey = new Map();
  for (const episode of episodes) {
    const key = getKey(episode);
    episodesByKey.set(key, episodesByKey.has(key) ? null : episode);
  }
  return episodesByKey;
}

/** Returns `[left, right]` for each episode that two copies of a podcast share. */
export function pairEpisodes(leftEpisodes, rightEpisodes) {
  const unpairedLeft = new Set(leftEpisodes);
  const unpairedRight = new Set(rightEpisodes);
  const pairs = [];
  for (const getKey of MATCH_KEYS) {
    const rightByKey = indexUniquely(unpairedRight, getKey);
    for (const [key, left] of indexUniquely(unpairedLeft, getKey)) {
      const right = rightByKey.get(key);
      if (left && right) {
        unpairedLeft.delete(left);
        unpairedRight.delete(right);
        pairs.push([left, right]);
      }
    }
  }
  return pairs;
}
