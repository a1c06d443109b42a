// Pure functions over the queue, an array of distinct episode ids.

export function removeIds(queue, episodeIds) {
  const removedIds = new Set(episodeIds);
  return queue.filter(id => !removedIds.has(id));
}

/** Inserts `episodeIds` at `index`, moving those that are already queued. */
export function insertIds(queue, episodeIds, index) {
  const others = removeIds(queue, episodeIds);
  return [...others.slice(0, index), ...episodeIds, ...others.slice(index)];
}

/** Appends `episodeIds`; those that are already queued keep their index. */
export const appendIds = (queue, episodeIds) => [
  ...new Set([...queue, ...episodeIds]),
];

export const isSameOrder = (first, second) =>
  first.length === second.length &&
  first.every((id, index) => id === second[index]);
