const getListPath = listId => `car/${listId}.json`;

/** The files that the native readers serve to the car. */
export function createListFiles(files) {
  // The tabs are compared in memory. Subscriptions starts as "different", because
  // decoding its file can take several frames and it is saved only when stale.
  const cachedTexts = new Map([
    ['subscriptions', ''],
    ['queue', undefined],
    ['downloads', undefined],
  ]);

  const exists = listId => files.exists(getListPath(listId));

  const readText = async listId =>
    (await exists(listId)) ? files.readText(getListPath(listId)) : null;

  /** Writes `list`, or removes the file if it is null. Returns whether the file changed. */
  async function save(listId, list) {
    const text = list && JSON.stringify(list);
    const previousText = cachedTexts.get(listId) ?? (await readText(listId));
    if (text !== previousText) {
      const path = getListPath(listId);
      await (text ? files.writeText(path, text) : files.remove(path));
    }
    if (cachedTexts.has(listId)) {
      cachedTexts.set(listId, text);
    }
    return text !== previousText;
  }

  return { exists, save };
}
